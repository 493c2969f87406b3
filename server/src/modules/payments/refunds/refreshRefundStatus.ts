import type { Transaction } from '../../../database/transaction.ts';
import { formatRupees } from '../../../utils/money.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { publishBookingChange } from '../../bookings/stages.ts';
import { notifyStaff, notifyUser } from '../../notifications/sendPush.ts';
import { markFullyRefundedPayments } from './allocationQueries.ts';
import { updateRefundStatus } from './queries.ts';

/** Call after changing a refund's allocations, with the booking locked. */
export async function refreshRefundStatus(
  transaction: Transaction,
  booking: BookingRow,
  refundId: string,
  now: Date,
): Promise<void> {
  await markFullyRefundedPayments(transaction, booking.id);
  await publishBookingChange(transaction, booking);

  const changedRefund = await updateRefundStatus(transaction, refundId, now);
  if (!changedRefund || changedRefund.amountPaise === 0) return;

  const amount = formatRupees(changedRefund.amountPaise);
  if (changedRefund.status === 'succeeded') {
    await notifyUser(transaction, booking.userId, {
      title: 'Refund sent',
      body: `We have returned ${amount} for ${booking.packageTitle}.`,
      path: `bookings/${booking.id}`,
    });
  }
  if (changedRefund.status === 'failed') {
    await notifyStaff(transaction, {
      title: 'A refund failed',
      body: `The ${amount} refund on ${booking.code} needs your attention.`,
      path: 'staff/refunds',
    });
  }
}
