import { formatTime, getFirstReminderDate, shiftTime } from '../logic/reminderTime';

describe('getFirstReminderDate', () => {
  it.each([
    ['today while the time is ahead', false, '2027-01-11T20:59', '2027-01-11'],
    ['tomorrow in the minute of the reminder', false, '2027-01-11T21:00', '2027-01-12'],
    ['tomorrow when today is active', true, '2027-01-11T08:00', '2027-01-12'],
    ['the next year on 31 December', true, '2027-12-31T08:00', '2028-01-01'],
  ])('returns %s', (_, isTodayActive, now, expectedDate) => {
    expect(getFirstReminderDate('21:00', isTodayActive, new Date(now))).toBe(expectedDate);
  });
});

describe('shiftTime', () => {
  it.each([
    ['08:55', 5, '09:00'],
    ['23:30', 60, '00:30'],
    ['00:00', -5, '23:55'],
  ])('moves %s by %i minutes to %s', (time, minuteCount, expectedTime) => {
    expect(shiftTime(time, minuteCount)).toBe(expectedTime);
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', false, '12:05 AM'],
    ['12:00', false, '12:00 PM'],
    ['21:00', false, '9:00 PM'],
    ['08:00', true, '08:00'],
  ])('formats %s with uses24HourClock=%s as %s', (time, uses24HourClock, expectedText) => {
    expect(formatTime(time, uses24HourClock)).toBe(expectedText);
  });
});
