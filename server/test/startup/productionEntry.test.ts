import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { parseEnv } from 'node:util';
import { noop } from 'es-toolkit';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { runWithConnection } from '../../src/database/pool.ts';
import { createApiClient } from '../support/serverClient.ts';
import { spawnEntryPoint } from '../support/entryProcess.ts';
import { startLocalServer } from '../support/localServer.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import { createTemporaryDirectory } from '../support/testServer.ts';

/** The database is empty, so the server has no reason to call a provider. */
async function buildEnvironment() {
  return {
    DATABASE_URL: await createTestDatabase(),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    PUBLIC_BASE_URL: 'https://pamposh.test',
    HOST: '127.0.0.1',
    PORT: String(await getPort({ host: '127.0.0.1' })),
    GOOGLE_CLIENT_IDS: 'android-client',
    RAZORPAY_KEY_ID: 'rzp_test_key',
    RAZORPAY_KEY_SECRET: 'test-key-secret',
    RAZORPAY_WEBHOOK_SECRET: 'test-webhook-secret',
  };
}

async function startProductionServer() {
  const environment = await buildEnvironment();
  const entry = spawnEntryPoint('src/main.ts', environment);
  await entry.waitForOutput('Server started');
  return { entry, url: `http://127.0.0.1:${environment.PORT}` };
}

test('an unedited .env.example is rejected with every required variable', async () => {
  const environment = parseEnv(
    await readFile(new URL('../../.env.example', import.meta.url), 'utf8'),
  );

  const result = await spawnEntryPoint(
    'src/main.ts',
    environment,
  ).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    stderr: `Invalid configuration:
  DATABASE_URL: not set
  PUBLIC_BASE_URL: not set
  MEDIA_DIRECTORY: not set
  GOOGLE_CLIENT_IDS: not set
  RAZORPAY_KEY_ID: not set
  RAZORPAY_KEY_SECRET: not set
  RAZORPAY_WEBHOOK_SECRET: not set
`,
  });
});

test('a database with a pending migration is rejected', async () => {
  const environment = await buildEnvironment();
  await runWithConnection(environment.DATABASE_URL, (client) =>
    client.query("DELETE FROM migrations WHERE name = '0008_weather'"),
  );

  const result = await spawnEntryPoint(
    'src/main.ts',
    environment,
  ).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    stderr:
      'The database at DATABASE_URL lacks the migrations 0008_weather: run "npm run migrate".\n',
  });
});

test('a port in use gives one sentence that names PORT', async () => {
  const { port } = new URL(await startLocalServer(noop));
  const environment = { ...(await buildEnvironment()), PORT: port };

  const result = await spawnEntryPoint(
    'src/main.ts',
    environment,
  ).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    stderr: `Cannot accept connections (listen EADDRINUSE: address already in use 127.0.0.1:${port}): set PORT and HOST to a free address.\n`,
  });
});

test('the production server has no dev routes', async () => {
  const { url } = await startProductionServer();

  const response = await createApiClient(url).post('/dev/clock', {
    durationSeconds: 1,
  });

  expect(response.status).toBe(404);
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const { entry, url } = await startProductionServer();
  const request = createHttpRequest(`${url}/auth/google`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  entry.sendSignal('SIGTERM');
  await entry.waitForOutput('Server stopping');
  const [response] = await once(request.end('{}'), 'response');

  expect(response.statusCode).toBe(400);
  expect(await entry.waitForExit()).toEqual({ exitCode: 0, stderr: '' });
});
