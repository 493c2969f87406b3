import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { Text } from '../content/Text';
import { Column } from '../layout/Flex';
import { ChipOptions, type ChipOption } from '../operations/ChipOptions';

interface FormChipFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Pick<UseControllerProps<Values, Name>, 'control' | 'name'> {
  label: string;
  hint?: string;
  options: ChipOption<FieldPathValue<Values, Name>>[];
}

export function FormChipField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  hint,
  options,
}: FormChipFieldProps<Values, Name>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Column gap={6}>
      <Text color="textSecondary">{label}</Text>
      <ChipOptions
        options={options}
        selectedValue={field.value}
        onChange={field.onChange}
      />
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
