import { compact } from 'es-toolkit';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import type { z } from 'zod';
import {
  formatCalendarDate,
  formatIndiaTime,
} from '../../utils/calendarDates.ts';
import type { bookingSchema } from '../bookings/schemas.ts';
import type { Operator } from '../operator/schemas.ts';
import { listPaymentEntries, listRefundEntries } from './receiptEntries.ts';
import type { DetailRow, PdfContent } from './pdfContent.ts';
import { STATUS_LABELS } from '../../shared/bookingStatuses.ts';
import { listStatementRows } from '../../shared/statementRows.ts';
import { isDueOnArrival } from '../../shared/paymentTerms.ts';

type ParsedBooking = z.output<typeof bookingSchema>;

export function listOperatorDetails({
  gstin,
  helplinePhone,
  whatsappPhone,
}: Operator): string[] {
  return compact([
    gstin && `GSTIN ${gstin}`,
    helplinePhone && `Helpline ${formatIncompletePhoneNumber(helplinePhone)}`,
    whatsappPhone && `WhatsApp ${formatIncompletePhoneNumber(whatsappPhone)}`,
  ]);
}

function listTripDetails(booking: ParsedBooking): DetailRow[] {
  return [
    { label: 'Status', text: STATUS_LABELS[booking.status] },
    {
      label: 'Dates',
      text: `${formatCalendarDate(booking.startDate)} – ${formatCalendarDate(booking.endDate)}`,
    },
    { label: 'Travellers', text: booking.travellerNames.join(', ') },
    { label: 'Phone', text: formatIncompletePhoneNumber(booking.leadPhone) },
  ].filter((detail) => detail.text !== '');
}

export function getBalanceLabel(
  booking: Pick<
    ParsedBooking,
    'status' | 'duePaise' | 'balanceDueDate' | 'startDate'
  >,
): string {
  const { status, duePaise, balanceDueDate } = booking;
  // Until the advance is paid, part of the amount is due before balanceDueDate.
  if (duePaise === 0 || status === 'pending_payment') return 'Left to pay';
  if (isDueOnArrival(booking)) return 'Balance due on arrival';
  return `Balance due by ${formatCalendarDate(balanceDueDate)}`;
}

export function buildReceipt(
  booking: ParsedBooking,
  operator: Operator,
  now: Date,
): PdfContent {
  const { charges, total, settlements } = listStatementRows(booking);
  return {
    title: 'Receipt',
    reference: booking.code,
    titleDetails: [
      `Booking ${booking.code}`,
      formatIndiaTime(now, "d MMM yyyy, h:mm aaa 'IST'"),
    ],
    issuerName: operator.name,
    issuerDetails: listOperatorDetails(operator),
    heading: booking.packageTitle,
    details: listTripDetails(booking),
    sections: [
      { title: 'Price', amounts: charges, total },
      { title: 'Payments', entries: listPaymentEntries(booking) },
      { title: 'Refunds', entries: listRefundEntries(booking) },
    ],
    subtotals: settlements,
    total: {
      label: getBalanceLabel(booking),
      amountPaise: booking.duePaise,
    },
    footnote: 'This is a record of payments and refunds, not a tax invoice.',
  };
}
