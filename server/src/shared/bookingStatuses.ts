import type { Locale } from './locales.ts';

/** In the order in which a booking can reach them. */
export const BOOKING_STATUSES = [
  'pending_payment',
  'advance_paid',
  'fully_paid',
  'confirmed',
  'on_trip',
  'completed',
  'cancelled',
  'expired',
] as const;

export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const STATUS_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'Seats held',
  advance_paid: 'Advance paid',
  fully_paid: 'Fully paid',
  confirmed: 'Confirmed',
  on_trip: 'On trip',
  completed: 'Completed',
  cancelled: 'Cancelled',
  expired: 'Hold expired',
};

const HINDI_STATUS_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'सीटें होल्ड पर',
  advance_paid: 'एडवांस जमा',
  fully_paid: 'पूरा भुगतान',
  confirmed: 'कन्फ़र्म',
  on_trip: 'यात्रा जारी',
  completed: 'पूरी हुई',
  cancelled: 'रद्द',
  expired: 'होल्ड खत्म',
};

export function getStatusLabel(status: BookingStatus, locale: Locale): string {
  return (locale === 'hi' ? HINDI_STATUS_LABELS : STATUS_LABELS)[status];
}

/** True for `cancelled` and `expired`, which hold no seats and have nothing due. */
export function isClosed({ status }: { status: BookingStatus }): boolean {
  return status === 'cancelled' || status === 'expired';
}
