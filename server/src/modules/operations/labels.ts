import type { BookingStatus } from '../bookings/schemas.ts';
import type { PaymentSummary } from '../payments/schemas.ts';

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

export const METHOD_LABELS: Record<PaymentSummary['method'], string> = {
  upi: 'UPI',
  card: 'Card',
  emi: 'EMI',
  split_share: 'Split share',
  link: 'Payment link',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  direct_upi: 'Direct UPI',
};
