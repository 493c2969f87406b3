import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './errors.ts';

export interface RateLimiter {
  /** Throws RateLimitError once `key` has used its quota for the minute. */
  consume(key: string): Promise<void>;
}

/** Counts in this process, so that a rejection costs no database query. */
export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
  };
}
