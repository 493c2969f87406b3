import fc from 'fast-check';
import { sumAmounts } from '../../src/shared/rupees.ts';
import { expect, test } from 'vitest';
import {
  buildBookingRequest,
  createTestDeparture,
  createTestPackage,
  fetchBooking,
  fetchSeatsBooked,
  payTestBooking,
} from '../support/builders.ts';
import { createTestDeal } from '../support/catalogueBuilders.ts';
import {
  buildRateCardFields,
  createTestHotel,
  createTestSeason,
  DELUXE,
  LOCAL_CAB,
  PREMIUM,
  setUpRateCard,
  setUpStay,
} from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

const FAMILY = {
  travellers: 4,
  children: [
    { age: 4, hasBed: false },
    { age: 9, hasBed: true },
  ],
};

function requestQuote(
  client,
  departure,
  { children = [], addOns = [], ...request },
  path = '/quotes',
) {
  return client.get(path).query({
    departureId: departure.id,
    travellers: 2,
    children: JSON.stringify(children),
    addOns: JSON.stringify(addOns),
    ...request,
  });
}

test.each([
  [{}, 27_000_00, 5_400_00],
  [{ travellers: 1 }, 22_500_00, 4_500_00],
  [{ travellers: 3, roomCount: 1 }, 33_000_00, 6_600_00],
  [{ travellers: 3, roomCount: 2 }, 49_500_00, 9_900_00],
  [FAMILY, 33_000_00, 6_600_00],
  [
    {
      travellers: 4,
      children: [
        { age: 4, hasBed: false },
        { age: 9, hasBed: false },
      ],
    },
    30_000_00,
    6_000_00,
  ],
  [{ travellers: 4 }, 46_000_00, 9_200_00],
])(
  '%j is quoted and booked at %i paise',
  async (request, totalPaise, advancePaise) => {
    const { traveller, departure, postBooking } = await setUpRateCard();

    const quote = await readBody(requestQuote(traveller, departure, request));
    const booking = await readBody(postBooking(request));

    expect([quote, booking]).toMatchObject([
      { totalPaise, advancePaise },
      { totalPaise, advancePaise },
    ]);
  },
);

test('the stored lines of any party sum to its total and its quote', async () => {
  const { staff, departure, travelPackage, gondola } = await setUpRateCard(
    {},
    { startDate: '2027-12-21', seatsTotal: 10_000 },
  );
  await createTestSeason(staff, travelPackage);
  await createTestDeal(staff, travelPackage);
  const requests = fc.record({
    travellers: fc.integer({ min: 3, max: 10 }),
    tierId: fc.constantFrom(...travelPackage.tiers.map(({ id }) => id)),
    children: fc.array(fc.record({ age: fc.nat(11), hasBed: fc.boolean() }), {
      maxLength: 2,
    }),
    addOns: fc.subarray([{ addOnId: gondola.id, quantity: 3 }]),
  });

  await fc.assert(
    fc.asyncProperty(requests, async (request) => {
      const quote = await readBody(requestQuote(staff, departure, request));
      const booking = await readBody(
        staff.post(
          '/staff/bookings',
          buildBookingRequest(departure, {
            ...request,
            holdExpiresAt: '2027-03-02T10:00:00Z',
          }),
        ),
      );

      expect([booking.totalPaise, quote.totalPaise]).toEqual(
        Array(2).fill(sumAmounts(booking.lines)),
      );
    }),
    { numRuns: 25 },
  );
});

test('a booking has the lines and the selection of its tier and add-ons', async () => {
  const { luxury, gondola, localCab, postBooking } = await setUpRateCard();
  const addOns = [
    { addOnId: gondola.id, quantity: 2 },
    { addOnId: localCab.id, quantity: 1 },
  ];

  const { body } = await postBooking({ tierId: luxury.id, addOns });

  expect(body).toMatchObject({
    tierId: luxury.id,
    tierName: 'Luxury',
    roomCount: 1,
    addOns,
    totalPaise: 49_500_00,
    lines: [
      { kind: 'adult', quantity: 2, unitPricePaise: 20_500_00 },
      { description: 'Gondola', quantity: 2, unitPricePaise: 2_500_00 },
      { description: 'Local cab', quantity: 1, unitPricePaise: 3_500_00 },
    ],
  });
});

test('staff get the same quote and booking', async () => {
  const { staff, departure, premium } = await setUpRateCard();
  const request = { ...FAMILY, tierId: premium.id };

  const quote = await readBody(
    requestQuote(staff, departure, request, '/staff/quotes'),
  );
  const booking = await readBody(
    staff.post(
      '/staff/bookings',
      buildBookingRequest(departure, {
        ...request,
        holdExpiresAt: '2027-03-02T10:00:00Z',
      }),
    ),
  );

  expect([quote, booking]).toMatchObject([
    { totalPaise: 45_750_00 },
    { ...request, totalPaise: 45_750_00 },
  ]);
});

test('a deal lowers the stay and not the add-ons', async () => {
  const { staff, travelPackage, gondola, postBooking } = await setUpRateCard();
  await createTestDeal(staff, travelPackage);

  const { body } = await postBooking({
    addOns: [{ addOnId: gondola.id, quantity: 2 }],
  });

  expect(body).toMatchObject({ totalPaise: 27_450_00, advancePaise: 5_490_00 });
});

test('every child takes a seat, and a free child has no bed', async () => {
  const { server, departure, postBooking } = await setUpRateCard();

  const { body } = await postBooking({
    travellers: 3,
    children: [{ age: 4, hasBed: true }],
  });

  expect(body).toMatchObject({
    totalPaise: 27_000_00,
    children: [{ age: 4, hasBed: false }],
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(3);
});

test.each([
  [
    'children without an adult',
    () => ({ children: FAMILY.children }),
    'children',
  ],
  [
    'a child of 12',
    () => ({ children: [{ age: 12, hasBed: true }] }),
    'children.0.age',
  ],
  ['too few rooms', () => ({ travellers: 4, roomCount: 1 }), 'roomCount'],
  ['more rooms than beds', () => ({ ...FAMILY, roomCount: 4 }), 'roomCount'],
  [
    "another package's tier",
    ({ other }) => ({ tierId: other.tiers[0].id }),
    'tierId',
  ],
  [
    "another package's add-on",
    ({ other }) => ({ addOns: [{ addOnId: other.addOns[0].id, quantity: 1 }] }),
    'addOns.0.addOnId',
  ],
  [
    'an add-on twice',
    ({ gondola }) => ({
      addOns: Array(2).fill({ addOnId: gondola.id, quantity: 1 }),
    }),
    'addOns.1.addOnId',
  ],
  [
    'an add-on for more people than travel',
    ({ gondola }) => ({ addOns: [{ addOnId: gondola.id, quantity: 3 }] }),
    'addOns.0.quantity',
  ],
  [
    'two of a party add-on',
    ({ localCab }) => ({ addOns: [{ addOnId: localCab.id, quantity: 2 }] }),
    'addOns.0.quantity',
  ],
])(
  '%s is a field error of the quote and the booking, and holds nothing',
  async (_name, buildRequest, fieldPath) => {
    const fixture = await setUpRateCard();
    const { server, traveller, departure, postBooking } = fixture;
    const request = buildRequest({
      ...fixture,
      other: await createTestPackage(server, buildRateCardFields()),
    });

    const responses = [
      await requestQuote(traveller, departure, request),
      await postBooking(request),
    ];

    const expected = {
      status: 400,
      body: { fieldErrors: { [fieldPath]: expect.any(String) } },
    };
    expect(responses).toMatchObject([expected, expected]);
    expect(await fetchSeatsBooked(server, departure)).toBe(0);
  },
);

test("a quote's children that are not JSON are a field error", async () => {
  const { traveller, departure } = await setUpRateCard();

  const { body } = await traveller.get(
    `/quotes?departureId=${departure.id}&travellers=2&children=four`,
  );

  expect(body.fieldErrors).toEqual({
    'children.0': 'This is not a valid value.',
  });
});

test('a quote leaves out a withdrawn tier and add-on, and says so', async () => {
  const { traveller, departure, deluxe, luxury, gondola, editPackage } =
    await setUpRateCard();
  await readBody(
    editPackage({ tiers: [DELUXE, PREMIUM], addOns: [LOCAL_CAB] }),
  );

  const { body } = await requestQuote(traveller, departure, {
    tierId: luxury.id,
    addOns: [{ addOnId: gondola.id, quantity: 2 }],
  });

  expect(body).toMatchObject({
    hasWithdrawnChoice: true,
    tierId: deluxe.id,
    addOns: [],
    totalPaise: 27_000_00,
  });
});

test.each([
  ['tier', ({ luxury }) => ({ tierId: luxury.id })],
  [
    'add-on',
    ({ gondola }) => ({ addOns: [{ addOnId: gondola.id, quantity: 2 }] }),
  ],
])(
  'a booking with a withdrawn %s gets the new price and holds nothing',
  async (_name, buildRequest) => {
    const fixture = await setUpRateCard();
    await readBody(
      fixture.editPackage({ tiers: [DELUXE, PREMIUM], addOns: [LOCAL_CAB] }),
    );

    const { body } = await fixture.postBooking(buildRequest(fixture));

    expect(body).toEqual({
      code: 'price_changed',
      message:
        'The hotels or an extra that you chose are no longer offered. The total is now ₹27,000.',
    });
    expect(await fetchSeatsBooked(fixture.server, fixture.departure)).toBe(0);
  },
);

test.each([
  [
    { children: [{ age: 4, hasBed: false }], travellerAges: [30] },
    { 'children.0.age': 'This trip is for ages 8 and over.' },
  ],
  [
    { children: [{ age: 9, hasBed: true }], travellerAges: [30, 14] },
    { 'travellerAges.1': 'The price is for a child of 9.' },
  ],
  [
    { travellerAges: [30, 9] },
    { 'travellerAges.1': 'Count this traveller as a child.' },
  ],
])('with an age limit, %j is rejected', async (request, fieldErrors) => {
  const { postBooking } = await setUpRateCard({ minAge: 8 });

  expect((await postBooking(request)).body.fieldErrors).toEqual(fieldErrors);
});

test("with an age limit, a child's age is asked once", async () => {
  const { postBooking } = await setUpRateCard({ minAge: 8 });

  const { body } = await postBooking({
    children: [{ age: 9, hasBed: true }],
    travellerAges: [30],
  });

  expect(body.travellerAges).toEqual([30, 9]);
});

test('an edit of the rate card or a hotel changes no booking', async () => {
  const { staff, traveller, hotel, gondola, editPackage, postBooking } =
    await setUpStay();
  const booking = await readBody(
    postBooking({ ...FAMILY, addOns: [{ addOnId: gondola.id, quantity: 3 }] }),
  );

  await readBody(
    staff.patch(`/staff/hotels/${hotel.id}`, { name: 'Chinar Palace' }),
  );
  await readBody(
    editPackage({ tiers: [PREMIUM], addOns: [], freeUnderAge: null }),
  );

  expect(booking.stays).toMatchObject([
    { name: 'Chinar Court', nightCount: 3 },
  ]);
  expect(await fetchBooking(traveller, booking)).toEqual(booking);
});

test('applying an edit gives a booking the new hotels of its tier', async () => {
  const { staff, traveller, travelPackage, setStays, postBooking } =
    await setUpStay();
  const booking = await readBody(postBooking());
  const hotel = await createTestHotel(staff, { name: 'Lidder Lodge' });
  await readBody(setStays([{ hotelId: hotel.id, nightCount: 5 }]));

  await readBody(
    staff.post(`/staff/packages/${travelPackage.id}/apply-to-bookings`),
  );

  expect((await fetchBooking(traveller, booking)).stays).toMatchObject([
    { name: 'Lidder Lodge', nightCount: 5 },
  ]);
});

test.each([
  [
    'a respelled hotel',
    ({ staff, hotel }) =>
      staff.patch(`/staff/hotels/${hotel.id}`, { name: 'Chinaar Court' }),
  ],
  ['a withdrawn tier', ({ editPackage }) => editPackage({ tiers: [PREMIUM] })],
])('%s outdates no booking', async (_name, edit) => {
  const fixture = await setUpStay();
  await readBody(fixture.postBooking());
  await readBody(edit(fixture));

  const { body } = await fixture.staff.get(
    `/staff/packages/${fixture.travelPackage.id}/outdated-bookings`,
  );

  expect(body).toEqual({ bookingCount: 0 });
});

test('a move into a season keeps the price and the selection', async () => {
  const { server, staff, traveller, travelPackage, premium, postBooking } =
    await setUpRateCard();
  await createTestSeason(staff, travelPackage);
  const target = await createTestDeparture(server, {
    packageId: travelPackage.id,
    startDate: '2027-12-24',
  });
  const booking = await readBody(postBooking({ tierId: premium.id }));
  await payTestBooking(traveller, booking);

  const { body } = await staff.post(`/bookings/${booking.id}/reschedule`, {
    departureId: target.id,
  });

  expect(body).toMatchObject({
    startDate: '2027-12-24',
    tierName: 'Premium',
    totalPaise: 30_500_00,
  });
});
