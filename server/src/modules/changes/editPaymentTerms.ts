import { isEqual, pick } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import {
  type FieldSummaries,
  assertNoEditConflict,
} from '../../http/editConflicts.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { isDueOnArrival } from '../../shared/paymentTerms.ts';
import { formatRupees } from '../../shared/rupees.ts';
import { formatCalendarDate, toIndiaDate } from '../../utils/calendarDates.ts';
import { toActor, recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { parseAgreedTerms } from '../bookings/paymentTerms/planPaymentTerms.ts';
import { updatePaymentTerms } from '../bookings/paymentTerms/queries.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import type { PaymentSchedule } from '../catalogue/pricing.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { applyNewTerms } from '../payments/settlement/applyNewTerms.ts';
import type { PaymentTermsChanges } from './schemas.ts';
import { assertChangeable } from '../bookings/status/changeRules.ts';
import { renderText, type LocalizedText } from '../../i18n/i18n.ts';

function summarizeTerms(
  stored: PaymentSchedule,
): FieldSummaries<PaymentTermsChanges> {
  return {
    advancePaise: ['Advance', formatRupees(stored.advancePaise)],
    balanceDueDate: ['Balance due', formatCalendarDate(stored.balanceDueDate)],
  };
}

/**
 * Rejects an advance above `paidPaise`, which would revert a paid status and remove the
 * voucher.
 */
function assertAdvanceStaysPaid(
  booking: BookingRow,
  advancePaise: number,
): void {
  if (
    booking.status === 'pending_payment' ||
    advancePaise <= Math.max(booking.paidPaise, booking.advancePaise)
  )
    return;
  const message = `The advance is already paid, so it can't be more than ${formatRupees(booking.paidPaise)}. To collect more sooner, set an earlier due date.`;
  throw new ConflictError('advance_paid', message, { advancePaise: message });
}

function describeTerms(booking: BookingRow): LocalizedText {
  const advance = formatRupees(booking.advancePaise);
  return isDueOnArrival(booking)
    ? (t) => t('changes.termsOnArrival', { advance })
    : (t, locale) =>
        t('changes.termsByDate', {
          advance,
          date: formatCalendarDate(booking.balanceDueDate, locale),
        });
}

/** A repeated request changes nothing. */
export async function editPaymentTerms(
  context: Context,
  session: Session,
  bookingId: string,
  { expected, ...fields }: PaymentTermsChanges,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const actor = toActor(session, context.clock.now());
    const previous = await getBookingForUpdate(transaction, bookingId);
    assertChangeable(previous, actor.now);
    const before = pick(previous, ['advancePaise', 'balanceDueDate']);
    const after = { ...before, ...fields };
    if (isEqual(before, after)) return;

    // An unchanged due date can be in the past.
    const balanceDueDate =
      after.balanceDueDate === before.balanceDueDate
        ? undefined
        : after.balanceDueDate;
    const agreedTerms = parseAgreedTerms(
      previous,
      { ...fields, balanceDueDate },
      toIndiaDate(actor.now),
    );
    assertAdvanceStaysPaid(previous, after.advancePaise);
    assertNoEditConflict(before, after, expected, summarizeTerms);
    await updatePaymentTerms(transaction, bookingId, {
      ...after,
      ...agreedTerms,
    });
    const booking = await applyNewTerms(transaction, previous, {
      changedBy: actor.userId,
      changedAt: actor.now,
    });

    await recordAuditEvent(transaction, actor, {
      action: 'editPaymentTerms',
      description: `Payment terms changed. ${renderText(describeTerms(booking), 'en')}`,
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
      before,
      after,
    });
    await publishInvalidation(
      transaction,
      { userId: booking.userId, staff: true },
      ['Bookings', 'Vouchers'],
    );
    await notifyUser(transaction, booking.userId, {
      title: (t) => t('changes.termsPushTitle'),
      body: describeTerms(booking),
      path: `bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}
