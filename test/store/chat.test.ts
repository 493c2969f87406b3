import {
  findSyncedSequenceNumber,
  mergeMessages,
} from '../../src/store/chat/messages';
import {
  chatSlice,
  draftChanged,
  messagesFetched,
  sendStarted,
  threadOpened,
} from '../../src/store/chatSlice';
import { signedOut } from '../../src/store/sessionSlice';
import { buildChatMessage } from '../support/communityBuilders';

function reduceActions(actions) {
  return actions.reduce(chatSlice.reducer, undefined);
}

function listNumbers(count: number) {
  return Array.from({ length: count }, (_value, index) => index + 1);
}

test('a stale response does not remove a read receipt', () => {
  const [message] = mergeMessages(
    [buildChatMessage(1)],
    [buildChatMessage(1, { readAt: null })],
  );

  expect(message.readAt).toBe('2027-03-01T04:15:00Z');
});

test('a sync starts before the first gap', () => {
  const messages = [
    buildChatMessage(4),
    buildChatMessage(5),
    buildChatMessage(8),
  ];

  expect(findSyncedSequenceNumber(messages)).toBe(5);
});

test('a sync starts before the first unread message', () => {
  const messages = [buildChatMessage(4, { readAt: null }), buildChatMessage(5)];

  expect(findSyncedSequenceNumber(messages)).toBe(3);
});

test('keeps the newest 20 messages of a thread', () => {
  const messages = listNumbers(25).map((number) => buildChatMessage(number));

  const state = reduceActions([
    threadOpened('user-1'),
    messagesFetched({ userId: 'user-1', messages }),
  ]);

  expect(state.recentMessages['user-1']).toEqual(messages.slice(5));
});

test('keeps the 5 threads that were opened last', () => {
  const state = reduceActions(
    ['a', 'b', 'c', 'd', 'e', 'a', 'f'].map((userId) => threadOpened(userId)),
  );

  expect(Object.keys(state.recentMessages)).toEqual(['c', 'd', 'e', 'a', 'f']);
});

test('keeps the newest 20 drafts', () => {
  const state = reduceActions(
    listNumbers(21).map((number) =>
      draftChanged({ userId: `user-${number}`, text: 'Hello' }),
    ),
  );

  expect(Object.keys(state.drafts)).toHaveLength(20);
  expect(state.drafts).not.toHaveProperty('user-1');
});

test('signing out clears drafts, messages and the outbox', () => {
  const state = reduceActions([
    threadOpened('user-1'),
    draftChanged({ userId: 'user-1', text: 'Hello' }),
    sendStarted({ requestId: 'request-1', status: 'sending' }),
    signedOut(),
  ]);

  expect(state).toEqual({ drafts: {}, recentMessages: {}, outbox: [] });
});
