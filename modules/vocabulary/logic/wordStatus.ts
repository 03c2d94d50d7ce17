import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';

import type { Box, WordSchedule } from './savedWord';

export const FIRST_BOX: Box = 1;
export const LAST_BOX: Box = 5;
const TRICKY_LAPSE_COUNT = 3;

export type WordCounts = { dueCount: number; learningCount: number; masteredCount: number };

/** A word is due for the whole local day of `dueAt`, and on every later day. */
export function isDue({ dueAt }: Pick<WordSchedule, 'dueAt'>, now: Date): boolean {
  return Date.parse(dueAt) <= endOfDay(now).getTime();
}

export function isMastered({ box }: Pick<WordSchedule, 'box'>): boolean {
  return box === LAST_BOX;
}

export function isTricky(schedule: WordSchedule): boolean {
  return schedule.lapseCount >= TRICKY_LAPSE_COUNT && !isMastered(schedule);
}

/** Returns "Due", "Tomorrow" or "In N days". */
export function formatDueDate({ dueAt }: Pick<WordSchedule, 'dueAt'>, now: Date): string {
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount <= 0) return 'Due';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function countWords(words: readonly WordSchedule[], now: Date): WordCounts {
  const masteredCount = words.filter(isMastered).length;
  return {
    dueCount: words.filter((word) => isDue(word, now)).length,
    learningCount: words.length - masteredCount,
    masteredCount,
  };
}
