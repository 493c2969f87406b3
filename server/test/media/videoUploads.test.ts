import { copyFile, readFile, truncate } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestImage,
  listMediaFiles,
  postVideo,
  requestPublicUrl,
  SAMPLE_VIDEO_PATH,
  setUpStaff,
  uploadTestVideo,
} from '../support/catalogueBuilders.ts';
import { createTemporaryDirectory } from '../support/testServer.ts';

const LOCATION = '+34.0840+074.7970/';
const HDR_MESSAGE =
  "Many phones can't play this HDR (10-bit) video. Turn off HDR video in your camera's settings and record again, or send the video to yourself on WhatsApp and upload that copy.";
const FORMAT_MESSAGE =
  "Many phones can't play this video's format. Export it as an H.264 MP4, or send it to yourself on WhatsApp and upload that copy.";

/** Each file is two frames or a short tone, encoded by FFmpeg as its name says. */
function readSampleVideo(fileName: string) {
  return readFile(join(import.meta.dirname, 'videos', fileName));
}

/** Sends the start of a video, and waits until the server has it on disk. */
async function startPartialUpload(server, staff) {
  const upload = request(`${server.url}/staff/videos`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${staff.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  }).on('error', noop);
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="clip.mp4"\r\n\r\n',
  );
  upload.write(Buffer.alloc(100_000));
  await expect.poll(() => listMediaFiles(server)).toHaveLength(1);
  return upload;
}

test('an MP4 is stored as one file', async () => {
  const { server, staff } = await setUpStaff();

  const { id } = await uploadTestVideo(staff);

  expect(await listMediaFiles(server)).toEqual([`${id}.mp4`]);
});

test.each([
  ['h264-location.mp4', 'video/mp4'],
  ['h264-location.mov', 'video/quicktime'],
])(
  '%s keeps its frames and loses its location',
  async (fileName, expectedType) => {
    const { server, staff } = await setUpStaff();
    const content = await readSampleVideo(fileName);
    const frames = content.subarray(
      content.indexOf('mdat'),
      content.indexOf('moov'),
    );

    const { url } = await readBody(postVideo(staff, content));

    const { type, body } = await requestPublicUrl(server, url);
    expect(type).toBe(expectedType);
    expect(content.includes(LOCATION)).toBe(true);
    expect(body.includes(LOCATION)).toBe(false);
    expect(body.indexOf(frames)).toBe(content.indexOf(frames));
  },
);

test.each(['h264-3gp4.mp4', 'hevc-8bit.mp4'])(
  '%s is served as an MP4',
  async (fileName) => {
    const { server, staff } = await setUpStaff();

    const { url } = await readBody(
      postVideo(staff, await readSampleVideo(fileName)),
    );

    expect((await requestPublicUrl(server, url)).type).toBe('video/mp4');
  },
);

test.each([
  ['audio-only.mp4', 'That file has no picture. Choose a video.'],
  ['hevc-10bit.mov', HDR_MESSAGE],
  ['h264-10bit.mp4', HDR_MESSAGE],
  ['h264-444.mp4', FORMAT_MESSAGE],
  ['hevc-hev1.mp4', FORMAT_MESSAGE],
  ['vp9.mp4', FORMAT_MESSAGE],
])('%s is rejected and leaves no file', async (fileName, expectedMessage) => {
  const { server, staff } = await setUpStaff();

  const response = await postVideo(staff, await readSampleVideo(fileName));

  expect(response.body.fieldErrors).toEqual({ file: expectedMessage });
  expect(await listMediaFiles(server)).toEqual([]);
});

test.each([
  [
    'a picture named clip.mp4',
    await createTestImage().png().toBuffer(),
    'Choose an MP4 or MOV video.',
  ],
  [
    'a truncated MP4',
    (await readFile(SAMPLE_VIDEO_PATH)).subarray(0, 100_000),
    "We couldn't open that video. Choose another.",
  ],
])(
  '%s is rejected and leaves no file',
  async (_description, content, expectedMessage) => {
    const { server, staff } = await setUpStaff();

    const response = await postVideo(staff, content);

    expect(response.body.fieldErrors).toEqual({ file: expectedMessage });
    expect(await listMediaFiles(server)).toEqual([]);
  },
);

test('a video over 200 MB is rejected and leaves no file', async () => {
  const { server, staff } = await setUpStaff();
  const videoPath = join(await createTemporaryDirectory(), 'large.mp4');
  await copyFile(SAMPLE_VIDEO_PATH, videoPath);
  await truncate(videoPath, 200 * 1024 * 1024 + 1);

  const response = await postVideo(staff, videoPath);

  expect(response.status).toBe(413);
  expect(response.body.message).toBe(
    'That video is too large. Choose one of up to 200 MB.',
  );
  expect(await listMediaFiles(server)).toEqual([]);
});

test('an aborted upload leaves no file', async () => {
  const { server, staff } = await setUpStaff();
  const upload = await startPartialUpload(server, staff);

  upload.destroy();

  await expect.poll(() => listMediaFiles(server)).toEqual([]);
});

test('an upload in progress is not served', async () => {
  const { server, staff } = await setUpStaff();
  const upload = await startPartialUpload(server, staff);
  const [fileName] = await listMediaFiles(server);

  const response = await server.guest.get(`/media/.uploads/${fileName}`);
  upload.destroy();

  expect(response.status).toBe(404);
});
