import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { BookingFilter } from '../../../services/api/generatedApi';

const EMPTY_MESSAGES: Record<Exclude<BookingFilter, 'all'>, string> = {
  overdue: 'No balance is overdue.',
  to_confirm: 'No paid booking is waiting to be confirmed.',
  to_start: 'Every trip that has reached its start date is started.',
  to_complete: 'Every trip that has ended is completed.',
  balance_due: 'No booking has a balance to pay.',
  held: 'No seats are on hold.',
  confirmed: 'No confirmed booking is waiting to leave.',
  on_trip: 'Nobody is on a trip right now.',
  completed: 'No trip has been completed yet.',
  cancelled: 'No booking has been cancelled.',
  expired: 'No hold has expired.',
};

interface EmptyQueueProps {
  filter: BookingFilter;
  search: string | undefined;
  onShowAll: () => void;
  onAddBooking: () => void;
}

export function EmptyQueue({
  filter,
  search,
  onShowAll,
  onAddBooking,
}: EmptyQueueProps): ReactNode {
  const showAllAction = { label: 'Show all bookings', onPress: onShowAll };
  if (search) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No bookings match"
        message="Try another filter, part of a name or the last four digits of the phone."
        action={showAllAction}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nothing here"
        message={EMPTY_MESSAGES[filter]}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon="briefcase"
      title="No bookings yet"
      message="They appear here as soon as travellers book."
      action={{ label: 'Add a booking', onPress: onAddBooking }}
    />
  );
}
