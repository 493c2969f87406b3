import type {
  PaymentMethod,
  PaymentSummary,
  Refund,
  RefundAllocation,
} from '../../services/api/generatedApi';
import type { BadgeProps } from '../content/Badge';

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  upi: 'UPI',
  card: 'Card',
  emi: 'EMI',
  split_share: 'Split share',
  link: 'Payment link',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  direct_upi: 'Direct UPI',
};

export const REFUND_REASON_LABELS: Record<Refund['reason'], string> = {
  cancellation: 'The booking was cancelled',
  operator_cancellation: 'Cancelled with no fee',
  late_payment: 'A payment arrived after the booking ended',
  surplus: 'This amount was paid twice',
  incomplete_advance: "The advance wasn't completed",
};

export const REFUND_DESTINATION_LABELS: Record<
  RefundAllocation['destination'],
  string
> = {
  gateway: 'To the account that paid',
  wallet: 'To the Pamposh wallet',
  manual: 'By hand, from our team',
};

export const REFUND_STATUS_BADGES: Record<Refund['status'], BadgeProps> = {
  requested: { label: 'Awaiting approval', tone: 'warning' },
  processing: { label: 'On its way', tone: 'warning' },
  succeeded: { label: 'Refunded', tone: 'success' },
  failed: { label: 'Delayed', tone: 'error' },
};

export function isReceived({
  status,
}: Pick<PaymentSummary, 'status'>): boolean {
  return status === 'succeeded' || status === 'refunded';
}
