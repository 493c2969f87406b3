import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export function PlaybackProgress({
  player,
}: {
  player: VideoPlayer;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [playedPercent, setPlayedPercent] = useState(0);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    setPlayedPercent(
      player.duration > 0 ? (currentTime / player.duration) * 100 : 0,
    ),
  );
  return (
    <View style={[styles.track, { bottom: insets.bottom + 14 }]}>
      <View style={[styles.fill, { width: `${playedPercent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    // Above the caption's gradient.
    zIndex: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.headerControl,
  },
  fill: { height: 3, backgroundColor: colors.onHeader },
}));
