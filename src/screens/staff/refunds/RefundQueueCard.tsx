import type { ReactNode } from 'react';
import {
  getRefundDestinationLabel,
  getRefundReasonLabel,
} from '../../../components/booking/paymentLabels';
import { AmountRow } from '../../../components/content/AmountRow';
import { Badge, BadgeProps } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { CardSummary } from '../../../components/operations/CardSummary';
import {
  getRefundBasisLabel,
  getStaffRefundBadge,
} from '../../../components/operations/refundState';
import type {
  RefundAllocation,
  RefundQueueItem,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { Notice } from '../../../components/feedback/Notice';

const STALLED_BADGE: BadgeProps = { label: 'Stuck', tone: 'error' };

function describeAllocation({ destination, status }: RefundAllocation): string {
  if (status === 'failed') return 'Not sent';
  if (destination !== 'manual') return getRefundDestinationLabel(destination);
  return status === 'succeeded' ? 'Returned by hand' : 'To return by hand';
}

interface RefundQueueCardProps {
  item: RefundQueueItem;
  onOpenBooking: () => void;
  children: ReactNode;
}

export function RefundQueueCard({
  item,
  onOpenBooking,
  children,
}: RefundQueueCardProps): ReactNode {
  const { refund } = item;
  const isRequested = refund.status === 'requested';
  const isStalled =
    refund.status === 'processing' && item.failureReason !== null;
  const isGoodwill = refund.policyAmountPaise === 0;
  return (
    <Card>
      <CardSummary
        title={item.leadName}
        badge={
          <Badge
            {...(isStalled ? STALLED_BADGE : getStaffRefundBadge(refund))}
          />
        }
        details={joinDetails(
          item.bookingCode,
          item.packageTitle,
          formatDate(item.startDate, 'd MMM'),
        )}
        onPress={onOpenBooking}
      >
        <Text>{getRefundReasonLabel(refund.reason)}</Text>
      </CardSummary>
      <Column gap={8}>
        {isRequested && <AmountRow label="Paid" amountPaise={item.paidPaise} />}
        {!isGoodwill &&
          (isRequested || refund.policyAmountPaise !== refund.amountPaise) && (
            <AmountRow
              label={getRefundBasisLabel(refund)}
              amountPaise={refund.policyAmountPaise}
            />
          )}
        {refund.rewardDeductionPaise > 0 && (
          <AmountRow
            label="Rewards already spent"
            amountPaise={-refund.rewardDeductionPaise}
          />
        )}
        <AmountRow
          highlighted
          label="Refund"
          amountPaise={refund.amountPaise}
        />
        {refund.allocations.map((allocation, index) => (
          <AmountRow
            key={index}
            label={describeAllocation(allocation)}
            amountPaise={allocation.amountPaise}
          />
        ))}
        {refund.note ? (
          <Text color="textSecondary">{`${isGoodwill ? 'Goodwill' : 'Amount changed'}: ${refund.note}`}</Text>
        ) : null}
      </Column>
      {item.failureReason !== null && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={item.failureReason}
        />
      )}
      {children}
    </Card>
  );
}
