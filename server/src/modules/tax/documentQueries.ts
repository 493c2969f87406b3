import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../database/query.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import {
  type BookingRow,
  bookingColumns,
  bookingTables,
} from '../bookings/queries.ts';
import type { TaxAmounts } from '../bookings/invoicing/rules/taxAmounts.ts';
import type { IssuedDocument } from '../bookings/invoicing/rules/taxRecords.ts';
import type { TaxDocumentSummary } from './schemas.ts';
import { amountsJson } from '../bookings/invoicing/recordQueries.ts';

export interface DocumentReference {
  number: string;
  issuedOn: CalendarDate;
}

/** An issued document with the references to its original and its advances. */
export interface TaxDocumentDetail extends IssuedDocument, DocumentReference {
  original: DocumentReference | null;
  /** The adjustment of each receipt voucher by this invoice or note. */
  advances: (DocumentReference & { amounts: TaxAmounts })[];
}

/** Selects a TaxDocumentDetail from `tax_documents AS documents`. */
export const documentDetailColumns = sql`
  id, kind, number, issued_on, ${amountsJson} AS amounts, snapshot, payment_id,
  received_on, original_id, cancelled_on,
  (
    SELECT json_build_object('number', number, 'issuedOn', issued_on)
    FROM tax_documents WHERE id = documents.original_id
  ) AS original,
  to_json(ARRAY(
    SELECT json_build_object('number', number, 'issuedOn', issued_on, 'amounts', amounts)
    FROM (
      SELECT voucher_id, ${amountsJson} AS amounts FROM advance_adjustments
      WHERE document_id = documents.id AND documents.kind <> 'refund_voucher'
    ) AS adjustments
    JOIN tax_documents ON id = voucher_id ORDER BY sequence_number
  )) AS advances`;

export function findDocumentBooking(
  database: Database,
  documentId: string,
): Promise<BookingRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${bookingColumns} FROM ${bookingTables}
      WHERE bookings.id = (SELECT booking_id FROM tax_documents WHERE id = ${documentId})`,
  );
}

export function findTaxDocument(
  database: Database,
  bookingId: string,
  documentId: string,
): Promise<TaxDocumentDetail | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${documentDetailColumns} FROM tax_documents AS documents
      WHERE id = ${documentId} AND booking_id = ${bookingId}`,
  );
}

/** In the order of issue. It checks no access. */
export function listTaxDocuments(
  database: Database,
  bookingId: string,
): Promise<TaxDocumentSummary[]> {
  return queryRows(
    database,
    sql`
      SELECT id, kind, number, issued_on, cancelled_on,
        taxable_paise, cgst_paise, sgst_paise, igst_paise, total_paise,
        kind = 'invoice' AND EXISTS (
          SELECT FROM tax_documents
          WHERE booking_id = documents.booking_id AND kind = 'invoice' AND original_id = documents.id
        ) AS is_replaced
      FROM tax_documents AS documents WHERE booking_id = ${bookingId} ORDER BY sequence_number`,
  );
}
