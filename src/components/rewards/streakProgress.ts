import { t } from '../../i18n/i18n';
import type { Rewards } from '../../services/api/generatedApi';
import { countDaysBetween, type CalendarDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';

export interface StreakProgress {
  count: number;
  isCheckedIn: boolean;
  title: string;
  hint: string;
}

export function getGuestProgress(): StreakProgress {
  return {
    count: 0,
    isCheckedIn: false,
    title: t('rewards.streakStartTitle'),
    hint: t('rewards.streakGuestHint'),
  };
}

function describeNextReward(rewards: Rewards, count: number): string {
  const amount = formatRupees(rewards.streakRewardPaise);
  const dayCount = rewards.streakRewardDay - count;
  if (count === 0) return t('rewards.streakStartHint', { dayCount, amount });
  if (dayCount > 0)
    return t('rewards.streakRemainingHint', { count: dayCount, amount });
  return t('rewards.streakEarnedHint', { amount });
}

export function getStreakProgress(
  rewards: Rewards,
  today: CalendarDate,
): StreakProgress {
  const daysSinceCheckIn = rewards.lastCheckinDate
    ? countDaysBetween(rewards.lastCheckinDate, today)
    : Infinity;
  // A cached response can predate the day that broke the streak.
  const count = daysSinceCheckIn <= 1 ? rewards.streakCount : 0;
  return {
    count,
    isCheckedIn: daysSinceCheckIn <= 0,
    title:
      count > 0
        ? t('rewards.streakTitle', { streakCount: count })
        : t('rewards.streakStartTitle'),
    hint: describeNextReward(rewards, count),
  };
}
