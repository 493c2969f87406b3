import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { SwitchRow } from '../controls/SwitchRow';

type FormSwitchRowProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> &
  Pick<UseControllerProps<Values>, 'control' | 'name'>;

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <SwitchRow {...rowProps} value={value} onChange={onChange} />;
}
