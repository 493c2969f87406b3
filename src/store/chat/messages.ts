import type { ChatMessage } from '../../services/api/generatedApi';

/** One side of a thread. In their own thread, staff are on the traveller's side. */
export interface Participant {
  /** The owner of the thread. */
  userId: string;
  role: ChatMessage['senderRole'];
}

/** A message that the server has not acknowledged. */
export interface UnsentMessage extends Pick<
  ChatMessage,
  'userId' | 'requestId' | 'senderRole' | 'text' | 'booking' | 'sentAt'
> {
  bookingId?: string;
  /** After a timeout, the server's history lacks it (`timed_out`) or is out of reach (`unconfirmed`). */
  status: 'sending' | 'timed_out' | 'unconfirmed' | 'refused';
  rejectionMessage?: string;
}

export type DisplayedMessage = ChatMessage | UnsentMessage;

export function isUnsent(message: DisplayedMessage): message is UnsentMessage {
  return 'status' in message;
}

/**
 * Returns the union in sequence order. Unchanged messages keep their identity, so
 * their rows do not render again, and without any change `known` itself is returned.
 */
export function mergeMessages(
  known: ChatMessage[],
  received: ChatMessage[],
): ChatMessage[] {
  const messagesById = new Map(known.map((message) => [message.id, message]));
  const changes = received.filter(({ id, readAt }) => {
    const knownMessage = messagesById.get(id);
    return !knownMessage || (knownMessage.readAt === null && readAt !== null);
  });
  if (changes.length === 0) return known;

  for (const message of changes) messagesById.set(message.id, message);
  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/**
 * The sequence number up to which `messages` cannot be stale: it precedes the first
 * gap, and the first message that can still get a read receipt.
 */
export function findSyncedSequenceNumber(
  messages: ChatMessage[],
): number | undefined {
  if (!messages[0]) return undefined;
  let syncedNumber = messages[0].sequenceNumber - 1;
  for (const { sequenceNumber, readAt } of messages) {
    if (sequenceNumber !== syncedNumber + 1 || readAt === null) break;
    syncedNumber = sequenceNumber;
  }
  return syncedNumber;
}
