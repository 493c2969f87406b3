import { useState, type ReactNode } from 'react';
import { AmountRow } from '../../../components/content/AmountRow';
import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  api,
  RecordedMethod,
  useRecordManualReturnMutation,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { RefundSheetProps } from './RefundSheets';
import { Text } from '../../../components/content/Text';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { RECORDED_METHOD_OPTIONS } from '../../../components/operations/recordedMethods';

/**
 * Loads the gateway's refunds first, so that staff do not return money that it has already
 * sent.
 */
export function ManualReturnSheet({
  item,
  onClose,
}: RefundSheetProps): ReactNode {
  const preview = useQuery(api.endpoints.previewManualReturn, { id: item.id });
  const [recordManualReturn] = useRecordManualReturnMutation();
  const { showSuccess } = useToast();
  const [hasCheckedDashboard, setHasCheckedDashboard] = useState(false);
  const [method, setMethod] = useState<RecordedMethod>();
  const { submit, isSubmitting, failure } = useSubmit(
    async (expectedAmountPaise: number) => {
      await recordManualReturn({
        id: item.id,
        manualReturn: { expectedAmountPaise, hasCheckedDashboard, method },
      }).unwrap();
      showSuccess('Marked as returned');
      onClose();
    },
  );

  return (
    <Sheet title="Is the money returned?" onClose={onClose}>
      <QueryView inline query={preview} skeletonHeights={[150]}>
        {({ amountPaise, gatewayRefundedPaise }) => (
          <>
            {gatewayRefundedPaise === 0 ? (
              <Text variant="bodyLarge" color="textSecondary">
                {`Confirm once ${item.leadName} has it, in cash or by your own transfer. This can't be undone.`}
              </Text>
            ) : (
              <>
                <GatewayWarning refundedPaise={gatewayRefundedPaise} />
                <RowGroup>
                  <SwitchRow
                    title="I checked the dashboard, and this money is still owed"
                    value={hasCheckedDashboard}
                    onChange={setHasCheckedDashboard}
                  />
                </RowGroup>
              </>
            )}
            <AmountRow highlighted label="By hand" amountPaise={amountPaise} />
            <Column gap={8}>
              <Text color="textSecondary">Returned by</Text>
              <ChipOptions
                options={RECORDED_METHOD_OPTIONS}
                selectedValue={method}
                onChange={setMethod}
              />
            </Column>
            <FailureNotice failure={failure} />
            <Column gap={8}>
              <Button
                label="Yes, it is returned"
                needsNetwork
                disabled={
                  !method ||
                  (gatewayRefundedPaise !== 0 && !hasCheckedDashboard)
                }
                loading={isSubmitting}
                onPress={() => submit(amountPaise)}
              />
              <Button label="Not yet" variant="tonal" onPress={onClose} />
            </Column>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

function GatewayWarning({
  refundedPaise,
}: {
  refundedPaise: number | null;
}): ReactNode {
  if (refundedPaise === null) {
    return (
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="The payment service isn't answering"
        message="It may have sent this refund. Look in its dashboard before you return any money."
      />
    );
  }
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={`${formatRupees(refundedPaise)} is already refunded`}
      message="The payment service sent it. If that is this refund, close this and tap Retry to record it."
    />
  );
}
