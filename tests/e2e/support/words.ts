import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TestLearner } from './learners';

/** Saves `wordCount` distinct words that no lesson or dictionary lookup contains. */
export async function saveFillerWords(learner: TestLearner, wordCount: number) {
  for (let number = 1; number <= wordCount; number += 1) {
    await learner.api.PUT('/words/{id}', {
      params: { path: { id: randomUUID() } },
      body: { lemma: `página ${number}`, partOfSpeech: 'phrase', translation: `page ${number}` },
    });
  }
}

export async function fetchLemmas(learner: TestLearner) {
  const { data } = await learner.api.GET('/words');
  return data.items.map((word) => word.lemma).sort();
}

export function getWordRow(page: Page, headword: string) {
  return page.getByRole('button', { name: new RegExp(`^${headword},`) });
}

export async function swipeRowLeft(page: Page, headword: string, { isReleased = true } = {}) {
  const row = getWordRow(page, headword);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  if (isReleased) await page.mouse.up();
}

/** Looks `text` up on the Add a word screen. */
export async function lookUpWord(page: Page, text: string) {
  await page.getByPlaceholder('Type a Spanish word').fill(text);
  await page.keyboard.press('Enter');
}
