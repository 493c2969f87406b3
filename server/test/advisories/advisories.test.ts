import { expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { buildBookingRequest, UNKNOWN_ID } from '../support/builders.ts';
import {
  buildAdvisoryInput,
  createTestAdvisory,
  editTestAdvisory,
  liftTestAdvisory,
  setUpTrip,
} from '../support/trips.ts';

test('a guest sees a current advisory', async () => {
  const { server, staff } = await setUpTrip();

  const { id } = await createTestAdvisory(staff);

  expect(await fetchItems(server.guest, '/advisories')).toEqual([
    {
      id,
      destinationId: 'dal-lake',
      destinationName: 'Dal Lake',
      text: 'The lake is in flood.',
      startDate: '2027-07-15',
      endDate: '2027-07-25',
      isClosure: true,
      createdAt: '2027-03-01T04:30:00.000Z',
    },
  ]);
});

test.for([
  ['2027-03-02T18:29:59Z', 1],
  ['2027-03-02T18:30:00Z', 0],
])(
  'at %s the public list has %i advisories that end on 2 March',
  async ([instant, expectedCount]) => {
    const { server, staff } = await setUpTrip();
    await createTestAdvisory(staff, {
      startDate: '2027-03-01',
      endDate: '2027-03-02',
    });

    await server.advanceClockTo(instant);

    expect(await fetchItems(server.guest, '/advisories')).toHaveLength(
      expectedCount,
    );
  },
);

test('a lifted advisory is listed only for staff', async () => {
  const { server, staff } = await setUpTrip();

  await liftTestAdvisory(staff, await createTestAdvisory(staff));

  expect(await fetchItems(server.guest, '/advisories')).toEqual([]);
  expect(await fetchItems(staff, '/staff/advisories')).toMatchObject([
    { status: 'lifted' },
  ]);
});

test('the staff list continues from its cursor', async () => {
  const { staff } = await setUpTrip();
  await Promise.all(
    Array.from({ length: 21 }, () => createTestAdvisory(staff)),
  );

  const { nextCursor } = await readBody(staff.get('/staff/advisories'));

  expect(
    await fetchItems(staff, `/staff/advisories?cursor=${nextCursor}`),
  ).toHaveLength(1);
});

test('an edit replaces the text', async () => {
  const { server, staff } = await setUpTrip();
  const advisory = await createTestAdvisory(staff);

  await editTestAdvisory(staff, advisory, { text: 'The water is falling.' });

  expect(await fetchItems(server.guest, '/advisories')).toMatchObject([
    { text: 'The water is falling.' },
  ]);
});

test('a lifted advisory cannot be edited', async () => {
  const { staff } = await setUpTrip();
  const advisory = await liftTestAdvisory(
    staff,
    await createTestAdvisory(staff),
  );

  const { body } = await editTestAdvisory(staff, advisory);

  expect(body.code).toBe('advisory_lifted');
});

test('an unknown advisory is not found', async () => {
  const { staff } = await setUpTrip();

  expect((await editTestAdvisory(staff, { id: UNKNOWN_ID })).status).toBe(404);
});

test.for([
  [
    { destinationId: 'goa' },
    { destinationId: 'Choose a destination from the list.' },
  ],
  [{ text: '  ' }, { text: 'Say what travellers need to know.' }],
  [
    { endDate: '2027-07-14' },
    { endDate: "The last day can't be before the first." },
  ],
  [
    { startDate: '2027-02-01', endDate: '2027-02-28' },
    { endDate: 'Choose today or a later day.' },
  ],
])(
  'an advisory with %j is rejected at its field',
  async ([overrides, expectedErrors]) => {
    const { staff } = await setUpTrip();

    const { body } = await staff.post(
      '/staff/advisories',
      buildAdvisoryInput(overrides),
    );

    expect(body.fieldErrors).toEqual(expectedErrors);
  },
);

test('a traveller cannot post an advisory', async () => {
  const { traveller } = await setUpTrip();

  const response = await traveller.post(
    '/staff/advisories',
    buildAdvisoryInput(),
  );

  expect(response.status).toBe(403);
});

test.for([
  [{ endDate: '2027-07-19' }, 0],
  [{ endDate: '2027-07-20' }, 1],
  [{ startDate: '2027-07-23' }, 1],
  [{ startDate: '2027-07-24' }, 0],
  [{ destinationId: 'gulmarg' }, 0],
])(
  'an advisory with %j appears %i times on a trip of 20–23 July',
  async ([overrides, expectedCount]) => {
    const { staff, traveller, booking } = await setUpTrip();
    await createTestAdvisory(staff, overrides);

    const { body } = await traveller.get(`/bookings/${booking.id}/advisories`);

    expect(body.advisories).toHaveLength(expectedCount);
  },
);

test("a traveller cannot read the advisories of another's booking", async () => {
  const { server, booking } = await setUpTrip();
  const otherTraveller = await server.signIn('sana@example.com');

  const response = await otherTraveller.get(
    `/bookings/${booking.id}/advisories`,
  );

  expect(response.status).toBe(404);
});

test('an advisory that is not a closure leaves sales open', async () => {
  const { staff, traveller, departure } = await setUpTrip();
  await createTestAdvisory(staff, { isClosure: false });

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(201);
});
