import { upperFirst } from 'es-toolkit';
import { formatCalendarDate, toIndiaDate } from '../../utils/calendarDates.ts';
import type { Refund } from '../payments/refunds/schemas.ts';
import { isRecordedMethod } from '../payments/paymentRules.ts';
import type { PaymentSummary } from '../payments/schemas.ts';

/** One row of a receipt's list of payments or refunds. */
export interface ReceiptEntry {
  date: string;
  title: string;
  detail: string;
  amountPaise: number;
}

// Holds our methods and those that the gateway reports.
const METHOD_LABELS: Record<string, string> = {
  upi: 'UPI',
  card: 'Card',
  emi: 'Card EMI',
  netbanking: 'Net banking',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  direct_upi: 'Direct UPI',
};

const REFUND_REASON_LABELS: Record<Refund['reason'], string> = {
  cancellation: 'Cancellation',
  operator_cancellation: 'Cancelled by the operator',
  late_payment: 'Paid after the booking closed',
  surplus: 'Paid more than was due',
  incomplete_advance: 'Advance not completed in time',
};

const REFUND_STATUS_LABELS: Record<Refund['status'], string> = {
  requested: 'Waiting for approval',
  processing: 'On its way',
  succeeded: 'Refunded',
  failed: "Didn't go through, and is still owed to you",
};

function formatEntryDate(instant: Date): string {
  return formatCalendarDate(toIndiaDate(instant));
}

function describeMethod(payment: PaymentSummary): string {
  const label =
    METHOD_LABELS[payment.settledMethod ?? payment.method] ?? 'Online';
  return payment.emiMonths ? `${label}, ${payment.emiMonths} months` : label;
}

/** Returns no entry for an unpaid attempt, and a second one for a wallet debit. */
export function buildPaymentEntries(payment: PaymentSummary): ReceiptEntry[] {
  if (!payment.succeededAt) return [];

  const date = formatEntryDate(payment.succeededAt);
  const purpose = upperFirst(payment.purpose);
  return [
    {
      date,
      title: `${purpose} · ${describeMethod(payment)}`,
      detail: isRecordedMethod(payment.method)
        ? payment.payerName
        : `${payment.payerName} · ${payment.providerRef}`,
      amountPaise: payment.amountPaise,
    },
    {
      date,
      title: `${purpose} · Pamposh wallet`,
      detail: payment.payerName,
      amountPaise: payment.walletDebitPaise,
    },
  ].filter((entry) => entry.amountPaise > 0);
}

export function buildRefundEntry(refund: Refund): ReceiptEntry {
  return {
    date: formatEntryDate(refund.completedAt ?? refund.createdAt),
    title: REFUND_REASON_LABELS[refund.reason],
    detail: REFUND_STATUS_LABELS[refund.status],
    amountPaise: refund.amountPaise,
  };
}
