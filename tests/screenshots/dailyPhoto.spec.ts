import { openApp } from '@/tests/e2e/support/app';
import { getButton, pressButton } from '@/tests/e2e/support/controls';
import {
  findEveryObject,
  getPromptedObject,
  openDailyPhoto,
  showLandscapeDailyPhoto,
  tapPhoto,
} from '@/tests/e2e/support/dailyPhoto';
import { API_URL } from '@/tests/e2e/support/environment';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner } from '@/tests/e2e/support/learners';
import { describePhoto } from '@/tests/e2e/support/lessons';

import { captureScreen } from './captureScreen';

test('explore', async ({ page }) => {
  const { objects } = await openDailyPhoto(page, await createLearner());
  await captureScreen(page, 'daily-explore');
  await tapPhoto(page, objects[0].position);
  await captureScreen(page, 'daily-word');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Show the objects as a list');
  await captureScreen(page, 'daily-explore-list');
});

test('find it', async ({ page }) => {
  const { objects } = await openDailyPhoto(page, await createLearner());
  await pressButton(page, 'Play Find it');
  const target = await getPromptedObject(page, objects);
  await tapPhoto(page, { x: 0.9, y: 0.93 });
  await captureScreen(page, 'daily-find-miss');
  await tapPhoto(page, target.position);
  await captureScreen(page, 'daily-find-hit');
  await pressButton(page, 'Show the objects as a list');
  await captureScreen(page, 'daily-find-list');
});

test('describe and finish', async ({ page }) => {
  const learner = await createLearner({ streak: { current: 4, lastActiveDaysAgo: 1 } });
  const { objects } = await openDailyPhoto(page, learner);
  await pressButton(page, 'Play Find it');
  await findEveryObject(page, objects);
  await captureScreen(page, 'daily-find-summary');
  await pressButton(page, 'Describe it');
  await captureScreen(page, 'daily-describe');
  await describePhoto(page, 'En la foto hay un mesa y una botella de vino.');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'daily-corrected');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'daily-finish');
});

test('nothing published', async ({ page }) => {
  await page.route(`${API_URL}/daily-photo`, (route) =>
    route.fulfill({ contentType: 'application/json', body: 'null' }),
  );
  await openApp(page, { learner: await createLearner(), path: '/daily-photo' });
  await expect(page.getByRole('heading', { name: 'No photo yet' })).toBeVisible();
  await captureScreen(page, 'daily-empty');
});

test('landscape photo', async ({ page }) => {
  const learner = await createLearner();
  const dailyPhoto = await showLandscapeDailyPhoto(page, learner);
  await openDailyPhoto(page, learner);
  await captureScreen(page, 'daily-landscape-empty');
  for (const { position } of dailyPhoto.objects.slice(0, 3)) {
    await tapPhoto(page, position);
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Escape');
  }
  await captureScreen(page, 'daily-landscape');
});
