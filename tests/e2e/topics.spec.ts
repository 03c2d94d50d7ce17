import { fetchMe } from './support/account';
import { getFakeCalls, goOffline, openApp } from './support/app';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { openStory, openTopic, submitTopic } from './support/topics';

test('acceptance 12: a premium learner creates "Cooking at home", which appears in Topics with content', async ({
  page,
}) => {
  await openApp(page, { learner: await createLearner({ tier: 'premium' }), path: '/topics' });

  await submitTopic(page, 'Cooking at home');

  await expect(page.getByText('Saves 20 words to your list')).toBeVisible();
  await page.getByRole('tab', { name: 'Stories' }).click();
  await expect(page.getByRole('button', { name: /A1–A2|B1 and up/ })).toHaveCount(2);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Cooking at home')).toBeVisible();
});

test('a title of two characters is refused beside its field', async ({ page }) => {
  await openApp(page, { learner: await createLearner({ tier: 'premium' }), path: '/topics' });

  await submitTopic(page, 'ab');

  await expect(page.getByText('Use 3 to 40 characters.')).toBeVisible();
});

test('a failed topic is written after a retry @model-switch', async ({ page, setModel }) => {
  await openApp(page, { learner: await createLearner({ tier: 'premium' }), path: '/topics' });
  await setModel({ mode: 'error' });
  await submitTopic(page, 'Cooking at home');
  await expect(page.getByText("We couldn't write this topic")).toBeVisible();

  await setModel({ mode: 'normal' });
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Start a lesson')).toBeVisible();
});

test('a deleted topic leaves Topics', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium' });
  await openApp(page, { learner, path: '/topics' });
  await submitTopic(page, 'Cooking at home');

  await getButton(page, 'Delete topic').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Food')).toBeVisible();
  await expect(getButton(page, 'Cooking at home')).toHaveCount(0);
  expect((await learner.api.GET('/topics')).data).toHaveLength(8);
});

test("a built-in topic's lesson opens and uses the free lesson", async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/topics' });
  await openTopic(page, 'Food');

  await getButton(page, 'Start a lesson').click();

  await getButton(page, 'Start lesson').click();
  await expect(page.getByText('Fill the gaps')).toBeVisible();
  expect((await learner.api.GET('/me')).data?.quota.remainingLessonCount).toBe(0);
});

test("a custom topic's lesson asks for a photo", async ({ page }) => {
  await openApp(page, { learner: await createLearner({ tier: 'premium' }), path: '/topics' });
  await submitTopic(page, 'Cooking at home');

  await getButton(page, 'Start a lesson').click();

  await expect(page).toHaveURL(/\/snap\?topicId=/);
});

for (const label of ['Job interviews, Premium', 'Create topic']) {
  test(`"${label}" opens the Paywall for a free learner`, async ({ page }) => {
    await openApp(page, { learner: await createLearner(), path: '/topics' });

    await getButton(page, label).click();

    await expect(getButton(page, 'Restore purchases')).toBeVisible();
  });
}

test('a link to a locked topic shows none of its content', async ({ page }) => {
  const learner = await createLearner();
  const topic = (await learner.api.GET('/topics')).data?.find(({ isFree }) => !isFree);

  await openApp(page, { learner, path: `/topic/${topic?.id}` });

  await expect(page.getByText('A Premium topic')).toBeVisible();
  await expect(getButton(page, 'Start a lesson')).toHaveCount(0);
});

test('"Practise these words" saves words up to the free limit', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/topics' });

  for (const title of ['Food', 'Travel', 'At home']) {
    await openTopic(page, title);
    await getButton(page, 'Practise these words').click();
    await expect(page).toHaveURL(/\/practice/);
    await page.goto('/topics');
  }

  await openTopic(page, 'At home');
  await expect(page.getByText('Your free list is full, with 10 of these in it')).toBeVisible();
});

test('a story plays sentence by sentence, and slowly on request', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/topics' });
  await openTopic(page, 'Food');
  await openStory(page, 'Sábado en el mercado');

  await getButton(page, 'Play story').click();
  await expect
    .poll(() => getFakeCalls(page, 'speech.play'))
    .toContainEqual(expect.objectContaining({ text: 'Compran pan, queso y huevos.' }));
  await page.getByRole('switch', { name: 'Slow playback' }).click();

  await expect
    .poll(() => getFakeCalls(page, 'speech.play'))
    .toContainEqual(expect.objectContaining({ rate: 0.6 }));
});

test('a learner whose native language is French sees French meanings', async ({ page }) => {
  await openApp(page, { learner: await createLearner({ nativeLanguage: 'fr' }), path: '/topics' });

  await openTopic(page, 'Food');

  await expect(page.getByText('fromage', { exact: true })).toBeVisible();
});

test("a custom topic's words keep their language after a change of native language", async ({
  page,
}) => {
  const learner = await createLearner({ tier: 'premium', nativeLanguage: 'en' });
  await openApp(page, { learner, path: '/topics' });
  await submitTopic(page, 'Cooking at home');
  await expect(getButton(page, 'Start a lesson')).toBeVisible();
  const { profile } = await fetchMe(learner);
  await learner.api.PUT('/me/profile', { body: { ...profile, nativeLanguage: 'fr' } });
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'French' })).toBeVisible();
  await page.goBack();

  await getButton(page, 'Practise these words').click();

  await expect
    .poll(async () => (await learner.api.GET('/words')).data?.items[0]?.translationLanguage)
    .toBe('en');
});

test('an opened topic can be read offline after a restart', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/topics' });
  await openTopic(page, 'Food');
  await goOffline(page);
  await page.reload();

  await openStory(page, 'Sábado en el mercado');
  await page.getByRole('link', { name: 'queso' }).click();

  await expect(page.getByRole('dialog').getByText('cheese')).toBeVisible();
});

test('a topic that was never opened says that the phone is offline', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/topics' });
  await expect(getButton(page, 'Travel')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Travel').click();

  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});
