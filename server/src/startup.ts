import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** An error in the set-up, printed to the operator without a stack trace. */
export class StartupError extends Error {}

function describeStartupFailure(error: unknown): unknown {
  if (error instanceof StartupError) return error.message;
  const { syscall, message } = error as NodeJS.ErrnoException;
  if (syscall !== 'listen') return error;
  return `Cannot accept connections (${message}): set PORT and HOST to a free address.`;
}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeStartupFailure(error));
    process.exit(1);
  }
}

/** Exits after `timeoutMs` at the latest. PostgreSQL rolls back what is unfinished. */
export function closeOnSignal(
  server: { close(): Promise<void> },
  logger?: Logger,
  timeoutMs = SHUTDOWN_TIMEOUT_MS,
): void {
  let isClosing = false;
  // A terminal and a parent process can each send a signal for one Ctrl-C.
  const handleSignal = (signal: NodeJS.Signals): void => {
    if (isClosing) return;
    isClosing = true;
    logger?.info({ signal }, 'Server stopping');
    void server.close().then(() => process.exit(0));
    setTimeout(() => {
      logger?.warn({ timeoutMs }, 'Server stopped with work in progress');
      process.exit(0);
    }, timeoutMs);
  };
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
