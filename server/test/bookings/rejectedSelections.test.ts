import { expect, test } from 'vitest';
import { createTestPackage, fetchSeatsBooked } from '../support/builders.ts';
import {
  buildRateCardFields,
  DELUXE,
  FAMILY_SELECTION,
  LOCAL_CAB,
  PREMIUM,
  requestSelectionQuote,
  setUpRateCard,
} from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

test.each([
  [
    'children without an adult',
    () => ({ children: FAMILY_SELECTION.children }),
    'children',
  ],
  [
    'a child of 12',
    () => ({ children: [{ age: 12, hasBed: true }] }),
    'children.0.age',
  ],
  ['too few rooms', () => ({ travellers: 4, roomCount: 1 }), 'roomCount'],
  [
    'more rooms than beds',
    () => ({ ...FAMILY_SELECTION, roomCount: 4 }),
    'roomCount',
  ],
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
      await requestSelectionQuote(traveller, departure, request),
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

  const { body } = await requestSelectionQuote(traveller, departure, {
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
