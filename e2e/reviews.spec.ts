import {
  findButton,
  findLabel,
  findText,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { openModeration, openPackageReviews } from './support/communityActions';
import { expect, test } from './support/fixtures';
import { STAFF_EMAIL } from './support/scenario';

const REVIEW_TEXT = 'The houseboat was warm and quiet.';

async function createCompletedBooking(scenario) {
  const booking = await scenario.createPaidBooking();
  await scenario.moveBooking(booking, ['confirmed', 'on_trip', 'completed']);
  return booking;
}

async function createReview(scenario) {
  const booking = await createCompletedBooking(scenario);
  const author = await scenario.signIn();
  return author.post(`/bookings/${booking.id}/review`, {
    rating: 4,
    text: REVIEW_TEXT,
  });
}

test('acceptance 8, review eligibility: "Write review" appears once staff complete the booking', async ({
  page,
  scenario,
}) => {
  const booking = await scenario.createPaidBooking();
  await scenario.moveBooking(booking, ['confirmed']);
  await signIn(page);
  await openTracker(page);
  await expect(findLabel(page, /^Confirmed, done/)).toBeVisible();
  await expect(findButton(page, 'Write review')).toBeHidden();

  await scenario.moveBooking(booking, ['on_trip', 'completed']);

  await expect(findButton(page, 'Write review')).toBeVisible();
});

test('a posted review replaces "Write review" on the tracker', async ({
  page,
  scenario,
}) => {
  await createCompletedBooking(scenario);
  await signIn(page);
  await openTracker(page);
  await pressButton(page, 'Write review');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await findLabel(page, 'Your review').fill(REVIEW_TEXT);

  await pressButton(page, 'Post review');

  await expect(findText(page, 'Aarav S. (you)')).toBeVisible();
  await expect(findButton(page, 'Write review')).toBeHidden();
});

test("a hidden author's review returns after an undo", async ({
  page,
  scenario,
}) => {
  await createReview(scenario);
  await signIn(page, 'sana@example.com');
  await openPackageReviews(page);
  await pressButton(page, 'Options for the review by Aarav S.');
  await pressButton(page, /Hide reviews by/);
  await expect(findText(page, 'No reviews to show')).toBeVisible();

  await pressButton(page, 'Undo: Aarav S.');

  await expect(findText(page, REVIEW_TEXT)).toBeVisible();
});

test("a report appears live in the staff's queue", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await createReview(scenario);
  const staffPage = await openSecondPhone();
  await signIn(staffPage, STAFF_EMAIL);
  await openModeration(staffPage);
  await signIn(page, 'sana@example.com');
  await openPackageReviews(page);
  await pressButton(page, 'Options for the review by Aarav S.');
  await pressButton(page, /Report this review/);
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();

  await pressButton(page, 'Send report');

  await expect(findText(staffPage, '1 report')).toBeVisible();
});

test('a review that staff hide leaves the average', async ({
  page,
  scenario,
}) => {
  const { id, packageId } = await createReview(scenario);
  const reader = await scenario.signIn('sana@example.com');
  await reader.post(`/reviews/${id}/reports`, { reason: 'spam' });
  await signIn(page, STAFF_EMAIL);
  await openModeration(page);
  await pressButton(page, 'Hide');

  await pressButton(page, 'Hide review');

  await expect(findButton(page, 'Restore')).toBeVisible();
  expect(
    await scenario.staff.get(`/packages/${packageId}/review-summary`),
  ).toMatchObject({ ratingCount: 0 });
});
