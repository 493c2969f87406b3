import { buildLine } from '../../server/src/shared/bookingLines';
import { buildStatement } from '../../server/src/shared/buildStatement';

// The defaults are the standard example: 2 × ₹12,999 = ₹25,998, of which ₹5,200 is
// the advance. Tests run at 10:00 on 1 March 2027, India time.

export function buildPage(items, overrides = {}) {
  return { items, nextCursor: null, ...overrides };
}

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    name: 'Aarav Sharma',
    phone: null,
    email: 'aarav.sharma@example.com',
    role: 'traveller',
    isManager: false,
    referralCode: 'K7M4QX2R',
    referredBy: null,
    theme: 'system',
    locale: 'en',
    notificationsEnabled: true,
    walletPaise: 0,
    streakCount: 0,
    lastCheckinDate: null,
    deletedRequestedAt: null,
    ...overrides,
  };
}

export function buildStaffUser(overrides = {}) {
  return buildUser({
    id: 'staff-1',
    name: 'Bilal Dar',
    email: 'staff@example.com',
    role: 'staff',
    isManager: true,
    ...overrides,
  });
}

export function buildOperator(overrides = {}) {
  return {
    name: 'Pamposh',
    helplinePhone: '+919876543200',
    whatsappPhone: '+919876543200',
    email: null,
    address: null,
    gstin: null,
    gstRatePercent: 5,
    tourismRegistrationNumber: null,
    aboutText: null,
    refundPolicy: [
      { minDaysBefore: 30, feePct: 0 },
      { minDaysBefore: 0, feePct: 100 },
    ],
    ...overrides,
  };
}

export function buildDeparture(overrides = {}) {
  return {
    id: 'departure-1',
    packageId: 'package-1',
    startDate: '2027-04-10',
    endDate: '2027-04-13',
    seatsTotal: 10,
    seatsBooked: 0,
    seatsLeft: 10,
    fixedGroup: false,
    active: true,
    advancePerPersonPaise: 2_600_00,
    freeCancellationUntil: '2027-03-11',
    ...overrides,
  };
}

export function buildTier(overrides = {}) {
  return {
    id: 'tier-1',
    name: 'Standard',
    pricePerPersonPaise: 12_999_00,
    partyPrices: [],
    extraBedPaise: null,
    childWithoutBedPaise: null,
    singleSupplementPaise: null,
    stays: [],
    ...overrides,
  };
}

export function buildTravelPackage(overrides = {}) {
  return {
    id: 'package-1',
    title: 'Dal Lake Romance',
    summary: 'Four unhurried days for two.',
    category: 'honeymoon',
    days: 4,
    pricePerPersonPaise: 12_999_00,
    deal: null,
    cover: null,
    destinationIds: ['srinagar', 'dal-lake'],
    destinationNames: ['Srinagar', 'Dal Lake'],
    seatsLeft: 10,
    nextDepartureDate: '2027-04-10',
    availability: null,
    firstOpenDate: null,
    ratingAvg: 0,
    ratingCount: 0,
    featured: false,
    active: true,
    itinerary: [
      {
        day: 1,
        title: 'Houseboat on Dal Lake',
        text: 'A shikara ride at sunset.',
        picture: null,
      },
    ],
    inclusions: ['Houseboat'],
    exclusions: ['Flights'],
    images: [],
    pictures: [],
    highestAltitudeMetres: 1585,
    minAge: null,
    maxAge: null,
    checklist: [],
    meals: null,
    transport: null,
    tiers: [buildTier()],
    addOns: [],
    seasons: [],
    freeUnderAge: null,
    refundPolicy: buildOperator().refundPolicy,
    departures: [buildDeparture()],
    shareUrl: 'https://pamposh.test/trips/package-1',
    ...overrides,
  };
}

export function buildMethodOffers(overrides = {}) {
  return {
    amountPaise: 5_200_00,
    upiCashbackPaise: 104_00,
    upiUnavailableReason: null,
    emiPlans: [
      { months: 3, monthlyPaise: 1_733_34 },
      { months: 6, monthlyPaise: 866_67 },
      { months: 9, monthlyPaise: 577_78 },
    ],
    emiUnavailableReason: null,
    ...overrides,
  };
}

const standardAmounts = {
  lines: [buildLine('adult', 'Traveller', 12_999_00, 2)],
  travellers: 2,
  tierId: 'tier-1',
  tierName: null,
  roomCount: 1,
  children: [],
  addOns: [],
  pricePerPersonPaise: 12_999_00,
  discountPaise: 0,
  totalPaise: 25_998_00,
  advancePaise: 5_200_00,
  balanceDueDate: '2027-04-03',
  refundWindows: [
    {
      lastDate: '2027-03-11',
      feePct: 0,
      feePaise: 0,
      refundOfAdvancePaise: 5_200_00,
      refundOfTotalPaise: 25_998_00,
    },
    {
      lastDate: null,
      feePct: 100,
      feePaise: 25_998_00,
      refundOfAdvancePaise: 0,
      refundOfTotalPaise: 0,
    },
  ],
};

export function buildQuote(overrides = {}) {
  return {
    ...standardAmounts,
    hasWithdrawnChoice: false,
    balancePaise: 20_798_00,
    seatsLeft: 10,
    offers: buildMethodOffers(),
    ...overrides,
  };
}

export function buildPayment({ status = 'succeeded', ...overrides } = {}) {
  return {
    id: 'payment-1',
    bookingId: 'booking-1',
    purpose: 'advance',
    payerName: 'Aarav Sharma',
    amountPaise: 5_200_00,
    walletDebitPaise: 0,
    method: 'upi',
    settledMethod: 'upi',
    emiMonths: null,
    providerRef: 'order_1',
    status,
    createdAt: '2027-03-01T04:28:00Z',
    succeededAt: status === 'succeeded' ? '2027-03-01T04:28:00Z' : null,
    ...overrides,
  };
}

const heldStatusChange = {
  status: 'pending_payment',
  at: '2027-03-01T04:25:00Z',
};

/** A booking whose advance is paid. */
export function buildBooking(overrides = {}) {
  const booking = {
    ...standardAmounts,
    id: 'booking-1',
    code: 'PM-7K4Q2X',
    userId: 'user-1',
    departureId: 'departure-1',
    packageId: 'package-1',
    packageTitle: 'Dal Lake Romance',
    cover: null,
    startDate: '2027-04-10',
    endDate: '2027-04-13',
    travellerNames: ['Aarav Sharma', 'Meera Sharma'],
    travellerAges: null,
    stays: [],
    leadPhone: '+919876543210',
    paidPaise: 5_200_00,
    duePaise: 20_798_00,
    status: 'advance_paid',
    stageHistory: [
      heldStatusChange,
      { status: 'advance_paid', at: '2027-03-01T04:28:00Z' },
    ],
    holdExpiresAt: null,
    isAwaitingClosureChoice: false,
    hasSplit: false,
    overdueDays: null,
    nextStage: 'confirmed',
    source: 'app',
    createdAt: '2027-03-01T04:25:00Z',
    payments: [buildPayment()],
    refunds: [],
    ...overrides,
  };
  const entries = booking.payments
    .filter(({ status }) => status === 'succeeded')
    .map(({ id, settledMethod, amountPaise }, index) => ({
      id: index,
      kind: 'payment',
      channel: settledMethod,
      amountPaise,
      movedOn: '2027-03-01',
      paymentId: id,
    }));
  return {
    hasOpenBalance: booking.duePaise > 0 && booking.holdExpiresAt === null,
    statement: buildStatement({ ...booking, entries }),
    ...booking,
  };
}

/** An unpaid booking with ten minutes left on its hold. */
export function buildHold(overrides = {}) {
  return buildBooking({
    status: 'pending_payment',
    paidPaise: 0,
    duePaise: 25_998_00,
    holdExpiresAt: '2027-03-01T04:40:00Z',
    nextStage: null,
    stageHistory: [heldStatusChange],
    payments: [],
    ...overrides,
  });
}
