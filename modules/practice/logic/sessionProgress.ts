import { type Exercise, listScoredWords } from './exercise';
import { getCurrentExercise, isRetryRound, type PracticeSession } from './session';
import { computeScore } from './sessionResults';

type SessionProgress = {
  /** 0 to 1 over both rounds. A miss adds a retry to the total, and never lowers the fraction. */
  fraction: number;
  /** The current word's number within its round; on a matching board, the words answered. */
  wordNumber: number;
  roundWordCount: number;
  exerciseNumber: number;
  roundExerciseCount: number;
};

export function computeProgress(session: PracticeSession): SessionProgress {
  const { firstRound, retryRound, exerciseIndex, answers } = session;
  const isRetry = isRetryRound(session);
  const round = isRetry ? retryRound : firstRound;
  const roundStartIndex = isRetry ? firstRound.length : 0;
  const indexInRound = exerciseIndex - roundStartIndex;

  const { correct, total } = computeScore(session);
  const retryCount = isRetry ? countScoredWords(retryRound) : total - correct;
  const isMatching = getCurrentExercise(session)?.kind === 'matching';
  return {
    fraction: answers.length / Math.max(1, countScoredWords(firstRound) + retryCount),
    wordNumber: isMatching
      ? answers.filter((answer) => answer.exerciseIndex >= roundStartIndex).length
      : countScoredWords(round.slice(0, indexInRound + 1)),
    roundWordCount: countScoredWords(round),
    exerciseNumber: indexInRound + 1,
    roundExerciseCount: round.length,
  };
}

function countScoredWords(exercises: readonly Exercise[]): number {
  return exercises.flatMap(listScoredWords).length;
}
