import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from './Icon';

const FADE_DURATION_MS = 180;
const GRADIENT_COLORS = [
  'rgba(4, 12, 10, 0)',
  'rgba(4, 12, 10, 0.88)',
] as const;

export interface CoverImageProps {
  /** A URL or a bundled image. Without one, the placeholder stays. */
  source: string | number | undefined;
  /** Shown when `source` fails to load: the thumbnail, which the offline set holds. */
  fallbackSource?: string;
  /** Darkens the lower part, for text on top of it. */
  gradient?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function CoverImage({
  source,
  fallbackSource,
  gradient,
  style,
  children,
}: CoverImageProps): ReactNode {
  const styles = useStyles();
  const [failedSource, setFailedSource] = useState<typeof source>();
  const shownSource =
    source === failedSource ? (fallbackSource ?? source) : source;
  return (
    <View style={[styles.frame, gradient && styles.darkFrame, style]}>
      <View aria-hidden style={styles.background}>
        {!gradient && <Icon name="image-outline" size={28} color="border" />}
        {source !== undefined && (
          <Image
            source={shownSource}
            recyclingKey={String(source)}
            onError={() => setFailedSource(source)}
            transition={FADE_DURATION_MS}
            style={StyleSheet.absoluteFill}
          />
        )}
        {gradient && (
          <LinearGradient
            colors={GRADIENT_COLORS}
            locations={[0.3, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  darkFrame: { backgroundColor: colors.header },
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
