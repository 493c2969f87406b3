import { expect } from 'vitest';
import { runWithConnection } from '../../src/database/pool.ts';
import type { TestServer } from './testServer.ts';

async function countBlockedQueries(server: TestServer) {
  const { rows } = await server.context.pool.query(`
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rows[0].count;
}

/**
 * Makes `operations` overlap on every run: locks one row that each of them writes,
 * starts them in order until each is blocked in PostgreSQL, then releases the row.
 */
export function raceOnRow<Result>(
  server: TestServer,
  { table, id }: { table: 'bookings' | 'departures' | 'users'; id: string },
  operations: (() => PromiseLike<Result>)[],
): Promise<Result[]> {
  return runWithConnection(
    server.context.config.databaseUrl,
    async (client) => {
      await client.query('BEGIN');
      await client.query(`SELECT FROM ${table} WHERE id = $1 FOR UPDATE`, [id]);
      const results: Promise<Result>[] = [];
      for (const operation of operations) {
        results.push(Promise.resolve(operation()));
        await expect
          .poll(() => countBlockedQueries(server))
          .toBe(results.length);
      }
      await client.query('COMMIT');
      return Promise.all(results);
    },
  );
}
