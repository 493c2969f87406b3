import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { Header } from './Header';

/** The fixed header of a screen with a `ScrollingHeader`: keeps the light status bar readable. */
export function StatusBarBackground(): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return <View style={{ height: top, backgroundColor: colors.header }} />;
}

/** A `Header` inside scrolling content, below a `StatusBarBackground`. */
export function ScrollingHeader(
  props: ComponentProps<typeof Header>,
): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
      <Header {...props} />
    </SafeAreaInsetsContext>
  );
}
