import { createLogger } from '../../src/logger.ts';

/** The production logger, writing to `logLines` instead of standard output. */
export function createTestLogger() {
  const logLines: string[] = [];
  const logger = createLogger('debug', {
    write: (line) => logLines.push(line),
  });
  return { logger, logLines };
}
