import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { formatTimeOfDay } from '../../../utils/dates';
import { isBlank, joinDetails } from '../../../utils/text';
import { InheritedValue } from './InheritedValue';
import { isSectionEmpty, type VoucherValues } from './voucherValues';

interface PickupFieldsProps {
  inherited: VoucherValues | undefined;
}

function describePickup({ time, location }: VoucherValues['pickup']): string {
  return joinDetails(time && formatTimeOfDay(time), location);
}

/** The pickup is optional, but valid only when complete. */
export function PickupFields({ inherited }: PickupFieldsProps): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<VoucherValues>();
  const isEmpty = isSectionEmpty(useWatch({ control, name: 'pickup' }));

  function clearPickup(): void {
    setValue('pickup.time', '', { shouldDirty: true });
    setValue('pickup.location', '', { shouldDirty: true });
    clearErrors('pickup');
  }

  return (
    <Section
      title="Pickup"
      action={isEmpty ? undefined : { label: 'Clear', onPress: clearPickup }}
    >
      <Card>
        <FormDateField
          control={control}
          name="pickup.time"
          rules={{
            validate: (time, { pickup }) =>
              isSectionEmpty(pickup) ||
              time !== '' ||
              'Choose the pickup time.',
          }}
          mode="time"
          label="Pickup time"
        />
        <FormTextField
          control={control}
          name="pickup.location"
          rules={{
            validate: (location, { pickup }) =>
              isSectionEmpty(pickup) ||
              !isBlank(location) ||
              'Say where the pickup is.',
          }}
          label="Pickup point"
          placeholder="Where the driver waits"
          maxLength={120}
        />
        <InheritedValue text={inherited && describePickup(inherited.pickup)} />
      </Card>
    </Section>
  );
}
