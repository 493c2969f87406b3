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
import type { PriceTerms } from '../pricing.ts';
import type { Departure } from '../schemas.ts';
import type { DepartureInput } from '../staffSchemas.ts';

/** Needs `departures` joined to `packages`. */
export const departureColumns = sql`
  departures.id, departures.package_id, departures.start_date,
  departures.start_date + packages.days - 1 AS end_date,
  departures.seats_total, departures.seats_booked,
  departures.seats_total - departures.seats_booked AS seats_left,
  departures.fixed_group OR packages.category = 'group' AS fixed_group,
  departures.active`;

/** Active, and under no closure; needs `departures` joined to `packages`. */
export const isOperating = sql`
  departures.active AND packages.active AND NOT EXISTS (
    SELECT FROM advisories
    WHERE is_closure
      AND affects_trip(advisories, packages.destination_ids, departures.start_date, packages.days)
  )`;

/** Whether travellers can book; needs `departures` joined to `packages`. */
export function buildOnSaleCondition(now: Date): Sql {
  return sql`(departures.start_date > ${toIndiaDate(now)} AND ${isOperating})`;
}

/** The `Availability` of the row of `packages` for a party of `travellerCount`. */
export function buildAvailability(travellerCount: number, now: Date): Sql {
  const upcomingDepartures = sql`
    SELECT FROM departures
    WHERE package_id = packages.id AND departures.active
      AND start_date > ${toIndiaDate(now)}`;
  return sql`
    CASE
      WHEN EXISTS (
        ${upcomingDepartures} AND ${isOperating}
          AND seats_total - seats_booked >= ${travellerCount}
      ) THEN 'bookable'
      WHEN EXISTS (${upcomingDepartures} AND ${isOperating}) THEN 'too_full'
      WHEN EXISTS (${upcomingDepartures}) THEN 'closed'
      ELSE 'no_dates'
    END`;
}

/** Joins the deal of `packages` that is active at `now`, as `flash_deals`. */
export function buildActiveDealJoin(now: Date): Sql {
  return sql`
    LEFT JOIN flash_deals ON flash_deals.package_id = packages.id
      AND flash_deals.starts_at <= ${now} AND flash_deals.ends_at > ${now}`;
}

/** A departure with everything that decides whether and at what price it sells. */
export interface DepartureTerms extends Departure, PriceTerms {
  /** Active, and not stopped by a closure. */
  isOperating: boolean;
  /** Operating, and the start date has not begun. */
  isOnSale: boolean;
  minAge: number | null;
  maxAge: number | null;
  refundPolicy: RefundPolicy;
}

function buildDepartureTermsQuery(departureId: string, now: Date): Sql {
  return sql`
    SELECT ${departureColumns}, packages.price_per_person_paise,
      packages.min_age, packages.max_age, flash_deals.discount_pct,
      ${isOperating} AS is_operating,
      ${buildOnSaleCondition(now)} AS is_on_sale,
      (SELECT refund_policy FROM operator_settings)
    FROM departures
    JOIN packages ON packages.id = departures.package_id
    ${buildActiveDealJoin(now)}
    WHERE departures.id = ${departureId}`;
}

export function findDeparture(
  database: Database,
  departureId: string,
  now: Date,
): Promise<DepartureTerms | undefined> {
  return queryOptionalRow(database, buildDepartureTermsQuery(departureId, now));
}

export function findDepartureForUpdate(
  transaction: Transaction,
  departureId: string,
  now: Date,
): Promise<DepartureTerms | undefined> {
  return queryOptionalRow(
    transaction,
    sql`${buildDepartureTermsQuery(departureId, now)} FOR NO KEY UPDATE OF departures`,
  );
}

export function listDeparturesOnSale(
  database: Database,
  packageId: string,
  now: Date,
): Promise<Departure[]> {
  return queryRows(
    database,
    sql`
      SELECT ${departureColumns}
      FROM departures JOIN packages ON packages.id = departures.package_id
      WHERE departures.package_id = ${packageId} AND ${buildOnSaleCondition(now)}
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
      UPDATE departures SET seats_booked = seats_booked + ${seatCount}
      WHERE id = ${departureId}`,
  );
}
