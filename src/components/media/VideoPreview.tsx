import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/metrics';
import { CoverImage } from '../content/CoverImage';
import { IconButton } from '../controls/IconButton';

const FRAME_WIDTH = 112;

interface VideoPreviewProps {
  url: string;
  coverUrl: string | undefined;
}

/** An upright video. It shows its cover, and loads nothing until it is played. */
export function VideoPreview({ url, coverUrl }: VideoPreviewProps): ReactNode {
  const [playedUrl, setPlayedUrl] = useState<string>();
  return (
    <CoverImage source={coverUrl} style={styles.frame}>
      {playedUrl === url ? (
        <PlayingVideo url={url} onStop={() => setPlayedUrl(undefined)} />
      ) : (
        <IconButton
          icon="play"
          label="Play video"
          variant="overlay"
          onPress={() => setPlayedUrl(url)}
        />
      )}
    </CoverImage>
  );
}

function PlayingVideo({
  url,
  onStop,
}: {
  url: string;
  onStop: () => void;
}): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
  });
  useEffect(() => player.play(), [player]);
  return (
    <>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        // Android's default SurfaceView ignores the frame's rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
      <IconButton
        icon="stop"
        label="Stop video"
        variant="overlay"
        onPress={onStop}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME_WIDTH,
    aspectRatio: 9 / 16,
    justifyContent: 'flex-end',
    padding: 8,
    borderRadius: radii.card,
  },
  video: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: FRAME_WIDTH,
    aspectRatio: 9 / 16,
  },
});
