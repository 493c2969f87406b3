import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildPage,
  buildTravelPackage,
} from '../support/builders';
import {
  buildOwnReview,
  buildReview,
  buildReviewSummary,
} from '../support/communityBuilders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const LIST_ROUTE = 'GET /packages/package-1/reviews';
const SUMMARY_ROUTE = 'GET /packages/package-1/review-summary';
const HELPFUL_ROUTE = 'PUT /reviews/review-1/helpful';
const REPORT_ROUTE = 'POST /reviews/review-1/reports';
const UNHIDE_ROUTE = 'DELETE /me/hidden-authors/hidden-1';
const CREATE_ROUTE = 'POST /bookings/booking-1/review';
const OPTIONS_LABEL = 'Options for the review by Sana Q.';

const hiddenAuthor = {
  id: 'hidden-1',
  authorName: 'Sana Q.',
  createdAt: '2027-03-01T04:30:00Z',
};

function renderReviews(routes = {}, options = {}) {
  return renderApp({
    ...options,
    route: { name: 'Reviews', params: { packageId: 'package-1' } },
    routes: {
      'GET /packages/package-1': buildTravelPackage(),
      [LIST_ROUTE]: buildPage([buildReview()]),
      [SUMMARY_ROUTE]: buildReviewSummary(),
      ...routes,
    },
  });
}

function renderEditor(createResponse = buildOwnReview()) {
  return renderApp({
    route: { name: 'ReviewEditor', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1': buildBooking({ status: 'completed' }),
      'GET /bookings/booking-1/review': { canReview: true, review: null },
      [CREATE_ROUTE]: createResponse,
    },
  });
}

async function postReview(text: string) {
  await pressControl('4 stars', 'radio');
  await enterText('Your review', text);
  await pressControl('Post review');
}

describe('the list', () => {
  test('shows the average and the distribution', async () => {
    await renderReviews();

    expect(
      screen.getByLabelText('Rated 4.8 out of 5 by 4 travellers'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('5 stars: 3 reviews'),
    ).toHaveAccessibilityValue({ now: 75 });
  });

  test("marks a review as verified, with the trip's month", async () => {
    await renderReviews();

    expect(screen.getByText('Verified traveller')).toBeOnTheScreen();
    expect(screen.getByText('Travelled in December 2026')).toBeOnTheScreen();
  });

  test.each([
    [null, 0],
    ['booking-1', 1],
  ])(
    'with reviewableBookingId %s, has %i "Write review" buttons',
    async (reviewableBookingId, expectedCount) => {
      await renderReviews({
        [SUMMARY_ROUTE]: buildReviewSummary({ reviewableBookingId }),
      });

      expect(screen.queryAllByText('Write review')).toHaveLength(expectedCount);
    },
  );

  test('says when there are no reviews', async () => {
    await renderReviews({
      [LIST_ROUTE]: buildPage([]),
      [SUMMARY_ROUTE]: buildReviewSummary({ ratingCount: 0 }),
    });

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  });

  test('counts a helpful vote before the server answers', async () => {
    await renderReviews({ [HELPFUL_ROUTE]: stallRequest });

    await pressControl('Helpful · 2');

    expect(screen.getByText('Helpful · 3')).toBeOnTheScreen();
  });

  test('reverts a helpful vote that fails', async () => {
    await renderReviews({ [HELPFUL_ROUTE]: dropRequest });

    await pressControl('Helpful · 2');

    expect(screen.getByText('Helpful · 2')).toBeOnTheScreen();
    expect(screen.getByText(/^We can't reach Pamposh/)).toBeOnTheScreen();
  });

  test('asks a guest to sign in before a vote', async () => {
    await renderReviews({}, { user: null });

    await pressControl('Helpful · 2');

    expect(screen.getByLabelText('Any email, as a new user')).toBeOnTheScreen();
  });

  test("offers no vote or options on the user's own review", async () => {
    await renderReviews({
      [LIST_ROUTE]: buildPage([buildReview({ isMine: true })]),
    });

    expect(screen.getByText('2 people found this helpful')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Helpful|Options/)).toBeNull();
  });

  test('reports a review with the chosen reason', async () => {
    const { api } = await renderReviews({ [REPORT_ROUTE]: null });
    await pressControl(OPTIONS_LABEL);
    await pressControl(/Report this review/);
    await pressControl(/Spam or advertising/, 'radio');

    await pressControl('Send report');

    expect(api.listRequests(REPORT_ROUTE)[0].body).toEqual({ reason: 'spam' });
  });
});

describe('hidden authors', () => {
  test('hiding an author can be undone at once', async () => {
    const { api } = await renderReviews({
      'POST /me/hidden-authors': hiddenAuthor,
      [UNHIDE_ROUTE]: null,
    });
    await pressControl(OPTIONS_LABEL);
    await pressControl(/Hide reviews by Sana Q./);

    await pressControl('Undo: Sana Q.');

    expect(api.listRequests(UNHIDE_ROUTE)).toHaveLength(1);
  });

  test('showing an author again removes them from the list', async () => {
    const { api } = await renderApp({
      route: { name: 'HiddenAuthors' },
      routes: {
        'GET /me/hidden-authors': buildPage([hiddenAuthor]),
        [UNHIDE_ROUTE]: null,
      },
    });
    api.setRoutes({ 'GET /me/hidden-authors': buildPage([]) });

    await pressControl('Show: Sana Q.');

    expect(await screen.findByText('Nobody is hidden')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('posts the rating and the text', async () => {
    const { api } = await renderEditor();

    await postReview('A lovely four days.');

    expect(api.listRequests(CREATE_ROUTE)[0].body).toEqual({
      rating: 4,
      text: 'A lovely four days.',
    });
  });

  test('asks for a rating', async () => {
    await renderEditor();

    await pressControl('Post review');

    expect(screen.getByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  });

  test.each([
    ['padded text', '   Lovely     ', 'Write at least 10 characters.'],
    ['9 emoji', '😀'.repeat(9), 'Write at least 10 characters.'],
    ['1,001 letters', 'a'.repeat(1001), 'Use at most 1000 characters.'],
  ])('rejects %s', async (_description, text, expectedError) => {
    await renderEditor();

    await postReview(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('keeps the text when posting fails', async () => {
    await renderEditor(dropRequest);

    await postReview('A lovely four days.');

    expect(screen.getByText(/^We can't reach Pamposh/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A lovely four days.')).toBeOnTheScreen();
  });

  test('asks before discarding the text', async () => {
    await renderEditor();
    await enterText('Your review', 'A lovely');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
