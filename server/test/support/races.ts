import { EventEmitter, once } from 'node:events';
import { expect } from 'vitest';
import { runWithConnection } from '../../src/database/pool.ts';
import type { TestServer } from './testServer.ts';

interface RowKey {
  table:
    'bookings' | 'departures' | 'packages' | 'quotations' | 'reviews' | 'users';
  id: string;
}

async function countBlockedQueries(server: TestServer) {
  const { rows } = await server.context.pool.query(`
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rows[0].count;
}

export async function waitForBlockedQueries(
  server: TestServer,
  queryCount: number,
) {
  await expect.poll(() => countBlockedQueries(server)).toBe(queryCount);
}

/** Holds a lock on the row until `operation` resolves. */
export function runWithRowLock<Result>(
  server: TestServer,
  { table, id }: RowKey,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runWithConnection(
    server.context.config.databaseUrl,
    async (client) => {
      await client.query('BEGIN');
      await client.query(`SELECT FROM ${table} WHERE id = $1 FOR UPDATE`, [id]);
      const result = await operation();
      await client.query('COMMIT');
      return result;
    },
  );
}

/**
 * Makes `operations` overlap on every run: locks one row that each of them writes,
 * starts them in order until each is blocked in PostgreSQL, then releases the row.
 */
export async function raceOnRow<Result>(
  server: TestServer,
  row: RowKey,
  operations: (() => PromiseLike<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = [];
  await runWithRowLock(server, row, async () => {
    for (const operation of operations) {
      results.push(Promise.resolve(operation()));
      await waitForBlockedQueries(server, results.length);
    }
  });
  return Promise.all(results);
}

/** Suspends the code that calls `waitForRelease` until the test calls `release`. */
export function createBarrier() {
  const emitter = new EventEmitter();
  return {
    waitForRelease: () => once(emitter, 'release'),
    release: () => emitter.emit('release'),
    async waitForArrival() {
      await expect.poll(() => emitter.listenerCount('release')).toBe(1);
    },
  };
}
