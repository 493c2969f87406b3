import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { NotFoundError } from '../../http/errors.ts';
import { STATUS_LABELS } from '../../shared/bookingStatuses.ts';
import { getMethodLabel } from '../../shared/paymentMethods.ts';
import { formatRupees } from '../../utils/money.ts';
import { findBooking, type BookingRow } from '../bookings/queries.ts';
import type { BookingStatus } from '../bookings/schemas.ts';
import {
  getPreviousProgress,
  getProgressAfterCorrection,
} from '../bookings/status/statusRules.ts';
import { deriveStatus, hasReview } from '../bookings/status/statusQueries.ts';
import { listRecordedPayments } from '../payments/recorded/recordedPaymentQueries.ts';
import { listActivityRows, type ActivityRow } from './activityQueries.ts';
import type { BookingActivity } from './schemas.ts';

function describeActivity(row: ActivityRow): string {
  switch (row.kind) {
    case 'stage':
      return STATUS_LABELS[row.detail];
    case 'undo':
      return `Undone: ${STATUS_LABELS[row.detail]}`;
    case 'payment':
      return `${formatRupees(row.amountPaise)} received · ${getMethodLabel(row.detail)}`;
    case 'void':
      return `${formatRupees(row.amountPaise)} voided · ${getMethodLabel(row.detail)}`;
    case 'refund_approved':
      return `Refund of ${formatRupees(row.amountPaise)} approved`;
    case 'refund_completed':
      return `${formatRupees(row.amountPaise)} refunded · ${getMethodLabel(row.detail)}`;
    case 'change':
      return row.detail;
  }
}

export async function getBookingActivity(
  { pool }: Context,
  bookingId: string,
): Promise<BookingActivity> {
  const booking = await findBooking(pool, bookingId);
  if (!booking) throw new NotFoundError('notFound.booking');

  const rows = await listActivityRows(pool, bookingId);
  const payments = await listRecordedPayments(pool, bookingId);
  return {
    items: rows.map((row) => ({ ...row, description: describeActivity(row) })),
    voidablePayments: await Promise.all(
      payments.map(async (payment) => ({
        ...payment,
        statusAfterVoid: await deriveStatusAfterVoid(
          pool,
          booking,
          payment.amountPaise,
        ),
      })),
    ),
    undo: await findUndo(pool, booking),
  };
}

function deriveStatusAfterVoid(
  database: Database,
  booking: BookingRow,
  amountPaise: number,
): Promise<BookingStatus> {
  const paidPaise = booking.paidPaise - amountPaise;
  const progress = getProgressAfterCorrection(booking, paidPaise);
  return deriveStatus(database, { ...booking, paidPaise, progress });
}

async function findUndo(
  database: Database,
  booking: BookingRow,
): Promise<BookingActivity['undo']> {
  const progress = getPreviousProgress(booking);
  if (!progress || (await hasReview(database, booking.id))) return null;
  return {
    expectedStatus: booking.status,
    previousStatus: await deriveStatus(database, { ...booking, progress }),
  };
}
