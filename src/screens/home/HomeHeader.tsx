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
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { getFirstName } from '../../utils/text';

const SEARCH_CARD_OVERLAP = 26;

function getGreeting(nowMs: number): string {
  const localHour = new Date(nowMs).getHours();
  if (localHour < 4 || localHour >= 17) return 'Good evening';
  return localHour < 12 ? 'Good morning' : 'Good afternoon';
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
        title="Kashmir is calling"
        overlap={SEARCH_CARD_OVERLAP - 4}
        actions={
          <>
            <IconButton
              icon="heart-outline"
              label="Wishlist"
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
          aria-label="Search trips"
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
            Gulmarg, houseboat, yatra…
          </Text>
        </Touchable>
        <IconButton icon="map-outline" label="Map" onPress={onOpenMap} />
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
