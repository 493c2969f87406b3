import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { CoverImage } from '../../components/content/CoverImage';
import { Text } from '../../components/content/Text';
import { StatusBarShade } from '../../components/layout/HeroImage';
import { t } from '../../i18n/i18n';
import type { StoredImage } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export const GALLERY_HEIGHT = 330;

export function Gallery({ pictures }: { pictures: StoredImage[] }): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        aria-label={t('travelPackage.photos')}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pictures.length === 0 && (
          <CoverImage
            gradient
            source={undefined}
            style={[styles.picture, { width }]}
          />
        )}
        {pictures.map(({ id, thumbUrl, cardUrl, fullUrl }, index) => (
          // The card rendition is usually cached, and shows while the full one loads.
          <CoverImage
            key={`${index}-${id}`}
            source={index <= activeIndex + 1 ? cardUrl : undefined}
            fallbackSource={thumbUrl}
            style={[styles.picture, { width }]}
          >
            {index === activeIndex && (
              <Image source={fullUrl} style={StyleSheet.absoluteFill} />
            )}
          </CoverImage>
        ))}
      </ScrollView>
      <StatusBarShade />
      {pictures.length > 1 && (
        <View style={styles.counter}>
          <Text
            variant="captionStrong"
            color="onHeader"
            aria-label={t('travelPackage.imagePosition', {
              position: activeIndex + 1,
              total: pictures.length,
            })}
          >
            {`${activeIndex + 1} / ${pictures.length}`}
          </Text>
        </View>
      )}
      <View style={styles.panelEdge} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gallery: { height: GALLERY_HEIGHT, marginBottom: -24 },
  picture: { height: GALLERY_HEIGHT },
  counter: {
    position: 'absolute',
    right: spacing.screen,
    bottom: radii.panel + 12,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  panelEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: radii.panel + 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
}));
