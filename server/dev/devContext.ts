import type { Config } from '../src/config.ts';
import type { Context } from '../src/context.ts';
import { createPool } from '../src/database/pool.ts';
import { createLogger } from '../src/logger.ts';
import { systemClock, type Clock } from '../src/utils/clock.ts';
import {
  createAdjustableClock,
  type AdjustableClock,
} from './adjustableClock.ts';
import {
  createFakeIdentityVerifier,
  type FakeIdentityVerifier,
} from './fakeIdentityVerifier.ts';
import {
  createFakePaymentGateway,
  type FakePaymentGateway,
} from './fakePaymentGateway.ts';
import { createFakePushSender, type FakePushSender } from './fakePushSender.ts';

export interface DevContext extends Context {
  clock: AdjustableClock;
  paymentGateway: FakePaymentGateway;
  identityVerifier: FakeIdentityVerifier;
  pushSender: FakePushSender;
}

/** A real database, and a fake for each provider. */
export function createDevContext(
  config: Config,
  baseClock: Clock = systemClock,
): DevContext {
  const logger = createLogger(config.logLevel);
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    pool,
    clock: createAdjustableClock(baseClock),
    paymentGateway: createFakePaymentGateway(pool),
    identityVerifier: createFakeIdentityVerifier(),
    pushSender: createFakePushSender(),
  };
}
