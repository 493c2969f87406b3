import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { startTestServer } from '../support/testServer.ts';

const staffOperations = Object.entries(openApiDocument.paths)
  .filter(([path]) => path.startsWith('/staff'))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({ method, path })),
  );

/** Calls every staff operation, and returns those that answer with another status. */
async function listUnexpectedResponses(client, expectedStatus: number) {
  const responses = await Promise.all(
    staffOperations.map(async ({ method, path }) => {
      const { status } = await client[method](
        path.replaceAll(/{\w+}/g, randomUUID()),
      );
      return { method, path, status };
    }),
  );
  return responses.filter(({ status }) => status !== expectedStatus);
}

test('openapi.json supplies the staff operations', () => {
  expect(staffOperations).toContainEqual({
    method: 'post',
    path: '/staff/bookings/{id}/stage',
  });
});

test('every staff route rejects a guest', async () => {
  const server = await startTestServer();

  expect(await listUnexpectedResponses(server.guest, 401)).toEqual([]);
});

test('every staff route rejects a traveller', async () => {
  const server = await startTestServer();
  const traveller = await server.signIn();

  expect(await listUnexpectedResponses(traveller, 403)).toEqual([]);
});
