import {
  queryRows,
  sql,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import {
  bookingColumns,
  bookingTables,
  type BookingRow,
} from '../bookings/queries.ts';
import { buildOfferedDaysQuery } from '../catalogue/departures/availabilityQueries.ts';
import { MAX_TRIP_DAYS } from '../catalogue/staffSchemas.ts';
import type { AdvisoryScope, PackageImpact } from './schemas.ts';

export const isTravellerHold = sql`(bookings.source <> 'staff' AND bookings.hold_expires_at IS NOT NULL)`;
export const isLive = sql`bookings.status NOT IN ('completed', 'cancelled', 'expired')`;
const isAwaitingTrip = sql`(${isLive} AND bookings.status <> 'on_trip' AND NOT ${isTravellerHold})`;

/** Applies the rules for sales and of the booking_advisories view to a `scope` that is not stored. */
export function listPackageImpacts(
  database: Database,
  scope: AdvisoryScope,
  now: Date,
): Promise<PackageImpact[]> {
  const firstDate = sql`${scope.startDate}::date`;
  const lastDate = sql`${scope.endDate}::date`;
  const firstStartDate = sql`${firstDate} - packages.days + 1`;
  const buildSaleCondition = (startDate: Sql): Sql => sql`
    ${scope.destinationId} = ANY (packages.destination_ids) AND visits_destination(
      ${scope.destinationId}, ${firstDate}, ${lastDate},
      ${startDate}, packages.days, packages.itinerary, packages.destination_ids
    )`;
  return queryRows(
    database,
    sql`
      WITH affected_bookings AS (
        SELECT package_id,
          count(*) FILTER (WHERE ${isAwaitingTrip}) AS booking_count,
          sum(travellers) FILTER (WHERE ${isAwaitingTrip}) AS traveller_count,
          sum(paid_paise) FILTER (WHERE ${isAwaitingTrip}) AS paid_paise,
          sum(due_paise) FILTER (WHERE ${isAwaitingTrip}) AS due_paise,
          count(*) FILTER (WHERE ${isTravellerHold}) AS hold_count,
          sum(travellers) FILTER (WHERE bookings.status = 'on_trip') AS on_trip_traveller_count
        FROM departures
        JOIN bookings ON bookings.departure_id = departures.id
        JOIN booking_terms AS terms ON terms.booking_id = bookings.id
        WHERE departures.start_date BETWEEN ${firstDate} - ${MAX_TRIP_DAYS}::integer AND ${lastDate}
          AND ${isLive} AND visits_destination(
            ${scope.destinationId}, ${firstDate}, ${lastDate}, departures.start_date,
            bookings.day_count, terms.itinerary, terms.destination_ids, terms.skipped_destination_ids
          )
        GROUP BY package_id
      )
      SELECT packages.id AS package_id, packages.title AS package_title,
        departure_count, any_date_count,
        coalesce(booking_count, 0) AS booking_count,
        coalesce(traveller_count, 0) AS traveller_count,
        coalesce(paid_paise, 0)::bigint AS paid_paise,
        coalesce(due_paise, 0)::bigint AS due_paise,
        coalesce(hold_count, 0) AS hold_count,
        coalesce(on_trip_traveller_count, 0) AS on_trip_traveller_count
      FROM packages
      CROSS JOIN LATERAL (
        SELECT count(*) AS departure_count FROM departures
        WHERE package_id = packages.id AND departures.active AND packages.active AND NOT is_unlisted
          AND start_date BETWEEN greatest(${firstStartDate}, ${toIndiaDate(now)}::date) AND ${lastDate}
          AND ${buildSaleCondition(sql`start_date`)}
      ) AS listed_dates
      CROSS JOIN LATERAL (
        SELECT count(*) AS any_date_count
        FROM (${buildOfferedDaysQuery(now, firstStartDate, lastDate)}) AS offered
        WHERE ${buildSaleCondition(sql`offered.date`)}
      ) AS any_dates
      LEFT JOIN affected_bookings ON affected_bookings.package_id = packages.id
      WHERE departure_count > 0 OR any_date_count > 0 OR affected_bookings.package_id IS NOT NULL
      ORDER BY booking_count DESC, packages.title`,
  );
}

/** `expireHolds` then releases the seats and refunds any part of an advance. */
export async function endAffectedHolds(
  transaction: Transaction,
  advisoryId: string,
  now: Date,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE bookings SET hold_expires_at = ${now}
      WHERE id IN (
        SELECT id FROM bookings
        WHERE ${isLive} AND ${isTravellerHold} AND hold_expires_at > ${now}
          AND id IN (SELECT booking_id FROM booking_advisories WHERE advisory_id = ${advisoryId})
        ORDER BY id FOR NO KEY UPDATE
      )`,
  );
}

/**
 * Marks the affected bookings as notified, and returns those that were not. A
 * booking is returned again when a closure reaches a start date for the first time,
 * or another of its days after a substitution.
 */
export function claimAffectedBookings(
  transaction: Transaction,
  advisoryId: string,
): Promise<BookingRow[]> {
  return queryRows(
    transaction,
    sql`
      WITH claimed AS (
        INSERT INTO advisory_notifications (advisory_id, booking_id, closed_start_date)
        SELECT affected.advisory_id, bookings.id,
          CASE WHEN is_closure THEN departures.start_date END
        FROM booking_advisories AS affected
        JOIN bookings ON bookings.id = affected.booking_id
        JOIN departures ON departures.id = bookings.departure_id
        WHERE affected.advisory_id = ${advisoryId}
          AND ${isLive} AND (is_closure OR NOT ${isTravellerHold})
        ON CONFLICT (advisory_id, booking_id)
          DO UPDATE SET closed_start_date = excluded.closed_start_date, is_substituted = false
          WHERE excluded.closed_start_date IS NOT NULL AND (
            advisory_notifications.is_substituted
            OR excluded.closed_start_date IS DISTINCT FROM advisory_notifications.closed_start_date
          )
        RETURNING booking_id
      )
      SELECT ${bookingColumns}
      FROM ${bookingTables} JOIN claimed ON claimed.booking_id = bookings.id`,
  );
}

/** The live bookings that were notified of the advisory, and that it still affects. */
export function listNotifiedBookings(
  database: Database,
  advisoryId: string,
): Promise<Pick<BookingRow, 'id' | 'userId'>[]> {
  return queryRows(
    database,
    sql`
      SELECT bookings.id, bookings.user_id
      FROM advisory_notifications JOIN booking_advisories USING (advisory_id, booking_id)
      JOIN bookings ON bookings.id = booking_id
      WHERE advisory_id = ${advisoryId} AND ${isLive}`,
  );
}

/**
 * Withdraws the choice from the unanswered bookings that the advisory no longer
 * closes. Returns those of them that no other advisory closes.
 */
export function claimReopenedBookings(
  transaction: Transaction,
  advisoryId: string,
): Promise<BookingRow[]> {
  return queryRows(
    transaction,
    sql`
      WITH claimed AS (
        UPDATE advisory_notifications SET closed_start_date = NULL
        FROM bookings JOIN departures ON departures.id = bookings.departure_id
        WHERE advisory_id = ${advisoryId} AND bookings.id = booking_id
          AND closed_start_date = departures.start_date AND ${isAwaitingTrip}
          AND NOT is_substituted AND NOT EXISTS (
            SELECT FROM booking_advisories
            WHERE advisory_id = ${advisoryId} AND booking_id = bookings.id AND is_closure
          )
        RETURNING booking_id
      )
      SELECT ${bookingColumns}
      FROM ${bookingTables} JOIN claimed ON claimed.booking_id = bookings.id
      WHERE NOT EXISTS (
        SELECT FROM booking_advisories WHERE booking_id = bookings.id AND is_closure
      )`,
  );
}

/**
 * The ClosureAnswer of an advisory_notifications row joined to bookingTables; null
 * for a hold or without a closure. It is derived, so a move or a cancellation
 * counts whichever route made it.
 */
export const closureAnswer = sql`(
  CASE
    WHEN closed_start_date IS NULL THEN NULL
    WHEN departures.start_date <> closed_start_date THEN 'moved'
    WHEN bookings.status = 'cancelled' THEN 'cancelled'
    WHEN is_substituted THEN 'substituted'
    WHEN bookings.status IN ('on_trip', 'completed') THEN 'departed'
    WHEN ${isAwaitingTrip} THEN 'pending'
  END
)`;
