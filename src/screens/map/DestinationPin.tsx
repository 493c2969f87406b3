import { Image } from 'expo-image';
import { use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import type { Destination } from '../../services/api/generatedApi';
import { PIN_SIZE, RedrawPinContext } from '../../services/device/map/pinMap';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatDestinationText } from '../../utils/destinations';

const IMAGE_SIZE = 44;
const RING_WIDTH = 3;

export function DestinationPin({
  destination: { name, picture, artwork },
  selected,
}: {
  destination: Destination;
  selected: boolean;
}): ReactNode {
  const styles = useStyles();
  const { thumbUrl } = picture ?? artwork;
  const redrawPin = use(RedrawPinContext);
  useEffect(() => redrawPin(), [redrawPin, selected]);

  return (
    // Android sizes the marker's bitmap from this view, so it must not be flattened.
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.ring, selected && styles.selected]}>
        {thumbUrl ? (
          <Image
            source={thumbUrl}
            onDisplay={redrawPin}
            style={styles.picture}
          />
        ) : (
          <IconCircle icon="location" size={IMAGE_SIZE - 2 * RING_WIDTH} />
        )}
      </View>
      <View style={[styles.label, selected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={selected ? 'onPrimary' : 'textPrimary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          {formatDestinationText(name)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    height: PIN_SIZE.height,
    maxWidth: PIN_SIZE.maxWidth,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.imageControl,
  },
  picture: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: {
    marginTop: -4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { fontSize: 11 },
  selected: { backgroundColor: colors.primary },
}));
