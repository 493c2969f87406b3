import { z } from 'zod';
import { createTextSchema, instantSchema } from '../../http/inputSchemas.ts';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { contactSchema, userSchema } from '../users/schemas.ts';
import { toMessageKey } from '../../i18n/i18n.ts';

const MAX_TEXT_LENGTH = 2000;

const roleSchema = userSchema.shape.role;
const sequenceNumberSchema = z.int32().min(0);

/** One side of a thread. In their own thread, staff are on the traveller's side. */
export interface Participant {
  /** The owner of the thread. */
  userId: string;
  role: z.output<typeof roleSchema>;
}

export const chatMessageSchema = z
  .object({
    id: z.string(),
    userId: z.string().meta({ description: 'The owner of the thread.' }),
    sequenceNumber: z
      .int()
      .meta({ description: 'Counts from 1 within the thread, without gaps.' }),
    requestId: z.string(),
    senderRole: roleSchema,
    text: z.string(),
    booking: z
      .object({ id: z.string(), code: z.string(), packageTitle: z.string() })
      .nullable(),
    sentAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'ChatMessage' });

export type ChatMessage = z.output<typeof chatMessageSchema>;

export const chatSendEventSchema = z
  .object({
    type: z.literal('chat:send'),
    requestId: createTextSchema(100).min(1).meta({
      description: 'Unique to the message, and repeated in a resend.',
    }),
    text: createTextSchema(MAX_TEXT_LENGTH).min(
      1,
      toMessageKey('chat.textRequired'),
    ),
    bookingId: z
      .uuid()
      .optional()
      .meta({ description: 'A booking of the owner of the thread.' }),
    userId: z
      .uuid()
      .optional()
      .meta({ description: 'Staff only: the traveller to write to.' }),
  })
  .meta({ id: 'ChatSendEvent' });

export type ChatSendRequest = Omit<
  z.output<typeof chatSendEventSchema>,
  'type'
>;

export const chatMessageEventSchema = z
  .object({ type: z.literal('chat:message'), message: chatMessageSchema })
  .meta({ id: 'ChatMessageEvent' });

export type ChatMessageEvent = z.output<typeof chatMessageEventSchema>;

export const chatReadEventSchema = z
  .object({
    type: z.literal('chat:read'),
    userId: z.string(),
    readerRole: roleSchema,
    sequenceNumber: z.int().meta({
      description: "The other side's messages up to this one are read.",
    }),
    readAt: z.iso.datetime(),
  })
  .meta({ id: 'ChatReadEvent' });

export type ChatReadEvent = z.output<typeof chatReadEventSchema>;

export const readReceiptSchema = z
  .object({
    sequenceNumber: sequenceNumberSchema.meta({
      description: 'The newest message on the screen.',
    }),
  })
  .meta({ id: 'ReadReceipt' });

const sequenceNumberQuerySchema = z.coerce
  .number()
  .pipe(sequenceNumberSchema)
  .optional();

export const historyQuerySchema = z.object({
  cursor: createCursorSchema(sequenceNumberSchema),
  beforeSequenceNumber: sequenceNumberQuerySchema.meta({
    description: 'Lists only older messages, for a client that has no cursor.',
  }),
  afterSequenceNumber: sequenceNumberQuerySchema.meta({
    description: 'Ends the list before this message, for a reconnect.',
  }),
});

export type HistoryQuery = z.output<typeof historyQuerySchema>;

export const chatSummarySchema = z
  .object({ unreadCount: z.int(), lastSequenceNumber: z.int() })
  .meta({ id: 'ChatSummary' });

export const chatThreadSchema = z
  .object({
    ...chatSummarySchema.shape,
    isUnanswered: z.boolean(),
    traveller: contactSchema,
    bookings: z
      .array(bookingSchema)
      .meta({ description: "The traveller's 20 newest bookings." }),
  })
  .meta({ id: 'ChatThread' });

export type ChatThread = z.input<typeof chatThreadSchema>;

const inboxEntrySchema = z
  .object({
    id: z
      .string()
      .meta({ description: "The thread's id, which equals `userId`." }),
    userId: z.string(),
    travellerName: z.string(),
    isUnanswered: z.boolean(),
    unreadCount: z.int(),
    lastText: z.string(),
    lastSenderRole: roleSchema,
    lastSentAt: z.date(),
  })
  .meta({ id: 'InboxEntry' });

export type InboxEntry = z.output<typeof inboxEntrySchema>;

export const inboxSchema = createPageSchema(inboxEntrySchema)
  .extend({ unansweredCount: z.int() })
  .meta({ id: 'Inbox' });

export type Inbox = z.output<typeof inboxSchema>;

export type InboxKey = Pick<
  InboxEntry,
  'isUnanswered' | 'lastSentAt' | 'userId'
>;

export const inboxCursorSchema = createCursorSchema<InboxKey>(
  z.object({
    isUnanswered: z.boolean(),
    lastSentAt: instantSchema,
    userId: z.uuid(),
  }),
);
