import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import {
  describeParty,
  getLeadName,
} from '../../../components/operations/bookingLabels';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import { useToast } from '../../../hooks/device/useToast';
import {
  useRecordPaymentMutation,
  type Booking,
  type RecordedMethod,
} from '../../../services/api/generatedApi';
import { formatAmount, formatRupees, parseRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { useBookingQuery } from '../../../hooks/queries/useBookingQuery';
import { useLostResponse } from '../../../hooks/forms/useLostResponse';
import { LostResponseResult } from './LostResponseResult';
import { useExpectedAmount } from '../../../hooks/forms/useExpectedAmount';
import { useToday } from '../../../hooks/device/useServerTime';
import { PaymentValues, PaymentFields } from './PaymentFields';
import { useCashLimitCheck } from './useCashLimitCheck';

const TITLE = 'Record a payment';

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
  booking: initialBooking,
  onClose,
}: RecordPaymentSheetProps): ReactNode {
  // The queue passes a copy of the booking, which live updates do not reach.
  const booking = useBookingQuery(initialBooking.id).data ?? initialBooking;
  const [recordPayment] = useRecordPaymentMutation();
  const { getKey } = useIdempotencyKey();
  const { createdItem, trackRequest } = useLostResponse(booking.payments);
  const sendWithPaidAmount = useExpectedAmount(booking.paidPaise);
  const { confirmPayment, cashLimitSheet } = useCashLimitCheck(booking);
  const today = useToday();
  const { showSuccess } = useToast();
  // No default method or amount, so that staff enter the ones that they received.
  const form = useForm<PaymentValues>({
    defaultValues: { amount: '', receivedOn: today, reference: '' },
  });
  const method: RecordedMethod | undefined = useWatch({
    control: form.control,
    name: 'method',
  });
  const amountPaise =
    parseRupees(useWatch({ control: form.control, name: 'amount' })) ?? 0;

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      if (!(await confirmPayment(values.method, amountPaise))) return;
      const request = sendWithPaidAmount((expectedPaidPaise) =>
        recordPayment({
          id: booking.id,
          // One key for the booking, so that a retry with an edited amount cannot record a
          // second payment.
          'Idempotency-Key': getKey(booking.id),
          recordedPayment: {
            method: values.method,
            amountPaise,
            reference: values.reference.trim() || undefined,
            receivedOn:
              values.receivedOn === today ? undefined : values.receivedOn,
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
      <PaymentFields control={form.control} booking={booking}>
        <ChipOptions
          options={listAmountOptions(booking)}
          selectedValue={amountPaise}
          onChange={(optionPaise) =>
            form.setValue('amount', formatAmount(optionPaise), {
              shouldValidate: true,
            })
          }
        />
      </PaymentFields>
      {method && amountPaise > 0 && (
        <Notice
          tone="warning"
          icon="cash-outline"
          title={`${formatRupees(amountPaise)} ${METHOD_PHRASES[method]} from ${getLeadName(booking)}`}
          message="It counts as paid at once. You can correct a mistake later."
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
      {cashLimitSheet}
    </Sheet>
  );
}
