import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/devDatabase.ts';
import { createPool } from '../../src/database/pool.ts';
import { generateSecretToken } from '../../src/utils/randomCodes.ts';
import { createTestLogger } from '../support/testLogger.ts';
import { createTestDatabase } from '../support/testDatabases.ts';
import { startTestServer } from '../support/testServer.ts';

async function setUpLoggedServer() {
  const { logger, logLines } = createTestLogger();
  return { server: await startTestServer({ logger }), logLines };
}

async function setUpLoggedPool() {
  const { logger, logLines } = createTestLogger();
  const databaseUrl = await createTestDatabase();
  const pool = createPool({ databaseUrl, databasePoolSize: 1 }, logger);
  onTestFinished(() => pool.end());
  return { pool, databaseUrl, logger, logLines };
}

async function waitForLogEntry(logLines: string[], text: string) {
  const findLine = () => logLines.find((line) => line.includes(text));
  await expect.poll(findLine).toBeDefined();
  return JSON.parse(findLine());
}

test('a request is logged without its headers or query', async () => {
  const { server, logLines } = await setUpLoggedServer();
  const traveller = await server.signIn();

  await traveller.get('/packages?search=9876543210');

  const { req, res } = await waitForLogEntry(logLines, '/packages');
  expect({ req, res }).toEqual({
    req: { method: 'GET', path: '/packages' },
    res: { statusCode: 200 },
  });
});

test('a sign-in logs neither its ID token nor its session token', async () => {
  const { server, logLines } = await setUpLoggedServer();

  const { token } = await server.signIn('zoya@example.com');

  await waitForLogEntry(logLines, '/auth/google');
  expect(logLines.join()).not.toContain('zoya@example.com');
  expect(logLines.join()).not.toContain(token);
});

test('the token in a checkout URL is redacted', async () => {
  const { server, logLines } = await setUpLoggedServer();

  await server.guest.get(`/checkout/${generateSecretToken()}/result`);

  const { req } = await waitForLogEntry(logLines, '/checkout');
  expect(req.path).toBe('/checkout/[Redacted]/result');
});

test('an unexpected error is logged with its cause', async () => {
  const { server, logLines } = await setUpLoggedServer();
  await server.context.pool.query('DROP TABLE weather_cache');

  await server.guest.get('/weather');

  expect(await waitForLogEntry(logLines, '/weather')).toMatchObject({
    level: 50,
    err: { message: 'relation "weather_cache" does not exist' },
  });
});

test("a constraint violation is logged without the row's values", async () => {
  const { pool, logger, logLines } = await setUpLoggedPool();

  await pool
    .query('INSERT INTO push_tokens (token) VALUES ($1)', ['device-secret'])
    .catch((error) => logger.error({ err: error }));

  expect(logLines).toEqual([expect.not.stringContaining('device-secret')]);
});

test("a lost connection is logged without the client's credentials", async () => {
  const { pool, databaseUrl, logLines } = await setUpLoggedPool();
  await pool.query('SELECT 1');

  await dropDatabase(databaseUrl);

  await waitForLogEntry(logLines, '"client":"[Redacted]"');
  expect(logLines.join()).not.toContain('connectionParameters');
});
