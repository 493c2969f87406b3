import {
  queryRows,
  sql,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import {
  bookingColumns,
  bookingTables,
  type BookingRow,
} from '../bookings/queries.ts';
import { buildOfferedDaysQuery } from '../catalogue/departures/availabilityQueries.ts';
import type { AdvisoryScope, PackageImpact } from './schemas.ts';

const isAppHold = sql`(bookings.source <> 'staff' AND bookings.hold_expires_at IS NOT NULL)`;
const isLive = sql`bookings.status NOT IN ('completed', 'cancelled', 'expired')`;
const isAwaitingTrip = sql`(${isLive} AND bookings.status <> 'on_trip' AND NOT ${isAppHold})`;

/** Applies the rule of the departure_advisories view to a `scope` that is not stored. */
export function listPackageImpacts(
  database: Database,
  scope: AdvisoryScope,
  now: Date,
): Promise<PackageImpact[]> {
  const isUpcoming = sql`(
    departures.active AND packages.active AND NOT departures.is_unlisted
    AND departures.start_date >= ${toIndiaDate(now)}
  )`;
  const firstDate = sql`${scope.startDate}::date - packages.days + 1`;
  const lastDate = sql`${scope.endDate}::date`;
  return queryRows(
    database,
    sql`
      SELECT packages.id AS package_id, packages.title AS package_title,
        count(DISTINCT departures.id) FILTER (WHERE ${isUpcoming}) AS departure_count,
        any_date_count,
        count(*) FILTER (WHERE ${isAwaitingTrip}) AS booking_count,
        coalesce(sum(travellers) FILTER (WHERE ${isAwaitingTrip}), 0) AS traveller_count,
        coalesce(sum(paid_paise) FILTER (WHERE ${isAwaitingTrip}), 0)::bigint AS paid_paise,
        coalesce(sum(due_paise) FILTER (WHERE ${isAwaitingTrip}), 0)::bigint AS due_paise,
        count(*) FILTER (WHERE ${isAppHold}) AS hold_count,
        coalesce(sum(travellers) FILTER (WHERE bookings.status = 'on_trip'), 0)
          AS on_trip_traveller_count
      FROM packages
      CROSS JOIN LATERAL (
        SELECT count(*) AS any_date_count
        FROM (${buildOfferedDaysQuery(now, firstDate, lastDate)}) AS offered
      ) AS any_dates
      LEFT JOIN departures ON departures.package_id = packages.id
        AND departures.start_date BETWEEN ${firstDate} AND ${lastDate}
      LEFT JOIN bookings ON bookings.departure_id = departures.id AND ${isLive}
      WHERE ${scope.destinationId} = ANY (packages.destination_ids)
        AND (${isUpcoming} OR bookings.id IS NOT NULL OR any_date_count > 0)
      GROUP BY packages.id, any_date_count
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
        WHERE ${isLive} AND ${isAppHold} AND hold_expires_at > ${now}
          AND departure_id IN (
            SELECT departure_id FROM departure_advisories WHERE advisory_id = ${advisoryId}
          )
        ORDER BY id FOR NO KEY UPDATE
      )`,
  );
}

/**
 * Marks the affected bookings as notified, and returns those that were not. A
 * booking is returned again when a closure reaches a start date for the first time.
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
        FROM departure_advisories AS affected
        JOIN departures ON departures.id = affected.departure_id
        JOIN bookings ON bookings.departure_id = departures.id
        WHERE affected.advisory_id = ${advisoryId}
          AND ${isLive} AND (is_closure OR NOT ${isAppHold})
        ON CONFLICT (advisory_id, booking_id)
          DO UPDATE SET closed_start_date = excluded.closed_start_date
          WHERE excluded.closed_start_date IS NOT NULL AND excluded.closed_start_date
            IS DISTINCT FROM advisory_notifications.closed_start_date
        RETURNING booking_id
      )
      SELECT ${bookingColumns}
      FROM ${bookingTables} JOIN claimed ON claimed.booking_id = bookings.id`,
  );
}

/** The live bookings that were told of the advisory, and that it still affects. */
export function listNotifiedBookings(
  database: Database,
  advisoryId: string,
): Promise<Pick<BookingRow, 'id' | 'userId'>[]> {
  return queryRows(
    database,
    sql`
      SELECT bookings.id, bookings.user_id
      FROM advisory_notifications JOIN bookings ON bookings.id = booking_id
      JOIN departure_advisories USING (advisory_id, departure_id)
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
          AND departures.id NOT IN (
            SELECT departure_id FROM departure_advisories
            WHERE advisory_id = ${advisoryId} AND is_closure
          )
        RETURNING booking_id
      )
      SELECT ${bookingColumns}
      FROM ${bookingTables} JOIN claimed ON claimed.booking_id = bookings.id
      WHERE departures.id NOT IN (
        SELECT departure_id FROM departure_advisories WHERE is_closure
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
    WHEN bookings.status IN ('on_trip', 'completed') THEN 'departed'
    WHEN ${isAwaitingTrip} THEN 'pending'
  END
)`;
