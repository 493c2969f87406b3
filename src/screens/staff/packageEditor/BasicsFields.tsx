import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { MAX_TRIP_DAYS } from '../../../../server/src/shared/bookingRules';
import {
  CATEGORIES,
  getCategoryLabel,
} from '../../../components/catalogue/categories';
import { Text } from '../../../components/content/Text';
import { Chip } from '../../../components/controls/Chip';
import { Stepper } from '../../../components/controls/Stepper';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api, EditablePackage } from '../../../services/api/generatedApi';
import { formatCount, isBlank } from '../../../utils/text';
import type { PackageFieldsProps } from './usePackageForm';
import { validateAdultPrice } from '../../../components/editor/priceField';
import { FormChipField } from '../../../components/forms/FormChipField';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: getCategoryLabel(value),
}));

function describePrice(stored: EditablePackage | undefined): string {
  const [firstTier, secondTier] = stored?.tiers ?? [];
  return [
    secondTier && `For ${firstTier?.name}, the first tier.`,
    'With GST.',
    stored?.hasBookings && 'Existing bookings keep their price.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function BasicsFields({
  control,
  stored,
}: PackageFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Such as Dal Lake Romance"
        autoCapitalize="words"
        maxLength={80}
        rules={{ validate: (text) => !isBlank(text) || 'Enter a title.' }}
      />
      <FormTextField
        control={control}
        name="summary"
        label="Summary"
        placeholder="Why take this trip, in a sentence or two"
        multiline
        maxLength={400}
      />
      <FormChipField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <FormTextField
        {...rupeeField}
        control={control}
        name="price"
        label="Price per person"
        hint={describePrice(stored)}
        rules={{ validate: validateAdultPrice }}
      />
      <DaysField control={control} stored={stored} />
      <DestinationsField control={control} />
    </>
  );
}

function DaysField({
  control,
  stored,
}: Pick<PackageFieldsProps, 'control' | 'stored'>): ReactNode {
  const { field: days } = useController({ control, name: 'days' });
  const itinerary = useWatch({ control, name: 'itinerary' });
  if (stored?.hasBookedSeats) {
    return (
      <Notice
        icon="lock-closed-outline"
        title={formatCount(stored.days, 'day')}
        message="Travellers have booked this trip, so its length can't change. Duplicate it to sell a longer or shorter one."
      />
    );
  }
  const dropsDays = itinerary
    .slice(days.value)
    .some(({ text }) => !isBlank(text));
  return (
    <Card>
      <Stepper
        label="Days"
        value={days.value}
        min={1}
        max={MAX_TRIP_DAYS}
        onChange={days.onChange}
      />
      {dropsDays && (
        <Notice
          tone="warning"
          message={`Saving removes the itinerary after day ${days.value}.`}
        />
      )}
    </Card>
  );
}

function DestinationsField({
  control,
}: Pick<PackageFieldsProps, 'control'>): ReactNode {
  const query = useQuery(api.endpoints.listDestinations, undefined);
  const {
    field: { value: selectedIds, onChange },
  } = useController({ control, name: 'destinationIds' });

  function toggleDestination(id: string): void {
    onChange(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  }

  return (
    <Column gap={2}>
      <Text color="textSecondary">Destinations, in the order of the trip</Text>
      <QueryView inline query={query} skeletonHeights={[124]}>
        {({ items }) => (
          <Row wrap style={{ rowGap: 0 }}>
            {items.map(({ id, name }) => {
              const position = selectedIds.indexOf(id) + 1;
              return (
                <Chip
                  key={id}
                  role="checkbox"
                  label={position > 0 ? `${position}. ${name}` : name}
                  selected={position > 0}
                  onPress={() => toggleDestination(id)}
                />
              );
            })}
          </Row>
        )}
      </QueryView>
    </Column>
  );
}
