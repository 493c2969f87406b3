import { pickSchemaProperties } from './apiContract';
import { buildUser } from './builders';

/** A message from staff that the traveller has read. */
export function buildChatMessage(sequenceNumber: number, overrides = {}) {
  return {
    id: `message-${sequenceNumber}`,
    userId: 'user-1',
    sequenceNumber,
    requestId: `request-${sequenceNumber}`,
    senderRole: 'staff',
    text: `Message ${sequenceNumber}`,
    booking: null,
    sentAt: '2027-03-01T04:14:00Z',
    readAt: '2027-03-01T04:15:00Z',
    ...overrides,
  };
}

export function buildChatThread(overrides = {}) {
  return {
    unreadCount: 0,
    lastSequenceNumber: 1,
    isUnanswered: true,
    traveller: pickSchemaProperties('Contact', buildUser()),
    bookings: [],
    ...overrides,
  };
}

export function buildInboxEntry(overrides = {}) {
  return {
    id: 'user-1',
    userId: 'user-1',
    travellerName: 'Aarav Sharma',
    isUnanswered: true,
    unreadCount: 2,
    lastText: 'Is the gondola open?',
    lastSenderRole: 'traveller',
    lastSentAt: '2027-03-01T04:14:00Z',
    ...overrides,
  };
}

export function buildReview(overrides = {}) {
  return {
    id: 'review-1',
    packageId: 'package-1',
    authorName: 'Sana Q.',
    tripMonth: '2026-12',
    rating: 4,
    text: 'The houseboat was warm and quiet.',
    status: 'visible',
    replyText: null,
    repliedAt: null,
    helpfulCount: 2,
    isMine: false,
    isMarkedHelpful: false,
    isReportedByMe: false,
    createdAt: '2026-12-20T04:30:00Z',
    ...overrides,
  };
}

export function buildOwnReview(overrides = {}) {
  return buildReview({
    bookingId: 'booking-1',
    userId: 'user-1',
    ...overrides,
  });
}

export function buildStaffReview(overrides = {}) {
  return buildOwnReview({
    userId: 'user-2',
    authorFullName: 'Sana Qureshi',
    packageTitle: 'Dal Lake Romance',
    bookingCode: 'PM-7K4Q2X',
    openReportCount: 0,
    openReportReasons: [],
    ...overrides,
  });
}

export function buildReviewSummary(overrides = {}) {
  return {
    ratingAvg: 4.75,
    ratingCount: 4,
    distribution: [
      { rating: 5, count: 3 },
      { rating: 4, count: 1 },
      { rating: 3, count: 0 },
      { rating: 2, count: 0 },
      { rating: 1, count: 0 },
    ],
    reviewableBookingId: null,
    ...overrides,
  };
}
