import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceSelection } from '../../src/modules/bookings/creation/priceSelection.ts';
import {
  applyAgreedTotal,
  calculateListTotal,
} from '../../src/shared/calculateBookingLines.ts';
import { sumAmounts } from '../../src/shared/rupees.ts';
import { findSelectionErrors } from '../../src/modules/bookings/creation/findSelectionErrors.ts';

const rupees = fc
  .integer({ min: 100, max: 10_00_000 })
  .map((amount) => amount * 100);
const decemberDates = fc
  .integer({ min: 10, max: 31 })
  .map((day) => `2027-12-${day}`);

const tiers = fc.record({
  id: fc.constant('tier'),
  pricePerPersonPaise: rupees,
  partyPrices: fc.array(
    fc.record({
      minGuestCount: fc.integer({ min: 3, max: 10 }),
      pricePerPersonPaise: rupees,
    }),
    { maxLength: 3 },
  ),
  extraBedPaise: fc.option(rupees),
  childWithoutBedPaise: fc.option(rupees),
  singleSupplementPaise: fc.option(rupees),
});

const rateCards = fc.record({
  days: fc.integer({ min: 1, max: 30 }),
  tiers: fc.tuple(tiers),
  addOns: fc.tuple(
    fc.record({
      id: fc.constant('gondola'),
      unit: fc.constantFrom('person', 'party'),
      pricePaise: rupees,
    }),
  ),
  seasons: fc.array(
    fc.record({
      startDate: decemberDates,
      endDate: fc.constant('2028-01-02'),
      surchargePercent: fc.integer({ min: 1, max: 200 }),
    }),
    { maxLength: 1 },
  ),
  freeUnderAge: fc.option(fc.nat(12)),
  discountPercent: fc.option(fc.integer({ min: 1, max: 90 })),
});

const requests = fc.record({
  startDate: decemberDates,
  travellers: fc.integer({ min: 1, max: 12 }),
  children: fc.array(fc.record({ age: fc.nat(11), hasBed: fc.boolean() }), {
    maxLength: 4,
  }),
  roomCount: fc.option(fc.integer({ min: 1, max: 6 }), {
    nil: undefined,
    freq: 2,
  }),
  addOns: fc.array(
    fc.record({
      addOnId: fc.constant('gondola'),
      quantity: fc.integer({ min: 1, max: 3 }),
    }),
    { maxLength: 1 },
  ),
});

const pricedRequests = fc
  .record({ rateCard: rateCards, request: requests })
  .filter(
    ({ rateCard, request }) =>
      Object.keys(findSelectionErrors(rateCard, request)).length === 0,
  )
  .map(({ rateCard, request }) => ({
    rateCard,
    request,
    ...priceSelection({ rateCard }, request),
  }));

function assertForAllPrices(check) {
  fc.assert(fc.property(pricedRequests, rupees, check), { numRuns: 1000 });
}

test('every line is a whole quantity of a whole number of rupees', () => {
  assertForAllPrices(({ lines }) => {
    const fractionalLines = lines.filter(
      ({ quantity, unitPricePaise, amountPaise }) =>
        !Number.isInteger(quantity) ||
        unitPricePaise % 100 !== 0 ||
        amountPaise !== quantity * unitPricePaise,
    );

    expect(fractionalLines).toEqual([]);
  });
});

test('every traveller is on exactly one line', () => {
  const travellerKinds = [
    'adult',
    'extra_bed',
    'child_without_bed',
    'free_child',
  ];

  assertForAllPrices(({ lines, request }) => {
    const quantities = lines
      .filter(({ kind }) => travellerKinds.includes(kind))
      .map(({ quantity }) => quantity);

    expect(sum(quantities)).toBe(request.travellers);
  });
});

test('the total is positive', () => {
  assertForAllPrices(({ lines }) => {
    expect(sumAmounts(lines)).toBeGreaterThan(0);
  });
});

test('the lines of an agreed total sum to it', () => {
  assertForAllPrices(({ lines }, agreedTotalPaise) => {
    expect(sumAmounts(applyAgreedTotal(lines, agreedTotalPaise))).toBe(
      agreedTotalPaise,
    );
  });
});

test('the stored selection gives the same lines again', () => {
  assertForAllPrices(
    ({ rateCard, request, lines, tierId, roomCount, children, addOns }) => {
      const repriced = priceSelection(
        { rateCard },
        { ...request, tierId, roomCount, children, addOns },
      );

      expect(repriced.lines).toEqual(lines);
    },
  );
});

test('the lines without a deal, season or add-on sum to the list total', () => {
  assertForAllPrices(({ rateCard, request, lines }) => {
    const stayLines = lines.filter(
      ({ kind }) => !['deal', 'season', 'add_on'].includes(kind),
    );

    expect(sumAmounts(stayLines)).toBe(calculateListTotal(rateCard, request));
  });
});
