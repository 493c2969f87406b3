import {
  queryRows,
  sql,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Locale } from '../../shared/locales.ts';

export type Recipient = { userId: string } | { role: 'staff' | 'manager' };

/** A device has one session, and a session has one device. */
export async function replacePushToken(
  database: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM push_tokens WHERE session_id = ${sessionId} AND token <> ${token}`,
  );
  await writeRows(
    database,
    sql`DELETE FROM push_tokens WHERE token = ${token} AND session_id <> ${sessionId}`,
  );
  await writeRows(
    database,
    sql`
      INSERT INTO push_tokens (token, session_id)
      SELECT ${token}, id FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
      ON CONFLICT DO NOTHING`,
  );
}

function buildRecipientCondition(recipient: Recipient): Sql {
  if ('userId' in recipient) return sql`users.id = ${recipient.userId}`;
  return recipient.role === 'manager'
    ? sql`users.role = 'staff' AND users.is_manager`
    : sql`users.role = 'staff'`;
}

export function listPushTokens(
  database: Database,
  recipient: Recipient,
): Promise<{ token: string; locale: Locale }[]> {
  return queryRows(
    database,
    sql`
      SELECT token, locale FROM push_tokens
      JOIN sessions ON sessions.id = push_tokens.session_id
      JOIN users ON users.id = sessions.user_id
      WHERE ${buildRecipientCondition(recipient)} AND users.notifications_enabled`,
  );
}

export async function deletePushToken(
  database: Database,
  token: string,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM push_tokens WHERE token = ${token}`,
  );
}

export interface PendingReceipt {
  id: string;
  token: string;
  sentAt: Date;
}

export async function insertPendingReceipt(
  database: Database,
  receipt: PendingReceipt,
): Promise<void> {
  await writeRows(
    database,
    sql`
      INSERT INTO push_receipts (id, token, sent_at)
      SELECT ${receipt.id}, token, ${receipt.sentAt}
      FROM push_tokens WHERE token = ${receipt.token} FOR KEY SHARE`,
  );
}

export function listPendingReceipts(
  database: Database,
  sentBefore: Date,
  limit: number,
): Promise<PendingReceipt[]> {
  return queryRows(
    database,
    sql`
      SELECT id, token, sent_at FROM push_receipts
      WHERE sent_at <= ${sentBefore} ORDER BY sent_at LIMIT ${limit}`,
  );
}

export async function deletePendingReceipts(
  database: Database,
  receiptIds: string[],
  sentBefore: Date,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM push_receipts WHERE id = ANY (${receiptIds}) OR sent_at < ${sentBefore}`,
  );
}
