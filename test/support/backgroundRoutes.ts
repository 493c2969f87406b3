import { buildOperator, buildPage } from './builders';
import { buildPackagePage } from './catalogueBuilders';
import { buildChangeOptions } from './changeBuilders';
import { buildReviewSummary } from './communityBuilders';
import { buildBookingMargin } from './daySheetBuilders';
import { buildBookingCounts, buildTodaySummary } from './operationsBuilders';
import { buildRewards } from './paymentBuilders';
import { buildChecklist } from './tripBuilders';
import { buildTripReservations } from './reservationBuilders';

const EMPTY_PAGE = buildPage([]);

/**
 * Empty answers to what the app requests beside the screen under test: the first tab,
 * the badges, the offline set, and the notices of a booking.
 */
export const BACKGROUND_ROUTES = {
  'GET /advisories': EMPTY_PAGE,
  'GET /bookings': EMPTY_PAGE,
  'GET /bookings/{id}/advisories': {
    advisories: [],
    needsClosureChoice: false,
  },
  'GET /bookings/{id}/checklist': buildChecklist({
    items: [],
    completedCount: 0,
  }),
  'GET /bookings/{id}/change-options': buildChangeOptions(),
  'GET /categories': EMPTY_PAGE,
  'GET /chat': { unreadCount: 0, lastSequenceNumber: 0 },
  'GET /checklists': EMPTY_PAGE,
  'GET /destinations': EMPTY_PAGE,
  'GET /me/quotations': EMPTY_PAGE,
  'GET /me/rewards': buildRewards(),
  'GET /me/wallet-entries': EMPTY_PAGE,
  'GET /me/wishlist': EMPTY_PAGE,
  'GET /operator': buildOperator(),
  'GET /packages': buildPackagePage([]),
  'GET /packages/{id}/review-summary': buildReviewSummary({
    ratingAvg: 0,
    ratingCount: 0,
    distribution: [],
  }),
  'GET /reels': EMPTY_PAGE,
  'GET /vouchers': EMPTY_PAGE,
  'GET /waitlist': EMPTY_PAGE,
  'GET /weather': buildPage([], { credit: null }),
  'PUT /me/push-token': null,

  'GET /staff/advisories': EMPTY_PAGE,
  'GET /staff/booking-counts': buildBookingCounts(),
  'GET /staff/bookings/{id}/activity': {
    items: [],
    voidablePayments: [],
    undo: null,
  },
  'GET /staff/bookings/{id}/reservations': buildTripReservations(),
  'GET /staff/bookings/{id}/margin': buildBookingMargin(),
  'GET /staff/chats': buildPage([], { unansweredCount: 0 }),
  'GET /staff/day-sheet': ({ query }) => ({ date: query.date, parties: [] }),
  'GET /staff/deletion-requests': EMPTY_PAGE,
  'GET /staff/departures/{id}/readiness': EMPTY_PAGE,
  'GET /staff/enquiry-counts': { newCount: 0, dueCount: 0 },
  'GET /staff/departures/{id}/reservations': buildTripReservations({
    bookingId: null,
  }),
  'GET /staff/erasures': { erasedUserIds: [], lastErasedAt: null },
  'GET /staff/packages/{id}/outdated-bookings': { bookingCount: 0 },
  'GET /staff/quotations': EMPTY_PAGE,
  'GET /staff/reviews': buildPage([], { reportedCount: 0 }),
  'GET /staff/schedule': EMPTY_PAGE,
  'GET /staff/today': buildTodaySummary(),
};
