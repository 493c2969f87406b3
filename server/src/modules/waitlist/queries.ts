import {
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { buildOfferedDaysQuery } from '../catalogue/departures/availabilityQueries.ts';
import type {
  DepartureChoice,
  DayStatus,
} from '../catalogue/departures/availabilitySchemas.ts';
import { buildOnSaleCondition } from '../catalogue/departures/departureQueries.ts';
import { packageCoverId } from '../media/artwork.ts';
import type { WaitlistEntry } from './schemas.ts';

/** A departure, or a day of an any-date package. */
export type WaitlistTarget = DepartureChoice;

export interface WaitlistKey extends WaitlistTarget {
  userId: string;
}

export interface WaitlistRow extends Omit<WaitlistEntry, 'cover'> {
  id: number;
  userId: string;
  coverImageId: string | null;
}

const entryTables = sql`
  waitlist_entries AS entries
  LEFT JOIN departures ON departures.id = entries.departure_id
  JOIN packages ON packages.id = coalesce(departures.package_id, entries.package_id)`;

const entryStartDate = sql`coalesce(departures.start_date, entries.start_date)`;

/**
 * An entry is inactive while its user has a booking made since joining. A hold that
 * expired, or was cancelled before its advance was paid, does not count.
 */
const hasBookedSinceJoining = sql`EXISTS (
  SELECT FROM bookings JOIN departures AS booked ON booked.id = bookings.departure_id
  WHERE bookings.user_id = entries.user_id
    AND booked.package_id = packages.id AND booked.start_date = ${entryStartDate}
    AND bookings.created_at > entries.created_at AND bookings.status <> 'expired'
    AND NOT (bookings.status = 'cancelled' AND bookings.paid_paise < bookings.advance_paise)
)`;

/** Whether travellers are offered the entry's day, and it has one of `statuses`. */
function buildDayCondition(now: Date, statuses: DayStatus[]): Sql {
  const date = sql`entries.start_date`;
  return sql`EXISTS (
    SELECT FROM (${buildOfferedDaysQuery(now, date, date)}) AS offered
    WHERE status = ANY (${statuses})
  )`;
}

function buildBookableCondition(now: Date): Sql {
  return sql`
    CASE WHEN entries.departure_id IS NULL THEN ${buildDayCondition(now, ['open'])}
      ELSE entries.travellers <= departures.seats_total - departures.seats_booked
        AND ${buildOnSaleCondition(now)}
    END`;
}

function buildEntryColumns(now: Date): Sql {
  return sql`
    entries.id, entries.user_id, entries.departure_id, entries.travellers, entries.notified_at,
    packages.id AS package_id, packages.title AS package_title,
    ${packageCoverId} AS cover_image_id, ${entryStartDate} AS start_date,
    ${entryStartDate} + packages.days - 1 AS end_date,
    coalesce(departures.seats_total - departures.seats_booked, 0) AS seats_left,
    CASE WHEN entries.departure_id IS NULL THEN ${buildDayCondition(now, ['open', 'full'])}
      ELSE ${buildOnSaleCondition(now)}
    END AS is_on_sale,
    ${buildBookableCondition(now)} AS is_bookable`;
}

export function listUserEntries(
  database: Database,
  userId: string,
  now: Date,
): Promise<WaitlistRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${buildEntryColumns(now)} FROM ${entryTables}
      WHERE entries.user_id = ${userId} AND ${entryStartDate} > ${toIndiaDate(now)}
        AND NOT ${hasBookedSinceJoining}
      ORDER BY ${entryStartDate}, entries.id`,
  );
}

/** Joining again replaces the party size and asks for another notification. */
export function upsertEntry(
  transaction: Transaction,
  entry: WaitlistKey & { travellers: number; createdAt: Date },
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO waitlist_entries
        (user_id, departure_id, package_id, start_date, travellers, created_at)
      VALUES (
        ${entry.userId}, ${entry.departureId}, ${entry.packageId}, ${entry.startDate},
        ${entry.travellers}, ${entry.createdAt}
      )
      ON CONFLICT ON CONSTRAINT waitlist_entries_target_key DO UPDATE
      SET travellers = excluded.travellers, created_at = excluded.created_at,
        notified_at = NULL`,
  );
}

export async function deleteEntry(
  database: Database,
  { userId, departureId, packageId, startDate }: WaitlistKey,
): Promise<void> {
  await writeRows(
    database,
    sql`
      DELETE FROM waitlist_entries WHERE user_id = ${userId}
        AND (departure_id = ${departureId} OR (package_id = ${packageId} AND start_date = ${startDate}))`,
  );
}

/** Skips the entries that another process is notifying. */
export function listNotifiableEntriesForUpdate(
  transaction: Transaction,
  now: Date,
): Promise<WaitlistRow[]> {
  return queryRows(
    transaction,
    sql`
      SELECT ${buildEntryColumns(now)} FROM ${entryTables}
      WHERE entries.notified_at IS NULL AND ${buildBookableCondition(now)}
        AND NOT ${hasBookedSinceJoining}
      ORDER BY entries.created_at
      FOR NO KEY UPDATE OF entries SKIP LOCKED`,
  );
}

export function markEntryNotified(
  transaction: Transaction,
  entryId: number,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE waitlist_entries SET notified_at = ${now} WHERE id = ${entryId}`,
  );
}

export async function deleteDepartedEntries(
  database: Database,
  now: Date,
): Promise<void> {
  await writeRows(
    database,
    sql`
      DELETE FROM waitlist_entries WHERE id IN (
        SELECT entries.id FROM ${entryTables} WHERE ${entryStartDate} <= ${toIndiaDate(now)}
      )`,
  );
}
