import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryRows,
  sql,
  type Database,
} from '../../database/query.ts';
import { leadName } from '../bookings/queries.ts';
import type {
  SupplierBalance,
  UnpaidReservation,
  UnpaidReservationRequest,
} from './schemas.ts';

export const supplierTables = sql`
  reservations
  LEFT JOIN hotels ON hotels.id = reservations.hotel_id
  LEFT JOIN drivers ON drivers.id = reservations.driver_id`;

/** Null for a vehicle without a driver. */
export const supplierName = sql`coalesce(hotels.name, drivers.name)`;

/** Zero for a missing cost, and for an overpayment. */
export const owedPaise = sql`greatest(reservations.effective_cost_paise - reservations.paid_paise, 0)`;

// Both match reservations_unpaid_idx.
const isUnpaid = sql`reservations.effective_cost_paise > reservations.paid_paise`;
const supplierId = sql`
  coalesce(reservations.hotel_id, reservations.driver_id, '00000000-0000-0000-0000-000000000000')`;

export async function sumSupplierBalances(database: Database): Promise<number> {
  const { totalPaise } = await queryOneRow<{ totalPaise: number }>(
    database,
    sql`
      SELECT coalesce(sum(${owedPaise}), 0)::bigint AS total_paise
      FROM reservations WHERE ${isUnpaid}`,
  );
  return totalPaise;
}

export function listSupplierBalances(
  database: Database,
): Promise<SupplierBalance[]> {
  return queryRows(
    database,
    sql`
      SELECT ${supplierId} AS id, kind,
        coalesce(${supplierName}, 'Vehicles without a driver') AS name,
        count(*) AS reservation_count, sum(${owedPaise})::bigint AS owed_paise
      FROM ${supplierTables} WHERE ${isUnpaid}
      GROUP BY 1, 2, 3 ORDER BY owed_paise DESC, name`,
  );
}

export function listUnpaidReservations(
  database: Database,
  id: string,
  cursor: UnpaidReservationRequest['cursor'],
): Promise<UnpaidReservation[]> {
  const startDate = sql`coalesce(reservations.start_date, departures.start_date)`;
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { startDate, id: sql`reservations.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT reservations.id, reservations.booking_id, departures.id AS departure_id,
        coalesce(${leadName}, packages.title) AS trip_name, ${startDate} AS start_date,
        effective_cost_paise AS cost_paise, ${owedPaise} AS owed_paise
      FROM reservations
      LEFT JOIN bookings ON bookings.id = reservations.booking_id
      JOIN departures ON departures.id = coalesce(reservations.departure_id, bookings.departure_id)
      JOIN packages ON packages.id = departures.package_id
      WHERE ${isUnpaid} AND ${supplierId} = ${id} AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}
