import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { STATUS_LABELS } from '../../../components/booking/bookingStatus';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { reasonField } from '../../../components/operations/reasonField';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useUndoBookingStatusMutation,
  type BookingActivity,
} from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';

interface UndoStatusSheetProps {
  bookingId: string;
  undo: NonNullable<BookingActivity['undo']>;
  onClose: () => void;
}

export function UndoStatusSheet({
  bookingId,
  undo: { expectedStatus, previousStatus },
  onClose,
}: UndoStatusSheetProps): ReactNode {
  const [undoStatus] = useUndoBookingStatusMutation();
  const { showSuccess } = useToast();
  const form = useForm({ defaultValues: { reason: '' } });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ reason }) => {
      await undoStatus({
        id: bookingId,
        statusUndo: { expectedStatus, reason },
      }).unwrap();
      showSuccess('Stage change undone');
      onClose();
    },
  );

  return (
    <Sheet title={`Undo “${STATUS_LABELS[expectedStatus]}”?`} onClose={onClose}>
      <Text variant="bodyLarge" color="textSecondary">
        {`The booking goes back to “${STATUS_LABELS[previousStatus]}”. Your reason stays in its activity.`}
      </Text>
      <FormTextField
        {...reasonField}
        control={form.control}
        rules={{
          validate: (text) => !isBlank(text) || 'Say why you are undoing this.',
        }}
      />
      <FailureNotice failure={failure} />
      <Button
        label="Undo stage change"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
