import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { markChatRead } from './markChat.ts';
import { listChatMessages } from './readChats.ts';
import {
  chatMessageSchema,
  chatSummarySchema,
  historyQuerySchema,
  readReceiptSchema,
} from './schemas.ts';
import { getThreadState } from './threadQueries.ts';

export const chatRoutes: Route[] = [
  defineRoute({
    operationId: 'getChatSummary',
    summary: "Count the unread messages in the user's thread",
    method: 'get',
    path: '/chat',
    access: 'user',
    tags: ['Chat'],
    response: chatSummarySchema,
    handle: ({ pool }, { session }) =>
      getThreadState(pool, { userId: session.userId, role: 'traveller' }),
  }),
  defineRoute({
    operationId: 'listChatMessages',
    summary: "List the messages in the user's thread, newest first",
    method: 'get',
    path: '/chat/messages',
    access: 'user',
    tags: ['Chat'],
    query: historyQuerySchema,
    response: createPageSchema(chatMessageSchema),
    handle: (context, { session, query }) =>
      listChatMessages(context, session.userId, query),
  }),
  defineRoute({
    operationId: 'markChatRead',
    summary: "Mark staff's messages as read",
    method: 'post',
    path: '/chat/read',
    access: 'user',
    tags: ['Chat'],
    body: readReceiptSchema,
    handle: (context, { session, body }) =>
      markChatRead(
        context,
        session,
        { userId: session.userId, role: 'traveller' },
        body.sequenceNumber,
      ),
  }),
];
