import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          role="switch"
          aria-checked={value}
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.onHeader}
          trackColor={{ true: colors.primary, false: colors.textSecondary }}
        />
      }
    />
  );
}
