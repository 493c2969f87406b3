import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import {
  publishInvalidation,
  publishMessage,
  type Topic,
} from '../../realtime/topics.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import {
  updateBookingStage,
  type BookingRow,
  type StageEntry,
} from './queries.ts';
import type { BookingStageEvent, BookingStatus } from './schemas.ts';

const NOTIFICATION_TITLE_BY_STATUS: Record<BookingStatus, string> = {
  pending_payment: 'Seats held',
  advance_paid: 'Advance received',
  fully_paid: 'Fully paid',
  confirmed: 'Your trip is confirmed',
  on_trip: 'Your trip has started',
  completed: 'Welcome back! How was your trip?',
  cancelled: 'Booking cancelled',
  expired: 'Your seat hold has ended',
};

export const bookingStageTopic: Topic<{
  bookingId: string;
  userId: string | null;
  status: BookingStatus;
}> = {
  name: 'booking_stage',
  deliver(sockets, { bookingId, userId, status }) {
    const event: BookingStageEvent = {
      type: 'booking:stage',
      bookingId,
      status,
    };
    sockets.send({ userId, staff: true }, event);
  },
};

export function publishStage(
  transaction: Transaction,
  { id, userId }: BookingRow,
  status: BookingStatus,
): Promise<void> {
  return publishMessage(transaction, bookingStageTopic, {
    bookingId: id,
    userId,
    status,
  });
}

/** Changes the stage, with its history entry, live event and push notification. */
export async function recordStage(
  transaction: Transaction,
  booking: BookingRow,
  entry: StageEntry,
): Promise<void> {
  await updateBookingStage(transaction, booking.id, entry);
  await publishStage(transaction, booking, entry.status);
  await notifyUser(transaction, booking.userId, {
    title: NOTIFICATION_TITLE_BY_STATUS[entry.status],
    body: `${booking.packageTitle} · ${booking.code}`,
    path: `bookings/${booking.id}`,
  });
}

/** Refreshes the traveller's and staff's screens after a change other than a stage. */
export function publishBookingChange(
  database: Database,
  { userId }: Pick<BookingRow, 'userId'>,
): Promise<void> {
  return publishInvalidation(database, { userId, staff: true }, ['Bookings']);
}
