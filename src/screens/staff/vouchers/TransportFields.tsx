import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  mobilePhoneField,
  nameField,
} from '../../../components/forms/fieldPresets';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { formatTimeOfDay } from '../../../utils/dates';
import { validateMobilePhone } from '../../../utils/phoneNumbers';
import { isBlank, joinDetails, validateName } from '../../../utils/text';
import { InheritedValue } from './InheritedValue';
import { isSectionEmpty, type VoucherValues } from './voucherValues';

// The pickup and the driver are each optional, but valid only when complete.

interface TransportFieldsProps {
  inherited: VoucherValues | undefined;
}

function describePickup({ time, location }: VoucherValues['pickup']): string {
  return joinDetails(time && formatTimeOfDay(time), location);
}

export function PickupFields({ inherited }: TransportFieldsProps): ReactNode {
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

export function DriverFields({ inherited }: TransportFieldsProps): ReactNode {
  const { control } = useFormContext<VoucherValues>();
  return (
    <Section title="Driver and vehicle">
      <Card>
        <FormTextField
          {...nameField}
          control={control}
          name="driver.name"
          rules={{
            deps: 'driver.phone',
            validate: (name, { driver }) =>
              isSectionEmpty(driver) || validateName(name),
          }}
          label="Driver's name"
        />
        <FormTextField
          {...mobilePhoneField}
          control={control}
          name="driver.phone"
          rules={{
            deps: 'driver.name',
            validate: (phone, { driver }) =>
              isSectionEmpty(driver) || validateMobilePhone(phone),
          }}
          label="Driver's mobile"
        />
        <InheritedValue
          text={joinDetails(inherited?.driver.name, inherited?.driver.phone)}
        />
        <FormTextField
          control={control}
          name="vehicle"
          label="Vehicle"
          placeholder="Colour, model and number"
          autoCorrect={false}
          maxLength={80}
        />
        <InheritedValue text={inherited?.vehicle} />
      </Card>
    </Section>
  );
}
