import { format } from 'date-fns/format';
import { hi } from 'date-fns/locale/hi';
import { toHindiTimePattern } from '../../server/src/shared/hindiTime';
import { getLocale } from './i18n';

const ABBREVIATED_MONTH_TOKEN = /\bMMM\b/;

/** Formats with an English date-fns `pattern`. Hindi has full month names, and the day period before the time. */
export function formatLocalizedDate(date: Date, pattern: string): string {
  if (getLocale() === 'en') return format(date, pattern);
  const hindiPattern = toHindiTimePattern(
    pattern.replace(ABBREVIATED_MONTH_TOKEN, 'MMMM'),
    date.getHours(),
  );
  return format(date, hindiPattern, { locale: hi });
}
