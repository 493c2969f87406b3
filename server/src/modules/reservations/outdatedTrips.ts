import { sql, type Sql } from '../../database/query.ts';
import { MAX_TRIP_DAYS } from '../../shared/bookingRules.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';

/**
 * Selects the `booking_id` and `departure_id` of each trip with an outdated reservation that
 * has not ended. It compares only those of `reservations_to_compare_idx`, and those that have
 * not been checked against a closure that `applyAdvisory` recorded for their booking.
 */
export function buildOutdatedTripsQuery(today: CalendarDate): Sql {
  const isComing = sql`
    status <> 'cancelled' AND (
      end_date >= ${today} OR (end_date IS NULL AND (trip_state ->> 'endDate')::date >= ${today})
    )`;
  const isOutdated = sql`list_outdated_reasons(reservations, ${today}) <> '{}'`;
  return sql`
    SELECT booking_id, departure_id FROM reservations
    WHERE (has_booking_changed OR departure_id IS NOT NULL) AND ${isComing} AND ${isOutdated}
    UNION
    SELECT closed.booking_id, NULL FROM advisory_notifications AS closed
    JOIN advisories ON advisories.id = advisory_id
    WHERE is_closure AND lifted_at IS NULL
      AND advisories.end_date > ${today}::date - ${MAX_TRIP_DAYS}::integer
      AND (
        SELECT count(*) > 0 FROM reservations
        WHERE booking_id = closed.booking_id AND ${isComing}
          AND NOT (trip_state -> 'closureIds') ? advisory_id::text AND ${isOutdated}
      )`;
}
