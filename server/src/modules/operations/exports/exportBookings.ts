import { capitalize } from 'es-toolkit';
import type { Context } from '../../../context.ts';
import type { FileDownload } from '../../../http/fileDownload.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import { STATUS_LABELS } from '../../../shared/bookingStatuses.ts';
import { buildStatement } from '../../../shared/buildStatement.ts';
import type { BookingDetailRow } from '../../bookings/reading/detailQueries.ts';
import { summarizeLines } from '../../bookings/money/lines.ts';
import type { Booking } from '../../bookings/schemas.ts';
import {
  createCsvDownload,
  formatPhoneCell,
  formatTimeCell,
  toRupees,
  type CsvColumns,
} from './csvFile.ts';
import { listBookingBatch } from './queries.ts';

type ExportRow = BookingDetailRow &
  Pick<Booking, 'discountPaise' | 'statement'>;

const columns: CsvColumns<ExportRow> = {
  Booking: (row) => row.code,
  'Booked at (IST)': (row) => formatTimeCell(row.createdAt),
  'Booked through': (row) => capitalize(row.source),
  Stage: (row) => STATUS_LABELS[row.status],
  Package: (row) => row.packageTitle,
  'Start date': (row) => row.startDate,
  'End date': (row) => row.endDate,
  'Lead traveller': (row) => row.leadName,
  Phone: (row) => formatPhoneCell(row.leadPhone),
  Travellers: (row) => row.travellers,
  'Other travellers': (row) => row.travellerNames.slice(1).join(', '),
  'Discount (₹)': (row) => toRupees(row.discountPaise),
  'Total (₹)': (row) => toRupees(row.totalPaise),
  'Paid (₹)': (row) => toRupees(row.paidPaise),
  'Due (₹)': (row) => toRupees(row.hasOpenBalance ? row.duePaise : 0),
  'Balance due date': (row) => row.balanceDueDate,
  'Received (₹)': (row) => toRupees(row.statement.receivedPaise),
  'Refunded (₹)': (row) => toRupees(row.statement.refundedPaise),
  'Refund owed (₹)': (row) => toRupees(row.statement.refundOwedPaise),
  'Cancellation fee (₹)': (row) => toRupees(row.statement.feePaise),
  'Rewards kept (₹)': (row) => toRupees(row.statement.spentRewardsPaise),
};

export function exportBookings(
  { pool }: Context,
  range: DateRange,
): Promise<FileDownload> {
  return createCsvDownload({
    name: 'bookings',
    range,
    columns,
    listBatch: async (lastRow) => {
      const rows = await listBookingBatch(pool, range, lastRow);
      return rows.map((row) => ({
        ...row,
        ...summarizeLines(row.lines, row.travellers),
        statement: buildStatement(row),
      }));
    },
  });
}
