import { sumBy } from 'es-toolkit';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import type { Job } from '../../../jobs/jobQueue.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import { refreshRefundStatus } from './refreshRefundStatus.ts';
import type {
  GatewayRefund,
  RefundResult,
} from '../../../integrations/payments/paymentGateway.ts';
import { monitorProviderCall } from '../../../integrations/providerFailures.ts';
import { publishInvalidation } from '../../../realtime/topics.ts';
import { formatRupees } from '../../../utils/money.ts';
import {
  listSiblingAllocations,
  markAllocationStalled,
  updateAllocationResult,
  listPendingAllocations,
  listAllocationsToReconcile,
  type GatewayAllocation,
  type AllocationResult,
} from './gatewayAllocationQueries.ts';

const STATUS_CHECK_INTERVAL_MINUTES = 30;

const BANK_FAILURE_REASON =
  "The payer's bank returned the refund. The account may be closed, or the payment over six months old.";
const STALL_REASON =
  "The payment service isn't accepting our requests. We try again every minute.";

/** Lists the gateway's pending and processed refunds of the payment that match no allocation. */
export async function listUnrecordedRefunds(
  { pool, paymentGateway }: Context,
  allocation: GatewayAllocation,
): Promise<GatewayRefund[]> {
  const refunds = await paymentGateway.listRefunds(allocation);
  const siblings = await listSiblingAllocations(pool, allocation);
  return refunds.filter(
    ({ status, refundRef, idempotencyKey }) =>
      status !== 'failed' &&
      !siblings.some(
        (sibling) =>
          sibling.refundRef === refundRef ||
          sibling.idempotencyKey === idempotencyKey,
      ),
  );
}

/**
 * Adopts a matching gateway refund before it requests one, because a restored database can
 * lack the record.
 */
async function requestRefund(
  context: Context,
  allocation: GatewayAllocation,
): Promise<RefundResult> {
  const earlierRefunds = await listUnrecordedRefunds(context, allocation);
  const sameRefund = earlierRefunds.find(
    ({ amountPaise }) => amountPaise === allocation.amountPaise,
  );
  if (sameRefund) return sameRefund;
  if (earlierRefunds.length === 0)
    return context.paymentGateway.createRefund(allocation);

  const refundedPaise = sumBy(earlierRefunds, (refund) => refund.amountPaise);
  return {
    status: 'rejected',
    reason: `The payment service has already refunded ${formatRupees(refundedPaise)} of this payment, which is not on record here.`,
  };
}

async function fetchAllocationResult(
  context: Context,
  allocation: GatewayAllocation,
): Promise<AllocationResult> {
  const { refundRef, refundId } = allocation;
  const result = refundRef
    ? {
        refundRef,
        status: await context.paymentGateway.getRefundStatus(refundRef),
      }
    : await requestRefund(context, allocation);
  if (result.status === 'rejected') {
    context.logger.warn(
      { refundId, reason: result.reason },
      'Gateway rejected a refund',
    );
    return { refundRef: null, status: 'failed', failureReason: result.reason };
  }
  return {
    ...result,
    failureReason: result.status === 'failed' ? BANK_FAILURE_REASON : undefined,
  };
}

/** Sends an allocation to the gateway, or reads its status. Safe to repeat. */
export async function syncAllocation(
  context: Context,
  allocation: GatewayAllocation,
): Promise<void> {
  const result = await monitorProviderCall(
    context,
    { service: 'refunds', callKey: allocation.id },
    () => fetchAllocationResult(context, allocation),
  ).catch(async (error: unknown) => {
    if (await markAllocationStalled(context.pool, allocation.id, STALL_REASON))
      await publishInvalidation(context.pool, { staff: true }, ['Bookings']);
    throw error;
  });
  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(
      transaction,
      allocation.bookingId,
    );
    await updateAllocationResult(transaction, allocation, result, now);
    if (result.status === 'processing' && allocation.refundRef) return;
    await refreshRefundStatus(transaction, booking, allocation.refundId, now);
  });
}

export const sendRefundJob: Job<{ refundId: string }> = {
  name: 'send_refund',
  async run(context, { refundId }) {
    const allocations = await listPendingAllocations(context.pool, refundId);
    for (const allocation of allocations) {
      await syncAllocation(context, allocation);
    }
  },
};

/**
 * Runs `syncAllocation` for unfinished allocations, which covers a lost webhook and a job
 * locked by a crashed process.
 */
export async function reconcileRefunds(context: Context): Promise<void> {
  const checkedBefore = subMinutes(
    context.clock.now(),
    STATUS_CHECK_INTERVAL_MINUTES,
  );
  const allocations = await listAllocationsToReconcile(
    context.pool,
    checkedBefore,
  );
  for (const allocation of allocations) {
    try {
      await syncAllocation(context, allocation);
    } catch (error) {
      context.logger.error(
        { err: error, refundId: allocation.refundId },
        'Refund check failed',
      );
    }
  }
}
