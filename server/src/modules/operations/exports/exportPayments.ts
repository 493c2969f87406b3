import type { Context } from '../../../context.ts';
import type { FileDownload } from '../../../http/fileDownload.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import { getMethodLabel } from '../../../shared/paymentMethods.ts';
import {
  createCsvDownload,
  formatPhoneCell,
  formatTimeCell,
  toRupees,
  type CsvColumns,
} from './csvFile.ts';
import { listLedgerBatch, type LedgerRow } from './queries.ts';

const STATUS_LABELS: Record<LedgerRow['status'], string> = {
  processing: 'In progress',
  succeeded: 'Completed',
  failed: 'Failed',
};

/** The prefix stops Excel from rounding a long reference or dropping its zeros. */
function formatNoteCell({ kind, note }: LedgerRow): string | null {
  return note && kind === 'payment' ? `Ref. ${note}` : note;
}

const columns: CsvColumns<LedgerRow> = {
  'Time (IST)': (row) => formatTimeCell(row.createdAt),
  Type: (row) => (row.kind === 'payment' ? 'Payment' : 'Refund'),
  Status: (row) => STATUS_LABELS[row.status],
  'Amount (₹)': (row) => toRupees(row.amountPaise),
  'Wallet (₹)': (row) => toRupees(row.walletPaise),
  Method: (row) => row.method && getMethodLabel(row.method),
  Booking: (row) => row.code,
  Package: (row) => row.packageTitle,
  'Lead traveller': (row) => row.leadName,
  Phone: (row) => formatPhoneCell(row.leadPhone),
  'Paid by': (row) => row.payerName,
  'Recorded or approved by': (row) => row.staffName,
  Note: formatNoteCell,
  'Gateway order': (row) => row.providerRef,
};

export function exportPayments(
  { pool }: Context,
  range: DateRange,
): Promise<FileDownload> {
  return createCsvDownload({
    name: 'payments',
    range,
    columns,
    listBatch: (lastRow) => listLedgerBatch(pool, range, lastRow),
  });
}
