import { readBody } from './apiClient.ts';
import type { TestUser } from './testServer.ts';

export function registerPushToken(client: TestUser, token: string) {
  return readBody(client.put('/me/push-token', { token }));
}
