import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { markChatAnswered, markChatRead } from './markChat.ts';
import { getChatThread, getInbox, listChatMessages } from './readChats.ts';
import {
  chatMessageSchema,
  chatThreadSchema,
  historyQuerySchema,
  inboxCursorSchema,
  inboxSchema,
  readReceiptSchema,
} from './schemas.ts';

/** A thread's `:id` is the id of the traveller who owns it. */
export const staffChatRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaffChats',
    summary: 'List the threads, unanswered first',
    method: 'get',
    path: '/staff/chats',
    access: 'staff',
    tags: ['Chat'],
    query: z.object({ cursor: inboxCursorSchema }),
    response: inboxSchema,
    handle: (context, { query }) => getInbox(context, query.cursor),
  }),
  defineRoute({
    operationId: 'getStaffChat',
    summary: "Get a traveller's thread with their details and bookings",
    method: 'get',
    path: '/staff/chats/:id',
    access: 'staff',
    tags: ['Chat', 'Bookings'],
    params: idParamsSchema,
    response: chatThreadSchema,
    handle: (context, { params }) => getChatThread(context, params.id),
  }),
  defineRoute({
    operationId: 'listStaffChatMessages',
    summary: "List the messages in a traveller's thread, newest first",
    method: 'get',
    path: '/staff/chats/:id/messages',
    access: 'staff',
    tags: ['Chat'],
    params: idParamsSchema,
    query: historyQuerySchema,
    response: createPageSchema(chatMessageSchema),
    handle: (context, { params, query }) =>
      listChatMessages(context, params.id, query),
  }),
  defineRoute({
    operationId: 'markStaffChatRead',
    summary: "Mark a traveller's messages as read",
    method: 'post',
    path: '/staff/chats/:id/read',
    access: 'staff',
    tags: ['Chat'],
    params: idParamsSchema,
    body: readReceiptSchema,
    handle: (context, { session, params, body }) =>
      markChatRead(
        context,
        session,
        { userId: params.id, role: 'staff' },
        body.sequenceNumber,
      ),
  }),
  defineRoute({
    operationId: 'markStaffChatAnswered',
    summary: 'Mark a thread as needing no reply, unless it has a newer message',
    method: 'post',
    path: '/staff/chats/:id/answered',
    access: 'staff',
    tags: ['Chat'],
    params: idParamsSchema,
    body: readReceiptSchema,
    handle: (context, { session, params, body }) =>
      markChatAnswered(context, session, params.id, body.sequenceNumber),
  }),
];
