import type { Database } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import {
  publishInvalidation,
  publishMessage,
  type Topic,
} from '../../../realtime/topics.ts';
import {
  BOOKING_STATUSES,
  getStatusLabel,
} from '../../../shared/bookingStatuses.ts';
import { notifyUser } from '../../notifications/sendPush.ts';
import { issueTaxDocumentsAtCommit } from '../invoicing/issueTaxDocuments.ts';
import {
  getBookingRow,
  updateProgress,
  type BookingRow,
  type Progress,
} from '../queries.ts';
import type { BookingStatusEvent, BookingStatus } from '../schemas.ts';
import {
  revertStatusHistory,
  insertStatusChange,
  type StatusChange,
} from './statusQueries.ts';
import type { LocalizedText } from '../../../i18n/i18n.ts';

const NOTIFICATION_TITLE_BY_STATUS: Record<BookingStatus, LocalizedText> = {
  pending_payment: (_t, locale) => getStatusLabel('pending_payment', locale),
  advance_paid: (t) => t('bookings.advancePaidPushTitle'),
  fully_paid: (_t, locale) => getStatusLabel('fully_paid', locale),
  confirmed: (t) => t('bookings.confirmedPushTitle'),
  on_trip: (t) => t('bookings.onTripPushTitle'),
  completed: (t) => t('bookings.completedPushTitle'),
  cancelled: (t) => t('bookings.cancelledPushTitle'),
  expired: (t) => t('bookings.expiredPushTitle'),
};

export const bookingStatusTopic: Topic<{
  bookingId: string;
  userId: string | null;
  status: BookingStatus;
}> = {
  name: 'booking_stage',
  deliver(sockets, { bookingId, userId, status }) {
    const event: BookingStatusEvent = {
      type: 'booking:stage',
      bookingId,
      status,
    };
    sockets.send({ userId, staff: true }, event);
  },
};

/**
 * Call after a write to the progress or the amounts of `previous`, and use the returned
 * row from then on. A new status gets its history entry and live event. Only a step
 * forward gets a push, because "Advance received" would be untrue after a step back.
 */
export async function recordStatusChange(
  transaction: Transaction,
  previous: BookingRow,
  change: StatusChange,
): Promise<BookingRow> {
  const booking = await getBookingRow(transaction, previous.id);
  const { id, userId, status } = booking;
  if (status === previous.status) return booking;

  await publishMessage(transaction, bookingStatusTopic, {
    bookingId: id,
    userId,
    status,
  });
  if (
    BOOKING_STATUSES.indexOf(status) < BOOKING_STATUSES.indexOf(previous.status)
  ) {
    await revertStatusHistory(transaction, booking, change);
    return booking;
  }
  await insertStatusChange(transaction, booking, change);
  await notifyUser(transaction, userId, {
    title: NOTIFICATION_TITLE_BY_STATUS[status],
    body: `${booking.packageTitle} · ${booking.code}`,
    path: `bookings/${id}`,
  });
  return booking;
}

export async function changeProgress(
  transaction: Transaction,
  booking: BookingRow,
  progress: Progress,
  change: StatusChange,
): Promise<BookingRow> {
  await updateProgress(transaction, booking.id, progress);
  issueTaxDocumentsAtCommit(transaction, booking.id, change.changedAt);
  return recordStatusChange(transaction, booking, change);
}

/** Refreshes the traveller's and staff's screens after a change that leaves the status. */
export function publishBookingChange(
  database: Database,
  { userId }: Pick<BookingRow, 'userId'>,
): Promise<void> {
  return publishInvalidation(database, { userId, staff: true }, ['Bookings']);
}
