import {
  queryOptionalRow,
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

export async function hasErasedSession(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    sql`SELECT expires_at FROM erased_sessions WHERE token_hash = ${tokenHash}`,
  );
  return row !== undefined;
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
