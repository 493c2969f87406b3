import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { describeParty } from '../../../components/operations/bookingLabels';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { reasonField } from '../../../components/operations/reasonField';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import { useToast } from '../../../hooks/device/useToast';
import {
  useCreateGoodwillRefundMutation,
  type Booking,
} from '../../../services/api/generatedApi';
import { formatAmount, formatRupees, parseRupees } from '../../../utils/money';
import { isBlank, joinDetails } from '../../../utils/text';
import { useLostResponse } from '../../../hooks/forms/useLostResponse';
import { LostResponseResult } from './LostResponseResult';
import { useExpectedAmount } from '../../../hooks/forms/useExpectedAmount';

const TITLE = 'Goodwill refund';

interface GoodwillRefundSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function GoodwillRefundSheet({
  booking,
  onClose,
}: GoodwillRefundSheetProps): ReactNode {
  const [createRefund] = useCreateGoodwillRefundMutation();
  const { getKey } = useIdempotencyKey();
  const { createdItem, trackRequest } = useLostResponse(booking.refunds);
  const sendWithPaidAmount = useExpectedAmount(booking.paidPaise);
  const { showSuccess } = useToast();
  const form = useForm({ defaultValues: { amount: '', reason: '' } });
  const amountPaise =
    parseRupees(useWatch({ control: form.control, name: 'amount' })) ?? 0;
  const retainedAmount = formatRupees(booking.paidPaise);

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ reason }) => {
      const request = sendWithPaidAmount((expectedPaidPaise) =>
        createRefund({
          id: booking.id,
          // One key for the booking, so that a retry with an edited amount cannot create a
          // second refund.
          'Idempotency-Key': getKey(booking.id),
          goodwillRefund: { amountPaise, reason, expectedPaidPaise },
        }).unwrap(),
      );
      await trackRequest(
        request,
        (refund) => refund.amountPaise === amountPaise,
      );
      showSuccess('Refund approved');
      onClose();
    },
    { amountPaise: 'amount' },
  );

  if (createdItem) {
    return (
      <Sheet worksOffline title={TITLE} onClose={onClose}>
        <LostResponseResult
          title={`The ${formatRupees(createdItem.amountPaise)} refund is approved`}
          onDone={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Text color="textSecondary">
        {joinDetails(
          describeParty(booking),
          booking.code,
          `${retainedAmount} kept`,
        )}
      </Text>
      <FormTextField
        {...rupeeField}
        control={form.control}
        name="amount"
        label="Amount to refund"
      />
      <ChipOptions
        options={[{ value: booking.paidPaise, label: `All ${retainedAmount}` }]}
        selectedValue={amountPaise}
        onChange={(optionPaise) =>
          form.setValue('amount', formatAmount(optionPaise), {
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        {...reasonField}
        control={form.control}
        hint="The traveller sees this."
        rules={{
          validate: (text) =>
            !isBlank(text) || 'Say why you are refunding this.',
        }}
      />
      <Text variant="caption" color="textSecondary">
        {
          "Online payments go back by themselves, and you return any that you recorded. This can't be undone."
        }
      </Text>
      <FailureNotice failure={failure} />
      <Button
        label={
          amountPaise > 0 ? `Refund ${formatRupees(amountPaise)}` : 'Refund'
        }
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
