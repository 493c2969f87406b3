import { type Database, queryRows, sql } from '../../database/query.ts';
import { REFUND_OWED_CHANNEL } from '../bookings/money/statementQueries.ts';
import type { BookingStatus } from '../bookings/schemas.ts';
import type { ActivityEntry } from './schemas.ts';

export type ActivityRow = Omit<ActivityEntry, 'kind' | 'description'> &
  (
    | { kind: 'stage' | 'undo'; detail: BookingStatus }
    | {
        kind: 'payment' | 'void' | 'refund_completed';
        /** The ledger channel. */
        detail: string;
        amountPaise: number;
      }
    | { kind: 'refund_approved'; amountPaise: number }
    | { kind: 'change'; detail: string }
  );

/** Newest first. Within one instant, `rank` orders a cause before its effect. */
export function listActivityRows(
  database: Database,
  bookingId: string,
): Promise<ActivityRow[]> {
  return queryRows(
    database,
    sql`
      WITH money AS (
        SELECT ledger_entries.*, payer_name, payments.created_by AS payer_id, CASE
          WHEN kind = 'refund' THEN 'refund_completed'
          WHEN reversed_entry_id IS NULL THEN 'payment'
          ELSE 'void'
        END AS activity_kind
        FROM ledger_entries JOIN payments ON payments.id = payment_id
        WHERE ledger_entries.booking_id = ${bookingId} AND channel <> ${REFUND_OWED_CHANNEL}
      ), events (
        kind, source_id, at, rank, sequence_number, actor_id, payer_name, detail, amount_paise, note
      ) AS (
        SELECT activity_kind, id::text, created_at,
          CASE activity_kind WHEN 'payment' THEN 1 WHEN 'void' THEN 3 ELSE 7 END, id,
          coalesce(created_by, CASE kind WHEN 'payment' THEN payer_id END),
          CASE kind WHEN 'payment' THEN payer_name END, channel, abs(amount_paise), note
        FROM money
        UNION ALL
        SELECT 'stage', id::text, changed_at,
          CASE status WHEN 'pending_payment' THEN 0 ELSE 2 END, id, changed_by, NULL,
          status, NULL, reason
        FROM booking_status_changes WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'undo', id::text, undone_at, 4, -id, undone_by, NULL, status, NULL, undo_reason
        FROM booking_status_changes WHERE booking_id = ${bookingId} AND undone_at IS NOT NULL
        UNION ALL
        SELECT 'change', id::text, created_at, 5, id, actor_id, NULL, description, NULL,
          values_after ->> 'reason'
        FROM audit_events WHERE booking_id = ${bookingId} AND record_type = 'booking'
        UNION ALL
        SELECT 'refund_approved', id::text, approved_at, 6, 0, approved_by, NULL, NULL,
          amount_paise, note
        FROM refunds WHERE booking_id = ${bookingId} AND approved_at IS NOT NULL
      )
      SELECT kind || ':' || source_id AS id, kind, at, detail, amount_paise,
        nullif(note, '') AS note, coalesce(users.name, payer_name) AS actor_name
      FROM events LEFT JOIN users ON users.id = actor_id
      ORDER BY at DESC, rank DESC, sequence_number DESC`,
  );
}
