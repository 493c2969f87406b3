import type { ReactNode } from 'react';
import { View } from 'react-native';
import gardenImage from '../../../assets/images/garden.webp';
import glacierImage from '../../../assets/images/glacier.webp';
import riverImage from '../../../assets/images/river.webp';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon, type IconName } from '../content/Icon';
import { CoverImage } from '../content/CoverImage';

const SHADOW = '0 4px 12px rgba(15, 23, 42, 0.18)';

export function ImageFan({
  icon,
  compact,
}: {
  icon: IconName;
  compact?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.fan, compact && styles.compact]}>
      <CoverImage source={glacierImage} style={[styles.picture, styles.left]} />
      <CoverImage source={gardenImage} style={[styles.picture, styles.right]} />
      <CoverImage source={riverImage} style={styles.picture} />
      <View style={styles.symbol}>
        <Icon name={icon} color={icon === 'heart' ? 'heart' : 'primary'} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fan: { width: 260, height: 168, alignItems: 'center' },
  // A transform leaves the layout as it is, so the margin removes the freed height.
  compact: { transform: [{ scale: 0.7 }], marginVertical: -25 },
  picture: {
    position: 'absolute',
    width: 110,
    height: 140,
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.surface,
    boxShadow: SHADOW,
  },
  left: { left: 8, top: 18, transform: [{ rotate: '-10deg' }] },
  right: { right: 8, top: 18, transform: [{ rotate: '10deg' }] },
  symbol: {
    position: 'absolute',
    bottom: 4,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW,
  },
}));
