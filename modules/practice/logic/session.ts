import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import { buildExercises } from './buildExercises';
import type { DistractorSource } from './distractors';
import { type Exercise, listScoredWords, type PracticeMode, requiresAudio } from './exercise';
import { selectSessionWords } from './selectWords';

export type Answer = {
  exerciseIndex: number;
  wordId: string;
  isCorrect: boolean;
  answeredAt: Date;
};

/**
 * A session has two rounds. The first asks each word once and is scored. The retry round asks the
 * missed words again and changes neither score nor schedule.
 */
export type PracticeSession = {
  mode: PracticeMode;
  /** The words as they were at the start. Every new schedule is computed from these. */
  words: readonly SavedWord[];
  firstRound: readonly Exercise[];
  /** Empty until the first round ends. */
  retryRound: readonly Exercise[];
  /** Index into the two rounds concatenated. */
  exerciseIndex: number;
  answers: readonly Answer[];
  isAudioSkipped: boolean;
};

export function startSession(
  mode: PracticeMode,
  scopeWords: readonly SavedWord[],
  source: DistractorSource,
): PracticeSession {
  const words = selectSessionWords(scopeWords);
  return {
    mode,
    words,
    firstRound: buildExercises(mode, words, source),
    retryRound: [],
    exerciseIndex: 0,
    answers: [],
    isAudioSkipped: false,
  };
}

/** Returns null once the session is finished. */
export function getCurrentExercise(session: PracticeSession): Exercise | null {
  return [...session.firstRound, ...session.retryRound][session.exerciseIndex] ?? null;
}

export function isRetryRound(session: PracticeSession): boolean {
  return session.exerciseIndex >= session.firstRound.length;
}

export function listFirstAnswers({ answers, firstRound }: PracticeSession): Answer[] {
  return answers.filter((answer) => answer.exerciseIndex < firstRound.length);
}

export function listMissedWords(
  words: readonly SavedWord[],
  answers: readonly Answer[],
): SavedWord[] {
  return words.filter((word) =>
    answers.some(({ wordId, isCorrect }) => wordId === word.id && !isCorrect),
  );
}

/** Records an answer to the current exercise. Filler words and repeated answers are ignored. */
export function recordAnswer(
  session: PracticeSession,
  answer: Omit<Answer, 'exerciseIndex'>,
): PracticeSession {
  const { exerciseIndex, answers } = session;
  const exercise = getCurrentExercise(session);
  const isScored = exercise && listScoredWords(exercise).some(({ id }) => id === answer.wordId);
  const isRepeated = answers.some(
    (earlier) => earlier.exerciseIndex === exerciseIndex && earlier.wordId === answer.wordId,
  );
  if (!isScored || isRepeated) return session;
  return { ...session, answers: [...answers, { ...answer, exerciseIndex }] };
}

/** Marks the answer to the current exercise as correct. */
export function overruleAnswer(session: PracticeSession): PracticeSession {
  return {
    ...session,
    answers: session.answers.map((answer) =>
      answer.exerciseIndex === session.exerciseIndex ? { ...answer, isCorrect: true } : answer,
    ),
  };
}

/** Moves to the next exercise. Does nothing while the current one is unanswered. */
export function advanceSession(
  session: PracticeSession,
  source: DistractorSource,
): PracticeSession {
  if (!isCurrentExerciseAnswered(session)) return session;
  return startRetryRoundIfDue({ ...session, exerciseIndex: session.exerciseIndex + 1 }, source);
}

/** Returns to the previous exercise and removes its answer. */
export function undoAnswer(session: PracticeSession): PracticeSession {
  const exerciseIndex = Math.max(0, session.exerciseIndex - 1);
  return {
    ...session,
    exerciseIndex,
    answers: session.answers.filter((answer) => answer.exerciseIndex < exerciseIndex),
    retryRound: exerciseIndex < session.firstRound.length ? [] : session.retryRound,
  };
}

/** Removes the unanswered current exercise and every later one that requires audio. */
export function skipAudioExercises(
  session: PracticeSession,
  source: DistractorSource,
): PracticeSession {
  const { firstRound, retryRound, exerciseIndex } = session;
  const filterRound = (round: readonly Exercise[], startIndex: number): Exercise[] =>
    round.filter(
      (exercise, index) => startIndex + index < exerciseIndex || !requiresAudio(exercise),
    );
  const skippedSession = {
    ...session,
    isAudioSkipped: true,
    firstRound: filterRound(firstRound, 0),
    retryRound: filterRound(retryRound, firstRound.length),
  };
  return isRetryRound(session) ? skippedSession : startRetryRoundIfDue(skippedSession, source);
}

function isCurrentExerciseAnswered({ answers, exerciseIndex }: PracticeSession): boolean {
  return answers.some((answer) => answer.exerciseIndex === exerciseIndex);
}

function startRetryRoundIfDue(session: PracticeSession, source: DistractorSource): PracticeSession {
  if (session.exerciseIndex !== session.firstRound.length) return session;
  const missedWords = listMissedWords(session.words, session.answers);
  const retryRound = buildExercises(session.mode, missedWords, source).filter(
    (exercise) => !(session.isAudioSkipped && requiresAudio(exercise)),
  );
  return { ...session, retryRound };
}
