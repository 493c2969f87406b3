import { getCategoryLabel } from '../../components/catalogue/categories';
import type { SearchPart } from '../../services/api/generatedApi';
import {
  addCalendarDays,
  formatDate,
  formatDateRange,
  type CalendarDate,
} from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount } from '../../utils/text';

type Filters = SearchPart['filters'];

function describePriceRange({ minPricePaise, maxPricePaise }: Filters): string {
  if (maxPricePaise === undefined)
    return `From ${formatRupees(minPricePaise ?? 0)}`;
  if (minPricePaise === undefined)
    return `Up to ${formatRupees(maxPricePaise)}`;
  return `${formatRupees(minPricePaise)}–${formatRupees(maxPricePaise)}`;
}

function describeDayRange({ minDays, maxDays }: Filters): string {
  if (!maxDays) return `${minDays}+ days`;
  if (!minDays) return `Up to ${formatCount(maxDays, 'day')}`;
  return minDays === maxDays
    ? formatCount(maxDays, 'day')
    : `${minDays}–${maxDays} days`;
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
  if (minStartDate) return `From ${formatDate(minStartDate, 'd MMM')}`;
  return maxStartDate ? `By ${formatDate(maxStartDate, 'd MMM')}` : 'Any date';
}

/** Names a filter by its value, and anything else by its words in `phrase`. */
export function describePart(
  { kind, filters, spans }: SearchPart,
  phrase: string,
): string {
  if (filters.category) return getCategoryLabel(filters.category);
  if (kind === 'length') return describeDayRange(filters);
  if (kind === 'dates') return describeDateRange(filters);
  if (kind === 'deal') return 'Flash deals';
  if (kind === 'price') {
    const range = describePriceRange(filters);
    return filters.travellers ? `${range} each` : range;
  }
  return spans.map(({ start, end }) => phrase.slice(start, end)).join(' ');
}
