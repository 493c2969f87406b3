import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormDateField } from '../../../components/forms/FormDateField';
import { Section } from '../../../components/layout/Section';
import { useToday } from '../../../hooks/device/useServerTime';
import type { StaffBookingValues } from './staffBookingValues';

export function HoldFields(): ReactNode {
  const { control } = useFormContext<StaffBookingValues>();
  const today = useToday();
  return (
    <Section title="Hold the seats until">
      <FormDateField
        control={control}
        name="holdDate"
        label="Day"
        minimumDate={today}
      />
      <FormDateField
        control={control}
        name="holdTime"
        mode="time"
        label="Time"
        hint="If nothing is paid by then, or by the end of the trip's first day, the seats are released. Any payment keeps them."
      />
    </Section>
  );
}
