import { uniq } from 'es-toolkit';
import {
  type Database,
  queryRows,
  sql,
  writeOneRow,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import { sumAmounts, formatRupees } from '../../../shared/rupees.ts';
import type { Actor } from '../../audit/recordAuditEvent.ts';
import { appendLedgerEntry } from '../../bookings/money/ledger.ts';
import { REFUND_OWED_CHANNEL } from '../../bookings/money/statementQueries.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { refreshRefundStatus } from './refreshRefundStatus.ts';

interface PaymentAllocation {
  id: string;
  refundId: string;
  amountPaise: number;
  isReturned: boolean;
}

function listPaymentAllocations(
  database: Database,
  paymentId: string,
): Promise<PaymentAllocation[]> {
  return queryRows(
    database,
    sql`
      SELECT id, refund_id, amount_paise, status = 'succeeded' AS is_returned
      FROM refund_allocations WHERE payment_id = ${paymentId} ORDER BY id`,
  );
}

function reduceAllocation(
  transaction: Transaction,
  allocationId: string,
  reductionPaise: number,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH allocation AS (
        UPDATE refund_allocations
        SET amount_paise = amount_paise - ${reductionPaise},
          status = CASE amount_paise WHEN ${reductionPaise} THEN 'succeeded' ELSE status END
        WHERE id = ${allocationId} RETURNING refund_id
      )
      UPDATE refunds SET amount_paise = amount_paise - ${reductionPaise}
      FROM allocation WHERE id = refund_id`,
  );
}

/** Lowers the refunds that staff have yet to return from `payment` to its corrected amount. */
export async function limitAllocations(
  transaction: Transaction,
  { userId, now }: Actor,
  booking: BookingRow,
  payment: { id: string; amountPaise: number },
): Promise<void> {
  const allocations = await listPaymentAllocations(transaction, payment.id);
  const returnedPaise = sumAmounts(
    allocations.filter(({ isReturned }) => isReturned),
  );
  if (returnedPaise > payment.amountPaise) {
    const message = `${formatRupees(returnedPaise)} of this payment has been returned, so it can't be less than that.`;
    throw new ConflictError('payment_refunded', message, {
      amountPaise: message,
    });
  }

  let excessPaise = Math.max(0, sumAmounts(allocations) - payment.amountPaise);
  for (const allocation of allocations.filter(
    ({ isReturned }) => !isReturned,
  )) {
    const reductionPaise = Math.min(excessPaise, allocation.amountPaise);
    excessPaise -= reductionPaise;
    await reduceAllocation(transaction, allocation.id, reductionPaise);
    await appendLedgerEntry(transaction, {
      bookingId: booking.id,
      kind: 'refund',
      channel: REFUND_OWED_CHANNEL,
      amountPaise: reductionPaise,
      paymentId: payment.id,
      allocationId: allocation.id,
      createdBy: userId,
      createdAt: now,
    });
  }
  for (const refundId of uniq(
    allocations.map((allocation) => allocation.refundId),
  ))
    await refreshRefundStatus(transaction, booking, refundId, now);
}
