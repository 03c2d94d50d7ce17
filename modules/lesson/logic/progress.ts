import { z } from 'zod/v3';

import type { LessonContent, LessonDetail } from '@/lib/api/schema';

import { CONVERSATION_STEP, DESCRIBE_STEP, STEP_COUNT } from './steps';

export const progressSchema = z.object({
  step: z.number().int(),
  itemIndex: z.number().int(),
  /** The checked answers of `step`. The current item shows its feedback once it has one. */
  answers: z.array(z.string()),
  /** The current gap's typed text or selected option. */
  gapDraft: z.string(),
  /** The indexes of the current sentence's placed tiles. */
  tileOrder: z.array(z.number().int()),
});

/** The learner's position in a lesson, as stored on the phone. */
export type Progress = z.infer<typeof progressSchema>;

export function createProgress(step: number): Progress {
  return { step, itemIndex: 0, answers: [], gapDraft: '', tileOrder: [] };
}

/**
 * Returns the position at which a lesson reopens. `openStep` is its first step with no result.
 * A position in the step before it stands too: the learner has yet to leave that step's feedback.
 */
export function findResumeProgress(
  storedProgress: Progress | undefined,
  openStep: number,
): Progress {
  const isCurrent = storedProgress?.step === openStep || storedProgress?.step === openStep - 1;
  return isCurrent ? storedProgress : createProgress(openStep);
}

export function countStepItems(content: LessonContent, step: number): number {
  const { gapFill, reading, sentences, turnCount } = content;
  return [gapFill.length, reading.questions.length, sentences.length, 1, turnCount][step - 1] ?? 0;
}

/** Moves to the next item, or after a step's last item to the next step. */
export function advanceProgress(progress: Progress, content: LessonContent): Progress {
  const { step, itemIndex, answers } = progress;
  if (itemIndex + 1 >= countStepItems(content, step)) return createProgress(step + 1);
  return { ...createProgress(step), itemIndex: itemIndex + 1, answers };
}

/** Returns the answered share of the lesson, from 0 to 1. Every step has the same weight. */
export function computeCompletion(
  { step, answers }: Progress,
  content: LessonContent,
  { correction, turns }: Pick<LessonDetail, 'correction' | 'turns'>,
): number {
  let answeredCount = answers.length;
  if (step === DESCRIBE_STEP) answeredCount = correction ? 1 : 0;
  if (step === CONVERSATION_STEP) answeredCount = turns.length;
  return (step - 1 + answeredCount / countStepItems(content, step)) / STEP_COUNT;
}
