import type { Context } from '../../context.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { getUser } from '../users/queries.ts';
import { listLockedRewards } from './lockedRewards.ts';
import {
  REFERRAL_REWARD_PAISE,
  STREAK_REWARD_DAY,
  STREAK_REWARD_PAISE,
  WALLET_LIMIT_PERCENT,
} from './rewardRules.ts';
import type { Rewards } from './schemas.ts';
import { getCurrentStreakCount } from './streak.ts';

export async function getRewards(
  { pool, clock }: Context,
  userId: string,
): Promise<Rewards> {
  const user = await getUser(pool, userId);
  return {
    walletPaise: user.walletPaise,
    lockedRewards: await listLockedRewards(pool, userId, clock.now()),
    walletLimitPct: WALLET_LIMIT_PERCENT,
    referralCode: user.referralCode,
    referralRewardPaise: REFERRAL_REWARD_PAISE,
    streakCount: getCurrentStreakCount(user, toIndiaDate(clock.now())),
    lastCheckinDate: user.lastCheckinDate,
    streakRewardDay: STREAK_REWARD_DAY,
    streakRewardPaise: STREAK_REWARD_PAISE,
  };
}
