import { expect, test } from 'vitest';
import { planChange } from '../../src/modules/changes/planChange.ts';
import { formatLineLabel } from '../../src/shared/bookingLines.ts';
import { EXTRA_NIGHT, buildCredit } from '../support/changes.ts';
import {
  DELUXE,
  PREMIUM,
  LUXURY,
  GONDOLA,
  LOCAL_CAB,
} from '../support/rateCards.ts';

const RATE_CARD = {
  days: 6,
  tiers: [
    { id: 'deluxe', ...DELUXE },
    { id: 'premium', ...PREMIUM },
    { id: 'luxury', ...LUXURY },
  ],
  addOns: [
    { id: 'gondola', ...GONDOLA },
    { id: 'cab', ...LOCAL_CAB },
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

/** By default 2 adults at ₹27,000, with the advance paid and a fee of 20%. */
function buildSource({
  booking = {},
  selection = {},
  rateCard = {},
  ...overrides
} = {}) {
  return {
    booking: {
      status: 'advance_paid',
      totalPaise: 27_000_00,
      advancePaise: 5_400_00,
      paidPaise: 5_400_00,
      duePaise: 21_600_00,
      balanceDueDate: '2027-07-13',
      agreedAdvancePaise: null,
      ...booking,
    },
    rateCard: { ...RATE_CARD, ...rateCard },
    pricedStartDate: '2027-07-20',
    selection: {
      travellers: 2,
      tierId: 'deluxe',
      roomCount: 1,
      children: [],
      addOns: [],
      ...selection,
    },
    feePercent: 20,
    today: '2027-06-30',
    ...overrides,
  };
}

const FAMILY = {
  booking: { totalPaise: 46_000_00 },
  selection: { travellers: 4, roomCount: 2 },
};
const HOLD = { status: 'pending_payment', paidPaise: 0, duePaise: 27_000_00 };

function listRows({ lines }) {
  return lines.map((line) => [formatLineLabel(line), line.amountPaise]);
}

test('one of four leaving takes back the party price, and costs the fee on the reduction', () => {
  const plan = planChange(buildSource(FAMILY), { travellers: 3, roomCount: 1 });

  expect(listRows(plan)).toEqual([
    ['Less: 4 travellers × ₹11,500', -46_000_00],
    ['2 travellers × ₹13,500', 27_000_00],
    ['Extra bed', 6_000_00],
    ['Cancellation fee, 20%', 2_600_00],
  ]);
});

test('a waived fee has no line, and is still reported', () => {
  const plan = planChange(buildSource(FAMILY), {
    travellers: 3,
    waiveFee: true,
  });

  expect(plan).toMatchObject({ totalPaise: 33_000_00, feePaise: 2_600_00 });
});

test('an upgrade in the same change leaves the fee as it is', () => {
  expect(
    planChange(buildSource(FAMILY), { travellers: 3, tierId: 'luxury' })
      .feePaise,
  ).toBe(2_600_00);
});

test('a removal that raises the price has no fee', () => {
  const plan = planChange(buildSource(FAMILY), { travellers: 3, roomCount: 2 });

  expect(plan).toMatchObject({ totalPaise: 49_500_00, feePaise: 0 });
});

test('a cheaper tier has no fee', () => {
  const source = buildSource({
    booking: { totalPaise: 41_000_00 },
    selection: { tierId: 'luxury' },
  });

  expect(planChange(source, { tierId: 'deluxe' }).totalPaise).toBe(27_000_00);
});

test("a leaver's add-on goes with them", () => {
  const source = buildSource({
    booking: { totalPaise: 31_500_00 },
    selection: { addOns: [{ addOnId: 'gondola', quantity: 2 }] },
  });

  expect(listRows(planChange(source, { travellers: 1 }))).toEqual([
    ['Less: 1 traveller × ₹13,500', -13_500_00],
    ['Less: Gondola', -2_250_00],
    ['Single room', 9_000_00],
    ['Cancellation fee, 20%', 1_350_00],
  ]);
});

test("a new traveller gets the booking's deal", () => {
  const source = buildSource({
    booking: { totalPaise: 22_950_00 },
    rateCard: { discountPercent: 15 },
  });

  expect(listRows(planChange(source, { travellers: 3 }))).toEqual([
    ['Extra bed', 6_000_00],
    ['Flash deal', -900_00],
  ]);
});

test('a new traveller pays the season of the priced date', () => {
  const source = buildSource({
    booking: { totalPaise: 29_700_00 },
    pricedStartDate: '2027-12-21',
  });

  expect(listRows(planChange(source, { travellers: 3 }))).toEqual([
    ['Extra bed', 6_000_00],
    ['New Year', 600_00],
  ]);
});

test('an agreed price stays under an added traveller', () => {
  const source = buildSource({ booking: { totalPaise: 25_000_00 } });

  expect(planChange(source, { travellers: 3 }).totalPaise).toBe(31_000_00);
});

test('chosen rooms stay while the beds do', () => {
  const source = buildSource({ selection: { roomCount: 2 } });

  expect(
    planChange(source, { travellers: 3, children: [{ age: 2, hasBed: true }] })
      .selection,
  ).toMatchObject({
    roomCount: 2,
    children: [{ age: 2, hasBed: false }],
  });
});

test.each([
  ['a paid advance stays', {}, 5_400_00],
  ['an unpaid advance is 20% of the new total', HOLD, 6_300_00],
  [
    'an unpaid agreed advance stays',
    { ...HOLD, agreedAdvancePaise: 2_700_00, advancePaise: 2_700_00 },
    2_700_00,
  ],
  [
    'an unpaid whole total follows the total',
    { ...HOLD, advancePaise: 27_000_00 },
    31_500_00,
  ],
  [
    'an advance with a waived remainder stays paid',
    { advancePaise: 27_000_00, paidPaise: 26_999_60, duePaise: 0 },
    26_999_60,
  ],
])('after a charge, %s', (_title, booking, advancePaise) => {
  expect(
    planChange(buildSource({ booking }), { adjustments: [EXTRA_NIGHT] })
      .advancePaise,
  ).toBe(advancePaise);
});

test.each([
  [
    'paid-up booking is due today',
    { paidPaise: 27_000_00, duePaise: 0 },
    '2027-07-22',
  ],
  ['booking that is overdue keeps its due date', {}, '2027-07-13'],
])('a late charge on a %s', (_title, booking, balanceDueDate) => {
  const source = buildSource({ booking, today: '2027-07-22' });

  expect(
    planChange(source, { adjustments: [EXTRA_NIGHT] }).balanceDueDate,
  ).toBe(balanceDueDate);
});

test('a trip that has started can be credited in full', () => {
  const source = buildSource({ booking: { status: 'on_trip' } });

  expect(
    planChange(source, { adjustments: [buildCredit(27_000_00)] }),
  ).toMatchObject({
    totalPaise: 0,
    advancePaise: 0,
    refundPaise: 5_400_00,
  });
});

test.each([
  [
    'advance_paid',
    buildCredit(27_000_00),
    'This would leave a total of ₹0. To return everything, cancel the booking.',
  ],
  [
    'on_trip',
    buildCredit(27_001_00),
    'This takes off more than the total of ₹27,000.',
  ],
  [
    'on_trip',
    { ...EXTRA_NIGHT, amountPaise: 1_00_00_000_00 },
    "A booking's total can be ₹1,00,00,000 at most.",
  ],
])('%s with %o is rejected', (status, adjustment, message) => {
  expect(() =>
    planChange(buildSource({ booking: { status } }), {
      adjustments: [adjustment],
    }),
  ).toThrow(message);
});

test('too few rooms are rejected', () => {
  expect(() =>
    planChange(buildSource(), { travellers: 4, roomCount: 1 }),
  ).toThrow('this party needs 2 rooms or more');
});
