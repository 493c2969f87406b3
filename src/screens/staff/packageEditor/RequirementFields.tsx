import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Section } from '../../../components/layout/Section';
import { FieldRow } from '../../../components/editor/FieldRow';
import {
  createIntegerField,
  parseInteger,
} from '../../../components/editor/integerField';
import { PackageListField } from './PackageListField';
import type { PackageValues } from './packageValues';
import type { PackageFieldsProps } from './usePackageForm';

const altitudeField = createIntegerField({
  min: 0,
  max: 9000,
  isOptional: true,
  message: 'Enter a height of up to 9,000 metres.',
});
const ageLimitField = createIntegerField({
  min: 0,
  max: 120,
  isOptional: true,
  message: 'Enter an age of up to 120.',
});

function validateAgeOrder(
  maxAge: string,
  { minAge }: PackageValues,
): true | string {
  const isReversed = parseInteger(maxAge) < parseInteger(minAge);
  return !isReversed || "The oldest age can't be below the youngest.";
}

export function RequirementFields({
  control,
  stored,
}: PackageFieldsProps): ReactNode {
  return (
    <>
      <Section title="Who can go">
        <Text color="textSecondary">
          {"With an age limit, the booking form asks for each traveller's age."}
        </Text>
        <FieldRow>
          <FormTextField
            {...ageLimitField}
            control={control}
            name="minAge"
            label="Youngest age"
            placeholder="Any"
          />

          <FormTextField
            {...ageLimitField}
            control={control}
            name="maxAge"
            label="Oldest age"
            placeholder="Any"
            rules={{
              validate: {
                range: ageLimitField.rules.validate,
                order: validateAgeOrder,
              },
            }}
          />
        </FieldRow>
        <FormTextField
          {...altitudeField}
          control={control}
          name="highestAltitudeMetres"
          label="Highest point, in metres"
          placeholder="Optional"
        />
      </Section>
      <Section title="Get-ready checklist">
        <Text color="textSecondary">
          Travellers tick these off after they book.
          {stored?.hasBookings &&
            ' A spelling correction keeps their ticks, and a reworded item starts unticked.'}
        </Text>
        <PackageListField
          control={control}
          name="checklist"
          itemLabel="Checklist item"
          placeholder="Such as a photo ID"
        />
      </Section>
    </>
  );
}
