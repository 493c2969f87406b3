import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../../i18n/localeContext';
import { useTheme } from '../../theme/theme';
import type { DatePickerProps } from '../services';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The pickers work in the phone's time zone, so the values go in and out as local. */
function toPickerDates({ mode, value, minimumDate }: DatePickerProps): {
  value: Date;
  minimumDate?: Date;
} {
  return {
    value: parseISO(mode === 'date' ? value : `2000-01-01T${value}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  };
}

/** Opens the dialog once. The library's component reopens it on every render. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { mode, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(format(date, PATTERN_BY_MODE[mode]));
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { mode, value, onChange, onClose } = props;
  const { scheme, colors } = useTheme();
  const locale = useLocale();
  // iOS reports no change for a tap on the highlighted value, so it counts as chosen.
  const chooseInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    chooseInitialValue();
  }, []);

  return (
    <DateTimePicker
      {...toPickerDates(props)}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={locale === 'hi' ? 'hi-IN' : undefined}
      themeVariant={scheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => {
        if (mode === 'date') onClose();
        onChange(format(date, PATTERN_BY_MODE[mode]));
      }}
    />
  );
}

export const NativeDatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
