import { sql } from '../../../database/query.ts';

/**
 * A clearing channel: an approved refund is debited here, and credited when a real channel
 * returns it.
 */
export const REFUND_OWED_CHANNEL = 'refund_owed';

/** No other entry reverses the row `entries`, and it reverses none. */
export const isEntryInForce = sql`(
  entries.reversed_entry_id IS NULL
  AND NOT EXISTS (SELECT FROM ledger_entries WHERE reversed_entry_id = entries.id)
)`;

/** The money that the row `bookings` received and returned, as a JSON array of StatementEntry. */
export const statementEntriesJson = sql`
  to_json(ARRAY(
    SELECT json_build_object(
      'id', id, 'kind', kind, 'channel', channel, 'amountPaise', amount_paise,
      'movedOn', moved_on, 'paymentId', payment_id
    )
    FROM ledger_entries AS entries
    WHERE booking_id = bookings.id AND channel <> ${REFUND_OWED_CHANNEL} AND ${isEntryInForce}
    ORDER BY moved_on, id
  ))`;

/** The lines of the row `bookings`, as a JSON array of BookingLine. */
export const linesJson = sql`
  to_json(ARRAY(
    SELECT json_strip_nulls(json_build_object(
      'kind', kind, 'description', description, 'quantity', quantity,
      'unitPricePaise', unit_price_paise, 'amountPaise', amount_paise, 'reason', reason
    ))
    FROM booking_lines WHERE booking_id = bookings.id ORDER BY id
  ))`;
