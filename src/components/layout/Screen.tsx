import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import {
  ConnectionBanner,
  SetBannerHiddenContext,
} from '../feedback/ConnectionBanner';

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** On a tab, the tab bar already clears the home indicator. */
  isTab?: boolean;
  /** The content has a package or booking, which the offline banner then mentions. */
  hasTrips?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isTab,
  hasTrips,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const [isBannerHidden, setBannerHidden] = useState(false);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      <View style={styles.content}>
        <SetBannerHiddenContext value={setBannerHidden}>
          {children}
        </SetBannerHiddenContext>
      </View>
      {!isBannerHidden && (
        <ConnectionBanner hasTrips={hasTrips} isAboveTabBar={isTab} />
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View
        style={[{ height: bottomInset }, Boolean(footer) && styles.footerInset]}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.screen,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerInset: { backgroundColor: colors.surface },
}));
