import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useMediaUpload } from '../../../hooks/forms/useMediaUpload';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useCreateDestinationMutation,
  useDeleteDestinationMutation,
  useUpdateDestinationMutation,
  type Destination,
} from '../../../services/api/generatedApi';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { ILLUSTRATED_DESTINATION_IDS } from '../../../../server/src/shared/artwork';
import { CoverImageField } from '../../../components/editor/CoverImageField';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import { ignoreNotFound } from '../../../services/api/requestFailure';
import { DestinationFields } from './DestinationFields';
import {
  buildDestinationValues,
  toDestinationInput,
} from './destinationValues';

export function DestinationEditorScreen({
  navigation,
  route,
}: ScreenProps<'DestinationEditor'>): ReactNode {
  const { destinationId } = route.params;
  const query = useEditorQuery(api.endpoints.listDestinations, undefined);
  // The form stays when its destination leaves the list, which a deletion causes.
  const [opened, setOpened] = useState<Destination>();
  const destination = query.data?.items.find(({ id }) => id === destinationId);
  if (destination && !opened) setOpened(destination);

  if (!destinationId) return <DestinationForm onBack={navigation.goBack} />;
  return (
    <QueryScreen
      query={{ ...query, data: opened }}
      title="Destination"
      onBack={navigation.goBack}
      skeletonHeights={[210, 50, 50]}
    >
      {(stored) => (
        <DestinationForm stored={stored} onBack={navigation.goBack} />
      )}
    </QueryScreen>
  );
}

function DestinationForm({
  stored,
  onBack,
}: {
  stored?: Destination;
  onBack: () => void;
}): ReactNode {
  const defaultValues = buildDestinationValues(stored);
  const form = useForm({ defaultValues });
  const { field: imageField } = useController({
    control: form.control,
    name: 'picture',
  });
  const upload = useMediaUpload('image', imageField.onChange);
  const { discardSheet, finishEditing } = useEditorExit(
    form.formState.isDirty || upload.isBusy,
  );
  const [createDestination] = useCreateDestinationMutation();
  const [updateDestination] = useUpdateDestinationMutation();
  const [deleteDestination] = useDeleteDestinationMutation();
  const initialInput = toDestinationInput(defaultValues);
  const saveDestination = useSaveRecord({
    record: stored && { ...initialInput, id: stored.id },
    initialInput,
    sendCreate: (destinationInput, key) =>
      createDestination({ destinationInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (destinationChanges, id) =>
      updateDestination({ id, destinationChanges }).unwrap(),
  });

  const submission = useFormSubmit(form, async (values) => {
    const { name } = await saveDestination(toDestinationInput(values));
    finishEditing(`${name} saved`);
  });

  return (
    <EditorScreen
      header={
        <Header
          title={stored?.name ?? 'New destination'}
          subtitle="Shown on Home and the map"
          onBack={onBack}
        />
      }
      submitLabel={stored ? 'Save changes' : 'Add destination'}
      submission={submission}
      isUploading={upload.isBusy}
    >
      <CoverImageField
        image={imageField.value}
        artwork={stored?.artwork}
        upload={upload}
        onRemove={() => imageField.onChange(null)}
      />
      <DestinationFields control={form.control} />
      {stored && !ILLUSTRATED_DESTINATION_IDS.includes(stored.id) && (
        <DestructiveButton
          label="Delete destination"
          question={`Delete ${stored.name}?`}
          consequence="It leaves Home and the map. A destination that a package, booking or advisory names can't be deleted."
          onConfirm={async () => {
            await deleteDestination({ id: stored.id })
              .unwrap()
              .catch(ignoreNotFound);
            finishEditing('Destination deleted');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
