import { useQuery } from '@tanstack/react-query';

import { isEntryOf } from '@/lib/sync/pendingWrites';
import { type SyncEntry, useSyncQueue } from '@/lib/sync/syncQueue';

import type { SavedWord } from '../logic/savedWord';
import { applyWordChanges } from '../logic/wordChanges';
import { getConfirmedWords, wordsQuery } from './words.queries';
import { wordChange } from './words.sync';

interface SavedWords {
  /** Newest first, with unsent changes applied. Undefined until this phone has loaded them. */
  words: SavedWord[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

// Every Save button reads the list, so one merge is shared by all readers.
const mergeResults = new WeakMap<SavedWord[], { entries: SyncEntry[]; words: SavedWord[] }>();

export function useSavedWords(): SavedWords {
  const { data: confirmedWords, error, refetch } = useQuery(wordsQuery);
  const entries = useSyncQueue((queue) => queue.entries);
  return { words: confirmedWords && mergeUnsentChanges(confirmedWords, entries), error, refetch };
}

/** The current words, for event handlers. Before the first load, only the unsent saves. */
export function getSavedWords(): SavedWord[] {
  return mergeUnsentChanges(getConfirmedWords() ?? [], useSyncQueue.getState().entries);
}

function mergeUnsentChanges(confirmedWords: SavedWord[], entries: SyncEntry[]): SavedWord[] {
  const previousResult = mergeResults.get(confirmedWords);
  if (previousResult?.entries === entries) return previousResult.words;

  const changes = entries.flatMap((entry) => (isEntryOf(entry, wordChange) ? [entry.payload] : []));
  const words = applyWordChanges(confirmedWords, changes);
  mergeResults.set(confirmedWords, { entries, words });
  return words;
}
