import type { ReactNode } from 'react';
import { describeAdvisory } from '../../../components/advisories/describeAdvisory';
import { Badge } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import type { StaffAdvisory } from '../../../services/api/generatedApi';
import { formatInstant } from '../../../utils/dates';

interface AdvisoryCardProps {
  advisory: StaffAdvisory;
  /** A pressable card is a list item, and shortens its text. */
  onPress?: () => void;
}

export function AdvisoryCard({
  advisory,
  onPress,
}: AdvisoryCardProps): ReactNode {
  const { status, liftedAt, pendingCount } = advisory;
  const { dates, icon, tone: currentTone } = describeAdvisory(advisory);
  const tone = status === 'current' ? currentTone : 'neutral';
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <IconCircle icon={icon} tone={tone} />
        <Column grow>
          <Text variant="subheading">{advisory.destinationName}</Text>
          <Text variant="caption" color="textSecondary">
            {dates}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      <Text numberOfLines={onPress ? 2 : undefined}>{advisory.text}</Text>
      <Row wrap>
        <Badge tone={tone} label={advisory.isClosure ? 'Closure' : 'Notice'} />
        {status === 'ended' && <Badge tone="neutral" label="Ended" />}
        {liftedAt && (
          <Badge label={`Lifted ${formatInstant(liftedAt, 'd MMM')}`} />
        )}
        {pendingCount > 0 && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={`${pendingCount} not answered`}
          />
        )}
      </Row>
    </Card>
  );
}
