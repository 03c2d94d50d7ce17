import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { formatLocalTimestamp } from '@/lib/dates/localTime';
import { enqueueWrite } from '@/lib/sync/syncQueue';
import { updateWordSchedule } from '@/modules/vocabulary/data/updateWordSchedule';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import type { PracticeMode } from '../logic/exercise';
import { filterScopeWords, type PracticeScope } from '../logic/selectWords';
import {
  advanceSession,
  getCurrentExercise,
  overruleAnswer,
  type PracticeSession,
  recordAnswer,
  skipAudioExercises,
  startSession,
  undoAnswer,
} from '../logic/session';
import { computeScore, listChangedResults } from '../logic/sessionResults';
import { finishPracticeOperation } from './practice.sync';
import { type Autoplay, useAutoplay } from './useAutoplay';
import { useCommonWords } from './useCommonWords';

export interface SessionController {
  session: PracticeSession;
  autoplay: Autoplay;
  answerWord: (wordId: string, isCorrect: boolean) => void;
  advanceExercise: () => void;
  overruleLastAnswer: () => void;
  undoLastAnswer: () => void;
  skipAudio: () => void;
}

/** Starts a session on mount, and queues every schedule change and the finished session. */
export function usePracticeSession(
  mode: PracticeMode,
  scope: PracticeScope,
  savedWords: readonly SavedWord[],
): SessionController {
  const source = { savedWords, commonWords: useCommonWords(), random: Math.random };
  const autoplay = useAutoplay();
  const [sessionId] = useState(() => randomUUID());
  const [session, setSession] = useState(() =>
    startSession(mode, filterScopeWords(savedWords, scope, new Date()), source),
  );
  // Lets two transitions run in one event, before React renders the first.
  const latestSession = useRef(session);

  function applyTransition(transition: (session: PracticeSession) => PracticeSession): void {
    const previousSession = latestSession.current;
    const nextSession = transition(previousSession);
    if (nextSession === previousSession) return;
    queueWrites(sessionId, previousSession, nextSession);
    latestSession.current = nextSession;
    setSession(nextSession);
  }

  return {
    session,
    autoplay,
    answerWord: (wordId, isCorrect) =>
      applyTransition((current) =>
        recordAnswer(current, { wordId, isCorrect, answeredAt: new Date() }),
      ),
    advanceExercise: () => applyTransition((current) => advanceSession(current, source)),
    overruleLastAnswer: () => applyTransition(overruleAnswer),
    undoLastAnswer: () => applyTransition(undoAnswer),
    skipAudio: () => {
      autoplay.suspend();
      applyTransition((current) => skipAudioExercises(current, source));
    },
  };
}

function queueWrites(
  sessionId: string,
  previousSession: PracticeSession,
  nextSession: PracticeSession,
): void {
  for (const { word, schedule } of listChangedResults(previousSession, nextSession)) {
    void updateWordSchedule(word.id, schedule);
  }
  const score = computeScore(nextSession);
  if (getCurrentExercise(nextSession) === null && score.total > 0) {
    void enqueueWrite(finishPracticeOperation, {
      id: sessionId,
      mode: nextSession.mode,
      ...score,
      finishedAt: formatLocalTimestamp(new Date()),
    });
  }
}
