import { filterWords, type WordCriteria } from '@/modules/vocabulary/logic/filterWords';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

export const SESSION_WORD_COUNT = 10;

/** The saved words that sessions draw from: a filter and search, optionally within `wordIds`. */
export type PracticeScope = WordCriteria & { wordIds?: readonly string[] };

export const ALL_WORDS_SCOPE: PracticeScope = { filter: 'all', query: '' };

export function filterScopeWords(
  words: readonly SavedWord[],
  scope: PracticeScope,
  now: Date,
): SavedWord[] {
  const { wordIds } = scope;
  return filterWords(wordIds ? words.filter(({ id }) => wordIds.includes(id)) : words, scope, now);
}

/** Returns up to `SESSION_WORD_COUNT` words: the most overdue first, then the soonest due. */
export function selectSessionWords(words: readonly SavedWord[]): SavedWord[] {
  return words
    .map((word) => ({ word, dueTime: Date.parse(word.dueAt) }))
    .sort((first, second) => first.dueTime - second.dueTime)
    .slice(0, SESSION_WORD_COUNT)
    .map(({ word }) => word);
}
