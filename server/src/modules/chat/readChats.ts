import { pick } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { toPage, type Page } from '../../http/pagination.ts';
import { listUserBookings } from '../bookings/reading/readBookings.ts';
import { findContact } from '../users/staffQueries.ts';
import { listMessages } from './messageQueries.ts';
import type {
  ChatMessage,
  ChatThread,
  HistoryQuery,
  Inbox,
  InboxKey,
} from './schemas.ts';
import {
  countUnansweredThreads,
  getThreadState,
  listInboxEntries,
} from './threadQueries.ts';

export async function listChatMessages(
  { pool }: Context,
  userId: string,
  query: HistoryQuery,
): Promise<Page<ChatMessage>> {
  const messages = await listMessages(pool, userId, query);
  return toPage(messages, (message) => message.sequenceNumber);
}

export async function getInbox(
  { pool }: Context,
  cursor?: InboxKey,
): Promise<Inbox> {
  const entries = await listInboxEntries(pool, cursor);
  return {
    ...toPage(entries, (entry): InboxKey =>
      pick(entry, ['isUnanswered', 'lastSentAt', 'userId']),
    ),
    unansweredCount: await countUnansweredThreads(pool),
  };
}

/** A traveller without messages has an empty thread, which staff can start. */
export async function getChatThread(
  context: Context,
  userId: string,
): Promise<ChatThread> {
  const traveller = await findContact(context.pool, userId);
  if (!traveller) throw new NotFoundError('notFound.chat');
  const state = await getThreadState(context.pool, { userId, role: 'staff' });
  const bookings = await listUserBookings(context, userId);
  return { ...state, traveller, bookings: bookings.items };
}
