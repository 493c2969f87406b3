import type { RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Context } from './context.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import { deleteExpiredIdempotencyKeys } from './http/idempotency.ts';
import { runQueuedJobs, startJobWorker } from './jobs/jobQueue.ts';
import { startScheduler } from './jobs/scheduler.ts';
import { modules } from './modules/index.ts';
import { findSession, isErasedSession } from './modules/users/sessions.ts';
import { createSocketServer } from './realtime/socketServer.ts';
import { startTopicListener } from './realtime/topicListener.ts';
import { coreTopics } from './realtime/topics.ts';

const IDLE_CHECK_INTERVAL_MS = 100;
// Covers a 200 MB video upload over a mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Longer than a proxy's usual 60 s, so that the proxy closes idle connections.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Ends a stalled upload or download long before REQUEST_TIMEOUT_MS.
const INACTIVITY_TIMEOUT_MS = 120_000;

export interface Server {
  /** Accepts HTTP requests and sockets; resolves to the bound port. */
  listen(): Promise<number>;
  /** Starts the job worker and the scheduler. */
  startBackgroundWork(): Promise<void>;
  /** Runs every scheduled task once, then every queued job. */
  runBackgroundWorkOnce(): Promise<void>;
  /** Finishes the work in progress, then closes every connection and the pool. */
  close(): Promise<void>;
}

/** `middleware` runs before every route. */
export function createServer(
  context: Context,
  middleware: RequestHandler[] = [],
): Server {
  const tasks = [
    ...modules.flatMap((module) => module.scheduledTasks ?? []),
    { run: deleteExpiredIdempotencyKeys, intervalSeconds: 3600 },
  ];
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const topics = modules.flatMap((module) => module.topics ?? []);

  const app = createHttpApp(context, {
    middleware,
    findSession,
    isErasedSession,
    routes: modules.flatMap((module) => module.routes ?? []),
    routers: modules.flatMap((module) => module.createRouter?.(context) ?? []),
  });
  const httpServer = createHttpServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    app,
  );
  httpServer.setTimeout(INACTIVITY_TIMEOUT_MS);
  const socketServer = createSocketServer(context, {
    httpServer,
    findSession,
    handlers: modules.flatMap((module) => module.socketHandlers ?? []),
  });
  const runningServices: { stop(): Promise<void> }[] = [];

  return {
    async listen() {
      runningServices.push(
        await startTopicListener(context, socketServer.sockets, [
          ...coreTopics,
          ...topics,
        ]),
      );
      httpServer.listen(context.config.port, context.config.host);
      await once(httpServer, 'listening');
      return (httpServer.address() as AddressInfo).port;
    },

    startBackgroundWork() {
      runningServices.push(
        startJobWorker(context, jobs),
        startScheduler(context, tasks),
      );
      return Promise.resolve();
    },

    async runBackgroundWorkOnce() {
      for (const task of tasks) await task.run(context);
      await runQueuedJobs(context, jobs);
    },

    async close() {
      const httpClosed = once(httpServer, 'close');
      httpServer.close();
      // close() skips a keep-alive connection that is still serving a request.
      const interval = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      socketServer.close();
      await Promise.all([
        httpClosed,
        ...runningServices.map((service) => service.stop()),
      ]);
      clearInterval(interval);
      await context.pool.end();
    },
  };
}
