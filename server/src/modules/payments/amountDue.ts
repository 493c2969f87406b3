import { ConflictError, InvalidInputError } from '../../http/errors.ts';
import { findPartError, canPayInParts } from '../../shared/paymentTerms.ts';
import { formatRupees } from '../../utils/money.ts';
import { hasHoldEnded } from '../bookings/creation/holds.ts';
import type { PaymentPurpose } from '../bookings/money/paymentSchemas.ts';
import type { BookingRow } from '../bookings/queries.ts';
import type { PartLink, SplitShareRow } from './links/queries.ts';
import { MIN_CHARGE_PAISE } from './paymentRules.ts';
import { type LocalizedText } from '../../i18n/i18n.ts';

export interface AmountDue {
  purpose: PaymentPurpose;
  duePaise: number;
}

export function getCurrentPurpose(booking: BookingRow): PaymentPurpose {
  return booking.status === 'pending_payment' ? 'advance' : 'balance';
}

/** The unpaid part of the advance, of one share of it, or of the balance. */
export function calculateUnpaidPaise(
  booking: BookingRow,
  purpose: PaymentPurpose,
  share?: SplitShareRow,
): number {
  if (purpose === 'balance') return booking.duePaise;
  if (booking.status !== 'pending_payment') return 0;

  const unpaidAdvancePaise = booking.advancePaise - booking.paidPaise;
  if (!share) return unpaidAdvancePaise;
  return share.status === 'open'
    ? Math.min(share.amountPaise, unpaidAdvancePaise)
    : 0;
}

export function assertPayable(booking: BookingRow, now: Date): void {
  if (booking.status === 'cancelled') {
    throw new ConflictError('booking_cancelled', (t) =>
      t('payments.bookingCancelled'),
    );
  }
  if (hasHoldEnded(booking, now)) {
    throw new ConflictError('hold_expired', (t) => t('payments.holdEnded'));
  }
  if (booking.duePaise === 0) {
    throw new ConflictError('nothing_due', (t) => t('payments.fullyPaid'));
  }
}

/**
 * Returns the `AmountDue` of a payment that starts now. Throws a `ConflictError` when
 * nothing can be paid.
 */
export function getAmountDue(
  booking: BookingRow,
  now: Date,
  share?: SplitShareRow,
): AmountDue {
  assertPayable(booking, now);
  const purpose = share ? 'advance' : getCurrentPurpose(booking);
  const unpaidPaise = calculateUnpaidPaise(booking, purpose, share);
  if (unpaidPaise === 0) {
    throw new ConflictError('nothing_due', (t) => t('payments.shareClosed'));
  }
  return { purpose, duePaise: Math.max(unpaidPaise, MIN_CHARGE_PAISE) };
}

export function assertValidPart(partPaise: number, duePaise: number): void {
  if (!findPartError(partPaise, duePaise)) return;
  const message: LocalizedText = (_t, locale) =>
    findPartError(partPaise, duePaise, locale) ?? '';
  if (partPaise < duePaise)
    throw new InvalidInputError({ amountPaise: message });
  throw new ConflictError('more_than_due', message, { amountPaise: message });
}

/** Narrows `amountDue` to the part that the traveller chose, if any. */
export function selectPart(
  amountDue: AmountDue,
  partPaise: number | undefined,
): AmountDue {
  if (partPaise === undefined || partPaise === amountDue.duePaise)
    return amountDue;
  if (amountDue.purpose === 'advance' && !canPayInParts(amountDue)) {
    const message: LocalizedText = (t) =>
      t('payments.advanceIndivisible', {
        amount: formatRupees(amountDue.duePaise),
      });
    throw new ConflictError('part_not_allowed', message, {
      amountPaise: message,
    });
  }
  assertValidPart(partPaise, amountDue.duePaise);
  return { ...amountDue, duePaise: partPaise };
}

/** Staff chose the amount of `link`, so it can be less or more than an unpaid advance. */
export function getLinkAmountDue(
  booking: BookingRow,
  now: Date,
  link: PartLink,
): AmountDue {
  const amountDue = getAmountDue(booking, now);
  if (link.isPaid)
    throw new ConflictError('nothing_due', (t) => t('payments.linkPaid'));
  const duePaise = Math.min(link.amountPaise, booking.duePaise);
  return {
    purpose: duePaise > amountDue.duePaise ? 'balance' : amountDue.purpose,
    duePaise,
  };
}

export function assertExpectedPaidAmount(
  { paidPaise }: BookingRow,
  expectedPaidPaise: number | undefined,
): void {
  if (expectedPaidPaise === undefined || expectedPaidPaise === paidPaise)
    return;
  throw new ConflictError(
    'amount_changed',
    `The amount paid on this booking has just changed to ${formatRupees(paidPaise)}. Check its payments before you go on.`,
  );
}
