import { format } from 'date-fns/format';
import { hi } from 'date-fns/locale/hi';
import { getLocale } from './i18n';

const ABBREVIATED_MONTH_TOKEN = /\bMMM\b/;

/** The `hi` locale has only formal words for am and pm, and its `B` token calls 11 pm evening. */
function getHindiDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

/** Formats with an English date-fns `pattern`. Hindi has full month names, and the day period before the time. */
export function formatLocalizedDate(date: Date, pattern: string): string {
  if (getLocale() === 'en') return format(date, pattern);
  const hindiPattern = pattern
    .replace(ABBREVIATED_MONTH_TOKEN, 'MMMM')
    .replace('h:mm aaa', `${getHindiDayPeriod(date.getHours())} h:mm`);
  return format(date, hindiPattern, { locale: hi });
}
