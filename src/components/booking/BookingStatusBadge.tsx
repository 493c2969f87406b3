import type { ReactNode } from 'react';
import { useToday } from '../../hooks/device/useServerTime';
import type { Booking, BookingStatus } from '../../services/api/generatedApi';
import type { Tone } from '../../theme/colors';
import { Badge } from '../content/Badge';
import { describeDueDate, getStatusLabel } from './bookingStatus';

const STATUS_TONES: Partial<Record<BookingStatus, Tone>> = {
  pending_payment: 'warning',
  completed: 'neutral',
  cancelled: 'error',
  expired: 'neutral',
};

interface BookingStatusBadgeProps {
  booking: Pick<
    Booking,
    'status' | 'hasOpenBalance' | 'isAwaitingClosureChoice' | 'balanceDueDate'
  >;
}

/** Shows `booking.status`, or the overdue balance from its due date on. */
export function BookingStatusBadge({
  booking,
}: BookingStatusBadgeProps): ReactNode {
  const today = useToday();
  // Not `overdueDays`, which is null in a booking that was cached before its due date.
  const isOverdue =
    booking.hasOpenBalance &&
    !booking.isAwaitingClosureChoice &&
    booking.balanceDueDate <= today;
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
      label={getStatusLabel(booking.status)}
    />
  );
}
