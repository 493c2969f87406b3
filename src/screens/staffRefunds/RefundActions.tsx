import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Flex';
import { needsStaffAction } from '../../components/operations/refundState';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  useRetryRefundMutation,
  type Refund,
} from '../../services/api/generatedApi';

export type RefundSheetName = 'approval' | 'amount' | 'manualReturn';

const cardButton = { compact: true, grow: true, needsNetwork: true };

interface RefundActionsProps {
  refund: Refund;
  onOpenSheet: (name: RefundSheetName) => void;
}

export function RefundActions({
  refund,
  onOpenSheet,
}: RefundActionsProps): ReactNode {
  const [retryRefund] = useRetryRefundMutation();
  const { showSuccess, showFailure } = useToast();
  const retry = useSubmit(async () => {
    await retryRefund({ id: refund.id }).unwrap();
    showSuccess('Sending the refund again');
  }, showFailure);

  if (!needsStaffAction(refund)) return null;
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

  const hasFailed = refund.status === 'failed';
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
