import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { setUpDeparture } from '../support/builders.ts';
import {
  addReview,
  fetchReviews,
  fetchReviewSummary,
  REVIEW_TEXT,
  setUpCompletedBooking,
  setUpReview,
} from '../support/reviews.ts';
import { startTestServer } from '../support/testServer.ts';

test('a guest sees a first name, an initial and the trip month, and no identifier of the author', async () => {
  const { server, review } = await setUpReview();

  const reviews = await fetchReviews(server.guest, review);

  expect(reviews).toEqual([
    {
      id: review.id,
      packageId: review.packageId,
      authorName: 'Aarav S.',
      tripMonth: '2027-07',
      rating: 5,
      text: REVIEW_TEXT,
      status: 'visible',
      replyText: null,
      repliedAt: null,
      helpfulCount: 0,
      isMine: false,
      isMarkedHelpful: false,
      isReportedByMe: false,
      createdAt: '2027-03-01T04:30:00.000Z',
    },
  ]);
});

test('the summary has the average and a count for every rating', async () => {
  const fixture = await setUpReview();
  await addReview(fixture, 'a@example.com', 5);
  await addReview(fixture, 'b@example.com', 3);

  const summary = await fetchReviewSummary(
    fixture.server.guest,
    fixture.review,
  );

  expect(summary).toEqual({
    ratingAvg: 4.33,
    ratingCount: 3,
    distribution: [
      { rating: 5, count: 2 },
      { rating: 4, count: 0 },
      { rating: 3, count: 1 },
      { rating: 2, count: 0 },
      { rating: 1, count: 0 },
    ],
    reviewableBookingId: null,
  });
});

test("the summary names the user's booking that awaits a review", async () => {
  const { traveller, booking } = await setUpCompletedBooking();

  const summary = await fetchReviewSummary(traveller, booking);

  expect(summary.reviewableBookingId).toBe(booking.id);
});

test('the summary does not offer a reviewed booking', async () => {
  const { traveller, booking } = await setUpReview();

  const summary = await fetchReviewSummary(traveller, booking);

  expect(summary.reviewableBookingId).toBeNull();
});

test('an unknown package has no summary', async () => {
  const { guest } = await startTestServer();

  const response = await guest.get(`/packages/${randomUUID()}/review-summary`);

  expect(response.status).toBe(404);
});

test.each(['/packages/:id/reviews', '/staff/reviews'])(
  'the second page of %s has the oldest of 21 reviews',
  async (route) => {
    const fixture = await setUpDeparture({ seatsTotal: 42 });
    const oldestReview = await addReview(fixture, 'first@example.com');
    await fixture.server.advanceClock(60);
    await Promise.all(
      range(20).map((index) => addReview(fixture, `user${index}@example.com`)),
    );
    const staff = await fixture.server.signInStaff();
    const path = route.replace(':id', oldestReview.packageId);
    const { nextCursor } = await readBody(staff.get(path));

    const page = await readBody(staff.get(`${path}?cursor=${nextCursor}`));

    expect(page).toMatchObject({
      items: [{ id: oldestReview.id }],
      nextCursor: null,
    });
  },
);
