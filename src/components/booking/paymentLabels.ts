import type {
  PaymentSummary,
  Refund,
  RefundAllocation,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import type { BadgeProps } from '../content/Badge';

export {
  getEffectiveMethod,
  getMethodLabel,
} from '../../../server/src/shared/paymentMethods';

export const REFUND_REASON_LABELS: Record<Refund['reason'], string> = {
  cancellation: 'The booking was cancelled',
  operator_cancellation: 'Cancelled with no fee',
  late_payment: 'A payment arrived after the booking ended',
  surplus: 'More was paid than was due',
  incomplete_advance: "The advance wasn't completed",
  booking_change: 'A change lowered the total',
};

export const REFUND_DESTINATION_LABELS: Record<
  RefundAllocation['destination'],
  string
> = {
  gateway: 'To the account that paid',
  wallet: 'To the Pamposh wallet',
  manual: 'By hand, from our team',
};

const REFUND_STATUS_BADGES: Record<Refund['status'], BadgeProps> = {
  requested: { label: 'Awaiting approval', tone: 'warning' },
  processing: { label: 'On its way', tone: 'warning' },
  succeeded: { label: 'Refunded', tone: 'success' },
  failed: { label: 'Delayed', tone: 'error' },
};

/** Staff approved ₹0, or spent rewards took the whole amount, so no money moved. */
export function isEmptyRefund({ status, amountPaise }: Refund): boolean {
  return status === 'succeeded' && amountPaise === 0;
}

export function getRefundBadge(refund: Refund): BadgeProps {
  return isEmptyRefund(refund)
    ? { label: 'Nothing to return', tone: 'neutral' }
    : REFUND_STATUS_BADGES[refund.status];
}

export function getRefundTitle(refund: Refund): string {
  return isEmptyRefund(refund)
    ? 'No refund'
    : `${formatRupees(refund.amountPaise)} refund`;
}

export function isReceived({
  status,
}: Pick<PaymentSummary, 'status'>): boolean {
  return status === 'succeeded' || status === 'refunded';
}
