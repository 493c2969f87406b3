import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { useRewardsQuery } from '../../hooks/queries/useRewardsQuery';
import { useToday } from '../../hooks/device/useServerTime';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Skeleton } from '../feedback/Skeleton';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { CheckInButton } from './CheckInButton';
import { getGuestProgress, getStreakProgress } from './streakProgress';
import { t } from '../../i18n/i18n';

const CARD_HEIGHT = 66;

export function StreakCard({
  onOpenRewards,
}: {
  onOpenRewards: () => void;
}): ReactNode {
  const { data: rewards, isFetching } = useRewardsQuery();
  const isExtraNarrow = useIsExtraNarrow();
  const today = useToday();
  if (!rewards && isFetching) return <Skeleton heights={[CARD_HEIGHT]} />;

  const { title, hint, isCheckedIn } = rewards
    ? getStreakProgress(rewards, today)
    : getGuestProgress();
  return (
    <Card style={[styles.card, !isExtraNarrow && styles.row]}>
      <Touchable
        aria-label={t('rewards.streakCardLabel', { title, hint })}
        onPress={onOpenRewards}
        style={[styles.row, styles.summary]}
      >
        <IconCircle icon="flame" tone="warning" />
        <Column grow gap={2}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        </Column>
      </Touchable>
      <CheckInButton
        label={t('rewards.checkIn')}
        isCheckedIn={isCheckedIn}
        rewards={rewards}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: 10 },
});
