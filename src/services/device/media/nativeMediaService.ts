import { File, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoThumbnail,
} from 'expo-video';
import type { LocalFile, MediaService } from './mediaService';

// Above the server's largest rendition, so that its resize hides the JPEG artefacts.
// A limit on the longer edge would leave a panorama too low to fill a card.
const MAX_SHORTER_EDGE_PX = 1800;
const JPEG_QUALITY = 0.9;

/** Reads the size from disk, because the picker's `fileSize` is optional. */
function toLocalFile({
  uri,
  fileName,
}: Omit<LocalFile, 'sizeBytes'>): LocalFile {
  return { uri, fileName, sizeBytes: new File(uri).size };
}

async function encodeJpeg(source: string | VideoThumbnail): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(source);
  try {
    // The rendered size has the EXIF orientation applied.
    let image = await context.renderAsync();
    const { width, height } = image;
    const scale = MAX_SHORTER_EDGE_PX / Math.min(width, height);
    if (scale < 1) {
      image.release();
      context.resize(
        width > height
          ? { height: MAX_SHORTER_EDGE_PX }
          : { width: MAX_SHORTER_EDGE_PX },
      );
      image = await context.renderAsync();
    }
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return toLocalFile(result);
  } finally {
    context.release();
  }
}

/** On iOS, `replaceAsync` resolves before the player has the item, so this waits for the status. */
function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error')
        reject(new Error(`loadVideo: ${error?.message} (uri=${uri})`));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

export const nativeMediaService: MediaService = {
  async pickFiles(kind, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'image' ? 'images' : 'videos',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // By default iOS returns the recorded HEVC, which some Android phones cannot play.
      videoExportPreset: VideoExportPreset.H264_1280x720,
    });
    // Android's fallback document picker does not enforce `selectionLimit`.
    return (assets ?? []).slice(0, maxCount).map(toLocalFile);
  },

  // Converts every image: Android can name a HEIC file `.jpeg`, so its type proves nothing.
  convertImage: ({ uri }) => encodeJpeg(uri),

  async captureFirstFrame({ uri }) {
    const player = createVideoPlayer(null);
    try {
      await loadVideo(player, uri);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame)
        throw new Error(
          `captureFirstFrame: expected 1 frame, received 0 (uri=${uri})`,
        );
      return await encodeJpeg(frame);
    } finally {
      player.release();
    }
  },

  // Streams from disk; `fetch` would hold the whole video in memory. iOS uses a
  // background session, which survives a screen lock and retries a lost connection.
  uploadFile: ({ uri }, { url, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
    }),
};
