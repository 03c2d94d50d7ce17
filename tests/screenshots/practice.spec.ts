import accounts from '@/dev/accounts.json';

import { goOffline, openApp } from '../e2e/support/app';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { createLearner, signInSeededLearner } from '../e2e/support/learners';
import {
  buildNoun,
  gradeFlashcard,
  matchPairs,
  readPhotoWords,
  saveDueWords,
  submitTypedAnswer,
} from '../e2e/support/practice';
import { captureScreen } from './captureScreen';

import { pressButton } from '@/tests/e2e/support/controls';

const PLAIN_WORDS = [
  buildNoun('el limón', 'lemon', { example: 'Corto un limón por la mitad.' }),
  buildNoun('el electrodoméstico', 'household appliance, white goods', { box: 4 }),
  buildNoun('el coche', 'car, automobile', { box: 2 }),
  buildNoun('el carro', 'car', { box: 5 }),
];

const formatHeadword = ({ article, lemma }) => `${article} ${lemma}`;

/** Opens `path` for a learner who has `photoWordCount` words from a photo, then `plainWords`. */
async function openWithWords(
  page,
  path,
  { photoWordCount = 0, plainWords = [], tier = 'premium' },
) {
  const learner = await createLearner({ tier, streak: { current: 4, lastActiveDaysAgo: 1 } });
  const photoWords = (await readPhotoWords(learner, 'cafe-espresso.jpg')).slice(0, photoWordCount);
  const words = [...photoWords, ...plainWords];
  await saveDueWords(learner, words);
  await openApp(page, { learner, path });
  return words;
}

async function captureWhenShown(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `practice-${name}`);
}

test('picker', async ({ page }) => {
  await openWithWords(page, '/practice', { photoWordCount: 4, tier: 'free' });
  await captureWhenShown(page, 'Coming up', 'picker-free');
  await page.goto('/practice/session?mode=typing');
  await captureWhenShown(page, 'See Premium', 'locked');

  const learner = await signInSeededLearner(accounts.premium);
  await openApp(page, { learner, path: '/practice' });
  await captureWhenShown(page, 'Coming up', 'picker-premium');
  await page.goto('/practice?filter=mastered');
  await captureWhenShown(page, 'Coming up', 'picker-filtered');

  await openWithWords(page, '/practice', {});
  await captureWhenShown(page, 'Add a word', 'picker-empty');
});

test('words that have not loaded', async ({ page }) => {
  const learner = await createLearner();
  await page.route(`${API_URL}/words*`, () => undefined);
  await openApp(page, { learner, path: '/practice' });
  await captureWhenShown(page, 'Practice', 'picker-loading');

  await goOffline(page);
  await page.reload();
  await captureWhenShown(page, 'Try again', 'picker-offline');
});

test('flashcards and results', async ({ page }) => {
  await openWithWords(page, '/practice/session', { photoWordCount: 2, plainWords: PLAIN_WORDS });
  await captureWhenShown(page, 'Show answer', 'flashcard-front');
  await pressButton(page, 'Show Spanish first');
  await captureWhenShown(page, 'Show meaning first', 'flashcard-front-spanish');
  await pressButton(page, 'Show meaning first');
  await gradeFlashcard(page, 'I knew it');
  await pressButton(page, 'Show answer');
  await captureWhenShown(page, '0.6×', 'flashcard-back');
  await pressButton(page, 'I knew it');
  await captureWhenShown(page, 'lemon', 'flashcard-front-no-photo');
  await gradeFlashcard(page, 'I knew it');
  await pressButton(page, 'Show answer');
  await captureWhenShown(page, '0.6×', 'flashcard-back-no-photo');
  await pressButton(page, 'Not yet');
  await gradeFlashcard(page, 'I knew it');
  await gradeFlashcard(page, 'I knew it');
  await captureWhenShown(page, 'Again 1 / 1', 'flashcard-retry');
  await gradeFlashcard(page, 'I knew it');
  await captureWhenShown(page, '5 day streak', 'results');
});

test('multiple choice', async ({ page }) => {
  const [first, second] = await openWithWords(page, '/practice/session?mode=choice', {
    photoWordCount: 2,
    plainWords: PLAIN_WORDS,
  });
  await captureWhenShown(page, 'How do you say', 'choice');
  await pressButton(page, formatHeadword(second));
  await captureWhenShown(page, `It's “${formatHeadword(first)}”`, 'choice-missed');
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'What does it mean?', 'choice-meaning');
  await pressButton(page, second.translation);
  await captureWhenShown(page, 'Correct', 'choice-correct');
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'lemon', 'choice-no-photo');
});

test('listening', async ({ page }) => {
  await openWithWords(page, '/practice/session?mode=listening', { plainWords: PLAIN_WORDS });
  await captureWhenShown(page, 'What do you hear?', 'listening');
  await pressButton(page, "Can't listen now");
  await captureWhenShown(page, 'Use flashcards', 'listening-skipped');
  await page.reload();
  await pressButton(page, 'el electrodoméstico');
  await captureWhenShown(page, 'Continue', 'listening-missed');
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'Type what you hear', 'dictation');
  await submitTypedAnswer(page, 'helectrodoméztico');
  await captureWhenShown(page, 'Same sound', 'dictation-homophone');
  await pressButton(page, 'Continue');
  await goOffline(page);
  await pressButton(page, "Can't listen now");
  await captureWhenShown(page, 'Keep going', 'results-offline');
});

test('listening with a photo', async ({ page }) => {
  const [word] = await openWithWords(page, '/practice/session?mode=listening', {
    photoWordCount: 4,
  });
  await pressButton(page, formatHeadword(word));
  await captureWhenShown(page, 'Continue', 'listening-correct');
});

test('photos that are not cached', async ({ page }) => {
  await page.route(`${API_URL}/photos/**`, (route) => route.abort());
  await openWithWords(page, '/practice/session', { photoWordCount: 1 });
  await captureWhenShown(page, 'noun', 'uncached-flashcard');
  await gradeFlashcard(page, 'I knew it');
  await captureWhenShown(page, '5 day streak', 'uncached-results');
});

test('typing', async ({ page }) => {
  const [first] = await openWithWords(page, '/practice/session?mode=typing', {
    photoWordCount: 1,
    plainWords: PLAIN_WORDS,
  });
  await captureWhenShown(page, 'Check', 'typing');
  await submitTypedAnswer(page, `${first.lemma}x`);
  await captureWhenShown(page, 'Almost', 'typing-almost');
  await pressButton(page, "I don't know");
  await captureWhenShown(page, 'Here it is', 'typing-unknown');
  await pressButton(page, 'Continue');
  await submitTypedAnswer(page, 'el limon');
  await captureWhenShown(page, 'Mind the accent', 'typing-accent');
  await pressButton(page, 'Continue');
  await submitTypedAnswer(page, 'la electradomestica');
  await captureWhenShown(page, 'Not quite', 'typing-incorrect');
  await pressButton(page, 'Continue');
  await submitTypedAnswer(page, 'carro');
  await captureWhenShown(page, 'That works too', 'typing-synonym');
});

test('matching', async ({ page }) => {
  const words = await openWithWords(page, '/practice/session?mode=matching', {
    photoWordCount: 3,
    plainWords: PLAIN_WORDS,
  });
  const pairs = words.slice(0, 5).map((word) => [formatHeadword(word), word.translation]);
  await matchPairs(page, Object.fromEntries(pairs.slice(0, 2)));
  await pressButton(page, pairs[2][0]);
  await captureWhenShown(page, 'Tap the pairs', 'matching');
  await pressButton(page, pairs[2][1]);
  await matchPairs(page, { [pairs[3][0]]: pairs[4][1] });
  await matchPairs(page, Object.fromEntries(pairs.slice(3)));
  await captureWhenShown(page, 'All matched', 'matching-complete');
});
