import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatButton } from '../../components/chat/ChatButton';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { ScrollingHeader } from '../../components/layout/ScrollingHeader';
import { WeatherStrip } from '../../components/weather/WeatherStrip';
import { useServerTime } from '../../hooks/device/useServerTime';
import { useCurrentUser } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { getFirstName } from '../../utils/text';

const SEARCH_CARD_OVERLAP = 26;

function getGreeting(nowMs: number): string {
  const localHour = new Date(nowMs).getHours();
  if (localHour < 4 || localHour >= 17) return t('home.goodEvening');
  return localHour < 12 ? t('home.goodMorning') : t('home.goodAfternoon');
}

interface HomeHeaderProps {
  onOpenWishlist: () => void;
  onOpenChat: () => void;
  onOpenSearch: () => void;
  onOpenMap: () => void;
}

export function HomeHeader({
  onOpenWishlist,
  onOpenChat,
  onOpenSearch,
  onOpenMap,
}: HomeHeaderProps): ReactNode {
  const user = useCurrentUser();
  const greeting = useServerTime(getGreeting);
  return (
    <View>
      <ScrollingHeader
        overline={user ? `${greeting}, ${getFirstName(user.name)}` : greeting}
        title={t('home.title')}
        overlap={SEARCH_CARD_OVERLAP - 4}
        actions={
          <>
            <IconButton
              icon="heart-outline"
              label={t('wishlist.title')}
              variant="header"
              onPress={onOpenWishlist}
            />
            <ChatButton onPress={onOpenChat} />
          </>
        }
      >
        <WeatherStrip />
      </ScrollingHeader>
      <Card style={styles.searchCard}>
        <Touchable
          aria-label={t('home.search')}
          onPress={onOpenSearch}
          style={styles.searchButton}
        >
          <Icon name="search" size={20} color="primary" />
          <Text
            grow
            variant="bodyLarge"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('home.searchExamples')}
          </Text>
        </Touchable>
        <IconButton
          icon="map-outline"
          label={t('map.open')}
          onPress={onOpenMap}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  searchCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -SEARCH_CARD_OVERLAP,
    marginHorizontal: spacing.screen,
    padding: 4,
    borderRadius: radii.pill,
  },
  searchButton: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
  },
});
