import { randomUUID } from 'node:crypto';
import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import type { Capture } from '../../../integrations/payments/paymentGateway.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import {
  getPayment,
  isCaptureRecorded,
  insertPayment,
  updateNextCheckTime,
  type PaymentRow,
} from '../queries.ts';
import { createAutomaticRefund } from '../refunds/issueRefund.ts';
import { receivePayment } from './receivePayment.ts';

/** Returns `payment` with the amount and method that the gateway really captured. */
export function addCapture(payment: PaymentRow, capture: Capture): PaymentRow {
  return {
    ...payment,
    captureRef: capture.captureRef,
    amountPaise: capture.amountPaise,
    settledMethod: capture.method,
    emiMonths: capture.emiMonths ?? null,
  };
}

/**
 * Records each further capture of a settled payment's order as a payment of its own,
 * and refunds it. `captures` is oldest first.
 */
export async function refundDuplicateCaptures(
  { pool, clock }: Context,
  paymentId: string,
  captures: Capture[],
): Promise<void> {
  const payment = await getPayment(pool, paymentId);
  const settledCaptureRef = payment.captureRef ?? captures[0]?.captureRef;
  await runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    const booking = await getBookingForUpdate(transaction, payment.bookingId);
    for (const capture of captures) {
      if (capture.captureRef === settledCaptureRef) continue;
      if (await isCaptureRecorded(transaction, capture.captureRef)) continue;

      const duplicate = await insertPayment(transaction, {
        ...payment,
        id: randomUUID(),
        providerRef: capture.captureRef,
        checkoutToken: generateSecretToken(),
        walletDebitPaise: 0,
      });
      await receivePayment(transaction, addCapture(duplicate, capture), now);
      // Only an order can be verified, and `duplicate` has none of its own.
      await updateNextCheckTime(transaction, duplicate.id, null);
      await createAutomaticRefund(transaction, booking, {
        reason: 'surplus',
        amountPaise: capture.amountPaise,
        paymentId: duplicate.id,
        now,
      });
    }
  });
}
