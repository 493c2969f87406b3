import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useToday } from '../../hooks/device/useServerTime';
import { t } from '../../i18n/i18n';
import { useServices, type DatePickerProps } from '../../services/services';
import { formatDate, formatTimeOfDay } from '../../utils/dates';
import { Column } from '../layout/Flex';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

const DEFAULT_TIME = '09:00';

interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'minimumDate' | 'onChange'> {
  mode?: DatePickerProps['mode'];
  /** `YYYY-MM-DD` or `HH:mm`; empty or undefined until chosen. */
  value: string | undefined;
  placeholder?: string;
}

function formatValue(value: string, mode: DatePickerProps['mode']): string {
  return mode === 'date'
    ? formatDate(value, 'EEE d MMM yyyy')
    : formatTimeOfDay(value);
}

/** Needs the full width of its screen: on iOS the calendar opens below it. */
export function DateField({
  mode = 'date',
  value,
  minimumDate,
  onChange,
  placeholder = mode === 'date'
    ? t('common.chooseDate')
    : t('common.chooseTime'),
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const defaultValue = mode === 'date' ? (minimumDate ?? today) : DEFAULT_TIME;

  return (
    <Column gap={8}>
      <SelectField
        {...fieldProps}
        valueLabel={value ? formatValue(value, mode) : undefined}
        placeholder={placeholder}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          label={fieldProps.label}
          value={value || defaultValue}
          minimumDate={minimumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
