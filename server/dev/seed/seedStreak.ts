import { checkInUser } from '../../src/modules/rewards/streak.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { DEMO_TRAVELLER_NAME, signInDemoUser } from './demoUsers.ts';

// One rewarded week, and a current streak of four days.
const CHECK_IN_DAYS_AGO = [96, 95, 94, 93, 92, 91, 90, 4, 3, 2, 1];

export async function seedStreak(context: DevContext): Promise<void> {
  const { userId } = await signInDemoUser(context, DEMO_TRAVELLER_NAME);
  for (const daysAgo of CHECK_IN_DAYS_AGO) {
    await checkInUser(backdateContext(context, daysAgo), userId);
  }
}
