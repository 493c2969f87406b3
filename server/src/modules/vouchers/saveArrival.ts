import { isEqual } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { assertBookingAccess, isClaimant } from '../bookings/access.ts';
import { findBookingForUpdate } from '../bookings/queries.ts';
import { notifyStaff } from '../notifications/sendPush.ts';
import { replaceArrival } from './queries.ts';
import { getVoucherRow } from './readVouchers.ts';
import type { Arrival } from './schemas.ts';
import { mergeVoucherDetails } from './voucherDetails.ts';

/** For the booking's owner or staff. Null removes the arrival. */
export function saveArrival(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  arrival: Arrival | null,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    assertBookingAccess(
      await findBookingForUpdate(transaction, bookingId),
      session,
    );
    const row = await getVoucherRow(transaction, bookingId);
    if (['completed', 'cancelled', 'expired'].includes(row.progress))
      throw new ConflictError('booking_ended', (t) =>
        t('vouchers.arrivalClosed'),
      );
    if (isEqual(row.arrival, arrival)) return;

    await replaceArrival(transaction, bookingId, arrival, {
      isFromClaimant: isClaimant(row, session),
    });
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: arrival ? 'saveArrival' : 'deleteArrival',
      description: arrival ? 'Arrival saved' : 'Arrival removed',
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
      before: { arrival: row.arrival },
      after: { arrival },
    });
    await publishInvalidation(
      transaction,
      { userId: row.userId, staff: true },
      ['Vouchers', 'Reservations', 'Bookings'],
    );
    // Staff must resend the driver's duty, which contains the previous arrival.
    if (session.role === 'staff' || !mergeVoucherDetails(row).driver) return;
    await notifyStaff(transaction, {
      title: 'Arrival changed',
      body: `The traveller changed the arrival on ${row.code}, ${row.packageTitle}. Send the driver the duty again.`,
      path: `staff/bookings/${bookingId}`,
    });
  });
}
