import type { Pool, PoolClient } from 'pg';

export type Transaction = PoolClient;

const pendingTasks = new WeakMap<
  Transaction,
  Map<string, () => Promise<void>>
>();

/** Runs `task` after the transaction's operation. A later task with the same `key` replaces it. */
export function runBeforeCommit(
  transaction: Transaction,
  key: string,
  task: () => Promise<void>,
): void {
  const tasks = pendingTasks.get(transaction);
  if (!tasks)
    throw new Error(`runBeforeCommit: no open transaction (key=${key})`);
  tasks.set(key, task);
}

/**
 * Commits when `operation` resolves and rolls back when it throws.
 *
 * Lock order: the idempotency key, quotations, advisories, bookings, departures, a package's calendar,
 * payments, users, enquiries, reviews, seasons, packages, then hotels, drivers, destinations, deals or videos,
 * then reels, and last the tax document counter; several rows of one table by id. Make no network
 * call and no query on the pool inside `operation`.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const tasks = new Map<string, () => Promise<void>>();
  pendingTasks.set(client, tasks);
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    for (const task of tasks.values()) await task();
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    pendingTasks.delete(client);
    client.release(isConnectionBroken);
  }
}
