import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  buildNameValues,
  NameCorrectionFields,
  parseAges,
} from '../../../components/booking/NameCorrectionFields';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { mobilePhoneField } from '../../../components/forms/fieldPresets';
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
  const leadPhone = formatPhone(booking.leadPhone);
  const form = useForm({
    defaultValues: { ...buildNameValues(booking), leadPhone },
  });
  const saveEdit = useEdit(
    booking,
    { travellerNames: booking.travellerNames, leadPhone },
    (edit, ageTexts: string[]) =>
      correctBooking({
        id: booking.id,
        bookingCorrection: { ...edit, travellerAges: parseAges(ageTexts) },
      }).unwrap(),
  );
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ travellerAges, ...values }) => {
      await saveEdit(values, travellerAges);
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
      <FormProvider {...form}>
        <NameCorrectionFields booking={booking} />
      </FormProvider>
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
