import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  ADMIN_URL,
  deleteOpenPhoto,
  DESKTOP_VIEWPORT,
  drawObject,
  parsePoints,
  type Point,
  signInOperator,
  uploadPhoto,
} from './support/admin';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';

/** A zone whose date differs from the UTC date, so other scenarios keep their photo. */
const TIME_ZONE = new Date().getUTCHours() >= 10 ? 'Pacific/Kiritimati' : 'Pacific/Pago_Pago';

/** A JPEG APP1 segment whose only EXIF tag is Orientation 6: rotate 90° clockwise. */
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** The saucer is concave, and the coffee lies inside the cup. Each is tapped at `hit`. */
const OBJECTS = [
  {
    typedLabel: 'La Taza ',
    label: 'la taza',
    english: 'cup',
    polygon: '0.3,0.33 0.75,0.28 0.95,0.47 0.75,0.68 0.32,0.56',
    hit: [0.64, 0.47],
  },
  {
    typedLabel: 'un café',
    label: 'el café',
    english: 'coffee',
    polygon: '0.52,0.48 0.64,0.35 0.76,0.48 0.6,0.61',
    hit: [0.64, 0.47],
  },
  {
    typedLabel: 'plato',
    label: 'el plato',
    english: 'saucer',
    polygon: '0.78,0.25 0.45,0.13 0.03,0.45 0.45,0.8 0.72,0.7 0.25,0.6 0.25,0.3',
    hit: [0.12, 0.45],
  },
] satisfies { hit: Point; [field: string]: unknown }[];

function readRotatedPhoto() {
  const jpeg = readFileSync('dev/photos/cafe-espresso.jpg');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), ROTATION_SEGMENT, jpeg.subarray(2)]);
  return { name: 'rotated.jpg', mimeType: 'image/jpeg', buffer };
}

async function replaceDailyPhoto(page: Page, date: string, currentPhotoId: string) {
  await signInOperator(page);
  await page.waitForURL(ADMIN_URL);
  await page.goto(`${ADMIN_URL}photos/${currentPhotoId}`);
  await deleteOpenPhoto(page);
  await expect(page.getByRole('status')).toHaveText('The photo is deleted.');

  await uploadPhoto(page, date, readRotatedPhoto());
  for (const { polygon, typedLabel, english } of OBJECTS) {
    await drawObject(page, parsePoints(polygon), typedLabel, english);
  }
  await page.getByLabel('Title in Spanish').fill('Un café solo');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('status')).toContainText('“Un café solo” is published');
}

test.use({ timezoneId: TIME_ZONE });

test('an operator outlines a rotated photo, and a learner finds its objects', async ({
  context,
  page,
}) => {
  const learner = await createLearner({ timezone: TIME_ZONE });
  const seededPhoto = (await learner.api.GET('/daily-photo')).data!;
  const operatorPage = await context.newPage();
  await operatorPage.setViewportSize(DESKTOP_VIEWPORT);
  await replaceDailyPhoto(operatorPage, seededPhoto.date, seededPhoto.photo.id);
  await operatorPage.close();

  await openApp(page, { learner, path: '/daily-photo' });
  await page.getByRole('tab', { name: 'Find it' }).click();
  const photo = page.getByRole('img', { name: "Today's photo" });
  for (let round = 1; round <= OBJECTS.length; round += 1) {
    await expect(page.getByText(`Word ${round} of ${OBJECTS.length}`)).toBeVisible();
    const promptedLabel = await page.getByTestId('find-it-word').textContent();
    const { hit, english } = OBJECTS.find(({ label }) => label === promptedLabel)!;
    const { width, height } = (await photo.boundingBox())!;
    expect(width / height).toBeCloseTo(400 / 600);
    await photo.click({ position: { x: hit[0] * width, y: hit[1] * height } });
    await expect(page.getByText(`Found it: ${english}`)).toBeVisible();
    await page.getByRole('button', { name: 'Next' }).click();
  }

  await expect(page.getByText('You found 3 of 3')).toBeVisible();
});
