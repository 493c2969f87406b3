import { screen } from '@testing-library/react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { buildStaffReview } from '../support/communityBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const MODERATION_ROUTE = 'POST /staff/reviews/review-1/moderation';
const REPLY_ROUTE = 'PATCH /staff/reviews/review-1/reply';
const DELETE_REPLY_ROUTE = 'DELETE /staff/reviews/review-1/reply';

const openReports = {
  openReportCount: 2,
  openReportReasons: ['offensive', 'spam'],
};

function renderModeration(reviewOverrides = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'Moderation' },
    routes: {
      'GET /staff/reviews': buildPage([buildStaffReview(reviewOverrides)], {
        reportedCount: 1,
      }),
      [MODERATION_ROUTE]: null,
      [REPLY_ROUTE]: null,
      [DELETE_REPLY_ROUTE]: null,
    },
  });
}

test('shows the reasons of the open reports', async () => {
  await renderModeration(openReports);

  expect(
    screen.getByText('Rude or offensive · Spam or advertising'),
  ).toBeOnTheScreen();
});

test('hides a review after a confirmation', async () => {
  const { api } = await renderModeration();
  await pressControl('Hide');

  await pressControl('Hide review');

  expect(api.listRequests(MODERATION_ROUTE)).toMatchObject([
    { body: { action: 'hide' } },
  ]);
});

test.each([
  ['Restore', 'restore', { status: 'hidden' }],
  ['Keep', 'dismiss_reports', openReports],
])('"%s" sends the action %s', async (label, expectedAction, overrides) => {
  const { api } = await renderModeration(overrides);

  await pressControl(label);

  expect(api.listRequests(MODERATION_ROUTE)[0].body).toEqual({
    action: expectedAction,
  });
});

test('posts a reply', async () => {
  const { api } = await renderModeration();
  await pressControl('Reply');
  await enterText('Public reply', 'Thank you, Sana.');

  await pressControl('Post reply');

  expect(api.listRequests(REPLY_ROUTE)[0].body).toEqual({
    replyText: 'Thank you, Sana.',
    expected: { replyText: null },
  });
});

test('rejects an empty reply', async () => {
  await renderModeration();
  await pressControl('Reply');

  await pressControl('Post reply');

  expect(screen.getByText('Write a reply.')).toBeOnTheScreen();
});

test('keeps a typed reply when its sheet is closed', async () => {
  await renderModeration();
  await pressControl('Reply');
  await enterText('Public reply', 'Thank you');
  await pressControl('Close');

  await pressControl('Reply');

  expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
});

test('removes a reply after a confirmation', async () => {
  const { api } = await renderModeration({ replyText: 'Thank you.' });
  await pressControl('Edit reply');
  await pressControl('Remove reply');

  await pressControl('Yes, remove reply');

  expect(api.listRequests(DELETE_REPLY_ROUTE)).toHaveLength(1);
});
