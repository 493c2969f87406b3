import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { readBody } from './serverClient.ts';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from './testServer.ts';
import { openTestSocket } from './testSocket.ts';

/** Adds an open socket to `client`. */
export async function connectChat(server: TestServer, client: TestUser) {
  const connection = await openTestSocket(server, client);
  const listReceivedMessages = () =>
    connection.listEvents('chat:message').map((event) => event.message);

  /** Resolves to the stored message, or to the error event. */
  async function sendMessage(
    text: string,
    { requestId = randomUUID(), ...properties } = {},
  ) {
    const listReplies = () =>
      [...listReceivedMessages(), ...connection.listEvents('error')].filter(
        (reply) => reply.requestId === requestId,
      );
    const replyCount = listReplies().length;
    connection.sendEvent({ type: 'chat:send', requestId, text, ...properties });
    await expect
      .poll(listReplies, { interval: 5 })
      .toHaveLength(replyCount + 1);
    return listReplies().at(-1);
  }

  return { ...client, ...connection, listReceivedMessages, sendMessage };
}

/** Starts a server with a connected traveller and a connected staff member. */
export async function setUpChat() {
  const server = await startTestServer();
  const traveller = await connectChat(server, await server.signIn());
  const staff = await connectChat(server, await server.signInStaff());
  return { server, traveller, staff, userId: traveller.user.id };
}

export async function sendMessages(
  sender,
  messageCount: number,
  properties = {},
) {
  for (let index = 1; index <= messageCount; index++) {
    await sender.sendMessage(`Message ${index}`, properties);
  }
}

/** Signs in another traveller, who sends one message. */
export async function startThread(server: TestServer, email: string) {
  const traveller = await connectChat(server, await server.signIn(email));
  await traveller.sendMessage('Hello');
  return traveller;
}

export async function fetchSequenceNumbers(client: TestUser, query = {}) {
  const { items } = await readBody(client.get('/chat/messages').query(query));
  return items.map((message) => message.sequenceNumber);
}
