import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as fc from 'fast-check';

import { isDue } from '@/modules/vocabulary/logic/wordStatus';

import { scheduleReview } from '../logic/scheduleReview';
import { NOW } from './sessionFixtures';

describe('scheduleReview', () => {
  it.each([
    [1, 2, 2],
    [2, 3, 4],
    [3, 4, 8],
    [4, 5, 16],
    [5, 5, 16],
  ])('moves box %i to box %i, due in %i days, after a correct answer', (box, nextBox, dayCount) => {
    const schedule = scheduleReview(box, true, NOW);

    expect(schedule.box).toBe(nextBox);
    expect(differenceInCalendarDays(schedule.dueAt, NOW)).toBe(dayCount);
  });

  it('returns a word in box 4 to box 1 after an incorrect answer', () => {
    expect(scheduleReview(4, false, NOW)).toEqual({
      box: 1,
      dueAt: new Date(2026, 5, 11, 20, 5).toISOString(),
    });
  });

  it('makes a word reviewed at 20:05 with a one-day interval due at 08:00 the next day', () => {
    const schedule = scheduleReview(1, false, new Date(2026, 5, 10, 20, 5));

    expect(isDue(schedule, new Date(2026, 5, 10, 23, 59))).toBe(false);
    expect(isDue(schedule, new Date(2026, 5, 11, 8, 0))).toBe(true);
  });

  it('keeps the box within 1-5 for any sequence of answers', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { maxLength: 40, size: 'max' }), (outcomes) => {
        let box = 1;
        for (const isCorrect of outcomes) {
          box = scheduleReview(box, isCorrect, NOW).box;
          expect([1, 2, 3, 4, 5]).toContain(box);
        }
      }),
    );
  });
});
