import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { ListRow, type ListRowProps } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { useQuery } from '../../hooks/useQuery';
import {
  api,
  type BookingFilter,
  type TodaySummary,
} from '../../services/api/generatedApi';
import type { Tone } from '../../theme/colors';
import { usePendingClosures } from '../staffAdvisories/usePendingClosures';

interface AttentionListProps {
  summary: TodaySummary;
  onOpenQueue: (filter: BookingFilter) => void;
  onOpenRefunds: () => void;
  onOpenInbox: () => void;
  onOpenClosures: (advisoryIds: string[]) => void;
}

export function AttentionList({
  summary,
  onOpenQueue,
  onOpenRefunds,
  onOpenInbox,
  onOpenClosures,
}: AttentionListProps): ReactNode {
  const chats = useQuery(api.endpoints.listStaffChats, {}).data;
  const pendingClosures = usePendingClosures();
  const refundReturnCount =
    summary.refundActionCount - summary.refundApprovalCount;
  return (
    <Section title="Needs you">
      <RowGroup>
        {pendingClosures.bookingCount > 0 && (
          <CountRow
            icon="ban-outline"
            title="Closure not answered"
            tone="error"
            count={pendingClosures.bookingCount}
            onPress={() => onOpenClosures(pendingClosures.advisoryIds)}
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
          count={summary.refundApprovalCount}
          onPress={onOpenRefunds}
        />
        {refundReturnCount > 0 && (
          <CountRow
            icon="cash-outline"
            title="Refunds to return"
            tone="warning"
            count={refundReturnCount}
            onPress={onOpenRefunds}
          />
        )}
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
          count={chats?.unansweredCount}
          onPress={onOpenInbox}
        />
      </RowGroup>
    </Section>
  );
}

/** Without a `count` there is no badge, since 0 would say that nothing is waiting. */
function CountRow({
  count,
  tone,
  ...rowProps
}: ListRowProps & { count: number | undefined; tone: Tone }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        count !== undefined && (
          <Badge label={String(count)} tone={count > 0 ? tone : 'neutral'} />
        )
      }
    />
  );
}
