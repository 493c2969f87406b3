import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** A `YYYY-MM-DD` date in India time. Two of them compare as strings. */
export type CalendarDate = string;

// India has no daylight saving time.
const INDIA_OFFSET_MS = 330 * millisecondsInMinute;

function toUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function toIndiaDate(instant: Date): CalendarDate {
  return toUtcDate(instant.getTime() + INDIA_OFFSET_MS);
}

export function getStartOfIndiaDay(date: CalendarDate): Date {
  return new Date(Date.parse(date) - INDIA_OFFSET_MS);
}

export function addCalendarDays(
  date: CalendarDate,
  days: number,
): CalendarDate {
  return toUtcDate(Date.parse(date) + days * millisecondsInDay);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Formats a date for users: `20 Jul 2027`. */
export function formatCalendarDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Formats an instant for users, by default as `20 Jul, 9:41 am`. */
export function formatIndiaTime(
  instant: Date,
  pattern = 'd MMM, h:mm aaa',
): string {
  return format(toZonedTime(instant, '+05:30'), pattern);
}

/** Formats `HH:mm` for users: `2:30 pm`. */
export function formatTimeOfDay(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm aaa');
}
