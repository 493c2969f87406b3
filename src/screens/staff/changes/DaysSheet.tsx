import { range, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { DateField } from '../../../components/forms/DateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { useToday } from '../../../hooks/device/useServerTime';
import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';
import { isBlank, joinDetails } from '../../../utils/text';
import { countDays, type DraftDay, type DraftSheetProps } from './changeDraft';
import { MAX_TRIP_DAYS } from '../../../../server/src/shared/bookingRules';
import { DestinationChips } from '../../../components/editor/DestinationChips';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';

export function DaysSheet({
  draft,
  onChange,
  onClose,
}: DraftSheetProps): ReactNode {
  const { base, endDate, itinerary } = draft;
  const today = useToday();
  const [editedDay, setEditedDay] = useState<DraftDay>();
  const [dateError, setDateError] = useState<string>();
  const days = range(1, countDays(draft) + 1).map(
    (day) =>
      itinerary.find((item) => item.day === day) ?? {
        day,
        title: '',
        text: '',
      },
  );
  const canEndToday = base.startDate <= today && today < base.endDate;

  function describeDay({ day }: DraftDay): string {
    return joinDetails(
      `Day ${day}`,
      formatDate(addCalendarDays(base.startDate, day - 1)),
    );
  }

  function setEndDate(date: CalendarDate): void {
    const isTooLong = countDaysBetween(base.startDate, date) >= MAX_TRIP_DAYS;
    setDateError(
      isTooLong ? `A trip lasts ${MAX_TRIP_DAYS} days at most.` : undefined,
    );
    if (!isTooLong) onChange({ ...draft, endDate: date });
  }

  function saveDay(item: DraftDay): void {
    const otherDays = itinerary.filter(({ day }) => day !== item.day);
    onChange({ ...draft, itinerary: sortBy([...otherDays, item], ['day']) });
    setEditedDay(undefined);
  }

  return (
    <Sheet worksOffline title="Days" onClose={onClose}>
      <DateField
        label="Last day"
        hint="This changes no price. Add a charge or a credit for the nights."
        error={dateError}
        value={endDate}
        minimumDate={base.startDate}
        onChange={setEndDate}
      />
      {canEndToday && (
        <ChipOptions
          options={[
            { value: today, label: 'End today' },
            { value: base.endDate, label: 'As booked' },
          ]}
          selectedValue={endDate}
          onChange={setEndDate}
        />
      )}
      <RowGroup>
        {days.map((item) => (
          <ListRow
            key={item.day}
            title={describeDay(item)}
            subtitle={item.title || item.text || 'No plan yet'}
            onPress={() => setEditedDay(item)}
          />
        ))}
      </RowGroup>
      <Button label="Done" onPress={onClose} />
      {editedDay && (
        <DayPlanSheet
          title={describeDay(editedDay)}
          item={editedDay}
          onSave={saveDay}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </Sheet>
  );
}

interface DayPlanSheetProps {
  title: string;
  item: DraftDay;
  onSave: (item: DraftDay) => void;
  onClose: () => void;
}

function DayPlanSheet({
  title,
  item,
  onSave,
  onClose,
}: DayPlanSheetProps): ReactNode {
  const form = useForm({ defaultValues: item });
  const destinations =
    useQuery(api.endpoints.listDestinations, undefined).data?.items ?? [];
  const [destinationIds, setDestinationIds] = useState(item.destinationIds);
  // An untouched day has to equal `item`, so an undefined `destinationIds` adds no key.
  const submit = form.handleSubmit((values) =>
    onSave({ ...values, ...(destinationIds && { destinationIds }) }),
  );
  return (
    <Sheet worksOffline title={title} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        maxLength={80}
      />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label="Plan"
        hint="Only this booking's trip pass changes."
        maxLength={2000}
        rules={{ validate: (text) => !isBlank(text) || 'Describe this day.' }}
      />
      <DestinationChips
        label="This day visits"
        destinations={destinations}
        selectedIds={destinationIds ?? []}
        onChange={setDestinationIds}
      />
      <Button label="Update" onPress={() => void submit()} />
    </Sheet>
  );
}
