import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildPackageInput,
  createTestDeparture,
  createTestPackage,
  fetchBooking,
  HOLD_SECONDS,
  setUpHold,
  UNKNOWN_ID,
} from '../support/builders.ts';
import {
  createTestDeal,
  fetchTitles,
  setUpNumberedPackages,
  setUpPackage,
  setUpPackages,
  setUpStaff,
  uploadTestImage,
} from '../support/catalogueBuilders.ts';
import { openTestSocket } from '../support/testSocket.ts';

async function setUpCompletePackage() {
  const { server, staff } = await setUpStaff();
  const cover = await uploadTestImage(staff);
  const dayImage = await uploadTestImage(staff);
  const input = buildPackageInput({
    summary: 'Three nights on the water.',
    itinerary: [
      { day: 1, title: 'Arrive', text: 'Check in.', imageId: dayImage.id },
    ],
    exclusions: ['Flights'],
    images: [cover.id, dayImage.id],
    highestAltitudeMetres: 1000,
    minAge: 13,
    maxAge: 70,
    checklist: ['Photo ID'],
    featured: true,
  });
  const { id } = await createTestPackage(server, input);
  return { staff, input, packagePath: `/staff/packages/${id}` };
}

describe('list', () => {
  test.each([
    ['', ['Winter Draft', 'Saffron Fields']],
    ['active=false', ['Winter Draft']],
    ['search=safron', ['Saffron Fields']],
  ])('the query "%s" lists %j', async (query, expectedTitles) => {
    const { staff } = await setUpPackages([
      { title: 'Saffron Fields' },
      { title: 'Winter Draft', active: false },
    ]);

    expect(await fetchTitles(staff, `/staff/packages?${query}`)).toEqual(
      expectedTitles,
    );
  });

  test('the second page has the oldest packages', async () => {
    const { staff } = await setUpNumberedPackages(22);
    const { nextCursor } = await readBody(staff.get('/staff/packages'));

    expect(
      await fetchTitles(staff, `/staff/packages?cursor=${nextCursor}`),
    ).toEqual(['Trip 2', 'Trip 1']);
  });
});

describe('create and edit', () => {
  test.each([
    [{ title: '  ' }, 'title'],
    [{ pricePerPersonPaise: 99_00 }, 'pricePerPersonPaise'],
    [{ destinationIds: ['goa'] }, 'destinationIds'],
    [{ minAge: 18, maxAge: 12 }, 'maxAge'],
    [{ images: [UNKNOWN_ID] }, 'images.0'],
    [{ itinerary: [{ day: 5, text: 'Fly home.' }] }, 'itinerary'],
    [{ itinerary: Array(2).fill({ day: 1, text: 'Arrive.' }) }, 'itinerary'],
    [
      { itinerary: [{ day: 1, text: 'Arrive.', imageId: UNKNOWN_ID }] },
      'itinerary.0.imageId',
    ],
  ])('%j is rejected at %s', async (overrides, expectedField) => {
    const { staff } = await setUpStaff();

    const response = await staff.post(
      '/staff/packages',
      buildPackageInput(overrides),
    );

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });

  test('saving a package as it was read keeps every field', async () => {
    const { staff, input, packagePath } = await setUpCompletePackage();
    const editablePackage = await readBody(staff.get(packagePath));

    await readBody(staff.put(packagePath, editablePackage));

    expect(await readBody(staff.get(packagePath))).toMatchObject(input);
  });

  test('staff can preview an inactive package', async () => {
    const { staff, travelPackage } = await setUpPackage({ active: false });

    const preview = await readBody(
      staff.get(`/staff/packages/${travelPackage.id}/preview`),
    );

    expect(preview).toMatchObject({ title: 'Dal Lake Romance', active: false });
  });

  test('a new price leaves the total of an existing booking', async () => {
    const { server, traveller, departure, booking } = await setUpHold();
    const staff = await server.signInStaff();

    const travelPackage = await readBody(
      staff.put(
        `/staff/packages/${departure.packageId}`,
        buildPackageInput({ pricePerPersonPaise: 15_000_00 }),
      ),
    );

    expect(travelPackage.pricePerPersonPaise).toBe(15_000_00);
    expect((await fetchBooking(traveller, booking)).totalPaise).toBe(25_998_00);
  });

  test('the days cannot change while seats are booked', async () => {
    const { server, departure } = await setUpHold();
    const staff = await server.signInStaff();

    const response = await staff.put(
      `/staff/packages/${departure.packageId}`,
      buildPackageInput({ days: 5 }),
    );

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors.days).toContain("its length can't change");
  });

  test('the days can change once the only hold has expired', async () => {
    const { server, departure } = await setUpHold();
    const staff = await server.signInStaff();
    await server.advanceClock(HOLD_SECONDS);

    const { departures } = await readBody(
      staff.put(
        `/staff/packages/${departure.packageId}`,
        buildPackageInput({ days: 5 }),
      ),
    );

    expect(departures).toMatchObject([{ endDate: '2027-07-24' }]);
  });

  test("a creation and an edit each invalidate the packages on a traveller's socket", async () => {
    const { server, staff } = await setUpStaff();
    const { listEvents } = await openTestSocket(server, await server.signIn());
    const { id } = await createTestPackage(server);

    await readBody(
      staff.put(`/staff/packages/${id}`, buildPackageInput({ active: false })),
    );

    await expect
      .poll(() => listEvents('cache:invalidate'))
      .toMatchObject([{ tags: ['Packages'] }, { tags: ['Packages'] }]);
  });
});

describe('duplicate and delete', () => {
  test('a duplicate is an inactive copy', async () => {
    const { staff, input, packagePath } = await setUpCompletePackage();

    const { id } = await readBody(staff.post(`${packagePath}/duplicate`));

    expect(await readBody(staff.get(`/staff/packages/${id}`))).toMatchObject({
      ...input,
      title: 'Dal Lake Romance (copy)',
      featured: false,
      active: false,
    });
  });

  test('a package with a departure, a deal and a wishlist item can be deleted', async () => {
    const { server, staff, travelPackage } = await setUpPackage();
    await createTestDeparture(server, { packageId: travelPackage.id });
    await createTestDeal(staff, travelPackage);
    await readBody(staff.put(`/me/wishlist/${travelPackage.id}`));

    await readBody(staff.delete(`/staff/packages/${travelPackage.id}`));

    expect(await fetchTitles(staff, '/staff/packages')).toEqual([]);
  });

  test('a package with a booking cannot be deleted', async () => {
    const { server, departure } = await setUpHold();
    const staff = await server.signInStaff();

    const response = await staff.delete(
      `/staff/packages/${departure.packageId}`,
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'has_bookings' },
    });
  });
});

test.each([
  ['get', ''],
  ['put', ''],
  ['delete', ''],
  ['post', '/duplicate'],
])(
  '%s /staff/packages/:id%s answers 404 for an unknown id',
  async (method, suffix) => {
    const { staff } = await setUpStaff();

    const response = await staff[method](
      `/staff/packages/${UNKNOWN_ID}${suffix}`,
      buildPackageInput(),
    );

    expect(response.status).toBe(404);
  },
);
