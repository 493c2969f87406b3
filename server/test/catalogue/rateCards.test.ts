import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildPackageInput, UNKNOWN_ID } from '../support/builders.ts';
import {
  fetchPackage,
  setUpPackage,
  setUpStaff,
  uploadTestImage,
} from '../support/catalogueBuilders.ts';
import {
  buildRateCardFields,
  DELUXE,
  GONDOLA,
  LOCAL_CAB,
  LUXURY,
  PREMIUM,
  setUpRateCard,
  setUpStay,
} from '../support/rateCards.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';

test('a package with one price has one tier and no extras', async () => {
  const { travelPackage } = await setUpPackage();

  expect(travelPackage).toMatchObject({
    tiers: [{ name: 'Standard', pricePerPersonPaise: 12_999_00, stays: [] }],
    addOns: [],
    seasons: [],
    freeUnderAge: null,
    meals: null,
    transport: null,
  });
});

test("travellers see the rate card, and the package's price is the first tier's", async () => {
  const { server, travelPackage } = await setUpRateCard({
    meals: 'breakfast_and_dinner',
    transport: 'private_cab',
  });

  expect(await fetchPackage(server, travelPackage)).toMatchObject({
    pricePerPersonPaise: 13_500_00,
    tiers: [DELUXE, PREMIUM, LUXURY],
    addOns: [GONDOLA, LOCAL_CAB],
    freeUnderAge: 5,
    meals: 'breakfast_and_dinner',
    transport: 'private_cab',
  });
});

test('an add-on shows its image', async () => {
  const { staff, editPackage } = await setUpRateCard();
  const image = await uploadTestImage(staff);

  const { body } = await editPackage({
    addOns: [{ ...LOCAL_CAB, imageId: image.id }],
  });

  expect(body.addOns).toMatchObject([{ image: { thumbUrl: image.thumbUrl } }]);
});

function withPartyPrices(...prices) {
  const partyPrices = prices.map(([minGuestCount, pricePerPersonPaise]) => ({
    minGuestCount,
    pricePerPersonPaise,
  }));
  return { tiers: [{ ...DELUXE, partyPrices }, PREMIUM, LUXURY] };
}

test.each([
  [{ tiers: undefined, addOns: [] }, 'pricePerPersonPaise', 'Enter the price.'],
  [{ tiers: [] }, 'tiers', 'Add a tier.'],
  [
    { tiers: range(7).map((index) => ({ ...PREMIUM, name: `Tier ${index}` })) },
    'tiers',
    'Add at most 6 tiers.',
  ],
  [
    { tiers: [PREMIUM, DELUXE, LUXURY] },
    'tiers.0.pricePerPersonPaise',
    'The first tier must be the cheapest, but Deluxe costs ₹13,500.',
  ],
  [
    { tiers: [DELUXE, PREMIUM, { ...LUXURY, name: 'premium' }] },
    'tiers.2.name',
    'There is already one named premium.',
  ],
  [
    withPartyPrices([4, 14_000_00]),
    'tiers.0.partyPrices.0.pricePerPersonPaise',
    "A larger party can't pay more than a smaller one, which pays ₹13,500.",
  ],
  [
    withPartyPrices([6, 12_000_00], [4, 11_500_00]),
    'tiers.0.partyPrices.0.pricePerPersonPaise',
    "A larger party can't pay more than a smaller one, which pays ₹11,500.",
  ],
  [
    withPartyPrices([4, 11_500_00], [4, 11_000_00]),
    'tiers.0.partyPrices.1.minGuestCount',
    'This party size already has a price.',
  ],
  [
    withPartyPrices([2, 11_500_00]),
    'tiers.0.partyPrices.0.minGuestCount',
    'Enter a party size from 3 to 60.',
  ],
  [
    { tiers: [DELUXE, PREMIUM] },
    'addOns.0.tierPricesPaise',
    'Enter one price for each tier.',
  ],
  [
    { addOns: [LOCAL_CAB, LOCAL_CAB] },
    'addOns.1.name',
    'There is already one named Local cab.',
  ],
  [
    { addOns: [{ ...LOCAL_CAB, imageId: UNKNOWN_ID }] },
    'addOns.0.imageId',
    "We couldn't find that photo. Upload it again.",
  ],
  [
    {
      tiers: [
        { ...DELUXE, stays: [{ hotelId: UNKNOWN_ID, nightCount: 1 }] },
        PREMIUM,
        LUXURY,
      ],
    },
    'tiers.0.stays.0.hotelId',
    'Choose a hotel from the list.',
  ],
  [{ freeUnderAge: 13 }, 'freeUnderAge', 'Enter an age from 0 to 12.'],
])(
  'invalid rate card %# has an error at its field',
  async (overrides, fieldPath, message) => {
    const { staff } = await setUpStaff();

    const { status, body } = await staff.post(
      '/staff/packages',
      buildPackageInput(buildRateCardFields(overrides)),
    );

    expect([status, body.fieldErrors]).toEqual([400, { [fieldPath]: message }]);
  },
);

test("travellers see a tier's hotels without their phone", async () => {
  const { server, travelPackage, hotel } = await setUpStay();

  const { tiers } = await fetchPackage(server, travelPackage);

  expect(tiers[0].stays).toEqual([
    {
      hotelId: hotel.id,
      name: 'Chinar Court',
      location: 'Srinagar',
      image: null,
      nightCount: 3,
    },
  ]);
});

test('hotels for more nights than the trip has are rejected', async () => {
  const { hotel, setStays } = await setUpStay();

  const { body } = await setStays([{ hotelId: hotel.id, nightCount: 6 }]);

  expect(body.fieldErrors).toEqual({
    'tiers.0.stays':
      'The hotels of Deluxe cover more nights (6) than the trip has (5).',
  });
});

test('a trip cannot become shorter than its hotels', async () => {
  const { editPackage } = await setUpStay();

  const { body } = await editPackage({ days: 3 });

  expect(body.fieldErrors).toEqual({
    days: 'The hotels of Deluxe cover more nights (3) than the trip has (2).',
  });
});

test.each([
  [1, 22_500_00, [22_500_00]],
  [1, 22_499_00, []],
  [3, 33_000_00, [33_000_00]],
  [4, 50_000_00, [46_000_00]],
])(
  "the budget of %i adults with %i paise matches the first tier's real total",
  async (travellers, budgetPaise, expectedTotals) => {
    const { server } = await setUpRateCard();

    const items = await fetchItems(
      server.guest,
      `/packages?budgetPaise=${budgetPaise}&travellers=${travellers}`,
    );

    expect(items.map(({ budget }) => budget.totalPaise)).toEqual(
      expectedTotals,
    );
  },
);

test('a budget lists packages by their total, not their price per person', async () => {
  const { server, staff } = await setUpRateCard();
  await readBody(staff.post('/staff/packages', buildPackageInput()));

  const items = await fetchItems(
    server.guest,
    '/packages?budgetPaise=10000000&travellers=4',
  );

  expect(items.map(({ title }) => title)).toEqual([
    'Winter in Kashmir',
    'Dal Lake Romance',
  ]);
});
