import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FieldError } from '../../../components/forms/FieldFrame';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useToday } from '../../../hooks/device/useServerTime';
import { useToast } from '../../../hooks/device/useToast';
import {
  useCreateAdvisoryMutation,
  useEditAdvisoryMutation,
  type AdvisoryInput,
  type StaffAdvisory,
} from '../../../services/api/generatedApi';
import { AdvisoryFields } from './AdvisoryFields';
import { ClosurePreviewSheet } from './ClosurePreviewSheet';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';

interface AdvisoryFormProps {
  /** Undefined for a new advisory. */
  advisory: StaffAdvisory | undefined;
  onBack: () => void;
  onSaved: (advisoryId: string) => void;
}

export function AdvisoryForm({
  advisory,
  onBack,
  onSaved,
}: AdvisoryFormProps): ReactNode {
  const today = useToday();
  const [createAdvisory] = useCreateAdvisoryMutation();
  const [editAdvisory] = useEditAdvisoryMutation();
  const { showSuccess } = useToast();
  const [previewInput, setPreviewInput] = useState<AdvisoryInput>();
  const defaultValues: AdvisoryInput = {
    destinationId: advisory?.destinationId ?? '',
    startDate: advisory?.startDate ?? today,
    endDate: advisory?.endDate ?? '',
    text: advisory?.text ?? '',
    isClosure: advisory?.isClosure ?? false,
  };
  const form = useForm({ defaultValues });
  const saveRecord = useSaveRecord({
    record: advisory,
    initialInput: defaultValues,
    sendCreate: (advisoryInput, key) =>
      createAdvisory({ advisoryInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (advisoryChanges, id) =>
      editAdvisory({ id, advisoryChanges }).unwrap(),
  });
  const { isDirty, errors } = form.formState;
  const isClosure = useWatch({ control: form.control, name: 'isClosure' });
  const { discardSheet } = useLeaveGuard({ hasUnsavedChanges: isDirty });

  async function saveAdvisory(input: AdvisoryInput): Promise<void> {
    const { id } = await saveRecord(input);
    showSuccess(advisory ? 'Advisory updated' : 'Advisory posted');
    onSaved(id);
  }

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (input) => {
      if (!input.isClosure) return saveAdvisory(input);
      setPreviewInput(input);
    },
  );

  const noticeLabel = advisory ? 'Save changes' : 'Post notice';

  return (
    <Screen
      header={
        <Header
          title={advisory ? 'Edit advisory' : 'New advisory'}
          onBack={onBack}
        />
      }
      footer={
        <>
          <FailureNotice failure={failure} />
          {Object.keys(errors).length > 0 && (
            <FieldError message="Check the marked fields above." />
          )}
          <Button
            label={isClosure ? 'Preview closure' : noticeLabel}
            needsNetwork
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollBody>
        <AdvisoryFields
          control={form.control}
          isPosted={advisory !== undefined}
        />
      </ScrollBody>
      {previewInput && (
        <ClosurePreviewSheet
          input={previewInput}
          onConfirm={() => saveAdvisory(previewInput)}
          onClose={() => setPreviewInput(undefined)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
