import type { ReactNode } from 'react';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useDeleteHotelMutation,
  type Hotel,
} from '../../../services/api/generatedApi';
import { ignoreNotFound } from '../../../services/api/requestFailure';
import { HotelFields } from './HotelFields';
import { useHotelForm } from './useHotelForm';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';

export function HotelEditorScreen({
  navigation,
  route,
}: ScreenProps<'HotelEditor'>): ReactNode {
  const { hotelId } = route.params;
  const query = useEditorQuery(
    api.endpoints.getHotel,
    hotelId ? { id: hotelId } : skipToken,
  );
  if (!hotelId) return <HotelEditor onBack={navigation.goBack} />;
  return (
    <QueryScreen
      query={query}
      title="Edit hotel"
      onBack={navigation.goBack}
      skeletonHeights={[210, 76, 76, 76]}
    >
      {(stored) => <HotelEditor stored={stored} onBack={navigation.goBack} />}
    </QueryScreen>
  );
}

function HotelEditor({
  stored,
  onBack,
}: {
  stored?: Hotel;
  onBack: () => void;
}): ReactNode {
  const { form, upload, saveHotel } = useHotelForm(stored);
  const { discardSheet, finishEditing } = useEditorExit(
    form.formState.isDirty || upload.isBusy,
  );
  const submission = useFormSubmit(form, async (values) => {
    const { name } = await saveHotel(values);
    finishEditing(`${name} saved`);
  });
  const [deleteHotel] = useDeleteHotelMutation();
  return (
    <EditorScreen
      header={
        <Header
          title={stored ? 'Edit hotel' : 'New hotel'}
          subtitle="Shared by its packages"
          onBack={onBack}
        />
      }
      submitLabel="Save hotel"
      submission={submission}
      isUploading={upload.isBusy}
    >
      <HotelFields form={form} upload={upload} />
      {stored && (
        <DestructiveButton
          label="Delete hotel"
          question={`Delete ${stored.name}?`}
          consequence="It leaves your list. A hotel that a package, an upcoming booking or a reservation uses can't be deleted."
          onConfirm={async () => {
            await deleteHotel({ id: stored.id }).unwrap().catch(ignoreNotFound);
            finishEditing('Hotel deleted');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
