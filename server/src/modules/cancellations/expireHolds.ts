import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { isClosed } from '../../shared/bookingStatuses.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { listEndedHolds } from '../bookings/creation/holdQueries.ts';
import { hasHoldEnded } from '../bookings/creation/holds.ts';
import { closeBooking, refundIncompleteAdvance } from './closeBooking.ts';

/** Locks the booking, and expires it if its hold has ended. */
export async function expireEndedHold(
  transaction: Transaction,
  bookingId: string,
  now: Date,
): Promise<void> {
  const booking = await getBookingForUpdate(transaction, bookingId);
  // A payment or another process can have changed `booking` since the list was read.
  if (isClosed(booking) || !hasHoldEnded(booking, now)) return;
  await closeBooking(transaction, booking, {
    status: 'expired',
    changedAt: now,
  });
  await refundIncompleteAdvance(transaction, booking, now);
}

export async function expireHolds(context: Context): Promise<void> {
  const now = context.clock.now();
  for (const { id } of await listEndedHolds(context.pool, now)) {
    try {
      await runInTransaction(context.pool, (transaction) =>
        expireEndedHold(transaction, id, now),
      );
    } catch (error) {
      // The oldest hold is first in every sweep, so a rethrow would block all later ones.
      context.logger.error({ err: error, bookingId: id }, 'Hold expiry failed');
    }
  }
}
