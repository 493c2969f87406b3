import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';

/** The fixed header of a screen whose `Header` scrolls: keeps the light status bar readable. */
export function StatusBarBackground(): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{
        height: top,
        marginBottom: -top,
        zIndex: 1,
        backgroundColor: colors.header,
      }}
    />
  );
}
