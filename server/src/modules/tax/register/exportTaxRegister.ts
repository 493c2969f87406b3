import type { Context } from '../../../context.ts';
import type { FileDownload } from '../../../http/fileDownload.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import { STATE_NAMES } from '../../../shared/gstStates.ts';
import { TAX_DOCUMENT_LABELS } from '../../../shared/taxDocuments.ts';
import {
  createCsvDownload,
  toRupees,
  type CsvColumns,
} from '../../operations/exports/csvFile.ts';
import { listAmounts } from '../../bookings/invoicing/rules/balances.ts';
import {
  negateTaxAmounts,
  sumTaxAmounts,
  type TaxAmounts,
} from '../../bookings/invoicing/rules/taxAmounts.ts';
import { SERVICE_CODE } from '../../bookings/invoicing/rules/taxRecords.ts';
import { listRegisterBatch, type RegisterDocument } from './queries.ts';

interface RegisterRow extends RegisterDocument {
  status: string;
  /** The signed amounts that the document adds to the period's supplies and advances. */
  gross: TaxAmounts;
  /** The advances in `gross` whose tax a receipt voucher has counted. */
  adjusted: TaxAmounts;
  net: TaxAmounts;
}

function describeStatus(
  { issuedOn, cancelledOn, corrections }: RegisterDocument,
  { startDate, endDate }: DateRange,
): string {
  const isCancelled = cancelledOn !== null && cancelledOn <= endDate;
  if (issuedOn < startDate)
    return isCancelled
      ? 'Cancelled, from an earlier period'
      : 'Reduced, from an earlier period';
  if (isCancelled) return 'Cancelled';
  return corrections.length > 0 ? 'Reduced' : 'Issued';
}

/** Ignores what happened after the range, so that a filed period never changes. */
function buildRegisterRow(
  document: RegisterDocument,
  range: DateRange,
): RegisterRow {
  const { kind, amounts, issuedOn, corrections, advances } = document;
  const isNegative = kind === 'refund_voucher' || kind === 'credit_note';
  const signedAmounts = isNegative ? negateTaxAmounts(amounts) : amounts;
  const gross = sumTaxAmounts(
    issuedOn < range.startDate ? [] : [signedAmounts],
    corrections,
  );
  const adjusted = sumTaxAmounts(listAmounts(advances));
  return {
    ...document,
    status: describeStatus(document, range),
    gross,
    adjusted,
    net: sumTaxAmounts([gross], [adjusted]),
  };
}

/** The form that GST returns use: `07-Delhi`. */
function formatStateCell(stateCode: string): string {
  return `${stateCode}-${STATE_NAMES[stateCode]}`;
}

const columns: CsvColumns<RegisterRow> = {
  Date: (row) => row.issuedOn,
  Type: (row) => TAX_DOCUMENT_LABELS[row.kind],
  Number: (row) => row.number,
  Status: (row) => row.status,
  Booking: (row) => row.snapshot.trip.bookingCode,
  Buyer: (row) => row.snapshot.buyer.name,
  'Buyer GSTIN': (row) => row.snapshot.buyer.gstin,
  'Buyer address': (row) => row.snapshot.buyer.address,
  'Place of supply': (row) => formatStateCell(row.snapshot.terms.placeOfSupply),
  SAC: () => SERVICE_CODE,
  'Rate (%)': (row) => row.snapshot.terms.ratePercent,
  'Taxable value (₹)': (row) => toRupees(row.gross.taxablePaise),
  'CGST (₹)': (row) => toRupees(row.gross.cgstPaise),
  'SGST (₹)': (row) => toRupees(row.gross.sgstPaise),
  'IGST (₹)': (row) => toRupees(row.gross.igstPaise),
  'Total (₹)': (row) => toRupees(row.gross.totalPaise),
  'Advances adjusted (₹)': (row) => toRupees(row.adjusted.totalPaise),
  'Adjusted taxable value (₹)': (row) => toRupees(row.adjusted.taxablePaise),
  'Adjusted CGST (₹)': (row) => toRupees(row.adjusted.cgstPaise),
  'Adjusted SGST (₹)': (row) => toRupees(row.adjusted.sgstPaise),
  'Adjusted IGST (₹)': (row) => toRupees(row.adjusted.igstPaise),
  'Net taxable value (₹)': (row) => toRupees(row.net.taxablePaise),
  'Net CGST (₹)': (row) => toRupees(row.net.cgstPaise),
  'Net SGST (₹)': (row) => toRupees(row.net.sgstPaise),
  'Net IGST (₹)': (row) => toRupees(row.net.igstPaise),
  'Vouchers adjusted': (row) =>
    row.advances.map(({ number }) => number).join(', '),
  'Original document': (row) => row.original?.number,
  'Original date': (row) => row.original?.issuedOn,
  'Advance received on': (row) => row.receivedOn,
  'Supplier GSTIN': (row) => row.snapshot.supplier.gstin,
};

export function exportTaxRegister(
  { pool }: Context,
  range: DateRange,
): Promise<FileDownload> {
  return createCsvDownload({
    name: 'gst-register',
    range,
    columns,
    listBatch: async (lastRow) => {
      const documents = await listRegisterBatch(pool, range, lastRow);
      return documents.map((document) => buildRegisterRow(document, range));
    },
  });
}
