export const GAP_FILL_STEP = 1;
export const READING_STEP = 2;
export const SENTENCES_STEP = 3;
export const DESCRIBE_STEP = 4;
export const CONVERSATION_STEP = 5;

export const STEP_TITLES = [
  'Fill the gaps',
  'Reading',
  'Build the sentence',
  'Describe',
  'Conversation',
] as const;
export const STEP_COUNT = STEP_TITLES.length;

/** Returns a label such as "Step 2 · Reading". */
export function formatStepLabel(step: number): string {
  return `Step ${step} · ${STEP_TITLES[step - 1]}`;
}

/** Returns the first step that is not in `finishedSteps`, or the last step if all are. */
export function findOpenStep(finishedSteps: readonly number[]): number {
  let step = GAP_FILL_STEP;
  while (step < STEP_COUNT && finishedSteps.includes(step)) step += 1;
  return step;
}
