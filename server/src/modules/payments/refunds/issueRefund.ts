import type { Transaction } from '../../../database/transaction.ts';
import { enqueueJob } from '../../../jobs/jobQueue.ts';
import { formatRupees } from '../../../utils/money.ts';
import { appendLedgerEntry } from '../../bookings/money/ledger.ts';
import { REFUND_OWED_CHANNEL } from '../../bookings/money/statementQueries.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { notifyManagers, notifyUser } from '../../notifications/sendPush.ts';
import { applyWalletEntry } from '../../rewards/wallet.ts';
import { issueTaxDocumentsAtCommit } from '../../bookings/invoicing/issueTaxDocuments.ts';
import {
  insertAllocation,
  listRefundablePayments,
  type RefundablePayment,
} from './allocationQueries.ts';
import { planAllocations } from './planAllocations.ts';
import {
  insertRequestedRefund,
  markRefundApproved,
  type Approval,
  type RefundRow,
} from './queries.ts';
import { refreshRefundStatus } from './refreshRefundStatus.ts';
import { sendRefundJob } from './sendRefund.ts';

/**
 * False when the wallet debit came from another account than the booking's, as after a
 * revoked claim.
 */
function canReturnToWallet(
  { userId }: BookingRow,
  payments: RefundablePayment[],
): boolean {
  return (
    userId !== null &&
    payments.every(
      (payment) =>
        payment.walletDebitPaise === 0 || payment.createdBy === userId,
    )
  );
}

/**
 * Starts returning a requested refund from `payments`. The amount leaves
 * `paidPaise` now, as a debt to the payer. The caller has locked the booking.
 */
export async function issueRefund(
  transaction: Transaction,
  booking: BookingRow,
  refund: RefundRow,
  { payments, ...approval }: Approval & { payments: RefundablePayment[] },
): Promise<void> {
  const now = approval.approvedAt;
  await markRefundApproved(transaction, refund, approval);
  // An approval at ₹0 raises the charge of a cancelled booking without a ledger entry.
  issueTaxDocumentsAtCommit(transaction, booking.id, now);

  const allocations = planAllocations(
    payments,
    refund.amountPaise,
    canReturnToWallet(booking, payments),
  );
  for (const allocation of allocations) {
    const { id } = await insertAllocation(transaction, refund.id, allocation);
    await appendLedgerEntry(transaction, {
      bookingId: booking.id,
      kind: 'refund',
      channel: REFUND_OWED_CHANNEL,
      amountPaise: -allocation.amountPaise,
      paymentId: allocation.paymentId,
      allocationId: id,
      createdBy: approval.approvedBy,
      createdAt: now,
    });
    if (allocation.destination !== 'wallet' || !booking.userId) continue;
    await applyWalletEntry(transaction, {
      userId: booking.userId,
      amountPaise: allocation.amountPaise,
      reason: 'refund',
      refId: id,
      bookingId: booking.id,
      createdAt: now,
    });
  }

  if (allocations.some(({ destination }) => destination === 'gateway')) {
    await enqueueJob(transaction, sendRefundJob, { refundId: refund.id });
    await notifyUser(transaction, booking.userId, {
      title: (t) => t('cancellations.refundIssuedTitle'),
      body: (t) =>
        t('cancellations.refundIssuedBody', {
          amount: formatRupees(refund.amountPaise),
          packageTitle: booking.packageTitle,
        }),
      path: `bookings/${booking.id}`,
    });
  }
  if (allocations.some(({ destination }) => destination === 'manual')) {
    await notifyManagers(transaction, {
      title: 'Refund to return by hand',
      body: `The refund on ${booking.code} has money that the gateway can't return.`,
      path: 'staff/refunds',
    });
  }
  await refreshRefundStatus(transaction, booking, refund.id, now);
}

interface AutomaticRefund {
  reason: 'late_payment' | 'surplus' | 'incomplete_advance';
  amountPaise: number;
  /** Restricts the refund to one payment. */
  paymentId?: string;
  now: Date;
}

/**
 * Creates and issues a refund without approval. It reverses no rewards, because this money
 * earned none.
 */
export async function createAutomaticRefund(
  transaction: Transaction,
  booking: BookingRow,
  { reason, amountPaise, paymentId, now }: AutomaticRefund,
): Promise<void> {
  const refund = await insertRequestedRefund(transaction, {
    bookingId: booking.id,
    policyAmountPaise: amountPaise,
    rewardDeductionPaise: 0,
    reason,
    createdAt: now,
  });
  const payments = await listRefundablePayments(transaction, booking.id);
  await issueRefund(transaction, booking, refund, {
    payments: payments.filter(({ id }) => !paymentId || id === paymentId),
    approvedBy: null,
    approvedAt: now,
  });
}
