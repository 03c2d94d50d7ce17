import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/lib/query/queryClient';
import { enqueueWrite } from '@/lib/sync/syncQueue';

import { findSavedWord, type SavedWord } from '../logic/savedWord';
import { refusedWordsQuery } from './words.queries';
import { wordChange } from './words.sync';

/** The words that the server refused at the word limit, and that have not been saved since. */
export function useRefusedWords(savedWords: readonly SavedWord[]): SavedWord[] {
  const { data: refusedWords = [] } = useQuery(refusedWordsQuery);
  return refusedWords.filter((word) => !findSavedWord(savedWords, word));
}

export function discardRefusedWords(): void {
  queryClient.setQueryData(refusedWordsQuery.queryKey, []);
}

/** Queues the saves again. Those that still do not fit return to the refused words. */
export async function retryRefusedWords(words: readonly SavedWord[]): Promise<void> {
  const saves = words.map((word) => enqueueWrite(wordChange, { kind: 'save', word }));
  discardRefusedWords();
  await Promise.all(saves);
}
