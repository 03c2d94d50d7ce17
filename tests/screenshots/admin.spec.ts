import type { Page } from '@playwright/test';

import {
  ADMIN_URL,
  clickPoints,
  DESKTOP_VIEWPORT,
  drawObject,
  parsePoints,
  signInOperator,
  uploadPhoto,
} from '../e2e/support/admin';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test.use({ viewport: DESKTOP_VIEWPORT });

/** Operators work on a computer, so each state is saved at desktop size too. */
async function captureAdminScreen(page: Page, name: string) {
  await captureScreen(page, `admin-${name}`);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `screenshots/desktop-${colorScheme}/admin-${name}.png` });
  }
}

test('sign-in and error pages', async ({ page }) => {
  await page.goto(ADMIN_URL);
  await captureAdminScreen(page, 'sign-in');
  await signInOperator(page, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureAdminScreen(page, 'sign-in-refused');
  await page.goto(`${ADMIN_URL}missing`);
  await captureAdminScreen(page, 'error');
});

test('a published photo', async ({ page }) => {
  await signInOperator(page);
  await expect(page.getByRole('heading', { name: 'Photo of the Day' })).toBeVisible();
  await captureAdminScreen(page, 'schedule');
  await page.getByRole('link', { name: /^Today \d/ }).click();
  await page.waitForLoadState();
  await page.getByLabel('English').nth(2).click();
  await captureAdminScreen(page, 'editor');
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await captureAdminScreen(page, 'delete');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.waitForURL(/preview/);
  await page.locator('ol.words > li').nth(2).focus();
  await captureAdminScreen(page, 'preview');
});

test('a new photo', async ({ page }) => {
  await signInOperator(page);
  await page.getByRole('link', { name: 'Add the next photo' }).click();
  await captureAdminScreen(page, 'upload');
  await page.getByLabel('Choose a photo').setInputFiles('dev/photos/CREDITS.md');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureAdminScreen(page, 'upload-refused');
  await uploadPhoto(page, '2090-05-01', 'dev/photos/castle-on-river.jpg');
  await captureAdminScreen(page, 'editor-empty');
  await drawObject(page, parsePoints('0.21,0.53 0.53,0.53 0.54,0.65 0.2,0.61'), 'puente', 'bridge');
  await clickPoints(page, parsePoints('0.18,0.99 0.59,0.8 0.9,0.64 0.99,0.65 0.99,0.87'));
  await captureAdminScreen(page, 'editor-drawing');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureAdminScreen(page, 'editor-invalid');
});
