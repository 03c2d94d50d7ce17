import { goOffline, openApp } from '@/tests/e2e/support/app';
import { getButton, pressButton } from '@/tests/e2e/support/controls';
import { API_URL } from '@/tests/e2e/support/environment';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner } from '@/tests/e2e/support/learners';
import { BLANK_PNG, chooseFile, takeSamplePhoto } from '@/tests/e2e/support/snap';

import { captureScreen } from './captureScreen';

test('taking a photo', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/snap' });
  await expect(getButton(page, 'Open camera')).toBeVisible();
  await captureScreen(page, 'snap-introduction');
  await takeSamplePhoto(page, 'living room wine drum');
  await expect(getButton(page, 'Use this photo')).toBeVisible();
  await captureScreen(page, 'snap-preview');
  await page.route(`${API_URL}/photos`, () => undefined);
  await pressButton(page, 'Use this photo');
  await captureScreen(page, 'snap-uploading');
  await pressButton(page, 'Cancel');
  await goOffline(page);
  await pressButton(page, 'Use this photo');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'snap-upload-failed');
});

test('refused photo', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/snap' });
  await chooseFile(page, { name: 'wall.png', mimeType: 'image/png', buffer: BLANK_PNG });
  await pressButton(page, 'Use this photo');
  await expect(getButton(page, 'Try another photo')).toBeVisible();
  await captureScreen(page, 'snap-refused');
});

test('unavailable', async ({ page }) => {
  await openApp(page, {
    learner: await createLearner(),
    path: '/snap',
    switches: { camera: 'denied' },
  });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'snap-denied');
  await goOffline(page);
  await captureScreen(page, 'snap-offline');
});
