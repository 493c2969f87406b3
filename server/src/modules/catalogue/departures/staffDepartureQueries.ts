import {
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import { departureColumns, isOperating } from './departureQueries.ts';
import type {
  DepartureChanges,
  DepartureListQuery,
  EditableDeparture,
} from '../staffSchemas.ts';
import { lockPackageCalendar } from './availabilityQueries.ts';
import { buildKeysetClauses } from '../../../database/keyset.ts';

const selectEditableDepartures = sql`
  SELECT ${departureColumns}, ${isOperating} AS is_operating,
    EXISTS (SELECT FROM bookings WHERE departure_id = departures.id) AS has_bookings
  FROM departures JOIN packages ON packages.id = departures.package_id
  WHERE NOT departures.is_unlisted`;

export function findEditableDeparture(
  database: Database,
  departureId: string,
): Promise<EditableDeparture | undefined> {
  return queryOptionalRow(
    database,
    sql`${selectEditableDepartures} AND departures.id = ${departureId}`,
  );
}

export function listDeparturesById(
  database: Database,
  departureIds: string[],
): Promise<EditableDeparture[]> {
  return queryRows(
    database,
    sql`
      ${selectEditableDepartures} AND departures.id = ANY (${departureIds})
      ORDER BY start_date`,
  );
}

/** In either period, the departure nearest to `today` comes first. */
export function listEditableDepartures(
  database: Database,
  packageId: string,
  { period, cursor }: DepartureListQuery,
  today: CalendarDate,
): Promise<EditableDeparture[]> {
  const isUpcoming = period === 'upcoming';
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    isUpcoming ? 'ascending' : 'descending',
    { startDate: sql`departures.start_date`, id: sql`departures.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      ${selectEditableDepartures}
      AND package_id = ${packageId} AND ${isAfterCursor}
      AND ${isUpcoming ? sql`start_date >= ${today}` : sql`start_date < ${today}`}
      ${orderAndLimit}`,
  );
}

/** Stops every sale of the package until the transaction ends. */
export async function lockPackageSales(
  transaction: Transaction,
  packageId: string,
): Promise<void> {
  await queryRows(
    transaction,
    sql`SELECT FROM departures WHERE package_id = ${packageId} ORDER BY id FOR NO KEY UPDATE`,
  );
  await lockPackageCalendar(transaction, packageId);
}

/** Returns those of `startDates` on which the package has a listed departure. */
export async function listExistingStartDates(
  database: Database,
  packageId: string,
  startDates: CalendarDate[],
): Promise<CalendarDate[]> {
  const rows = await queryRows<{ startDate: CalendarDate }>(
    database,
    sql`
      SELECT DISTINCT start_date FROM departures
      WHERE package_id = ${packageId} AND start_date = ANY (${startDates}) AND NOT is_unlisted
      ORDER BY start_date`,
  );
  return rows.map((row) => row.startDate);
}

export function updateDepartureRow(
  transaction: Transaction,
  departureId: string,
  changes: DepartureChanges,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE departures SET start_date = coalesce(${changes.startDate}, start_date),
        seats_total = coalesce(${changes.seatsTotal}, seats_total),
        fixed_group = coalesce(${changes.fixedGroup}, fixed_group),
        active = coalesce(${changes.active}, active)
      WHERE id = ${departureId}`,
  );
}

/** A booking causes a foreign key violation. */
export function deleteDepartureRow(
  database: Database,
  departureId: string,
): Promise<number> {
  return writeRows(
    database,
    sql`DELETE FROM departures WHERE id = ${departureId} AND NOT is_unlisted`,
  );
}
