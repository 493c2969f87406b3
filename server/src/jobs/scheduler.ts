import type { Context } from '../context.ts';
import { startBackgroundLoop } from './backgroundLoop.ts';

/**
 * A function of `clock.now()` that every process runs at an interval. It must be
 * idempotent, and correct when two processes run it at the same time.
 */
export interface ScheduledTask {
  intervalSeconds: number;
  run: (context: Context) => Promise<void>;
}

export function startScheduler(
  context: Context,
  tasks: ScheduledTask[],
): { stop(): Promise<void> } {
  const loops = tasks.map((task) =>
    startBackgroundLoop({
      intervalMs: task.intervalSeconds * 1000,
      runIteration: () => task.run(context),
      onError: (error) =>
        context.logger.error(
          { err: error, task: task.run.name },
          'Scheduled task failed',
        ),
    }),
  );
  return {
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
    },
  };
}
