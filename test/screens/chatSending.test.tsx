import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage } from '../support/builders';
import {
  HISTORY_ROUTE,
  listMessageTexts,
  reconnectSocket,
  renderChat,
  sendText,
} from '../support/chatActions';
import { buildChatMessage } from '../support/communityBuilders';
import { dropRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  restartApp,
  setOnline,
} from '../support/renderApp';

function buildAcknowledgedMessage({ requestId, text }) {
  return buildChatMessage(1, {
    requestId,
    text,
    senderRole: 'traveller',
    readAt: null,
  });
}

function rejectEvent(socket, { requestId }) {
  return socket.emitEvent({
    type: 'error',
    requestId,
    code: 'rate_limited',
    message: 'Too many requests.',
  });
}

test('sends the trimmed text', async () => {
  const { socket } = await renderChat();

  await sendText('  Hello \n');

  expect(socket.sentEvents).toEqual([
    { type: 'chat:send', requestId: expect.any(String), text: 'Hello' },
  ]);
});

test('shows an unacknowledged message as sending', async () => {
  await renderChat();

  await sendText('Hello');

  expect(screen.getByText('10:00 am · Sending…')).toBeOnTheScreen();
});

test('does not send a blank message', async () => {
  await renderChat();

  await enterText('Write a message', '  \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('shows an acknowledged message once, as sent', async () => {
  const { socket } = await renderChat();
  await sendText('Message 1');

  await socket.emitEvent({
    type: 'chat:message',
    message: buildAcknowledgedMessage(socket.sentEvents[0]),
  });

  expect(listMessageTexts()).toEqual(['Message 1']);
  expect(screen.getByText('9:44 am · Sent')).toBeOnTheScreen();
});

test('marks a message as not sent after 10 seconds without an acknowledgement', async () => {
  await renderChat();
  await sendText('Hello');

  await advanceTime(10_000);

  expect(screen.getByText('10:00 am · Not sent')).toBeOnTheScreen();
});

test('shows a message as sent when the socket lost only its acknowledgement', async () => {
  const { api, socket } = await renderChat();
  await sendText('Message 1');
  api.setRoutes({
    [HISTORY_ROUTE]: buildPage([
      buildAcknowledgedMessage(socket.sentEvents[0]),
    ]),
  });

  await advanceTime(10_000);

  expect(screen.getByText('9:44 am · Sent')).toBeOnTheScreen();
});

test('does not say "Not sent" while the server cannot be asked', async () => {
  const { api } = await renderChat();
  await sendText('Hello');
  api.setRoutes({ [HISTORY_ROUTE]: dropRequest });

  await advanceTime(10_000);

  expect(screen.getByText('10:00 am · Not confirmed yet')).toBeOnTheScreen();
});

test('warns of an unsent message and a draft before signing out', async () => {
  await renderChat();
  await sendText('Hello');
  await enterText('Write a message', 'Half a thought');
  await restartApp({ tab: { name: 'Profile' } });

  await pressControl(/Sign out/);

  expect(screen.getByText('You have 2 unsent chat messages')).toBeOnTheScreen();
});

test('restarts the timeout of a message that is resent on a reconnect', async () => {
  const { socket } = await renderChat();
  await sendText('Hello');
  await advanceTime(9_000);

  await reconnectSocket(socket);
  await advanceTime(1_000);

  expect(screen.getByText('10:00 am · Sending…')).toBeOnTheScreen();
});

test('retries with the same requestId', async () => {
  const { socket } = await renderChat();
  await sendText('Hello');
  await advanceTime(10_000);

  await pressControl('Send again');

  expect(socket.sentEvents[1]).toEqual(socket.sentEvents[0]);
  expect(screen.getByText('10:00 am · Sending…')).toBeOnTheScreen();
});

test("shows the server's reason for a rejection", async () => {
  const { socket } = await renderChat();
  await sendText('Hello');

  await rejectEvent(socket, socket.sentEvents[0]);

  expect(screen.getByText('Too many requests.')).toBeOnTheScreen();
});

test('does not resend a rejected message on a reconnect', async () => {
  const { socket } = await renderChat();
  await sendText('Hello');
  await rejectEvent(socket, socket.sentEvents[0]);

  await reconnectSocket(socket);

  expect(socket.sentEvents).toHaveLength(1);
});

test('deletes an unsent message', async () => {
  await renderChat();
  await sendText('Message 1');
  await advanceTime(10_000);

  await pressControl('Delete unsent message');

  expect(listMessageTexts()).toEqual([]);
});

test('resends unacknowledged messages in order on a reconnect', async () => {
  const { socket } = await renderChat();
  await sendText('First');
  await sendText('Second');
  const [firstEvent, secondEvent] = socket.sentEvents;

  await reconnectSocket(socket);

  expect(socket.sentEvents.slice(2)).toEqual([firstEvent, secondEvent]);
});

test('shows a message once when only its acknowledgement was lost', async () => {
  const { api, socket } = await renderChat();
  await sendText('Message 1');
  api.setRoutes({
    [HISTORY_ROUTE]: buildPage([
      buildAcknowledgedMessage(socket.sentEvents[0]),
    ]),
  });

  await reconnectSocket(socket);

  expect(listMessageTexts()).toEqual(['Message 1']);
  expect(screen.getByText('9:44 am · Sent')).toBeOnTheScreen();
});

test('resends an unsent message after a relaunch', async () => {
  const firstLaunch = await renderChat();
  await sendText('Hello');
  await advanceTime(500);
  await screen.unmountAsync();

  const secondLaunch = await renderChat();

  expect(secondLaunch.socket.sentEvents).toEqual([
    firstLaunch.socket.sentEvents[0],
  ]);
});

test('keeps the draft across a relaunch', async () => {
  await renderChat();
  await enterText('Write a message', 'Half a thought');
  await advanceTime(500);
  await screen.unmountAsync();

  await renderChat();

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

describe('after going offline with a draft', () => {
  beforeEach(async () => {
    await renderChat();
    await enterText('Write a message', 'Hello');
    await setOnline(false);
  });

  test('says "We reply shortly"', () => {
    expect(screen.getByText('We reply shortly')).toBeOnTheScreen();
  });

  test('disables sending', () => {
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the draft', () => {
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });
});

test('attaches the booking to the first message only', async () => {
  const { socket } = await renderChat({
    params: { bookingId: 'booking-1' },
    routes: { 'GET /bookings/booking-1': buildBooking() },
  });

  await sendText('First');
  await sendText('Second');

  expect(socket.sentEvents.map((event) => event.bookingId)).toEqual([
    'booking-1',
    undefined,
  ]);
});
