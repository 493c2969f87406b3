import type { BookingStatus } from '../bookings/schemas.ts';

export const STAGE_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'Seats held',
  advance_paid: 'Advance paid',
  fully_paid: 'Fully paid',
  confirmed: 'Confirmed',
  on_trip: 'On trip',
  completed: 'Completed',
  cancelled: 'Cancelled',
  expired: 'Hold expired',
};
