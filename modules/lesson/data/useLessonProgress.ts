import { useState } from 'react';

import type { LessonContent, LessonDetail } from '@/lib/api/schema';
import { formatLocalTimestamp } from '@/lib/dates/localTime';
import { readStoredValue, writeStoredValue } from '@/lib/storage/accountStorage';
import { enqueueWrite } from '@/lib/sync/syncQueue';

import { gradeStepAnswers } from '../logic/grading';
import {
  advanceProgress,
  countStepItems,
  findResumeProgress,
  type Progress,
  progressSchema,
} from '../logic/progress';
import { stepSubmission } from './lesson.sync';
import { getLessonStorageName } from './lessonStorage';
import { useOpenStep } from './useOpenStep';

export interface ProgressControls {
  progress: Progress;
  updateDraft: (draft: Partial<Pick<Progress, 'gapDraft' | 'tileOrder'>>) => void;
  /** Records the current item's answer. The last answer of a step queues the step's result. */
  submitAnswer: (answer: string) => void;
  advanceItem: () => void;
}

/** The position in a lesson. Every change is stored, so that it resumes after an app kill. */
export function useLessonProgress(lesson: LessonDetail, content: LessonContent): ProgressControls {
  const storageName = getLessonStorageName(lesson.id, 'progress');
  const openStep = useOpenStep(lesson.id, lesson.stepResults);
  const [progress, setProgress] = useState(() =>
    findResumeProgress(progressSchema.safeParse(readStoredValue(storageName)).data, openStep),
  );

  function storeProgress(nextProgress: Progress): void {
    setProgress(nextProgress);
    void writeStoredValue(storageName, nextProgress);
  }

  function submitAnswer(answer: string): void {
    const { step, itemIndex } = progress;
    if (progress.answers.length > itemIndex) return;

    const answers = [...progress.answers, answer];
    if (answers.length === countStepItems(content, step)) {
      const correctCount = gradeStepAnswers(content, step, answers).filter(Boolean).length;
      const body = { answers, correctCount, finishedAt: formatLocalTimestamp(new Date()) };
      void enqueueWrite(stepSubmission, { id: lesson.id, step, body });
    }
    storeProgress({ ...progress, answers });
  }

  return {
    progress,
    updateDraft: (draft) => storeProgress({ ...progress, ...draft }),
    submitAnswer,
    advanceItem: () => storeProgress(advanceProgress(progress, content)),
  };
}
