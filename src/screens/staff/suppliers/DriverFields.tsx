import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import {
  mobilePhoneField,
  nameField,
} from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { DriverValues } from './useDriverForm';

export const vehicleField = {
  label: 'Vehicle',
  placeholder: 'Colour, model and number',
  autoCorrect: false,
  maxLength: 80,
} as const;

export function DriverFields({
  control,
}: {
  control: Control<DriverValues>;
}): ReactNode {
  return (
    <>
      <FormTextField
        {...nameField}
        control={control}
        name="name"
        label="Driver's name"
      />
      <FormTextField
        {...mobilePhoneField}
        control={control}
        name="phone"
        label="Driver's mobile"
      />
      <FormTextField
        {...vehicleField}
        control={control}
        name="vehicle"
        hint="Optional. Each new trip starts with it."
      />
    </>
  );
}
