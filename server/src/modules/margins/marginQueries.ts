import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { DateRange } from '../../http/inputSchemas.ts';
import { buildNeedsStay, tripReservations } from '../reservations/coverage.ts';
import { supplierName, supplierTables, owedPaise } from './balanceQueries.ts';
import type {
  BookingMargin,
  CostLine,
  MonthMarginRequest,
  MonthTotals,
} from './schemas.ts';

export type MarginRow = Omit<BookingMargin, 'marginPaise' | 'costLines'>;

const isClosed = sql`bookings.progress IN ('cancelled', 'expired')`;

const isSold = sql`(NOT ${isClosed} AND bookings.hold_expires_at IS NULL)`;

/** Equals `chargedPaise` of `buildStatement`. */
const chargedPaise = sql`
  CASE WHEN ${isClosed} THEN bookings.paid_paise - (
    SELECT coalesce(sum(amount_paise), 0)::bigint FROM refunds
    WHERE booking_id = bookings.id AND status = 'requested'
  ) ELSE bookings.total_paise END`;

/** A later change of the operator's rate does not alter a booking with a tax document. */
const gstRatePercent = sql`coalesce(
  (
    SELECT (snapshot -> 'terms' ->> 'ratePercent')::integer FROM tax_documents
    WHERE booking_id = bookings.id ORDER BY sequence_number DESC LIMIT 1
  ),
  (SELECT gst_rate_percent FROM operator_settings)
)`;

const hasMissingCosts = sql`(
  NOT ${isClosed} AND (
    (
      SELECT count(*) FILTER (WHERE cost_paise IS NULL) > 0
        OR count(*) FILTER (WHERE kind = 'transport') = 0
      FROM ${tripReservations}
    )
    OR ${buildNeedsStay(sql`departures.start_date`)}
  )
)`;

const departureCostPaise = sql`(
  SELECT coalesce(sum(effective_cost_paise), 0)::bigint FROM reservations
  WHERE reservations.departure_id = departures.id
)`;

/**
 * The difference of two rounded-down running totals, so the shares of a departure's
 * bookings add up to its cost exactly. The inner `bookings` shadows the outer one.
 */
const sharedCostPaise = sql`
  CASE WHEN ${isSold} THEN (
    SELECT cost_paise * (earlier_count + own.travellers) / total_count
      - cost_paise * earlier_count / total_count
    FROM (SELECT bookings.id, bookings.travellers, ${departureCostPaise} AS cost_paise) AS own,
      LATERAL (
        SELECT coalesce(sum(travellers) FILTER (WHERE bookings.id < own.id), 0) AS earlier_count,
          sum(travellers) AS total_count
        FROM bookings WHERE departure_id = departures.id AND ${isSold}
      ) AS party
  ) ELSE 0 END`;

// OFFSET 0 evaluates each subquery once, however often its column is used.
const marginTables = sql`
  bookings
  JOIN departures ON departures.id = bookings.departure_id
  JOIN booking_terms ON booking_terms.booking_id = bookings.id,
  LATERAL (
    SELECT ${chargedPaise} AS charged_paise, ${gstRatePercent} AS gst_rate_percent OFFSET 0
  ) AS sale,
  LATERAL (
    SELECT coalesce(sum(effective_cost_paise), 0)::bigint AS own_cost_paise,
      coalesce(sum(${owedPaise}), 0)::bigint AS own_owed_paise
    FROM reservations WHERE reservations.booking_id = bookings.id
  ) AS own_costs`;

const revenuePaise = sql`
  (charged_paise - round(charged_paise * gst_rate_percent / (100.0 + gst_rate_percent)))::bigint`;

const marginColumns = sql`
  bookings.id, bookings.code, bookings.package_title, departures.start_date, bookings.status,
  bookings.travellers,
  ARRAY(
    SELECT name FROM booking_travellers WHERE booking_id = bookings.id ORDER BY position
  ) AS traveller_names,
  charged_paise, gst_rate_percent, ${revenuePaise} AS revenue_paise,
  ${sharedCostPaise} AS shared_cost_paise, own_cost_paise + ${sharedCostPaise} AS cost_paise,
  ${hasMissingCosts} AS has_missing_costs`;

/** Omits a hold, and a closed booking that kept and cost nothing. */
function buildMonthCondition({ startDate, endDate }: DateRange): Sql {
  return sql`
    departures.start_date BETWEEN ${startDate} AND ${endDate}
    AND (${isSold} OR (${isClosed} AND (charged_paise > 0 OR own_cost_paise > 0)))`;
}

export function findMarginRow(
  database: Database,
  bookingId: string,
): Promise<MarginRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${marginColumns} FROM ${marginTables} WHERE bookings.id = ${bookingId}`,
  );
}

export function listCostLines(
  database: Database,
  bookingId: string,
): Promise<CostLine[]> {
  return queryRows(
    database,
    sql`
      SELECT reservations.id, kind, coalesce(${supplierName}, reservations.vehicle) AS supplier_name,
        status = 'cancelled' AS is_cancelled, effective_cost_paise AS cost_paise,
        ${owedPaise} AS owed_paise
      FROM ${supplierTables}
      WHERE booking_id = ${bookingId} AND (status <> 'cancelled' OR effective_cost_paise > 0)
      ORDER BY kind, start_date, sequence_number`,
  );
}

export function listMarginRows(
  database: Database,
  month: DateRange,
  cursor: MonthMarginRequest['cursor'],
): Promise<MarginRow[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { startDate: sql`departures.start_date`, id: sql`bookings.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${marginColumns} FROM ${marginTables}
      WHERE ${buildMonthCondition(month)} AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

export function sumMonthMargins(
  database: Database,
  month: DateRange,
): Promise<Omit<MonthTotals, 'marginPaise'>> {
  return queryOneRow(
    database,
    sql`
      SELECT booking_count, missing_cost_count, revenue_paise, unshared_cost_paise,
        own.cost_paise + shared.cost_paise AS cost_paise,
        own.owed_paise + shared.owed_paise AS owed_paise
      FROM (
        SELECT count(*) AS booking_count,
          count(*) FILTER (WHERE ${hasMissingCosts}) AS missing_cost_count,
          coalesce(sum(${revenuePaise}), 0)::bigint AS revenue_paise,
          coalesce(sum(own_cost_paise), 0)::bigint AS cost_paise,
          coalesce(sum(own_owed_paise), 0)::bigint AS owed_paise
        FROM ${marginTables} WHERE ${buildMonthCondition(month)}
      ) AS own, (
        SELECT coalesce(sum(effective_cost_paise), 0)::bigint AS cost_paise,
          coalesce(sum(${owedPaise}), 0)::bigint AS owed_paise,
          coalesce(sum(effective_cost_paise) FILTER (WHERE NOT EXISTS (
            SELECT FROM bookings WHERE departure_id = departures.id AND ${isSold}
          )), 0)::bigint AS unshared_cost_paise
        FROM reservations JOIN departures ON departures.id = reservations.departure_id
        WHERE departures.start_date BETWEEN ${month.startDate} AND ${month.endDate}
      ) AS shared`,
  );
}
