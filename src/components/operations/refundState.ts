import type {
  Refund,
  RefundAllocation,
  RefundStatus,
} from '../../services/api/generatedApi';
import { getRefundBadge } from '../booking/paymentLabels';
import type { BadgeProps } from '../content/Badge';

/** `manual` is an approved refund with money that staff have yet to hand back. */
type RefundState = RefundStatus | 'manual';

const ACTION_BADGES: Partial<Record<RefundState, BadgeProps>> = {
  requested: { label: 'To approve', tone: 'warning' },
  manual: { label: 'Return by hand', tone: 'warning' },
  failed: { label: 'Failed', tone: 'error' },
};

function requiresManualRefund({
  destination,
  status,
}: RefundAllocation): boolean {
  return (
    status === 'failed' || (status === 'processing' && destination === 'manual')
  );
}

function getRefundState({ status, allocations }: Refund): RefundState {
  return status === 'processing' && allocations.some(requiresManualRefund)
    ? 'manual'
    : status;
}

export function getStaffRefundBadge(refund: Refund): BadgeProps {
  return ACTION_BADGES[getRefundState(refund)] ?? getRefundBadge(refund);
}

export function needsStaffAction(refund: Refund): boolean {
  const state = getRefundState(refund);
  return state !== 'processing' && state !== 'succeeded';
}

/** Labels `policyAmountPaise`, which after a change is the overpayment, whatever the refund policy. */
export function getRefundBasisLabel({ reason }: Refund): string {
  return reason === 'booking_change'
    ? 'The change returns'
    : 'The policy returns';
}
