import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildPackageInput } from '../support/builders.ts';
import { setUpPackage } from '../support/catalogueBuilders.ts';
import {
  DELUXE,
  GONDOLA,
  LOCAL_CAB,
  LUXURY,
  PREMIUM,
  setUpRateCard,
} from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

function listIds({ tiers, addOns }) {
  return [...tiers, ...addOns].map(({ id }) => id);
}

test('an edit without ids keeps the ids of the same names', async () => {
  const { travelPackage, editPackage } = await setUpRateCard();

  const { body } = await editPackage({
    tiers: [DELUXE, PREMIUM, LUXURY],
    addOns: [GONDOLA, LOCAL_CAB],
  });

  expect(listIds(body)).toEqual(listIds(travelPackage));
});

test('a tier keeps its id under a new name, and a new tier of the old name gets another', async () => {
  const { deluxe, editPackage } = await setUpRateCard();

  const { body } = await editPackage({
    tiers: [DELUXE, { ...deluxe, name: 'Comfort' }],
  });

  expect(body.tiers.map(({ id }) => id === deluxe.id)).toEqual([false, true]);
});

test('a copy has the rate card under new ids', async () => {
  const { staff, travelPackage } = await setUpRateCard();

  const copy = await readBody(
    staff.post(`/staff/packages/${travelPackage.id}/duplicate`),
  );

  expect(copy.tiers).toMatchObject([DELUXE, PREMIUM, LUXURY]);
  expect(new Set([...listIds(copy), ...listIds(travelPackage)]).size).toBe(10);
});

test("an add-on's tier prices follow their tiers", async () => {
  const { editPackage } = await setUpRateCard();

  const { body } = await editPackage({
    tiers: [DELUXE, LUXURY, { name: 'Royal', pricePerPersonPaise: 30_000_00 }],
  });

  expect(body.addOns[0].tierPricesPaise).toEqual([
    2_250_00, 2_500_00, 2_250_00,
  ]);
});

test('a PUT with only a price changes the first tier and keeps the rest', async () => {
  const { staff, travelPackage } = await setUpRateCard({ meals: 'breakfast' });

  const { body } = await staff.put(
    `/staff/packages/${travelPackage.id}`,
    buildPackageInput({ days: 6, pricePerPersonPaise: 9_999_00 }),
  );

  expect(body).toMatchObject({
    tiers: [{ ...DELUXE, pricePerPersonPaise: 9_999_00 }, PREMIUM, LUXURY],
    addOns: [GONDOLA, LOCAL_CAB],
    freeUnderAge: 5,
    meals: 'breakfast',
  });
});

test('a PUT without an availability keeps it', async () => {
  const availability = {
    startDate: '2027-11-01',
    endDate: '2028-03-31',
    noticeDays: 2,
    maxBookingsPerDay: 5,
  };
  const { staff, travelPackage } = await setUpPackage({ availability });

  const { body } = await staff.put(
    `/staff/packages/${travelPackage.id}`,
    buildPackageInput(),
  );

  expect(body.availability).toEqual(availability);
});

test.each([
  ['the price', { pricePerPersonPaise: 14_000_00 }],
  [
    'the tiers',
    { tiers: [{ ...DELUXE, pricePerPersonPaise: 14_000_00 }, PREMIUM, LUXURY] },
  ],
])(
  'a PUT of the editable package with a change to %s takes that change',
  async (_name, changes) => {
    const { staff, travelPackage } = await setUpRateCard();
    const path = `/staff/packages/${travelPackage.id}`;
    const editablePackage = await readBody(staff.get(path));

    const { body } = await staff.put(path, { ...editablePackage, ...changes });

    expect(body.pricePerPersonPaise).toBe(14_000_00);
  },
);

test('a price above another tier is rejected at the price', async () => {
  const { editPackage } = await setUpRateCard();

  const { body } = await editPackage({ pricePerPersonPaise: 16_000_00 });

  expect(body.fieldErrors).toEqual({
    pricePerPersonPaise:
      'The first tier must be the cheapest, but Premium costs ₹15,250.',
  });
});

test("a colleague's change to the tiers is an edit conflict", async () => {
  const { travelPackage, editPackage } = await setUpRateCard();
  await readBody(editPackage({ pricePerPersonPaise: 14_000_00 }));

  const { body } = await editPackage({
    tiers: [DELUXE, PREMIUM],
    expected: { tiers: travelPackage.tiers },
  });

  expect(body.code).toBe('edit_conflict');
});

test('a repeated edit that adds a tier is no conflict', async () => {
  const { travelPackage, editPackage } = await setUpRateCard();
  const changes = {
    tiers: [
      ...travelPackage.tiers,
      { name: 'Royal', pricePerPersonPaise: 30_000_00 },
    ],
    expected: { tiers: travelPackage.tiers },
  };
  const first = await readBody(editPackage(changes));

  const { body } = await editPackage(changes);

  expect(body.tiers).toEqual(first.tiers);
});

test('thirty days of 2,000 Devanagari characters can be edited', async () => {
  const buildItinerary = (letter) =>
    range(1, 31).map((day) => ({
      day,
      title: '',
      text: letter.repeat(2_000),
      imageId: null,
      picture: null,
    }));
  const { editPackage } = await setUpRateCard({
    days: 30,
    itinerary: buildItinerary('क'),
  });

  const { status } = await editPackage({
    itinerary: buildItinerary('ख'),
    expected: { itinerary: buildItinerary('क') },
  });

  expect(status).toBe(200);
});
