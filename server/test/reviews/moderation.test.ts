import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import {
  addReview,
  fetchRating,
  fetchReviews,
  postReview,
  setUpReview,
} from '../support/reviews.ts';

function moderateReview(staff, review, action: string) {
  return readBody(
    staff.post(`/staff/reviews/${review.id}/moderation`, { action }),
  );
}

function replyToReview(staff, review, text: string) {
  return readBody(staff.put(`/staff/reviews/${review.id}/reply`, { text }));
}

test('a reported review comes before a newer one', async () => {
  const fixture = await setUpReview();
  const { server, reader, staff, review } = fixture;
  await server.advanceClock(60);
  const newerReview = await addReview(fixture, 'a@example.com');

  await reader.post(`/reviews/${review.id}/reports`, { reason: 'spam' });

  expect(await readBody(staff.get('/staff/reviews'))).toMatchObject({
    reportedCount: 1,
    items: [
      { id: review.id, authorFullName: 'Aarav Sharma' },
      { id: newerReview.id },
    ],
  });
});

test('a hidden review leaves the list and the average', async () => {
  const fixture = await setUpReview();
  const { server, staff, review } = fixture;
  await addReview(fixture, 'a@example.com', 2);

  await moderateReview(staff, review, 'hide');

  expect(await fetchReviews(server.guest, review)).toMatchObject([
    { rating: 2 },
  ]);
  expect(await fetchRating(server, review)).toEqual({
    ratingAvg: 2,
    ratingCount: 1,
  });
});

test('two concurrent hides subtract the rating once', async () => {
  const fixture = await setUpReview();
  const { server, staff, review } = fixture;
  await addReview(fixture, 'a@example.com', 2);

  await raceOnRow(server, { table: 'reviews', id: review.id }, [
    () => moderateReview(staff, review, 'hide'),
    () => moderateReview(staff, review, 'hide'),
  ]);

  expect(await fetchRating(server, review)).toEqual({
    ratingAvg: 2,
    ratingCount: 1,
  });
});

test('a restored review counts again', async () => {
  const { server, staff, review } = await setUpReview();
  await moderateReview(staff, review, 'hide');

  await moderateReview(staff, review, 'restore');

  expect(await fetchRating(server, review)).toEqual({
    ratingAvg: 5,
    ratingCount: 1,
  });
});

test("a hidden review is still the booking's one review", async () => {
  const { traveller, staff, booking, review } = await setUpReview();
  await moderateReview(staff, review, 'hide');

  const response = await postReview(traveller, booking);

  expect(response.body.code).toBe('already_reviewed');
});

test.each([
  ['hide', 'hidden'],
  ['dismiss_reports', 'visible'],
])(
  '%s resolves the reports and leaves the review %s',
  async (action, status) => {
    const { reader, staff, review } = await setUpReview();
    await readBody(
      reader.post(`/reviews/${review.id}/reports`, { reason: 'spam' }),
    );

    await moderateReview(staff, review, action);

    expect(await readBody(staff.get('/staff/reviews'))).toMatchObject({
      reportedCount: 0,
      items: [{ status, openReportReasons: [] }],
    });
  },
);

test('a reply is public', async () => {
  const { server, staff, review } = await setUpReview();

  await replyToReview(staff, review, 'Thank you!');

  expect(await fetchReviews(server.guest, review)).toMatchObject([
    { replyText: 'Thank you!', repliedAt: '2027-03-01T04:30:00.000Z' },
  ]);
});

test('an edited reply notifies the author once', async () => {
  const { server, traveller, staff, review } = await setUpReview();
  const listPushes = await recordPushes(server, traveller);
  await replyToReview(staff, review, 'Thank you!');

  await replyToReview(staff, review, 'Thank you, Aarav!');

  expect(await listPushes()).toMatchObject([
    { title: 'We replied to your review' },
  ]);
});

test('a reply can be removed', async () => {
  const { server, staff, review } = await setUpReview();
  await replyToReview(staff, review, 'Thank you!');

  await staff.delete(`/staff/reviews/${review.id}/reply`);

  expect(await fetchReviews(server.guest, review)).toMatchObject([
    { replyText: null, repliedAt: null },
  ]);
});
