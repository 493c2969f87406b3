import {
  queryOptionalRow,
  queryRows,
  sql,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import {
  bookingColumns,
  bookingTables,
  type BookingRow,
} from '../bookings/queries.ts';

export interface ChecklistRow extends BookingRow {
  checklist: string[];
  completedItems: string[];
}

/** A booking that has ended has no checklist. */
function buildChecklistQuery(condition: Sql): Sql {
  return sql`
    SELECT ${bookingColumns}, packages.checklist,
      ARRAY(
        SELECT text FROM completed_checklist_items WHERE booking_id = bookings.id
      ) AS completed_items
    FROM ${bookingTables}
    WHERE ${condition} AND bookings.status NOT IN ('completed', 'cancelled', 'expired')
    ORDER BY departures.start_date, bookings.created_at, bookings.id`;
}

export function findChecklistRow(
  database: Database,
  bookingId: string,
): Promise<ChecklistRow | undefined> {
  return queryOptionalRow(
    database,
    buildChecklistQuery(sql`bookings.id = ${bookingId}`),
  );
}

export function listUserChecklistRows(
  database: Database,
  userId: string,
): Promise<ChecklistRow[]> {
  return queryRows(
    database,
    buildChecklistQuery(sql`bookings.user_id = ${userId}`),
  );
}

export function listDepartureChecklistRows(
  database: Database,
  departureId: string,
): Promise<ChecklistRow[]> {
  return queryRows(
    database,
    buildChecklistQuery(sql`departures.id = ${departureId}`),
  );
}

export async function insertCompletedItem(
  database: Database,
  bookingId: string,
  text: string,
): Promise<void> {
  await writeRows(
    database,
    sql`
      INSERT INTO completed_checklist_items (booking_id, text)
      VALUES (${bookingId}, ${text})
      ON CONFLICT DO NOTHING`,
  );
}

export async function deleteCompletedItem(
  database: Database,
  bookingId: string,
  text: string,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM completed_checklist_items WHERE booking_id = ${bookingId} AND text = ${text}`,
  );
}
