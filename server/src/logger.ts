import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

export function createLogger(
  level: Config['logLevel'],
  destination?: DestinationStream,
): Logger {
  // pg attaches its client, with the password, and row values to its errors.
  return pino({ level, redact: ['err.client', 'err.detail'] }, destination);
}
