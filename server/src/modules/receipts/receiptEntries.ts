import { upperFirst } from 'es-toolkit';
import type { z } from 'zod';
import { getMethodLabel } from '../../shared/paymentMethods.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { WALLET_CHANNEL } from '../bookings/money/ledger.ts';
import type { PaymentSummary } from '../bookings/money/paymentSchemas.ts';
import type { bookingSchema } from '../bookings/schemas.ts';
import { isRecordedMethod } from '../payments/paymentRules.ts';
import type { EntryRow } from './pdfContent.ts';
import type { StatementEntry } from '../../shared/buildStatement.ts';

type ReceiptBooking = Pick<
  z.output<typeof bookingSchema>,
  'statement' | 'payments'
>;

function describePayment(
  payment: PaymentSummary,
  channel: string,
): Pick<EntryRow, 'title' | 'detail'> {
  const isGatewayCharge =
    channel !== WALLET_CHANNEL && !isRecordedMethod(payment.method);
  const months =
    isGatewayCharge && payment.emiMonths ? `, ${payment.emiMonths} months` : '';
  return {
    title: `${upperFirst(payment.purpose)} · ${getMethodLabel(channel)}${months}`,
    detail: isGatewayCharge
      ? `${payment.payerName} · ${payment.providerRef}`
      : payment.payerName,
  };
}

function listEntries(
  { statement, payments }: ReceiptBooking,
  kind: StatementEntry['kind'],
  describeEntry: (
    payment: PaymentSummary,
    channel: string,
  ) => Pick<EntryRow, 'title' | 'detail'>,
): EntryRow[] {
  return statement.entries.flatMap((entry) => {
    const payment = payments.find(({ id }) => id === entry.paymentId);
    if (entry.kind !== kind || !payment) return [];
    return {
      ...describeEntry(payment, entry.channel),
      date: formatCalendarDate(entry.movedOn),
      amountPaise: Math.abs(entry.amountPaise),
    };
  });
}

export function listPaymentEntries(booking: ReceiptBooking): EntryRow[] {
  return listEntries(booking, 'payment', describePayment);
}

export function listRefundEntries(booking: ReceiptBooking): EntryRow[] {
  return listEntries(booking, 'refund', (payment, channel) => ({
    title: `Refund · ${getMethodLabel(channel)}`,
    detail: payment.payerName,
  }));
}
