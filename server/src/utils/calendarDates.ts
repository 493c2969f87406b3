import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { Locale as DateLocale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { type CalendarDate, toUtcDate } from '../shared/calendarDates.ts';
import { toHindiTimePattern } from '../shared/hindiTime.ts';
import type { Locale } from '../shared/locales.ts';

export {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from '../shared/calendarDates.ts';

// India has no daylight saving time.
const INDIA_OFFSET_MS = 330 * millisecondsInMinute;

const DATE_LOCALES: Record<Locale, DateLocale> = {
  en: enUS,
  // Everyday Hindi writes a month's name in full.
  hi: {
    ...hi,
    localize: {
      ...hi.localize,
      month: (month) => hi.localize.month(month, { width: 'wide' }),
    },
  },
};

export function toIndiaDate(instant: Date): CalendarDate {
  return toUtcDate(instant.getTime() + INDIA_OFFSET_MS);
}

export function getStartOfIndiaDay(date: CalendarDate): Date {
  return new Date(Date.parse(date) - INDIA_OFFSET_MS);
}

/** Formats a date for users: `20 Jul 2027`. */
export function formatCalendarDate(
  date: CalendarDate,
  locale: Locale = 'en',
): string {
  return format(parseISO(date), 'd MMM yyyy', { locale: DATE_LOCALES[locale] });
}

/** Formats dates for users: `9–14 Feb 2027`, `28 Apr – 3 May 2027` or `30 Dec 2027 – 2 Jan 2028`. */
export function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  locale: Locale = 'en',
): string {
  const end = formatCalendarDate(endDate, locale);
  if (startDate === endDate) return end;
  const formatStart = (pattern: string) =>
    format(parseISO(startDate), pattern, { locale: DATE_LOCALES[locale] });
  if (startDate.slice(0, 7) === endDate.slice(0, 7))
    return `${formatStart('d')}–${end}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatStart(isSameYear ? 'd MMM' : 'd MMM yyyy')} – ${end}`;
}

function formatWithTime(date: Date, pattern: string, locale: Locale): string {
  return format(
    date,
    locale === 'hi' ? toHindiTimePattern(pattern, date.getHours()) : pattern,
    { locale: DATE_LOCALES[locale] },
  );
}

/** Formats an instant for users, by default as `20 Jul, 9:41 am`. */
export function formatIndiaTime(
  instant: Date,
  pattern = 'd MMM, h:mm aaa',
  locale: Locale = 'en',
): string {
  return formatWithTime(toZonedTime(instant, '+05:30'), pattern, locale);
}

/** Formats `HH:mm` for users: `2:30 pm`. */
export function formatTimeOfDay(time: string, locale: Locale = 'en'): string {
  return formatWithTime(parseISO(`2000-01-01T${time}`), 'h:mm aaa', locale);
}
