import type { SavedWord, WordSense } from '@/modules/vocabulary/logic/savedWord';

export const PRACTICE_MODES = [
  'flashcards',
  'mixed',
  'choice',
  'listening',
  'typing',
  'matching',
] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

/** The side of a word that the learner has to produce. */
export type Direction = 'toSpanish' | 'toMeaning';

/** A saved word or a common word, shown as an option or a tile. */
export type WordOption = WordSense & Pick<SavedWord, 'id' | 'translationLanguage' | 'photo'>;

export type FlashcardExercise = { kind: 'flashcard'; word: SavedWord };
export type TypingExercise = { kind: 'typing' | 'dictation'; word: SavedWord };
export type ListeningExercise = { kind: 'listening'; word: SavedWord; options: WordOption[] };
export type ChoiceExercise = {
  kind: 'choice';
  word: SavedWord;
  direction: Direction;
  options: WordOption[];
};
export type MatchingExercise = {
  kind: 'matching';
  /** The scored words. The tiles may also hold unscored filler words. */
  words: SavedWord[];
  spanishTiles: WordOption[];
  meaningTiles: WordOption[];
};

export type Exercise =
  FlashcardExercise | TypingExercise | ListeningExercise | ChoiceExercise | MatchingExercise;

export function listScoredWords(exercise: Exercise): SavedWord[] {
  return exercise.kind === 'matching' ? exercise.words : [exercise.word];
}

export function requiresAudio(exercise: Exercise): boolean {
  return exercise.kind === 'listening' || exercise.kind === 'dictation';
}

export function requiresPremium(mode: PracticeMode): boolean {
  return mode !== 'flashcards';
}
