import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Context, Session } from '../context.ts';
import { toRequestError } from '../http/errorHandler.ts';
import { NotFoundError, UnauthorizedError } from '../http/errors.ts';
import { parseInput } from '../http/parseInput.ts';
import type {
  socketErrorEventSchema,
  SocketEvent,
  SocketHandler,
} from './socketEvents.ts';
import { sendMessage } from './socketRegistry.ts';
import { renderText } from '../i18n/i18n.ts';

const MAX_QUEUED_MESSAGES = 50;
const CLOSE_CODE_INVALID_PAYLOAD = 1007;
export const CLOSE_CODE_POLICY_VIOLATION = 1008;

const envelopeSchema = z.looseObject({
  type: z.string(),
  requestId: z.string().max(100).optional(),
});

type Envelope = z.output<typeof envelopeSchema>;

interface Connection {
  socket: WebSocket;
  handlers: SocketHandler[];
  /** Reads the session again, and counts the message against the rate limit. */
  authorizeMessage(): Promise<Session | undefined>;
}

function parseEnvelope(message: Buffer): Envelope | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(message.toString()));
  } catch {
    return undefined;
  }
}

async function handleEnvelope(
  context: Context,
  connection: Connection,
  envelope: Envelope,
): Promise<SocketEvent | undefined> {
  let session: Session | undefined;
  try {
    session = await connection.authorizeMessage();
    if (!session) throw new UnauthorizedError();
    const handler = connection.handlers.find(
      ({ schema }) => schema.shape.type.value === envelope.type,
    );
    if (!handler) throw new NotFoundError('notFound.action');
    return await handler.handle(
      context,
      session,
      parseInput(handler.schema, envelope),
    );
  } catch (error) {
    const { status, code, text } = toRequestError(error);
    if (status >= 500) {
      context.logger.error(
        { err: error, type: envelope.type },
        'Socket handler failed',
      );
    }
    return {
      type: 'error',
      requestId: envelope.requestId,
      code,
      message: renderText(text, session?.locale ?? 'en'),
    } satisfies z.input<typeof socketErrorEventSchema>;
  }
}

/** Handles the messages of one socket one at a time, which keeps their order. */
export function receiveMessages(
  context: Context,
  connection: Connection,
): void {
  const { socket } = connection;
  let queue = Promise.resolve();
  let queuedCount = 0;

  socket.on('message', (message: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    if (queuedCount >= MAX_QUEUED_MESSAGES) {
      return socket.close(CLOSE_CODE_POLICY_VIOLATION);
    }
    const envelope = parseEnvelope(message);
    if (!envelope) return socket.close(CLOSE_CODE_INVALID_PAYLOAD);

    queuedCount += 1;
    queue = queue.then(async () => {
      const reply = await handleEnvelope(context, connection, envelope);
      if (reply) sendMessage(socket, JSON.stringify(reply));
      if (reply?.code === 'rate_limited') {
        socket.close(CLOSE_CODE_POLICY_VIOLATION);
      }
      queuedCount -= 1;
    });
  });
}
