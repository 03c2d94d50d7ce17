import { buildSavedWord } from '@/tests/factories/savedWord';

import { countWords, formatDueDate, isDue, isTricky } from '../logic/wordStatus';

function toIsoString(localDateTime) {
  return new Date(localDateTime).toISOString();
}

describe('isDue', () => {
  const word = buildSavedWord({ dueAt: toIsoString('2026-06-02T20:05') });

  it('is true from the morning of the local day of dueAt', () => {
    expect(isDue(word, new Date('2026-06-02T08:00'))).toBe(true);
  });

  it('is false until local midnight of the day before', () => {
    expect(isDue(word, new Date('2026-06-01T23:59:59'))).toBe(false);
  });
});

it.each([
  [{ box: 4, lapseCount: 3 }, true],
  [{ box: 1, lapseCount: 2 }, false],
  [{ box: 5, lapseCount: 9 }, false],
])('isTricky(%j) is %s', (schedule, expected) => {
  expect(isTricky(buildSavedWord(schedule))).toBe(expected);
});

it.each([
  ['2026-05-20T12:00', 'Due'],
  ['2026-06-02T00:10', 'Tomorrow'],
  ['2026-06-05T23:50', 'In 4 days'],
])('formats a word due at %s as "%s" late on 1 June', (localDueAt, expectedLabel) => {
  const word = buildSavedWord({ dueAt: toIsoString(localDueAt) });

  expect(formatDueDate(word, new Date('2026-06-01T23:00'))).toBe(expectedLabel);
});

it('counts a due word as learning or mastered as well', () => {
  const words = [
    buildSavedWord({ box: 1 }),
    buildSavedWord({ box: 5 }),
    buildSavedWord({ box: 3, dueAt: '2027-01-01T12:00:00Z' }),
  ];

  expect(countWords(words, new Date('2026-06-01'))).toEqual({
    dueCount: 2,
    learningCount: 2,
    masteredCount: 1,
  });
});
