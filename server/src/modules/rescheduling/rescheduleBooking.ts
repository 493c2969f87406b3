import { compact } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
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
import {
  deletePreviousSchedule,
  insertPreviousSchedule,
  lockDepartures,
  updateBookingSchedule,
} from './queries.ts';
import {
  getRescheduleTerms,
  planMove,
  type RescheduleTerms,
} from './rescheduleTerms.ts';
import {
  assertTripOnSale,
  getChosenDepartureForUpdate,
} from '../catalogue/departures/chosenDeparture.ts';
import {
  findDeparture,
  findDepartureForUpdate,
  type DepartureTerms,
} from '../catalogue/departures/departureQueries.ts';
import type { RescheduleRequest } from './schemas.ts';
import { applyNewTerms } from '../payments/settlement/applyNewTerms.ts';

/** An unlisted departure also matches a request for its start date. */
function isRequested(
  departure: DepartureTerms | undefined,
  { departureId, startDate }: RescheduleRequest,
): boolean {
  if (!departure) return false;
  if (departureId) return !startDate && departureId === departure.id;
  return departure.isUnlisted && startDate === departure.startDate;
}

/** Keeps the booking's total and payments. A repeated request changes nothing. */
export async function rescheduleBooking(
  context: Context,
  session: Session,
  bookingId: string,
  request: RescheduleRequest,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingAccess(booking, session);
    const now = context.clock.now();
    const current = await findDeparture(transaction, booking.departureId, now);
    if (isRequested(current, request)) return;

    const terms = await getRescheduleTerms(transaction, session, booking, now);
    const target = await moveSeats(transaction, booking, request, terms);
    const move = planMove(booking, target, terms);
    await updateBookingSchedule(transaction, bookingId, {
      ...move,
      departureId: target.id,
    });
    await deletePreviousSchedule(transaction, bookingId);
    if (!move.isUndo) await insertPreviousSchedule(transaction, booking);
    if (move.advancePaise !== booking.advancePaise)
      await applyNewTerms(transaction, booking, { changedAt: now });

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
      title: (t) => t('rescheduling.pushTitle'),
      body: (t, locale) =>
        t('rescheduling.pushBody', {
          packageTitle: booking.packageTitle,
          date: formatCalendarDate(target.startDate, locale),
        }),
      path: `bookings/${bookingId}`,
    });
  });
  return getBooking(context, session, bookingId);
}

/** Locks the booking's departure and the target, in the order of their ids. */
async function getTargetForUpdate(
  transaction: Transaction,
  { departureId, packageId }: BookingRow,
  request: RescheduleRequest,
  { previousUnlisted, sale }: RescheduleTerms,
): Promise<DepartureTerms> {
  if (!previousUnlisted || !isRequested(previousUnlisted, request)) {
    await lockDepartures(
      transaction,
      compact([departureId, request.departureId]),
    );
    const choice = request.startDate ? { ...request, packageId } : request;
    return getChosenDepartureForUpdate(transaction, choice, sale);
  }
  await lockDepartures(transaction, [departureId, previousUnlisted.id]);
  const target = await findDepartureForUpdate(
    transaction,
    previousUnlisted.id,
    sale.now,
  );
  if (!target) throw new NotFoundError('notFound.departure');
  await assertTripOnSale(transaction, target, sale);
  return target;
}

async function moveSeats(
  transaction: Transaction,
  booking: BookingRow,
  request: RescheduleRequest,
  terms: RescheduleTerms,
): Promise<Departure> {
  const target = await getTargetForUpdate(transaction, booking, request, terms);
  if (target.packageId !== booking.packageId) {
    throw new ConflictError('different_package', (t) =>
      t('rescheduling.otherPackage'),
    );
  }
  await reserveSeats(transaction, target, booking.travellers);
  await releaseSeats(transaction, booking.departureId, booking.travellers);
  return target;
}
