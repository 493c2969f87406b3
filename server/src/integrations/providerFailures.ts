import type { Context } from '../context.ts';
import {
  writeOneRow,
  sql,
  type Database,
  writeRows,
} from '../database/query.ts';

export const PROVIDER_SERVICES = ['payments', 'refunds', 'pushes'] as const;

export interface ProviderCall {
  service: (typeof PROVIDER_SERVICES)[number];
  /** Identifies what is retried, so that another call's success does not hide a failure. */
  callKey: string;
}

export function recordProviderFailure(
  { pool, clock }: Context,
  { service, callKey }: ProviderCall,
  reason: string,
): Promise<void> {
  return writeOneRow(
    pool,
    sql`
      INSERT INTO provider_failures (service, call_key, first_failed_at, last_failed_at, reason)
      VALUES (${service}, ${callKey}, ${clock.now()}, ${clock.now()}, ${reason})
      ON CONFLICT (service, call_key)
        DO UPDATE SET last_failed_at = excluded.last_failed_at, reason = excluded.reason`,
  );
}

export async function clearProviderFailure(
  database: Database,
  { service, callKey }: ProviderCall,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM provider_failures WHERE service = ${service} AND call_key = ${callKey}`,
  );
}

/** Records a rejection of `operation` as a failure of `call`, and clears that on success. */
export async function monitorProviderCall<Result>(
  context: Context,
  call: ProviderCall,
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = await operation().catch(async (error: Error) => {
    await recordProviderFailure(context, call, error.message);
    throw error;
  });
  await clearProviderFailure(context.pool, call);
  return result;
}
