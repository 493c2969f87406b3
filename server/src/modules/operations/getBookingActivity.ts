import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getMethodLabel } from '../../shared/paymentMethods.ts';
import { formatRupees } from '../../utils/money.ts';
import { findBooking } from '../bookings/queries.ts';
import { getPreviousStage, getStageAfterVoid } from '../bookings/stageRules.ts';
import { hasReview } from '../bookings/undoQueries.ts';
import { listVoidablePayments } from '../payments/voidQueries.ts';
import { listActivityRows, type ActivityRow } from './activityQueries.ts';
import { STAGE_LABELS } from './labels.ts';
import type { BookingActivity } from './schemas.ts';

function describeActivity(row: ActivityRow): string {
  switch (row.kind) {
    case 'stage':
      return STAGE_LABELS[row.detail];
    case 'undo':
      return `Undone: ${STAGE_LABELS[row.detail]}`;
    case 'payment': {
      const received = `${formatRupees(row.amountPaise)} received · ${getMethodLabel(row.detail)}`;
      if (row.walletPaise === 0) return received;
      return `${received}, plus ${formatRupees(row.walletPaise)} from the wallet`;
    }
    case 'void':
      return `${formatRupees(row.amountPaise)} voided · ${getMethodLabel(row.detail)}`;
    case 'refund_approved':
      return `Refund of ${formatRupees(row.amountPaise)} approved`;
    case 'refund_completed':
      return `${formatRupees(row.amountPaise)} refunded`;
    case 'change':
      return row.detail;
  }
}

export async function getBookingActivity(
  { pool }: Context,
  bookingId: string,
): Promise<BookingActivity> {
  const booking = await findBooking(pool, bookingId);
  if (!booking) throw new NotFoundError('booking');

  const rows = await listActivityRows(pool, bookingId);
  const voidablePayments = await listVoidablePayments(pool, bookingId);
  const previousStatus = getPreviousStage(booking);
  const canUndo = previousStatus && !(await hasReview(pool, bookingId));
  return {
    items: rows.map((row) => ({
      ...row,
      // Released apps have no icon for another kind.
      kind: row.kind === 'void' ? 'undo' : row.kind,
      description: describeActivity(row),
    })),
    voidablePayments: voidablePayments.map((payment) => ({
      ...payment,
      statusAfterVoid: getStageAfterVoid(booking, payment.amountPaise),
    })),
    undo: canUndo ? { expectedStatus: booking.status, previousStatus } : null,
  };
}
