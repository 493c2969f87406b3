import type { Context, Session } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { isTravellerHold } from '../bookings/creation/holds.ts';
import { findBooking, type BookingRow } from '../bookings/queries.ts';
import { hasStartDatePassed } from '../bookings/status/statusRules.ts';
import { listBookingAdvisories } from './queries.ts';
import type { BookingAdvisories, StaffAdvisory } from './schemas.ts';
import { findStaffAdvisory } from './staffQueries.ts';

/** False for a traveller's unpaid hold, which `applyAdvisory` expires. */
export function canChooseUnderClosure(booking: BookingRow, now: Date): boolean {
  const { status } = booking;
  if (hasStartDatePassed(booking, now)) return false;
  if (status === 'pending_payment') return !isTravellerHold(booking);
  return (
    status === 'advance_paid' ||
    status === 'fully_paid' ||
    status === 'confirmed'
  );
}

export async function getBookingAdvisories(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
): Promise<BookingAdvisories> {
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);
  const advisories = await listBookingAdvisories(pool, bookingId);
  return {
    advisories,
    needsClosureChoice:
      canChooseUnderClosure(booking, clock.now()) &&
      advisories.some((advisory) => advisory.isClosure),
  };
}

export async function getStaffAdvisory(
  { pool, clock }: Context,
  advisoryId: string,
): Promise<StaffAdvisory> {
  const advisory = await findStaffAdvisory(
    pool,
    advisoryId,
    toIndiaDate(clock.now()),
  );
  if (!advisory) throw new NotFoundError('notFound.advisory');
  return advisory;
}
