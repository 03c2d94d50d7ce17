/** Renders the PNG files that app.json names from assets/icons/mark.svg. */
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { browserOptions } from '@/tests/e2e/support/environment';

const ICON_DIRECTORY = 'assets/icons';
const EMERALD_GRADIENT = 'linear-gradient(150deg, #10B981, #047857 65%, #065F46)';

type Icon = {
  name: string;
  size: number;
  /** Width of the mark as a fraction of `size`. */
  markScale: number;
  color: string;
  background: string;
};

const ICONS: Icon[] = [
  { name: 'icon', size: 1024, markScale: 0.72, color: '#FFFFFF', background: EMERALD_GRADIENT },
  { name: 'icon-dark', size: 1024, markScale: 0.72, color: '#34D399', background: 'none' },
  // Android masks an adaptive icon to the central 66 of its 108 units.
  { name: 'adaptive-icon', size: 1024, markScale: 0.48, color: '#FFFFFF', background: 'none' },
  { name: 'splash', size: 512, markScale: 0.66, color: '#047857', background: 'none' },
  { name: 'splash-dark', size: 512, markScale: 0.66, color: '#34D399', background: 'none' },
  { name: 'notification', size: 96, markScale: 1, color: '#FFFFFF', background: 'none' },
];

async function renderIcons(): Promise<void> {
  const mark = await readFile(`${ICON_DIRECTORY}/mark.svg`, 'utf8');
  const browser = await chromium.launch(browserOptions?.launchOptions);
  const page = await browser.newPage();
  for (const { name, size, markScale, color, background } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:grid;width:${size * markScale}px;color:${color}">${mark}</div>
      </body>`);
    await page.screenshot({ path: `${ICON_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
