import { forecastReviews } from '../logic/forecast';
import { NOW } from './sessionFixtures';

function countDueWords(dueDates) {
  const words = dueDates.map((date) => ({ dueAt: date.toISOString() }));
  return forecastReviews(words, NOW).map((day) => day.dueCount);
}

describe('forecastReviews', () => {
  it("counts overdue words and those due later today as today's", () => {
    const dueDates = [new Date(2026, 4, 1), new Date(2026, 5, 10, 23, 59)];

    expect(countDueWords(dueDates)).toEqual([2, 0, 0, 0, 0, 0, 0]);
  });

  it('groups by local day and leaves out words due after the seventh', () => {
    const dueDates = [new Date(2026, 5, 11), new Date(2026, 5, 16, 23), new Date(2026, 5, 17)];

    expect(countDueWords(dueDates)).toEqual([0, 1, 0, 0, 0, 0, 1]);
  });
});
