import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { DateField } from './DateField';

type FormDateFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = Omit<ComponentProps<typeof DateField>, 'value' | 'onChange'> &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

export function FormDateField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  ...dateProps
}: FormDateFieldProps<Values, Name>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <DateField
      {...dateProps}
      value={value}
      onChange={onChange}
      error={dateProps.error ?? fieldState.error?.message}
    />
  );
}
