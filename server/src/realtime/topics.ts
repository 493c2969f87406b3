import type { Context } from '../context.ts';
import { queryOneRow, sql, type Database } from '../database/query.ts';
import type { ResourceTag } from '../http/resourceTags.ts';
import type { Audience, SocketRegistry } from './socketRegistry.ts';

export const NOTIFICATION_CHANNEL = 'pamposh_topics';

/**
 * A message to every server process, which delivers it to its own sockets.
 * PostgreSQL limits the payload to 8,000 bytes of JSON: send ids, not bodies.
 */
export interface Topic<Payload> {
  name: string;
  /**
   * For a payload that is an array. Delivers at most once in this interval, with the
   * distinct items of the messages in between.
   */
  batchIntervalMs?: number;
  deliver(
    sockets: SocketRegistry,
    payload: Payload,
    context: Context,
  ): void | Promise<void>;
}

export interface TopicMessage {
  name: string;
  payload: unknown;
}

/** Inside a transaction, the message is sent only if the transaction commits. */
export async function publishMessage<Payload>(
  database: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  const message: TopicMessage = { name: topic.name, payload };
  await queryOneRow(
    database,
    sql`SELECT pg_notify(${NOTIFICATION_CHANNEL}, ${JSON.stringify(message)})`,
  );
}

const invalidationTopic: Topic<{ audience: Audience; tags: ResourceTag[] }> = {
  name: 'invalidation',
  deliver: (sockets, { audience, tags }) =>
    sockets.send(audience, { type: 'cache:invalidate', tags }),
};

/** Makes the audience's apps refetch the queries that carry `tags`. */
export function publishInvalidation(
  database: Database,
  audience: Audience,
  tags: ResourceTag[],
): Promise<void> {
  return publishMessage(database, invalidationTopic, { audience, tags });
}

const disconnectionTopic: Topic<{ userId: string }> = {
  name: 'disconnection',
  deliver: (sockets, { userId }) => sockets.disconnect({ userId }),
};

/** Call when a session is revoked or a role changes. */
export function disconnectUserSockets(
  database: Database,
  userId: string,
): Promise<void> {
  return publishMessage(database, disconnectionTopic, { userId });
}

export const coreTopics: Topic<unknown>[] = [
  invalidationTopic,
  disconnectionTopic,
];
