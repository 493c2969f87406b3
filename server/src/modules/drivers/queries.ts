import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { DateRange } from '../../http/inputSchemas.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { Driver, DriverInput, ListedDriver } from './schemas.ts';

const driverColumns = sql`id, name, phone, vehicle`;

export function listDrivers(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<ListedDriver[]> {
  return queryRows(
    database,
    sql`
      SELECT ${driverColumns}, EXISTS (
        SELECT FROM reservations WHERE driver_id = drivers.id AND status <> 'cancelled'
          AND end_date >= ${startDate} AND start_date <= ${endDate}
      ) AS is_busy
      FROM drivers WHERE NOT is_removed ORDER BY lower(name), id`,
  );
}

export async function getDriver(
  database: Database,
  driverId: string,
): Promise<Driver> {
  const driver = await queryOptionalRow<Driver>(
    database,
    sql`SELECT ${driverColumns} FROM drivers WHERE id = ${driverId} AND NOT is_removed`,
  );
  if (!driver) throw new NotFoundError('notFound.driver');
  return driver;
}

export async function getDriverForUpdate(
  transaction: Transaction,
  driverId: string,
): Promise<Driver> {
  await queryRows(
    transaction,
    sql`SELECT FROM drivers WHERE id = ${driverId} FOR UPDATE`,
  );
  return getDriver(transaction, driverId);
}

/** Keeps a concurrent request from removing the driver. */
export async function getDriverForKeyShare(
  transaction: Transaction,
  driverId: string,
): Promise<Driver> {
  await queryRows(
    transaction,
    sql`SELECT FROM drivers WHERE id = ${driverId} FOR KEY SHARE`,
  );
  return getDriver(transaction, driverId);
}

export function insertDriver(
  transaction: Transaction,
  { name, phone, vehicle }: DriverInput,
): Promise<Driver> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO drivers (name, phone, vehicle) VALUES (${name}, ${phone}, ${vehicle})
      RETURNING ${driverColumns}`,
  );
}

export function updateDriver(
  transaction: Transaction,
  { id, name, phone, vehicle }: Driver,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE drivers SET (name, phone, vehicle) = (${name}, ${phone}, ${vehicle}) WHERE id = ${id}`,
  );
}

export function markDriverRemoved(
  transaction: Transaction,
  driverId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE drivers SET is_removed = true WHERE id = ${driverId}`,
  );
}

/** The start of the driver's first reservation that has not ended, or null. */
export async function findNextDutyDate(
  database: Database,
  driverId: string,
  today: CalendarDate,
): Promise<CalendarDate | null> {
  const { startDate } = await queryOneRow<{ startDate: CalendarDate | null }>(
    database,
    sql`
      SELECT min(start_date) AS start_date FROM reservations
      WHERE driver_id = ${driverId} AND status <> 'cancelled' AND end_date >= ${today}`,
  );
  return startDate;
}
