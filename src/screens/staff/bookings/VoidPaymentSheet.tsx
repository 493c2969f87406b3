import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  isClosed,
  STATUS_LABELS,
} from '../../../components/booking/bookingStatus';
import { getMethodLabel } from '../../../components/booking/paymentLabels';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { describeParty } from '../../../components/operations/bookingLabels';
import { reasonField } from '../../../components/operations/reasonField';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useVoidPaymentMutation,
  type Booking,
  type BookingStatus,
  type VoidablePayment,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { isBlank, joinDetails } from '../../../utils/text';

interface VoidPaymentSheetProps {
  booking: Booking;
  payment: VoidablePayment;
  onClose: () => void;
}

function describeEffect(
  booking: Booking,
  statusAfterVoid: BookingStatus,
): string {
  if (isClosed(booking)) {
    return booking.refunds.some(({ status }) => status === 'requested')
      ? 'The refund to approve goes down too.'
      : `The booking stays ${statusAfterVoid}.`;
  }
  const label = `“${STATUS_LABELS[statusAfterVoid]}”`;
  const statusText =
    statusAfterVoid === booking.status
      ? `The booking stays at ${label}`
      : `The booking goes back to ${label}`;
  return statusAfterVoid === 'pending_payment'
    ? `${statusText}, and keeps its seats until you cancel it.`
    : `${statusText}.`;
}

export function VoidPaymentSheet({
  booking,
  payment,
  onClose,
}: VoidPaymentSheetProps): ReactNode {
  const [voidPayment] = useVoidPaymentMutation();
  const { showSuccess } = useToast();
  const amount = formatRupees(payment.amountPaise);
  const form = useForm({ defaultValues: { reason: '' } });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (paymentVoid) => {
      await voidPayment({ id: payment.id, paymentVoid }).unwrap();
      showSuccess(`${amount} voided`);
      onClose();
    },
  );

  return (
    <Sheet title="Void this payment?" onClose={onClose}>
      <Text color="textSecondary">
        {joinDetails(
          describeParty(booking),
          getMethodLabel(payment.method),
          formatDate(payment.receivedOn),
        )}
      </Text>

      <Notice
        tone="warning"
        icon="arrow-undo-outline"
        title={`${amount} will no longer count as paid`}
        message={describeEffect(booking, payment.statusAfterVoid)}
      />
      <FormTextField
        {...reasonField}
        control={form.control}
        hint="Only staff see this. No money is sent back."
        rules={{
          validate: (text) => !isBlank(text) || 'Say why you are voiding this.',
        }}
      />
      <FailureNotice failure={failure} />
      <Button
        label={`Void ${amount}`}
        variant="danger"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
