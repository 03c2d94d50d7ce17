import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

const MINUTES_PER_DAY = 24 * 60;

function parseTime(time: string): { hours: number; minutes: number } {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return { hours, minutes };
}

/** Returns the first local date (yyyy-MM-dd) that is inactive and whose `time` is still ahead. */
export function getFirstReminderDate(time: string, isTodayActive: boolean, now: Date): string {
  const hasTimePassed = lightFormat(now, 'HH:mm') >= time;
  return lightFormat(isTodayActive || hasTimePassed ? addDays(now, 1) : now, 'yyyy-MM-dd');
}

/** Moves `time` (HH:mm) by `minuteCount`, wrapping around midnight. */
export function shiftTime(time: string, minuteCount: number): string {
  const { hours, minutes } = parseTime(time);
  const minuteOfDay = (hours * 60 + minutes + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

interface TimeParts {
  hour: string;
  minute: string;
  /** Null on a 24-hour clock. */
  period: 'AM' | 'PM' | null;
}

export function getTimeParts(time: string, uses24HourClock: boolean): TimeParts {
  const { hours } = parseTime(time);
  const minute = time.slice(3);
  if (uses24HourClock) return { hour: time.slice(0, 2), minute, period: null };
  return { hour: String(hours % 12 || 12), minute, period: hours < 12 ? 'AM' : 'PM' };
}

export function formatTime(time: string, uses24HourClock: boolean): string {
  const { hour, minute, period } = getTimeParts(time, uses24HourClock);
  return period ? `${hour}:${minute} ${period}` : `${hour}:${minute}`;
}
