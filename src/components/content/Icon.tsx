import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
