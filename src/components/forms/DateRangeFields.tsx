import type { ReactNode } from 'react';
import {
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { FormDateField } from './FormDateField';
import { useToday } from '../../hooks/device/useServerTime';

interface RangeEnd<Values extends FieldValues> {
  name: FieldPathByValue<Values, string>;
  label: string;
}

interface DateRangeFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  start: RangeEnd<Values>;
  end: RangeEnd<Values>;
}

/** Two required dates, of which the second is today or later. */
export function DateRangeFields<Values extends FieldValues>({
  control,
  start,
  end,
}: DateRangeFieldsProps<Values>): ReactNode {
  const today = useToday();
  const startDate: string = useWatch({ control, name: start.name });

  function validateEndDate(endDate: string): true | string {
    if (endDate === '') return `Choose the ${end.label.toLowerCase()}.`;
    if (endDate < startDate)
      return `The ${end.label.toLowerCase()} can't be before the first.`;
    return endDate >= today || 'Choose today or a later day.';
  }

  return (
    <>
      <FormDateField
        {...start}
        control={control}
        rules={{ required: `Choose the ${start.label.toLowerCase()}.` }}
      />
      <FormDateField
        {...end}
        control={control}
        rules={{ validate: validateEndDate }}
        minimumDate={startDate > today ? startDate : today}
      />
    </>
  );
}
