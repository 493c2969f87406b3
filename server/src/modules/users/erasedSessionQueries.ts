import {
  hasRows,
  sql,
  writeRows,
  type Database,
} from '../../database/query.ts';

/** Call before the user's sessions are deleted. */
export async function insertErasedSessions(
  database: Database,
  userId: string,
): Promise<void> {
  await writeRows(
    database,
    sql`
      INSERT INTO erased_sessions (token_hash, expires_at)
      SELECT token_hash, expires_at FROM sessions WHERE user_id = ${userId}`,
  );
}

export function hasErasedSession(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`SELECT FROM erased_sessions WHERE token_hash = ${tokenHash}`,
  );
}

export async function deleteExpiredErasedSessions(
  database: Database,
  now: Date,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM erased_sessions WHERE expires_at <= ${now}`,
  );
}
