import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../components/forms/FormTextField';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { skipToken } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import {
  api,
  useCreateReelMutation,
  useDeleteReelMutation,
  useEditReelMutation,
  type EditableReel,
} from '../../services/api/generatedApi';
import { isBlank } from '../../utils/text';
import { DestructiveButton } from '../staffCatalogue/DestructiveButton';
import { EditorScreen } from '../staffCatalogue/EditorScreen';
import { PackageField } from '../staffCatalogue/PackageField';
import { useEditorExit } from '../staffCatalogue/useEditorExit';
import { ReelMediaFields } from './ReelMediaFields';
import { buildReelValues, toReelInput, useReelForm } from './useReelForm';
import { useEditorQuery } from '../../hooks/useEditorQuery';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { ignoreNotFound } from '../../services/api/requestFailure';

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
      {(saved) => <ReelForm saved={saved} onBack={navigation.goBack} />}
    </QueryScreen>
  );
}

function ReelForm({
  saved,
  onBack,
}: {
  saved?: EditableReel;
  onBack: () => void;
}): ReactNode {
  const reelForm = useReelForm(saved);
  const { form, videoUpload, coverUpload } = reelForm;
  const isUploading = videoUpload.isBusy || coverUpload.isBusy;
  const { discardSheet, finishEditing } = useEditorExit(
    form.formState.isDirty || isUploading,
  );
  const [createReel] = useCreateReelMutation();
  const [editReel] = useEditReelMutation();
  const [deleteReel] = useDeleteReelMutation();
  const initialInput = toReelInput(buildReelValues(saved));
  const saveReel = useSaveRecord({
    record: saved && { id: saved.id, ...initialInput },
    initialInput,
    sendCreate: (reelInput, key) =>
      createReel({ reelInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (reelChanges, id) => editReel({ id, reelChanges }).unwrap(),
  });

  const submission = useFormSubmit(form, async (values) => {
    await saveReel(toReelInput(values));
    finishEditing(saved ? 'Reel saved' : 'Reel published');
  });

  return (
    <EditorScreen
      header={
        <Header title={saved ? 'Edit reel' : 'New reel'} onBack={onBack} />
      }
      submitLabel={saved ? 'Save changes' : 'Publish reel'}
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
      {saved && (
        <DestructiveButton
          label="Remove reel"
          question="Remove this reel?"
          consequence="Travellers will no longer see it, and its video is deleted."
          onConfirm={async () => {
            await deleteReel({ id: saved.id }).unwrap().catch(ignoreNotFound);
            finishEditing('Reel removed');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
