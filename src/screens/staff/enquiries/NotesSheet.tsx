import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_ENQUIRY_NOTES_LENGTH } from '../../../../server/src/shared/enquiryRules';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useEnquiryEdit, type EnquirySheetProps } from './useEnquiryEdit';

export const notesField = {
  label: 'Notes',
  hint: 'Only staff see these.',
  placeholder: 'Budget, best time to call, what matters to them',
  multiline: true,
  maxLength: MAX_ENQUIRY_NOTES_LENGTH,
} as const;

export function NotesSheet({ enquiry, onClose }: EnquirySheetProps): ReactNode {
  const defaultValues = { notes: enquiry.notes };
  const form = useForm({ defaultValues });
  const saveEdit = useEnquiryEdit(enquiry, defaultValues);
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveEdit(values);
      onClose();
    },
  );
  return (
    <Sheet title="Private notes" onClose={onClose}>
      <FormTextField {...notesField} control={form.control} name="notes" />
      <FailureNotice failure={failure} />
      <Button
        label="Save notes"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
