import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { IconCircle } from '../../../components/content/IconCircle';
import { OptionRow } from '../../../components/controls/OptionRow';
import { QueryView } from '../../../components/feedback/QueryView';
import { FieldError } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api, type AdvisoryInput } from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';

interface AdvisoryFieldsProps {
  control: Control<AdvisoryInput>;
}

export function AdvisoryFields({
  control,
  isPosted,
}: AdvisoryFieldsProps & { isPosted: boolean }): ReactNode {
  return (
    <>
      <KindField control={control} />
      <DestinationField control={control} />
      <Card>
        <DateRangeFields
          control={control}
          start={{ name: 'startDate', label: 'First day' }}
          end={{ name: 'endDate', label: 'Last day' }}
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
