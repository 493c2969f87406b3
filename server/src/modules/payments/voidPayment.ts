import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { formatRupees } from '../../utils/money.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import {
  addPaidAmount,
  type BookingRow,
  type StageEntry,
} from '../bookings/queries.ts';
import { getBooking } from '../bookings/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { getStageAfterVoid } from '../bookings/stageRules.ts';
import { publishBookingChange, publishStage } from '../bookings/stages.ts';
import {
  clearHoldDeadline,
  revertPaidStages,
} from '../bookings/undoQueries.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { withdrawReferral } from '../rewards/withdrawReferral.ts';
import { isRecordedMethod } from './paymentRules.ts';
import {
  findPayment,
  getPaymentForUpdate,
  type PaymentRow,
} from './queries.ts';
import { reduceRequestedRefund } from './refunds/reduceRequestedRefund.ts';
import type { PaymentVoid } from './schemas.ts';
import { listVoidablePayments, markPaymentVoided } from './voidQueries.ts';

/**
 * Takes back a payment that staff recorded by mistake. A repeat changes nothing. An
 * open attempt stays open, because a void only increases what is due.
 */
export async function voidPayment(
  context: Context,
  session: Session,
  paymentId: string,
  { reason }: PaymentVoid,
): Promise<Booking> {
  const bookingId = (await findPayment(context.pool, paymentId))?.bookingId;
  if (!bookingId) throw new NotFoundError('payment');

  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(transaction, bookingId);
    const payment = await getPaymentForUpdate(transaction, paymentId);
    if (payment.status === 'voided') return;
    await assertVoidable(transaction, payment);
    const status = getStageAfterVoid(booking, payment.amountPaise);
    if (!status) {
      throw new ConflictError(
        'trip_started',
        'A trip that has started needs its advance. Record the right payment first, or undo the stage.',
      );
    }

    await markPaymentVoided(transaction, paymentId, {
      voidedBy: session.userId,
      voidedAt: now,
      reason,
    });
    const { paidPaise } = await addPaidAmount(
      transaction,
      bookingId,
      -payment.amountPaise,
    );
    await applyStage(transaction, booking, {
      status,
      changedBy: session.userId,
      changedAt: now,
    });
    if (status === 'cancelled')
      await reduceRequestedRefund(
        transaction,
        { ...booking, paidPaise },
        payment.amountPaise,
        now,
      );
    if (paidPaise < booking.advancePaise)
      await withdrawReferral(transaction, booking, paymentId, now);

    await publishBookingChange(transaction, booking);
    await notifyUser(transaction, booking.userId, {
      title: 'Payment record corrected',
      body: `We removed ${formatRupees(payment.amountPaise)} that we had recorded by mistake for ${booking.packageTitle}.`,
      path: `bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}

async function assertVoidable(
  transaction: Transaction,
  payment: PaymentRow,
): Promise<void> {
  if (!isRecordedMethod(payment.method)) {
    throw new ConflictError(
      'not_recorded',
      'Only a payment that staff recorded can be voided.',
    );
  }
  const voidablePayments = await listVoidablePayments(
    transaction,
    payment.bookingId,
  );
  if (voidablePayments.some(({ id }) => id === payment.id)) return;
  throw new ConflictError(
    'payment_refunded',
    "A refund already returns money from this payment, so it can't be voided.",
  );
}

async function applyStage(
  transaction: Transaction,
  booking: BookingRow,
  entry: StageEntry,
): Promise<void> {
  // The deadline has usually passed, and the next sweep would release the seats.
  if (entry.status === 'pending_payment')
    await clearHoldDeadline(transaction, booking.id);
  if (entry.status === booking.status) return;
  await revertPaidStages(transaction, booking.id, entry);
  await publishStage(transaction, booking, entry.status);
}
