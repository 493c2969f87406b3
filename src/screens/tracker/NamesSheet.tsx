import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/forms/FormTextField';
import { nameField } from '../../components/forms/fieldPresets';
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
  const [defaultValues] = useState({ travellerNames: booking.travellerNames });
  const form = useForm({ defaultValues });
  const saveEdit = useEdit(
    booking,
    defaultValues,
    async ({ travellerNames, expected }) => {
      if (!travellerNames) return;
      await correctNames({
        id: booking.id,
        nameCorrection: { travellerNames, expected },
      }).unwrap();
      showSuccess(t('tripDetails.namesSaved'));
    },
  );
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveEdit(values);
      onClose();
    },
  );

  return (
    <Sheet title={t('tripDetails.correctNames')} onClose={onClose}>
      <Text color="textSecondary">{t('tripDetails.namesHint')}</Text>
      {defaultValues.travellerNames.map((_, index) => (
        <FormTextField
          key={index}
          {...nameField}
          control={form.control}
          name={`travellerNames.${index}`}
          label={
            index === 0
              ? t('tripDetails.leadTraveller')
              : t('tripDetails.travellerNumber', { number: index + 1 })
          }
        />
      ))}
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
