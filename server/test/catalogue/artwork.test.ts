import { expect, test } from 'vitest';
import { fetchPackage, setUpPackage } from '../support/catalogueBuilders.ts';
import { fetchItems, getUrlPath, readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { setUpTrip } from '../support/trips.ts';

test('every destination of a new operator has artwork in every size', async () => {
  const { guest } = await startTestServer();
  const destinations = await fetchItems(guest, '/destinations');
  const urls = destinations.flatMap(({ artwork }) => [
    artwork.thumbUrl,
    artwork.cardUrl,
    artwork.fullUrl,
    artwork.fullUrl.replace('-full.webp', '-preview.jpg'),
  ]);

  const responses = await Promise.all(
    urls.map((url) => guest.get(getUrlPath(url))),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(32).fill(200));
});

test.for([
  {
    destinationIds: ['srinagar', 'gulmarg', 'pahalgam'],
    expectedId: 'artwork-gulmarg',
  },
  { destinationIds: ['srinagar'], expectedId: 'artwork-srinagar' },
  { destinationIds: [], expectedId: 'artwork-srinagar' },
])(
  'a package to $destinationIds without images has the cover $expectedId',
  async ({ destinationIds, expectedId }) => {
    const { server, travelPackage } = await setUpPackage({ destinationIds });

    expect(await fetchPackage(server, travelPackage)).toMatchObject({
      cover: { id: expectedId },
      pictures: [],
    });
  },
);

test("a booking has its package's artwork", async () => {
  const { traveller, booking } = await setUpTrip();

  const { cover } = await readBody(traveller.get(`/bookings/${booking.id}`));

  expect(cover.id).toBe('artwork-dal-lake');
});
