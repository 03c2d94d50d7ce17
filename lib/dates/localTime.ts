import { formatISO } from 'date-fns/formatISO';

/** Returns the local calendar date as yyyy-MM-dd. */
export function formatLocalDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns an ISO 8601 timestamp with the local UTC offset, from which the server takes the date. */
export function formatLocalTimestamp(time: Date): string {
  return formatISO(time);
}
