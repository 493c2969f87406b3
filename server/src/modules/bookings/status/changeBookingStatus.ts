import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import { getBookingForUpdate } from '../access.ts';
import { getBooking } from '../reading/readBookings.ts';
import type { Booking, StatusChangeRequest } from '../schemas.ts';
import { assertExpectedStatus, getNextProgress } from './statusRules.ts';
import { changeProgress } from './statusChanges.ts';
import { auditStatusChange } from './auditStatusChange.ts';
import { toActor } from '../../audit/recordAuditEvent.ts';

export async function changeBookingStatus(
  context: Context,
  session: Session,
  bookingId: string,
  { status, expectedStatus }: StatusChangeRequest,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, bookingId);
    assertExpectedStatus(booking, expectedStatus);
    const nextProgress = getNextProgress(booking);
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
    await auditStatusChange(
      transaction,
      toActor(session, context.clock.now()),
      {
        action: 'changeBookingStatus',
        description: 'Stage changed',
        previous: booking,
        after: { status },
      },
    );
  });
  return getBooking(context, session, bookingId);
}
