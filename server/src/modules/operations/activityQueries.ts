import { queryRows, sql, type Database } from '../../database/query.ts';
import { CHECKOUT_METHODS } from '../../shared/paymentMethods.ts';
import type { BookingStatus } from '../bookings/schemas.ts';
import type { ActivityEntry } from './schemas.ts';

export type ActivityRow = Omit<ActivityEntry, 'kind' | 'description'> &
  (
    | { kind: 'stage' | 'undo'; detail: BookingStatus }
    | {
        kind: 'payment' | 'void';
        detail: string;
        amountPaise: number;
        walletPaise: number;
      }
    | { kind: 'refund_approved' | 'refund_completed'; amountPaise: number }
    | { kind: 'change'; detail: string }
  );

/** The method of a row of `payments`, after any switch that the payer made at checkout. */
export const effectiveMethod = sql`
  CASE WHEN method = ANY (${CHECKOUT_METHODS})
    THEN coalesce(settled_method, method) ELSE method END`;

/** Newest first. Within one instant, `rank` orders a cause before its effect. */
export function listActivityRows(
  database: Database,
  bookingId: string,
): Promise<ActivityRow[]> {
  return queryRows(
    database,
    sql`
      WITH entries (
        kind, source_id, at, rank, sequence_number, actor_id, payer_name,
        detail, amount_paise, wallet_paise, note
      ) AS (
        SELECT 'payment', id::text,
          CASE status WHEN 'voided' THEN created_at ELSE succeeded_at END,
          1, sequence_number, created_by, payer_name,
          ${effectiveMethod}, amount_paise, wallet_debit_paise, reference
        FROM payments WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'void', id::text, voided_at, 3, sequence_number, voided_by, NULL,
          method, amount_paise, wallet_debit_paise, void_reason
        FROM payments WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'stage', id::text, changed_at,
          CASE status WHEN 'pending_payment' THEN 0 ELSE 2 END, id, changed_by, NULL,
          status, NULL, NULL, reason
        FROM booking_stages WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'undo', id::text, undone_at, 4, -id, undone_by, NULL,
          status, NULL, NULL, undo_reason
        FROM booking_stages WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'change', id::text, changed_at, 5, id, changed_by, NULL,
          description, NULL, NULL, NULL
        FROM booking_changes WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'refund_approved', id::text, approved_at, 6, 0, approved_by, NULL,
          NULL, amount_paise, NULL, note
        FROM refunds WHERE booking_id = ${bookingId}
        UNION ALL
        SELECT 'refund_completed', id::text, completed_at, 7, 0, (
            SELECT returned_by FROM refund_allocations
            WHERE refund_id = refunds.id AND returned_by IS NOT NULL LIMIT 1
          ), NULL, NULL, amount_paise, NULL, NULL
        FROM refunds WHERE booking_id = ${bookingId} AND amount_paise > 0
      )
      SELECT kind || ':' || source_id AS id, kind, at, detail, amount_paise,
        entries.wallet_paise, nullif(note, '') AS note,
        coalesce(users.name, payer_name) AS actor_name
      FROM entries LEFT JOIN users ON users.id = actor_id
      WHERE at IS NOT NULL
      ORDER BY at DESC, rank DESC, sequence_number DESC`,
  );
}
