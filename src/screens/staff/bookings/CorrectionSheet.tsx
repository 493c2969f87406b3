import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import {
  mobilePhoneField,
  nameField,
} from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { PasteNamesField } from '../../../components/operations/PasteNamesField';
import { isPlaceholderName } from '../../../../server/src/shared/travellerNames';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useCorrectBookingMutation,
  type Booking,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { useEdit } from '../../../hooks/forms/useEdit';

interface CorrectionSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function CorrectionSheet({
  booking,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const [correctBooking] = useCorrectBookingMutation();
  const { showSuccess } = useToast();
  const defaultValues = {
    travellerNames: booking.travellerNames,
    leadPhone: formatPhone(booking.leadPhone),
  };
  const form = useForm({ defaultValues });
  const saveEdit = useEdit(booking, defaultValues, (bookingCorrection) =>
    correctBooking({ id: booking.id, bookingCorrection }).unwrap(),
  );
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveEdit(values);
      showSuccess('Details saved');
      onClose();
    },
  );

  return (
    <Sheet title="Correct the details" onClose={onClose}>
      <FormTextField
        {...mobilePhoneField}
        control={form.control}
        name="leadPhone"
        label="Mobile number"
      />
      {booking.travellerNames.some(isPlaceholderName) && (
        <PasteNamesField
          getNames={() => form.getValues('travellerNames')}
          onChange={(names) =>
            form.setValue('travellerNames', names, { shouldDirty: true })
          }
        />
      )}
      {booking.travellerNames.map((_, index) => (
        <FormTextField
          key={index}
          {...nameField}
          control={form.control}
          name={`travellerNames.${index}`}
          label={index === 0 ? 'Lead traveller' : `Traveller ${index + 1}`}
        />
      ))}
      <FailureNotice failure={failure} />
      <Button
        label="Save details"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
