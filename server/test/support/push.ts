import { readBody } from './serverClient.ts';
import type { TestServer, TestUser } from './testServer.ts';

function buildPushToken({ user }: TestUser) {
  return `ExponentPushToken[${user.id}]`;
}

export function registerPushToken(
  client: TestUser,
  token = buildPushToken(client),
) {
  return readBody(client.put('/me/push-token', { token }));
}

/**
 * Returns a function that runs the background work, and then lists the pushes sent
 * to `client` since this call.
 */
export async function recordPushes(server: TestServer, client: TestUser) {
  await server.runBackgroundWork();
  await registerPushToken(client);
  return async () => {
    await server.runBackgroundWork();
    return server.context.pushSender.sentMessages.filter(
      ({ token }) => token === buildPushToken(client),
    );
  };
}

/** Covers every recipient, and runs no background work. */
export function listPushTitles(server: TestServer) {
  return server.context.pushSender.sentMessages.map(({ title }) => title);
}
