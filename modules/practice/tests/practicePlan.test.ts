import { deriveWordId } from '@/modules/vocabulary/logic/wordId';
import { buildMe } from '@/tests/factories/me';
import { buildTopicWord } from '@/tests/factories/topic';

import { planPractice } from '../logic/practicePlan';

const { userId, quota } = buildMe();
const words = ['fruta', 'leche', 'carne'].map(buildTopicWord);
const getId = (lemma: string) => deriveWordId(userId, buildTopicWord(lemma));

function planWith(savedLemmas: string[], savedWordLimit: number | null) {
  const savedIds = new Set(savedLemmas.map(getId));
  return planPractice(words, savedIds, { userId, quota: { ...quota, savedWordLimit } });
}

it('saves every word when there is no limit', () => {
  expect(planWith([], null)).toMatchObject({ wordsToSave: words, skippedCount: 0 });
});

it('practises a saved word without saving it again', () => {
  const plan = planWith(['leche'], 50);

  expect(plan.wordsToSave.map(({ lemma }) => lemma)).toEqual(['fruta', 'carne']);
  expect(plan.wordIds).toContain(getId('leche'));
});

it('saves only the words that fit under the limit', () => {
  expect(planWith(['mesa', 'silla'], 3)).toEqual({
    wordsToSave: [words[0]],
    wordIds: [getId('fruta')],
    skippedCount: 2,
  });
});

it('saves nothing when a downgrade left the learner over the limit', () => {
  expect(planWith(['mesa', 'silla', 'carne'], 2)).toEqual({
    wordsToSave: [],
    wordIds: [getId('carne')],
    skippedCount: 2,
  });
});
