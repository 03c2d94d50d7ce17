import type { Page } from '@playwright/test';

import {
  clickPoints,
  DESKTOP_VIEWPORT,
  drawObject,
  getViewportPoint,
  parsePoints,
  type Point,
  readPolygons,
  signInOperator,
  uploadPhoto,
} from './support/admin';
import { expect, test } from './support/fixtures';

const TRIANGLE = parsePoints('0.2,0.2 0.6,0.2 0.4,0.6');
const SQUARE = parsePoints('0.3,0.3 0.8,0.3 0.8,0.8 0.3,0.8');

function matchPolygon(polygon: Point[]) {
  return polygon.map((point) => point.map((coordinate) => expect.closeTo(coordinate, 2)));
}

async function dragPoint(page: Page, from: Point, to: Point) {
  await page.mouse.move(...(await getViewportPoint(page, from)));
  await page.mouse.down();
  await page.mouse.move(...(await getViewportPoint(page, to)), { steps: 3 });
  await page.mouse.up();
}

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ page }) => {
  await signInOperator(page);
  await uploadPhoto(page, '2090-01-01', 'dev/photos/cafe-espresso.jpg');
});

test('an operator draws overlapping outlines', async ({ page }) => {
  await drawObject(page, TRIANGLE, 'taza', 'cup');
  await drawObject(page, SQUARE, 'plato', 'saucer');

  expect(await readPolygons(page)).toEqual([matchPolygon(TRIANGLE), matchPolygon(SQUARE)]);
});

test('an operator moves, adds and removes points', async ({ page }) => {
  await drawObject(page, TRIANGLE, 'taza', 'cup');

  await dragPoint(page, [0.4, 0.6], [0.4, 0.8]);
  await dragPoint(page, [0.4, 0.2], [0.4, 0.1]);
  await page.mouse.click(...(await getViewportPoint(page, [0.2, 0.2])), { button: 'right' });

  expect(await readPolygons(page)).toEqual([matchPolygon(parsePoints('0.4,0.1 0.6,0.2 0.4,0.8'))]);
});

test('redrawing an outline keeps its labels', async ({ page }) => {
  await drawObject(page, TRIANGLE, 'taza', 'cup');

  await page.getByRole('button', { name: 'Redraw outline' }).click();
  await clickPoints(page, [...SQUARE, [0.1, 0.1]]);
  await page.getByRole('button', { name: 'Undo point' }).click();
  await page.getByRole('button', { name: 'Finish outline' }).click();

  expect(await readPolygons(page)).toEqual([matchPolygon(SQUARE)]);
  await expect(page.getByLabel('English')).toHaveValue('cup');
});

test('a removed object can be restored', async ({ page }) => {
  await drawObject(page, TRIANGLE, 'taza', 'cup');

  await page.getByRole('button', { name: 'Remove' }).click();
  expect(await readPolygons(page)).toEqual([]);
  await page.getByRole('button', { name: 'Undo removal' }).click();

  expect(await readPolygons(page)).toEqual([matchPolygon(TRIANGLE)]);
});

test('an outline can be drawn with the keyboard', async ({ page }) => {
  await page.getByRole('application').focus();

  for (const key of ['Space', 'ArrowRight', 'Space', 'ArrowDown', 'Space', 'Enter']) {
    await page.keyboard.press(key);
  }

  expect(await readPolygons(page)).toEqual([parsePoints('0.5,0.5 0.51,0.5 0.51,0.51')]);
});

test('a validation error keeps what was drawn and typed', async ({ page }) => {
  await drawObject(page, TRIANGLE, 'La Taza ', 'cup');

  await page.getByRole('button', { name: 'Preview' }).click();

  await expect(page.getByLabel('Title in Spanish')).toHaveAccessibleDescription(/Spanish title/);
  await expect(page.getByLabel('Spanish', { exact: true })).toHaveValue('La Taza ');
  expect(await readPolygons(page)).toEqual([matchPolygon(TRIANGLE)]);
});

test('leaving with unsaved outlines asks first', async ({ page }) => {
  await drawObject(page, TRIANGLE, 'taza', 'cup');
  const dialogPromise = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  const dialog = await dialogPromise;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});
