import { randomUUID } from 'node:crypto';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { formatRupees } from '../../utils/money.ts';
import { generateSecretToken } from '../../utils/randomCodes.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { getBooking } from '../bookings/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { assertPayable, getCurrentPurpose } from './amountDue.ts';
import { applyPayment } from './applyPayment.ts';
import { findRepeatedPayment } from './attempts.ts';
import { insertPayment } from './queries.ts';
import type { RecordedPayment } from './schemas.ts';

interface RecordPaymentInput extends RecordedPayment {
  bookingId: string;
  idempotencyKey?: string;
}

/** Records cash, a bank transfer or a direct UPI payment that staff received. */
export async function recordPayment(
  context: Context,
  session: Session,
  input: RecordPaymentInput,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(transaction, input.bookingId);
    const earlierPayment = await findRepeatedPayment(transaction, input);
    if (earlierPayment?.amountPaise === input.amountPaise) return;
    if (earlierPayment) {
      throw new ConflictError(
        'idempotency_key_reused',
        `This request already recorded ${formatRupees(earlierPayment.amountPaise)}.`,
      );
    }

    assertPayable(booking, now);
    if (input.amountPaise > booking.duePaise) {
      const message = `Only ${formatRupees(booking.duePaise)} is due.`;
      throw new ConflictError('more_than_due', message, {
        amountPaise: message,
      });
    }

    const id = randomUUID();
    const payment = await insertPayment(transaction, {
      ...input,
      id,
      purpose: getCurrentPurpose(booking),
      splitShareId: null,
      payerName: booking.leadName,
      walletDebitPaise: 0,
      emiMonths: null,
      providerRef: `recorded_${id}`,
      checkoutToken: generateSecretToken(),
      idempotencyKey: input.idempotencyKey ?? null,
      createdBy: session.userId,
      createdAt: now,
    });
    await applyPayment(
      transaction,
      booking,
      { ...payment, settledMethod: input.method },
      now,
    );
  });
  return getBooking(context, session, input.bookingId);
}
