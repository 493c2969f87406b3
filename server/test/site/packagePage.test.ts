import { join } from 'node:path';
import sharp from 'sharp';
import { ARTWORK_DIRECTORY } from '../../dev/seed/seedCatalogue.ts';
import { storeImage } from '../../src/modules/media/storeImage.ts';
import { expect, test } from 'vitest';
import { createTestDeparture, createTestPackage } from '../support/builders.ts';
import {
  createTestDeal,
  requestPublicUrl,
  setUpPackage,
} from '../support/catalogueBuilders.ts';
import { REVIEW_TEXT, setUpReview } from '../support/reviews.ts';
import { fetchPageHtml, fetchPageText } from '../support/sitePages.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTestAdvisory } from '../support/trips.ts';
import { setUpAnyDate } from '../support/anyDate.ts';

test('the package page has a button that opens the package in the app', async () => {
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

test('the link preview image is a 1200 × 630 JPEG under 300 kB', async () => {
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

test('the package page shows an active deal', async () => {
  const { server, staff, travelPackage } = await setUpPackage({
    pricePerPersonPaise: 20_000_00,
  });
  await createTestDeal(staff, travelPackage);

  const { text } = await requestPublicUrl(server, travelPackage.shareUrl);

  expect(text).toContain('15% off until 1 Mar, 11:00 am');
  expect(text).toContain('₹17,000');
});

test('the package page lists what is not included', async () => {
  const { server, travelPackage } = await setUpPackage({
    exclusions: ['Flights', 'Lunch'],
  });

  expect(await fetchPageText(server, `/trips/${travelPackage.id}`)).toContain(
    'Not included Flights Lunch',
  );
});

test('the WhatsApp link opens a chat that names the package', async () => {
  const { server, staff, travelPackage } = await setUpPackage();
  await staff.patch('/staff/operator', { whatsappPhone: '98765 43210' });

  expect(await fetchPageHtml(server, `/trips/${travelPackage.id}`)).toMatch(
    /href="https:\/\/wa\.me\/919876543210\?text=[^"]*Dal%20Lake%20Romance/,
  );
});

test('the package page links to the configured stores', async () => {
  const server = await startTestServer({
    environment: {
      ANDROID_PACKAGE_NAME: 'com.pamposh.app',
      APP_STORE_ID: '1234567890',
    },
  });
  const { id } = await createTestPackage(server);

  const html = await fetchPageHtml(server, `/trips/${id}`);

  expect(html).toContain(
    'href="https://play.google.com/store/apps/details?id=com.pamposh.app"',
  );
  expect(html).toContain('href="https://apps.apple.com/app/id1234567890"');
});

test('the package page omits WhatsApp and the stores until they are set', async () => {
  const { server, travelPackage } = await setUpPackage();

  expect(await fetchPageHtml(server, `/trips/${travelPackage.id}`)).not.toMatch(
    /WhatsApp|Google Play|App Store/,
  );
});

test('the package page lists a departure with its free seats', async () => {
  const server = await startTestServer();
  const { packageId } = await createTestDeparture(server, { seatsTotal: 1 });

  expect(await fetchPageText(server, `/trips/${packageId}`)).toContain(
    '20 Jul 2027 to 23 Jul 2027 1 seat left',
  );
});

test.each([
  [{ minAge: 13, maxAge: 70 }, 'Ages 13 to 70'],
  [{ minAge: 13 }, 'Ages 13 and over'],
  [{ maxAge: 70 }, 'Ages up to 70'],
])('the age limits %o read as "%s"', async (ageLimits, expectedText) => {
  const { server, travelPackage } = await setUpPackage(ageLimits);

  expect(await fetchPageText(server, `/trips/${travelPackage.id}`)).toContain(
    expectedText,
  );
});

test("the package page shows only its own destinations' advisories", async () => {
  const { server, staff, travelPackage } = await setUpPackage();
  await createTestAdvisory(staff);
  await createTestAdvisory(staff, { destinationId: 'gulmarg' });

  const text = await fetchPageText(server, `/trips/${travelPackage.id}`);

  expect(text).toContain('Dal Lake is closed');
  expect(text).not.toContain('Gulmarg');
});

test("a review shows its author's first name and initial", async () => {
  const { server, review } = await setUpReview();

  expect(await fetchPageText(server, `/trips/${review.packageId}`)).toContain(
    `${REVIEW_TEXT} Aarav S. Travelled in July 2027`,
  );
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

test('an any-date package states its range in place of departures', async () => {
  const { server, travelPackage } = await setUpAnyDate();

  const text = await fetchPageText(server, `/trips/${travelPackage.id}`);

  expect(text).toContain(
    'Start on a day of your choice from 1 Jun 2027 to 31 Aug 2027.',
  );
  expect(text).not.toContain('No dates are on sale');
});
