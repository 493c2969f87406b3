import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PackageCard } from '../../components/catalogue/PackageCard';
import { t } from '../../i18n/i18n';
import type {
  Destination,
  PackageSummary,
  Reel,
} from '../../services/api/generatedApi';
import { formatAltitude } from '../../utils/altitude';
import { formatDestinationText } from '../../utils/destinations';
import { Carousel } from './Carousel';
import { ImageTile } from './ImageTile';

const MAX_CARD_WIDTH = 300;
// The screen padding, and the edge of the next card.
const CARD_INSET = 56;
const TILE_WIDTH = 148;

interface HomeCarouselsProps {
  featuredPackages: PackageSummary[] | undefined;
  destinations: Destination[] | undefined;
  reels: Reel[] | undefined;
  hasParentScrolled: boolean;
  onOpenPackage: (packageId: string) => void;
  onOpenAllPackages: () => void;
  onOpenMap: (destinationId?: string) => void;
  onOpenReels: (reelId?: string) => void;
}

export function HomeCarousels({
  featuredPackages,
  destinations,
  reels,
  hasParentScrolled,
  onOpenPackage,
  onOpenAllPackages,
  onOpenMap,
  onOpenReels,
}: HomeCarouselsProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <>
      <Carousel
        title={t('home.featured')}
        action={{ label: t('common.seeAll'), onPress: onOpenAllPackages }}
        items={featuredPackages}
        itemWidth={Math.min(MAX_CARD_WIDTH, width - CARD_INSET)}
        hasParentScrolled={hasParentScrolled}
        renderItem={(travelPackage, isImageDeferred) => (
          <PackageCard
            travelPackage={travelPackage}
            isImageDeferred={isImageDeferred}
            onPress={() => onOpenPackage(travelPackage.id)}
          />
        )}
      />
      <Carousel
        title={t('map.title')}
        action={{ label: t('home.openMap'), onPress: onOpenMap }}
        items={destinations}
        itemWidth={TILE_WIDTH}
        hasParentScrolled={hasParentScrolled}
        renderItem={(
          { id, name, picture, artwork, altitudeMetres },
          isImageDeferred,
        ) => (
          <ImageTile
            source={isImageDeferred ? undefined : (picture ?? artwork).cardUrl}
            title={formatDestinationText(name)}
            subtitle={formatAltitude(altitudeMetres)}
            minHeight={168}
            onPress={() => onOpenMap(id)}
          />
        )}
      />
      <Carousel
        title={t('home.reelsTitle')}
        action={{ label: t('home.watchReels'), onPress: onOpenReels }}
        items={reels}
        itemWidth={TILE_WIDTH}
        hasParentScrolled={hasParentScrolled}
        renderItem={({ id, title, caption, thumbUrl }, isImageDeferred) => (
          <ImageTile
            source={isImageDeferred || !thumbUrl ? undefined : thumbUrl}
            icon="play-circle"
            title={title || caption}
            minHeight={236}
            onPress={() => onOpenReels(id)}
          />
        )}
      />
    </>
  );
}
