import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { t } from '../../i18n/i18n';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';

const COLLAPSED_SHEET_PERCENT = 46;
const SNAP_POINTS = [`${COLLAPSED_SHEET_PERCENT}%`, '100%'];
const BACK_BUTTON_MARGIN = 12;

interface MapLayoutProps {
  map: ReactNode;
  /** A new value scrolls the sheet back to its top. */
  contentKey: string | undefined;
  onBack: () => void;
  children: ReactNode;
}

/** A map above a sheet that is not modal, so the pins stay tappable while it is open. */
export function MapLayout({
  map,
  contentKey,
  onBack,
  children,
}: MapLayoutProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {isFocused && scheme === 'light' && <StatusBar style="dark" />}
      <View style={styles.screen}>
        <View style={styles.map}>{map}</View>
        <View
          style={[styles.backButton, { top: insets.top + BACK_BUTTON_MARGIN }]}
        >
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            isRepeatable
            variant="overlay"
            onPress={onBack}
          />
        </View>
        <BottomSheet
          accessible={false}
          animateOnMount={false}
          enableDynamicSizing={false}
          snapPoints={SNAP_POINTS}
          topInset={insets.top + sizes.touchTarget + 2 * BACK_BUTTON_MARGIN}
          backgroundStyle={styles.sheet}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView key={contentKey}>
            <View style={styles.sheetContent}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <ConnectionBanner />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  // Extends under the collapsed sheet's rounded corners.
  map: { height: `${112 - COLLAPSED_SHEET_PERCENT}%` },
  backButton: { position: 'absolute', left: spacing.screen },
  sheet: { borderRadius: radii.panel, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.border },
  sheetContent: {
    gap: 12,
    paddingHorizontal: spacing.screen,
    paddingBottom: 24,
  },
}));
