import { t } from '../../i18n/i18n';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../utils/dates';

/** `Today`, `Yesterday`, `Sat 10 Apr`, or `10 Apr 2026` in another year. */
export function formatDayLabel(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return t('common.today');
  if (ageInDays === 1) return t('common.yesterday');
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatDate(date) : formatDate(date, 'd MMM yyyy');
}
