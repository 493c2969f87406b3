import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import type { Job } from '../../../jobs/jobQueue.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import {
  listAllocationsToReconcile,
  listPendingAllocations,
  updateAllocationResult,
  type AllocationResult,
  type PendingAllocation,
} from './allocationQueries.ts';
import { refreshRefundStatus } from './refreshRefundStatus.ts';

const STATUS_CHECK_INTERVAL_MINUTES = 30;

async function fetchAllocationResult(
  { paymentGateway, logger }: Context,
  allocation: PendingAllocation,
): Promise<AllocationResult> {
  const { refundRef, idempotencyKey, providerRef, amountPaise } = allocation;
  if (refundRef) {
    return {
      refundRef,
      status: await paymentGateway.getRefundStatus(refundRef),
    };
  }
  const result = await paymentGateway.createRefund({
    idempotencyKey,
    providerRef,
    amountPaise,
  });
  if (result.status !== 'rejected') return result;

  logger.warn(
    { refundId: allocation.refundId, reason: result.reason },
    'Gateway rejected a refund',
  );
  return { refundRef: null, status: 'failed' };
}

/** Sends an allocation to the gateway, or reads its status. Safe to repeat. */
export async function syncAllocation(
  context: Context,
  allocation: PendingAllocation,
): Promise<void> {
  const result = await fetchAllocationResult(context, allocation);
  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(
      transaction,
      allocation.bookingId,
    );
    await updateAllocationResult(transaction, allocation, result, now);
    if (result.status === 'processing') return;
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

/** Covers a lost webhook, and a job that a crashed process left locked. */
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
