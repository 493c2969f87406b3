import { randomUUID } from 'node:crypto';
import type { Context, Session } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { formatRupees } from '../../utils/money.ts';
import { generateSecretToken } from '../../utils/randomCodes.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { getBooking } from '../bookings/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import {
  assertExpectedPaidAmount,
  assertPayable,
  getCurrentPurpose,
} from './amountDue.ts';
import { applyPayment } from './applyPayment.ts';
import { insertPayment } from './queries.ts';
import type { RecordedPayment } from './schemas.ts';

interface RecordPaymentInput extends RecordedPayment {
  bookingId: string;
}

/** Records cash, a bank transfer or a direct UPI payment that staff received. */
export async function recordPayment(
  context: Context,
  session: Session,
  input: RecordPaymentInput,
): Promise<Booking> {
  await createOnce(context, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(transaction, input.bookingId);
    assertExpectedPaidAmount(booking, input.expectedPaidPaise);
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
