import { Mutex } from 'es-toolkit';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { createFakePaymentGateway } from '../../dev/fakePaymentGateway.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const RATE_LIMIT_WINDOW_MS = 60_000;
const SAVEPOINT_STATEMENTS = new Map([
  ['BEGIN', 'SAVEPOINT use_case'],
  ['COMMIT', 'RELEASE use_case'],
  ['ROLLBACK', 'ROLLBACK TO use_case'],
]);

/** A pool of one real connection, whose transactions are savepoints. */
function createSavepointPool(client: pg.Client) {
  const mutex = new Mutex();
  return {
    async connect() {
      await mutex.acquire();
      return {
        query: (statement) =>
          client.query(SAVEPOINT_STATEMENTS.get(statement) ?? statement),
        release: () => mutex.release(),
      };
    },
    async query(statement) {
      await mutex.acquire();
      return client.query(statement).finally(() => mutex.release());
    },
    end: () => client.end(),
  };
}

/**
 * Starts a second server on the database of `server`, and returns a function that
 * sends it one request. Each request is rolled back and has a rate limit window of
 * its own, so that no request is rejected because of an earlier one. `inspect` gets the
 * server's URL and pool before the rollback, and its result is returned as `inspection`.
 */
export async function startRollbackServer(
  server: TestServer,
  inspect = undefined,
) {
  const { databaseUrl, mediaDirectory } = server.context.config;
  // With the pool's session settings: JIT compilation would add seconds to a package query.
  const client = new pg.Client(server.context.pool.options);
  await client.connect();
  const pool = createSavepointPool(client);
  const { url } = await startTestServer({
    environment: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    pool,
    paymentGateway: createFakePaymentGateway(pool),
  });
  onTestFinished(() => vi.useRealTimers());

  return async function sendRequest({ path, ...options }) {
    vi.setSystemTime(Date.now() + RATE_LIMIT_WINDOW_MS);
    await client.query('BEGIN');
    const response = await fetch(url + path, {
      ...options,
      redirect: 'manual',
    });
    const text = await response.text();
    const hasWritten = options.method !== 'GET' && response.status < 400;
    const reconciliationErrors = hasWritten
      ? await findReconciliationErrors(pool)
      : [];
    const inspection = await inspect?.({ url, pool });
    await pool.query('ROLLBACK');
    return { status: response.status, text, reconciliationErrors, inspection };
  };
}
