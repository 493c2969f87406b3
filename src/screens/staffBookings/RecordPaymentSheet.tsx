import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { METHOD_LABELS } from '../../components/booking/paymentLabels';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { rupeeField } from '../../components/forms/fieldPresets';
import { FormTextField } from '../../components/forms/FormTextField';
import { Sheet } from '../../components/layout/Sheet';
import {
  describeParty,
  getLeadName,
} from '../../components/operations/bookingLabels';
import {
  ChipOptions,
  type ChipOption,
} from '../../components/operations/ChipOptions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useToast } from '../../hooks/useToast';
import {
  useRecordPaymentMutation,
  type Booking,
  type RecordedMethod,
} from '../../services/api/generatedApi';
import { formatAmount, formatRupees, parseRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';

const RECORDED_METHODS: RecordedMethod[] = [
  'cash',
  'bank_transfer',
  'direct_upi',
];
const METHOD_OPTIONS = RECORDED_METHODS.map((value) => ({
  value,
  label: METHOD_LABELS[value],
}));

const METHOD_PHRASES: Record<RecordedMethod, string> = {
  cash: 'in cash',
  bank_transfer: 'by bank transfer',
  direct_upi: 'by direct UPI',
};

function listAmountOptions({
  paidPaise,
  advancePaise,
  duePaise,
}: Booking): ChipOption<number>[] {
  const allDue = { value: duePaise, label: `All ${formatRupees(duePaise)}` };
  if (paidPaise > 0 || advancePaise === duePaise) return [allDue];
  return [
    { value: advancePaise, label: `Advance ${formatRupees(advancePaise)}` },
    allDue,
  ];
}

interface RecordPaymentSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function RecordPaymentSheet({
  booking,
  onClose,
}: RecordPaymentSheetProps): ReactNode {
  const [recordPayment] = useRecordPaymentMutation();
  const { getKey } = useIdempotencyKey();
  const { showSuccess } = useToast();
  const [method, setMethod] = useState<RecordedMethod>('cash');
  // The amount starts empty, so that staff enter what they really received.
  const form = useForm({ defaultValues: { amount: '', reference: '' } });
  const amountPaise =
    parseRupees(useWatch({ control: form.control, name: 'amount' })) ?? 0;

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ reference }) => {
      await recordPayment({
        id: booking.id,
        // Editing the method or the reference before a retry must not record the money twice.
        'Idempotency-Key': getKey(amountPaise),
        recordedPayment: {
          method,
          amountPaise,
          reference: reference.trim() || undefined,
        },
      }).unwrap();
      showSuccess(`${formatRupees(amountPaise)} recorded`);
      onClose();
    },
    { amountPaise: 'amount' },
  );

  return (
    <Sheet title="Record a payment" onClose={onClose}>
      <Text color="textSecondary">
        {joinDetails(
          describeParty(booking),
          booking.code,
          `${formatRupees(booking.duePaise)} due`,
        )}
      </Text>
      <ChipOptions
        options={METHOD_OPTIONS}
        selectedValue={method}
        onChange={setMethod}
      />
      <FormTextField
        {...rupeeField}
        control={form.control}
        name="amount"
        label="Amount received"
      />
      <ChipOptions
        options={listAmountOptions(booking)}
        selectedValue={amountPaise}
        onChange={(optionPaise) =>
          form.setValue('amount', formatAmount(optionPaise), {
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        control={form.control}
        name="reference"
        label="Reference (optional)"
        placeholder={method === 'cash' ? 'Receipt book number' : 'UTR number'}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={80}
      />
      {amountPaise > 0 && (
        <Notice
          tone="warning"
          icon="cash-outline"
          title={`${formatRupees(amountPaise)} ${METHOD_PHRASES[method]} from ${getLeadName(booking)}`}
          message="It counts as paid at once. A mistake has to be voided."
        />
      )}
      <FailureNotice failure={failure} />
      <Button
        label={
          amountPaise > 0 ? `Record ${formatRupees(amountPaise)}` : 'Record'
        }
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
