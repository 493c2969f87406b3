import { pickSchemaProperties } from './apiContract';
import { buildDeparture } from './builders';
import { buildRefund } from './paymentBuilders';

/** `buildDeparture` without what only a package's page offers. */
export function buildPlainDeparture(overrides = {}) {
  return {
    ...pickSchemaProperties('Departure', buildDeparture()),
    ...overrides,
  };
}

export function buildEditableDeparture(overrides = {}) {
  return buildPlainDeparture({
    isOperating: true,
    hasBookings: false,
    ...overrides,
  });
}

export function buildRescheduleCandidate(overrides = {}) {
  return buildPlainDeparture({
    id: 'departure-2',
    startDate: '2027-05-01',
    endDate: '2027-05-04',
    balanceDueDate: '2027-04-24',
    isUndo: false,
    ...overrides,
  });
}

export function buildScheduledDeparture(overrides = {}) {
  return buildPlainDeparture({
    packageTitle: 'Dal Lake Romance',
    cover: null,
    minAge: null,
    maxAge: null,
    isOperating: true,
    isUnlisted: false,
    leadName: null,
    ...overrides,
  });
}

export function buildTodaySummary(overrides = {}) {
  return {
    date: '2027-03-01',
    collectedPaise: 31_198_00,
    collectedByDay: [
      { date: '2027-02-28', amountPaise: 25_998_00 },
      { date: '2027-03-01', amountPaise: 5_200_00 },
    ],
    duePaise: 20_798_00,
    overdueCount: 0,
    refundActionCount: 0,
    refundApprovalCount: 0,
    toConfirmCount: 1,
    toStartCount: 0,
    toCompleteCount: 0,
    unansweredClosureCount: 0,
    noDriverCount: 0,
    unconfirmedStayCount: 0,
    outdatedTripCount: 0,
    failingServices: [],
    unmatchedCaptures: [],
    leavingSoon: [],
    ...overrides,
  };
}

export function buildBookingCounts(overrides = {}) {
  return {
    items: [{ filter: 'all', count: 1, isCapped: false, ...overrides }],
  };
}

export function buildManifest({ bookings = [], ...overrides } = {}) {
  return {
    departure: buildScheduledDeparture(),
    bookings: bookings.map((booking) =>
      pickSchemaProperties('ManifestBooking', booking),
    ),
    travellerCount: 0,
    paidPaise: 0,
    duePaise: 0,
    ...overrides,
  };
}

export function buildRefundQueueItem(refundOverrides = {}) {
  const refund = buildRefund(refundOverrides);
  return {
    id: refund.id,
    createdAt: refund.createdAt,
    refund,
    bookingCode: 'PM-7K4Q2X',
    leadName: 'Aarav Sharma',
    packageTitle: 'Dal Lake Romance',
    startDate: '2027-04-10',
    paidPaise: 5_200_00,
    failureReason: null,
  };
}
