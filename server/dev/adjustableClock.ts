import { addSeconds } from 'date-fns/addSeconds';
import type { Clock } from '../src/utils/clock.ts';

export interface AdjustableClock extends Clock {
  advance(durationSeconds: number): void;
}

/** Follows `baseClock`, ahead of it by the sum of the advances. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetSeconds = 0;
  return {
    now: () => addSeconds(baseClock.now(), offsetSeconds),
    advance(durationSeconds) {
      offsetSeconds += durationSeconds;
    },
  };
}
