import { subDays } from 'date-fns/subDays';

import { goOffline, goOnline, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner, signInSeededLearner } from './support/learners';
import { buildNoun, fetchWordsByLemma, gradeFlashcard, saveDueWords } from './support/practice';

const DAY_MS = 86_400_000;
const CUP = buildNoun('la taza', 'cup');
const TABLE = buildNoun('la mesa', 'table');

async function fetchStreak(learner) {
  return (await learner.api.GET('/me')).data.streak;
}

async function openHome(page, learnerOptions, words) {
  const learner = await createLearner(learnerOptions);
  await saveDueWords(learner, words);
  await openApp(page, { learner });
  await expect(page.getByRole('button', { name: 'Review', exact: true })).toBeVisible();
  return learner;
}

test('acceptance 9: a flashcard session after a three-day gap restarts the streak', async ({
  page,
}) => {
  await openHome(page, { streak: { current: 4, lastActiveDaysAgo: 3 } }, [CUP]);

  await pressButton(page, 'Review');
  await gradeFlashcard(page, 'I knew it');

  await expect(page.getByText('1 day streak')).toBeVisible();
  await expect(page.getByText('Longest 4')).toBeVisible();
});

test('acceptance 10: in airplane mode flashcards work and Snap & Learn says so', async ({
  page,
}) => {
  await openHome(page, {}, [CUP]);
  await goOffline(page);
  await page.reload();

  await page.getByRole('tab', { name: 'Words' }).click();
  await expect(page.getByText('la taza')).toBeVisible();
  await pressButton(page, 'Practice');
  await pressButton(page, /^Flashcards/);
  await gradeFlashcard(page, 'I knew it');
  await expect(page.getByRole('img', { name: 'Score 1/1' })).toBeVisible();

  await page.goto('/snap');
  await expect(page.getByText("You're offline")).toBeVisible();
});

test('leaving midway keeps the answer and does not mark the day active', async ({ page }) => {
  const learner = await openHome(page, {}, [CUP, TABLE]);

  await pressButton(page, 'Review');
  await gradeFlashcard(page, 'I knew it');
  await pressButton(page, 'Close');

  await expect(page.getByText('1 word to review')).toBeVisible();
  await expect.poll(() => fetchWordsByLemma(learner)).toMatchObject({ taza: { box: 2 } });
  expect(await fetchStreak(learner)).toMatchObject({ current: 0 });
});

test('practice done offline on two days counts once, after a 401 and a repeated sync', async ({
  page,
}) => {
  const wednesday = new Date();
  const [monday, tuesday] = [subDays(wednesday, 2), subDays(wednesday, 1)];
  const learner = await openHome(page, { streak: { current: 4, lastActiveDaysAgo: 3 } }, [CUP]);
  await goOffline(page);

  for (const day of [monday, tuesday]) {
    await page.clock.setFixedTime(day);
    await page.goto('/practice');
    await pressButton(page, /^Flashcards/);
    await gradeFlashcard(page, 'I knew it');
    await expect(page.getByText('Waiting to sync')).toBeVisible();
  }

  await test.step('the token is revoked before the app reconnects', async () => {
    await learner.api.DELETE('/auth/session');
    await page.clock.setFixedTime(wednesday);
    await page.goto('/');
    await goOnline(page);
    await pressButton(page, 'Sign in');
  });

  await test.step('the first sync reaches the server, but the app is killed first', async () => {
    const lostResponse = page.waitForEvent('requestfailed', (request) =>
      request.url().includes('/practice-sessions/'),
    );
    await page.route('**/practice-sessions/*', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await page.getByLabel('Email').fill(learner.email);
    await page.getByLabel('Password', { exact: true }).fill(learner.password);
    await page.keyboard.press('Enter');
    await lostResponse;
    await page.unrouteAll({ behavior: 'wait' });
    await page.reload();
  });

  const signedInLearner = await signInSeededLearner(learner);
  await expect.poll(() => fetchStreak(signedInLearner)).toMatchObject({ current: 6, longest: 6 });
  const { taza } = await fetchWordsByLemma(signedInLearner);
  expect(taza.box).toBe(3);
  expect(Date.parse(taza.dueAt)).toBe(tuesday.getTime() + 4 * DAY_MS);
});
