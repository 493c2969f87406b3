import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { createIntegerField } from '../../../components/editor/integerField';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card, RowGroup } from '../../../components/layout/Card';
import type { PackageFieldsProps } from './usePackageForm';

const noticeField = createIntegerField({
  min: 0,
  max: 365,
  message: 'Enter 0 to 365 days.',
});
const dailyLimitField = createIntegerField({
  min: 1,
  max: 1000,
  message: 'Enter 1 to 1,000 bookings.',
});

export function AvailabilityFields({
  control,
  stored,
}: PackageFieldsProps): ReactNode {
  const isEnabled = useWatch({ control, name: 'availability.isEnabled' });
  return (
    <>
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="availability.isEnabled"
          icon="calendar-number-outline"
          title="Sell on any date"
          subtitle="Each party picks its own day and travels privately"
        />
      </RowGroup>
      {isEnabled && (
        <Card>
          <DateRangeFields
            control={control}
            start={{
              name: 'availability.startDate',
              label: 'First start date',
            }}
            end={{ name: 'availability.endDate', label: 'Last start date' }}
          />
          <FormTextField
            {...noticeField}
            control={control}
            name="availability.noticeDays"
            label="Days of notice"
            hint="Travellers book at least this far ahead. You can book later by phone."
          />
          <FormTextField
            {...dailyLimitField}
            control={control}
            name="availability.maxBookingsPerDay"
            label="Most parties a day"
            hint="A day is full once this many bookings start on it."
          />
        </Card>
      )}
      <Text color="textSecondary">
        {stored?.hasBookings
          ? 'Departures stay on sale either way, and existing bookings keep their dates.'
          : 'Departures stay on sale either way.'}
      </Text>
    </>
  );
}
