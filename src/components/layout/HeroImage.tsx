import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { CoverImage, type CoverImageProps } from '../content/CoverImage';

const SHADE_COLORS = ['rgba(4, 12, 10, 0.6)', 'rgba(4, 12, 10, 0)'] as const;

/** Keeps the light status bar readable on an image. */
export function StatusBarShade(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={SHADE_COLORS}
      style={[styles.shade, { height: insets.top + 110 }]}
    />
  );
}

/** An image at the top of a screen, with its content below the status bar. */
export function HeroImage({
  style,
  children,
  ...imageProps
}: CoverImageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <CoverImage
      {...imageProps}
      style={[styles.image, { paddingTop: insets.top + 12 }, style]}
    >
      <StatusBarShade />
      {children}
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  image: { paddingHorizontal: spacing.screen },
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
