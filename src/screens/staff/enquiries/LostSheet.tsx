import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { MAX_LOST_REASON_LENGTH } from '../../../../server/src/shared/enquiryRules';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { isBlank } from '../../../utils/text';
import { useEnquiryEdit, type EnquirySheetProps } from './useEnquiryEdit';

const REASON_OPTIONS = [
  'Price',
  'Booked elsewhere',
  'Plans changed',
  'No reply',
].map((reason) => ({
  label: reason,
  value: reason,
}));

export function LostSheet({ enquiry, onClose }: EnquirySheetProps): ReactNode {
  const form = useForm({ defaultValues: { lostReason: '' } });
  const typedReason = useWatch({ control: form.control, name: 'lostReason' });
  const saveEdit = useEnquiryEdit(enquiry, {
    status: enquiry.status,
    lostReason: '',
  });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ lostReason }) => {
      await saveEdit({ status: 'lost', lostReason });
      onClose();
    },
  );
  return (
    <Sheet title="Why was it lost?" onClose={onClose}>
      <ChipOptions
        options={REASON_OPTIONS}
        selectedValue={typedReason}
        onChange={(reason) =>
          form.setValue('lostReason', reason, { shouldValidate: true })
        }
      />
      <FormTextField
        control={form.control}
        name="lostReason"
        label="Reason"
        maxLength={MAX_LOST_REASON_LENGTH}
        rules={{
          validate: (text) =>
            !isBlank(text) || 'Say why this enquiry was lost.',
        }}
      />
      <FailureNotice failure={failure} />
      <Button
        label="Save as lost"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
