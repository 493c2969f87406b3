import type { Transaction } from '../../database/transaction.ts';
import { type BookingRow } from '../bookings/queries.ts';
import { changeProgress } from '../bookings/status/statusChanges.ts';
import type { StatusChange } from '../bookings/status/statusQueries.ts';
import { releaseSeats } from '../catalogue/departures/seats.ts';
import { expireOpenShares } from '../payments/links/queries.ts';
import { createAutomaticRefund } from '../payments/refunds/issueRefund.ts';
import { reverseRewards } from '../payments/refunds/rewardReversals.ts';

/** Ends a locked, live booking and releases its seats. */
export async function closeBooking(
  transaction: Transaction,
  booking: BookingRow,
  { status, ...change }: StatusChange & { status: 'cancelled' | 'expired' },
): Promise<void> {
  await changeProgress(transaction, booking, status, change);
  await releaseSeats(transaction, booking.departureId, booking.travellers);
  await expireOpenShares(transaction, booking.id);
}

/** Refunds every payment of a hold whose paid amount never reached its advance. */
export async function refundIncompleteAdvance(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  const amountPaise = booking.paidPaise;
  if (amountPaise === 0) return;

  const reason = 'incomplete_advance';
  await reverseRewards(
    transaction,
    booking,
    { reason, amountPaise, rewardDeductionPaise: 0 },
    now,
  );
  await createAutomaticRefund(transaction, booking, {
    reason,
    amountPaise,
    now,
  });
}
