import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import { ConflictError, InvalidInputError } from '../../../http/errors.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { formatRupees } from '../../../utils/money.ts';
import { generateSecretToken } from '../../../utils/randomCodes.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import { getBooking } from '../../bookings/reading/readBookings.ts';
import type { Booking } from '../../bookings/schemas.ts';
import {
  assertExpectedPaidAmount,
  assertPayable,
  getCurrentPurpose,
} from '../amountDue.ts';
import { applyPayment } from '../settlement/applyPayment.ts';
import { insertPayment } from '../queries.ts';
import type { RecordedPayment } from '../schemas.ts';
import {
  type CalendarDate,
  toIndiaDate,
  formatCalendarDate,
} from '../../../utils/calendarDates.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';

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
    assertWithinMaximum(input.amountPaise, booking.duePaise);
    assertReceivedOn(booking, input.receivedOn, now);

    const id = randomUUID();
    const payment = await insertPayment(transaction, {
      ...input,
      id,
      purpose: getCurrentPurpose(booking),
      splitShareId: null,
      partLinkId: null,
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
      {
        ...payment,
        settledMethod: input.method,
        recording: {
          movedOn: input.receivedOn,
          createdBy: session.userId,
          note: input.reference,
        },
      },
      now,
    );
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'recordPayment',
      description: `Payment of ${formatRupees(input.amountPaise)} recorded`,
      recordType: 'payment',
      recordId: id,
      bookingId: booking.id,
      after: pick(input, ['method', 'receivedOn', 'reference']),
    });
  });
  return getBooking(context, session, input.bookingId);
}

export function assertWithinMaximum(
  amountPaise: number,
  maxAmountPaise: number,
): void {
  if (amountPaise <= maxAmountPaise) return;
  const message = `Only ${formatRupees(maxAmountPaise)} is due.`;
  throw new ConflictError('more_than_due', message, { amountPaise: message });
}

export function assertReceivedOn(
  booking: BookingRow,
  receivedOn: CalendarDate | undefined,
  now: Date,
): void {
  const bookedOn = toIndiaDate(booking.createdAt);
  if (!receivedOn || (receivedOn >= bookedOn && receivedOn <= toIndiaDate(now)))
    return;
  throw new InvalidInputError({
    receivedOn: `Choose a day from ${formatCalendarDate(bookedOn)}, when the booking was made, to today.`,
  });
}
