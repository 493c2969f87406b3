import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useServerTime';
import type { Booking, BookingStatus } from '../../services/api/generatedApi';
import type { Tone } from '../../theme/colors';
import { Badge } from '../content/Badge';
import {
  describeDueDate,
  hasOpenBalance,
  STATUS_LABELS,
} from './bookingStatus';

const STATUS_TONES: Partial<Record<BookingStatus, Tone>> = {
  pending_payment: 'warning',
  completed: 'neutral',
  cancelled: 'error',
  expired: 'neutral',
};

interface BookingStatusBadgeProps {
  booking: Pick<
    Booking,
    'status' | 'duePaise' | 'balanceDueDate' | 'overdueDays'
  >;
}

/** The stage, or from the due date on, how late the balance is. */
export function BookingStatusBadge({
  booking,
}: BookingStatusBadgeProps): ReactNode {
  const today = useToday();
  // A saved booking can predate its due date, and then has no `overdueDays` yet.
  const isOverdue =
    booking.overdueDays !== null ||
    (hasOpenBalance(booking) && booking.balanceDueDate <= today);
  if (isOverdue) {
    return (
      <Badge
        tone="error"
        label={describeDueDate(booking.balanceDueDate, today)}
      />
    );
  }
  return (
    <Badge
      tone={STATUS_TONES[booking.status]}
      label={STATUS_LABELS[booking.status]}
    />
  );
}
