import { join } from 'node:path';
import sharp from 'sharp';
import { ARTWORK_DIRECTORY } from '../../dev/seed/seedCatalogue.ts';
import { storeImage } from '../../src/modules/media/storeImage.ts';
import { expect, test } from 'vitest';
import { createTestPackage } from '../support/builders.ts';
import {
  createTestDeal,
  requestPublicUrl,
  setUpPackage,
} from '../support/catalogueBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

test('the share page has a button that opens the package in the app', async () => {
  const { server, travelPackage } = await setUpPackage();

  const { text } = await requestPublicUrl(server, travelPackage.shareUrl);

  expect(text).toContain(
    `href="pamposh://packages/${travelPackage.id}">Open in the app`,
  );
});

test('the link preview states the trip and its list price', async () => {
  const { server, travelPackage } = await setUpPackage();

  const { text } = await requestPublicUrl(server, travelPackage.shareUrl);

  expect(text).toContain('"og:title" content="Dal Lake Romance"');
  expect(text).toContain(
    '"og:description" content="4 days · Srinagar, Dal Lake · ₹12,999 per person"',
  );
});

test('the link preview picture is a 1200 × 630 JPEG under 300 kB', async () => {
  const server = await startTestServer();
  const imageId = await storeImage(
    server.context.config,
    join(ARTWORK_DIRECTORY, 'srinagar-chinar-autumn.webp'),
  );
  const { shareUrl } = await createTestPackage(server, { images: [imageId] });
  const { text } = await requestPublicUrl(server, shareUrl);
  const [, imageUrl] = text.match(/"og:image" content="(.+?)"/);

  const { type, body } = await requestPublicUrl(server, imageUrl);

  expect(type).toBe('image/jpeg');
  expect(body.length).toBeLessThan(300_000);
  expect(await sharp(body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 630,
  });
});

test('the share page shows an active deal', async () => {
  const { server, staff, travelPackage } = await setUpPackage({
    pricePerPersonPaise: 20_000_00,
  });
  await createTestDeal(staff, travelPackage);

  const { text } = await requestPublicUrl(server, travelPackage.shareUrl);

  expect(text).toContain('15% off until 1 Mar, 11:00 am');
  expect(text).toContain('₹17,000');
});

test('markup in a title stays text', async () => {
  const { server, travelPackage } = await setUpPackage({
    title: '"Snow" <b>& ski',
  });

  const { text } = await requestPublicUrl(server, travelPackage.shareUrl);

  expect(text).toContain('<h1>&quot;Snow&quot; &lt;b&gt;&amp; ski</h1>');
  expect(text).not.toContain('<b>');
});

test('the link of an inactive package gives a 404 page', async () => {
  const { server, travelPackage } = await setUpPackage({ active: false });

  const response = await requestPublicUrl(server, travelPackage.shareUrl);

  expect(response).toMatchObject({ status: 404, type: 'text/html' });
});

test('a truncated link gives a 404 page', async () => {
  const server = await startTestServer();

  const response = await server.guest.get('/trips/3f2a');

  expect(response).toMatchObject({ status: 404, type: 'text/html' });
});
