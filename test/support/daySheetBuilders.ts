export function buildDaySheetStay(overrides = {}) {
  return {
    id: 'reservation-1',
    name: 'Chinar Court',
    phone: '+911942501234',
    status: 'confirmed',
    isOutdated: false,
    roomCount: 1,
    ...overrides,
  };
}

export function buildDaySheetDriver(overrides = {}) {
  return {
    id: 'reservation-2',
    name: 'Imran Lone',
    phone: '+919876543220',
    status: 'confirmed',
    isOutdated: false,
    vehicle: 'Ertiga',
    isShared: false,
    hasOverlap: false,
    ...overrides,
  };
}

/** A confirmed party that arrives on the tests' first day. */
export function buildDaySheetParty(overrides = {}) {
  return {
    id: 'booking-1',
    code: 'PM-7K4Q2X',
    departureId: 'departure-1',
    packageTitle: 'Dal Lake Romance',
    startDate: '2027-03-01',
    endDate: '2027-03-04',
    status: 'confirmed',
    nextStage: 'on_trip',
    travellers: 4,
    travellerNames: ['Rohit Verma'],
    leadPhone: '+919876543210',
    duePaise: 31_500_00,
    phase: 'arriving',
    dayNumber: 1,
    dayCount: 4,
    dayTitle: 'Airport to Srinagar',
    arrivalTime: '11:05',
    flightNumber: '6E 2134',
    pickupLocation: null,
    stays: [buildDaySheetStay()],
    drivers: [buildDaySheetDriver()],
    flags: [],
    ...overrides,
  };
}

export function buildMarginSummary(overrides = {}) {
  return {
    id: 'booking-1',
    code: 'PM-7K4Q2X',
    packageTitle: 'Dal Lake Romance',
    startDate: '2027-03-10',
    status: 'confirmed',
    travellers: 2,
    travellerNames: ['Aarav Sharma', 'Meera Sharma'],
    revenuePaise: 25_714_29,
    costPaise: 0,
    marginPaise: 25_714_29,
    hasMissingCosts: true,
    ...overrides,
  };
}

export function buildBookingMargin(overrides = {}) {
  return buildMarginSummary({
    chargedPaise: 27_000_00,
    gstRatePercent: 5,
    costLines: [],
    sharedCostPaise: 0,
    ...overrides,
  });
}
