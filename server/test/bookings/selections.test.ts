import fc from 'fast-check';
import { sumAmounts } from '../../src/shared/rupees.ts';
import { expect, test } from 'vitest';
import { buildBookingRequest, fetchSeatsBooked } from '../support/builders.ts';
import { createTestDeal } from '../support/catalogueBuilders.ts';
import {
  createTestSeason,
  FAMILY_SELECTION,
  requestSelectionQuote,
  setUpRateCard,
} from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

test.each([
  [{}, 27_000_00, 5_400_00],
  [{ travellers: 1 }, 22_500_00, 4_500_00],
  [{ travellers: 3, roomCount: 1 }, 33_000_00, 6_600_00],
  [{ travellers: 3, roomCount: 2 }, 49_500_00, 9_900_00],
  [FAMILY_SELECTION, 33_000_00, 6_600_00],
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

    const quote = await readBody(
      requestSelectionQuote(traveller, departure, request),
    );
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
      const quote = await readBody(
        requestSelectionQuote(staff, departure, request),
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
  const request = { ...FAMILY_SELECTION, tierId: premium.id };

  const quote = await readBody(
    requestSelectionQuote(staff, departure, request, '/staff/quotes'),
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
