import type { Me } from '@/lib/api/schema';
import { deriveWordId } from '@/modules/vocabulary/logic/wordId';
import type { SourceWord } from '@/modules/vocabulary/logic/wordSource';

export interface PracticePlan {
  wordsToSave: SourceWord[];
  /** The words that are saved already, and `wordsToSave`. */
  wordIds: string[];
  /** Words that are neither saved nor fit under the limit. */
  skippedCount: number;
}

/** Selects the first unsaved `words` that fit under the learner's saved word limit. */
export function planPractice(
  words: readonly SourceWord[],
  savedWordIds: ReadonlySet<string>,
  { userId, quota }: Pick<Me, 'userId' | 'quota'>,
): PracticePlan {
  const entries = words.map((word) => ({ word, id: deriveWordId(userId, word) }));
  const saved = entries.filter(({ id }) => savedWordIds.has(id));
  const unsaved = entries.filter(({ id }) => !savedWordIds.has(id));
  const capacity = Math.max(0, (quota.savedWordLimit ?? Infinity) - savedWordIds.size);
  const added = unsaved.slice(0, capacity);
  return {
    wordsToSave: added.map(({ word }) => word),
    wordIds: [...saved, ...added].map(({ id }) => id),
    skippedCount: unsaved.length - added.length,
  };
}
