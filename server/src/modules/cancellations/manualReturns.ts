import { sumBy } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { clearProviderFailure } from '../../integrations/providerFailures.ts';
import { formatRupees } from '../../utils/money.ts';
import { refreshRefundStatus } from '../payments/refunds/refreshRefundStatus.ts';
import { listUnrecordedRefunds } from '../payments/refunds/sendRefund.ts';
import type { ManualReturnPreview, ManualReturn } from './schemas.ts';
import {
  getRefund,
  getRefundForUpdate,
  assertExpectedRefund,
} from './staffRefundActions.ts';
import {
  listUnsentAllocations,
  sumManuallyReturnablePaise,
  markAllocationsManuallyReturned,
} from '../payments/refunds/gatewayAllocationQueries.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';

/** Resolves to null when the gateway does not answer. */
async function sumUnrecordedRefunds(
  context: Context,
  refundId: string,
): Promise<number | null> {
  const allocations = await listUnsentAllocations(context.pool, refundId);
  try {
    const gatewayRefunds = await Promise.all(
      allocations.map((allocation) =>
        listUnrecordedRefunds(context, allocation),
      ),
    );
    return sumBy(gatewayRefunds.flat(), (refund) => refund.amountPaise);
  } catch (error) {
    context.logger.error({ err: error, refundId }, 'Refund check failed');
    return null;
  }
}

/** Asks the gateway, because a restored database can lack a refund that was sent. */
export async function previewManualReturn(
  context: Context,
  refundId: string,
): Promise<ManualReturnPreview> {
  await getRefund(context.pool, refundId);
  return {
    amountPaise: await sumManuallyReturnablePaise(context.pool, refundId),
    gatewayRefundedPaise: await sumUnrecordedRefunds(context, refundId),
  };
}

function assertNotRefundedByGateway(gatewayRefundedPaise: number | null): void {
  if (gatewayRefundedPaise === 0) return;
  if (gatewayRefundedPaise === null) {
    throw new ConflictError(
      'gateway_unanswered',
      "The payment service isn't answering, so we can't tell whether it has sent this refund. Check its dashboard first.",
    );
  }
  throw new ConflictError(
    'already_refunded',
    `The payment service has already refunded ${formatRupees(gatewayRefundedPaise)} of this money. Don't return it again.`,
  );
}

/**
 * Marks allocations as returned by hand: those of recorded payments, and those that the
 * gateway rejected.
 */
export async function recordManualReturn(
  context: Context,
  session: Session,
  refundId: string,
  { expectedAmountPaise, hasCheckedDashboard, method }: ManualReturn,
): Promise<void> {
  if (!hasCheckedDashboard)
    assertNotRefundedByGateway(await sumUnrecordedRefunds(context, refundId));

  await runInTransaction(context.pool, async (transaction) => {
    const { booking } = await getRefundForUpdate(transaction, refundId);
    const amountPaise = await sumManuallyReturnablePaise(transaction, refundId);
    if (amountPaise === 0) {
      throw new ConflictError(
        'nothing_to_return',
        'Nothing on this refund is left to return by hand.',
      );
    }
    assertExpectedRefund(expectedAmountPaise, amountPaise);
    for (const { id } of await listUnsentAllocations(transaction, refundId))
      await clearProviderFailure(transaction, {
        service: 'refunds',
        callKey: id,
      });
    await markAllocationsManuallyReturned(transaction, refundId, {
      returnedBy: session.userId,
      method,
    });
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'recordManualReturn',
      description: `Refund of ${formatRupees(amountPaise)} returned by hand`,
      recordType: 'refund',
      recordId: refundId,
      bookingId: booking.id,
      after: { method, hasCheckedDashboard },
    });
    await refreshRefundStatus(
      transaction,
      booking,
      refundId,
      context.clock.now(),
    );
  });
}
