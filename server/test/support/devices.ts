import { registerPushToken } from './money.ts';
import type { TestServer, TestUser } from './testServer.ts';

/** Empties the job queue and registers the test's only device. Returns a getter. */
export async function recordPushMessages(server: TestServer, client: TestUser) {
  await server.runBackgroundWork();
  await registerPushToken(client);
  return () => server.context.pushSender.sentMessages;
}
