import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { formatAmount, parseRupees } from '../../../utils/money';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { reasonField } from '../../../components/operations/reasonField';
import { useExpectedAmount } from '../../../hooks/forms/useExpectedAmount';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  Booking,
  VoidablePayment,
  useCorrectPaymentMutation,
} from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';
import { PaymentValues, PaymentFields } from './PaymentFields';
import { useCashLimitCheck } from './useCashLimitCheck';

interface CorrectPaymentSheetProps {
  booking: Booking;
  payment: VoidablePayment;
  onClose: () => void;
}

export function CorrectPaymentSheet({
  booking,
  payment,
  onClose,
}: CorrectPaymentSheetProps): ReactNode {
  const [correctPayment] = useCorrectPaymentMutation();
  const sendWithPaidAmount = useExpectedAmount(booking.paidPaise);
  const { confirmPayment, cashLimitSheet } = useCashLimitCheck(
    booking,
    payment.id,
  );
  const { showSuccess } = useToast();
  const form = useForm<PaymentValues>({
    defaultValues: {
      method: payment.method,
      amount: formatAmount(payment.amountPaise),
      receivedOn: payment.receivedOn,
      reference: payment.reference ?? '',
      reason: '',
    },
  });
  // Reading dirtyFields during render subscribes the form to it.
  const { dirtyFields } = form.formState;

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ method, amount, receivedOn, reference, reason }) => {
      const isNewAmount = dirtyFields.method || dirtyFields.amount;
      if (
        isNewAmount &&
        !(await confirmPayment(method, parseRupees(amount) ?? 0))
      )
        return;
      const changes = {
        ...(dirtyFields.method && { method }),
        ...(dirtyFields.amount && { amountPaise: parseRupees(amount) }),
        ...(dirtyFields.receivedOn && { receivedOn }),
        ...(dirtyFields.reference && { reference }),
      };
      await sendWithPaidAmount((expectedPaidPaise) =>
        correctPayment({
          id: payment.id,
          paymentCorrection: { ...changes, reason, expectedPaidPaise },
        }).unwrap(),
      );
      showSuccess('Payment corrected');
      onClose();
    },
    { amountPaise: 'amount' },
  );

  return (
    <Sheet title="Correct this payment" onClose={onClose}>
      <PaymentFields control={form.control} booking={booking} />
      <FormTextField
        {...reasonField}
        control={form.control}
        hint="Only staff see this."
        rules={{ validate: (text) => !isBlank(text) || 'Say what was wrong.' }}
      />
      <FailureNotice failure={failure} />
      <Button
        label="Save correction"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
      {cashLimitSheet}
    </Sheet>
  );
}
