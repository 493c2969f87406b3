import { expect, test } from 'vitest';
import { sendMessages, setUpChat } from '../support/chat.ts';
import { recordPushes } from '../support/push.ts';

test('messages that stay unread for 5 seconds give the traveller one push', async () => {
  const { server, traveller, staff, userId } = await setUpChat();
  const listPushes = await recordPushes(server, traveller);
  await sendMessages(staff, 2, { userId });

  await server.advanceClock(5);

  expect(await listPushes()).toMatchObject([
    {
      title: 'New message from support',
      body: 'Message 2',
      url: 'pamposh://chat',
    },
  ]);
});

test("staff get a push for a traveller's unread message", async () => {
  const { server, traveller, staff, userId } = await setUpChat();
  const listPushes = await recordPushes(server, staff);
  await traveller.sendMessage('Hello');

  await server.advanceClock(5);

  expect(await listPushes()).toMatchObject([
    {
      title: 'Aarav Sharma',
      body: 'Hello',
      url: `pamposh://staff/chats/${userId}`,
    },
  ]);
});

test('a message that is read within 5 seconds gives no push', async () => {
  const { server, traveller, staff, userId } = await setUpChat();
  const listPushes = await recordPushes(server, traveller);
  await staff.sendMessage('Hello', { userId });
  await server.advanceClock(4);

  await traveller.post('/chat/read', { sequenceNumber: 1 });
  await server.advanceClock(60);

  expect(await listPushes()).toEqual([]);
});

test('concurrent runs of the task push a message once', async () => {
  const { server, traveller, staff } = await setUpChat();
  const listPushes = await recordPushes(server, staff);
  await traveller.sendMessage('Hello');

  await Promise.all([server.advanceClock(5), server.advanceClock(5)]);

  expect(await listPushes()).toHaveLength(1);
});

test('a push shortens long text between characters', async () => {
  const { server, traveller, staff } = await setUpChat();
  const listPushes = await recordPushes(server, staff);
  await traveller.sendMessage('🌷'.repeat(2000));

  await server.advanceClock(5);

  expect(await listPushes()).toMatchObject([{ body: `${'🌷'.repeat(139)}…` }]);
});
