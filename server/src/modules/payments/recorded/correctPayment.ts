import { isEqual } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import type { Database } from '../../../database/query.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { isClosed } from '../../../shared/bookingStatuses.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import {
  recordAuditEvent,
  toActor,
  type Actor,
} from '../../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../../bookings/access.ts';
import { clearHoldEnd } from '../../bookings/creation/holdQueries.ts';
import { appendLedgerEntry } from '../../bookings/money/ledger.ts';
import {
  getBookingRow,
  updateProgress,
  type BookingRow,
} from '../../bookings/queries.ts';
import { getBooking } from '../../bookings/reading/readBookings.ts';
import type { Booking } from '../../bookings/schemas.ts';
import { getProgressAfterCorrection } from '../../bookings/status/statusRules.ts';
import { publishBookingChange } from '../../bookings/status/statusChanges.ts';
import { notifyUser } from '../../notifications/sendPush.ts';
import { lockBookingWallets } from '../../rewards/queries.ts';
import { withdrawReferral } from '../../rewards/withdrawReferral.ts';
import { assertExpectedPaidAmount } from '../amountDue.ts';
import { isRecordedMethod } from '../paymentRules.ts';
import { findPayment } from '../queries.ts';
import {
  listRecordedPayments,
  updateRecordedPayment,
  type RecordedPaymentRow,
} from './recordedPaymentQueries.ts';
import { recordPaidStatus } from '../settlement/recordPaidStatus.ts';
import { assertReceivedOn, assertWithinMaximum } from './recordPayment.ts';
import { adjustRequestedRefund } from '../refunds/adjustRequestedRefund.ts';
import { limitAllocations } from '../refunds/limitAllocations.ts';
import type { PaymentCorrection } from '../schemas.ts';
import { createAutomaticRefund } from '../refunds/issueRefund.ts';

/** Replaces the ledger entry of `payment` with a reversal, dated like it, and a new entry. */
async function replaceLedgerEntry(
  transaction: Transaction,
  { userId, now }: Actor,
  { bookingId, reason }: { bookingId: string; reason: string },
  [payment, corrected]: [RecordedPaymentRow, RecordedPaymentRow],
): Promise<void> {
  const entry = {
    bookingId,
    kind: 'payment',
    paymentId: payment.id,
    createdBy: userId,
    createdAt: now,
  } as const;
  // The new entry is first, so that paid_paise stays at or above 0.
  await appendLedgerEntry(transaction, {
    ...entry,
    channel: corrected.method,
    amountPaise: corrected.amountPaise,
    movedOn: corrected.receivedOn,
    note: corrected.reference,
  });
  await appendLedgerEntry(transaction, {
    ...entry,
    channel: payment.method,
    amountPaise: -payment.amountPaise,
    movedOn: payment.receivedOn,
    reversedEntryId: payment.entryId,
    note: reason,
  });
}

/** Brings the status, the hold, a requested refund and the referral in line with `paidPaise`. */
async function applyNewPaidAmount(
  transaction: Transaction,
  { userId, now }: Actor,
  previous: BookingRow,
): Promise<void> {
  const { paidPaise } = await getBookingRow(transaction, previous.id);
  await updateProgress(
    transaction,
    previous.id,
    getProgressAfterCorrection(previous, paidPaise),
  );
  // holdExpiresAt has usually passed, and the next sweep would release the seats.
  if (!isClosed(previous) && paidPaise < previous.paidPaise)
    await clearHoldEnd(transaction, previous.id);

  const booking = await recordPaidStatus(transaction, previous, {
    changedBy: userId,
    changedAt: now,
  });
  await adjustRequestedRefund(
    transaction,
    booking,
    paidPaise - previous.paidPaise,
    now,
  );
  // An expired booking retains no money and has no requested refund, so the increase is
  // refunded at once.
  if (booking.status === 'expired' && paidPaise > 0) {
    await createAutomaticRefund(transaction, booking, {
      reason: 'incomplete_advance',
      amountPaise: paidPaise,
      now,
    });
  }
  if (paidPaise < Math.min(previous.paidPaise, booking.advancePaise))
    await withdrawReferral(transaction, booking, now);
}

function notifyTraveller(
  transaction: Transaction,
  booking: BookingRow,
  [payment, corrected]: [RecordedPaymentRow, RecordedPaymentRow],
): Promise<void> {
  const amount = formatRupees(payment.amountPaise);
  return notifyUser(transaction, booking.userId, {
    title: (t) => t('payments.correctionPushTitle'),
    body:
      corrected.amountPaise === 0
        ? (t) =>
            t('payments.voidPushBody', {
              amount,
              packageTitle: booking.packageTitle,
            })
        : (t) =>
            t('payments.correctionPushBody', {
              packageTitle: booking.packageTitle,
              oldAmount: amount,
              newAmount: formatRupees(corrected.amountPaise),
            }),
    path: `bookings/${booking.id}`,
  });
}

/**
 * Corrects a payment that staff recorded, at any status. An `amountPaise` of 0 voids it.
 * A repeated request changes nothing.
 */
export async function correctPayment(
  context: Context,
  session: Session,
  paymentId: string,
  { reason, expectedPaidPaise, ...changes }: PaymentCorrection,
): Promise<Booking> {
  const bookingId = await getRecordedPaymentBookingId(context.pool, paymentId);
  await runInTransaction(context.pool, async (transaction) => {
    const actor = toActor(session, context.clock.now());
    const booking = await getBookingForUpdate(transaction, bookingId);
    const payments = await listRecordedPayments(transaction, bookingId);
    const payment = payments.find(({ id }) => id === paymentId);
    if (!payment && changes.amountPaise === 0) return;
    if (!payment)
      throw new ConflictError(
        'payment_voided',
        'This payment has been voided.',
      );

    const corrected = { ...payment, ...changes };
    corrected.reference ||= null;
    if (isEqual(corrected, payment)) return;
    assertExpectedPaidAmount(booking, expectedPaidPaise);
    assertReceivedOn(booking, changes.receivedOn, actor.now);
    const unpaidPaise = Math.max(0, booking.totalPaise - booking.paidPaise);
    assertWithinMaximum(
      corrected.amountPaise,
      payment.amountPaise + unpaidPaise,
    );

    await lockBookingWallets(transaction, booking);
    await updateRecordedPayment(transaction, corrected);
    await limitAllocations(transaction, actor, booking, corrected);
    await replaceLedgerEntry(transaction, actor, { bookingId, reason }, [
      payment,
      corrected,
    ]);
    await applyNewPaidAmount(transaction, actor, booking);

    const isVoid = corrected.amountPaise === 0;
    await recordAuditEvent(transaction, actor, {
      action: isVoid ? 'voidPayment' : 'correctPayment',
      description: `Payment of ${formatRupees(payment.amountPaise)} ${isVoid ? 'voided' : 'corrected'}`,
      recordType: 'payment',
      recordId: paymentId,
      bookingId,
      before: payment,
      after: { ...corrected, reason },
    });
    await publishBookingChange(transaction, booking);
    if (corrected.amountPaise !== payment.amountPaise)
      await notifyTraveller(transaction, booking, [payment, corrected]);
  });
  return getBooking(context, session, bookingId);
}

async function getRecordedPaymentBookingId(
  database: Database,
  paymentId: string,
): Promise<string> {
  const payment = await findPayment(database, paymentId);
  if (!payment) throw new NotFoundError('notFound.payment');
  if (isRecordedMethod(payment.method)) return payment.bookingId;
  throw new ConflictError(
    'not_recorded',
    'Only a payment that staff recorded can be voided or corrected.',
  );
}
