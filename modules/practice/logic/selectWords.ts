import { filterWords, type WordCriteria } from '@/modules/vocabulary/logic/filterWords';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';
import { isDue } from '@/modules/vocabulary/logic/wordStatus';

export const SESSION_WORD_COUNT = 10;

/** The saved words that sessions draw from: a filter and search, optionally narrowed further. */
export type PracticeScope = WordCriteria & { wordIds?: readonly string[]; isDueOnly?: boolean };

export const ALL_WORDS_SCOPE: PracticeScope = { filter: 'all', query: '' };

export function filterScopeWords(
  words: readonly SavedWord[],
  scope: PracticeScope,
  now: Date,
): SavedWord[] {
  const { wordIds, isDueOnly } = scope;
  return filterWords(words, scope, now).filter(
    (word) => (!wordIds || wordIds.includes(word.id)) && (!isDueOnly || isDue(word, now)),
  );
}

/** Returns up to `SESSION_WORD_COUNT` words: the most overdue first, then the soonest due. */
export function selectSessionWords(words: readonly SavedWord[]): SavedWord[] {
  return sortByDueDate(words).slice(0, SESSION_WORD_COUNT);
}

export function sortByDueDate(words: readonly SavedWord[]): SavedWord[] {
  return words
    .map((word) => ({ word, dueTime: Date.parse(word.dueAt) }))
    .sort((first, second) => first.dueTime - second.dueTime)
    .map(({ word }) => word);
}
