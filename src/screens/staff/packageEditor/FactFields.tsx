import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { FormChipField } from '../../../components/forms/FormChipField';
import { Card } from '../../../components/layout/Card';
import type { ChipOption } from '../../../components/operations/ChipOptions';
import type {
  EditablePackage,
  Meals,
  Transport,
} from '../../../services/api/generatedApi';
import { joinDetails } from '../../../utils/text';
import type { PackageFieldsProps } from './usePackageForm';

const MEAL_OPTIONS: ChipOption<Meals | null>[] = [
  { value: 'breakfast', label: 'Breakfast' },
  { value: 'breakfast_and_dinner', label: 'Breakfast and dinner' },
  { value: 'all_meals', label: 'All meals' },
  { value: null, label: "Don't show meals" },
];

const TRANSPORT_OPTIONS: ChipOption<Transport | null>[] = [
  { value: 'private_cab', label: 'Own cab' },
  { value: 'shared_vehicle', label: 'Shared vehicle' },
  { value: null, label: "Don't show transport" },
];

export function describeFacts({ meals, transport }: EditablePackage): string {
  const description = joinDetails(
    meals && MEAL_OPTIONS.find(({ value }) => value === meals)?.label,
    transport &&
      TRANSPORT_OPTIONS.find(({ value }) => value === transport)?.label,
  );
  return description || 'Not shown';
}

export function FactFields({ control }: PackageFieldsProps): ReactNode {
  return (
    <>
      <Text color="textSecondary">
        Travellers see these at the top of the package page.
      </Text>
      <Card>
        <FormChipField
          control={control}
          name="meals"
          label="Meals, every day"
          options={MEAL_OPTIONS}
        />
      </Card>
      <Card>
        <FormChipField
          control={control}
          name="transport"
          label="Transport"
          options={TRANSPORT_OPTIONS}
        />
      </Card>
    </>
  );
}
