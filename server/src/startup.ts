/** An error in the set-up, printed to the operator without a stack trace. */
export class StartupError extends Error {}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function closeOnSignal(server: { close(): Promise<void> }): void {
  let isClosing = false;
  // A terminal and a parent process can each send a signal for one Ctrl-C.
  const handleSignal = (): void => {
    if (isClosing) return;
    isClosing = true;
    void server.close().then(() => process.exit(0));
  };
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
