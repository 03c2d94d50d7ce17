import { getFakeCalls, goOffline, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { getWord, openLessonAtStep } from './support/lessons';
import { fetchLemmas, saveFillerWords } from './support/words';

test('acceptance 5: a word in gap fill shows its native meaning and plays at 0.6×', async ({
  page,
}) => {
  await openLessonAtStep(page, await createLearner({ level: 'A1', nativeLanguage: 'fr' }), 1);

  await getWord(page, 'está').click();
  await expect(page.getByRole('dialog').getByText(/^être/)).toBeVisible();
  await pressButton(page, 'Play slowly: estar');

  await expect
    .poll(() => getFakeCalls(page, 'speech.play'))
    .toMatchObject([
      { text: 'está', rate: 1 },
      { text: 'estar', rate: 0.6 },
    ]);
});

test('acceptance 6: the 51st save opens the Paywall and the count stays 50', async ({ page }) => {
  const learner = await createLearner({ level: 'A1' });
  await saveFillerWords(learner, 50);
  await openLessonAtStep(page, learner, 1);

  await getWord(page, 'está').click();
  await pressButton(page, 'Save word');

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  await page.goto('/words');
  await expect(page.getByText('50 of 50')).toBeVisible();
  expect(await fetchLemmas(learner)).toHaveLength(50);
});

test("a word saved in a lesson keeps the lesson's photo, marker and sentence", async ({ page }) => {
  const learner = await createLearner({ level: 'A1' });
  const lesson = await openLessonAtStep(page, learner, 2);

  await getWord(page, 'taza').click();
  await pressButton(page, 'Save word');

  await expect
    .poll(async () => (await learner.api.GET('/words')).data.items)
    .toMatchObject([
      {
        lemma: 'taza',
        example: expect.stringContaining('taza'),
        photo: { id: lesson.photo.id },
        position: { x: expect.any(Number) },
        sourceLessonId: lesson.id,
      },
    ]);
});

test('a prefetched word opens offline', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/words' });
  await getWord(page, 'taza').click();
  await expect(page.getByRole('dialog').getByText('cup')).toBeVisible();
  await goOffline(page);
  await page.reload();

  await getWord(page, 'mesa').click();

  await expect(page.getByRole('dialog').getByText('table')).toBeVisible();
});

test('a phone with no Spanish voice says so', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/words', switches: { spanishVoice: 'missing' } });

  await getWord(page, 'taza').click();

  await expect(page.getByText('This phone has no Spanish voice')).toBeVisible();
});
