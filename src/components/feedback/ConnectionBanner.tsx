import { createContext, type ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { useAppSelector } from '../../store/store';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

/** Hides the enclosing screen's connection banner, or the enclosing sheet's notice. */
export const SetBannerHiddenContext = createContext<
  (isHidden: boolean) => void
>(() => {});

export function ConnectionBanner({
  hasTrips,
  isAboveTabBar,
}: {
  hasTrips?: boolean;
  isAboveTabBar?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { isOnline, isServerReachable } = useAppSelector(
    (state) => state.connection,
  );
  const isStaff = useAppSelector(
    (state) => state.session.user?.role === 'staff',
  );
  const isStaffView = useAppSelector(
    (state) => state.settings.view === 'staff',
  );
  const isAboveRaisedTab = isAboveTabBar && !(isStaff && isStaffView);
  if (isOnline && isServerReachable) return null;

  return (
    <Row style={[styles.banner, isAboveRaisedTab && styles.aboveRaisedTab]}>
      <Icon name="cloud-offline-outline" size={20} color="warning" />
      <Text aria-live="polite" variant="bodyStrong" color="warning">
        {isOnline
          ? t('failures.bannerUnreachable')
          : t('failures.bannerOffline')}{' '}
        {hasTrips
          ? t('failures.bannerSavedTrips')
          : t('failures.bannerOutdated')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    backgroundColor: colors.warningContainer,
  },
  // Clears the centre tab, which only the traveller's tab bar raises.
  aboveRaisedTab: { paddingBottom: 26 },
}));
