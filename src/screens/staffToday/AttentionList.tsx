import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { ListRow, type ListRowProps } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useUnansweredChatCount } from '../../hooks/useChatCounts';
import type {
  BookingFilter,
  TodaySummary,
} from '../../services/api/generatedApi';
import type { Tone } from '../../theme/colors';
import { usePendingClosureCount } from '../staffAdvisories/usePendingClosureCount';

interface AttentionListProps {
  summary: TodaySummary;
  onOpenQueue: (filter: BookingFilter) => void;
  onOpenRefunds: () => void;
  onOpenInbox: () => void;
  onOpenAdvisories: () => void;
}

export function AttentionList({
  summary,
  onOpenQueue,
  onOpenRefunds,
  onOpenInbox,
  onOpenAdvisories,
}: AttentionListProps): ReactNode {
  const unansweredChatCount = useUnansweredChatCount();
  const pendingClosureCount = usePendingClosureCount();
  return (
    <Section title="Needs you">
      <RowGroup>
        {pendingClosureCount > 0 && (
          <CountRow
            icon="ban-outline"
            title="Closure not answered"
            tone="error"
            count={pendingClosureCount}
            onPress={onOpenAdvisories}
          />
        )}
        <CountRow
          icon="alert-circle-outline"
          title="Overdue balances"
          tone="error"
          count={summary.overdueCount}
          onPress={() => onOpenQueue('overdue')}
        />
        <CountRow
          icon="return-down-back-outline"
          title="Refunds to approve"
          tone="warning"
          count={summary.refundActionCount}
          onPress={onOpenRefunds}
        />
        <CountRow
          icon="checkmark-done-outline"
          title="Ready to confirm"
          tone="success"
          count={summary.toConfirmCount}
          onPress={() => onOpenQueue('to_confirm')}
        />
        <CountRow
          icon="chatbubbles-outline"
          title="Unanswered chats"
          tone="success"
          count={unansweredChatCount}
          onPress={onOpenInbox}
        />
      </RowGroup>
    </Section>
  );
}

function CountRow({
  count,
  tone,
  ...rowProps
}: ListRowProps & { count: number; tone: Tone }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Badge label={String(count)} tone={count > 0 ? tone : 'neutral'} />
      }
    />
  );
}
