import { enqueueWrite } from '@/lib/sync/syncQueue';
import { useMe } from '@/modules/auth/data/learner';

import { createSavedWord } from '../logic/createSavedWord';
import { findSavedWord, isAtWordLimit } from '../logic/savedWord';
import type { SourceWord, WordSource } from '../logic/wordSource';
import { getSavedWords } from './useSavedWords';
import { wordChange } from './words.sync';

type SaveWord = (sense: SourceWord, source?: WordSource) => Promise<'saved' | 'limit_reached'>;

/** Returns a function that saves a word, offline too. A word that is already saved is unchanged. */
export function useSaveWord(): SaveWord {
  const { userId, profile, quota } = useMe();

  return async function saveWord(sense, source = {}) {
    const words = getSavedWords();
    if (findSavedWord(words, sense)) return 'saved';
    if (isAtWordLimit(words.length, quota.savedWordLimit)) return 'limit_reached';

    const context = { userId, nativeLanguage: profile.nativeLanguage, now: new Date() };
    await enqueueWrite(wordChange, { kind: 'save', word: createSavedWord(sense, source, context) });
    return 'saved';
  };
}
