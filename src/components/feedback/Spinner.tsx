import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Spinner({
  label,
  size,
}: {
  label: string;
  size?: 'large';
}): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label} size={size} color={colors.primary} />
  );
}
