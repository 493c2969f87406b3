import { subHours } from 'date-fns/subHours';
import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { getMonth } from '../../shared/calendarDates.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { findBooking, type BookingRow } from '../bookings/queries.ts';
import { getCalendarMonth } from '../catalogue/departures/calendarMonth.ts';
import {
  listDeparturesOnSale,
  findDeparture,
} from '../catalogue/departures/departureQueries.ts';
import { getSaleWindow } from '../catalogue/departures/saleWindow.ts';
import {
  planMove,
  getRescheduleTerms,
  type RescheduleTerms,
} from './rescheduleTerms.ts';
import type { RescheduleOptions } from './schemas.ts';

/** Staff can still move a booking to a departure during its start date. */
const STAFF_SALES_EXTENSION_HOURS = 24;

async function listTargetDepartures(
  database: Database,
  booking: BookingRow,
  terms: RescheduleTerms,
): Promise<RescheduleOptions['departures']> {
  const { isStaff, now, tripDays } = terms.sale;
  const departures = await listDeparturesOnSale(
    database,
    booking.packageId,
    isStaff ? subHours(now, STAFF_SALES_EXTENSION_HOURS) : now,
    tripDays,
  );
  return departures
    .filter(
      ({ id, seatsLeft }) =>
        id !== booking.departureId && seatsLeft >= booking.travellers,
    )
    .map((departure) => ({
      ...departure,
      ...planMove(booking, departure, terms),
    }));
}

async function getTargetCalendar(
  database: Database,
  booking: BookingRow,
  terms: RescheduleTerms,
  month = getMonth(booking.startDate),
): Promise<RescheduleOptions['calendar']> {
  const current = await findDeparture(
    database,
    booking.departureId,
    terms.sale.now,
  );
  const saleWindow = getSaleWindow(current?.availability ?? null, terms.sale);
  if (!current || !saleWindow) return null;

  const calendar = await getCalendarMonth(
    database,
    booking.packageId,
    saleWindow,
    month,
    terms.sale.tripDays,
  );
  const { previousUnlisted } = terms;
  return {
    ...calendar,
    isAnyDate: current.availability !== null,
    undoDate: previousUnlisted?.startDate ?? null,
    days: calendar.days
      .filter(({ date }) => !current.isUnlisted || date !== current.startDate)
      .map((day) => {
        const target =
          previousUnlisted?.startDate === day.date
            ? previousUnlisted
            : { startDate: day.date };
        return { ...day, ...planMove(booking, target, terms) };
      }),
  };
}

export async function getRescheduleOptions(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  month: string | undefined,
): Promise<RescheduleOptions> {
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);
  const terms = await getRescheduleTerms(pool, session, booking, clock.now());
  return {
    minimumFeePct: terms.minimumFeePct,
    departures: await listTargetDepartures(pool, booking, terms),
    calendar: await getTargetCalendar(pool, booking, terms, month),
  };
}
