import { addHours } from 'date-fns/addHours';
import { clamp } from 'es-toolkit';
import type { Transaction } from '../../../database/transaction.ts';
import { reinstateHold } from '../../bookings/creation/holds.ts';
import { type BookingRow } from '../../bookings/queries.ts';
import { publishBookingChange } from '../../bookings/status/statusChanges.ts';
import { listWalletOwnersForUpdate } from '../../rewards/queries.ts';
import { calculateCashbackPaise } from '../../rewards/rewardRules.ts';
import {
  applyWalletEntry,
  debitAvailableBalance,
} from '../../rewards/wallet.ts';
import { getUser } from '../../users/queries.ts';
import { calculateUnpaidPaise } from '../amountDue.ts';
import { failOpenAttempts } from '../attempts/attempts.ts';
import {
  findPartLink,
  findSplitShare,
  markSharePaid,
} from '../links/queries.ts';
import { hasSameTarget, isRecordedMethod } from '../paymentRules.ts';
import { type PaymentRow } from '../queries.ts';
import { createAutomaticRefund } from '../refunds/issueRefund.ts';
import { hasIncompleteAdvanceRefund } from '../refunds/queries.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { calculatePaymentSchedule } from '../../catalogue/pricing.ts';
import { isClosed } from '../../../shared/bookingStatuses.ts';
import { type ReceivedPayment, receivePayment } from './receivePayment.ts';
import { recordPaidStatus } from './recordPaidStatus.ts';
import { isSupersededHold } from '../../bookings/creation/holdQueries.ts';
import { listRefundablePayments } from '../refunds/allocationQueries.ts';
import { sumCashbackParts } from '../refunds/cashbackParts.ts';

const REINSTATEMENT_HOURS = 24;

/**
 * Records received money: the booking takes what is unpaid, and the rest is
 * refunded. `payment` is not yet settled. The caller has locked the booking, and
 * the departure of an expired one.
 */
export async function applyPayment(
  transaction: Transaction,
  lockedBooking: BookingRow,
  payment: ReceivedPayment,
  now: Date,
): Promise<void> {
  await listWalletOwnersForUpdate(transaction, lockedBooking.userId);
  const booking = (await canReinstateHold(
    transaction,
    lockedBooking,
    payment,
    now,
  ))
    ? await reinstateHold(transaction, lockedBooking, now)
    : lockedBooking;

  const unpaidPaise = await getUnpaidPaise(transaction, booking, payment);
  if (unpaidPaise > 0)
    await failCompetingAttempts(transaction, booking, payment, now);
  const walletDebitPaise = await collectWalletDebit(
    transaction,
    booking,
    payment,
    { unpaidPaise, now },
  );
  await receivePayment(transaction, { ...payment, walletDebitPaise }, now);

  const receivedPaise = payment.amountPaise + walletDebitPaise;
  const appliedPaise = Math.min(receivedPaise, unpaidPaise);
  const surplusPaise = receivedPaise - appliedPaise;
  if (appliedPaise > 0) {
    if (payment.splitShareId)
      await markSharePaid(transaction, payment.splitShareId, payment.id);
    await awardCashback(transaction, booking, payment, { surplusPaise, now });
  }
  if (surplusPaise > 0) {
    await createAutomaticRefund(transaction, booking, {
      reason: isClosed(booking) ? 'late_payment' : 'surplus',
      amountPaise: surplusPaise,
      paymentId: payment.id,
      now,
    });
  }
  await recordPaidStatus(transaction, booking, { changedAt: now });
  await publishBookingChange(transaction, booking);
}

/**
 * False for a hold that expired part-paid, because `refundIncompleteAdvance` has refunded
 * its payers.
 */
async function canReinstateHold(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
  now: Date,
): Promise<boolean> {
  const { status, holdExpiresAt, totalPaise, startDate } = booking;
  if (status !== 'expired' || !holdExpiresAt) return false;
  const { advancePaise } = calculatePaymentSchedule(
    totalPaise,
    startDate,
    toIndiaDate(now),
    booking,
  );
  return (
    now <= addHours(holdExpiresAt, REINSTATEMENT_HOURS) &&
    !payment.splitShareId &&
    payment.amountPaise >= advancePaise &&
    !(await hasIncompleteAdvanceRefund(transaction, booking.id)) &&
    !(await isSupersededHold(transaction, booking)) &&
    !(await hasOwnerRequestedDeletion(transaction, booking))
  );
}

/** Reads `ownerId`, because erasure clears `userId`. */
async function hasOwnerRequestedDeletion(
  transaction: Transaction,
  { ownerId }: BookingRow,
): Promise<boolean> {
  if (!ownerId) return false;
  const owner = await getUser(transaction, ownerId);
  return owner.deletedRequestedAt !== null;
}

async function getUnpaidPaise(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
): Promise<number> {
  // Staff can record more than the advance in one payment.
  if (isRecordedMethod(payment.method)) return booking.duePaise;
  if ((await findPartLink(transaction, payment.partLinkId))?.isPaid) return 0;
  const share = await findSplitShare(transaction, payment.splitShareId);
  return calculateUnpaidPaise(booking, payment.purpose, share);
}

/** Fails the other open attempts for the same amount, which could otherwise collect it twice. */
function failCompetingAttempts(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  return failOpenAttempts(
    transaction,
    booking,
    now,
    (attempt) => attempt.id !== payment.id && hasSameTarget(attempt, payment),
  );
}

/**
 * A failed attempt's `walletDebitPaise` went back to the wallet. This debits the least of
 * that amount, what `amountPaise` leaves of `unpaidPaise`, and the wallet balance.
 */
async function collectWalletDebit(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
  { unpaidPaise, now }: { unpaidPaise: number; now: Date },
): Promise<number> {
  if (payment.status === 'created') return payment.walletDebitPaise;
  // After an undone claim, `booking.userId` can be another account than the payer's.
  if (!booking.userId || booking.userId !== payment.createdBy) return 0;
  return debitAvailableBalance(transaction, {
    userId: booking.userId,
    amountPaise: clamp(
      unpaidPaise - payment.amountPaise,
      0,
      payment.walletDebitPaise,
    ),
    reason: 'late_redeem',
    refId: payment.id,
    bookingId: booking.id,
    createdAt: now,
  });
}

async function awardCashback(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
  { surplusPaise, now }: { surplusPaise: number; now: Date },
): Promise<void> {
  if (
    !booking.userId ||
    payment.settledMethod !== 'upi' ||
    payment.splitShareId
  )
    return;
  const payments = await listRefundablePayments(transaction, booking.id);
  const otherPayments = payments.filter(({ id }) => id !== payment.id);
  await applyWalletEntry(transaction, {
    userId: booking.userId,
    amountPaise: calculateCashbackPaise(
      Math.max(0, payment.amountPaise - surplusPaise),
      sumCashbackParts(otherPayments, payment.purpose),
    ),
    reason: 'upi_cashback',
    refId: payment.id,
    bookingId: booking.id,
    createdAt: now,
  });
}
