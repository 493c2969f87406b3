import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import {
  combineQueries,
  skipToken,
  useQuery,
} from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useDeleteDepartureMutation,
  type EditableDeparture,
  type EditablePackage,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { DepartureFields } from './DepartureFields';
import { buildDepartureValues } from './departureValues';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { useSaveDeparture } from './useSaveDeparture';
import { ignoreNotFound } from '../../../services/api/requestFailure';

export function DepartureEditorScreen({
  navigation,
  route,
}: ScreenProps<'DepartureEditor'>): ReactNode {
  const { packageId, departureId } = route.params;
  const packageQuery = useQuery(api.endpoints.getEditablePackage, {
    id: packageId,
  });
  const departureQuery = useEditorQuery(
    api.endpoints.getEditableDeparture,
    departureId ? { id: departureId } : skipToken,
  );
  const screenProps = {
    title: departureId ? 'Edit departure' : 'New departure',
    onBack: navigation.goBack,
    skeletonHeights: [76, 76, 116],
  };
  if (!departureId) {
    return (
      <QueryScreen {...screenProps} query={packageQuery}>
        {(travelPackage) => (
          <DepartureForm
            travelPackage={travelPackage}
            onBack={navigation.goBack}
          />
        )}
      </QueryScreen>
    );
  }
  return (
    <QueryScreen
      {...screenProps}
      query={combineQueries(packageQuery, departureQuery)}
    >
      {([travelPackage, stored]) => (
        <DepartureForm
          travelPackage={travelPackage}
          stored={stored}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}

interface DepartureFormProps {
  travelPackage: EditablePackage;
  stored?: EditableDeparture;
  onBack: () => void;
}

function DepartureForm({
  travelPackage,
  stored,
  onBack,
}: DepartureFormProps): ReactNode {
  const defaultValues = buildDepartureValues(travelPackage, stored);
  const form = useForm({ defaultValues });
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const saveDeparture = useSaveDeparture(
    travelPackage.id,
    stored,
    defaultValues,
  );
  const [deleteDeparture] = useDeleteDepartureMutation();
  const submission = useFormSubmit(form, async (values) =>
    finishEditing(await saveDeparture(values)),
  );

  return (
    <EditorScreen
      header={
        <Header
          title={stored ? 'Edit departure' : 'New departure'}
          subtitle={travelPackage.title}
          onBack={onBack}
        />
      }
      submitLabel={stored ? 'Save changes' : 'Open for booking'}
      submission={submission}
    >
      <DepartureFields
        control={form.control}
        travelPackage={travelPackage}
        stored={stored}
      />
      {stored && !stored.hasBookings && (
        <DestructiveButton
          label="Delete departure"
          question={`Delete ${formatDate(stored.startDate)}?`}
          consequence="Nobody has booked it. Travellers will no longer see this date."
          onConfirm={async () => {
            await deleteDeparture({ id: stored.id })
              .unwrap()
              .catch(ignoreNotFound);
            finishEditing('Departure deleted');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
