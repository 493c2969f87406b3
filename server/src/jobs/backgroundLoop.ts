import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';

interface BackgroundLoopOptions {
  intervalMs: number;
  /** `signal` aborts when the loop is stopped. */
  runIteration: (signal: AbortSignal) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Repeats `runIteration`, `intervalMs` after it resolves or rejects. */
export function startBackgroundLoop({
  intervalMs,
  runIteration,
  onError,
}: BackgroundLoopOptions): { stop(): Promise<void> } {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await runIteration(signal).catch(onError);
      // An abort rejects the delay, and the loop condition then ends the loop.
      await delay(intervalMs, undefined, { signal }).catch(noop);
    }
  }

  const finished = runLoop();
  return {
    stop() {
      controller.abort();
      return finished;
    },
  };
}
