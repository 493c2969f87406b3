import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { getBookingForUpdate } from './access.ts';
import { getBooking } from './readBookings.ts';
import type { Booking, BookingStatus, StageChange } from './schemas.ts';
import { recordStage } from './stages.ts';

const NEXT_STAFF_STAGE: Partial<Record<BookingStatus, BookingStatus>> = {
  advance_paid: 'confirmed',
  fully_paid: 'confirmed',
  confirmed: 'on_trip',
  on_trip: 'completed',
};

export async function changeBookingStage(
  context: Context,
  session: Session,
  bookingId: string,
  { status, expectedStatus }: StageChange,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, bookingId);
    if (expectedStatus && expectedStatus !== booking.status) {
      throw new ConflictError(
        'stale_stage',
        'This booking has changed since you opened it. Check its stage and try again.',
      );
    }
    if (NEXT_STAFF_STAGE[booking.status] !== status) {
      throw new ConflictError(
        'invalid_stage',
        'A paid booking moves one stage at a time: confirmed, on trip, then completed.',
      );
    }
    await recordStage(transaction, booking, {
      status,
      changedAt: context.clock.now(),
      changedBy: session.userId,
    });
  });
  return getBooking(context, session, bookingId);
}
