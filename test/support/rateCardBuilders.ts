import { buildTier, buildTravelPackage } from './builders';

function buildStay(name: string, location: string, nightCount: number) {
  return { hotelId: `hotel-${name}`, name, location, image: null, nightCount };
}

export const DELUXE_TIER = buildTier({
  name: 'Deluxe',
  extraBedPaise: 6_000_00,
  childWithoutBedPaise: 3_000_00,
  singleSupplementPaise: 9_000_00,
  stays: [
    buildStay('Chinar Court', 'Srinagar', 2),
    buildStay('Nigeen Lotus', 'Dal Lake', 1),
  ],
});

const LUXURY_TIER = buildTier({
  id: 'tier-2',
  name: 'Luxury',
  pricePerPersonPaise: 20_500_00,
  stays: [buildStay('Zabarwan Palace', 'Srinagar', 3)],
});

export const GONDOLA = {
  id: 'add-on-1',
  name: 'Gondola',
  unit: 'person',
  pricePaise: 2_250_00,
  tierPricesPaise: [2_250_00, 2_500_00],
  image: null,
} as const;

/** Sold on any date from 10 April 2027, with two tiers, child prices and one add-on. */
export function buildAnyDatePackage(overrides = {}) {
  return buildTravelPackage({
    departures: [],
    nextDepartureDate: null,
    seatsLeft: 0,
    availability: {
      startDate: '2027-04-10',
      endDate: '2027-05-31',
      noticeDays: 2,
      maxBookingsPerDay: 5,
    },
    firstOpenDate: '2027-04-10',
    tiers: [DELUXE_TIER, LUXURY_TIER],
    addOns: [GONDOLA],
    freeUnderAge: 5,
    ...overrides,
  });
}

/** 10 April is open, 11 April full and 12 April closed. */
export function buildCalendar(overrides = {}) {
  const price = { totalPaise: 25_998_00, hasSurcharge: false };
  return {
    month: '2027-04',
    firstMonth: '2027-04',
    lastMonth: '2027-05',
    days: [
      { ...price, date: '2027-04-10', status: 'open' },
      { ...price, date: '2027-04-11', status: 'full' },
      { ...price, date: '2027-04-12', status: 'closed' },
    ],
    seasonNames: [],
    ...overrides,
  };
}
