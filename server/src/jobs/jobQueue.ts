import { Logger, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context.ts';
import { queryOneRow, sql, type Database } from '../database/query.ts';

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
  jobs: Job<unknown>[],
): RunnerOptions {
  return {
    pgPool: context.pool,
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

export function startJobWorker(
  context: Context,
  jobs: Job<unknown>[],
): Promise<{ stop(): Promise<void> }> {
  return run({
    ...buildRunnerOptions(context, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: [],
  });
}

export function runQueuedJobs(
  context: Context,
  jobs: Job<unknown>[],
): Promise<void> {
  return runOnce(buildRunnerOptions(context, jobs));
}
