import { addDays } from 'date-fns/addDays';

import type { Box, WordSchedule } from '@/modules/vocabulary/logic/savedWord';
import { FIRST_BOX } from '@/modules/vocabulary/logic/wordStatus';

type ReviewSchedule = Pick<WordSchedule, 'box' | 'dueAt'>;

const NEXT_BOX: Record<Box, Box> = { 1: 2, 2: 3, 3: 4, 4: 5, 5: 5 };
const INTERVAL_DAYS: Record<Box, number> = { 1: 1, 2: 2, 3: 4, 4: 8, 5: 16 };

/** Returns the box and due date of a word in `box` after one answer. */
export function scheduleReview(box: Box, isCorrect: boolean, reviewedAt: Date): ReviewSchedule {
  const nextBox = isCorrect ? NEXT_BOX[box] : FIRST_BOX;
  // Calendar days, not 24-hour periods, so that a daylight-saving change keeps the local due date.
  return { box: nextBox, dueAt: addDays(reviewedAt, INTERVAL_DAYS[nextBox]).toISOString() };
}
