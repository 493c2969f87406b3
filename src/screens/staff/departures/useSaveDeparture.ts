import { useCreate } from '../../../hooks/forms/useCreate';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import {
  EditableDeparture,
  useCreateDepartureMutation,
  useCreateWeeklyDeparturesMutation,
  useUpdateDepartureMutation,
  DepartureInput,
  WeeklyDeparturesInput,
} from '../../../services/api/generatedApi';
import { parseInteger } from '../../../components/editor/integerField';
import { DepartureValues, describeWeeklyResult } from './departureValues';

/** Returns a function that saves the form's values and resolves to the confirmation. */
export function useSaveDeparture(
  packageId: string,
  stored: EditableDeparture | undefined,
  initialValues: DepartureValues,
): (values: DepartureValues) => Promise<string> {
  const [createDeparture] = useCreateDepartureMutation();
  const [createWeeklyDepartures] = useCreateWeeklyDeparturesMutation();
  const [updateDeparture] = useUpdateDepartureMutation();

  function toInput({
    startDate,
    seatsTotal,
    fixedGroup,
  }: DepartureValues): DepartureInput {
    return {
      packageId,
      startDate,
      seatsTotal: parseInteger(seatsTotal),
      fixedGroup,
    };
  }

  const saveOneDate = useSaveRecord({
    record: stored,
    initialInput: { ...toInput(initialValues), active: initialValues.active },
    sendCreate: ({ active: _active, ...departureInput }, key) =>
      createDeparture({ departureInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (departureChanges, id) =>
      updateDeparture({ id, departureChanges }).unwrap(),
  });
  const createWeeklyDates = useCreate(
    (weeklyDeparturesInput: WeeklyDeparturesInput, key) =>
      createWeeklyDepartures({ weeklyDeparturesInput, 'Idempotency-Key': key })
        .unwrap()
        .then(describeWeeklyResult),
    // A series has no record of its own to edit.
    async () =>
      'Your first attempt had already added the dates, without your later changes. Check them under Departures.',
  );

  return async (values) => {
    const input = toInput(values);
    if (values.repeatsWeekly)
      return createWeeklyDates({ ...input, untilDate: values.untilDate });
    await saveOneDate({ ...input, active: values.active });
    return stored ? 'Departure saved' : 'Departure added';
  };
}
