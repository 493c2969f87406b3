import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildStoredImage } from '../../src/modules/media/images.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createTestImage,
  listMediaFiles,
  postImage,
  requestPublicUrl,
  setUpStaff,
} from '../support/catalogueBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const STORED_IMAGE_ID = '0b0e7b1c-58a4-4d4e-9c55-6f1f6a2f7c11';
const jpegContent = await createTestImage(800, 600).jpeg().toBuffer();

async function fetchImageMetadata(server, url: string) {
  return sharp(await readBody(requestPublicUrl(server, url))).metadata();
}

test.each(['jpeg', 'png', 'webp'])(
  'a large %s picture is stored in three sizes',
  async (format) => {
    const { server, staff } = await setUpStaff();
    const content = await createTestImage(2000, 1500)
      .toFormat(format)
      .toBuffer();

    const picture = await readBody(postImage(staff, content));

    expect((await fetchImageMetadata(server, picture.thumbUrl)).width).toBe(
      360,
    );
    expect((await fetchImageMetadata(server, picture.cardUrl)).width).toBe(900);
    expect((await fetchImageMetadata(server, picture.fullUrl)).width).toBe(
      1600,
    );
  },
);

test('the card of a panorama keeps its full height', async () => {
  const { server, staff } = await setUpStaff();
  const content = await createTestImage(2400, 534).jpeg().toBuffer();

  const { cardUrl } = await readBody(postImage(staff, content));

  expect(await fetchImageMetadata(server, cardUrl)).toMatchObject({
    width: 1602,
    height: 534,
  });
});

test('a 16,000 × 16,000 progressive JPEG is rejected by its header', async () => {
  const { server, staff } = await setUpStaff();
  const content = await createTestImage()
    .jpeg({ progressive: true })
    .toBuffer();
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc2]));
  content.writeUInt16BE(16_000, frameHeaderOffset + 5);
  content.writeUInt16BE(16_000, frameHeaderOffset + 7);

  const response = await postImage(staff, content);

  expect(response.body.fieldErrors).toEqual({
    file: 'That photo has too many pixels. Choose a smaller copy, or one straight from your camera.',
  });
  expect(await listMediaFiles(server)).toEqual([]);
});

test('a corrupt image does not fail the uploads that wait behind it', async () => {
  const { staff } = await setUpStaff();

  const responses = await Promise.all([
    postImage(staff, jpegContent),
    postImage(staff, jpegContent.subarray(0, 1500)),
    postImage(staff, jpegContent),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([201, 400, 201]);
});

test('a rendition that an earlier release stored is served unchanged', async () => {
  const server = await startTestServer();
  const imageDirectory = join(server.context.config.mediaDirectory, 'images');
  const content = await createTestImage(900, 200).webp().toBuffer();
  await mkdir(imageDirectory, { recursive: true });
  await writeFile(
    join(imageDirectory, `${STORED_IMAGE_ID}-card.webp`),
    content,
  );

  const { cardUrl } = buildStoredImage(server.context.config, STORED_IMAGE_ID);

  expect(await readBody(requestPublicUrl(server, cardUrl))).toEqual(content);
});

test('a rotated JPEG is stored upright', async () => {
  const { server, staff } = await setUpStaff();
  const content = await createTestImage(60, 40)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { fullUrl } = await readBody(postImage(staff, content));

  expect(await fetchImageMetadata(server, fullUrl)).toMatchObject({
    width: 40,
    height: 60,
  });
});

test.each(['full.webp', 'preview.jpg'])(
  'the location is stripped from %s',
  async (suffix) => {
    const { server, staff } = await setUpStaff();
    const content = await createTestImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '34/1 5/1 2/1' } })
      .jpeg()
      .toBuffer();

    const { id } = await readBody(postImage(staff, content));

    const { exif } = await fetchImageMetadata(
      server,
      `${server.url}/media/images/${id}-${suffix}`,
    );
    expect(exif).toBeUndefined();
  },
);

test('an image of exactly 20 MB is accepted', async () => {
  const { staff } = await setUpStaff();

  const response = await postImage(
    staff,
    Buffer.concat([jpegContent], MAX_IMAGE_BYTES),
  );

  expect(response.status).toBe(201);
});

test('an image over 20 MB is rejected and leaves no file', async () => {
  const { server, staff } = await setUpStaff();

  const response = await postImage(
    staff,
    Buffer.concat([jpegContent], MAX_IMAGE_BYTES + 1),
  );

  expect(response.status).toBe(413);
  expect(response.body.message).toBe(
    'That photo is too large. Choose one of up to 20 MB.',
  );
  expect(await listMediaFiles(server)).toEqual([]);
});

test.each([
  [
    'an SVG named photo.jpg',
    Buffer.from('<svg width="9" height="9"/>'),
    'Choose a JPEG, PNG or WebP photo.',
  ],
  ['an empty file', Buffer.alloc(0), 'Choose a JPEG, PNG or WebP photo.'],
  [
    'a truncated JPEG',
    jpegContent.subarray(0, 1500),
    "We couldn't open that photo. Choose another.",
  ],
])(
  '%s is rejected and leaves no file',
  async (_description, content, expectedMessage) => {
    const { server, staff } = await setUpStaff();

    const response = await postImage(staff, content);

    expect(response.body.fieldErrors).toEqual({ file: expectedMessage });
    expect(await listMediaFiles(server)).toEqual([]);
  },
);

test('two files in one request are rejected and leave no file', async () => {
  const { server, staff } = await setUpStaff();

  const response = await postImage(staff, jpegContent).attach(
    'file',
    jpegContent,
    'second.jpg',
  );

  expect(response.status).toBe(400);
  expect(await listMediaFiles(server)).toEqual([]);
});

test('a request without a file is rejected', async () => {
  const { staff } = await setUpStaff();

  const response = await staff.post('/staff/pictures', {});

  expect(response.body.fieldErrors).toEqual({
    file: 'Choose a file to upload.',
  });
});

test("a traveller's upload is rejected and leaves no file", async () => {
  const server = await startTestServer();

  const response = await postImage(await server.signIn(), jpegContent);

  expect(response.status).toBe(403);
  expect(await listMediaFiles(server)).toEqual([]);
});
