import { File, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { nativeMediaService } from '../../src/services/device/media/nativeMediaService';

jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const heicFile = { uri: 'file:///IMG_1.heic', sizeBytes: 2048 };
const videoFile = { uri: 'file:///IMG_2.mp4', sizeBytes: 2048 };
const upload = jest.fn();

beforeEach(() => File.mockImplementation(() => ({ size: 2048, upload })));

function mockDecodedImage(size = { width: 1600, height: 1200 }) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: 'file:///converted.jpg' })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

function mockVideoPlayer(status: string) {
  const player = {
    addListener: jest.fn(),
    replaceAsync: async () => player.addListener.mock.lastCall[1]({ status }),
    generateThumbnailsAsync: async () => [{ actualTime: 0 }],
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

test('returns no files when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMediaService.pickFiles('image', 12)).toEqual([]);
});

test("reads a picked file's size from disk", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.heic' }],
  });

  expect(await nativeMediaService.pickFiles('image', 1)).toEqual([
    { uri: 'file:///IMG_1.heic', sizeBytes: 2048 },
  ]);
});

test('drops the files beyond maxCount', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [heicFile, heicFile, heicFile],
  });

  expect(await nativeMediaService.pickFiles('image', 2)).toHaveLength(2);
});

test('asks iOS to export a video as H.264', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [videoFile] });

  await nativeMediaService.pickFiles('video', 1);

  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    {
      mediaTypes: 'videos',
      videoExportPreset: VideoExportPreset.H264_1280x720,
    },
  ]);
});

test('converts a HEIC image to JPEG', async () => {
  const { image } = mockDecodedImage();

  const converted = await nativeMediaService.convertImage(heicFile);

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.9,
  });
  expect(converted.uri).toBe('file:///converted.jpg');
});

test.each([
  [8064, 6048, [[{ height: 1800 }]]],
  [3024, 4032, [[{ width: 1800 }]]],
  [16_382, 3628, [[{ height: 1800 }]]],
  [6000, 1200, []],
  [2400, 1800, []],
])(
  'limits the shorter edge of a %i × %i picture to 1800 px',
  async (width, height, expectedResizeCalls) => {
    const { context } = mockDecodedImage({ width, height });

    await nativeMediaService.convertImage(heicFile);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  },
);

test('releases the bitmap when saving fails', async () => {
  const { image, context } = mockDecodedImage();
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(nativeMediaService.convertImage(heicFile)).rejects.toThrow(
    'Disk full',
  );

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test("encodes a video's first frame", async () => {
  mockDecodedImage();
  mockVideoPlayer('readyToPlay');

  await nativeMediaService.captureFirstFrame(videoFile);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith({ actualTime: 0 });
});

test('releases the player of a video that fails to load', async () => {
  const player = mockVideoPlayer('error');

  await expect(nativeMediaService.captureFirstFrame(videoFile)).rejects.toThrow(
    'uri=file:///IMG_2.mp4',
  );

  expect(player.release).toHaveBeenCalledTimes(1);
});

test('uploads the multipart part "file" with progress and cancellation', async () => {
  const options = {
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  await nativeMediaService.uploadFile(videoFile, {
    ...options,
    url: 'https://pamposh.test/staff/videos',
  });

  expect(upload).toHaveBeenCalledWith('https://pamposh.test/staff/videos', {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
  });
});
