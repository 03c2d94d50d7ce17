import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import type { WordSchedule } from '@/modules/vocabulary/logic/savedWord';

const FORECAST_DAY_COUNT = 7;

export type ForecastDay = { date: Date; dueCount: number };

/** Counts the words due on each of seven local days from `now`. Overdue words count as today's. */
export function forecastReviews(words: readonly WordSchedule[], now: Date): ForecastDay[] {
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => addDays(now, index));
  const endTimes = dates.map((date) => endOfDay(date).getTime());
  const dayIndexes = words.map((word) => {
    const dueTime = Date.parse(word.dueAt);
    return endTimes.findIndex((endTime) => dueTime <= endTime);
  });
  return dates.map((date, index) => ({
    date,
    dueCount: dayIndexes.filter((dayIndex) => dayIndex === index).length,
  }));
}
