import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { IconCircle } from '../../../components/content/IconCircle';
import { OptionRow } from '../../../components/controls/OptionRow';
import { QueryView } from '../../../components/feedback/QueryView';
import { FieldError } from '../../../components/forms/FieldFrame';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useToday } from '../../../hooks/device/useServerTime';
import { api, type AdvisoryInput } from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';

interface AdvisoryFieldsProps {
  control: Control<AdvisoryInput>;
}

export function AdvisoryFields({
  control,
  isPosted,
}: AdvisoryFieldsProps & { isPosted: boolean }): ReactNode {
  const today = useToday();
  const startDate = useWatch({ control, name: 'startDate' });

  function validateEndDate(endDate: string): true | string {
    if (endDate === '') return 'Choose the last day.';
    if (endDate < startDate) return "The last day can't be before the first.";
    return endDate >= today || 'Choose today or a later day.';
  }

  return (
    <>
      <KindField control={control} />
      <DestinationField control={control} />
      <Card>
        <FormDateField control={control} name="startDate" label="First day" />
        <FormDateField
          control={control}
          name="endDate"
          rules={{ validate: validateEndDate }}
          label="Last day"
          minimumDate={startDate > today ? startDate : today}
        />
        <FormTextField
          control={control}
          name="text"
          rules={{
            validate: (text) =>
              !isBlank(text) || 'Say what travellers need to know.',
          }}
          label="Message to travellers"
          placeholder="Snow has closed Razdan Pass."
          hint={
            isPosted
              ? 'If you change it, affected travellers are notified.'
              : undefined
          }
          multiline
          maxLength={500}
        />
      </Card>
    </>
  );
}

function KindField({ control }: AdvisoryFieldsProps): ReactNode {
  const {
    field: { value: isClosure, onChange },
  } = useController({ control, name: 'isClosure' });
  return (
    <RowGroup>
      <OptionRow
        leading={<IconCircle icon="megaphone-outline" tone="warning" />}
        title="Notice"
        subtitle="Informs travellers. Trips go ahead."
        selected={!isClosure}
        onPress={() => onChange(false)}
      />
      <OptionRow
        leading={<IconCircle icon="ban-outline" tone="error" />}
        title="Closure"
        subtitle="Stops sales. Travellers move or cancel with no fee."
        selected={isClosure}
        onPress={() => onChange(true)}
      />
    </RowGroup>
  );
}

function DestinationField({ control }: AdvisoryFieldsProps): ReactNode {
  const destinations = useQuery(api.endpoints.listDestinations, undefined);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'destinationId',
    rules: { required: 'Choose a destination.' },
  });
  return (
    <Section title="Destination">
      <QueryView inline query={destinations} skeletonHeights={[130]}>
        {({ items }) => (
          <ChipOptions
            options={items.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={value}
            onChange={onChange}
          />
        )}
      </QueryView>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
