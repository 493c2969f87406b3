import { buildTier, buildTravelPackage } from './builders';
import { buildEnquiryDetail } from './enquiryBuilders';

const TIERS = [
  buildTier({ id: 'tier-1', name: 'Deluxe', pricePerPersonPaise: 13_500_00 }),
  buildTier({ id: 'tier-2', name: 'Premium', pricePerPersonPaise: 15_250_00 }),
  buildTier({ id: 'tier-3', name: 'Luxury', pricePerPersonPaise: 20_500_00 }),
];

export function buildTieredPackage(overrides = {}) {
  return buildTravelPackage({
    title: 'Winter in Kashmir',
    tiers: TIERS,
    ...overrides,
  });
}

/** One option for each tier, for two adults. */
export function buildQuotationOptions(tiers = TIERS) {
  return tiers.map(({ id, name, pricePerPersonPaise }) => ({
    tierId: id,
    tierName: name,
    stays: [],
    hasOwnStays: false,
    addOns: [],
    adjustments: [],
    lines: [
      {
        kind: 'adult',
        description: 'Traveller',
        quantity: 2,
        unitPricePaise: pricePerPersonPaise,
        amountPaise: 2 * pricePerPersonPaise,
      },
    ],
    totalPaise: 2 * pricePerPersonPaise,
    advancePaise: (2 * pricePerPersonPaise) / 5,
    balanceDueDate: '2027-04-03',
  }));
}

export function buildQuotationPreview(overrides = {}) {
  return {
    startDate: '2027-04-10',
    roomCount: 1,
    validUntil: '2027-03-08',
    options: buildQuotationOptions(),
    ...overrides,
  };
}

export function buildQuotationSummary(overrides = {}) {
  return {
    id: 'quotation-1',
    url: 'https://pamposh.test/quote/token',
    status: 'open',
    title: 'Winter in Kashmir',
    cover: null,
    startDate: '2027-04-10',
    endDate: '2027-04-13',
    travellers: 2,
    optionCount: 3,
    lowestTotalPaise: 27_000_00,
    validUntil: '2027-03-08',
    ...overrides,
  };
}

export function buildQuotation(overrides = {}) {
  return {
    ...buildQuotationSummary(),
    enquiryId: 'enquiry-1',
    customerName: 'Neha Sethi',
    customerPhone: '+919811122334',
    revision: 1,
    packageId: 'package-1',
    departureId: 'departure-1',
    roomCount: 1,
    children: [],
    options: buildQuotationOptions(),
    dayCount: 4,
    itinerary: [],
    editedDays: [],
    inclusions: [],
    exclusions: [],
    hasOwnInclusions: false,
    agreedAdvancePaise: null,
    agreedDueDays: null,
    note: '',
    bookingId: null,
    bookedOptionIndex: null,
    createdAt: '2027-03-01T04:00:00Z',
    ...overrides,
  };
}

/** It names the package, the date and the party. */
export function buildQuotableEnquiry(overrides = {}) {
  return buildEnquiryDetail({
    packageId: 'package-1',
    startDate: '2027-04-10',
    travellers: 2,
    ...overrides,
  });
}
