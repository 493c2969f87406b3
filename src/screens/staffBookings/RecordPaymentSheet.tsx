import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { getMethodLabel } from '../../components/booking/paymentLabels';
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
import { FieldError } from '../../components/forms/FieldFrame';
import { Column } from '../../components/layout/Flex';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { useLostResponse } from '../../hooks/useLostResponse';
import { LostResponseResult } from './LostResponseResult';
import { useExpectedAmount } from '../../hooks/useExpectedAmount';

const TITLE = 'Record a payment';

const RECORDED_METHODS: RecordedMethod[] = [
  'cash',
  'bank_transfer',
  'direct_upi',
];
const METHOD_OPTIONS = RECORDED_METHODS.map((value) => ({
  value,
  label: getMethodLabel(value),
}));

const METHOD_PHRASES: Record<RecordedMethod, string> = {
  cash: 'in cash',
  bank_transfer: 'by bank transfer',
  direct_upi: 'by direct UPI',
};

const REFERENCE_PLACEHOLDERS: Record<RecordedMethod, string> = {
  cash: 'Receipt book number',
  bank_transfer: 'UTR number',
  direct_upi: 'UTR number',
};

interface PaymentValues {
  method: RecordedMethod;
  amount: string;
  reference: string;
}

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
  booking: initialBooking,
  onClose,
}: RecordPaymentSheetProps): ReactNode {
  // The queue passes a copy of the booking, which live updates do not reach.
  const booking = useBookingQuery(initialBooking.id).data ?? initialBooking;
  const [recordPayment] = useRecordPaymentMutation();
  const { getKey } = useIdempotencyKey();
  const { createdItem, trackRequest } = useLostResponse(booking.payments);
  const sendWithPaidAmount = useExpectedAmount(booking.paidPaise);
  const { showSuccess } = useToast();
  // The method and the amount start empty, so that staff enter what they really received.
  const form = useForm<PaymentValues>({
    defaultValues: { amount: '', reference: '' },
  });
  const { field: methodField, fieldState: methodState } = useController({
    control: form.control,
    name: 'method',
    rules: { required: 'Choose how it was paid.' },
  });
  const method: RecordedMethod | undefined = methodField.value;
  const amountPaise =
    parseRupees(useWatch({ control: form.control, name: 'amount' })) ?? 0;

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      const request = sendWithPaidAmount((expectedPaidPaise) =>
        recordPayment({
          id: booking.id,
          // One key for the sheet: an edit before a retry must not record the money twice.
          'Idempotency-Key': getKey(booking.id),
          recordedPayment: {
            method: values.method,
            amountPaise,
            reference: values.reference.trim() || undefined,
            expectedPaidPaise,
          },
        }).unwrap(),
      );
      await trackRequest(
        request,
        (payment) =>
          payment.method === values.method &&
          payment.amountPaise === amountPaise,
      );
      showSuccess(`${formatRupees(amountPaise)} recorded`);
      onClose();
    },
    { amountPaise: 'amount' },
  );

  if (createdItem) {
    return (
      <Sheet worksOffline title={TITLE} onClose={onClose}>
        <LostResponseResult
          title={`${formatRupees(createdItem.amountPaise)} is recorded`}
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
          `${formatRupees(booking.duePaise)} due`,
        )}
      </Text>
      <Column gap={8}>
        <Text color="textSecondary">Paid by</Text>
        <ChipOptions
          options={METHOD_OPTIONS}
          selectedValue={method}
          onChange={methodField.onChange}
        />
        <FieldError message={methodState.error?.message} />
      </Column>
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
        placeholder={method && REFERENCE_PLACEHOLDERS[method]}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={80}
      />
      {method && amountPaise > 0 && (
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
