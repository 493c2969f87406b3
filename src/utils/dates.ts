import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import type { CalendarDate } from '../../server/src/shared/calendarDates';
import { formatLocalizedDate } from '../i18n/formatLocalizedDate';
import { t } from '../i18n/i18n';

export {
  addCalendarDays,
  countDaysBetween,
  getMonth,
  type CalendarDate,
} from '../../server/src/shared/calendarDates';

// Hermes on iOS has rejected the zone name Asia/Kolkata.
export const INDIA_OFFSET = '+05:30';
const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';

const DAY_AND_MONTH_TOKENS = /d\sMMMM?/;

/** Adds the year to a pattern with a day and month, unless it is the current year. */
function formatWithOtherYear(date: Date, pattern: string): string {
  const currentYear = toZonedTime(Date.now(), INDIA_OFFSET).getFullYear();
  const needsYear =
    date.getFullYear() !== currentYear && !pattern.includes('yyyy');
  return formatLocalizedDate(
    date,
    needsYear ? pattern.replace(DAY_AND_MONTH_TOKENS, '$& yyyy') : pattern,
  );
}

/** In India time; by default `2 Mar, 9:41 am`, or `2 Mar 2026, 9:41 am` in another year. */
export function formatInstant(
  instant: string | number,
  pattern = 'd MMM, h:mm aaa',
): string {
  return formatWithOtherYear(toZonedTime(instant, INDIA_OFFSET), pattern);
}

export function toIndiaDate(instant: string | number): CalendarDate {
  return formatInstant(instant, CALENDAR_DATE_PATTERN);
}

/**
 * By default `Sat 10 Apr`, or `Sat 8 Apr 2028` in another year. The result does not
 * depend on the phone's time zone.
 */
export function formatDate(date: CalendarDate, pattern = 'EEE d MMM'): string {
  return formatWithOtherYear(parseISO(date), pattern);
}

/** `10–13 Apr`, `28 Apr – 3 May`, or `30 Dec 2027 – 2 Jan 2028` across years. */
export function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  { withYear = false } = {},
): string {
  if (startDate.slice(0, 4) !== endDate.slice(0, 4))
    return `${formatDate(startDate, 'd MMM yyyy')} – ${formatDate(endDate, 'd MMM yyyy')}`;

  const end = formatDate(endDate, withYear ? 'd MMM yyyy' : 'd MMM');
  if (startDate === endDate) return end;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${formatDate(startDate, 'd')}–${end}`
    : `${formatLocalizedDate(parseISO(startDate), 'd MMM')} – ${end}`;
}

/** `11:24`, `05:42:18`, or `2d 05:42:18`. */
export function formatCountdown(totalSeconds: number): string {
  const days = Math.floor(totalSeconds / 86_400);
  const time = new Date(totalSeconds * 1000).toISOString().slice(11, 19);
  if (days > 0) return t('common.countdownWithDays', { dayCount: days, time });
  return totalSeconds >= 3600 ? time : time.slice(3);
}

/** In the largest whole unit: `5 minutes`, `3 hours` or `2 days`. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  if (minutes < 60) return t('common.minuteCount', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? t('common.hourCount', { count: hours })
    : t('common.dayCount', { count: Math.floor(hours / 24) });
}

/** Formats `HH:mm` as `10:30 am`. */
export function formatTimeOfDay(time: string): string {
  return formatLocalizedDate(parseISO(`2000-01-01T${time}`), 'h:mm aaa');
}
