import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as textModule from '../../src/components/content/Text';
import {
  buildBooking,
  buildOperator,
  buildPage,
  buildStaffUser,
} from '../support/builders';
import {
  HISTORY_ROUTE,
  listMessageTexts,
  reconnectSocket,
  renderChat,
  sendText,
} from '../support/chatActions';
import {
  buildChatMessage,
  buildChatThread,
  buildInboxEntry,
} from '../support/communityBuilders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function buildHistory(sequenceNumbers: number[], overrides = {}) {
  return buildPage(
    sequenceNumbers.map((number) => buildChatMessage(number)),
    overrides,
  );
}

describe("the traveller's history", () => {
  test('shows a skeleton while loading', async () => {
    await renderChat({ history: stallRequest });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('invites the first message', async () => {
    await renderChat();

    expect(screen.getByText('How can we help?')).toBeOnTheScreen();
  });

  test('loads on a retry', async () => {
    const { api } = await renderChat({ history: dropRequest });
    api.setRoutes({ [HISTORY_ROUTE]: buildHistory([1]) });

    await pressControl('Try again');

    expect(listMessageTexts()).toEqual(['Message 1']);
  });

  test('shows the saved messages after a relaunch without the server', async () => {
    await renderChat({ history: buildHistory([2, 1]) });
    await advanceTime(500);
    await screen.unmountAsync();

    await renderChat({ history: dropRequest });

    expect(listMessageTexts()).toEqual(['Message 2', 'Message 1']);
  });

  test('loads older messages at the end of the list', async () => {
    const { api } = await renderChat({ history: buildHistory([2]) });
    api.setRoutes({ [HISTORY_ROUTE]: buildHistory([1]) });

    fireEvent(screen.getByLabelText('Messages'), 'endReached');
    await advanceTime(0);

    expect(api.listRequests(HISTORY_ROUTE).at(-1).query).toEqual({
      beforeSequenceNumber: '2',
    });
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  test('fetches every page that a reconnect missed', async () => {
    const { api, socket } = await renderChat({ history: buildHistory([1]) });
    api.setRoutes({
      [HISTORY_ROUTE]: jest
        .fn()
        .mockReturnValueOnce(buildHistory([3], { nextCursor: 'cursor-3' }))
        .mockReturnValueOnce(buildHistory([2])),
    });

    await reconnectSocket(socket);

    await screen.findByText('Message 1');
    expect(listMessageTexts()).toEqual(['Message 3', 'Message 2', 'Message 1']);
    expect(api.listRequests(HISTORY_ROUTE).at(-1).query).toEqual({
      afterSequenceNumber: '1',
      cursor: 'cursor-3',
    });
  });

  test('renders only the row of a new message', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    const { socket } = await renderChat({ history: buildHistory([3, 2, 1]) });
    renderText.mockClear();

    await socket.emitEvent({
      type: 'chat:message',
      message: buildChatMessage(4, { readAt: null }),
    });
    await advanceTime(1_000);

    const renderedTexts = renderText.mock.calls
      .map(([props]) => props.children)
      .filter((text) => /^Message \d+$/.test(text));
    expect(renderedTexts).toEqual(['Message 4']);
  });

  test('shows a message as read on a receipt', async () => {
    const { socket } = await renderChat({
      history: buildPage([
        buildChatMessage(1, { senderRole: 'traveller', readAt: null }),
      ]),
    });

    await socket.emitEvent({
      type: 'chat:read',
      userId: 'user-1',
      readerRole: 'staff',
      sequenceNumber: 1,
      readAt: '2027-03-01T04:30:00Z',
    });

    expect(screen.getByText('9:44 am · Read')).toBeOnTheScreen();
  });

  test.each([
    ['background', []],
    ['active', [{ body: { sequenceNumber: 1 } }]],
  ])(
    'in the %s app state, sends the receipts %j',
    async (appState, expectedRequests) => {
      AppState.currentState = appState;

      const { api } = await renderChat({
        history: buildPage([buildChatMessage(1, { readAt: null })]),
      });

      expect(api.listRequests('POST /chat/read')).toMatchObject(
        expectedRequests,
      );
    },
  );

  test('hides WhatsApp when the operator has no number', async () => {
    await renderChat({
      routes: { 'GET /operator': buildOperator({ whatsappPhone: null }) },
    });

    expect(screen.queryByRole('button', { name: 'WhatsApp' })).toBeNull();
  });
});

describe("staff's thread", () => {
  const ANSWERED_ROUTE = 'POST /staff/chats/user-1/answered';

  async function openThreadFromInbox() {
    const app = await renderApp({
      user: buildStaffUser(),
      tab: { name: 'Inbox' },
      routes: {
        'GET /staff/chats': buildPage([buildInboxEntry()], {
          unansweredCount: 1,
        }),
        'GET /staff/chats/user-1': buildChatThread({
          bookings: [buildBooking()],
        }),
        'GET /staff/chats/user-1/messages': buildHistory([1]),
        [ANSWERED_ROUTE]: null,
      },
    });
    await app.socket.openConnection();
    await pressControl(/Aarav Sharma/);
    return app;
  }

  test("shows the traveller's bookings", async () => {
    await openThreadFromInbox();

    expect(screen.getByText('10–13 Apr · PM-7K4Q2X')).toBeOnTheScreen();
  });

  test('addresses a reply to the traveller', async () => {
    const { socket } = await openThreadFromInbox();

    await sendText('It is.');

    expect(socket.sentEvents).toMatchObject([{ userId: 'user-1' }]);
  });

  test("leaves out another traveller's message", async () => {
    const { socket } = await openThreadFromInbox();

    await socket.emitEvent({
      type: 'chat:message',
      message: buildChatMessage(2, { userId: 'user-2' }),
    });

    expect(listMessageTexts()).toEqual(['Message 1']);
  });

  test('can be marked as answered without a reply', async () => {
    const { api } = await openThreadFromInbox();

    await pressControl('Mark as answered');

    expect(api.listRequests(ANSWERED_ROUTE)[0].body).toEqual({
      sequenceNumber: 1,
    });
  });
});
