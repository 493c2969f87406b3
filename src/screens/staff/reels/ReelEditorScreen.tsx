import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useCreateReelMutation,
  useDeleteReelMutation,
  useEditReelMutation,
  type EditableReel,
} from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { PackageField } from '../../../components/editor/PackageField';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { ReelMediaFields } from './ReelMediaFields';
import { buildReelValues, toReelInput, useReelForm } from './useReelForm';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import { ignoreNotFound } from '../../../services/api/requestFailure';

export function ReelEditorScreen({
  navigation,
  route,
}: ScreenProps<'ReelEditor'>): ReactNode {
  const { reelId } = route.params;
  const query = useEditorQuery(
    api.endpoints.getReel,
    reelId ? { id: reelId } : skipToken,
  );
  if (!reelId) return <ReelForm onBack={navigation.goBack} />;
  return (
    <QueryScreen
      query={query}
      title="Edit reel"
      onBack={navigation.goBack}
      skeletonHeights={[200, 76, 122]}
    >
      {(stored) => <ReelForm stored={stored} onBack={navigation.goBack} />}
    </QueryScreen>
  );
}

function ReelForm({
  stored,
  onBack,
}: {
  stored?: EditableReel;
  onBack: () => void;
}): ReactNode {
  const reelForm = useReelForm(stored);
  const { form, videoUpload, coverUpload } = reelForm;
  const isUploading = videoUpload.isBusy || coverUpload.isBusy;
  const { discardSheet, finishEditing } = useEditorExit(
    form.formState.isDirty || isUploading,
  );
  const [createReel] = useCreateReelMutation();
  const [editReel] = useEditReelMutation();
  const [deleteReel] = useDeleteReelMutation();
  const initialInput = toReelInput(buildReelValues(stored));
  const saveReel = useSaveRecord({
    record: stored && { id: stored.id, ...initialInput },
    initialInput,
    sendCreate: (reelInput, key) =>
      createReel({ reelInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (reelChanges, id) => editReel({ id, reelChanges }).unwrap(),
  });

  const submission = useFormSubmit(form, async (values) => {
    await saveReel(toReelInput(values));
    finishEditing(stored ? 'Reel saved' : 'Reel published');
  });

  return (
    <EditorScreen
      header={
        <Header title={stored ? 'Edit reel' : 'New reel'} onBack={onBack} />
      }
      submitLabel={stored ? 'Save changes' : 'Publish reel'}
      submission={submission}
      isUploading={isUploading}
    >
      <ReelMediaFields {...reelForm} />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Optional"
        maxLength={60}
      />
      <FormTextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="What travellers are looking at"
        multiline
        maxLength={200}
        rules={{ validate: (text) => !isBlank(text) || 'Write a caption.' }}
      />
      <Controller
        control={form.control}
        name="packageId"
        render={({ field, fieldState }) => (
          <PackageField
            isOptional
            offSaleMessage="The reel is shown without a link to it until you put it on sale."
            packageId={field.value}
            hint="Travellers can open it from the reel."
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {stored && (
        <DestructiveButton
          label="Remove reel"
          question="Remove this reel?"
          consequence="Travellers will no longer see it, and its video is deleted."
          onConfirm={async () => {
            await deleteReel({ id: stored.id }).unwrap().catch(ignoreNotFound);
            finishEditing('Reel removed');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
