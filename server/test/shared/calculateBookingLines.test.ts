import { expect, test } from 'vitest';
import { calculateBookingLines } from '../../src/shared/calculateBookingLines.ts';
import { sumAmounts } from '../../src/shared/rupees.ts';

const RATE_CARD = {
  days: 6,
  tiers: [
    {
      id: 'deluxe',
      name: 'Deluxe',
      pricePerPersonPaise: 13_500_00,
      partyPrices: [
        { minGuestCount: 4, pricePerPersonPaise: 11_500_00 },
        { minGuestCount: 6, pricePerPersonPaise: 10_500_00 },
      ],
      extraBedPaise: 6_000_00,
      childWithoutBedPaise: 3_000_00,
      singleSupplementPaise: 9_000_00,
    },
    { id: 'premium', name: 'Premium', pricePerPersonPaise: 15_250_00 },
    { id: 'luxury', name: 'Luxury', pricePerPersonPaise: 20_500_00 },
  ],
  addOns: [
    {
      id: 'gondola',
      name: 'Gondola',
      unit: 'person',
      pricePaise: 2_250_00,
      tierPricesPaise: [2_250_00, 2_250_00, 2_500_00],
    },
    { id: 'cab', name: 'Local cab', unit: 'party', pricePaise: 3_500_00 },
  ],
  seasons: [
    {
      name: 'New Year',
      startDate: '2027-12-24',
      endDate: '2028-01-02',
      surchargePercent: 25,
    },
  ],
  freeUnderAge: 5,
  discountPercent: null,
};

const GONDOLA = { addOnId: 'gondola', quantity: 2 };
const CAB = { addOnId: 'cab', quantity: 1 };

function calculateLines(request = {}, rateCardOverrides = {}) {
  return calculateBookingLines(
    { ...RATE_CARD, ...rateCardOverrides },
    { startDate: '2027-12-01', travellers: 2, ...request },
  );
}

test.each([
  [{}, 27_000_00],
  [{ travellers: 1 }, 22_500_00],
  [{ travellers: 3 }, 33_000_00],
  [{ travellers: 3, roomCount: 2 }, 49_500_00],
  [
    {
      travellers: 4,
      children: [
        { age: 4, hasBed: false },
        { age: 9, hasBed: true },
      ],
    },
    33_000_00,
  ],
  [
    {
      travellers: 4,
      children: [
        { age: 4, hasBed: false },
        { age: 9, hasBed: false },
      ],
    },
    30_000_00,
  ],
  [{ travellers: 4 }, 46_000_00],
  [{ travellers: 6 }, 63_000_00],
  [{ addOns: [GONDOLA, CAB] }, 35_000_00],
  [{ addOns: [GONDOLA, CAB], tierId: 'luxury' }, 49_500_00],
  [{ startDate: '2027-12-21' }, 29_700_00],
  [{ startDate: '2027-12-19' }, 27_000_00],
  [{ startDate: '2028-01-02' }, 28_350_00],
])('the request %j costs %i paise', (request, expectedTotalPaise) => {
  expect(sumAmounts(calculateLines(request))).toBe(expectedTotalPaise);
});

test('a deal lowers the stay and not an add-on', () => {
  const lines = calculateLines({ addOns: [GONDOLA] }, { discountPercent: 15 });

  expect(sumAmounts(lines)).toBe(27_450_00);
});

test('a one-day trip takes the season of its date', () => {
  const lines = calculateLines({ startDate: '2027-12-24' }, { days: 1 });

  expect(sumAmounts(lines)).toBe(33_750_00);
});

test('a tier with one price gives one line', () => {
  const lines = calculateLines({
    tierId: 'premium',
    travellers: 4,
    children: [{ age: 9, hasBed: false }],
  });

  expect(lines).toEqual([
    {
      kind: 'adult',
      description: 'Traveller',
      quantity: 4,
      unitPricePaise: 15_250_00,
      amountPaise: 61_000_00,
    },
  ]);
});
