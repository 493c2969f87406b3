import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import type { ChipOption } from '../../../components/operations/ChipOptions';
import type {
  BookingCounts,
  BookingFilter,
} from '../../../services/api/generatedApi';
import { STATUS_LABELS } from '../../../components/booking/bookingStatus';

const FILTER_OPTIONS: ChipOption<BookingFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'to_confirm', label: 'To confirm' },
  { value: 'to_start', label: 'To start' },
  { value: 'to_complete', label: 'To complete' },
  { value: 'balance_due', label: 'Balance due' },
  { value: 'held', label: 'Held' },
  { value: 'confirmed', label: STATUS_LABELS.confirmed },
  { value: 'on_trip', label: STATUS_LABELS.on_trip },
  { value: 'completed', label: STATUS_LABELS.completed },
  { value: 'cancelled', label: STATUS_LABELS.cancelled },
  { value: 'expired', label: 'Expired' },
];

function formatFilterLabel(
  { value, label }: ChipOption<BookingFilter>,
  counts: BookingCounts | undefined,
): string {
  const match = counts?.items.find(({ filter }) => filter === value);
  if (!match || (match.isCapped && match.count === 0)) return label;
  return `${label} ${match.count}${match.isCapped ? '+' : ''}`;
}

interface QueueFiltersProps {
  counts: BookingCounts | undefined;
  selectedFilter: BookingFilter;
  onChange: (filter: BookingFilter) => void;
}

export function QueueFilters({
  counts,
  selectedFilter,
  onChange,
}: QueueFiltersProps): ReactNode {
  return (
    <ChipScroller>
      {FILTER_OPTIONS.map((option) => (
        <Chip
          key={option.value}
          label={formatFilterLabel(option, counts)}
          selected={option.value === selectedFilter}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
