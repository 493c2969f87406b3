import { open } from 'node:fs/promises';
import { mediaInfoFactory, type VideoTrack } from 'mediainfo.js';
import { InvalidInputError } from '../../http/errors.ts';

// H.264 and HEVC. iOS does not play HEVC under its other identifier, `hev1`.
const PLAYABLE_CODEC_IDS = ['avc1', 'avc3', 'hvc1'];
const PLAYABLE_BIT_DEPTH = 8;
const PLAYABLE_CHROMA_SUBSAMPLING = '4:2:0';

async function findVideoTrack(path: string): Promise<VideoTrack | undefined> {
  const mediaInfo = await mediaInfoFactory();
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const { media } = await mediaInfo.analyzeData(
      size,
      async (length, position) => {
        const buffer = Buffer.alloc(length);
        const { bytesRead } = await file.read({ buffer, position });
        return buffer.subarray(0, bytesRead);
      },
    );
    return media?.track.find((track) => track['@type'] === 'Video');
  } finally {
    mediaInfo.close();
    await file.close();
  }
}

/** Returns the message for staff, or undefined when Android and iOS both play `track`. */
function describeUnplayableTrack(
  track: VideoTrack | undefined,
): string | undefined {
  if (!track) return 'That file has no picture. Choose a video.';
  if ((track.BitDepth ?? 0) > PLAYABLE_BIT_DEPTH) {
    return "Many phones can't play this HDR (10-bit) video. Turn off HDR video in your camera's settings and record again, or send the video to yourself on WhatsApp and upload that copy.";
  }
  const isPlayable =
    PLAYABLE_CODEC_IDS.includes(track.CodecID ?? '') &&
    track.ChromaSubsampling === PLAYABLE_CHROMA_SUBSAMPLING;
  return isPlayable
    ? undefined
    : "Many phones can't play this video's format. Export it as an H.264 MP4, or send it to yourself on WhatsApp and upload that copy.";
}

export async function assertPlayableVideo(path: string): Promise<void> {
  const message = describeUnplayableTrack(await findVideoTrack(path));
  if (message) throw new InvalidInputError({ file: message });
}
