import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextListField } from '../../../components/editor/TextListField';
import type { PackageValues } from './packageValues';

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
      items={value}
      maxItemCount={30}
      maxItemLength={120}
      onChange={onChange}
    />
  );
}
