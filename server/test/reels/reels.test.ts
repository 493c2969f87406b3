import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildPackageInput,
  createTestPackage,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  fetchFieldValues,
  fetchTitles,
  requestPublicUrl,
  setUpStaff,
  uploadTestImage,
  uploadTestVideo,
} from '../support/catalogueBuilders.ts';

async function setUpReel() {
  const { server, staff } = await setUpStaff();
  const packageCover = await uploadTestImage(staff);
  const { id: packageId } = await createTestPackage(server, {
    images: [packageCover.id],
  });
  const { id: videoId } = await uploadTestVideo(staff);
  const input = {
    videoId,
    packageId,
    title: 'Dawn',
    caption: 'First light on the lake.',
  };
  const reel = await readBody(staff.post('/staff/reels', input));
  return { server, staff, packageCover, input, reel };
}

test('the public feed has each reel with its package summary', async () => {
  const { server } = await setUpReel();

  const { items } = await readBody(server.guest.get('/reels'));

  expect(items).toMatchObject([
    {
      title: 'Dawn',
      caption: 'First light on the lake.',
      travelPackage: {
        title: 'Dal Lake Romance',
        days: 4,
        pricePerPersonPaise: 12_999_00,
      },
    },
  ]);
});

test('the oldest of 21 reels is on the second page', async () => {
  const { server, staff, input } = await setUpReel();
  await server.advanceClock(1);
  await Promise.all(
    Array.from({ length: 20 }, () =>
      staff.post('/staff/reels', { ...input, title: 'Dusk' }),
    ),
  );
  const { nextCursor } = await readBody(server.guest.get('/reels'));

  expect(
    await fetchTitles(server.guest, `/reels?cursor=${nextCursor}`),
  ).toEqual(['Dawn']);
});

test('a video is served in byte ranges', async () => {
  const { server, reel } = await setUpReel();

  const response = await requestPublicUrl(server, reel.videoUrl).set(
    'Range',
    'bytes=4-7',
  );

  expect(response).toMatchObject({ status: 206, type: 'video/mp4' });
  expect(response.body.toString()).toBe('ftyp');
});

test('a range beyond the end of a video gives 416', async () => {
  const { server, reel } = await setUpReel();

  const response = await requestPublicUrl(server, reel.videoUrl).set(
    'Range',
    'bytes=99999999-',
  );

  expect(response.status).toBe(416);
});

test("a reel without a cover uses its package's", async () => {
  const { reel, packageCover } = await setUpReel();

  expect(reel).toMatchObject({ cover: null, thumbUrl: packageCover.cardUrl });
});

test('staff can change the caption, cover and package', async () => {
  const { staff, input, reel } = await setUpReel();
  const cover = await uploadTestImage(staff);

  await readBody(
    staff.put(`/staff/reels/${reel.id}`, {
      ...input,
      caption: 'Stars.',
      coverImageId: cover.id,
      packageId: null,
    }),
  );

  expect(await readBody(staff.get(`/staff/reels/${reel.id}`))).toMatchObject({
    caption: 'Stars.',
    thumbUrl: cover.cardUrl,
    travelPackage: null,
  });
});

test("only staff see a reel's inactive package", async () => {
  const { server, staff, reel } = await setUpReel();

  await readBody(
    staff.put(
      `/staff/packages/${reel.packageId}`,
      buildPackageInput({ active: false }),
    ),
  );

  expect(
    await fetchFieldValues(server.guest, '/reels', 'travelPackage'),
  ).toEqual([null]);
  expect(
    await fetchFieldValues(staff, '/staff/reels', 'travelPackage'),
  ).toMatchObject([{ active: false }]);
});

test('deleting a package keeps its reel', async () => {
  const { server, staff, reel } = await setUpReel();

  await readBody(staff.delete(`/staff/packages/${reel.packageId}`));

  expect(await fetchFieldValues(server.guest, '/reels', 'packageId')).toEqual([
    null,
  ]);
});

test.each(['videoId', 'coverImageId', 'packageId'])(
  'an unknown %s is rejected at its field',
  async (fieldName) => {
    const { staff, input } = await setUpReel();

    const response = await staff.post('/staff/reels', {
      ...input,
      [fieldName]: UNKNOWN_ID,
    });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  },
);

test('a deleted reel leaves the feed', async () => {
  const { server, staff, reel } = await setUpReel();

  await readBody(staff.delete(`/staff/reels/${reel.id}`));

  expect(await fetchTitles(server.guest, '/reels')).toEqual([]);
});

test('after a day, only the videos of reels remain', async () => {
  const { server, staff, reel } = await setUpReel();
  const unusedVideo = await uploadTestVideo(staff);

  await server.advanceClock(25 * 3600);

  expect((await requestPublicUrl(server, unusedVideo.url)).status).toBe(404);
  expect((await requestPublicUrl(server, reel.videoUrl)).status).toBe(200);
});

test('staff get the size that a traveller downloads', async () => {
  const { server, staff, reel } = await setUpReel();
  const download = await requestPublicUrl(server, reel.videoUrl);

  const { videoSizeBytes } = await readBody(
    staff.get(`/staff/reels/${reel.id}`),
  );

  expect(videoSizeBytes).toBe(Number(download.headers['content-length']));
});

test('a reel whose file is missing still opens for editing', async () => {
  const { server, staff, reel } = await setUpReel();
  await rm(
    join(server.context.config.mediaDirectory, 'videos', `${reel.videoId}.mp4`),
  );

  const response = await staff.get(`/staff/reels/${reel.id}`);

  expect(response).toMatchObject({
    status: 200,
    body: { videoSizeBytes: null },
  });
});
