import accounts from '@/dev/accounts.json';
import { goOffline, openApp } from '@/tests/e2e/support/app';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner, signInSeededLearner } from '@/tests/e2e/support/learners';
import { createLessonAtStep, getButton, pressButton } from '@/tests/e2e/support/lessons';

import { captureScreen } from './captureScreen';

test('first day', async ({ page }) => {
  await openApp(page, { learner: await createLearner() });
  await expect(getButton(page, /^Photo of the Day/)).toBeVisible();
  await captureScreen(page, 'home-first-day');
  await goOffline(page);
  await captureScreen(page, 'home-offline');
});

test('regular learner', async ({ page }) => {
  await openApp(page, { learner: await signInSeededLearner(accounts.premium) });
  await expect(getButton(page, 'Review')).toBeVisible();
  await captureScreen(page, 'home-premium');
  await getButton(page, /, score \d+$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-lessons');
  await pressButton(page, /day streak/);
  await captureScreen(page, 'home-streak');
});

test('unfinished lesson', async ({ page }) => {
  const learner = await createLearner({ streak: { current: 4, lastActiveDaysAgo: 1 } });
  await createLessonAtStep(learner, 3);
  await openApp(page, { learner });
  await expect(getButton(page, /^Continue lesson/)).toBeVisible();
  await captureScreen(page, 'home-continue');
});

test('unknown link', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/missing' });
  await expect(getButton(page, 'Go to Home')).toBeVisible();
  await captureScreen(page, 'home-not-found');
});

test('dev menu', async ({ page }) => {
  await openApp(page, { switches: { devBar: 'shown' } });
  await pressButton(page, /^Dev build/);
  await captureScreen(page, 'home-dev-menu');
});
