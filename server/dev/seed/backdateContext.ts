import { secondsInDay } from 'date-fns/constants';
import { createAdjustableClock } from '../adjustableClock.ts';
import type { DevContext } from '../devContext.ts';

/** Lets the seed build a history by running the real use cases in the past. */
export function backdateContext(
  context: DevContext,
  daysAgo: number,
): DevContext {
  const clock = createAdjustableClock(context.clock);
  clock.advance(-daysAgo * secondsInDay);
  return { ...context, clock };
}
