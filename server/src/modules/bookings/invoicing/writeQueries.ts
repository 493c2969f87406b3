import {
  queryOneRow,
  sql,
  writeOneRow,
  type Sql,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { TaxDocumentKind } from '../../../shared/taxDocuments.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import type { TaxAmounts } from './rules/taxAmounts.ts';
import type { DraftDocument, StoredAdjustment } from './rules/taxRecords.ts';

const amountColumns = sql`taxable_paise, cgst_paise, sgst_paise, igst_paise, total_paise`;

function buildAmountValues(amounts: TaxAmounts): Sql {
  return sql`
    ${amounts.taxablePaise}, ${amounts.cgstPaise}, ${amounts.sgstPaise},
    ${amounts.igstPaise}, ${amounts.totalPaise}`;
}

/** Locks the year's counter until the transaction ends. A rollback returns the serial. */
export async function takeNextSerialForUpdate(
  transaction: Transaction,
  kind: TaxDocumentKind,
  financialYear: string,
): Promise<number> {
  const { serial } = await queryOneRow<{ serial: number }>(
    transaction,
    sql`
      INSERT INTO tax_document_counters AS counters (financial_year, last_serial_by_kind)
      VALUES (${financialYear}, jsonb_build_object(${kind}::text, 1))
      ON CONFLICT (financial_year) DO UPDATE
      SET last_serial_by_kind = counters.last_serial_by_kind || jsonb_build_object(
        ${kind}::text, coalesce((counters.last_serial_by_kind ->> ${kind}::text)::integer, 0) + 1
      )
      RETURNING (last_serial_by_kind ->> ${kind}::text)::integer AS serial`,
  );
  return serial;
}

export function insertTaxDocument(
  transaction: Transaction,
  document: DraftDocument & {
    bookingId: string;
    number: string;
    issuedOn: CalendarDate;
  },
): Promise<{ id: string }> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO tax_documents (
        booking_id, kind, number, issued_on, payment_id, received_on, original_id,
        snapshot, ${amountColumns}
      ) VALUES (
        ${document.bookingId}, ${document.kind}, ${document.number}, ${document.issuedOn},
        ${document.paymentId}, ${document.receivedOn}, ${document.originalId},
        ${JSON.stringify(document.snapshot)}, ${buildAmountValues(document.amounts)}
      )
      RETURNING id`,
  );
}

export function insertAdvanceAdjustment(
  transaction: Transaction,
  { voucherId, documentId, amounts }: StoredAdjustment,
  adjustedOn: CalendarDate,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO advance_adjustments (voucher_id, document_id, adjusted_on, ${amountColumns})
      VALUES (${voucherId}, ${documentId}, ${adjustedOn}, ${buildAmountValues(amounts)})`,
  );
}

export function markVoucherCancelled(
  transaction: Transaction,
  voucherId: string,
  cancelledOn: CalendarDate,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE tax_documents SET cancelled_on = ${cancelledOn}
      WHERE id = ${voucherId} AND cancelled_on IS NULL`,
  );
}
