import type { Transaction } from '../../../database/transaction.ts';
import { isClosed } from '../../../shared/bookingStatuses.ts';
import { clearHoldEnd } from '../../bookings/creation/holdQueries.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { recordStatusChange } from '../../bookings/status/statusChanges.ts';
import type { StatusChange } from '../../bookings/status/statusQueries.ts';
import { markEnquiryWon } from '../../enquiries/markEnquiryWon.ts';
import { awardReferral } from '../../rewards/awardReferral.ts';
import { failOpenAttempts } from '../attempts/attempts.ts';
import { expireOpenShares } from '../links/queries.ts';

/**
 * Call after a change to the amounts of `previous`. A complete advance ends the hold,
 * its open shares and its attempts, and earns the referral rewards.
 */
export async function recordPaidStatus(
  transaction: Transaction,
  previous: BookingRow,
  change: StatusChange,
): Promise<BookingRow> {
  const booking = await recordStatusChange(transaction, previous, change);
  if (isClosed(booking)) return booking;

  const isAdvancePaid = booking.status !== 'pending_payment';
  const isStaffHoldPartlyPaid =
    booking.source === 'staff' && booking.paidPaise > 0;
  if (booking.holdExpiresAt && (isAdvancePaid || isStaffHoldPartlyPaid))
    await clearHoldEnd(transaction, booking.id);

  if (isAdvancePaid && previous.status === 'pending_payment') {
    await expireOpenShares(transaction, booking.id);
    await failOpenAttempts(transaction, booking, change.changedAt);
    await awardReferral(transaction, booking, change.changedAt);
    await markEnquiryWon(transaction, booking, change.changedAt);
  }
  return booking;
}
