import { enqueueWrite } from '@/lib/sync/syncQueue';

import type { SavedWord } from '../logic/savedWord';
import { updateWordSchedule } from './updateWordSchedule';
import { wordChange } from './words.sync';

export function updateWordTranslation(wordId: string, translation: string): Promise<void> {
  return enqueueWrite(wordChange, { kind: 'translate', wordId, translation });
}

export function deleteWord(wordId: string): Promise<void> {
  return enqueueWrite(wordChange, { kind: 'delete', wordId });
}

/** Saves a deleted word again, with the progress that it had. */
export async function restoreWord(word: SavedWord): Promise<void> {
  await Promise.all([
    enqueueWrite(wordChange, { kind: 'save', word }),
    updateWordSchedule(word.id, word),
  ]);
}
