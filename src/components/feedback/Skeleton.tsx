import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../../i18n/i18n';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const PULSE_DURATION_MS = 800;

/** One block for each height. Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: 12 },
  block: { borderRadius: radii.card, backgroundColor: colors.border },
}));
