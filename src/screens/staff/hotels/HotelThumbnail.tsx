import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoverImage } from '../../../components/content/CoverImage';
import { IconCircle } from '../../../components/content/IconCircle';
import type { StoredImage } from '../../../services/api/generatedApi';
import { radii } from '../../../theme/metrics';

const SIZE = 44;

export function HotelThumbnail({
  image,
}: {
  image: StoredImage | null;
}): ReactNode {
  if (!image) return <IconCircle icon="bed-outline" size={SIZE} />;
  return <CoverImage source={image.thumbUrl} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE, height: SIZE, borderRadius: radii.badge },
});
