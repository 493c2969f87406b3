import { compact, partition, sumBy } from 'es-toolkit';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import type { z } from 'zod';
import {
  formatCalendarDate,
  formatIndiaTime,
} from '../../utils/calendarDates.ts';
import { formatRupees } from '../../utils/money.ts';
import type { bookingSchema, BookingStatus } from '../bookings/schemas.ts';
import type { Operator } from '../operator/schemas.ts';
import {
  buildPaymentEntries,
  buildRefundEntry,
  type ReceiptEntry,
} from './receiptEntries.ts';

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

const STATUS_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'Waiting for the advance',
  advance_paid: 'Advance paid',
  fully_paid: 'Fully paid',
  confirmed: 'Confirmed',
  on_trip: 'On trip',
  completed: 'Completed',
  cancelled: 'Cancelled',
  expired: 'Expired',
};

function sumAmountsPaise(items: { amountPaise: number }[]): number {
  return sumBy(items, (item) => item.amountPaise);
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

function listCharges(booking: ParsedBooking): ReceiptAmount[] {
  return [
    {
      label: `${booking.travellers} × ${formatRupees(booking.pricePerPersonPaise)} per person`,
      amountPaise: booking.pricePerPersonPaise * booking.travellers,
    },
    { label: 'Discount', amountPaise: -booking.discountPaise },
  ].filter((charge) => charge.amountPaise !== 0);
}

function listRefundSubtotals({ refunds }: ParsedBooking): ReceiptAmount[] {
  const [succeeded, pending] = partition(
    refunds,
    (refund) => refund.status === 'succeeded',
  );
  return [
    { label: 'Total refunded', amountPaise: sumAmountsPaise(succeeded) },
    { label: 'Refund pending', amountPaise: sumAmountsPaise(pending) },
  ].filter((subtotal) => subtotal.amountPaise > 0);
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
  const payments = booking.payments.flatMap(buildPaymentEntries);
  return {
    operatorName: operator.name,
    operatorDetails: listOperatorDetails(operator),
    bookingCode: booking.code,
    issuedAt: formatIndiaTime(now, "d MMM yyyy, h:mm aaa 'IST'"),
    packageTitle: booking.packageTitle,
    tripDetails: listTripDetails(booking),
    charges: listCharges(booking),
    total: {
      label: 'Trip total, including GST',
      amountPaise: booking.totalPaise,
    },
    payments,
    refunds: booking.refunds
      .filter(({ amountPaise }) => amountPaise > 0)
      .map(buildRefundEntry),
    subtotals: [
      { label: 'Total received', amountPaise: sumAmountsPaise(payments) },
      ...listRefundSubtotals(booking),
    ],
    balance: {
      label: getBalanceLabel(booking),
      amountPaise: booking.duePaise,
    },
  };
}
