import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Flex';
import { needsStaffAction } from '../../../components/operations/refundState';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  RefundQueueItem,
  useRetryRefundMutation,
} from '../../../services/api/generatedApi';

export type RefundSheetName = 'approval' | 'amount' | 'manualReturn';

const cardButton = { compact: true, grow: true, needsNetwork: true };

interface RefundActionsProps {
  item: RefundQueueItem;
  onOpenSheet: (name: RefundSheetName) => void;
}

export function RefundActions({
  item: { refund, failureReason },
  onOpenSheet,
}: RefundActionsProps): ReactNode {
  const [retryRefund] = useRetryRefundMutation();
  const { showSuccess, showFailure } = useToast();
  const retry = useSubmit(async () => {
    await retryRefund({ id: refund.id }).unwrap();
    showSuccess('Sending the refund again');
  }, showFailure);

  const hasFailed = refund.status === 'failed' || failureReason !== null;
  if (!hasFailed && !needsStaffAction(refund)) return null;
  if (refund.status === 'requested') {
    return (
      <Row wrap>
        <Button
          {...cardButton}
          label="Change amount"
          variant="tonal"
          onPress={() => onOpenSheet('amount')}
        />
        <Button
          {...cardButton}
          label="Approve"
          onPress={() => onOpenSheet('approval')}
        />
      </Row>
    );
  }

  return (
    <Row wrap>
      <Button
        {...cardButton}
        label="Returned by hand"
        variant={hasFailed ? 'tonal' : 'primary'}
        onPress={() => onOpenSheet('manualReturn')}
      />
      {hasFailed && (
        <Button
          {...cardButton}
          label="Retry"
          loading={retry.isSubmitting}
          onPress={retry.submit}
        />
      )}
    </Row>
  );
}
