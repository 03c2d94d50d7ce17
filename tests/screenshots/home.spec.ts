import accounts from '@/dev/accounts.json';
import { goOffline, openApp } from '@/tests/e2e/support/app';
import { getButton, pressButton } from '@/tests/e2e/support/controls';
import { API_URL } from '@/tests/e2e/support/environment';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner, signInSeededLearner } from '@/tests/e2e/support/learners';
import { createLessonAtStep } from '@/tests/e2e/support/lessons';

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

test('first load', async ({ page }) => {
  const learner = await createLearner();
  let failRequest: () => void;
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(`${API_URL}/me`, async (route) => {
    await failure;
    await route.fulfill({ status: 500, body: 'Internal Server Error' });
  });

  await openApp(page, { learner });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'home-loading');
  failRequest();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'home-failed');
});

test('sections that fail to load', async ({ page }) => {
  const learner = await createLearner();
  for (const path of ['/words', '/lessons', '/daily-photo', '/topics']) {
    await page.route(`${API_URL}${path}*`, (route) => route.fulfill({ status: 500 }));
  }
  await openApp(page, { learner });
  await expect(getButton(page, /Retry|Try again/).first()).toBeVisible();
  await captureScreen(page, 'home-sections-failed');
});

test('error boundary', async ({ page }) => {
  const learner = await createLearner();
  await page.route(`${API_URL}/lessons*`, (route) => route.fulfill({ json: { items: [null] } }));
  await openApp(page, { learner });
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(page, 'home-crash');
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
