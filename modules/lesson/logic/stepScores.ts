import type { LessonStepResult } from '@/lib/api/schema';

import { DESCRIBE_STEP, STEP_TITLES } from './steps';

export interface StepScore {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  /** Such as "4/5" or "87". */
  label: string;
}

export function listStepScores(stepResults: readonly LessonStepResult[]): StepScore[] {
  return stepResults.map(({ step, correctCount, total, score }) => ({
    title: STEP_TITLES[step - 1] ?? '',
    fraction: score / 100,
    label: step < DESCRIBE_STEP ? `${correctCount}/${total}` : String(score),
  }));
}
