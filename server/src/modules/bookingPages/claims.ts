import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { assertNoDeletionRequest } from '../bookings/creation/createBooking.ts';
import { deleteClaimantBilling } from '../bookings/invoicing/billingQueries.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { failOpenAttempts } from '../payments/attempts/attempts.ts';
import { removeUserReviews } from '../reviews/removeUserReviews.ts';
import { getUserForUpdate } from '../users/queries.ts';
import { getPageBookingId } from './getPageBookingId.ts';
import { deleteClaimRecords, updateClaimant } from './queries.ts';

function publishOwnerChange(
  transaction: Transaction,
  userId: string | null,
): Promise<void> {
  return publishInvalidation(transaction, { userId, staff: true }, [
    'Bookings',
    'Vouchers',
    'Checklists',
    'Reservations',
  ]);
}

/** Adds the booking whose page has `token` to the session's account. A repeat by that account succeeds. */
export async function claimBooking(
  context: Context,
  session: Session,
  token: string,
): Promise<Booking> {
  const { pool, clock } = context;
  const bookingId = await getPageBookingId(pool, token);
  await runInTransaction(pool, async (transaction) => {
    const booking = await getBookingForUpdate(transaction, bookingId);
    // Staff can replace the token before the lock is granted.
    await getPageBookingId(transaction, token);
    if (booking.userId === session.userId) return;
    if (booking.userId ?? booking.ownerId)
      throw new ConflictError('already_claimed', (t) =>
        t('bookingPage.alreadyClaimed'),
      );

    assertNoDeletionRequest(
      await getUserForUpdate(transaction, session.userId),
    );
    await updateClaimant(transaction, bookingId, session.userId);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'claimBooking',
      description: 'Trip added to the app',
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
    });
    await publishOwnerChange(transaction, session.userId);
  });
  return getBooking(context, session, bookingId);
}

/** Removes the locked `booking` from the account that claimed it. That account keeps its rewards until a refund reverses them. */
export async function undoClaim(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  const { id, userId } = booking;
  // An open attempt's wallet debit returns to `booking.userId`, so this precedes updateClaimant.
  await failOpenAttempts(
    transaction,
    booking,
    now,
    ({ createdBy }) => createdBy !== null,
  );
  await updateClaimant(transaction, id, null);
  await deleteClaimRecords(transaction, id);
  await deleteClaimantBilling(transaction, id);
  if (userId) await removeUserReviews(transaction, userId, id);
  await publishOwnerChange(transaction, userId);
}
