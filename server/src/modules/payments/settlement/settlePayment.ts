import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import type { Capture } from '../../../integrations/payments/paymentGateway.ts';
import { monitorProviderCall } from '../../../integrations/providerFailures.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import { publishBookingChange } from '../../bookings/status/statusChanges.ts';
import { findDepartureForUpdate } from '../../catalogue/departures/departureQueries.ts';
import { applyPayment } from './applyPayment.ts';
import { failAttempt } from '../attempts/attempts.ts';
import { refundDuplicateCaptures, addCapture } from './captures.ts';
import { isSettled } from '../paymentRules.ts';
import { getPaymentForUpdate, type PaymentRow } from '../queries.ts';

/**
 * The one settlement behind the callback, the webhook, the poll and
 * reconciliation. It trusts only the gateway's `verify`, and is idempotent.
 */
export async function settlePayment(
  context: Context,
  payment: PaymentRow,
): Promise<void> {
  await monitorProviderCall(
    context,
    { service: 'payments', callKey: payment.id },
    async () => {
      const verification = await context.paymentGateway.verify(
        payment.providerRef,
      );
      if (verification.status === 'pending') return;
      if (verification.status === 'failed')
        return failPayment(context, payment);

      const { laterCaptures = [], ...capture } = verification;
      await applyCapture(context, payment, capture);
      if (laterCaptures.length > 0)
        await refundDuplicateCaptures(context, payment.id, [
          capture,
          ...laterCaptures,
        ]);
    },
  );
}

async function applyCapture(
  context: Context,
  payment: PaymentRow,
  capture: Capture,
): Promise<void> {
  if (isSettled(payment)) return;
  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(transaction, payment.bookingId);
    if (booking.status === 'expired') {
      // Reinstatement needs the departure, which precedes the payment in the lock order.
      await findDepartureForUpdate(transaction, booking.departureId, now);
    }
    const lockedPayment = await getPaymentForUpdate(transaction, payment.id);
    if (isSettled(lockedPayment)) return;

    await applyPayment(
      transaction,
      booking,
      addCapture(lockedPayment, capture),
      now,
    );
  });
}

/**
 * Logs a failure instead of throwing, for a caller that answers a user.
 * `reconcilePayments` retries it.
 */
export async function trySettlePayment(
  context: Context,
  payment: PaymentRow,
): Promise<void> {
  if (isSettled(payment)) return;
  try {
    await settlePayment(context, payment);
  } catch (error) {
    context.logger.error(
      { err: error, paymentId: payment.id },
      'Settlement failed',
    );
  }
}

/** Does nothing unless the attempt is still open. */
export async function failPayment(
  { pool, clock }: Context,
  payment: PaymentRow,
): Promise<void> {
  if (payment.status !== 'created') return;
  await runInTransaction(pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, payment.bookingId);
    const lockedPayment = await getPaymentForUpdate(transaction, payment.id);
    if (lockedPayment.status !== 'created') return;
    await failAttempt(transaction, booking, lockedPayment, clock.now());
    await publishBookingChange(transaction, booking);
  });
}
