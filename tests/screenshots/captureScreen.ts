import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { darkColors, lightColors } from '@/constants/theme';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SETTLE_DELAY_MS = 500;

/**
 * Saves the page as screenshots/<width>-<scheme>/<name>.png at both sizes and in both colour
 * schemes, and reports serious axe violations. Ends at the default size in the light scheme.
 */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
      if (viewport === DEFAULT_VIEWPORT) {
        expect.soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }
}

/** Chromium drops the change event if a render reads the scheme first, so the switch is retried. */
async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  const otherBackground = (otherScheme === 'dark' ? darkColors : lightColors).background;
  await page.emulateMedia({ colorScheme });
  await waitUntilPainted(page);
  while (await hasBackground(page, otherBackground)) {
    await page.emulateMedia({ colorScheme: otherScheme });
    await waitUntilPainted(page);
    await page.emulateMedia({ colorScheme });
    await waitUntilPainted(page);
  }
}

function hasBackground(page: Page, hexColor: string) {
  const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return page.evaluate(
    (color) =>
      [...document.querySelectorAll('#root div')].some(
        (element) => getComputedStyle(element).backgroundColor === color,
      ),
    `rgb(${channels.join(', ')})`,
  );
}

async function waitUntilPainted(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone has no document title, and scrolls by touch.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 60)}…${html.slice(-80)}`),
    );
}
