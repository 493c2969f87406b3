import type { Pool, PoolClient } from 'pg';

export type Transaction = PoolClient;

/**
 * Commits when `operation` resolves and rolls back when it throws.
 *
 * Lock order: the idempotency key, quotations, advisories, bookings, departures, a package's calendar, payments,
 * users, enquiries, reviews, seasons, packages, then hotels, destinations, deals or videos, then reels; several
 * rows of one table by id. Make no network call and no query on the pool inside `operation`.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
