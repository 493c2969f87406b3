import type { ComponentProps, ReactNode } from 'react';
import { useToday } from '../../hooks/device/useServerTime';
import { t } from '../../i18n/i18n';
import { TextButton } from '../controls/TextButton';
import { DateField } from '../forms/DateField';
import { Column, Row } from '../layout/Flex';

interface OptionalDateFieldProps extends Pick<
  ComponentProps<typeof DateField>,
  'label' | 'placeholder' | 'error'
> {
  value: string | null;
  onChange: (date: string | null) => void;
}

/** A date from today on, which can be cleared again. */
export function OptionalDateField({
  value,
  onChange,
  ...fieldProps
}: OptionalDateFieldProps): ReactNode {
  const today = useToday();
  return (
    <Column gap={8}>
      <DateField
        {...fieldProps}
        value={value ?? undefined}
        minimumDate={today}
        onChange={onChange}
      />
      {value !== null && (
        <Row justify="flex-end">
          <TextButton
            label={t('enquiry.clearDate')}
            onPress={() => onChange(null)}
          />
        </Row>
      )}
    </Column>
  );
}
