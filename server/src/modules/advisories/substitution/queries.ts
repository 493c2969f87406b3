import {
  queryRows,
  sql,
  writeRows,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { leadName } from '../../bookings/queries.ts';
import { isTravellerHold, isLive } from '../bookingQueries.ts';
import type { ClosedDay } from './schemas.ts';

export interface ClosedDayRow extends ClosedDay {
  /** The day's destinations other than the closed one. */
  otherDestinationIds: string[];
}

/** The bookings that a closure of one day affects. Any other advisory has none. */
export function listClosedDays(
  database: Database,
  advisoryId: string,
): Promise<ClosedDayRow[]> {
  return queryRows(
    database,
    sql`
      SELECT bookings.id, bookings.user_id, ${leadName} AS lead_name, bookings.travellers,
        bookings.package_title, closed.day, coalesce(item ->> 'title', '') AS day_title,
        coalesce(item -> 'destinationIds' ? destination_id, false) AS names_destination,
        coalesce((item -> 'destinationIds') - destination_id, '[]') AS other_destination_ids
      FROM advisories
      JOIN booking_advisories AS affected ON affected.advisory_id = advisories.id
      JOIN bookings ON bookings.id = affected.booking_id
      JOIN departures ON departures.id = bookings.departure_id
      JOIN booking_terms AS terms ON terms.booking_id = bookings.id
      CROSS JOIN LATERAL (SELECT advisories.start_date - departures.start_date + 1 AS day) AS closed
      LEFT JOIN jsonb_array_elements(terms.itinerary) AS item ON (item ->> 'day')::integer = closed.day
      WHERE advisories.id = ${advisoryId} AND advisories.is_closure
        AND advisories.start_date = advisories.end_date AND ${isLive} AND NOT ${isTravellerHold}
      ORDER BY names_destination DESC, lead_name, bookings.id`,
  );
}

export async function lockBookings(
  transaction: Transaction,
  bookingIds: string[],
): Promise<void> {
  await queryRows(
    transaction,
    sql`SELECT FROM bookings WHERE id = ANY (${bookingIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Inserts the row if `applyAdvisory` has not reached the booking yet. */
export async function markBookingSubstituted(
  transaction: Transaction,
  advisoryId: string,
  bookingId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO advisory_notifications (advisory_id, booking_id, closed_start_date, is_substituted)
      SELECT ${advisoryId}, bookings.id, start_date, true
      FROM bookings JOIN departures ON departures.id = departure_id WHERE bookings.id = ${bookingId}
      ON CONFLICT (advisory_id, booking_id)
        DO UPDATE SET closed_start_date = excluded.closed_start_date, is_substituted = true`,
  );
}
