import type { ReactNode } from 'react';
import type { IconName } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { Text } from '../../../components/content/Text';
import { QueryView } from '../../../components/feedback/QueryView';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Section } from '../../../components/layout/Section';
import type { Query } from '../../../hooks/queries/useQuery';
import type {
  ActivityEntry,
  BookingActivity,
} from '../../../services/api/generatedApi';
import { formatInstant } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const KIND_ICONS: Record<ActivityEntry['kind'], IconName> = {
  stage: 'flag-outline',
  undo: 'arrow-undo-outline',
  void: 'close-circle-outline',
  payment: 'cash-outline',
  refund_approved: 'return-down-back-outline',
  refund_completed: 'checkmark-done-outline',
  change: 'create-outline',
};

export function ActivitySection({
  query,
}: {
  query: Query<BookingActivity>;
}): ReactNode {
  return (
    <Section title="Activity">
      <QueryView inline query={query} skeletonHeights={[160]}>
        {({ items }) => (
          <Card>
            {items.map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

function ActivityRow({ entry }: { entry: ActivityEntry }): ReactNode {
  return (
    <Row accessible gap={12} align="flex-start">
      <IconCircle
        size={36}
        icon={KIND_ICONS[entry.kind]}
        tone={entry.kind === 'payment' ? 'success' : 'neutral'}
      />
      <Column grow gap={2}>
        <Text variant="bodyStrong">{entry.description}</Text>
        {entry.note ? <Text>{entry.note}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {joinDetails(entry.actorName ?? 'Automatic', formatInstant(entry.at))}
        </Text>
      </Column>
    </Row>
  );
}
