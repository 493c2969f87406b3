import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { DateField } from '../../components/forms/DateField';
import { Section } from '../../components/layout/Section';
import { useToday } from '../../hooks/useServerTime';
import type { PhoneBookingValues } from './phoneBookingValues';

export function HoldFields(): ReactNode {
  const { control } = useFormContext<PhoneBookingValues>();
  const today = useToday();
  return (
    <Section title="Hold the seats until">
      <Controller
        control={control}
        name="holdDate"
        render={({ field }) => (
          <DateField
            label="Day"
            minimumDate={today}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="holdTime"
        render={({ field, fieldState }) => (
          <DateField
            mode="time"
            label="Time"
            hint="If nothing is paid by then, or by the end of the trip's first day, the seats are released. Any payment keeps them."
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Section>
  );
}
