import { useNetInfo } from '@react-native-community/netinfo';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoverImage } from '../../components/content/CoverImage';
import { t } from '../../i18n/i18n';
import type { Reel } from '../../services/api/generatedApi';
import { ReelCaption } from './ReelCaption';
import { ReelVideo } from './ReelVideo';

interface ReelFeedProps {
  reels: Reel[];
  initialReelId: string | undefined;
  isVisible: boolean;
  isMuted: boolean;
  onEndReached: () => void;
  onOpenPackage: (packageId: string) => void;
}

export function ReelFeed({
  reels,
  initialReelId,
  isVisible,
  isMuted,
  onEndReached,
  onOpenPackage,
}: ReelFeedProps): ReactNode {
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      reels.findIndex(({ id }) => id === initialReelId),
    ),
  );
  const [scrollIndex, setScrollIndex] = useState(initialIndex);
  const activeIndex = Math.min(scrollIndex, reels.length - 1);
  // A mounted player downloads its video. An unknown connection counts as metered.
  const isUnmetered = useNetInfo().details?.isConnectionExpensive === false;
  const preloadDistance = isUnmetered ? 1 : 0;

  return (
    <FlatList
      aria-label={t('reels.title')}
      data={reels}
      keyExtractor={(reel) => reel.id}
      renderItem={({ item: reel, index }) => (
        <View aria-hidden={index !== activeIndex}>
          <CoverImage
            source={reel.thumbUrl ?? undefined}
            style={[styles.page, { height: pageHeight }]}
          >
            {Math.abs(index - activeIndex) <= preloadDistance && (
              <ReelVideo
                reel={reel}
                isActive={isVisible && index === activeIndex}
                isMuted={isMuted}
              />
            )}
            <ReelCaption reel={reel} onOpenPackage={onOpenPackage} />
          </CoverImage>
        </View>
      )}
      pagingEnabled
      getItemLayout={(_, index) => ({
        index,
        length: pageHeight,
        offset: pageHeight * index,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={3}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={32}
      // A covered screen can report a height of 0.
      onLayout={({ nativeEvent }) =>
        setPageHeight(nativeEvent.layout.height || pageHeight)
      }
      onScroll={({ nativeEvent }) =>
        setScrollIndex(Math.round(nativeEvent.contentOffset.y / pageHeight))
      }
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'flex-end' } });
