import { buildSavedWord } from '@/tests/factories/savedWord';

import { COMMON_WORDS } from '../logic/commonWords';
import { listScoredWords } from '../logic/exercise';
import { advanceSession, getCurrentExercise, recordAnswer } from '../logic/session';

export const NOW = new Date(2026, 5, 10, 20, 5);

/** Returns a seeded linear congruential generator. */
function createRandomSource(seed = 1) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function buildSource(savedWords, seed = 1) {
  return { savedWords, commonWords: COMMON_WORDS, random: createRandomSource(seed) };
}

export function buildWord(lemma, translation, overrides = {}) {
  return buildSavedWord({ lemma, translation, ...overrides });
}

/** Builds `count` unrelated words that cycle through the five boxes. */
export function buildWords(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildWord(`palabra${index}`, `meaning ${index}`, { box: (index % 5) + 1, ...overrides }),
  );
}

export function answerExercise(session, isCorrect) {
  return listScoredWords(getCurrentExercise(session)).reduce(
    (current, word) => recordAnswer(current, { wordId: word.id, isCorrect, answeredAt: NOW }),
    session,
  );
}

/** Answers one exercise for each of `outcomes`, and advances after each. */
export function playExercises(session, outcomes) {
  return outcomes.reduce(
    (current, isCorrect) =>
      advanceSession(answerExercise(current, isCorrect), buildSource(session.words)),
    session,
  );
}

export function playToEnd(session, getOutcome) {
  let current = session;
  while (getCurrentExercise(current)) {
    current = playExercises(current, [getOutcome(current.exerciseIndex)]);
  }
  return current;
}
