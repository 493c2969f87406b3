import { buildDeparture, buildRefund } from './builders';

export function buildScheduledDeparture(overrides = {}) {
  return buildDeparture({
    packageTitle: 'Dal Lake Romance',
    cover: null,
    minAge: null,
    maxAge: null,
    isOperating: true,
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

export function buildManifest(overrides = {}) {
  return {
    departure: buildScheduledDeparture(),
    bookings: [],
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
