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
import type { Checklist } from './schemas.ts';

export interface ChecklistRow extends BookingRow {
  checklist: string[];
  party: Checklist['travellers'];
  completedItems: { text: string; travellerId: string }[];
}

/** A booking that has ended has no checklist. */
function buildChecklistQuery(condition: Sql): Sql {
  return sql`
    SELECT ${bookingColumns}, packages.checklist,
      to_json(ARRAY(
        SELECT json_build_object('id', id, 'name', name)
        FROM booking_travellers WHERE booking_id = bookings.id ORDER BY position
      )) AS party,
      to_json(ARRAY(
        SELECT json_build_object('text', text, 'travellerId', traveller_id)
        FROM completed_checklist_items WHERE booking_id = bookings.id
      )) AS completed_items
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

export async function insertCompletedItems(
  database: Database,
  travellerIds: string[],
  text: string,
  { isFromClaimant }: { isFromClaimant: boolean },
): Promise<void> {
  await writeRows(
    database,
    sql`
      INSERT INTO completed_checklist_items (booking_id, traveller_id, text, is_from_claimant)
      SELECT booking_id, id, ${text}, ${isFromClaimant}
      FROM booking_travellers WHERE id = ANY (${travellerIds})
      ON CONFLICT (traveller_id, text) DO UPDATE SET is_from_claimant = false
      WHERE NOT excluded.is_from_claimant`,
  );
}

export async function deleteCompletedItems(
  database: Database,
  travellerIds: string[],
  text: string,
): Promise<void> {
  await writeRows(
    database,
    sql`
      DELETE FROM completed_checklist_items
      WHERE traveller_id = ANY (${travellerIds}) AND text = ${text}`,
  );
}
