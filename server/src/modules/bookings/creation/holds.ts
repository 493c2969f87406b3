import { min } from 'date-fns/min';
import type { Transaction } from '../../../database/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import {
  findDepartureForUpdate,
  type DepartureTerms,
} from '../../catalogue/departures/departureQueries.ts';
import {
  countFreeSeats,
  reserveSeats,
} from '../../catalogue/departures/seats.ts';
import {
  isBookingUnderClosure,
  getBookingRow,
  updateProgress,
  type BookingRow,
} from '../queries.ts';
import { publishBookingChange } from '../status/statusChanges.ts';
import {
  type CalendarDate,
  getStartOfIndiaDay,
  addCalendarDays,
  toIndiaDate,
} from '../../../utils/calendarDates.ts';
import type { HoldCounts } from './holdQueries.ts';
import { type NewBooking, insertBooking } from './insertBooking.ts';
import { isInDateRange } from '../../catalogue/departures/saleWindow.ts';

const MAX_OPEN_HOLDS = 3;
const MAX_HELD_SEATS = 10;
const MAX_ENDED_HOLDS_PER_DAY = 5;

/** Reserves the seats and stores the booking. The caller has locked `departure`. */
export async function createHold(
  transaction: Transaction,
  departure: DepartureTerms,
  booking: NewBooking,
): Promise<string> {
  await reserveSeats(transaction, departure, booking.travellers.length);
  await publishBookingChange(transaction, booking);
  return insertBooking(transaction, departure, booking);
}

/** Skips `noticeDays`, which was checked when the hold was created. */
function canReinstateOn(
  departure: DepartureTerms,
  { travellers, source }: BookingRow,
  now: Date,
): boolean {
  const { startDate, availability, isUnlisted, isActive } = departure;
  const isDateOffered = availability
    ? isInDateRange(startDate, availability)
    : source !== 'app';
  return (
    isActive &&
    startDate > toIndiaDate(now) &&
    (!isUnlisted || isDateOffered) &&
    countFreeSeats(departure) >= travellers
  );
}

/**
 * Reserves the seats of an expired booking again, for a late advance. Returns `booking`
 * unchanged when too few seats are free, sales have closed, or a closure affects its own days.
 */
export async function reinstateHold(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<BookingRow> {
  const departure = await findDepartureForUpdate(
    transaction,
    booking.departureId,
    now,
  );
  if (!departure || !canReinstateOn(departure, booking, now)) return booking;
  if (await isBookingUnderClosure(transaction, booking.id)) return booking;

  await reserveSeats(transaction, departure, booking.travellers);
  // `updateProgress` writes no status history; the caller records the paid status in this
  // transaction.
  await updateProgress(transaction, booking.id, 'booked');
  return getBookingRow(transaction, booking.id);
}

/** Caps a hold's end at the end of the trip's start date. */
export function limitHoldEnd(
  holdExpiresAt: Date,
  startDate: CalendarDate,
): Date {
  return min([
    holdExpiresAt,
    getStartOfIndiaDay(addCalendarDays(startDate, 1)),
  ]);
}

/**
 * True for an unpaid hold that a traveller created. Its cancellation has no fee, like its
 * expiry.
 */
export function isTravellerHold({
  source,
  holdExpiresAt,
}: BookingRow): boolean {
  return source !== 'staff' && holdExpiresAt !== null;
}

/** True from `holdExpiresAt` on, also before the scheduled task expires the booking. */
export function hasHoldEnded(
  { holdExpiresAt }: BookingRow,
  now: Date,
): boolean {
  return holdExpiresAt !== null && holdExpiresAt <= now;
}

/** Stops one account from blocking a departure. Read `counts` under the user's lock. */
export function assertWithinHoldLimits(
  counts: HoldCounts,
  seatCount: number,
): void {
  if (counts.openCount >= MAX_OPEN_HOLDS) {
    throw new ConflictError('too_many_holds', (t) =>
      t('bookings.openHoldLimit', { limit: MAX_OPEN_HOLDS }),
    );
  }
  if (counts.heldSeatCount + seatCount > MAX_HELD_SEATS) {
    throw new ConflictError('too_many_holds', (t) =>
      t('bookings.heldSeatLimit', { limit: MAX_HELD_SEATS }),
    );
  }
  if (counts.endedUnpaidCount >= MAX_ENDED_HOLDS_PER_DAY) {
    throw new ConflictError('too_many_holds', (t) =>
      t('bookings.endedHoldLimit', { limit: MAX_ENDED_HOLDS_PER_DAY }),
    );
  }
}
