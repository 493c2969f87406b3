import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { hasHoldEnded } from '../bookings/holds.ts';
import { listEndedHolds } from '../bookings/queries.ts';
import { closeBooking, refundIncompleteAdvance } from './closeBooking.ts';

export async function expireHolds({ pool, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const { id } of await listEndedHolds(pool, now)) {
    await runInTransaction(pool, async (transaction) => {
      const booking = await getBookingForUpdate(transaction, id);
      // A payment or another process can have changed it since the list was read.
      if (!hasHoldEnded(booking, now)) return;
      await closeBooking(transaction, booking, {
        status: 'expired',
        changedAt: now,
      });
      await refundIncompleteAdvance(transaction, booking, now);
    });
  }
}
