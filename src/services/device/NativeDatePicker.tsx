import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/theme';
import type { DatePickerProps } from '../services';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

/** A dialog on Android, and an inline calendar or wheel on iOS. */
export function NativeDatePicker({
  mode,
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const isWheel = Platform.OS === 'ios' && mode === 'time';

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[mode] : 'default'}
      value={parseISO(mode === 'date' ? value : `2000-01-01T${value}`)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      themeVariant={scheme}
      accentColor={colors.primary}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (!isWheel) onClose();
        onChange(format(date, PATTERN_BY_MODE[mode]));
      }}
    />
  );
}
