import type { ReactNode } from 'react';
import {
  getRefundBadge,
  getRefundTitle,
  isEmptyRefund,
  getRefundDestinationLabel,
  getRefundReasonLabel,
} from '../../components/booking/paymentLabels';
import { AmountRow } from '../../components/content/AmountRow';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { Timeline, type TimelineStep } from '../../components/content/Timeline';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import type { Refund } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { t } from '../../i18n/i18n';

const STATUS_HINT_KEYS = {
  requested: 'refund.requestedHint',
  processing: 'refund.processingHint',
  failed: 'refund.failedHint',
  succeeded: undefined,
} as const;

function listRefundSteps({
  createdAt,
  approvedAt,
  completedAt,
}: Refund): TimelineStep[] {
  const milestones = [
    { label: t('refund.stepRequested'), at: createdAt },
    { label: t('refund.stepApproved'), at: approvedAt },
    { label: t('refund.stepReturned'), at: completedAt },
  ];
  const nextIndex = milestones.findIndex(({ at }) => !at);
  return milestones.map(({ label, at }, index) => {
    if (at) return { label, state: 'done', detail: formatInstant(at) };
    return { label, state: index === nextIndex ? 'next' : 'later' };
  });
}

export function RefundCard({ refund }: { refund: Refund }): ReactNode {
  const hintKey = STATUS_HINT_KEYS[refund.status];
  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="heading">{getRefundTitle(refund)}</Text>
          <Badge {...getRefundBadge(refund)} />
        </Row>
        <Text color="textSecondary">{getRefundReasonLabel(refund.reason)}</Text>
      </Column>
      {!isEmptyRefund(refund) && <Timeline steps={listRefundSteps(refund)} />}
      {refund.allocations.map(({ destination, status, amountPaise }) => (
        <AmountRow
          key={destination + status}
          label={getRefundDestinationLabel(destination)}
          amountPaise={amountPaise}
        />
      ))}
      {refund.rewardDeductionPaise > 0 && (
        <AmountRow
          label={t('refund.keptForRewards')}
          amountPaise={refund.rewardDeductionPaise}
        />
      )}
      {refund.note && <Text>{t('refund.note', { note: refund.note })}</Text>}
      {hintKey && (
        <Text variant="caption" color="textSecondary">
          {t(hintKey)}
        </Text>
      )}
    </Card>
  );
}
