import { listStoredNames, readStoredValue, writeStoredValue } from '@/lib/storage/accountStorage';

import type { SavedWord } from '../logic/savedWord';
import { sortNewestFirst } from '../logic/wordChanges';

// Words are stored in 16 buckets, by the first digit of their id. A change rewrites one bucket,
// and no value comes near the 2 MB that Android's AsyncStorage can read.
const NAME_PREFIX = 'words:';
const BUCKET_KEYS = [...'0123456789abcdef'];

/** Returns undefined if this phone has never loaded the account's words. */
export function readStoredWords(): SavedWord[] | undefined {
  const names = listStoredNames(NAME_PREFIX);
  if (names.length === 0) return undefined;
  return sortNewestFirst(names.flatMap((name) => readStoredValue(name) as SavedWord[]));
}

export async function storeAllWords(words: readonly SavedWord[]): Promise<void> {
  await Promise.all(BUCKET_KEYS.map((bucketKey) => storeBucket(words, bucketKey)));
}

/** Rewrites the bucket that holds, or held, `wordId`. */
export function storeChangedWord(words: readonly SavedWord[], wordId: string): Promise<void> {
  return storeBucket(words, wordId.charAt(0));
}

function storeBucket(words: readonly SavedWord[], bucketKey: string): Promise<void> {
  const bucket = words.filter((word) => word.id.startsWith(bucketKey));
  return writeStoredValue(NAME_PREFIX + bucketKey, bucket);
}
