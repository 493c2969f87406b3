import type { Context } from '../../../context.ts';
import type { FileDownload } from '../../../http/fileDownload.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { STAGE_LABELS } from '../labels.ts';
import {
  createCsvDownload,
  formatPhoneCell,
  formatTimeCell,
  toRupees,
  type CsvColumns,
} from './csvFile.ts';
import { listBookingBatch } from './queries.ts';

const columns: CsvColumns<BookingRow> = {
  Booking: (row) => row.code,
  'Booked at (IST)': (row) => formatTimeCell(row.createdAt),
  'Booked through': (row) => (row.source === 'app' ? 'App' : 'Staff'),
  Stage: (row) => STAGE_LABELS[row.status],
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
  'Due (₹)': (row) => toRupees(row.duePaise),
  'Balance due date': (row) => row.balanceDueDate,
};

export function exportBookings(
  { pool }: Context,
  range: DateRange,
): Promise<FileDownload> {
  return createCsvDownload({
    name: 'bookings',
    range,
    columns,
    listBatch: (lastRow) => listBookingBatch(pool, range, lastRow),
  });
}
