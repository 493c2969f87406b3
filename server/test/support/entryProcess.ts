import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';

const STARTUP_TIMEOUT_MS = 90_000;

/** Runs an entry point for the current test, with `environment` as its only variables. */
export function spawnEntryPoint(path: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: join(import.meta.dirname, '../..'),
    env: environment,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const closed = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await closed;
  });

  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),

    async waitForOutput(text: string) {
      await expect
        .poll(() => output.stdout + output.stderr, {
          timeout: STARTUP_TIMEOUT_MS,
        })
        .toContain(text);
      return output.stdout;
    },

    async waitForExit() {
      const [exitCode] = await closed;
      return { exitCode, stderr: output.stderr };
    },
  };
}
