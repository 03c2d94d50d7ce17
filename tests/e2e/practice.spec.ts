import { getFakeCalls, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import {
  buildNoun,
  fetchWordsByLemma,
  gradeFlashcard,
  matchPairs,
  saveDueWords,
  submitTypedAnswer,
} from './support/practice';

const MEANINGS = {
  'la taza': 'cup',
  'la mesa': 'table',
  'el gato': 'cat',
  'la vaca': 'cow',
  'el puente': 'bridge',
};
const FIVE_WORDS = Object.entries(MEANINGS).map(([headword, meaning]) =>
  buildNoun(headword, meaning),
);
const [CUP, TABLE, CAT] = FIVE_WORDS;

async function startMode(page, modeName, words, learnerOptions = { tier: 'premium' }) {
  const learner = await createLearner(learnerOptions);
  await saveDueWords(learner, words);
  await openApp(page, { learner, path: '/practice' });
  await pressButton(page, new RegExp(`^${modeName}`));
  return learner;
}

async function chooseAndContinue(page, optionLabel) {
  await pressButton(page, optionLabel);
  await pressButton(page, 'Continue');
}

async function expectScore(page, score) {
  await expect(page.getByRole('img', { name: `Score ${score}` })).toBeVisible();
}

async function expectStoredWords(learner, expectedWords) {
  await expect.poll(() => fetchWordsByLemma(learner)).toMatchObject(expectedWords);
}

test('flashcards: a missed card returns, and only first answers count', async ({ page }) => {
  const learner = await startMode(page, 'Flashcards', [{ ...CUP, box: 3 }, TABLE], {});

  await gradeFlashcard(page, 'Not yet');
  await gradeFlashcard(page, 'I knew it');
  await expect(page.getByRole('heading', { name: 'cup' })).toBeVisible();
  await gradeFlashcard(page, 'I knew it');

  await expectScore(page, '1/2');
  await expectStoredWords(learner, { taza: { box: 1, lapseCount: 1 }, mesa: { box: 2 } });
});

test('flashcards: swiping right marks a card as known', async ({ page }) => {
  await startMode(page, 'Flashcards', [CUP]);
  await pressButton(page, 'Show answer');
  await expect(page.getByRole('button', { name: 'I knew it' })).toBeVisible();

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(330, 210, { steps: 12 });
  await page.mouse.up();

  await expectScore(page, '1/1');
});

test('flashcards: a card turns and leaves with Reduce Motion on', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startMode(page, 'Flashcards', [CUP]);

  await gradeFlashcard(page, 'I knew it');

  await expectScore(page, '1/1');
});

test('flashcards: Keep going asks only the word that is still due', async ({ page }) => {
  const words = Array.from({ length: 11 }, (_, index) => buildNoun(`la cosa${index}`, `${index}`));
  await startMode(page, 'Flashcards', words);
  for (let count = 0; count < 10; count += 1) await gradeFlashcard(page, 'I knew it');

  await pressButton(page, 'Keep going');
  await gradeFlashcard(page, 'I knew it');

  await expectScore(page, '1/1');
});

test('flashcards: undo restores the earlier schedule on the server', async ({ page }) => {
  const learner = await startMode(page, 'Flashcards', [{ ...CUP, box: 4 }, TABLE]);
  await gradeFlashcard(page, 'Not yet');
  await expectStoredWords(learner, { taza: { box: 1 } });

  await pressButton(page, 'Undo last answer');

  await expectStoredWords(learner, { taza: { box: 4, lapseCount: 0 } });
});

test('flashcards: the chosen direction survives a restart', async ({ page }) => {
  await startMode(page, 'Flashcards', [CUP]);

  await pressButton(page, 'Show Spanish first');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'la taza' })).toBeVisible();
});

test('multiple choice: asks both ways and explains a wrong option', async ({ page }) => {
  await startMode(page, 'Multiple choice', [CUP, TABLE]);

  await pressButton(page, 'la mesa');
  await expect(page.getByText('la mesa means “table”')).toBeVisible();
  await pressButton(page, 'Continue');
  await chooseAndContinue(page, 'table');
  await chooseAndContinue(page, 'la taza');

  await expectScore(page, '1/2');
});

test('multiple choice: a French speaker with one word gets French options', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium', nativeLanguage: 'fr' });
  await saveDueWords(learner, [buildNoun('la taza', 'tasse')]);
  const lookup = page.waitForResponse('**/dictionary/lookup');
  await openApp(page, { learner, path: '/practice' });
  await (await lookup).finished();

  await pressButton(page, /^Smart review/);

  const options = page.getByRole('group', { name: 'Options' }).getByRole('button');
  await expect(options).toHaveCount(4);
  await expect(options.filter({ hasText: 'tasse' })).toHaveCount(1);
});

test('listening: plays the word, then accepts a typed homophone', async ({ page }) => {
  await startMode(page, 'Listening', [CUP, buildNoun('la casa', 'house', { box: 4 })]);

  await expect.poll(() => getFakeCalls(page, 'speech.play')).toMatchObject([{ text: 'la taza' }]);
  await pressButton(page, 'Play the word slowly');
  await expect.poll(() => getFakeCalls(page, 'speech.play')).toMatchObject([{}, { rate: 0.6 }]);
  await chooseAndContinue(page, 'la taza');
  await submitTypedAnswer(page, 'la caza');
  await pressButton(page, 'Continue');

  await expectScore(page, '2/2');
});

test("listening: Can't listen now offers flashcards for the same words", async ({ page }) => {
  await startMode(page, 'Listening', [CUP]);

  await pressButton(page, "Can't listen now");
  await pressButton(page, 'Use flashcards');

  await expect(page.getByRole('heading', { name: 'cup' })).toBeVisible();
});

test('typing: a retry, a missing accent and an overrule all count', async ({ page }) => {
  const lemon = buildNoun('el limón', 'lemon', { example: 'Corto dos limones.' });
  const learner = await startMode(page, 'Typing', [lemon, { ...CAT, box: 3 }]);

  await expect(page.getByText('Corto dos _____.')).toBeVisible();
  await submitTypedAnswer(page, 'limin');
  await expect(page.getByRole('heading', { name: 'Almost' })).toBeVisible();
  await submitTypedAnswer(page, 'el limon');
  await expect(page.getByText('Mind the accent: el limón')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('textbox', { name: 'Your answer' })).toBeFocused();
  await submitTypedAnswer(page, 'el minino');
  await pressButton(page, 'I was right');

  await expectScore(page, '2/2');
  await expectStoredWords(learner, { limón: { box: 2 }, gato: { box: 4, lapseCount: 0 } });
});

test('matching: mismatches count once against the Spanish word', async ({ page }) => {
  const learner = await startMode(page, 'Matching', FIVE_WORDS);

  await matchPairs(page, { 'la taza': 'cow' });
  await pressButton(page, 'cat');
  await pressButton(page, 'la taza');
  await matchPairs(page, MEANINGS);
  await pressButton(page, 'Continue');
  await matchPairs(page, MEANINGS);
  await pressButton(page, 'Continue');

  await expectScore(page, '4/5');
  await expectStoredWords(learner, { taza: { box: 1, lapseCount: 1 }, vaca: { box: 2 } });
});

test('smart review: the exercise gets harder with the box', async ({ page }) => {
  await startMode(page, 'Smart review', [CUP, { ...TABLE, box: 3 }, { ...CAT, box: 5 }]);

  await chooseAndContinue(page, 'cup');
  await expect(page.getByRole('heading', { name: 'What do you hear?' })).toBeVisible();
  await chooseAndContinue(page, 'la mesa');
  await submitTypedAnswer(page, 'gato');
  await page.keyboard.press('Enter');

  await expectScore(page, '3/3');
});

test('a premium mode leads a free learner to the Paywall', async ({ page }) => {
  await startMode(page, 'Typing', [CUP], {});

  await expect(page).toHaveURL(/paywall\?reason=mode/);
});

test('Home starts a review of the due words in one tap', async ({ page }) => {
  const learner = await createLearner();
  await saveDueWords(learner, [CUP, TABLE]);
  await openApp(page, { learner });
  await pressButton(page, 'Review');
  await gradeFlashcard(page, 'I knew it');
  await pressButton(page, 'Close');

  await pressButton(page, 'Review');
  await gradeFlashcard(page, 'I knew it');

  await expectScore(page, '1/1');
});

test('the picker practises only the words of the current search', async ({ page }) => {
  const learner = await createLearner();
  await saveDueWords(learner, FIVE_WORDS);
  await openApp(page, { learner, path: '/practice?query=vaca' });

  await pressButton(page, 'Flashcards, 1 due word');
  await gradeFlashcard(page, 'I knew it');

  await expect(page.getByRole('button', { name: /^la vaca, moved up/ })).toBeVisible();
});
