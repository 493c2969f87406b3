/** A `YYYY-MM-DD` date in India time. Two of them compare as strings. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

export function toUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

/** `YYYY-MM`. */
export function getMonth(date: CalendarDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}
