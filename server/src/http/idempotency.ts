import { subDays } from 'date-fns/subDays';
import type { Context, IdempotentRequest } from '../context.ts';
import {
  queryOptionalRow,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../database/query.ts';
import { runInTransaction, type Transaction } from '../database/transaction.ts';
import { ConflictError } from './errors.ts';

const KEY_RETENTION_DAYS = 30;

function buildKeyCondition({ userId, path, key }: IdempotentRequest): Sql {
  return sql`user_id = ${userId} AND path = ${path} AND key = ${key}`;
}

/** Returns what an earlier request with the context's `Idempotency-Key` created. */
export async function findEarlierResult<Result>(
  database: Database,
  { idempotentRequest }: Context,
): Promise<Result | undefined> {
  if (!idempotentRequest) return undefined;
  const row = await queryOptionalRow<{
    requestHash: string | null;
    result: Result;
  }>(
    database,
    sql`
      SELECT request_hash, result FROM idempotency_keys
      WHERE ${buildKeyCondition(idempotentRequest)}`,
  );
  if (!row?.requestHash || row.requestHash === idempotentRequest.requestHash)
    return row?.result;
  throw new ConflictError('idempotency_key_reused', (t) =>
    t('errors.idempotencyKeyReused'),
  );
}

/**
 * Runs `create` in a transaction, at most once for the context's `Idempotency-Key`. A
 * repeated request gets the first result, which is stored as JSON: return ids, and
 * read the records afterwards. A rejected request leaves its key unused.
 */
export function createOnce<Result>(
  context: Context,
  create: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { pool, clock, idempotentRequest } = context;
  if (!idempotentRequest) return runInTransaction(pool, create);

  const { userId, path, key, requestHash } = idempotentRequest;
  return runInTransaction(pool, async (transaction) => {
    // The insert waits for a concurrent transaction that holds the same key.
    const insertedCount = await writeRows(
      transaction,
      sql`
        INSERT INTO idempotency_keys (user_id, path, key, request_hash, created_at)
        VALUES (${userId}, ${path}, ${key}, ${requestHash}, ${clock.now()})
        ON CONFLICT DO NOTHING`,
    );
    if (insertedCount === 0)
      return (await findEarlierResult(transaction, context)) as Result;

    const result = await create(transaction);
    await writeOneRow(
      transaction,
      sql`
        UPDATE idempotency_keys SET result = ${JSON.stringify(result)}
        WHERE ${buildKeyCondition(idempotentRequest)}`,
    );
    return result;
  });
}

export async function deleteExpiredIdempotencyKeys({
  pool,
  clock,
}: Context): Promise<void> {
  const cutoff = subDays(clock.now(), KEY_RETENTION_DAYS);
  await writeRows(
    pool,
    sql`DELETE FROM idempotency_keys WHERE created_at < ${cutoff}`,
  );
}
