import type {
  PaymentSummary,
  Refund,
  RefundAllocation,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import type { BadgeProps } from '../content/Badge';
import { getMethodLabel as getLocalizedMethodLabel } from '../../../server/src/shared/paymentMethods';
import { getLocale, t } from '../../i18n/i18n';

export { getEffectiveMethod } from '../../../server/src/shared/paymentMethods';

const REFUND_REASON_KEYS = {
  cancellation: 'refund.reasonCancellation',
  operator_cancellation: 'refund.reasonOperatorCancellation',
  late_payment: 'refund.reasonLatePayment',
  surplus: 'refund.reasonSurplus',
  incomplete_advance: 'refund.reasonIncompleteAdvance',
  booking_change: 'refund.reasonBookingChange',
} as const;

const REFUND_DESTINATION_KEYS = {
  gateway: 'refund.toGateway',
  wallet: 'refund.toWallet',
  manual: 'refund.toManual',
} as const;

const REFUND_STATUS_BADGES = {
  requested: { key: 'refund.statusRequested', tone: 'warning' },
  processing: { key: 'refund.statusProcessing', tone: 'warning' },
  succeeded: { key: 'refund.statusSucceeded', tone: 'success' },
  failed: { key: 'refund.statusFailed', tone: 'error' },
} as const;

export function getMethodLabel(method: string): string {
  return getLocalizedMethodLabel(method, getLocale());
}

export function getRefundReasonLabel(reason: Refund['reason']): string {
  return t(REFUND_REASON_KEYS[reason]);
}

export function getRefundDestinationLabel(
  destination: RefundAllocation['destination'],
): string {
  return t(REFUND_DESTINATION_KEYS[destination]);
}

/**
 * True for a succeeded refund of ₹0: staff approved nothing, or spent rewards were
 * deducted in full.
 */
export function isEmptyRefund({ status, amountPaise }: Refund): boolean {
  return status === 'succeeded' && amountPaise === 0;
}

export function getRefundBadge(refund: Refund): BadgeProps {
  if (isEmptyRefund(refund))
    return { label: t('refund.statusEmpty'), tone: 'neutral' };
  const { key, tone } = REFUND_STATUS_BADGES[refund.status];
  return { label: t(key), tone };
}

export function getRefundTitle(refund: Refund): string {
  return isEmptyRefund(refund)
    ? t('refund.emptyTitle')
    : t('refund.title', { amount: formatRupees(refund.amountPaise) });
}

export function isReceived({
  status,
}: Pick<PaymentSummary, 'status'>): boolean {
  return status === 'succeeded' || status === 'refunded';
}
