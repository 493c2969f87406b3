import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { buildInboxEntry } from '../support/communityBuilders';
import { renderApp } from '../support/renderApp';

beforeAll(() => {
  Dimensions.set({
    window: { width: 375, height: 760, scale: 2, fontScale: 2 },
  });
});

test("moves a chat's time and unread count below its name and text", async () => {
  await renderApp({
    user: buildStaffUser(),
    tab: { name: 'Inbox' },
    routes: {
      'GET /staff/chats': buildPage(
        [
          buildInboxEntry({
            lastText: 'Thank you!',
            lastSentAt: '2027-03-01T04:00:00.000Z',
            unreadCount: 2,
          }),
        ],
        { unansweredCount: 1 },
      ),
    },
  });

  expect(
    screen.getByRole('button', { name: /Aarav Sharma/ }),
  ).toHaveTextContent('Aarav SharmaThank you!9:30 am2 new');
});
