import { z } from 'zod';
import { buildKeysetClauses } from '../../database/keyset.ts';
import { empty, queryRows, sql, type Database } from '../../database/query.ts';
import type { Values } from './recordAuditEvent.ts';
import { listRecordTypes } from './recordTypes.ts';
import type { AuditLogEntry, AuditLogQuery } from './schemas.ts';

export interface AuditEventRow extends Omit<
  AuditLogEntry,
  'id' | 'kind' | 'changes' | 'isRecordDeleted'
> {
  id: number;
  valuesBefore: Values | null;
  valuesAfter: Values | null;
}

/** Reads one page, newest first. Names are joined, so an erased one is not shown. */
export function listAuditEventRows(
  database: Database,
  { actorId, kind, cursor }: AuditLogQuery,
): Promise<AuditEventRow[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`events.created_at`, id: sql`events.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT events.id, events.created_at, actor_id, action, description, record_type,
        record_id, events.booking_id, values_before, values_after,
        (SELECT name FROM users WHERE id = actor_id) AS actor_name,
        coalesce(
          (
            SELECT code || ' · ' || name FROM bookings
            JOIN booking_travellers ON booking_id = bookings.id AND position = 0
            WHERE bookings.id = events.booking_id
          ),
          (SELECT name FROM users WHERE id = events.user_id),
          (SELECT name FROM enquiries WHERE id = CASE record_type WHEN 'enquiry' THEN record_id END::uuid)
        ) AS subject
      FROM audit_events AS events
      WHERE ${isAfterCursor}
        ${actorId ? sql`AND actor_id = ${actorId}` : empty}
        ${kind ? sql`AND record_type = ANY (${listRecordTypes(kind)})` : empty}
      ${orderAndLimit}`,
    // The best index depends on how rare the actor or the kind is.
    { forceCustomPlan: true },
  );
}

/** The name of each of `ids` that still exists. It covers every table that staff can delete from. */
export async function findRecordNames(
  database: Database,
  ids: string[],
): Promise<Map<string, string>> {
  const uuids = ids.filter((id) => z.uuid().safeParse(id).success);
  const rows = await queryRows<{ id: string; name: string }>(
    database,
    sql`
      SELECT id::text, name FROM destinations WHERE id = ANY (${ids})
      UNION ALL SELECT id::text, name FROM hotels WHERE id = ANY (${uuids})
      UNION ALL SELECT id::text, name FROM drivers WHERE id = ANY (${uuids}) AND NOT is_removed
      UNION ALL SELECT id::text, name FROM seasons WHERE id = ANY (${uuids})
      UNION ALL SELECT id::text, title FROM packages WHERE id = ANY (${uuids})
      UNION ALL SELECT id::text, '' FROM departures WHERE id = ANY (${uuids})
      UNION ALL SELECT id::text, '' FROM flash_deals WHERE id = ANY (${uuids})
      UNION ALL SELECT id::text, '' FROM reels WHERE id = ANY (${uuids})`,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}
