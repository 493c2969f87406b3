import type { Router } from 'express';
import type { Context } from './context.ts';
import type { Route } from './http/defineRoute.ts';
import type { Job } from './jobs/jobQueue.ts';
import type { ScheduledTask } from './jobs/scheduler.ts';
import type {
  SocketEventSchema,
  SocketHandler,
} from './realtime/socketEvents.ts';
import type { Topic } from './realtime/topics.ts';

/** Everything that one feature adds to the server. */
export interface ServerModule {
  /** JSON routes, which also make up openapi.json. */
  routes?: Route[];
  /** Endpoints outside the JSON API: HTML pages, files and webhooks. */
  createRouter?: (context: Context) => Router;
  scheduledTasks?: ScheduledTask[];
  jobs?: Job<unknown>[];
  topics?: Topic<unknown>[];
  /** Events that the module sends to sockets. */
  socketEvents?: SocketEventSchema[];
  /** Events that the module accepts from sockets. */
  socketHandlers?: SocketHandler[];
}
