export function buildAdvisory(overrides = {}) {
  return {
    id: 'advisory-1',
    destinationId: 'gurez-valley',
    destinationName: 'Gurez Valley',
    text: 'Snow on Razdan Pass.',
    startDate: '2027-04-09',
    endDate: '2027-04-12',
    isClosure: false,
    createdAt: '2027-03-01T04:00:00Z',
    ...overrides,
  };
}

export const EMPTY_VOUCHER_DETAILS = {
  pickup: null,
  driver: null,
  vehicle: null,
  stays: [],
  note: null,
};

export const VOUCHER_DETAILS = {
  pickup: { time: '10:30', location: 'Srinagar airport' },
  driver: { name: 'Bilal', phone: '+919876543220' },
  vehicle: 'White Innova',
  stays: [
    { name: 'Lotus Houseboat', address: 'Ghat 9', phone: '+919876543230' },
  ],
  note: null,
};

export function buildVoucher(overrides = {}) {
  return {
    ...VOUCHER_DETAILS,
    bookingId: 'booking-1',
    status: 'advance_paid',
    cover: null,
    code: 'PM-7K4Q2X',
    departureId: 'departure-1',
    packageTitle: 'Dal Lake Romance',
    startDate: '2027-04-10',
    endDate: '2027-04-13',
    travellerNames: ['Aarav Sharma', 'Meera Sharma'],
    totalPaise: 25_998_00,
    paidPaise: 5_200_00,
    duePaise: 20_798_00,
    balanceDueDate: '2027-04-03',
    itinerary: [
      { day: 1, title: 'Houseboat on Dal Lake', text: 'A shikara ride.' },
    ],
    operatorName: 'Pamposh',
    helplinePhone: '+919876543200',
    advisories: [],
    version: 'version-1',
    isAcknowledged: true,
    ...overrides,
  };
}

export function buildChecklist(overrides = {}) {
  return {
    bookingId: 'booking-1',
    packageTitle: 'Dal Lake Romance',
    startDate: '2027-04-10',
    travellers: [{ id: 'traveller-1', name: 'Aarav Sharma' }],
    items: [
      {
        text: 'Original photo ID',
        isCompleted: true,
        completedTravellerIds: ['traveller-1'],
      },
      { text: 'Postpaid SIM', isCompleted: false, completedTravellerIds: [] },
    ],
    completedCount: 1,
    ...overrides,
  };
}

export function buildWaitlistEntry(overrides = {}) {
  return {
    departureId: 'departure-1',
    travellers: 2,
    packageId: 'package-1',
    packageTitle: 'Dal Lake Romance',
    cover: null,
    startDate: '2027-04-10',
    endDate: '2027-04-13',
    seatsLeft: 0,
    isOnSale: true,
    isBookable: false,
    notifiedAt: null,
    ...overrides,
  };
}
