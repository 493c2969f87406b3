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
import {
  buildOnSaleCondition,
  departureColumns,
} from '../catalogue/departures/departureQueries.ts';
import { packageCoverId } from '../media/artwork.ts';
import type { WaitlistEntry } from './schemas.ts';

export interface WaitlistKey {
  userId: string;
  departureId: string;
}

export interface WaitlistRow extends WaitlistKey, Omit<WaitlistEntry, 'cover'> {
  coverImageId: string | null;
}

const entryTables = sql`
  waitlist_entries AS entries
  JOIN departures ON departures.id = entries.departure_id
  JOIN packages ON packages.id = departures.package_id`;

/**
 * An entry is inactive while its user has a booking made since joining. A hold that
 * expired, or was cancelled before its advance was paid, does not count.
 */
const hasBookedSinceJoining = sql`EXISTS (
  SELECT FROM bookings
  WHERE bookings.user_id = entries.user_id AND bookings.departure_id = entries.departure_id
    AND bookings.created_at > entries.created_at AND bookings.status <> 'expired'
    AND NOT (bookings.status = 'cancelled' AND bookings.paid_paise < bookings.advance_paise)
)`;

function buildBookableCondition(now: Date): Sql {
  return sql`(
    entries.travellers <= departures.seats_total - departures.seats_booked
    AND ${buildOnSaleCondition(now)}
  )`;
}

function buildEntryColumns(now: Date): Sql {
  return sql`
    entries.user_id, entries.departure_id, entries.travellers, entries.notified_at,
    ${departureColumns}, packages.title AS package_title,
    ${packageCoverId} AS cover_image_id,
    ${buildOnSaleCondition(now)} AS is_on_sale,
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
      WHERE entries.user_id = ${userId} AND departures.start_date > ${toIndiaDate(now)}
        AND NOT ${hasBookedSinceJoining}
      ORDER BY departures.start_date, departures.id`,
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
      INSERT INTO waitlist_entries (user_id, departure_id, travellers, created_at)
      VALUES (${entry.userId}, ${entry.departureId}, ${entry.travellers}, ${entry.createdAt})
      ON CONFLICT ON CONSTRAINT waitlist_entries_target_key DO UPDATE
      SET travellers = excluded.travellers, created_at = excluded.created_at,
        notified_at = NULL`,
  );
}

export async function deleteEntry(
  database: Database,
  { userId, departureId }: WaitlistKey,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM waitlist_entries WHERE user_id = ${userId} AND departure_id = ${departureId}`,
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
  { userId, departureId }: WaitlistKey,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE waitlist_entries SET notified_at = ${now}
      WHERE user_id = ${userId} AND departure_id = ${departureId}`,
  );
}

export async function deleteDepartedEntries(
  database: Database,
  now: Date,
): Promise<void> {
  await writeRows(
    database,
    sql`
      DELETE FROM waitlist_entries USING departures
      WHERE departures.id = departure_id AND departures.start_date <= ${toIndiaDate(now)}`,
  );
}
