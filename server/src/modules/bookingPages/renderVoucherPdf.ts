import { compact } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { FileDownload } from '../../http/fileDownload.ts';
import { formatDateRange, formatIndiaTime } from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { getOperator } from '../operator/queries.ts';
import {
  getBalanceLabel,
  listOperatorDetails,
} from '../receipts/buildReceipt.ts';
import type { DetailRow } from '../receipts/pdfContent.ts';
import { renderPdf } from '../receipts/renderPdf.ts';
import type { VoucherContent } from '../vouchers/schemas.ts';
import type { PageData } from './readPageData.ts';
import { listTripRows, type TripRow } from './tripRows.ts';

const ROW_HEADINGS: Record<TripRow['kind'], string> = {
  arrival: 'Arrival',
  pickup: 'Meeting',
  transport: 'Transport',
  stay: 'Stay',
  party: 'Party',
};

function joinLines(lines: (string | null | undefined)[]): string {
  return compact(lines).join('\n');
}

function listDetails(
  voucher: VoucherContent,
  tripRows: TripRow[],
): DetailRow[] {
  return [
    {
      label: 'Dates',
      text: formatDateRange(voucher.startDate, voucher.endDate),
    },
    ...tripRows.map(({ kind, label, text, phone }) => ({
      label: ROW_HEADINGS[kind],
      text: joinLines([label, text, phone && formatPhone(phone)]),
    })),
    {
      label: 'From us',
      text: joinLines([voucher.note?.text, voucher.earlierNote?.text]),
    },
    ...voucher.advisories.map(({ destinationName, text }) => ({
      label: 'Advisory',
      text: `${destinationName}: ${text}`,
    })),
    ...voucher.itinerary.map(({ day, title, text }) => ({
      label: `Day ${day}`,
      text: joinLines([title, text]),
    })),
  ].filter(({ text }) => text !== '');
}

/** The caller has consumed `pdfLimiter`. */
export async function renderVoucherPdf(
  { pool, clock }: Context,
  data: PageData,
): Promise<FileDownload> {
  const { booking, voucher } = data;
  if (!voucher) throw new NotFoundError('notFound.voucher');
  const operator = await getOperator(pool);
  const content = await renderPdf({
    title: 'Trip pass',
    reference: booking.code,
    titleDetails: [
      `Booking ${booking.code}`,
      formatIndiaTime(clock.now(), "d MMM yyyy, h:mm aaa 'IST'"),
    ],
    issuerName: operator.name,
    issuerDetails: listOperatorDetails(operator),
    heading: booking.packageTitle,
    details: listDetails(voucher, listTripRows(data, 'en')),
    sections: [],
    subtotals: [{ label: 'Paid', amountPaise: booking.paidPaise }],
    total: { label: getBalanceLabel(booking), amountPaise: booking.duePaise },
    footnote: "Your trip's page has the latest details.",
  });
  return { fileName: `Trip-pass-${booking.code}.pdf`, content };
}
