import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import {
  findBookingForUpdate,
  getBookingRow,
  type BookingRow,
} from '../bookings/queries.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { publishBookingChange } from '../bookings/status/statusChanges.ts';
import type { Departure } from '../catalogue/schemas.ts';
import { releaseSeats, reserveSeats } from '../catalogue/departures/seats.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { failOpenAttempts } from '../payments/attempts/attempts.ts';
import { expireOpenShares } from '../payments/links/queries.ts';
import { recordPaidStatus } from '../payments/settlement/recordPaidStatus.ts';
import { listWalletOwnersForUpdate } from '../rewards/queries.ts';
import {
  deletePreviousSchedule,
  insertPreviousSchedule,
  lockDepartures,
  updateBookingSchedule,
} from './queries.ts';
import { getRescheduleTerms, planMove } from './rescheduleTerms.ts';
import { getChosenDeparture } from '../catalogue/departures/chosenDeparture.ts';

/** Keeps the booking's total and payments. A repeated request changes nothing. */
export async function rescheduleBooking(
  context: Context,
  session: Session,
  bookingId: string,
  departureId: string,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingAccess(booking, session);
    if (booking.departureId === departureId) return;

    const now = context.clock.now();
    const terms = await getRescheduleTerms(transaction, session, booking, now);
    const target = await moveSeats(
      transaction,
      booking,
      departureId,
      terms.onSaleAt,
    );
    const move = planMove(booking, target, terms, now);
    await updateBookingSchedule(transaction, bookingId, move);
    await deletePreviousSchedule(transaction, bookingId);
    if (!move.isUndo) await insertPreviousSchedule(transaction, booking);
    if (move.advancePaise !== booking.advancePaise)
      await applyNewAdvance(transaction, booking, now);

    const targetDate = formatCalendarDate(target.startDate);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'rescheduleBooking',
      description: `${move.isUndo ? 'Moved back' : 'Moved'} from ${formatCalendarDate(booking.startDate)} to ${targetDate}`,
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
      before: booking,
      after: await getBookingRow(transaction, bookingId),
    });
    await publishBookingChange(transaction, booking);
    await notifyUser(transaction, booking.userId, {
      title: 'Your trip has new dates',
      body: `${booking.packageTitle} now starts on ${targetDate}.`,
      path: `bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}

/** Open shares and attempts are for the old advance, and the money paid can cover the new one. */
async function applyNewAdvance(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  await listWalletOwnersForUpdate(transaction, booking.userId);
  await expireOpenShares(transaction, booking.id);
  await failOpenAttempts(transaction, booking, now);
  await recordPaidStatus(transaction, booking, { changedAt: now });
}

async function moveSeats(
  transaction: Transaction,
  booking: BookingRow,
  targetId: string,
  onSaleAt: Date,
): Promise<Departure> {
  await lockDepartures(transaction, [booking.departureId, targetId]);
  const target = await getChosenDeparture(
    transaction,
    { departureId: targetId },
    { isStaff: false, now: onSaleAt },
  );
  if (target.packageId !== booking.packageId) {
    throw new ConflictError(
      'different_package',
      'A booking can move only to another date of the same trip.',
    );
  }
  await reserveSeats(transaction, target, booking.travellers);
  await releaseSeats(transaction, booking.departureId, booking.travellers);
  return target;
}
