import { z } from 'zod';
import type { Context, Session } from '../context.ts';
import { resourceTagSchema } from '../http/resourceTags.ts';

/** Each socket message is one JSON object whose `type` names the event. */
export interface SocketEvent {
  type: string;
  [property: string]: unknown;
}

export type SocketEventSchema = z.ZodObject<{ type: z.ZodLiteral<string> }>;

export interface SocketHandler<
  Schema extends SocketEventSchema = SocketEventSchema,
> {
  schema: Schema;
  /** A returned event is the reply; a thrown RequestError becomes an `error` event. */
  handle(
    context: Context,
    session: Session,
    event: z.output<Schema>,
  ): Promise<SocketEvent | undefined>;
}

const invalidationEventSchema = z
  .object({
    type: z.literal('cache:invalidate'),
    tags: z.array(resourceTagSchema),
  })
  .meta({ id: 'InvalidationEvent' });

const heartbeatEventSchema = z
  .object({ type: z.literal('heartbeat') })
  .meta({ id: 'HeartbeatEvent' });

export const socketErrorEventSchema = z
  .object({
    type: z.literal('error'),
    requestId: z
      .string()
      .optional()
      .meta({ description: 'The `requestId` of the rejected event.' }),
    code: z.string(),
    message: z.string(),
  })
  .meta({ id: 'SocketErrorEvent' });

export const coreSocketEvents: SocketEventSchema[] = [
  invalidationEventSchema,
  heartbeatEventSchema,
  socketErrorEventSchema,
];
