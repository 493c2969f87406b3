import type { ReactNode } from 'react';
import {
  getRefundBadge,
  getRefundTitle,
  isEmptyRefund,
  REFUND_DESTINATION_LABELS,
  REFUND_REASON_LABELS,
} from '../../components/booking/paymentLabels';
import { AmountRow } from '../../components/content/AmountRow';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { Timeline, type TimelineStep } from '../../components/content/Timeline';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import type { Refund } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';

const STATUS_HINTS: Partial<Record<Refund['status'], string>> = {
  requested: 'Our team checks each refund before it is sent.',
  processing: 'Banks take 5 to 7 working days.',
  failed:
    "The bank didn't accept this refund. Our team has been told and will send it again.",
};

function listRefundSteps({
  createdAt,
  approvedAt,
  completedAt,
}: Refund): TimelineStep[] {
  const milestones = [
    { label: 'Requested', at: createdAt },
    { label: 'Approved', at: approvedAt },
    { label: 'Money returned', at: completedAt },
  ];
  const nextIndex = milestones.findIndex(({ at }) => !at);
  return milestones.map(({ label, at }, index) => {
    if (at) return { label, state: 'done', detail: formatInstant(at) };
    return { label, state: index === nextIndex ? 'next' : 'later' };
  });
}

export function RefundCard({ refund }: { refund: Refund }): ReactNode {
  const hint = STATUS_HINTS[refund.status];
  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="heading">{getRefundTitle(refund)}</Text>
          <Badge {...getRefundBadge(refund)} />
        </Row>
        <Text color="textSecondary">{REFUND_REASON_LABELS[refund.reason]}</Text>
      </Column>
      {!isEmptyRefund(refund) && <Timeline steps={listRefundSteps(refund)} />}
      {refund.allocations.map(({ destination, status, amountPaise }) => (
        <AmountRow
          key={destination + status}
          label={REFUND_DESTINATION_LABELS[destination]}
          amountPaise={amountPaise}
        />
      ))}
      {refund.rewardDeductionPaise > 0 && (
        <AmountRow
          label="Kept for rewards already spent"
          amountPaise={refund.rewardDeductionPaise}
        />
      )}
      {refund.note && <Text>{`From our team: ${refund.note}`}</Text>}
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Card>
  );
}
