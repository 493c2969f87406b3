import type { Context } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import {
  countDaysBetween,
  toIndiaDate,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { getUser, getUserForUpdate } from '../users/queries.ts';
import type { User } from '../users/schemas.ts';
import { insertCheckIn } from './queries.ts';
import { STREAK_REWARD_DAY, STREAK_REWARD_PAISE } from './rewardRules.ts';
import { applyWalletEntry } from './wallet.ts';

export function getCurrentStreakCount(user: User, today: CalendarDate): number {
  if (!user.lastCheckinDate) return 0;
  return countDaysBetween(user.lastCheckinDate, today) <= 1
    ? user.streakCount
    : 0;
}

export async function checkInUser(
  context: Context,
  userId: string,
): Promise<User> {
  const now = context.clock.now();
  const today = toIndiaDate(now);

  await createOnce(context, async (transaction) => {
    const user = await getUserForUpdate(transaction, userId);
    if (user.lastCheckinDate && user.lastCheckinDate >= today) {
      throw new ConflictError('already_checked_in', (t) =>
        t('rewards.alreadyCheckedIn'),
      );
    }

    const streakCount = getCurrentStreakCount(user, today) + 1;
    await insertCheckIn(transaction, { userId, date: today, streakCount });
    if (streakCount === STREAK_REWARD_DAY) {
      await applyWalletEntry(transaction, {
        userId,
        amountPaise: STREAK_REWARD_PAISE,
        reason: 'streak',
        refId: today,
        bookingId: null,
        createdAt: now,
      });
    }
  });
  return getUser(context.pool, userId);
}
