import { compact } from 'es-toolkit';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import type { z } from 'zod';
import {
  formatCalendarDate,
  formatIndiaTime,
} from '../../utils/calendarDates.ts';
import type { bookingSchema } from '../bookings/schemas.ts';
import type { Operator } from '../operator/schemas.ts';
import {
  listPaymentEntries,
  listRefundEntries,
  type ReceiptEntry,
} from './receiptEntries.ts';
import { STATUS_LABELS } from '../../shared/bookingStatuses.ts';
import { listStatementRows } from '../../shared/statementRows.ts';

type ParsedBooking = z.output<typeof bookingSchema>;

export interface ReceiptAmount {
  label: string;
  amountPaise: number;
}

/** Everything that a receipt says, apart from its layout. */
export interface Receipt {
  operatorName: string;
  operatorDetails: string[];
  bookingCode: string;
  issuedAt: string;
  packageTitle: string;
  tripDetails: { label: string; text: string }[];
  charges: ReceiptAmount[];
  total: ReceiptAmount;
  payments: ReceiptEntry[];
  refunds: ReceiptEntry[];
  subtotals: ReceiptAmount[];
  balance: ReceiptAmount;
}

function listOperatorDetails({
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

function listTripDetails(booking: ParsedBooking): Receipt['tripDetails'] {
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

function getBalanceLabel({
  status,
  duePaise,
  balanceDueDate,
}: ParsedBooking): string {
  // Until the advance is paid, part of the amount is due before balanceDueDate.
  if (duePaise === 0 || status === 'pending_payment') return 'Left to pay';
  return `Balance due by ${formatCalendarDate(balanceDueDate)}`;
}

export function buildReceipt(
  booking: ParsedBooking,
  operator: Operator,
  now: Date,
): Receipt {
  const { charges, total, settlements } = listStatementRows(booking);
  return {
    operatorName: operator.name,
    operatorDetails: listOperatorDetails(operator),
    bookingCode: booking.code,
    issuedAt: formatIndiaTime(now, "d MMM yyyy, h:mm aaa 'IST'"),
    packageTitle: booking.packageTitle,
    tripDetails: listTripDetails(booking),
    charges,
    total,
    payments: listPaymentEntries(booking),
    refunds: listRefundEntries(booking),
    subtotals: settlements,
    balance: {
      label: getBalanceLabel(booking),
      amountPaise: booking.duePaise,
    },
  };
}
