import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/jobQueue.ts';
import { formatRupees } from '../../utils/money.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { type BookingRow } from '../bookings/queries.ts';
import { listRefundablePayments } from '../payments/refunds/allocationQueries.ts';
import {
  listUnsentAllocations,
  resetUnsentAllocations,
} from '../payments/refunds/gatewayAllocationQueries.ts';
import { issueRefund } from '../payments/refunds/issueRefund.ts';
import { chargeKeptOverpayment } from '../payments/refunds/overpayments.ts';
import { findRefund, type RefundRow } from '../payments/refunds/queries.ts';
import { refreshRefundStatus } from '../payments/refunds/refreshRefundStatus.ts';
import {
  reverseRewards,
  deductFromWalletDebits,
} from '../payments/refunds/rewardReversals.ts';
import { sendRefundJob } from '../payments/refunds/sendRefund.ts';
import type { RefundApproval } from './schemas.ts';

export async function getRefund(
  database: Database,
  refundId: string,
): Promise<RefundRow> {
  const refund = await findRefund(database, refundId);
  if (!refund) throw new NotFoundError('notFound.refund');
  return refund;
}

/** The booking's lock guards its refunds, so the refund is read again under it. */
export async function getRefundForUpdate(
  transaction: Transaction,
  refundId: string,
): Promise<{ booking: BookingRow; refund: RefundRow }> {
  const { bookingId } = await getRefund(transaction, refundId);
  const booking = await getBookingForUpdate(transaction, bookingId);
  return { booking, refund: await getRefund(transaction, refundId) };
}

export function approveRefund(
  { pool, clock }: Context,
  session: Session,
  refundId: string,
  approval: RefundApproval,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    const { booking, refund } = await getRefundForUpdate(transaction, refundId);
    if (refund.status !== 'requested') {
      throw new ConflictError(
        'already_approved',
        'This refund is already approved.',
      );
    }
    assertExpectedRefund(approval.expectedAmountPaise, refund.amountPaise);
    const change = parseAmountChange(booking, refund, approval);
    if (change && refund.reason === 'booking_change')
      await chargeKeptOverpayment(transaction, refund, change, now);
    // An amount that staff entered sets `rewardDeductionPaise` to 0.
    const approvedRefund = change
      ? {
          ...refund,
          amountPaise: change.amountPaise,
          rewardDeductionPaise: 0,
          note: change.reason,
        }
      : refund;

    await reverseRewards(transaction, booking, approvedRefund, now);
    const payments = await listRefundablePayments(transaction, booking.id);
    await issueRefund(transaction, booking, approvedRefund, {
      payments: deductFromWalletDebits(
        payments,
        approvedRefund.rewardDeductionPaise,
      ),
      approvedBy: session.userId,
      approvedAt: now,
    });
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'approveRefund',
      description: `Refund of ${formatRupees(approvedRefund.amountPaise)} approved`,
      recordType: 'refund',
      recordId: refundId,
      bookingId: booking.id,
      before: change && { amountPaise: refund.amountPaise },
      after: change,
    });
  });
}

export function assertExpectedRefund(
  expectedAmountPaise: number | undefined,
  amountPaise: number,
  messageKey:
    | 'cancellations.refundChanged'
    | 'cancellations.refundChangedBeforeCancel' = 'cancellations.refundChanged',
): void {
  if (expectedAmountPaise === undefined || expectedAmountPaise === amountPaise)
    return;
  throw new ConflictError('refund_changed', (t) =>
    t(messageKey, { amount: formatRupees(amountPaise) }),
  );
}

function parseAmountChange(
  booking: BookingRow,
  refund: RefundRow,
  { amountPaise, reason }: RefundApproval,
): { amountPaise: number; reason: string } | undefined {
  if (amountPaise === undefined || amountPaise === refund.amountPaise)
    return undefined;
  if (amountPaise > booking.paidPaise) {
    throw new InvalidInputError({
      amountPaise: `Only ${formatRupees(booking.paidPaise)} was paid.`,
    });
  }
  if (!reason)
    throw new InvalidInputError({
      reason:
        refund.reason === 'booking_change'
          ? 'Say why the rest is kept. The traveller sees this.'
          : 'Say why the amount differs from the policy.',
    });
  return { amountPaise, reason };
}

export function retryRefund(
  { pool, clock }: Context,
  session: Session,
  refundId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { booking, refund } = await getRefundForUpdate(transaction, refundId);
    const allocations = await listUnsentAllocations(transaction, refundId);
    if (allocations.length === 0) {
      throw new ConflictError(
        'refund_not_failed',
        'Only a failed refund can be tried again.',
      );
    }
    await resetUnsentAllocations(transaction, refundId);
    await enqueueJob(transaction, sendRefundJob, { refundId });
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'retryRefund',
      description: `Refund of ${formatRupees(refund.amountPaise)} tried again`,
      recordType: 'refund',
      recordId: refundId,
      bookingId: booking.id,
    });
    await refreshRefundStatus(transaction, booking, refundId, clock.now());
  });
}
