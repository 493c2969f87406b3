import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CoverImage } from '../../../components/content/CoverImage';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Section } from '../../../components/layout/Section';
import { UploadStatus } from '../../../components/media/UploadStatus';
import { useMediaUpload } from '../../../hooks/forms/useMediaUpload';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  DestinationChanges,
  useUpdateDestinationMutation,
  type Destination,
} from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import {
  removeBlankItems,
  TextListField,
} from '../../../components/editor/TextListField';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { useEdit } from '../../../hooks/forms/useEdit';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { Text } from '../../../components/content/Text';

type DestinationValues = Pick<Destination, 'picture' | 'highlights'>;

function toDestinationInput({
  picture,
  highlights,
}: DestinationValues): DestinationChanges {
  return {
    highlights: removeBlankItems(highlights),
    imageId: picture?.id ?? null,
  };
}

export function DestinationEditorScreen({
  navigation,
  route,
}: ScreenProps<'DestinationEditor'>): ReactNode {
  const query = useEditorQuery(api.endpoints.listDestinations, undefined);
  const destination = query.data?.items.find(
    ({ id }) => id === route.params.destinationId,
  );
  return (
    <QueryScreen
      query={{ ...query, data: destination }}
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
  stored: Destination;
  onBack: () => void;
}): ReactNode {
  const form = useForm<DestinationValues>({
    defaultValues: { picture: stored.picture, highlights: stored.highlights },
  });
  const {
    field: { value: picture, onChange: setImage },
  } = useController({ control: form.control, name: 'picture' });
  const upload = useMediaUpload('image', setImage);
  const { discardSheet, finishEditing } = useEditorExit(
    form.formState.isDirty || upload.isBusy,
  );
  const [updateDestination] = useUpdateDestinationMutation();
  const cachedInput = toDestinationInput(stored);
  const saveEdit = useEdit(cachedInput, cachedInput, (destinationChanges) =>
    updateDestination({ id: stored.id, destinationChanges }).unwrap(),
  );

  const submission = useSubmit(
    form.handleSubmit(async (values) => {
      await saveEdit(toDestinationInput(values));
      finishEditing(`${stored.name} saved`);
    }),
  );

  return (
    <EditorScreen
      header={
        <Header
          title={stored.name}
          subtitle="Shown on Home and the map"
          onBack={onBack}
        />
      }
      submitLabel="Save changes"
      submission={submission}
      isUploading={upload.isBusy}
    >
      <CoverImage
        source={(picture ?? stored.artwork).cardUrl}
        style={styles.picture}
      >
        <Row wrap justify="space-between">
          <Button
            compact
            needsNetwork
            variant="overlay"
            icon="image-outline"
            label={picture ? 'Change photo' : 'Add a photo'}
            disabled={upload.isBusy}
            onPress={upload.chooseFiles}
          />
          {picture && (
            <IconButton
              icon="trash-outline"
              label="Remove photo"
              variant="overlay"
              onPress={() => setImage(null)}
            />
          )}
        </Row>
      </CoverImage>
      {!picture && (
        <Text color="textSecondary">
          Travellers see this illustration until you add a photo.
        </Text>
      )}
      <UploadStatus upload={upload} />
      <Section title="Highlights">
        <Controller
          control={form.control}
          name="highlights"
          rules={{
            validate: (items) =>
              removeBlankItems(items).length > 0 ||
              'Add at least one highlight.',
          }}
          render={({ field, fieldState }) => (
            <TextListField
              itemLabel="Highlight"
              placeholder="Such as shikara rides"
              items={field.value}
              maxItemCount={8}
              maxItemLength={40}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      {discardSheet}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  picture: {
    minHeight: 210,
    justifyContent: 'flex-end',
    padding: 10,
    borderRadius: radii.card,
  },
});
