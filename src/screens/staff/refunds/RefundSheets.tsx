import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { FailureNotice } from '../../../components/feedback/Notice';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { reasonField } from '../../../components/operations/reasonField';
import { getRefundBasisLabel } from '../../../components/operations/refundState';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useApproveRefundMutation,
  type RefundQueueItem,
} from '../../../services/api/generatedApi';
import { formatAmount, formatRupees, parseRupees } from '../../../utils/money';
import { isBlank, joinDetails } from '../../../utils/text';

export interface RefundSheetProps {
  item: RefundQueueItem;
  onClose: () => void;
}

export function ApproveRefundSheet({
  item,
  onClose,
}: RefundSheetProps): ReactNode {
  const [approveRefund] = useApproveRefundMutation();
  const { showSuccess } = useToast();
  return (
    <ConfirmSheet
      title={`Refund ${item.leadName}?`}
      message="Online payments go back by themselves, and you return any that you recorded. This can't be undone."
      confirmLabel={`Approve ${formatRupees(item.refund.amountPaise)}`}
      onConfirm={async () => {
        await approveRefund({
          id: item.id,
          refundApproval: { expectedAmountPaise: item.refund.amountPaise },
        }).unwrap();
        showSuccess('Refund approved');
      }}
      onClose={onClose}
    />
  );
}

function describePolicyAmount({ refund, paidPaise }: RefundQueueItem): string {
  const policyText = `${getRefundBasisLabel(refund)} ${formatRupees(refund.policyAmountPaise)} of the ${formatRupees(paidPaise)} paid`;
  return refund.rewardDeductionPaise > 0
    ? `${policyText}, less ${formatRupees(refund.rewardDeductionPaise)} of rewards already spent.`
    : `${policyText}.`;
}

export function RefundAmountSheet({
  item,
  onClose,
}: RefundSheetProps): ReactNode {
  const [approveRefund] = useApproveRefundMutation();
  const { showSuccess } = useToast();
  const proposedPaise = item.refund.amountPaise;
  const form = useForm({
    defaultValues: { amount: formatAmount(proposedPaise), reason: '' },
  });
  const amountPaise = parseRupees(
    useWatch({ control: form.control, name: 'amount' }),
  );

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ reason }) => {
      await approveRefund({
        id: item.id,
        refundApproval: {
          amountPaise,
          reason,
          expectedAmountPaise: proposedPaise,
        },
      }).unwrap();
      showSuccess('Refund approved');
      onClose();
    },
    { amountPaise: 'amount' },
  );

  return (
    <Sheet title="Change the refund" onClose={onClose}>
      <Text color="textSecondary">
        {joinDetails(item.leadName, item.bookingCode)}
      </Text>
      <FormTextField
        {...rupeeField}
        control={form.control}
        name="amount"
        label="Amount to refund"
        hint={describePolicyAmount(item)}
      />
      <FormTextField
        {...reasonField}
        control={form.control}
        hint="The traveller sees this."
        rules={{
          validate: (text, { amount }) =>
            !isBlank(text) ||
            parseRupees(amount) === proposedPaise ||
            'Say why the amount differs from the policy.',
        }}
      />
      <FailureNotice failure={failure} />
      <Button
        label={
          amountPaise === undefined
            ? 'Approve refund'
            : `Approve ${formatRupees(amountPaise)}`
        }
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
