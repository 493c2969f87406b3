import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApiClient } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

/** The sign-in uses the address's whole quota. */
async function setUpExhaustedAddress(environment = {}) {
  const server = await startTestServer({
    environment: { RATE_LIMIT_PER_ADDRESS: '1', ...environment },
  });
  return { server, traveller: await server.signIn() };
}

test('200 users behind one address sign in and browse under the default limits', async () => {
  const server = await startTestServer();
  const users = await Promise.all(
    range(200).map((index) => server.signIn(`user${index}@example.com`)),
  );

  const responses = await Promise.all(
    users.map((user) => user.get('/packages')),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(
    new Set([200]),
  );
});

test('a user over the limit is told when to retry', async () => {
  const server = await startTestServer({
    environment: { RATE_LIMIT_PER_USER: '1' },
  });
  const traveller = await server.signIn();
  await traveller.get('/me').expect(200);

  const response = await traveller.get('/me');

  expect(response).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
    headers: { 'retry-after': expect.stringMatching(/^[1-9]\d?$/) },
  });
});

test('a user over the limit does not limit another at the same address', async () => {
  const server = await startTestServer({
    environment: { RATE_LIMIT_PER_USER: '1' },
  });
  const limitedUser = await server.signIn();
  await limitedUser.get('/me');
  await limitedUser.get('/me').expect(429);

  const otherUser = await server.signIn('zoya@example.com');

  expect((await otherUser.get('/me')).status).toBe(200);
});

test.each(['/weather', '/packages', '/me', '/static/page.css'])(
  'an exhausted address rejects a guest at %s',
  async (path) => {
    const { server } = await setUpExhaustedAddress();

    expect((await server.guest.get(path)).status).toBe(429);
  },
);

test.each(['/weather', '/packages', '/me'])(
  'an exhausted address serves a signed-in user at %s',
  async (path) => {
    const { traveller } = await setUpExhaustedAddress();

    expect((await traveller.get(path)).status).toBe(200);
  },
);

test('an unknown session token counts against the address', async () => {
  const { server } = await setUpExhaustedAddress();

  const response = await createApiClient(server.url, 'unknown').get('/weather');

  expect(response.status).toBe(429);
});

test.each([
  ['0', 429],
  ['1', 200],
])(
  'with TRUSTED_PROXY_COUNT %s, a new X-Forwarded-For address gets status %i',
  async (proxyCount, expectedStatus) => {
    const { server } = await setUpExhaustedAddress({
      TRUSTED_PROXY_COUNT: proxyCount,
    });

    const response = await server.guest
      .get('/weather')
      .set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(expectedStatus);
  },
);
