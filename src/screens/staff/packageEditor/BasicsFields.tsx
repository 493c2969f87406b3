import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  CATEGORIES,
  CATEGORY_LABELS,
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
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import {
  formatRupees,
  parseRupees,
  validateRupees,
} from '../../../utils/money';
import { formatCount, isBlank } from '../../../utils/text';
import { MAX_TRIP_DAYS } from './packageValues';
import type { PackageFieldsProps } from './usePackageForm';

const MIN_PRICE_PAISE = 100_00;
const MAX_PRICE_PAISE = 10_00_000_00;
const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

function validatePrice(text: string): true | string {
  const pricePaise = parseRupees(text);
  if (pricePaise === undefined) return validateRupees(text);
  return (
    (pricePaise >= MIN_PRICE_PAISE && pricePaise <= MAX_PRICE_PAISE) ||
    `Enter a price from ${formatRupees(MIN_PRICE_PAISE)} to ${formatRupees(MAX_PRICE_PAISE)}.`
  );
}

export function BasicsFields({
  control,
  stored,
}: PackageFieldsProps): ReactNode {
  const { field: category } = useController({ control, name: 'category' });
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
      <Column gap={6}>
        <Text color="textSecondary">Category</Text>
        <ChipOptions
          options={CATEGORY_OPTIONS}
          selectedValue={category.value}
          onChange={category.onChange}
        />
      </Column>
      <FormTextField
        {...rupeeField}
        control={control}
        name="price"
        label="Price per person"
        hint={
          stored?.hasBookings
            ? 'With GST. Existing bookings keep their price.'
            : 'With GST.'
        }
        rules={{ validate: validatePrice }}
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
