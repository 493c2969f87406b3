import type { Transaction } from '../../../database/transaction.ts';
import { formatRupees } from '../../../utils/money.ts';
import { appendLedgerEntry } from '../../bookings/money/ledger.ts';
import { REFUND_OWED_CHANNEL } from '../../bookings/money/statementQueries.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { publishBookingChange } from '../../bookings/status/statusChanges.ts';
import { notifyManagers, notifyUser } from '../../notifications/sendPush.ts';
import {
  listUnenteredReturns,
  markFullyRefundedPayments,
} from './allocationQueries.ts';
import { updateRefundStatus } from './queries.ts';

/** Moves each newly returned allocation from `REFUND_OWED_CHANNEL` to the channel that paid it. */
async function enterReturnedAllocations(
  transaction: Transaction,
  bookingId: string,
  refundId: string,
  now: Date,
): Promise<void> {
  for (const allocation of await listUnenteredReturns(transaction, refundId)) {
    const entry = {
      ...allocation,
      bookingId,
      kind: 'refund',
      createdAt: now,
    } as const;
    await appendLedgerEntry(transaction, {
      ...entry,
      channel: REFUND_OWED_CHANNEL,
    });
    await appendLedgerEntry(transaction, {
      ...entry,
      amountPaise: -entry.amountPaise,
    });
  }
}

/** Call after changing a refund's allocations, with the booking locked. */
export async function refreshRefundStatus(
  transaction: Transaction,
  booking: BookingRow,
  refundId: string,
  now: Date,
): Promise<void> {
  await enterReturnedAllocations(transaction, booking.id, refundId, now);
  await markFullyRefundedPayments(transaction, booking.id);
  await publishBookingChange(transaction, booking);

  const changedRefund = await updateRefundStatus(transaction, refundId, now);
  if (!changedRefund || changedRefund.amountPaise === 0) return;

  const amount = formatRupees(changedRefund.amountPaise);
  if (changedRefund.status === 'succeeded') {
    await notifyUser(transaction, booking.userId, {
      title: (t) => t('cancellations.refundSentTitle'),
      body: (t) =>
        t('cancellations.refundSentBody', {
          amount,
          packageTitle: booking.packageTitle,
        }),
      path: `bookings/${booking.id}`,
    });
  }
  if (changedRefund.status === 'failed') {
    await notifyManagers(transaction, {
      title: 'A refund failed',
      body: `The ${amount} refund on ${booking.code} needs your attention.`,
      path: 'staff/refunds',
    });
  }
}
