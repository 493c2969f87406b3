import {
  queryOptionalRow,
  sql,
  type Database,
} from '../../../database/query.ts';
import {
  buildStatement,
  type StatementSource,
} from '../../../shared/buildStatement.ts';
import {
  linesJson,
  REFUND_OWED_CHANNEL,
  statementEntriesJson,
} from '../money/statementQueries.ts';
import { refundJson } from '../money/refundJson.ts';
import { bookingTables, endDate, leadName } from '../queries.ts';
import type { TaxRecords } from './rules/taxRecords.ts';

/** The TaxAmounts of a row of `tax_documents` or `advance_adjustments`, as JSON. */
export const amountsJson = sql`
  json_build_object(
    'taxablePaise', taxable_paise, 'cgstPaise', cgst_paise, 'sgstPaise', sgst_paise,
    'igstPaise', igst_paise, 'totalPaise', total_paise
  )`;

/** A row of `tax_documents` as an IssuedDocument in JSON. */
const documentJson = sql`
  json_build_object(
    'id', id, 'kind', kind, 'amounts', ${amountsJson}, 'snapshot', snapshot,
    'paymentId', payment_id, 'receivedOn', received_on, 'originalId', original_id,
    'cancelledOn', cancelled_on
  )`;

// A table of one row is never analysed. Without LIMIT, the planner expects thousands of rows.
const operatorTables = sql`
  (SELECT * FROM tax_registration LIMIT 1) AS registration,
  (SELECT * FROM operator_settings LIMIT 1) AS operator`;

// Compares the payment's first entry, because a correction appends a later one.
const earlyPaymentIds = sql`
  ARRAY(
    SELECT payment_id FROM ledger_entries AS entries
    WHERE booking_id = bookings.id AND kind = 'payment' AND reversed_entry_id IS NULL
    GROUP BY payment_id
    HAVING min(id) <= registration.last_ledger_entry_id
      OR (array_agg(moved_on ORDER BY id DESC))[1] < registration.started_on
  )`;

/** Resolves to undefined while the operator is not registered. */
export async function findTaxRecords(
  database: Database,
  bookingId: string,
): Promise<TaxRecords | undefined> {
  const row = await queryOptionalRow<
    Omit<TaxRecords, 'statement'> & StatementSource
  >(
    database,
    sql`
      SELECT
        json_build_object(
          'name', operator.name, 'address', operator.address, 'gstin', operator.gstin
        ) AS supplier,
        operator.gst_rate_percent AS rate_percent,
        json_build_object(
          'name', coalesce(billing.name, ${leadName}), 'stateCode', billing.state_code,
          'address', billing.address, 'gstin', billing.gstin
        ) AS buyer,
        json_build_object(
          'bookingCode', bookings.code, 'packageTitle', bookings.package_title,
          'startDate', departures.start_date, 'endDate', ${endDate}
        ) AS trip,
        bookings.status, bookings.total_paise, bookings.paid_paise, bookings.due_paise,
        ${linesJson} AS lines, ${statementEntriesJson} AS entries,
        to_json(ARRAY(SELECT ${refundJson} FROM refunds WHERE booking_id = bookings.id)) AS refunds,
        ${earlyPaymentIds} AS early_payment_ids,
        ARRAY(
          SELECT payment_id FROM ledger_entries
          WHERE booking_id = bookings.id AND channel = ${REFUND_OWED_CHANNEL}
          GROUP BY payment_id HAVING sum(amount_paise) <> 0
        ) AS refunding_payment_ids,
        (
          SELECT count(*) > 0 FROM booking_status_changes
          WHERE booking_id = bookings.id AND status IN ('completed', 'cancelled')
            AND undone_at IS NULL AND id <= registration.last_status_change_id
        ) AS has_ended_before_registration,
        to_json(ARRAY(
          SELECT ${documentJson} FROM tax_documents
          WHERE booking_id = bookings.id ORDER BY sequence_number
        )) AS documents,
        to_json(ARRAY(
          SELECT json_build_object(
            'voucherId', voucher_id, 'documentId', document_id, 'amounts', ${amountsJson}
          )
          FROM advance_adjustments
          WHERE voucher_id = ANY (ARRAY(SELECT id FROM tax_documents WHERE booking_id = bookings.id))
        )) AS adjustments
      FROM ${operatorTables}, ${bookingTables}
      LEFT JOIN billing_details AS billing ON billing.booking_id = bookings.id
      WHERE bookings.id = ${bookingId}`,
  );
  return row && { ...row, statement: buildStatement(row) };
}
