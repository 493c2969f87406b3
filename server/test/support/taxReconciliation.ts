/** Has no rows while the operator is not registered. */
const BOOKING_TOTALS = `
  SELECT bookings.id, status, total_paise, has_invoice, invoiced_paise,
    paid_paise - requested_paise AS kept_paise, held_paise, registration.*,
    EXISTS (
      SELECT FROM booking_status_changes
      WHERE booking_id = bookings.id AND status IN ('completed', 'cancelled')
        AND undone_at IS NULL AND id > last_status_change_id
    ) AS is_finished
  FROM bookings, (SELECT * FROM tax_registration LIMIT 1) AS registration,
    LATERAL (
      SELECT count(*) > 0 AS has_invoice,
        coalesce(sum(CASE kind WHEN 'credit_note' THEN -total_paise ELSE total_paise END), 0)
          AS invoiced_paise
      FROM tax_documents
      WHERE booking_id = bookings.id AND kind IN ('invoice', 'credit_note', 'debit_note')
    ) AS invoices,
    LATERAL (
      SELECT coalesce(sum(amount_paise), 0) AS requested_paise
      FROM refunds WHERE booking_id = bookings.id AND status = 'requested'
    ) AS requested,
    LATERAL (
      SELECT coalesce(sum(amount_paise), 0) AS held_paise
      FROM ledger_entries WHERE booking_id = bookings.id AND channel <> 'refund_owed'
    ) AS held`;

const OPEN_ADVANCES = `
  SELECT vouchers.id, booking_id, cancelled_on,
    vouchers.total_paise - coalesce(sum(adjustments.total_paise), 0) AS open_paise,
    vouchers.taxable_paise - coalesce(sum(adjustments.taxable_paise), 0) AS open_taxable_paise
  FROM tax_documents AS vouchers
  LEFT JOIN advance_adjustments AS adjustments ON voucher_id = vouchers.id
  WHERE kind = 'receipt_voucher' GROUP BY vouchers.id`;

/** Each query returns the rows that violate its invariant. */
export const QUERY_BY_TAX_INVARIANT = {
  'invoices and notes equal the money kept, or the total of a live booking': `
    SELECT * FROM (${BOOKING_TOTALS}) AS totals
    WHERE (is_finished OR has_invoice) AND invoiced_paise
      <> CASE WHEN status IN ('cancelled', 'expired') THEN kept_paise ELSE total_paise END`,

  'open advances never exceed the money that is held and not invoiced': `
    SELECT totals.id, sum(open_paise) AS open_paise, held_paise, invoiced_paise
    FROM (${BOOKING_TOTALS}) AS totals JOIN (${OPEN_ADVANCES}) AS advances ON booking_id = totals.id
    GROUP BY totals.id, held_paise, invoiced_paise
    HAVING sum(open_paise) > greatest(0, held_paise - invoiced_paise)`,

  'until the invoice, open advances equal the money received since the registration': `
    SELECT totals.id, held_paise FROM (${BOOKING_TOTALS}) AS totals
    WHERE NOT has_invoice AND NOT EXISTS (
      SELECT FROM ledger_entries
      WHERE booking_id = totals.id AND (id <= last_ledger_entry_id OR moved_on < started_on)
    ) AND held_paise <> (
      SELECT coalesce(sum(open_paise), 0) FROM (${OPEN_ADVANCES}) AS advances
      WHERE booking_id = totals.id
    )`,

  'a closed or cancelled advance keeps no tax': `
    SELECT * FROM (${OPEN_ADVANCES}) AS advances
    WHERE open_paise < 0 OR (open_paise = 0 AND open_taxable_paise <> 0)
      OR (cancelled_on IS NOT NULL AND open_paise <> 0)`,

  'tax document numbers run from 1 to their counter without a gap': `
    SELECT * FROM (
      SELECT split_part(number, '/', 2) AS financial_year, kind, count(*) AS document_count,
        max(split_part(number, '/', 3)::integer) AS last_serial
      FROM tax_documents GROUP BY 1, 2
    ) AS series FULL JOIN (
      SELECT financial_year, key AS kind, value::integer AS counted_serial
      FROM tax_document_counters, jsonb_each_text(last_serial_by_kind)
    ) AS counters USING (financial_year, kind)
    WHERE document_count <> last_serial OR last_serial IS DISTINCT FROM counted_serial`,
};
