import type { Rewards } from '../../services/api/generatedApi';
import { countDaysBetween, type CalendarDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatCount } from '../../utils/text';

export interface StreakProgress {
  count: number;
  isCheckedIn: boolean;
  title: string;
  hint: string;
}

export const NO_STREAK: StreakProgress = {
  count: 0,
  isCheckedIn: false,
  title: 'Start a streak',
  hint: 'Visit daily to earn rewards',
};

function describeNextReward(rewards: Rewards, count: number): string {
  const reward = formatRupees(rewards.streakRewardPaise);
  const remainingDays = rewards.streakRewardDay - count;
  if (count === 0) return `${remainingDays} days in a row earn ${reward}`;
  if (remainingDays > 0)
    return `${formatCount(remainingDays, 'more day')} to earn ${reward}`;
  return `${reward} earned. Keep it going`;
}

export function getStreakProgress(
  rewards: Rewards,
  today: CalendarDate,
): StreakProgress {
  const daysSinceCheckIn = rewards.lastCheckinDate
    ? countDaysBetween(rewards.lastCheckinDate, today)
    : Infinity;
  // A saved response can be older than the day that broke the streak.
  const count = daysSinceCheckIn <= 1 ? rewards.streakCount : 0;
  return {
    count,
    isCheckedIn: daysSinceCheckIn <= 0,
    title: count > 0 ? `${count}-day streak` : NO_STREAK.title,
    hint: describeNextReward(rewards, count),
  };
}
