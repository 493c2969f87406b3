import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildPackageInput,
  createTestPackage,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  fetchTitles,
  setUpNumberedPackages,
  setUpPackage,
} from '../support/catalogueBuilders.ts';

async function setUpWishlistedPackage() {
  const fixture = await setUpPackage();
  const traveller = await fixture.server.signIn();
  const itemPath = `/me/wishlist/${fixture.travelPackage.id}`;
  await readBody(traveller.put(itemPath));
  return { ...fixture, traveller, itemPath };
}

test('the latest saved package is listed first', async () => {
  const { server, traveller } = await setUpWishlistedPackage();
  const { id } = await createTestPackage(server, { title: 'Snow Escape' });
  await server.advanceClock(1);

  await readBody(traveller.put(`/me/wishlist/${id}`));

  expect(await fetchTitles(traveller, '/me/wishlist')).toEqual([
    'Snow Escape',
    'Dal Lake Romance',
  ]);
});

test('saving a package twice lists it once', async () => {
  const { traveller, itemPath } = await setUpWishlistedPackage();

  await readBody(traveller.put(itemPath));

  expect(await fetchTitles(traveller, '/me/wishlist')).toEqual([
    'Dal Lake Romance',
  ]);
});

test('removing a package twice succeeds', async () => {
  const { traveller, itemPath } = await setUpWishlistedPackage();
  await readBody(traveller.delete(itemPath));

  const response = await traveller.delete(itemPath);

  expect(response.status).toBe(204);
  expect(await fetchTitles(traveller, '/me/wishlist')).toEqual([]);
});

test("a user does not see another's wishlist", async () => {
  const { staff } = await setUpWishlistedPackage();

  expect(await fetchTitles(staff, '/me/wishlist')).toEqual([]);
});

test("a removal leaves another user's wishlist", async () => {
  const { staff, traveller, itemPath } = await setUpWishlistedPackage();

  await readBody(staff.delete(itemPath));

  expect(await fetchTitles(traveller, '/me/wishlist')).toEqual([
    'Dal Lake Romance',
  ]);
});

test('a deactivated package is hidden', async () => {
  const { staff, traveller, travelPackage } = await setUpWishlistedPackage();

  await readBody(
    staff.put(
      `/staff/packages/${travelPackage.id}`,
      buildPackageInput({ active: false }),
    ),
  );

  expect(await fetchTitles(traveller, '/me/wishlist')).toEqual([]);
});

test('an unknown package cannot be saved', async () => {
  const { traveller } = await setUpWishlistedPackage();

  const response = await traveller.put(`/me/wishlist/${UNKNOWN_ID}`);

  expect(response.status).toBe(404);
});

test('of 103 simultaneous saves, 3 are rejected because the wishlist is full', async () => {
  const { server, packages } = await setUpNumberedPackages(103);
  const traveller = await server.signIn();

  const responses = await Promise.all(
    packages.map(({ id }) => traveller.put(`/me/wishlist/${id}`)),
  );

  expect(
    responses.filter(({ body }) => body.code === 'wishlist_full'),
  ).toHaveLength(3);
  expect(await fetchTitles(traveller, '/me/wishlist')).toHaveLength(100);
});
