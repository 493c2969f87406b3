import { buildBookingRequest, createTestDeparture } from './builders.ts';
import { setUpPackage } from './catalogueBuilders.ts';
import { readBody } from './serverClient.ts';
import type { TestUser } from './testServer.ts';

export const DELUXE = {
  name: 'Deluxe',
  pricePerPersonPaise: 13_500_00,
  partyPrices: [
    { minGuestCount: 4, pricePerPersonPaise: 11_500_00 },
    { minGuestCount: 6, pricePerPersonPaise: 10_500_00 },
  ],
  extraBedPaise: 6_000_00,
  childWithoutBedPaise: 3_000_00,
  singleSupplementPaise: 9_000_00,
};
export const PREMIUM = { name: 'Premium', pricePerPersonPaise: 15_250_00 };
export const LUXURY = { name: 'Luxury', pricePerPersonPaise: 20_500_00 };

export const GONDOLA = {
  name: 'Gondola',
  unit: 'person',
  pricePaise: 2_250_00,
  tierPricesPaise: [2_250_00, 2_250_00, 2_500_00],
};
export const LOCAL_CAB = {
  name: 'Local cab',
  unit: 'party',
  pricePaise: 3_500_00,
};

/** The overrides of `buildPackageInput` for the standard rate card example. */
export function buildRateCardFields(overrides = {}) {
  return {
    title: 'Winter in Kashmir',
    days: 6,
    pricePerPersonPaise: undefined,
    tiers: [DELUXE, PREMIUM, LUXURY],
    addOns: [GONDOLA, LOCAL_CAB],
    freeUnderAge: 5,
    ...overrides,
  };
}

export function createTestHotel(staff: TestUser, overrides = {}) {
  return readBody(
    staff.post('/staff/hotels', {
      name: 'Chinar Court',
      location: 'Srinagar',
      phone: '0194 245 0000',
      ...overrides,
    }),
  );
}

export function buildDestinationInput(overrides = {}) {
  return {
    name: 'Katra',
    alternativeNames: ['Katara', 'कटरा'],
    highlights: ['Vaishno Devi'],
    lat: 32.99,
    lon: 74.93,
    altitudeMetres: 875,
    bestSeason: 'Good all year',
    ...overrides,
  };
}

export function createTestDestination(staff: TestUser, overrides = {}) {
  return readBody(
    staff.post('/staff/destinations', buildDestinationInput(overrides)),
  );
}

export function buildSeasonInput(travelPackage, overrides = {}) {
  return {
    name: 'New Year',
    startDate: '2027-12-24',
    endDate: '2028-01-02',
    surchargePercent: 25,
    packageIds: [travelPackage.id],
    ...overrides,
  };
}

export function createTestSeason(
  staff: TestUser,
  travelPackage,
  overrides = {},
) {
  return readBody(
    staff.post('/staff/seasons', buildSeasonInput(travelPackage, overrides)),
  );
}

/** Starts a server with the standard rate card, one departure and a traveller. */
export async function setUpRateCard(
  packageOverrides = {},
  departureOverrides = {},
) {
  const fixture = await setUpPackage(buildRateCardFields(packageOverrides));
  const { server, staff, travelPackage } = fixture;
  const departure = await createTestDeparture(server, {
    packageId: travelPackage.id,
    ...departureOverrides,
  });
  const traveller = await server.signIn();
  const [deluxe, premium, luxury] = travelPackage.tiers;
  const [gondola, localCab] = travelPackage.addOns;
  return {
    ...fixture,
    ...{ departure, traveller, deluxe, premium, luxury, gondola, localCab },
    editPackage: (changes) =>
      staff.patch(`/staff/packages/${travelPackage.id}`, changes),
    postBooking: (overrides = {}) =>
      traveller.post('/bookings', buildBookingRequest(departure, overrides)),
  };
}

/** The same, with three nights of the first tier at one hotel. */
export async function setUpStay() {
  const fixture = await setUpRateCard();
  const hotel = await createTestHotel(fixture.staff);
  const setStays = (stays) =>
    fixture.editPackage({ tiers: [{ ...DELUXE, stays }, PREMIUM, LUXURY] });
  await readBody(setStays([{ hotelId: hotel.id, nightCount: 3 }]));
  return { ...fixture, hotel, setStays };
}

export const FAMILY_SELECTION = {
  travellers: 4,
  children: [
    { age: 4, hasBed: false },
    { age: 9, hasBed: true },
  ],
};

export function requestSelectionQuote(
  client,
  departure,
  { children = [], addOns = [], ...request },
  path = '/quotes',
) {
  return client.get(path).query({
    departureId: departure.id,
    travellers: 2,
    children: JSON.stringify(children),
    addOns: JSON.stringify(addOns),
    ...request,
  });
}
