import {
  buildLimit,
  empty,
  queryRows,
  sql,
  type Database,
} from '../../../database/query.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import {
  documentDetailColumns,
  type TaxDocumentDetail,
} from '../documentQueries.ts';
import type { TaxAmounts } from '../../bookings/invoicing/rules/taxAmounts.ts';
import { amountsJson } from '../../bookings/invoicing/recordQueries.ts';

const BATCH_SIZE = 500;

export interface RegisterDocument extends TaxDocumentDetail {
  sequenceNumber: number;
  /** The adjustments of a receipt voucher by voids and corrections within the date range. */
  corrections: TaxAmounts[];
}

/** The documents issued in the range, after the earlier vouchers that were corrected in it. */
export function listRegisterBatch(
  database: Database,
  { startDate, endDate }: DateRange,
  lastRow?: RegisterDocument,
): Promise<RegisterDocument[]> {
  const corrections = sql`
    advance_adjustments WHERE document_id IS NULL AND adjusted_on BETWEEN ${startDate} AND ${endDate}`;
  const isAfterCursor = lastRow
    ? sql`AND (issued_on, sequence_number) > (${lastRow.issuedOn}, ${lastRow.sequenceNumber})`
    : empty;
  const firstRows = sql`ORDER BY issued_on, sequence_number ${buildLimit(BATCH_SIZE)}`;
  return queryRows(
    database,
    sql`
      SELECT ${documentDetailColumns}, sequence_number,
        to_json(ARRAY(
          SELECT ${amountsJson} FROM ${corrections} AND voucher_id = documents.id
        )) AS corrections
      FROM (
        SELECT * FROM tax_documents
        WHERE id IN (SELECT voucher_id FROM ${corrections})
          AND issued_on < ${startDate} ${isAfterCursor}
        UNION ALL (
          SELECT * FROM tax_documents
          WHERE issued_on BETWEEN ${startDate} AND ${endDate} ${isAfterCursor} ${firstRows}
        )
      ) AS documents ${firstRows}`,
  );
}
