import { normalizeForSearch } from '@/lib/spanish/normalize';

import { formatHeadword, type SavedWord } from './savedWord';
import { isDue, isMastered, isTricky } from './wordStatus';

export const WORD_FILTERS = ['all', 'due', 'tricky', 'mastered'] as const;
export type WordFilter = (typeof WORD_FILTERS)[number];

export type WordCriteria = { filter: WordFilter; query: string };

const FILTER_PREDICATES: Record<WordFilter, (word: SavedWord, now: Date) => boolean> = {
  all: () => true,
  due: isDue,
  tricky: isTricky,
  mastered: isMastered,
};

// Words are immutable, so each search key is computed once instead of on every keystroke.
const searchKeys = new WeakMap<SavedWord, string>();

/** Returns the words that pass `filter` and contain `query` in either language, in their order. */
export function filterWords(
  words: readonly SavedWord[],
  { filter, query }: WordCriteria,
  now: Date,
): SavedWord[] {
  const queryKey = normalizeForSearch(query);
  return words.filter(
    (word) =>
      FILTER_PREDICATES[filter](word, now) &&
      (queryKey === '' || getSearchKey(word).includes(queryKey)),
  );
}

function getSearchKey(word: SavedWord): string {
  let searchKey = searchKeys.get(word);
  if (searchKey === undefined) {
    searchKey = [formatHeadword(word), word.translation].map(normalizeForSearch).join('\n');
    searchKeys.set(word, searchKey);
  }
  return searchKey;
}
