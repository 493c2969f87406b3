export const CHINAR_COURT = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Chinar Court',
  location: 'Srinagar',
  phone: '+911942450000',
};

export const DRIVER = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Imran Lone',
  phone: '+919876543225',
  vehicle: 'White Ertiga',
};

export const SCHEDULE = {
  startDate: '2027-04-10',
  endDate: '2027-04-13',
  roomCount: 1,
};

export function buildStay(overrides = {}) {
  return {
    id: 'reservation-1',
    bookingId: 'booking-1',
    departureId: null,
    kind: 'stay',
    hotel: CHINAR_COURT,
    driver: null,
    vehicle: null,
    ...SCHEDULE,
    status: 'confirmed',
    outdatedReasons: [],
    matchingSchedule: SCHEDULE,
    overlaps: [],
    ...overrides,
  };
}

export function buildTransport(overrides = {}) {
  const { vehicle, ...driver } = DRIVER;
  return buildStay({
    id: 'reservation-2',
    kind: 'transport',
    hotel: null,
    driver,
    vehicle,
    roomCount: null,
    ...overrides,
  });
}

export function buildParty(overrides = {}) {
  return {
    bookingId: 'booking-1',
    leadName: 'Aarav Sharma',
    leadPhone: '+919876543210',
    travellers: 2,
    children: [],
    roomCount: 1,
    arrival: null,
    pickup: null,
    hasOwnDriver: false,
    ...overrides,
  };
}

export function buildTripReservations(overrides = {}) {
  return {
    bookingId: 'booking-1',
    departureId: 'departure-1',
    title: 'Dal Lake Romance',
    ...SCHEDULE,
    isGroup: false,
    isCancelled: false,
    version: 'version-1',
    operatorName: 'Pamposh',
    meals: null,
    itinerary: [],
    parties: [buildParty()],
    reservations: [],
    proposedStays: [],
    hasSavedDrivers: true,
    freeDrivers: [],
    ...overrides,
  };
}
