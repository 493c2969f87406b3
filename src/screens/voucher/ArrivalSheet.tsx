import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_FLIGHT_LENGTH } from '../../../server/src/shared/inputLimits';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { FormDateField } from '../../components/forms/FormDateField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Sheet } from '../../components/layout/Sheet';
import { useToast } from '../../hooks/device/useToast';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { t } from '../../i18n/i18n';
import {
  useDeleteArrivalMutation,
  useSaveArrivalMutation,
  type Arrival,
} from '../../services/api/generatedApi';
import { formatDate, type CalendarDate } from '../../utils/dates';

interface ArrivalSheetProps {
  bookingId: string;
  startDate: CalendarDate;
  arrival: Arrival | null | undefined;
  onClose: () => void;
}

export function ArrivalSheet({
  bookingId: id,
  startDate,
  arrival,
  onClose,
}: ArrivalSheetProps): ReactNode {
  const [saveArrival] = useSaveArrivalMutation();
  const [deleteArrival] = useDeleteArrivalMutation();
  const { showSuccess } = useToast();
  const form = useForm({
    defaultValues: { flight: arrival?.flight ?? '', time: arrival?.time ?? '' },
  });
  const saving = useFormSubmit(form, async (arrivalInput) => {
    await saveArrival({ id, arrivalInput }).unwrap();
    showSuccess(t('voucher.arrivalSaved'));
    onClose();
  });
  const removal = useSubmit(async () => {
    await deleteArrival({ id }).unwrap();
    showSuccess(t('voucher.arrivalRemoved'));
    onClose();
  });

  return (
    <Sheet title={t('voucher.arrivalTitle')} onClose={onClose}>
      <Text color="textSecondary">
        {t('voucher.arrivalPrompt', { date: formatDate(startDate) })}
      </Text>
      <FormDateField
        control={form.control}
        name="time"
        mode="time"
        label={t('voucher.arrivalTime')}
        rules={{ required: t('voucher.arrivalTimeMissing') }}
      />
      <FormTextField
        control={form.control}
        name="flight"
        label={t('voucher.flight')}
        placeholder={t('voucher.flightExample')}
        hint={t('voucher.flightHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_FLIGHT_LENGTH}
      />
      <FailureNotice failure={saving.failure ?? removal.failure} />
      <Button
        needsNetwork
        label={t('voucher.saveArrival')}
        loading={saving.isSubmitting}
        onPress={saving.submit}
      />
      {arrival && (
        <Button
          compact
          needsNetwork
          variant="danger"
          label={t('voucher.removeArrival')}
          loading={removal.isSubmitting}
          onPress={removal.submit}
        />
      )}
    </Sheet>
  );
}
