import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { recordPushes } from '../support/push.ts';
import { fetchReviews, setUpReview } from '../support/reviews.ts';

function hideAuthor(reader, review) {
  return readBody(reader.post('/me/hidden-authors', { reviewId: review.id }));
}

test('a repeated helpful mark counts once', async () => {
  const { reader, review } = await setUpReview();
  await reader.put(`/reviews/${review.id}/helpful`);

  await readBody(reader.put(`/reviews/${review.id}/helpful`));

  expect(await fetchReviews(reader, review)).toMatchObject([
    { helpfulCount: 1, isMarkedHelpful: true },
  ]);
});

test('a helpful mark can be removed', async () => {
  const { reader, review } = await setUpReview();
  await readBody(reader.put(`/reviews/${review.id}/helpful`));

  await reader.delete(`/reviews/${review.id}/helpful`);

  expect(await fetchReviews(reader, review)).toMatchObject([
    { helpfulCount: 0, isMarkedHelpful: false },
  ]);
});

test('an author cannot mark their own review helpful', async () => {
  const { traveller, review } = await setUpReview();

  const response = await traveller.put(`/reviews/${review.id}/helpful`);

  expect(response.body.code).toBe('own_review');
});

test('a repeated report counts once', async () => {
  const { reader, staff, review } = await setUpReview();
  await reader.post(`/reviews/${review.id}/reports`, { reason: 'spam' });

  await readBody(
    reader.post(`/reviews/${review.id}/reports`, { reason: 'offensive' }),
  );

  expect((await readBody(staff.get('/staff/reviews'))).items).toMatchObject([
    { openReportCount: 1, openReportReasons: ['spam'] },
  ]);
});

test('a report notifies staff', async () => {
  const { server, reader, staff, review } = await setUpReview();
  const listPushes = await recordPushes(server, staff);

  await reader.post(`/reviews/${review.id}/reports`, { reason: 'spam' });

  expect(await listPushes()).toMatchObject([
    { title: 'A review was reported', url: 'pamposh://staff/reviews' },
  ]);
});

test('a hidden author disappears only for the user who hid them', async () => {
  const { staff, reader, review } = await setUpReview();

  await hideAuthor(reader, review);

  expect(await fetchReviews(reader, review)).toEqual([]);
  expect(await fetchReviews(staff, review)).toHaveLength(1);
});

test('hidden authors are listed by their public name', async () => {
  const { reader, review } = await setUpReview();
  const { id } = await hideAuthor(reader, review);

  const { items } = await readBody(reader.get('/me/hidden-authors'));

  expect(items).toEqual([
    { id, authorName: 'Aarav S.', createdAt: '2027-03-01T04:30:00.000Z' },
  ]);
});

test('hiding an author can be undone', async () => {
  const { reader, review } = await setUpReview();
  const { id } = await hideAuthor(reader, review);

  await reader.delete(`/me/hidden-authors/${id}`);

  expect(await fetchReviews(reader, review)).toHaveLength(1);
});

test("a user cannot remove another's hidden author", async () => {
  const { traveller, reader, review } = await setUpReview();
  const { id } = await hideAuthor(reader, review);

  await traveller.delete(`/me/hidden-authors/${id}`);

  expect(await fetchReviews(reader, review)).toEqual([]);
});
