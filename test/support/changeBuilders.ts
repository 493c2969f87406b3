import { buildTier } from './builders';

export const GONDOLA = {
  id: 'add-on-1',
  name: 'Gondola',
  unit: 'person',
  pricePaise: 1_500_00,
  tierPricesPaise: null,
  image: null,
};

/** The options of `buildBooking()`. */
export function buildChangeOptions(overrides = {}) {
  const tier = buildTier();
  return {
    version: 'version-1',
    party: ['Aarav Sharma', 'Meera Sharma'].map((name, index) => ({
      id: `traveller-${index + 1}`,
      name,
      age: null,
      hasBed: true,
      isChild: false,
    })),
    selection: {
      travellers: 2,
      tierId: tier.id,
      roomCount: 1,
      children: [],
      addOns: [],
    },
    tiers: [tier],
    addOns: [],
    withdrawnIds: [],
    freeUnderAge: null,
    discountPercent: null,
    minAge: null,
    maxAge: null,
    startDate: '2027-04-10',
    endDate: '2027-04-13',
    itinerary: [
      { day: 1, title: 'Houseboat on Dal Lake', text: 'A shikara ride.' },
    ],
    ...overrides,
  };
}

export function buildChangePreview(overrides = {}) {
  return {
    previousTotalPaise: 25_998_00,
    lines: [],
    totalPaise: 25_998_00,
    paidPaise: 5_200_00,
    duePaise: 20_798_00,
    refundPaise: 0,
    feePercent: 0,
    feePaise: 0,
    ...overrides,
  };
}
