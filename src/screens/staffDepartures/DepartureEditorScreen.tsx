import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { combineQueries, skipToken, useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import {
  api,
  useCreateDepartureMutation,
  useCreateWeeklyDeparturesMutation,
  useDeleteDepartureMutation,
  useUpdateDepartureMutation,
  type EditableDeparture,
  type EditablePackage,
} from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { DestructiveButton } from '../staffCatalogue/DestructiveButton';
import { EditorScreen } from '../staffCatalogue/EditorScreen';
import { parseInteger } from '../staffCatalogue/integerField';
import { useEditorExit } from '../staffCatalogue/useEditorExit';
import { DepartureFields } from './DepartureFields';
import { buildDepartureValues, describeWeeklyResult } from './departureValues';

export function DepartureEditorScreen({
  navigation,
  route,
}: ScreenProps<'DepartureEditor'>): ReactNode {
  const { packageId, departureId } = route.params;
  const packageQuery = useQuery(api.endpoints.getEditablePackage, {
    id: packageId,
  });
  const departureQuery = useQuery(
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
      {([travelPackage, saved]) => (
        <DepartureForm
          travelPackage={travelPackage}
          saved={saved}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}

interface DepartureFormProps {
  travelPackage: EditablePackage;
  saved?: EditableDeparture;
  onBack: () => void;
}

function DepartureForm({
  travelPackage,
  saved,
  onBack,
}: DepartureFormProps): ReactNode {
  const form = useForm({
    defaultValues: buildDepartureValues(travelPackage, saved),
  });
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const [createDeparture] = useCreateDepartureMutation();
  const [createWeeklyDepartures] = useCreateWeeklyDeparturesMutation();
  const [updateDeparture] = useUpdateDepartureMutation();
  const [deleteDeparture] = useDeleteDepartureMutation();

  const submission = useFormSubmit(form, async (values) => {
    const { startDate, fixedGroup, active, untilDate } = values;
    const input = {
      packageId: travelPackage.id,
      startDate,
      fixedGroup,
      seatsTotal: parseInteger(values.seatsTotal),
    };
    if (saved) {
      await updateDeparture({
        id: saved.id,
        departureChanges: { ...input, active },
      }).unwrap();
      finishEditing('Departure saved');
    } else if (values.repeatsWeekly) {
      const result = await createWeeklyDepartures({
        weeklyDeparturesInput: { ...input, untilDate },
      }).unwrap();
      finishEditing(describeWeeklyResult(result));
    } else {
      await createDeparture({ departureInput: input }).unwrap();
      finishEditing('Departure added');
    }
  });

  return (
    <EditorScreen
      header={
        <Header
          title={saved ? 'Edit departure' : 'New departure'}
          subtitle={travelPackage.title}
          onBack={onBack}
        />
      }
      submitLabel={saved ? 'Save changes' : 'Open for booking'}
      submission={submission}
    >
      <DepartureFields
        control={form.control}
        travelPackage={travelPackage}
        saved={saved}
      />
      {saved && !saved.hasBookings && (
        <DestructiveButton
          label="Delete departure"
          question={`Delete ${formatDate(saved.startDate)}?`}
          consequence="Nobody has booked it. Travellers will no longer see this date."
          onConfirm={async () => {
            await deleteDeparture({ id: saved.id }).unwrap();
            finishEditing('Departure deleted');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
