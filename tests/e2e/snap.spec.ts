import type { Page } from '@playwright/test';

import { getFakeCalls, goOffline, goOnline, openApp } from './support/app';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { createLessonAtStep, getLesson } from './support/lessons';
import { BLANK_PNG, chooseFile, recordUploads, takeSamplePhoto } from './support/snap';

/** Draws a 4000x3000 desk with a laptop and a mug, which is not one of the sample photos. */
async function drawDeskPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    for (const [color, ...rectangle] of [
      ['linen', 0, 0, 4000, 3000],
      ['peru', 0, 1900, 4000, 1100],
      ['dimgray', 900, 800, 1600, 1300],
      ['teal', 2900, 1600, 400, 500],
    ]) {
      context.fillStyle = color;
      context.fillRect(...rectangle);
    }
    return canvas.toDataURL('image/jpeg');
  });
  return {
    name: 'desk.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

async function createLessonFromDesk(page: Page) {
  const learner = await createLearner();
  await openApp(page, { learner });
  await pressButton(page, 'Take a photo');
  await chooseFile(page, await drawDeskPhoto(page));
  await pressButton(page, 'Use this photo');
  await expect(getButton(page, 'Start lesson')).toBeEnabled({ timeout: 45_000 });
  return getLesson(learner, page.url().split('/').at(-1));
}

test('acceptance 2: a photo of a desk becomes a five-step lesson about its objects', async ({
  page,
}) => {
  const { status, objects, content } = await createLessonFromDesk(page);

  expect(status).toBe('ready');
  const steps = [
    content.gapFill,
    content.reading,
    content.sentences,
    content.describe,
    content.opener,
  ];
  const objectPattern = new RegExp(objects.map(({ lemma }) => lemma).join('|'), 'i');
  for (const step of steps) expect(JSON.stringify(step)).toMatch(objectPattern);
});

test('a large photo is resized to a 1280 px long edge', async ({ page }) => {
  const { photo } = await createLessonFromDesk(page);

  expect(photo).toMatchObject({ width: 1280, height: 960 });
});

test("acceptance 3: after today's lesson, Snap & Learn opens the Paywall and uploads nothing", async ({
  page,
}) => {
  const learner = await createLearner();
  await createLessonAtStep(learner, 6);
  const uploadUrls = recordUploads(page);
  await openApp(page, { learner });
  await expect(page.getByText('Free lesson used')).toBeVisible();

  await pressButton(page, 'Snap & Learn');

  await expect(page.getByRole('heading', { name: 'Keep going with Premium' })).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('acceptance 4: a failed generation gives the free lesson back @model-switch', async ({
  page,
  setModel,
}) => {
  await setModel({ mode: 'error', taskNames: ['ReadingOutput'] });
  await openApp(page, { learner: await createLearner() });
  await pressButton(page, 'Take a photo');
  await takeSamplePhoto(page);
  await pressButton(page, 'Use this photo');
  await expect(getButton(page, 'Try again')).toBeVisible();

  await getButton(page, 'Close').last().click();

  await expect(page.getByText('1 free lesson left')).toBeVisible();
});

test('acceptance 11: with the camera denied, Snap & Learn explains and offers the gallery', async ({
  page,
}) => {
  await openApp(page, { learner: await createLearner(), switches: { camera: 'denied' } });

  await pressButton(page, 'Snap & Learn');

  await expect(page.getByText('allow Ojeada to use the camera in Settings')).toBeVisible();
  await pressButton(page, 'Open Settings');
  expect(await getFakeCalls(page, 'openSystemSettings')).toHaveLength(1);
  await pressButton(page, 'Choose from gallery');
  await pressButton(page, 'kitten with yarn');
  await expect(getButton(page, 'Use this photo')).toBeVisible();
});

test('a retake replaces the photo before anything is sent', async ({ page }) => {
  const uploadUrls = recordUploads(page);
  await openApp(page, { learner: await createLearner(), path: '/snap' });
  await takeSamplePhoto(page, 'cafe espresso');

  await pressButton(page, 'Retake');
  await pressButton(page, 'kitten with yarn');
  await pressButton(page, 'Use this photo');

  await expect(getButton(page, 'Save el gato')).toBeVisible();
  expect(uploadUrls).toHaveLength(1);
});

test('a photo with no objects asks for another and keeps the free lesson', async ({ page }) => {
  await openApp(page, { learner: await createLearner() });
  await pressButton(page, 'Take a photo');
  await chooseFile(page, { name: 'wall.png', mimeType: 'image/png', buffer: BLANK_PNG });

  await pressButton(page, 'Use this photo');
  await pressButton(page, 'Try another photo');

  await pressButton(page, 'Close');
  await expect(page.getByText('1 free lesson left')).toBeVisible();
});

test('a photo taken before the network drops is kept for a retry', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/snap' });
  await takeSamplePhoto(page);
  await goOffline(page);
  await pressButton(page, 'Use this photo');
  await expect(page.getByText("You're offline")).toBeVisible();

  await goOnline(page);
  await pressButton(page, 'Try again');

  await expect(getButton(page, 'Save la taza')).toBeVisible();
});

test('cancelling the upload returns to the preview @model-switch', async ({ page, setModel }) => {
  await setModel({ mode: 'hang' });
  await openApp(page, { learner: await createLearner(), path: '/snap' });
  await takeSamplePhoto(page);
  await pressButton(page, 'Use this photo');

  await pressButton(page, 'Cancel');

  await expect(getButton(page, 'Use this photo')).toBeEnabled();
});
