import { type Grade, gradeTypedAnswer, isPassingGrade } from '@/lib/spanish/gradeTypedAnswer';
import { normalizeForSearch } from '@/lib/spanish/normalize';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import type { TypingExercise } from './exercise';
import { respellPhonetically } from './pronunciation';
import { sharesSense } from './senses';

/** `almost` and `synonym` let the learner try again. The other verdicts are final. */
export type TypedVerdict =
  | { kind: 'correct' | 'missingAccent' | 'homophone' | 'almost' | 'incorrect' }
  | { kind: 'synonym'; synonym: SavedWord };

type TypedAttempt = {
  exercise: TypingExercise;
  typedAnswer: string;
  /** True once the learner has had the one retry that a typo allows. */
  hasUsedRetry: boolean;
  savedWords: readonly SavedWord[];
};

export function judgeTypedAnswer(attempt: TypedAttempt): TypedVerdict {
  const { exercise, typedAnswer, hasUsedRetry } = attempt;
  const grade = gradeWord(typedAnswer, exercise.word);
  if (grade === 'correct') return { kind: 'correct' };
  if (grade === 'missing_accent') return { kind: 'missingAccent' };

  if (exercise.kind === 'dictation') {
    if (isHomophone(typedAnswer, exercise.word)) return { kind: 'homophone' };
  } else {
    const synonym = findTypedSynonym(attempt);
    if (synonym) return { kind: 'synonym', synonym };
  }
  return { kind: grade === 'typo' && !hasUsedRetry ? 'almost' : 'incorrect' };
}

export function isFinalVerdict({ kind }: TypedVerdict): boolean {
  return kind !== 'almost' && kind !== 'synonym';
}

function gradeWord(typedAnswer: string, { lemma, article }: SavedWord): Grade {
  return gradeTypedAnswer(typedAnswer, { text: lemma, article });
}

function isHomophone(typedAnswer: string, word: SavedWord): boolean {
  const respelledWord = { ...word, lemma: respellPhonetically(word.lemma) };
  return isPassingGrade(gradeWord(respellPhonetically(typedAnswer), respelledWord));
}

function findTypedSynonym({
  exercise,
  typedAnswer,
  savedWords,
}: TypedAttempt): SavedWord | undefined {
  const typedKey = normalizeForSearch(typedAnswer);
  // The suffix test comes first because it is the cheapest, and there may be thousands of words.
  return savedWords.find(
    (word) =>
      typedKey.endsWith(normalizeForSearch(word.lemma)) &&
      sharesSense(word, exercise.word) &&
      isPassingGrade(gradeWord(typedAnswer, word)),
  );
}
