import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { OptionRow } from '../../../components/controls/OptionRow';
import { Notice } from '../../../components/feedback/Notice';
import { FieldError } from '../../../components/forms/FieldFrame';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import type {
  ClosedDay,
  DaySubstitution,
} from '../../../services/api/generatedApi';
import { joinDetails } from '../../../utils/text';

interface ClosedDaysFieldProps {
  control: Control<Required<DaySubstitution>>;
  closedDays: ClosedDay[];
  destinationName: string;
}

function describeClosedDay({
  day,
  dayTitle,
  packageTitle,
  userId,
}: ClosedDay): string {
  const dayLabel = dayTitle ? `Day ${day}: ${dayTitle}` : `Day ${day}`;
  return `${dayLabel}\n${joinDetails(packageTitle, userId === null && 'No app, so call them')}`;
}

export function ClosedDaysField({
  control,
  closedDays,
  destinationName,
}: ClosedDaysFieldProps): ReactNode {
  const {
    field: { value: selectedIds, onChange },
    fieldState,
  } = useController({
    control,
    name: 'bookingIds',
    rules: {
      validate: (ids) => ids.length > 0 || 'Choose at least one party.',
    },
  });
  const isAllSelected = closedDays.every(({ id }) => selectedIds.includes(id));

  return (
    <Section
      title="Parties"
      action={
        closedDays.length > 1
          ? {
              label: isAllSelected ? 'Clear' : 'Select all',
              onPress: () =>
                onChange(isAllSelected ? [] : closedDays.map(({ id }) => id)),
            }
          : undefined
      }
    >
      {closedDays.some(({ namesDestination }) => !namesDestination) && (
        <Notice
          tone="warning"
          message={`Some itineraries don't say which day visits ${destinationName}. Tick those parties only if it is this day.`}
        />
      )}
      <RowGroup>
        {closedDays.map((closedDay) => {
          const { id, leadName, travellers } = closedDay;
          return (
            <OptionRow
              key={id}
              role="checkbox"
              title={
                travellers > 1 ? `${leadName} + ${travellers - 1}` : leadName
              }
              subtitle={describeClosedDay(closedDay)}
              selected={selectedIds.includes(id)}
              onPress={() => onChange(xor(selectedIds, [id]))}
            />
          );
        })}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
