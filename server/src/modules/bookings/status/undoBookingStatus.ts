import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import { getBookingForUpdate } from '../access.ts';
import { getBooking } from '../reading/readBookings.ts';
import type { Booking } from '../schemas.ts';
import type { StatusUndo } from '../staffSchemas.ts';
import { assertExpectedStatus, getPreviousProgress } from './statusRules.ts';
import { changeProgress } from './statusChanges.ts';
import { hasReview } from './statusQueries.ts';
import { auditStatusChange } from './auditStatusChange.ts';
import { toActor } from '../../audit/recordAuditEvent.ts';

export async function undoBookingStatus(
  context: Context,
  session: Session,
  bookingId: string,
  { expectedStatus, reason }: StatusUndo,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, bookingId);
    assertExpectedStatus(booking, expectedStatus);
    const progress = getPreviousProgress(booking);
    if (!progress) {
      throw new ConflictError(
        'nothing_to_undo',
        'Only a move to confirmed, on trip or completed can be undone.',
      );
    }
    if (await hasReview(transaction, bookingId)) {
      throw new ConflictError(
        'already_reviewed',
        'The traveller has reviewed this trip, so it stays completed.',
      );
    }

    const { status } = await changeProgress(transaction, booking, progress, {
      reason,
      changedBy: session.userId,
      changedAt: context.clock.now(),
    });
    await auditStatusChange(
      transaction,
      toActor(session, context.clock.now()),
      {
        action: 'undoBookingStatus',
        description: 'Stage change undone',
        previous: booking,
        after: { status, reason },
      },
    );
  });
  return getBooking(context, session, bookingId);
}
