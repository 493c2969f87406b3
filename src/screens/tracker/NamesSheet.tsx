import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  buildNameValues,
  NameCorrectionFields,
  parseAges,
} from '../../components/booking/NameCorrectionFields';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { useToast } from '../../hooks/device/useToast';
import { useEdit } from '../../hooks/forms/useEdit';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { t } from '../../i18n/i18n';
import {
  useCorrectNamesMutation,
  type Booking,
} from '../../services/api/generatedApi';

interface NamesSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function NamesSheet({ booking, onClose }: NamesSheetProps): ReactNode {
  const [correctNames] = useCorrectNamesMutation();
  const { showSuccess } = useToast();
  const form = useForm({ defaultValues: buildNameValues(booking) });
  const saveEdit = useEdit(
    booking,
    { travellerNames: booking.travellerNames },
    async ({ travellerNames, expected }, ageTexts: string[]) => {
      if (!travellerNames) return;
      await correctNames({
        id: booking.id,
        nameCorrection: {
          travellerNames,
          travellerAges: parseAges(ageTexts),
          expected,
        },
      }).unwrap();
      showSuccess(t('tripDetails.namesSaved'));
    },
  );
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ travellerAges, ...values }) => {
      await saveEdit(values, travellerAges);
      onClose();
    },
  );

  return (
    <Sheet title={t('tripDetails.correctNames')} onClose={onClose}>
      <Text color="textSecondary">{t('tripDetails.namesHint')}</Text>
      <FormProvider {...form}>
        <NameCorrectionFields booking={booking} />
      </FormProvider>
      <FailureNotice failure={failure} />
      <Button
        label={t('tripDetails.saveNames')}
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
