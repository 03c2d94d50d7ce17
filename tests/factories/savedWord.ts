import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

/** Builds a box 1 noun that is already due. The default id is `word-<lemma>`. */
export function buildSavedWord(overrides: Partial<SavedWord> = {}): SavedWord {
  return {
    id: `word-${overrides.lemma ?? 'taza'}`,
    lemma: 'taza',
    partOfSpeech: 'noun',
    article: 'la',
    gender: 'feminine',
    translation: 'cup',
    translationLanguage: 'en',
    example: 'El café está en la taza.',
    exampleForm: null,
    sourceLessonId: null,
    photo: null,
    position: null,
    box: 1,
    dueAt: '2026-01-01T12:00:00Z',
    lapseCount: 0,
    createdAt: '2026-01-01T12:00:00Z',
    ...overrides,
  };
}
