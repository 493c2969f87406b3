import type { ReactNode } from 'react';
import { formatDayLabel } from '../../../components/chat/dayLabel';
import { Badge } from '../../../components/content/Badge';
import { InitialCircle } from '../../../components/content/InitialCircle';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsExtraNarrow } from '../../../hooks/device/useIsNarrow';
import { useToday } from '../../../hooks/device/useServerTime';
import type { InboxEntry } from '../../../services/api/generatedApi';
import { formatInstant, toIndiaDate } from '../../../utils/dates';

interface InboxRowProps {
  entry: InboxEntry;
  onPress: () => void;
}

export function InboxRow({ entry, onPress }: InboxRowProps): ReactNode {
  const today = useToday();
  const isExtraNarrow = useIsExtraNarrow();
  const lastDate = toIndiaDate(entry.lastSentAt);
  const hasUnread = entry.unreadCount > 0;
  const time = (
    <Text variant="caption" color="textSecondary">
      {lastDate === today
        ? formatInstant(entry.lastSentAt, 'h:mm aaa')
        : formatDayLabel(lastDate, today)}
    </Text>
  );
  const unreadBadge = hasUnread && (
    <Badge tone="deal" label={`${entry.unreadCount} new`} />
  );
  return (
    <Card onPress={onPress}>
      <Row gap={12} align="flex-start">
        {!isExtraNarrow && <InitialCircle name={entry.travellerName} />}
        <Column grow gap={2}>
          <Row>
            <Text
              grow
              variant="subheading"
              numberOfLines={isExtraNarrow ? 2 : 1}
            >
              {entry.travellerName}
            </Text>
            {!isExtraNarrow && time}
          </Row>
          <Row align="flex-start">
            <Text
              grow
              color={hasUnread ? 'textPrimary' : 'textSecondary'}
              numberOfLines={2}
            >
              {entry.lastSenderRole === 'staff'
                ? `You: ${entry.lastText}`
                : entry.lastText}
            </Text>
            {!isExtraNarrow && unreadBadge}
          </Row>
          {isExtraNarrow && (
            <Row wrap justify="space-between">
              {time}
              {unreadBadge}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
