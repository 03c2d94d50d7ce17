import { addDays } from 'date-fns/addDays';

import { goOffline, goOnline, openApp } from '../e2e/support/app';
import { API_URL } from '../e2e/support/environment';
import { expect, test } from '../e2e/support/fixtures';
import { createLearner } from '../e2e/support/learners';
import { getWord, openLessonAtStep } from '../e2e/support/lessons';
import {
  buildNoun,
  fetchWordsByLemma,
  readPhotoWords,
  saveDueWords,
} from '../e2e/support/practice';
import { lookUpWord, saveFillerWords, swipeRowLeft } from '../e2e/support/words';
import { captureScreen } from './captureScreen';

import { pressButton } from '@/tests/e2e/support/controls';

const SCHEDULES = {
  taza: { box: 4, dayCount: 6 },
  gato: { box: 5, dayCount: 14 },
  aprovechar: { box: 2, dayCount: 1, lapseCount: 3 },
};

async function createLearnerWithWords() {
  const learner = await createLearner();
  const cafeWords = await readPhotoWords(learner, 'cafe-espresso.jpg');
  const kittenWords = await readPhotoWords(learner, 'kitten-with-yarn.jpg');
  await saveDueWords(learner, [
    buildNoun('el electrodoméstico', 'household appliance, white goods, kitchen machine'),
    ...cafeWords.slice(1),
    { lemma: 'aprovechar', partOfSpeech: 'verb', translation: 'to make the most of' },
    ...kittenWords.slice(0, 2),
    cafeWords[0],
  ]);
  const words = await fetchWordsByLemma(learner);
  for (const [lemma, { dayCount, ...schedule }] of Object.entries(SCHEDULES)) {
    const now = new Date();
    await learner.api.PUT('/words/{id}/schedule', {
      params: { path: { id: words[lemma].id } },
      body: { ...schedule, dueAt: addDays(now, dayCount), updatedAt: now },
    });
  }
  return { learner, words };
}

async function captureWhenShown(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `words-${name}`);
}

test('list', async ({ page }) => {
  const { learner } = await createLearnerWithWords();
  await openApp(page, { learner, path: '/words' });
  await captureWhenShown(page, 'la taza', 'list');

  const searchField = page.getByRole('textbox', { name: 'Search your words' });
  await searchField.fill('ele');
  await captureWhenShown(page, /\d match/, 'search');
  await searchField.fill('paraguas');
  await captureWhenShown(page, 'Not in your words', 'search-empty');
  await pressButton(page, 'Clear search');

  await swipeRowLeft(page, 'el gato', { isReleased: false });
  await page.screenshot({ path: 'screenshots/390-light/words-swipe.png' });
  await page.mouse.up();
  await captureWhenShown(page, 'Deleted', 'deleted');

  await goOffline(page);
  await page.getByRole('radio', { name: 'Mastered' }).click();
  await captureWhenShown(page, 'None mastered yet', 'filter-empty');
});

test('detail', async ({ page }) => {
  const { learner, words } = await createLearnerWithWords();
  await openApp(page, { learner, path: `/word/${words.taza.id}` });
  await captureWhenShown(page, 'Next review', 'detail');
  await pressButton(page, 'Edit');
  await captureWhenShown(page, 'Save meaning', 'detail-edit');

  await page.goto(`/word/${words.aprovechar.id}`);
  await captureWhenShown(page, 'Tricky', 'detail-no-photo');
  await page.goto(`/word/${words.electrodoméstico.id}`);
  await captureWhenShown(page, 'Next review', 'detail-long');
  await page.goto('/word/missing');
  await captureWhenShown(page, 'Not in your words', 'detail-missing');
});

test('empty list and Word sheet', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/words' });
  await captureWhenShown(page, 'Save your first word', 'empty');
  await page.getByRole('link', { name: 'taza' }).click();
  await captureWhenShown(page, 'Save word', 'sheet');
  await pressButton(page, 'Save word');
  await captureWhenShown(page, 'Saved to your words', 'sheet-saved');
});

test('Word sheet in a lesson', async ({ page }) => {
  await openLessonAtStep(page, await createLearner({ level: 'A1' }), 2);
  await getWord(page, 'taza').click();
  await captureWhenShown(page, 'Save word', 'sheet-lesson');
});

test('add a word', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/add-word' });
  await captureWhenShown(page, 'Look up', 'add');
  await lookUpWord(page, 'vino');
  await captureWhenShown(page, 'wine', 'add-senses');
  await lookUpWord(page, 'zzyzx');
  await captureWhenShown(page, 'no meaning', 'add-unknown');
  await goOffline(page);
  await lookUpWord(page, 'paraguas');
  await captureWhenShown(page, 'Retry', 'add-offline');
});

test('word limit', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/words' });
  await page.getByRole('link', { name: 'mesa' }).click();
  await expect(page.getByText('table')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Save word');
  await page.keyboard.press('Escape');
  await saveFillerWords(learner, 50);
  await goOnline(page);
  await captureWhenShown(page, '50 of 50', 'refused');

  await page.getByRole('link', { name: 'mesa' }).click();
  await captureWhenShown(page, 'Premium has no limit', 'sheet-limit');
});

test('loading and failure', async ({ page }) => {
  const heldRoutes = [];
  await page.route(`${API_URL}/words*`, (route) => heldRoutes.push(route));
  await openApp(page, { learner: await createLearner(), path: '/words' });
  await expect(page.getByRole('heading', { name: 'Words' })).toBeVisible();
  await captureScreen(page, 'words-loading');

  await goOffline(page);
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await captureWhenShown(page, 'Try again', 'offline');
});
