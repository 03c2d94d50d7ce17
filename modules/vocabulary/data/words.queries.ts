import { queryOptions, skipToken } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { WordPage } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';

import type { SavedWord } from '../logic/savedWord';
import { applyWordChanges, type ConfirmedChange, sortNewestFirst } from '../logic/wordChanges';
import { readStoredWords, storeAllWords, storeChangedWord } from './wordStorage';

/** This phone's writes update the cache directly, so a refetch only brings another phone's. */
const STALE_TIME_MS = 10 * 60_000;
/** An update time, in milliseconds since the epoch, that makes restored data stale. */
const NEVER_FETCHED = 1;

/** For each list fetch in flight, the changes confirmed since it began. Its pages may miss them. */
const concurrentChangeLogs = new Set<ConfirmedChange[]>();

/** The words that the server has confirmed, newest first. */
export const wordsQuery = queryOptions({
  queryKey: ['words'],
  queryFn: ({ signal }) => fetchWords(signal),
  staleTime: STALE_TIME_MS,
  initialData: readStoredWords,
  initialDataUpdatedAt: NEVER_FETCHED,
});

// These are defaults, so that they also apply when the sync queue writes before any screen reads.
// `wordStorage` stores the list, and sharing by array index would copy every word after a save.
queryClient.setQueryDefaults(wordsQuery.queryKey, {
  meta: { persistLimit: 0 },
  structuralSharing: false,
});

/** The words whose queued save the server refused. They exist only on this phone. */
export const refusedWordsQuery = queryOptions<SavedWord[]>({
  queryKey: ['refusedWords'],
  queryFn: skipToken,
});

export function getConfirmedWords(): SavedWord[] | undefined {
  return queryClient.getQueryData(wordsQuery.queryKey) ?? readStoredWords();
}

/** Puts the server's version of one word into the cache, without reloading the list. */
export async function confirmWord(wordId: string, word: SavedWord | null): Promise<void> {
  const change: ConfirmedChange = { kind: 'confirm', wordId, word };
  concurrentChangeLogs.forEach((changeLog) => changeLog.push(change));

  const confirmedWords = getConfirmedWords();
  if (!confirmedWords) return;
  const words = applyWordChanges(confirmedWords, [change]);
  // One confirmed word does not make the rest of the list any fresher.
  const updatedAt = queryClient.getQueryState(wordsQuery.queryKey)?.dataUpdatedAt ?? NEVER_FETCHED;
  queryClient.setQueryData(wordsQuery.queryKey, words, { updatedAt });
  await storeChangedWord(words, wordId);
}

async function fetchWords(signal: AbortSignal): Promise<SavedWord[]> {
  const changeLog: ConfirmedChange[] = [];
  concurrentChangeLogs.add(changeLog);
  try {
    const words = applyWordChanges(sortNewestFirst(await fetchAllPages(signal)), changeLog);
    void storeAllWords(words);
    return words;
  } finally {
    concurrentChangeLogs.delete(changeLog);
  }
}

async function fetchAllPages(signal: AbortSignal): Promise<SavedWord[]> {
  const words: SavedWord[] = [];
  let cursor: string | undefined;
  do {
    const params = { query: { cursor } };
    const page: WordPage = await callApi((api) => api.GET('/words', { params, signal }));
    words.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return words;
}
