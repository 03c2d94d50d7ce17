import { openApp } from '@/tests/e2e/support/app';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner } from '@/tests/e2e/support/learners';

import { captureScreen } from './captureScreen';

test('home', async ({ page }) => {
  await openApp(page, {
    learner: await createLearner({ streak: { current: 4, lastActiveDaysAgo: 1 } }),
  });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreen(page, 'home-first-day');
});
