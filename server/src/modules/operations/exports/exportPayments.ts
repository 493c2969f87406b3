import type { Context } from '../../../context.ts';
import type { FileDownload } from '../../../http/fileDownload.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import { getMethodLabel } from '../../../shared/paymentMethods.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { WALLET_CHANNEL } from '../../bookings/money/ledger.ts';
import {
  createCsvDownload,
  formatPhoneCell,
  formatTimeCell,
  toRupees,
  type CsvColumns,
} from './csvFile.ts';
import { listLedgerBatch, type LedgerRow } from './queries.ts';

function formatTypeCell({ kind, isReversal }: LedgerRow): string {
  if (isReversal) return 'Correction';
  return kind === 'payment' ? 'Payment' : 'Refund';
}

/** An entry that was recorded on a later day has no time of day. */
function formatMovedAtCell({ movedOn, createdAt }: LedgerRow): string {
  return toIndiaDate(createdAt) === movedOn
    ? formatTimeCell(createdAt)
    : movedOn;
}

/** The prefix stops Excel from rounding a long reference or dropping its zeros. */
function formatNoteCell({ kind, isReversal, note }: LedgerRow): string | null {
  return note && kind === 'payment' && !isReversal ? `Ref. ${note}` : note;
}

const columns: CsvColumns<LedgerRow> = {
  'Time (IST)': formatMovedAtCell,
  Type: formatTypeCell,
  Status: (row) => (row.isReversed ? 'Reversed' : 'Completed'),
  'Amount (₹)': (row) =>
    toRupees(row.channel === WALLET_CHANNEL ? 0 : row.amountPaise),
  'Wallet (₹)': (row) =>
    toRupees(row.channel === WALLET_CHANNEL ? row.amountPaise : 0),
  Method: (row) => getMethodLabel(row.channel),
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
