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
import { getBookingForUpdate } from '../bookings/access.ts';
import { addPaidAmount, type BookingRow } from '../bookings/queries.ts';
import {
  listRefundablePayments,
  markAllocationsManuallyReturned,
  resetFailedAllocations,
} from '../payments/refunds/allocationQueries.ts';
import { issueRefund } from '../payments/refunds/issueRefund.ts';
import { findRefund, type RefundRow } from '../payments/refunds/queries.ts';
import { refreshRefundStatus } from '../payments/refunds/refreshRefundStatus.ts';
import { sendRefundJob } from '../payments/refunds/sendRefund.ts';
import { listWalletOwnersForUpdate } from '../rewards/queries.ts';
import {
  applyRewardReversals,
  deductFromWalletDebits,
  planRewardReversals,
} from './rewardReversals.ts';
import type { RefundApproval } from './schemas.ts';

async function getRefund(
  database: Database,
  refundId: string,
): Promise<RefundRow> {
  const refund = await findRefund(database, refundId);
  if (!refund) throw new NotFoundError('refund');
  return refund;
}

/** The booking's lock guards its refunds, so the refund is read again under it. */
async function getRefundForUpdate(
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
    const change = parseAmountChange(booking, refund, approval);
    await listWalletOwnersForUpdate(transaction, booking.userId);

    // The wallet can have changed since the cancellation, so the plan is made again.
    const grossPaise = change?.amountPaise ?? refund.policyAmountPaise;
    const plan = await planRewardReversals(transaction, booking, {
      ...refund,
      amountPaise: grossPaise,
    });
    // An erased user has no wallet, so the deduction of the cancellation stands.
    const spentRewardPaise = booking.userId
      ? plan.rewardDeductionPaise
      : refund.rewardDeductionPaise;
    // An amount that staff chose is final.
    const rewardDeductionPaise = change ? 0 : spentRewardPaise;
    const approvedRefund = {
      ...refund,
      amountPaise: grossPaise - rewardDeductionPaise,
      rewardDeductionPaise,
      note: change?.reason ?? null,
    };

    await applyRewardReversals(transaction, plan.reversals, now);
    await addPaidAmount(transaction, booking.id, -approvedRefund.amountPaise);
    const payments = await listRefundablePayments(transaction, booking.id);
    await issueRefund(transaction, booking, approvedRefund, {
      payments: deductFromWalletDebits(payments, rewardDeductionPaise),
      approvedBy: session.userId,
      approvedAt: now,
    });
  });
}

function parseAmountChange(
  booking: BookingRow,
  refund: RefundRow,
  { amountPaise, reason }: RefundApproval,
): Required<RefundApproval> | undefined {
  if (amountPaise === undefined || amountPaise === refund.amountPaise)
    return undefined;
  if (amountPaise > booking.paidPaise) {
    throw new InvalidInputError({
      amountPaise: `Only ${formatRupees(booking.paidPaise)} was paid.`,
    });
  }
  if (!reason)
    throw new InvalidInputError({
      reason: 'Say why the amount differs from the policy.',
    });
  return { amountPaise, reason };
}

export function retryRefund(
  { pool, clock }: Context,
  refundId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { booking } = await getRefundForUpdate(transaction, refundId);
    const allocationCount = await resetFailedAllocations(transaction, refundId);
    if (allocationCount === 0) {
      throw new ConflictError(
        'refund_not_failed',
        'Only a failed refund can be tried again.',
      );
    }
    await enqueueJob(transaction, sendRefundJob, { refundId });
    await refreshRefundStatus(transaction, booking, refundId, clock.now());
  });
}

/** For money that staff recorded, and for a refund that the gateway cannot make. */
export function recordManualReturn(
  { pool, clock }: Context,
  session: Session,
  refundId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { booking } = await getRefundForUpdate(transaction, refundId);
    const allocationCount = await markAllocationsManuallyReturned(
      transaction,
      refundId,
      session.userId,
    );
    if (allocationCount === 0) {
      throw new ConflictError(
        'nothing_to_return',
        'Nothing on this refund is left to return by hand.',
      );
    }
    await refreshRefundStatus(transaction, booking, refundId, clock.now());
  });
}
