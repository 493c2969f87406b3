import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { recordBookingChange } from '../bookings/changeQueries.ts';
import { findBookingForUpdate, type BookingRow } from '../bookings/queries.ts';
import { getBooking } from '../bookings/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { publishBookingChange } from '../bookings/stages.ts';
import { findDeparture } from '../catalogue/departureQueries.ts';
import type { Departure } from '../catalogue/schemas.ts';
import {
  assertOnSale,
  releaseSeats,
  reserveSeats,
} from '../catalogue/seats.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { deleteVoucherOverride } from '../vouchers/queries.ts';
import { lockDepartures, updateBookingSchedule } from './queries.ts';
import {
  calculateBalanceDueDate,
  getRescheduleTerms,
} from './rescheduleTerms.ts';

/** Keeps the booking's amounts and stage. A repeated request changes nothing. */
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
    const { minimumFeePct, onSaleAt } = await getRescheduleTerms(
      transaction,
      session,
      booking,
      now,
    );
    const target = await moveSeats(transaction, booking, departureId, onSaleAt);
    await updateBookingSchedule(transaction, bookingId, {
      departureId,
      balanceDueDate: calculateBalanceDueDate(booking, target, now),
      minimumFeePct,
    });
    await deleteVoucherOverride(transaction, bookingId);

    const targetDate = formatCalendarDate(target.startDate);
    await recordBookingChange(transaction, {
      bookingId,
      description: `Moved from ${formatCalendarDate(booking.startDate)} to ${targetDate}`,
      changedBy: session.userId,
      changedAt: now,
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

async function moveSeats(
  transaction: Transaction,
  booking: BookingRow,
  targetId: string,
  onSaleAt: Date,
): Promise<Departure> {
  await lockDepartures(transaction, [booking.departureId, targetId]);
  const target = await findDeparture(transaction, targetId, onSaleAt);
  if (!target) throw new NotFoundError('departure');
  if (target.packageId !== booking.packageId) {
    throw new ConflictError(
      'different_package',
      'A booking can move only to another date of the same trip.',
    );
  }
  assertOnSale(target);
  await reserveSeats(transaction, target, booking.travellers);
  await releaseSeats(transaction, booking.departureId, booking.travellers);
  return target;
}
