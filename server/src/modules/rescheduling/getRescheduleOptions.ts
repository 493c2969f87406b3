import type { Context, Session } from '../../context.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { findBooking } from '../bookings/queries.ts';
import { listDeparturesOnSale } from '../catalogue/departures/departureQueries.ts';
import { getRescheduleTerms, planMove } from './rescheduleTerms.ts';
import type { RescheduleOptions } from './schemas.ts';

export async function getRescheduleOptions(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
): Promise<RescheduleOptions> {
  const now = clock.now();
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);
  const terms = await getRescheduleTerms(pool, session, booking, now);
  const departures = await listDeparturesOnSale(
    pool,
    booking.packageId,
    terms.onSaleAt,
  );
  return {
    minimumFeePct: terms.minimumFeePct,
    departures: departures
      .filter(
        ({ id, seatsLeft }) =>
          id !== booking.departureId && seatsLeft >= booking.travellers,
      )
      .map((departure) => ({
        ...departure,
        ...planMove(booking, departure, terms, now),
      })),
  };
}
