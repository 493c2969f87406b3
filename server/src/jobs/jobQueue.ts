import { EventEmitter } from 'node:events';
import { noop } from 'es-toolkit';
import {
  Logger,
  run,
  runOnce,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context.ts';
import { queryOneRow, sql, type Database } from '../database/query.ts';
import { startBackgroundLoop } from './backgroundLoop.ts';
import { createWorkerPool } from './workerPool.ts';

const WORKER_RESTART_DELAY_MS = 1_000;
const WORKER_CONCURRENCY = 4;
const MAX_ATTEMPTS = 12;

/** Work that calls a provider. A job that throws is retried with backoff. */
export interface Job<Payload> {
  name: string;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await queryOneRow(
    database,
    sql`
      SELECT id FROM graphile_worker.add_job(
        ${job.name}, ${JSON.stringify(payload)}, max_attempts => ${MAX_ATTEMPTS}
      )`,
  );
}

function buildRunnerOptions(
  context: Context,
  pgPool: Pool,
  jobs: Job<unknown>[],
): RunnerOptions {
  return {
    pgPool,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown) => job.run(context, payload),
      ]),
    ),
  };
}

/** Resolves once the worker has stopped, after an abort or a database error. */
async function runWorker(
  options: RunnerOptions,
  signal: AbortSignal,
  onPoolCreated: (workerPoolId: string) => void,
): Promise<void> {
  if (signal.aborted) return;
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => onPoolCreated(workerPool.id));
  const interrupted = new Promise((resolve) => {
    signal.onabort = resolve;
    events.on('stop', resolve);
    // graphile-worker caches a failure of its first query, and then fetches no job.
    events.on('worker:getJob:error', resolve);
  });

  const runner = await run({
    ...options,
    events,
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: [],
    // Without batching, a failure to record a job's result is an unhandled
    // rejection, which terminates the process. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  await interrupted;
  // stop() rejects if the runner has stopped by itself.
  await runner.stop().catch(noop);
  await runner.promise;
}

/** Keeps a worker running. A job whose result was not recorded runs again. */
export function startJobWorker(
  context: Context,
  jobs: Job<unknown>[],
): { stop(): Promise<void> } {
  const pool = createWorkerPool(context);
  let previousPoolId: string | undefined;
  const loop = startBackgroundLoop({
    intervalMs: WORKER_RESTART_DELAY_MS,
    async runIteration(signal) {
      if (previousPoolId) {
        // Its jobs would otherwise stay locked for 4 hours.
        await queryOneRow(
          pool,
          sql`SELECT graphile_worker.force_unlock_workers(${[previousPoolId]})`,
        );
      }
      await runWorker(
        buildRunnerOptions(context, pool, jobs),
        signal,
        (poolId) => {
          previousPoolId = poolId;
        },
      );
    },
    onError: (error) =>
      context.logger.error({ err: error }, 'Job worker failed'),
  });
  return {
    async stop() {
      await loop.stop();
      await pool.end();
    },
  };
}

export function runQueuedJobs(
  context: Context,
  jobs: Job<unknown>[],
): Promise<void> {
  return runOnce(buildRunnerOptions(context, context.pool, jobs));
}
