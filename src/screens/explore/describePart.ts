import { getCategoryLabel } from '../../components/catalogue/categories';
import { t } from '../../i18n/i18n';
import type { SearchPart } from '../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  formatDateRange,
  type CalendarDate,
} from '../../utils/dates';
import { formatRupees } from '../../utils/money';

type Filters = SearchPart['filters'];

function describePriceRange({ minPricePaise, maxPricePaise }: Filters): string {
  if (maxPricePaise === undefined)
    return t('explore.fromAmount', {
      amount: formatRupees(minPricePaise ?? 0),
    });
  if (minPricePaise === undefined)
    return t('explore.upToAmount', { amount: formatRupees(maxPricePaise) });
  return `${formatRupees(minPricePaise)}–${formatRupees(maxPricePaise)}`;
}

function describeDayRange({ minDays = 0, maxDays }: Filters): string {
  if (!maxDays) return t('explore.atLeastDays', { minDays });
  if (!minDays) return t('explore.upToDays', { count: maxDays });
  return minDays === maxDays
    ? t('common.dayCount', { count: maxDays })
    : t('explore.dayRange', { minDays, maxDays });
}

function describePeriod(
  startDate: CalendarDate,
  endDate: CalendarDate,
): string {
  const isWholeMonths = [startDate, addCalendarDays(endDate, 1)].every((date) =>
    date.endsWith('-01'),
  );
  if (!isWholeMonths) return formatDateRange(startDate, endDate);
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? formatDate(endDate, 'MMMM yyyy')
    : `${formatDate(startDate, 'MMM')} – ${formatDate(endDate, 'MMM yyyy')}`;
}

function describeDateRange({ minStartDate, maxStartDate }: Filters): string {
  if (minStartDate && maxStartDate)
    return describePeriod(minStartDate, maxStartDate);
  if (minStartDate)
    return t('catalogue.fromDate', { date: formatDate(minStartDate, 'd MMM') });
  return maxStartDate
    ? t('explore.byDate', { date: formatDate(maxStartDate, 'd MMM') })
    : t('catalogue.anyDate');
}

/** Names a filter by its value, and anything else by its words in `phrase`. */
export function describePart(
  { kind, filters, spans }: SearchPart,
  phrase: string,
): string {
  if (filters.category) return getCategoryLabel(filters.category);
  if (kind === 'length') return describeDayRange(filters);
  if (kind === 'dates') return describeDateRange(filters);
  if (kind === 'deal') return t('explore.flashDeals');
  if (kind === 'price') {
    const range = describePriceRange(filters);
    return filters.travellers ? t('explore.rangePerPerson', { range }) : range;
  }
  return spans.map(({ start, end }) => phrase.slice(start, end)).join(' ');
}
