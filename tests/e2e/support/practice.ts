import { expect, type Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { deriveWordId } from '@/modules/vocabulary/logic/wordId';

import { pressButton } from './controls';
import type { TestLearner } from './learners';
import { uploadSamplePhoto } from './photos';

const GENDERS = { el: 'masculine', la: 'feminine' };

export function buildNoun(headword: string, translation: string, overrides = {}) {
  const [article, lemma] = headword.split(' ');
  return {
    lemma,
    article,
    gender: GENDERS[article],
    partOfSpeech: 'noun',
    translation,
    ...overrides,
  };
}

/** Saves `words` as overdue by 20 days or more, so that a session asks them in this order. */
export async function saveDueWords(learner: TestLearner, words) {
  for (const [index, { box = 1, ...body }] of words.entries()) {
    const params = { path: { id: deriveWordId(learner.userId, body) } };
    const dueAt = subDays(new Date(), 20 + words.length - index).toISOString();
    await learner.api.PUT('/words/{id}', { params, body });
    await learner.api.PUT('/words/{id}/schedule', {
      params,
      body: { box, dueAt, updatedAt: dueAt },
    });
  }
}

/** Uploads a photo from dev/photos and returns its objects as words to save. */
export async function readPhotoWords(learner: TestLearner, fileName: string) {
  const photo = await uploadSamplePhoto(learner, fileName);
  return photo.analysis.objects.map((object) => ({ ...object, photoId: photo.id }));
}

export async function fetchWordsByLemma(learner: TestLearner) {
  const { data } = await learner.api.GET('/words');
  return Object.fromEntries(data.items.map((word) => [word.lemma, word]));
}

export async function gradeFlashcard(page: Page, grade: 'I knew it' | 'Not yet') {
  await pressButton(page, 'Show answer');
  await pressButton(page, grade);
  await expect(page.getByRole('button', { name: grade })).toBeHidden();
}

export async function submitTypedAnswer(page: Page, answer: string) {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(answer);
  await page.keyboard.press('Enter');
}

/** Taps each Spanish tile named in `meanings`, then its meaning. */
export async function matchPairs(page: Page, meanings: Record<string, string>) {
  for (const [headword, meaning] of Object.entries(meanings)) {
    await pressButton(page, headword);
    await pressButton(page, meaning);
  }
}
