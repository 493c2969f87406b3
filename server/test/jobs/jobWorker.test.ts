import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startJobWorker } from '../../src/jobs/jobQueue.ts';
import { createBarrier } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';

/** Holds the worker's LISTEN at the barrier, and then rejects it. */
function interceptListen() {
  const barrier = createBarrier();
  const sendQuery = pg.Client.prototype.query;
  const spy = vi
    .spyOn(pg.Client.prototype, 'query')
    .mockImplementation(async function (statement, ...args) {
      if (!String(statement).includes('LISTEN "jobs:insert"'))
        return sendQuery.call(this, statement, ...args);
      if (statement.startsWith('UNLISTEN')) return;
      await barrier.waitForRelease();
      throw new Error('Connection terminated unexpectedly');
    });
  onTestFinished(() => spy.mockRestore());
  return barrier;
}

function watchUnhandledRejections() {
  const listener = vi.fn();
  process.on('unhandledRejection', listener);
  onTestFinished(() => void process.off('unhandledRejection', listener));
  return listener;
}

test('a LISTEN that fails after its worker has stopped is no unhandled rejection', async () => {
  const { context } = await startTestServer();
  const barrier = interceptListen();
  const onUnhandledRejection = watchUnhandledRejections();
  const worker = startJobWorker(context, [{ name: 'unused', run: vi.fn() }]);
  await barrier.waitForArrival();
  await worker.stop();

  barrier.release();
  await yieldToEventLoop();

  expect(onUnhandledRejection).not.toHaveBeenCalled();
});
