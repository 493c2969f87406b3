import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { bookingTables } from '../bookings/queries.ts';
import type { ChatMessage, HistoryQuery, Participant } from './schemas.ts';

const messageColumns = sql`
  id, user_id, sequence_number, request_id, sender_role, text, sent_at, read_at,
  (
    SELECT json_build_object(
      'id', bookings.id, 'code', bookings.code, 'packageTitle', bookings.package_title
    )
    FROM ${bookingTables} WHERE bookings.id = chat_messages.booking_id
  ) AS booking`;

export interface NewMessage extends Pick<
  ChatMessage,
  'userId' | 'requestId' | 'senderRole' | 'text' | 'sentAt'
> {
  senderId: string;
  bookingId?: string;
}

export function findMessage(
  database: Database,
  messageId: string,
): Promise<ChatMessage | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${messageColumns} FROM chat_messages WHERE id = ${messageId}`,
  );
}

export function findMessageByRequestId(
  database: Database,
  { userId, senderId, requestId }: NewMessage,
): Promise<ChatMessage | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${messageColumns} FROM chat_messages
      WHERE user_id = ${userId} AND sender_id = ${senderId} AND request_id = ${requestId}`,
  );
}

/** Takes the thread's next sequence number, and creates the thread if it is new. */
export function insertMessage(
  transaction: Transaction,
  message: NewMessage,
): Promise<ChatMessage> {
  return queryOneRow(
    transaction,
    sql`
      WITH thread AS (
        INSERT INTO chat_threads (user_id, last_sequence_number, last_sent_at, is_unanswered)
        VALUES (${message.userId}, 1, ${message.sentAt}, ${message.senderRole === 'traveller'})
        ON CONFLICT (user_id) DO UPDATE
        SET last_sequence_number = chat_threads.last_sequence_number + 1,
          last_sent_at = excluded.last_sent_at, is_unanswered = excluded.is_unanswered
        RETURNING user_id, last_sequence_number, last_sent_at
      )
      INSERT INTO chat_messages (
        user_id, sequence_number, sent_at, sender_id, sender_role, request_id, text, booking_id
      )
      SELECT user_id, last_sequence_number, last_sent_at, ${message.senderId},
        ${message.senderRole}, ${message.requestId}, ${message.text}, ${message.bookingId}
      FROM thread
      RETURNING ${messageColumns}`,
  );
}

/** Reads one page, newest first. */
export function listMessages(
  database: Database,
  userId: string,
  { cursor, beforeSequenceNumber, afterSequenceNumber = 0 }: HistoryQuery,
): Promise<ChatMessage[]> {
  const upperBound = cursor ?? beforeSequenceNumber;
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { upperBound: sql`sequence_number` },
    upperBound === undefined ? undefined : { upperBound },
  );
  return queryRows(
    database,
    sql`
      SELECT ${messageColumns} FROM chat_messages
      WHERE user_id = ${userId} AND sequence_number > ${afterSequenceNumber}
        AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

/** Resolves to the highest sequence number that it marked, or null for none. */
export async function markMessagesRead(
  transaction: Transaction,
  reader: Participant,
  maxSequenceNumber: number,
  now: Date,
): Promise<number | null> {
  const { sequenceNumber } = await queryOneRow<{
    sequenceNumber: number | null;
  }>(
    transaction,
    sql`
      WITH marked AS (
        UPDATE chat_messages SET read_at = ${now}, is_push_pending = false
        WHERE user_id = ${reader.userId} AND sender_role <> ${reader.role}
          AND read_at IS NULL AND sequence_number <= ${maxSequenceNumber}
        RETURNING sequence_number
      )
      SELECT max(sequence_number) AS sequence_number FROM marked`,
  );
  return sequenceNumber;
}

/** Of the messages that it claims, returns the newest for each side of a thread. */
export function claimPendingPushesForUpdate(
  transaction: Transaction,
  sentBefore: Date,
  limit: number,
): Promise<{ messageId: string }[]> {
  return queryRows(
    transaction,
    sql`
      WITH pending AS (
        SELECT id FROM chat_messages WHERE is_push_pending AND sent_at <= ${sentBefore}
        ORDER BY sent_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED
      ), claimed AS (
        UPDATE chat_messages SET is_push_pending = false
        WHERE id IN (SELECT id FROM pending)
        RETURNING id, user_id, sender_role, sequence_number
      )
      SELECT DISTINCT ON (user_id, sender_role) id AS message_id FROM claimed
      ORDER BY user_id, sender_role, sequence_number DESC`,
  );
}
