import type { SavedWord, WordSchedule } from '@/modules/vocabulary/logic/savedWord';

import { scheduleReview } from './scheduleReview';
import { listFirstAnswers, type PracticeSession } from './session';

export type WordOutcome = 'correct' | 'missed' | 'unanswered';

export type WordResult = {
  /** The word as it was before the session. */
  word: SavedWord;
  outcome: WordOutcome;
  schedule: WordSchedule;
};

export type SessionScore = { correct: number; total: number };

/** Returns each word's outcome and schedule. Both depend on its first answer only. */
export function listWordResults(session: PracticeSession): WordResult[] {
  const firstAnswers = listFirstAnswers(session);
  return session.words.map((word) => {
    const { box, dueAt, lapseCount } = word;
    const answer = firstAnswers.find(({ wordId }) => wordId === word.id);
    if (!answer) return { word, outcome: 'unanswered', schedule: { box, dueAt, lapseCount } };
    return {
      word,
      outcome: answer.isCorrect ? 'correct' : 'missed',
      schedule: {
        ...scheduleReview(box, answer.isCorrect, answer.answeredAt),
        lapseCount: answer.isCorrect ? lapseCount : lapseCount + 1,
      },
    };
  });
}

/** Returns the results that an answer, an undo or an overrule changed between two states. */
export function listChangedResults(
  previousSession: PracticeSession,
  nextSession: PracticeSession,
): WordResult[] {
  const previousResults = listWordResults(previousSession);
  return listWordResults(nextSession).filter(
    (result, index) => result.outcome !== previousResults[index]?.outcome,
  );
}

export function computeScore(session: PracticeSession): SessionScore {
  const firstAnswers = listFirstAnswers(session);
  return {
    correct: firstAnswers.filter((answer) => answer.isCorrect).length,
    total: firstAnswers.length,
  };
}
