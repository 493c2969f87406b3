import {
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import {
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import type { Day, PackageAvailability } from './availabilitySchemas.ts';

/** Joins the availability of `packages` as `offer`, which is null without one. */
export const offerJoin = sql`
  LEFT JOIN package_availabilities AS offer ON offer.package_id = packages.id`;

/** The PackageAvailability of `offer`, or null. */
export const offerAvailability = sql`
  CASE WHEN offer.package_id IS NOT NULL THEN json_build_object(
    'startDate', offer.start_date, 'endDate', offer.end_date,
    'noticeDays', offer.notice_days, 'maxBookingsPerDay', offer.max_bookings_per_day
  ) END`;

/** The PackageAvailability of the row of `packages`, or null. */
export const packageAvailability = sql`(
  SELECT ${offerAvailability} FROM package_availabilities AS offer
  WHERE offer.package_id = packages.id
)`;

const lastClosedDate = sql`(
  SELECT coalesce(max(end_date), '-infinity') FROM advisories
  WHERE is_closure AND lifted_at IS NULL
)`;

export interface TripDays {
  days: number;
  itinerary: { day: number; destinationIds?: string[] }[];
  destinationIds: string[];
}

/**
 * Whether a closure stops a trip that starts on `startDate`. Its days are `tripDays`, or else
 * those of the row of `packages`.
 */
export function buildClosureCondition(
  startDate: Sql,
  tripDays?: TripDays,
): Sql {
  if (tripDays) {
    const { days, itinerary, destinationIds } = tripDays;
    return sql`EXISTS (
      SELECT FROM advisories
      WHERE is_closure AND lifted_at IS NULL AND visits_destination(
        destination_id, advisories.start_date, advisories.end_date,
        ${startDate}, ${days}, ${JSON.stringify(itinerary)}, ${destinationIds}
      )
    )`;
  }
  // `lastClosedDate` is read once for a statement, and spares most rows the subquery.
  return sql`(${startDate} <= ${lastClosedDate} AND EXISTS (
    SELECT FROM advisories
    WHERE is_closure AND lifted_at IS NULL AND advisories.end_date >= ${startDate}
      AND destination_id = ANY (packages.destination_ids) AND visits_destination(
        destination_id, advisories.start_date, advisories.end_date,
        ${startDate}, packages.days, packages.itinerary, packages.destination_ids
      )
  ))`;
}

/** Whether a closure stops a trip of `tripDays` that starts on `startDate`. */
export async function isTripUnderClosure(
  database: Database,
  startDate: CalendarDate,
  tripDays: TripDays,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    sql`SELECT WHERE ${buildClosureCondition(sql`${startDate}`, tripDays)}`,
  );
  return rows.length > 0;
}

/** The count is derived from `seats_booked`, so a booking cannot be released from it twice. */
function buildIsOfferFull(startDate: Sql): Sql {
  return sql`offer.max_bookings_per_day <= (
    SELECT count(*) FROM departures AS booked
    WHERE booked.package_id = offer.package_id AND booked.start_date = ${startDate}
      AND booked.is_unlisted AND booked.seats_booked > 0
  )`;
}

/** Whether the row of `packages` has reached its `maxBookingsPerDay` on `startDate`. */
export function buildFullDayCondition(startDate: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM package_availabilities AS offer
    WHERE offer.package_id = packages.id AND ${buildIsOfferFull(startDate)}
  )`;
}

/** Needs `packages` with `offerJoin`. */
function buildDayStatus(tripDays?: TripDays): Sql {
  return sql`
    CASE WHEN ${buildClosureCondition(sql`days.date`, tripDays)} THEN 'closed'
      WHEN ${buildIsOfferFull(sql`days.date`)} THEN 'full' ELSE 'open' END`;
}

/** Selects each Day from `firstDate` to `lastDate`, in order; needs `packages` with `offerJoin`. */
function buildDaysQuery(
  firstDate: Sql,
  lastDate: Sql,
  tripDays?: TripDays,
): Sql {
  // In a select list, generate_series is lazy, so EXISTS and LIMIT stop at the first match.
  return sql`
    SELECT days.date, ${buildDayStatus(tripDays)} AS status
    FROM (SELECT ${firstDate} + generate_series(0, ${lastDate} - ${firstDate}) AS date) AS days`;
}

/** Selects the Days that `offer` sells to travellers, as `getSaleWindow` does. */
function buildOfferDaysQuery(now: Date, minDate: Sql, maxDate: Sql): Sql {
  const firstDate = sql`greatest(
    offer.start_date, ${toIndiaDate(now)}::date + greatest(offer.notice_days, 1), ${minDate}
  )`;
  return buildDaysQuery(firstDate, sql`least(offer.end_date, ${maxDate})`);
}

/** Selects the Days that the row of `packages` offers to travellers. */
export function buildOfferedDaysQuery(
  now: Date,
  minDate: Sql = sql`NULL`,
  maxDate: Sql = sql`NULL`,
): Sql {
  return sql`
    SELECT days.date, days.status
    FROM package_availabilities AS offer,
      LATERAL (${buildOfferDaysQuery(now, minDate, maxDate)}) AS days
    WHERE offer.package_id = packages.id AND packages.active`;
}

/**
 * The first date from `minDate` to `maxDate` that a traveller can choose, or null.
 * Needs `packages` with `offerJoin`.
 */
export function buildFirstOpenDate(
  now: Date,
  minDate?: CalendarDate,
  maxDate?: CalendarDate,
): Sql {
  return sql`
    CASE WHEN offer.package_id IS NOT NULL AND packages.active THEN (
      SELECT date
      FROM (${buildOfferDaysQuery(now, sql`${minDate}::date`, sql`${maxDate}::date`)}) AS offered
      WHERE status = 'open' LIMIT 1
    ) END`;
}

/** The days of the unlisted departures among `departureIds`. */
export function listUnlistedDays(
  database: Database,
  departureIds: string[],
): Promise<(Day & { packageId: string })[]> {
  return queryRows(
    database,
    sql`
      SELECT days.package_id, days.date, ${buildDayStatus()} AS status
      FROM (
        SELECT DISTINCT package_id, start_date AS date FROM departures
        WHERE id = ANY (${departureIds}) AND is_unlisted
      ) AS days
      JOIN packages ON packages.id = days.package_id AND packages.active
      JOIN package_availabilities AS offer ON offer.package_id = packages.id
      ORDER BY days.date`,
  );
}

export function listDays(
  database: Database,
  packageId: string,
  { startDate, endDate }: DateRange,
  tripDays?: TripDays,
): Promise<Day[]> {
  return queryRows(
    database,
    sql`
      SELECT days.date, days.status FROM packages ${offerJoin},
        LATERAL (${buildDaysQuery(sql`${startDate}::date`, sql`${endDate}::date`, tripDays)}) AS days
      WHERE packages.id = ${packageId} ORDER BY days.date`,
  );
}

/**
 * Guards the count of each day, and the package's length and availability. It is an advisory
 * lock, because a day has no row, and the package's row comes after users in the lock order.
 */
export async function lockPackageCalendar(
  transaction: Transaction,
  packageId: string,
): Promise<void> {
  await queryRows(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${packageId}::uuid::text, 0))`,
  );
}

/** Bookings that were made under the previous availability stay as they are. */
export async function replaceAvailability(
  transaction: Transaction,
  packageId: string,
  availability: PackageAvailability | null,
): Promise<void> {
  await writeRows(
    transaction,
    sql`DELETE FROM package_availabilities WHERE package_id = ${packageId}`,
  );
  if (!availability) return;
  const { startDate, endDate, noticeDays, maxBookingsPerDay } = availability;
  await writeOneRow(
    transaction,
    sql`
      INSERT INTO package_availabilities
        (package_id, start_date, end_date, notice_days, max_bookings_per_day)
      VALUES (${packageId}, ${startDate}, ${endDate}, ${noticeDays}, ${maxBookingsPerDay})`,
  );
}
