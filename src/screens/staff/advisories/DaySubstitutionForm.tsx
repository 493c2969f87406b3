import type { ReactNode } from 'react';
import {
  useController,
  useForm,
  useWatch,
  type Control,
} from 'react-hook-form';
import { DestinationChips } from '../../../components/editor/DestinationChips';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { FieldError } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Section } from '../../../components/layout/Section';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  api,
  useSubstituteDayMutation,
  type ClosedDay,
  type DaySubstitution,
  type StaffAdvisory,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatCount, isBlank } from '../../../utils/text';
import { ClosedDaysField } from './ClosedDaysField';

type SubstitutionValues = Required<DaySubstitution>;

interface DaySubstitutionFormProps {
  title: string;
  advisory: StaffAdvisory;
  closedDays: ClosedDay[];
  onBack: () => void;
}

export function DaySubstitutionForm({
  title,
  advisory,
  closedDays,
  onBack,
}: DaySubstitutionFormProps): ReactNode {
  const [substituteDay] = useSubstituteDayMutation();
  const form = useForm<SubstitutionValues>({
    defaultValues: {
      date: advisory.startDate,
      title: '',
      text: '',
      destinationIds: [],
      bookingIds: closedDays
        .filter(({ namesDestination }) => namesDestination)
        .map(({ id }) => id),
    },
  });
  const { control } = form;
  const bookingIds = useWatch({ control, name: 'bookingIds' });
  // A selected party leaves `closedDays` if it moves or cancels while the form is open.
  const bookingCount = closedDays.filter(({ id }) =>
    bookingIds.includes(id),
  ).length;
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const submission = useFormSubmit(form, async (daySubstitution) => {
    await substituteDay({ id: advisory.id, daySubstitution }).unwrap();
    finishEditing('Day replaced');
  });

  return (
    <EditorScreen
      header={
        <Header
          title={title}
          subtitle={`${advisory.destinationName} is closed on ${formatDate(advisory.startDate, 'd MMM')}`}
          onBack={onBack}
        />
      }
      submitLabel={
        bookingCount > 0
          ? `Replace for ${formatCount(bookingCount, 'party', 'parties')}`
          : title
      }
      submission={submission}
    >
      <ClosedDaysField
        control={control}
        closedDays={closedDays}
        destinationName={advisory.destinationName}
      />
      <Section title="The new plan">
        <Card>
          <FormTextField
            control={control}
            name="title"
            label="Heading"
            placeholder="Such as Doodhpathri"
            maxLength={80}
          />
          <FormTextField
            control={control}
            name="text"
            label="What travellers do instead"
            hint="It goes on their trip pass, and those with the app are told. The price stays the same."
            multiline
            maxLength={2000}
            rules={{
              validate: (text) => !isBlank(text) || 'Describe this day.',
            }}
          />
          <DestinationsField
            control={control}
            closedDestinationId={advisory.destinationId}
          />
        </Card>
      </Section>
      {discardSheet}
    </EditorScreen>
  );
}

function DestinationsField({
  control,
  closedDestinationId,
}: {
  control: Control<SubstitutionValues>;
  closedDestinationId: string;
}): ReactNode {
  const destinations =
    useQuery(api.endpoints.listDestinations, undefined).data?.items ?? [];
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'destinationIds' });
  return (
    <>
      <DestinationChips
        label="It visits (optional)"
        destinations={destinations.filter(
          ({ id }) => id !== closedDestinationId,
        )}
        selectedIds={value}
        onChange={onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
