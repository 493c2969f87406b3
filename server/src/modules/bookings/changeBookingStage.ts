import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { getBookingForUpdate } from './access.ts';
import { getBooking } from './readBookings.ts';
import type { Booking, StageChange } from './schemas.ts';
import { assertExpectedStage, getNextStage } from './stageRules.ts';
import { changeProgress } from './stages.ts';

export async function changeBookingStage(
  context: Context,
  session: Session,
  bookingId: string,
  { status, expectedStatus }: StageChange,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, bookingId);
    assertExpectedStage(booking, expectedStatus);
    const nextProgress = getNextStage(booking);
    if (nextProgress !== status) {
      throw new ConflictError(
        'invalid_stage',
        'A paid booking moves one stage at a time: confirmed, on trip, then completed.',
      );
    }
    await changeProgress(transaction, booking, nextProgress, {
      changedAt: context.clock.now(),
      changedBy: session.userId,
    });
  });
  return getBooking(context, session, bookingId);
}
