import { act, screen } from '@testing-library/react-native';
import { buildReel, buildDestination } from '../support/catalogueBuilders';
import { enterText, pressControl, setOnline } from '../support/renderApp';
import {
  buildLocalFile,
  buildUploadedImage,
  buildUploadResponse,
  BYTES_PER_MEGABYTE,
  getRequestBody,
  renderCatalogue,
} from '../support/staffCatalogue';

const videoResponse = buildUploadResponse({
  id: 'video-1',
  url: 'https://pamposh.test/media/video-1.mp4',
});
const imageResponse = buildUploadResponse(buildUploadedImage('image-1'));
const storedReel = buildReel(1, {
  videoUrl: 'https://pamposh.test/media/video-1.mp4',
  title: '',
  caption: 'Sunrise on the Dal',
});

async function renderEditor(name: string, params = {}) {
  const {
    api,
    services: { media },
  } = await renderCatalogue({
    route: { name, params },
    routes: {
      'POST /staff/reels': storedReel,
      'GET /staff/reels/reel-1': { ...storedReel, videoSizeBytes: 4_500_000 },
      'PATCH /staff/reels/reel-1': storedReel,
      'DELETE /staff/reels/reel-1': null,
      'PATCH /staff/destinations/gulmarg': buildDestination(),
    },
  });
  media.pickFiles.mockResolvedValue([buildLocalFile()]);
  return { api, media };
}

const renderImages = () =>
  renderEditor('PackageEditor', { packageId: 'package-1', section: 'images' });
const renderDestination = () =>
  renderEditor('DestinationEditor', { destinationId: 'gulmarg' });

async function startVideoUpload() {
  const { media } = await renderEditor('ReelEditor');
  await pressControl('Choose a video');
  const [, request] = media.uploadFile.mock.lastCall;
  return request;
}

test('uploads the converted image with the session token', async () => {
  const { media } = await renderImages();

  await pressControl('Add photos');

  expect(media.uploadFile.mock.lastCall).toMatchObject([
    { uri: 'file:///IMG_1.heic.jpg' },
    {
      url: 'https://pamposh.test/staff/pictures',
      headers: { Authorization: 'Bearer session-token' },
    },
  ]);
});

test('rejects an image over 20 MB without uploading it', async () => {
  const { media } = await renderImages();
  media.pickFiles.mockResolvedValue([
    buildLocalFile({ sizeBytes: 20 * BYTES_PER_MEGABYTE + 1 }),
  ]);

  await pressControl('Add photos');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That photo is too large. Choose one of up to 20 MB.',
  );
  expect(media.uploadFile).not.toHaveBeenCalled();
});

test('uploads an image over 20 MB that the conversion shrinks', async () => {
  const { media } = await renderImages();
  media.pickFiles.mockResolvedValue([
    buildLocalFile({ sizeBytes: 45 * BYTES_PER_MEGABYTE }),
  ]);
  media.convertImage.mockResolvedValue(
    buildLocalFile({ sizeBytes: BYTES_PER_MEGABYTE }),
  );

  await pressControl('Add photos');

  expect(media.uploadFile).toHaveBeenCalledTimes(1);
});

test('rejects a video over 200 MB without uploading it', async () => {
  const { media } = await renderEditor('ReelEditor');
  media.pickFiles.mockResolvedValue([
    buildLocalFile({ sizeBytes: 200 * BYTES_PER_MEGABYTE + 1 }),
  ]);

  await pressControl('Choose a video');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That video is too large. Choose one of up to 200 MB.',
  );
  expect(media.uploadFile).not.toHaveBeenCalled();
});

test('reports an image that the phone cannot decode', async () => {
  const { media } = await renderImages();
  media.convertImage.mockRejectedValue(new Error('Decoding failed'));

  await pressControl('Add photos');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "We couldn't open that photo. Choose another.",
  );
});

test("shows the server's reason for rejecting a file", async () => {
  const { media } = await renderEditor('ReelEditor');
  media.uploadFile.mockResolvedValue(
    buildUploadResponse(
      { code: 'invalid_input', message: 'Choose an MP4 or MOV video.' },
      400,
    ),
  );

  await pressControl('Choose a video');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose an MP4 or MOV video.',
  );
});

test('retries only the image that did not arrive', async () => {
  const { media } = await renderImages();
  media.pickFiles.mockResolvedValue([
    buildLocalFile({ uri: 'first' }),
    buildLocalFile({ uri: 'second' }),
  ]);
  media.uploadFile
    .mockRejectedValueOnce(new Error('Connection reset'))
    .mockResolvedValueOnce(imageResponse);
  await pressControl('Add photos');

  await pressControl('Try again');

  expect(media.uploadFile.mock.calls.map(([{ uri }]) => uri)).toEqual([
    'first.jpg',
    'second.jpg',
    'first.jpg',
  ]);
});

test('repeats the idempotency key of an image that is retried', async () => {
  const { media } = await renderImages();
  media.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  await pressControl('Add photos');

  await pressControl('Try again');

  const [firstKey, secondKey] = media.uploadFile.mock.calls.map(
    ([, { headers }]) => headers['Idempotency-Key'],
  );
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('names each image that failed, with its reason', async () => {
  const { media } = await renderImages();
  media.pickFiles.mockResolvedValue([
    buildLocalFile({ fileName: 'IMG_7.heic' }),
    buildLocalFile(),
    buildLocalFile(),
  ]);
  media.convertImage.mockRejectedValueOnce(new Error('Decoding failed'));
  media.uploadFile
    .mockResolvedValueOnce(imageResponse)
    .mockRejectedValueOnce(new Error('Connection reset'));

  await pressControl('Add photos');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "IMG_7.heic: We couldn't open that photo. Choose another. File 3 of 3: We can't reach Pamposh. Check your connection and try again.",
  );
});

test('shows the progress of a video upload', async () => {
  const { onProgress } = await startVideoUpload();

  await act(async () => onProgress({ bytesSent: 420, totalBytes: 1000 }));

  expect(screen.getByText('Uploading · 42%')).toBeOnTheScreen();
});

test('says that a suspended upload is waiting for a connection', async () => {
  await startVideoUpload();

  await setOnline(false);

  expect(screen.getByText('Waiting for a connection…')).toBeOnTheScreen();
});

test("states the download size of a published reel's video", async () => {
  await renderEditor('ReelEditor', { reelId: 'reel-1' });

  expect(
    screen.getByText('Travellers download 5 MB to watch this reel.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/slow on mobile data/)).toBeNull();
});

test('warns that an uploaded video of 86 MB is slow on mobile data', async () => {
  const { media } = await renderEditor('ReelEditor');
  media.pickFiles.mockResolvedValue([
    buildLocalFile({ sizeBytes: 90_000_000 }),
  ]);
  media.uploadFile.mockResolvedValueOnce(videoResponse);

  await pressControl('Choose a video');

  expect(
    screen.getByText('Travellers download 86 MB to watch this reel.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/slow on mobile data/)).toBeOnTheScreen();
});

test('disables publishing during an upload', async () => {
  await startVideoUpload();

  expect(screen.getByRole('button', { name: 'Publish reel' })).toBeDisabled();
});

test('cancels an upload and offers the picker again', async () => {
  const { signal } = await startVideoUpload();

  await pressControl('Cancel video upload');

  expect(signal.aborted).toBe(true);
  expect(
    screen.getByRole('button', { name: 'Choose a video' }),
  ).toBeOnTheScreen();
});

test('aborts the upload when the editor is discarded', async () => {
  const { signal } = await startVideoUpload();
  await pressControl('Back');

  await pressControl('Discard');

  expect(signal.aborted).toBe(true);
});

test("uses a video's first frame as the reel's cover", async () => {
  const { api, media } = await renderEditor('ReelEditor');
  media.uploadFile
    .mockResolvedValueOnce(videoResponse)
    .mockResolvedValueOnce(imageResponse);
  await pressControl('Choose a video');
  await enterText('Caption', 'Sunrise on the Dal');

  await pressControl('Publish reel');

  expect(getRequestBody(api, 'POST /staff/reels')).toMatchObject({
    videoId: 'video-1',
    coverImageId: 'image-1',
  });
});

test('publishes a reel whose first frame cannot be captured', async () => {
  const { api, media } = await renderEditor('ReelEditor');
  media.uploadFile.mockResolvedValueOnce(videoResponse);
  media.captureFirstFrame.mockRejectedValue(new Error('Unsupported codec'));
  await pressControl('Choose a video');
  await enterText('Caption', 'Sunrise on the Dal');

  await pressControl('Publish reel');

  expect(getRequestBody(api, 'POST /staff/reels').coverImageId).toBeNull();
});

describe('replacing a video', () => {
  /** Each upload gets the next id: `video-1`, `picture-2` and so on. */
  async function renderNewReel() {
    const { api, media } = await renderEditor('ReelEditor');
    media.uploadFile.mockImplementation(async (_file, { url }) => {
      const kind = url.endsWith('/videos') ? 'video' : 'image';
      const id = `${kind}-${media.uploadFile.mock.calls.length}`;
      return buildUploadResponse({ ...buildUploadedImage(id), url });
    });
    await enterText('Caption', 'Sunrise on the Dal');
    await pressControl('Choose a video');
    return async function publishReel() {
      await pressControl('Publish reel');
      return getRequestBody(api, 'POST /staff/reels');
    };
  }

  test('keeps a chosen cover', async () => {
    const publishReel = await renderNewReel();
    await pressControl('Change cover');

    await pressControl('Replace video');

    expect(await publishReel()).toMatchObject({
      videoId: 'video-4',
      coverImageId: 'image-3',
    });
  });

  test("replaces a cover that is the old video's first frame", async () => {
    const publishReel = await renderNewReel();

    await pressControl('Replace video');

    expect(await publishReel()).toMatchObject({
      videoId: 'video-3',
      coverImageId: 'image-4',
    });
  });

  test('offers the first frame in place of a chosen cover', async () => {
    const publishReel = await renderNewReel();
    await pressControl('Change cover');
    await pressControl('Replace video');

    await pressControl("Use the video's first frame as the cover");

    expect(await publishReel()).toMatchObject({ coverImageId: 'image-5' });
  });
});

test('unlinks a reel from its package', async () => {
  const { api } = await renderEditor('ReelEditor', { reelId: 'reel-1' });
  await pressControl('Package: Dal Lake Romance');
  await pressControl(/No package/, 'radio');

  await pressControl('Save changes');

  expect(getRequestBody(api, 'PATCH /staff/reels/reel-1').packageId).toBeNull();
});

test('removes a reel after confirmation', async () => {
  await renderEditor('ReelEditor', { reelId: 'reel-1' });
  await pressControl('Remove reel');

  await pressControl('Yes, remove reel');

  expect(screen.getByText('Reel removed')).toBeOnTheScreen();
});

test("saves a destination's image and highlights", async () => {
  const { api, media } = await renderDestination();
  media.uploadFile.mockResolvedValue(imageResponse);
  await pressControl('Add a photo');
  await pressControl('Add highlight');
  await enterText('Highlight 2', 'Skiing');

  await pressControl('Save changes');

  expect(getRequestBody(api, 'PATCH /staff/destinations/gulmarg')).toEqual({
    highlights: ['Gondola', 'Skiing'],
    imageId: 'image-1',
    expected: { highlights: ['Gondola'], imageId: null },
  });
});

test('requires a highlight for a destination', async () => {
  await renderDestination();
  await pressControl('Remove highlight 1');

  await pressControl('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Add at least one highlight.',
  );
});
