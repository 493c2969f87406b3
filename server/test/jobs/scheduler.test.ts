import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startScheduler } from '../../src/jobs/scheduler.ts';
import { createTestLogger } from '../support/testLogger.ts';

test('a task that fails runs again at its next interval', async () => {
  const { logger } = createTestLogger();
  const run = vi.fn().mockRejectedValue(new Error('task failed'));

  const scheduler = startScheduler({ logger }, [
    { run, intervalSeconds: 0.01 },
  ]);
  onTestFinished(() => scheduler.stop());

  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
});

test('stop waits for a running task, but not for its interval', async () => {
  const { logger } = createTestLogger();
  const run = vi.fn(() => yieldToEventLoop());
  const scheduler = startScheduler({ logger }, [
    { run, intervalSeconds: 3600 },
  ]);

  await scheduler.stop();

  expect(run).toHaveResolvedTimes(1);
});
