import { expect, test } from 'vitest';
import { createTestPackage } from '../support/builders.ts';
import {
  fetchFieldValues,
  fetchTitles,
  requestPublicUrl,
  setUpStaff,
} from '../support/catalogueBuilders.ts';
import {
  buildDestinationInput,
  createTestDestination,
} from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

async function setUpKatra() {
  const { server, staff } = await setUpStaff();
  const katra = await createTestDestination(staff);
  const createKatraPackage = () =>
    createTestPackage(server, {
      title: 'Shrine Weekend',
      destinationIds: ['katra'],
    });
  return { server, staff, katra, createKatraPackage };
}

test('an added destination is listed last', async () => {
  const { server } = await setUpKatra();

  const ids = await fetchFieldValues(server.guest, '/destinations', 'id');

  expect(ids.slice(-2)).toEqual(['amarnath-cave', 'katra']);
});

test.each(['katra', 'Katara', 'कटरा', 'vaishno devi'])(
  'a search for %s finds its package',
  async (search) => {
    const { server, createKatraPackage } = await setUpKatra();
    await createKatraPackage();

    expect(
      await fetchTitles(
        server.guest,
        `/packages?search=${encodeURIComponent(search)}`,
      ),
    ).toEqual(['Shrine Weekend']);
  },
);

test('a spelling that is added later finds the package', async () => {
  const { server, staff, createKatraPackage } = await setUpKatra();
  await createKatraPackage();

  await readBody(
    staff.patch('/staff/destinations/katra', { alternativeNames: ['Trikuta'] }),
  );

  expect(await fetchTitles(server.guest, '/packages?search=trikuta')).toEqual([
    'Shrine Weekend',
  ]);
});

test('it and its package have artwork that the server serves', async () => {
  const { server, katra, createKatraPackage } = await setUpKatra();

  const { cover } = await createKatraPackage();

  expect(cover).toEqual(katra.artwork);
  await requestPublicUrl(server, cover.cardUrl).expect(200);
});

test.each([
  ['यूसमर्ग', 'yusmrg'],
  ['Dal-Lake', 'dal-lake-2'],
  ['!!', 'destination'],
])('%s gets the id %s', async (name, expectedId) => {
  const { staff } = await setUpStaff();

  expect((await createTestDestination(staff, { name })).id).toBe(expectedId);
});

test.each([
  [{ name: 'sonamarg' }, { name: 'Sonmarg is already a destination.' }],
  [
    { lat: 74.93 },
    {
      lat: 'That is outside India. Give the latitude first, such as 32.99, 74.93.',
    },
  ],
])('%j is rejected at its field', async (overrides, fieldErrors) => {
  const { staff } = await setUpStaff();

  const { body } = await staff.post(
    '/staff/destinations',
    buildDestinationInput(overrides),
  );

  expect(body.fieldErrors).toEqual(fieldErrors);
});

test('of two concurrent requests for one name, one is saved', async () => {
  const { staff } = await setUpStaff();
  const postKatra = () =>
    staff.post('/staff/destinations', buildDestinationInput());

  const responses = await Promise.all([postKatra(), postKatra()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('it cannot be renamed to another destination', async () => {
  const { staff } = await setUpKatra();

  const { body } = await staff.patch('/staff/destinations/katra', {
    name: 'Gulmarg',
  });

  expect(body.code).toBe('destination_exists');
});

test('it can be deleted while nothing names it', async () => {
  const { server, staff } = await setUpKatra();

  await staff.delete('/staff/destinations/katra').expect(204);

  expect(
    await fetchFieldValues(server.guest, '/destinations', 'id'),
  ).not.toContain('katra');
});

test.each([
  ['katra', 'destination_in_use'],
  ['gulmarg', 'destination_built_in'],
])('deleting %s is rejected with %s', async (id, code) => {
  const { staff, createKatraPackage } = await setUpKatra();
  await createKatraPackage();

  expect((await staff.delete(`/staff/destinations/${id}`)).body.code).toBe(
    code,
  );
});
