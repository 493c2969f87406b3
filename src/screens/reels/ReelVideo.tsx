import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { CoverImage } from '../../components/content/CoverImage';
import { Touchable } from '../../components/controls/Touchable';
import { FailureNotice } from '../../components/feedback/Notice';
import { t } from '../../i18n/i18n';
import type { Reel } from '../../services/api/generatedApi';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { PlaybackProgress } from './PlaybackProgress';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // Interrupts other apps' audio only while unmuted.
  player.audioMixingMode = 'auto';
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function setPlaying(player: VideoPlayer, shouldPlay: boolean): void {
  // An interval of 0 stops the timeUpdate events.
  player.timeUpdateEventInterval = shouldPlay
    ? TIME_UPDATE_INTERVAL_SECONDS
    : 0;
  if (shouldPlay) player.play();
  else player.pause();
}

interface ReelVideoProps {
  reel: Reel;
  isActive: boolean;
  isMuted: boolean;
}

/** Loads its video while it is mounted, and plays it while `isActive`. */
export function ReelVideo({
  reel,
  isActive,
  isMuted,
}: ReelVideoProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // On iOS, expo-video's cache holds each requested range in memory until it ends.
  const source = { uri: reel.videoUrl, useCaching: Platform.OS === 'android' };
  const player = useVideoPlayer(source, configurePlayer);
  const { status } = useEvent(player, 'statusChange', {
    status: player.status,
  });
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  if (isPaused && !isActive) setIsPaused(false);

  const hasFailed = status === 'error';
  const shouldPlay = isActive && !isPaused && !hasFailed;
  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => setPlaying(player, shouldPlay), [player, shouldPlay]);

  return (
    <>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Adjacent SurfaceViews with contentFit="cover" draw outside their bounds on Android.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFirstFrame(true)}
        style={styles.video}
      />
      {!hasFirstFrame && reel.thumbUrl ? (
        <CoverImage source={reel.thumbUrl} style={StyleSheet.absoluteFill} />
      ) : null}
      {hasFailed ? (
        <View style={styles.overlay}>
          <FailureNotice
            failure={{ message: t('reels.playbackFailed') }}
            onRetry={() => void player.replaceAsync(source)}
          />
        </View>
      ) : (
        <Touchable
          aria-label={isPaused ? t('reels.play') : t('reels.pause')}
          isRepeatable
          onPress={() => setIsPaused(!isPaused)}
          style={styles.overlay}
        >
          {isPaused && (
            <View style={styles.playIcon}>
              <Icon name="play" size={36} color="onHeader" />
            </View>
          )}
          {shouldPlay && status === 'loading' && (
            <ActivityIndicator size="large" color={colors.onHeader} />
          )}
        </Touchable>
      )}
      <PlaybackProgress player={player} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.screen,
  },
  playIcon: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
