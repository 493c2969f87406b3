import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import type { RefundPolicy } from '../../operator/schemas.ts';
import {
  type RateCardRow,
  buildRateCardColumns,
} from '../rateCards/rateCardQueries.ts';
import type { Departure } from '../schemas.ts';
import type { DepartureInput } from '../staffSchemas.ts';
import {
  buildClosureCondition,
  buildFirstOpenDate,
  buildOfferedDaysQuery,
  buildFullDayCondition,
  packageAvailability,
  lockPackageCalendar,
  type TripDays,
} from './availabilityQueries.ts';
import type { PackageAvailability } from './availabilitySchemas.ts';

/** Needs `departures` joined to `packages`. */
export const departureColumns = sql`
  departures.id, departures.package_id, departures.start_date,
  departures.start_date + packages.days - 1 AS end_date,
  departures.seats_total, departures.seats_booked,
  departures.seats_total - departures.seats_booked AS seats_left,
  departures.fixed_group OR (packages.category = 'group' AND NOT departures.is_unlisted)
    AS fixed_group,
  departures.active, departures.is_unlisted`;

function buildOperatingCondition(tripDays?: TripDays): Sql {
  return sql`
    departures.active AND packages.active
    AND NOT ${buildClosureCondition(sql`departures.start_date`, tripDays)}`;
}

/** Active, and under no closure; needs `departures` joined to `packages`. */
export const isOperating = buildOperatingCondition();

/** Whether travellers can book; needs `departures` joined to `packages`. */
export function buildOnSaleCondition(now: Date, tripDays?: TripDays): Sql {
  return sql`(
    departures.start_date > ${toIndiaDate(now)} AND NOT departures.is_unlisted
    AND ${buildOperatingCondition(tripDays)}
  )`;
}

/**
 * Whether the row of `packages` has a date on sale with seats for `travellerCount`.
 * The last departure is the likeliest to have seats, so the search begins there.
 */
export function buildIsBookable(travellerCount: number, now: Date): Sql {
  return sql`coalesce((
    SELECT start_date FROM departures
    WHERE package_id = packages.id AND ${buildOnSaleCondition(now)}
      AND seats_total - seats_booked >= ${travellerCount}
    ORDER BY start_date DESC LIMIT 1
  ), (
    SELECT ${buildFirstOpenDate(now)} FROM package_availabilities AS offer
    WHERE offer.package_id = packages.id
  )) IS NOT NULL`;
}

/** The `Availability` of a row of `packages` for which `buildIsBookable` is false. */
export function buildUnbookableReason(now: Date): Sql {
  const upcomingDepartures = sql`
    SELECT FROM departures
    WHERE package_id = packages.id AND departures.active AND NOT is_unlisted
      AND start_date > ${toIndiaDate(now)}`;
  const offeredDays = sql`SELECT FROM (${buildOfferedDaysQuery(now)}) AS offered`;
  return sql`
    CASE
      WHEN EXISTS (${upcomingDepartures} AND ${isOperating})
        OR EXISTS (${offeredDays} WHERE status = 'full') THEN 'too_full'
      WHEN EXISTS (${upcomingDepartures}) OR EXISTS (${offeredDays}) THEN 'closed'
      ELSE 'no_dates'
    END`;
}

/** Joins the deal of `packages` that is active at `now`, as `flash_deals`. */
export function buildActiveDealJoin(now: Date): Sql {
  return sql`
    LEFT JOIN flash_deals ON flash_deals.package_id = packages.id
      AND flash_deals.starts_at <= ${now} AND flash_deals.ends_at > ${now}`;
}

/**
 * A departure with the package, deal and closure values that determine its price and
 * whether it is on sale.
 */
export interface DepartureTerms extends Departure, RateCardRow {
  /** Both the departure and its package are active. */
  isActive: boolean;
  /** Active, and not stopped by a closure. */
  isOperating: boolean;
  /** Made for one booking, on a date that its party chose. */
  isUnlisted: boolean;
  /** Unlisted, on a date that has reached `maxBookingsPerDay`. */
  isDayFull: boolean;
  availability: PackageAvailability | null;
  minAge: number | null;
  maxAge: number | null;
  refundPolicy: RefundPolicy;
}

/** `source` is a query that selects one row in the shape of `departures`. */
function buildDepartureTermsQuery(source: Sql, now: Date): Sql {
  return sql`
    SELECT ${departureColumns}, ${buildRateCardColumns(now)},
      packages.min_age, packages.max_age,
      departures.active AND packages.active AS is_active, ${isOperating} AS is_operating,
      departures.is_unlisted AND ${buildFullDayCondition(sql`departures.start_date`)} AS is_day_full,
      ${packageAvailability} AS availability,
      (SELECT refund_policy FROM operator_settings)
    FROM (${source}) AS departures
    JOIN packages ON packages.id = departures.package_id
    ${buildActiveDealJoin(now)}`;
}

export function findDeparture(
  database: Database,
  departureId: string,
  now: Date,
): Promise<DepartureTerms | undefined> {
  const source = sql`SELECT * FROM departures WHERE id = ${departureId}`;
  return queryOptionalRow(database, buildDepartureTermsQuery(source, now));
}

/** Also locks the calendar of an unlisted departure's package. */
export async function findDepartureForUpdate(
  transaction: Transaction,
  departureId: string,
  now: Date,
): Promise<DepartureTerms | undefined> {
  const source = sql`SELECT * FROM departures WHERE id = ${departureId} FOR NO KEY UPDATE`;
  const departure = await queryOptionalRow<DepartureTerms>(
    transaction,
    buildDepartureTermsQuery(source, now),
  );
  if (!departure?.isUnlisted) return departure;

  await lockPackageCalendar(transaction, departure.packageId);
  // A second statement sees the bookings that committed during the lock wait.
  return findDeparture(transaction, departureId, now);
}

/** The terms that an unlisted departure on `startDate` would have. Stores nothing. */
export function findUnlistedDraft(
  database: Database,
  { packageId, startDate }: Pick<Departure, 'packageId' | 'startDate'>,
  now: Date,
): Promise<DepartureTerms | undefined> {
  const source = sql`
    SELECT gen_random_uuid() AS id, ${packageId}::uuid AS package_id,
      ${startDate}::date AS start_date, 1 AS seats_total, 0 AS seats_booked,
      false AS fixed_group, true AS active, true AS is_unlisted`;
  return queryOptionalRow(database, buildDepartureTermsQuery(source, now));
}

export function insertUnlistedDeparture(
  transaction: Transaction,
  { id, packageId, startDate, seatsTotal }: Departure,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO departures (id, package_id, start_date, seats_total, fixed_group, is_unlisted)
      VALUES (${id}, ${packageId}, ${startDate}, ${seatsTotal}, false, true)`,
  );
}

export function listDeparturesOnSale(
  database: Database,
  packageId: string,
  now: Date,
  tripDays?: TripDays,
): Promise<Departure[]> {
  return queryRows(
    database,
    sql`
      SELECT ${departureColumns}
      FROM departures JOIN packages ON packages.id = departures.package_id
      WHERE departures.package_id = ${packageId} AND ${buildOnSaleCondition(now, tripDays)}
      ORDER BY departures.start_date, departures.id`,
  );
}

export function filterDeparturesOnSale(
  database: Database,
  departureIds: string[],
  now: Date,
): Promise<Departure[]> {
  return queryRows(
    database,
    sql`
      SELECT ${departureColumns}
      FROM departures JOIN packages ON packages.id = departures.package_id
      WHERE departures.id = ANY (${departureIds}) AND ${buildOnSaleCondition(now)}`,
  );
}

export function insertDeparture(
  database: Database,
  input: DepartureInput,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO departures (package_id, start_date, seats_total, fixed_group)
      VALUES (${input.packageId}, ${input.startDate}, ${input.seatsTotal}, ${input.fixedGroup})
      RETURNING id`,
  );
}

/** A negative `seatCount` releases seats. A constraint keeps the count in range. */
export function addBookedSeats(
  transaction: Transaction,
  departureId: string,
  seatCount: number,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE departures SET seats_booked = seats_booked + ${seatCount},
        seats_total = CASE WHEN is_unlisted
          THEN greatest(seats_booked + ${seatCount}, 1) ELSE seats_total END
      WHERE id = ${departureId}`,
  );
}
