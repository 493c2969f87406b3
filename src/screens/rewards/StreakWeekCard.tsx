import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { CheckInButton } from '../../components/rewards/CheckInButton';
import { getStreakProgress } from '../../components/rewards/streakProgress';
import { useToday } from '../../hooks/device/useServerTime';
import { t } from '../../i18n/i18n';
import type { Rewards } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { DayCircle } from './DayCircle';

/** The streak's week that holds `dayNumber`: days 1 to 7, 8 to 14, and so on. */
function listWeekDayNumbers(dayNumber: number): number[] {
  const firstDayNumber = dayNumber - ((dayNumber - 1) % daysInWeek);
  return Array.from(
    { length: daysInWeek },
    (_, index) => firstDayNumber + index,
  );
}

export function StreakWeekCard({
  rewards,
  onOpenCalendar,
}: {
  rewards: Rewards;
  onOpenCalendar: () => void;
}): ReactNode {
  const { count, isCheckedIn, title, hint } = getStreakProgress(
    rewards,
    useToday(),
  );
  const todayNumber = isCheckedIn ? count : count + 1;

  function renderDay(dayNumber: number): ReactNode {
    const isToday = dayNumber === todayNumber;
    if (dayNumber <= count) return <DayCircle state="done" />;
    if (dayNumber === rewards.streakRewardDay) {
      return (
        <DayCircle
          state="reward"
          isToday={isToday}
          label={formatRupees(rewards.streakRewardPaise)}
        />
      );
    }
    return (
      <DayCircle
        state={isToday ? 'open' : 'later'}
        isToday={isToday}
        label={String(dayNumber)}
      />
    );
  }

  return (
    <Card>
      <Row>
        <Text grow role="heading" variant="subheading">
          {title}
        </Text>
        <TextButton label={t('rewards.calendar')} onPress={onOpenCalendar} />
      </Row>
      <Row accessible aria-label={hint} gap={0} justify="space-between">
        {listWeekDayNumbers(todayNumber).map((dayNumber) => (
          <Column key={dayNumber}>{renderDay(dayNumber)}</Column>
        ))}
      </Row>
      <CheckInButton
        label={t('rewards.checkInToday')}
        isCheckedIn={isCheckedIn}
        rewards={rewards}
      />
    </Card>
  );
}
