import { fetchItems, readBody } from './serverClient.ts';
import { createCompletedBooking, setUpDeparture } from './builders.ts';
import type { TestServer, TestUser } from './testServer.ts';

export const REVIEW_TEXT = 'A lovely four days on the lake.';

export function postReview(traveller: TestUser, booking, overrides = {}) {
  return traveller.post(`/bookings/${booking.id}/review`, {
    rating: 5,
    text: REVIEW_TEXT,
    ...overrides,
  });
}

/** Adds a completed booking and its review by the user of `email`. */
export async function addReview(
  { server, departure },
  email: string,
  rating = 5,
) {
  const author = await server.signIn(email);
  const booking = await createCompletedBooking(server, author, departure);
  return readBody(postReview(author, booking, { rating }));
}

export function fetchReviews(client, { packageId }) {
  return fetchItems(client, `/packages/${packageId}/reviews`);
}

export function fetchReviewSummary(client, { packageId }) {
  return readBody(client.get(`/packages/${packageId}/review-summary`));
}

export async function fetchRating(server: TestServer, { packageId }) {
  const { ratingAvg, ratingCount } = await readBody(
    server.guest.get(`/packages/${packageId}`),
  );
  return { ratingAvg, ratingCount };
}

export async function setUpCompletedBooking() {
  const fixture = await setUpDeparture();
  const { server, traveller, departure } = fixture;
  return {
    ...fixture,
    booking: await createCompletedBooking(server, traveller, departure),
  };
}

/** Starts a server with one 5-star review by `traveller`, and another user. */
export async function setUpReview() {
  const fixture = await setUpCompletedBooking();
  return {
    ...fixture,
    review: await readBody(postReview(fixture.traveller, fixture.booking)),
    reader: await fixture.server.signIn('reader@example.com'),
    staff: await fixture.server.signInStaff(),
  };
}
