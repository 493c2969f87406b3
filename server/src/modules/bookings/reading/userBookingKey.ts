import { z } from 'zod';
import {
  calendarDateSchema,
  instantSchema,
} from '../../../http/inputSchemas.ts';
import type { BookingRow } from '../queries.ts';
import type { BookingStatus } from '../schemas.ts';

export const PAST_STATUSES: BookingStatus[] = [
  'completed',
  'cancelled',
  'expired',
];

/** The sort key of a user's bookings. A past booking has no `upcomingDate`. */
export const userBookingKeySchema = z.object({
  upcomingDate: calendarDateSchema.optional(),
  createdAt: instantSchema,
  id: z.uuid(),
});

export type UserBookingKey = z.output<typeof userBookingKeySchema>;

export function getUserBookingKey({
  status,
  startDate,
  createdAt,
  id,
}: BookingRow): UserBookingKey {
  const upcomingDate = PAST_STATUSES.includes(status) ? undefined : startDate;
  return { upcomingDate, createdAt, id };
}
