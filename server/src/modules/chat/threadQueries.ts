import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type {
  ChatThread,
  InboxEntry,
  InboxKey,
  Participant,
} from './schemas.ts';

type ThreadState = Pick<
  ChatThread,
  'unreadCount' | 'lastSequenceNumber' | 'isUnanswered'
>;

function buildUnreadCountColumn(readerRole: Participant['role']): Sql {
  return sql`(
    SELECT count(*) FROM chat_messages
    WHERE user_id = chat_threads.user_id AND sender_role <> ${readerRole} AND read_at IS NULL
  ) AS unread_count`;
}

export async function getThreadState(
  database: Database,
  reader: Participant,
): Promise<ThreadState> {
  const state = await queryOptionalRow<ThreadState>(
    database,
    sql`
      SELECT last_sequence_number, is_unanswered, ${buildUnreadCountColumn(reader.role)}
      FROM chat_threads WHERE user_id = ${reader.userId}`,
  );
  return (
    state ?? { unreadCount: 0, lastSequenceNumber: 0, isUnanswered: false }
  );
}

/** Reads one page: unanswered threads first, and within each group the newest. */
export function listInboxEntries(
  database: Database,
  cursor?: InboxKey,
): Promise<InboxEntry[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    {
      isUnanswered: sql`is_unanswered`,
      lastSentAt: sql`last_sent_at`,
      userId: sql`chat_threads.user_id`,
    },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT chat_threads.user_id AS id, chat_threads.user_id,
        users.name AS traveller_name, is_unanswered, last_sent_at,
        last_message.text AS last_text, last_message.sender_role AS last_sender_role,
        ${buildUnreadCountColumn('staff')}
      FROM chat_threads
      JOIN users ON users.id = chat_threads.user_id
      CROSS JOIN LATERAL (
        SELECT text, sender_role FROM chat_messages WHERE user_id = chat_threads.user_id
        ORDER BY sequence_number DESC LIMIT 1
      ) AS last_message
      WHERE ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

export async function countUnansweredThreads(
  database: Database,
): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM chat_threads WHERE is_unanswered`,
  );
  return count;
}

/** Resolves to false when the thread is answered, or has a message newer than `sequenceNumber`. */
export async function markThreadAnswered(
  database: Database,
  userId: string,
  sequenceNumber: number,
): Promise<boolean> {
  const rowCount = await writeRows(
    database,
    sql`
      UPDATE chat_threads SET is_unanswered = false
      WHERE user_id = ${userId} AND is_unanswered AND last_sequence_number <= ${sequenceNumber}`,
  );
  return rowCount === 1;
}
