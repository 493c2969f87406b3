import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../src/services/services';
import { useTheme } from '../../src/theme/theme';

export function BrowserDatePicker({
  mode,
  label,
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      autoFocus
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        padding: 12,
        borderRadius: 12,
        border: `1px solid ${colors.primary}`,
        background: colors.surface,
        colorScheme: scheme,
        font: '16px Inter_400Regular',
      }}
    />
  );
}
