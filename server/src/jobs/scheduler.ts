import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { Context } from '../context.ts';

/**
 * A function of `clock.now()` that every process runs at an interval. It must be
 * idempotent, and correct when two processes run it at the same time.
 */
export interface ScheduledTask {
  intervalSeconds: number;
  run: (context: Context) => Promise<void>;
}

async function repeatTask(
  context: Context,
  task: ScheduledTask,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await task.run(context);
    } catch (error) {
      context.logger.error(
        { err: error, task: task.run.name },
        'Scheduled task failed',
      );
    }
    // An abort rejects the delay, and the loop condition then ends the loop.
    await delay(task.intervalSeconds * 1000, undefined, { signal }).catch(noop);
  }
}

export function startScheduler(
  context: Context,
  tasks: ScheduledTask[],
): { stop(): Promise<void> } {
  const loops = tasks.map((task) => {
    const controller = new AbortController();
    return {
      controller,
      finished: repeatTask(context, task, controller.signal),
    };
  });
  return {
    async stop() {
      for (const loop of loops) loop.controller.abort();
      await Promise.all(loops.map((loop) => loop.finished));
    },
  };
}
