import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { IdentityVerifier } from './integrations/identity/identityVerifier.ts';
import type { PaymentGateway } from './integrations/payments/paymentGateway.ts';
import type { PushSender } from './integrations/push/pushSender.ts';
import type { WeatherProvider } from './integrations/weather/weatherProvider.ts';
import type { Clock } from './utils/clock.ts';
import type { Locale } from './shared/locales.ts';

/** The dependencies that an entry point passes to `createServer`, and each use case receives. */
export interface Context {
  config: Config;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  paymentGateway: PaymentGateway;
  identityVerifier: IdentityVerifier;
  pushSender: PushSender;
  /** Absent until the operator configures a provider. */
  weatherProvider?: WeatherProvider;
  /** Set while a creating route handles a request with an `Idempotency-Key`. */
  idempotentRequest?: IdempotentRequest;
}

export interface IdempotentRequest {
  userId: string;
  path: string;
  key: string;
  /** The SHA-256 of the parsed body, or of an uploaded file's size. */
  requestHash: string;
}

export interface Session {
  id: string;
  userId: string;
  role: 'traveller' | 'staff';
  /** Read for each request, so a demotion applies to the next one. */
  isManager: boolean;
  /** The account's language, for a socket, which has no `Accept-Language`. */
  locale: Locale;
}

export type SessionLookup = (
  context: Context,
  token: string,
) => Promise<Session | undefined>;
