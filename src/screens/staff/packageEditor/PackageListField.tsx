import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextListField } from '../../../components/editor/TextListField';
import type { PackageValues } from './packageValues';

export const LIST_LIMITS = { maxItemCount: 30, maxItemLength: 120 };

interface PackageListFieldProps {
  control: Control<PackageValues>;
  name: 'inclusions' | 'exclusions' | 'checklist';
  itemLabel: string;
  placeholder: string;
}

export function PackageListField({
  control,
  name,
  ...fieldProps
}: PackageListFieldProps): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <TextListField
      {...fieldProps}
      {...LIST_LIMITS}
      items={value}
      onChange={onChange}
    />
  );
}
