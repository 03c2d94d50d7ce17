import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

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
      await page.emulateMedia({ colorScheme });
      await waitUntilPainted(page);
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
      if (viewport === DEFAULT_VIEWPORT) {
        expect.soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }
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
