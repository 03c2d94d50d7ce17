import { v5 as createUuidV5 } from 'uuid';

import { toWordForm } from '@/lib/spanish/tokenize';

import type { WordIdentity } from './savedWord';

/** Derives a saved word's id, so that every phone of one learner computes the same one. */
export function deriveWordId(
  userId: string,
  { lemma, partOfSpeech, gender }: WordIdentity,
): string {
  return createUuidV5([toWordForm(lemma), partOfSpeech, gender ?? ''].join('|'), userId);
}
