import { throttle } from 'es-toolkit';
import pg from 'pg';
import type { Context } from '../context.ts';
import type { SocketRegistry } from './socketRegistry.ts';
import {
  NOTIFICATION_CHANNEL,
  type Topic,
  type TopicMessage,
} from './topics.ts';

const RECONNECT_DELAY_MS = 1_000;
const CONNECTION_TIMEOUT_MS = 5_000;
// The listener never writes, so only a TCP probe detects an unreachable host.
// The operating system's default delay is 2 hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Delivers the messages that any process publishes to this process's sockets. */
export async function startTopicListener(
  context: Context,
  sockets: SocketRegistry,
  topics: Topic<unknown>[],
): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const receiversByName = new Map(
    topics.map((topic) => [topic.name, createReceiver(topic)]),
  );
  let client: pg.Client;
  let reconnectTimeout: NodeJS.Timeout | undefined;
  let deliveryQueue = Promise.resolve();

  function logError(error: unknown): void {
    context.logger.warn({ err: error }, 'Topic listener error');
  }

  function handleLostMessage(error: unknown): void {
    logError(error);
    // The clients refetch when they reconnect.
    sockets.disconnect({ everyone: true });
  }

  /** One at a time, so that sockets receive events in commit order. */
  function enqueueDelivery(topic: Topic<unknown>, payload: unknown): void {
    deliveryQueue = deliveryQueue
      .then(() => topic.deliver(sockets, payload, context))
      .catch(handleLostMessage);
  }

  function createReceiver(topic: Topic<unknown>): (payload: unknown) => void {
    if (!topic.batchIntervalMs)
      return (payload) => enqueueDelivery(topic, payload);

    const pendingItems = new Set<unknown>();
    const flushItems = throttle(
      () => {
        enqueueDelivery(topic, [...pendingItems]);
        pendingItems.clear();
      },
      topic.batchIntervalMs,
      { signal: stopController.signal },
    );
    return (items) => {
      for (const item of items as unknown[]) pendingItems.add(item);
      flushItems();
    };
  }

  function receiveMessage(json: string): void {
    try {
      const { name, payload } = JSON.parse(json) as TopicMessage;
      receiversByName.get(name)?.(payload);
    } catch (error) {
      handleLostMessage(error);
    }
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: context.config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', logError);
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      // A standby rejects LISTEN and keeps the connection open.
      await client.end();
      throw error;
    }
    // Sockets that were open without a listener have missed events and revocations.
    sockets.disconnect({ everyone: true });
    client.on('notification', ({ payload = '' }) => receiveMessage(payload));
  }

  function scheduleReconnect(): void {
    if (stopController.signal.aborted) return;
    reconnectTimeout = setTimeout(
      () => void connectClient().catch(logError),
      RECONNECT_DELAY_MS,
    );
  }

  await connectClient();
  return {
    async stop() {
      stopController.abort();
      clearTimeout(reconnectTimeout);
      await client.end();
      await deliveryQueue;
    },
  };
}
