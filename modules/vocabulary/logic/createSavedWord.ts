import type { NativeLanguage } from '@/lib/api/schema';

import type { SavedWord } from './savedWord';
import { deriveWordId } from './wordId';
import type { SourceWord, WordSource } from './wordSource';
import { FIRST_BOX } from './wordStatus';

/** A longer sentence is left out: it does not fit a flashcard, and the phone's storage is small. */
const MAX_EXAMPLE_LENGTH = 300;

interface SaveContext {
  userId: string;
  nativeLanguage: NativeLanguage;
  now: Date;
}

/** Returns a new word, which is in the first box and due at once. */
export function createSavedWord(
  sense: SourceWord,
  { photo = null, language, lessonId }: WordSource,
  { userId, nativeLanguage, now }: SaveContext,
): SavedWord {
  const { example = '', exampleForm = null, position = null } = sense;
  const keepsExample = example.length <= MAX_EXAMPLE_LENGTH;
  return {
    id: deriveWordId(userId, sense),
    lemma: sense.lemma,
    partOfSpeech: sense.partOfSpeech,
    article: sense.article,
    gender: sense.gender,
    translation: sense.translation,
    translationLanguage: sense.translationLanguage ?? language ?? nativeLanguage,
    example: keepsExample ? example : '',
    exampleForm: keepsExample ? exampleForm : null,
    sourceLessonId: lessonId ?? null,
    photo: photo && { id: photo.id, width: photo.width, height: photo.height },
    position: photo && position,
    box: FIRST_BOX,
    dueAt: now.toISOString(),
    lapseCount: 0,
    createdAt: now.toISOString(),
  };
}
