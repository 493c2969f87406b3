import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { moveTestBooking, setUpPaidBooking } from '../support/builders.ts';
import { raceOnRow } from '../support/races.ts';
import {
  addReview,
  fetchRating,
  postReview,
  setUpCompletedBooking,
  setUpReview,
} from '../support/reviews.ts';

test.each([
  [['confirmed'], false],
  [['confirmed', 'on_trip', 'completed'], true],
])('after the statuses %j, canReview is %s', async (statuses, canReview) => {
  const { server, traveller, booking } = await setUpPaidBooking();

  await moveTestBooking(server, booking, statuses);

  expect(
    await readBody(traveller.get(`/bookings/${booking.id}/review`)),
  ).toEqual({ canReview, review: null });
});

test('a reviewed booking returns its review', async () => {
  const { traveller, booking } = await setUpReview();

  const state = await readBody(traveller.get(`/bookings/${booking.id}/review`));

  expect(state).toMatchObject({
    canReview: false,
    review: { rating: 5, status: 'visible', isMine: true },
  });
});

test("a traveller cannot read the review state of another's booking", async () => {
  const { reader, booking } = await setUpReview();

  const response = await reader.get(`/bookings/${booking.id}/review`);

  expect(response.status).toBe(404);
});

test('a booking that is not completed cannot be reviewed', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const response = await postReview(traveller, booking);

  expect(response.body.code).toBe('trip_not_completed');
});

test("not even staff can review another's booking", async () => {
  const { server, booking } = await setUpCompletedBooking();

  const response = await postReview(await server.signInStaff(), booking);

  expect(response.status).toBe(404);
});

test('of two concurrent reviews of one booking, one counts', async () => {
  const { server, traveller, booking } = await setUpCompletedBooking();

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => postReview(traveller, booking),
      () => postReview(traveller, booking),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
  expect(await fetchRating(server, booking)).toEqual({
    ratingAvg: 5,
    ratingCount: 1,
  });
});

test('a review that loses a race with a status undo is rejected', async () => {
  const { server, traveller, booking } = await setUpCompletedBooking();
  const staff = await server.signInStaff();
  const undo = { expectedStatus: 'completed', reason: 'Wrong booking' };

  const [, response] = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => staff.post(`/staff/bookings/${booking.id}/stage/undo`, undo),
      () => postReview(traveller, booking),
    ],
  );

  expect(response.body.code).toBe('trip_not_completed');
});

test('concurrent reviews of one package all count', async () => {
  const fixture = await setUpReview();

  await Promise.all([
    addReview(fixture, 'a@example.com', 4),
    addReview(fixture, 'b@example.com', 3),
    addReview(fixture, 'c@example.com', 1),
  ]);

  expect(await fetchRating(fixture.server, fixture.review)).toEqual({
    ratingAvg: 3.25,
    ratingCount: 4,
  });
});

test.each([0, 6, 4.5, '5'])('the rating %j is rejected', async (rating) => {
  const { traveller, booking } = await setUpCompletedBooking();

  const response = await postReview(traveller, booking, { rating });

  expect(response.body.fieldErrors).toEqual({ rating: 'Choose 1 to 5 stars.' });
});

test.each([
  [9, 400],
  [10, 201],
  [1000, 201],
  [1001, 400],
])(
  'text of %i code points after trimming gives status %i',
  async (length, expectedStatus) => {
    const { traveller, booking } = await setUpCompletedBooking();

    const response = await postReview(traveller, booking, {
      text: `  ${'🌷'.repeat(length)}\n`,
    });

    expect(response.status).toBe(expectedStatus);
  },
);
