import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import {
  ListRow,
  type ListRowProps,
} from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import {
  api,
  type BookingFilter,
  type TodaySummary,
  type TripNeed,
} from '../../../services/api/generatedApi';
import type { Tone } from '../../../theme/colors';
import { TRIP_NEED_TEXTS } from '../daySheet/UnreadyTripsScreen';
import { FAILING_SERVICE_TEXTS } from './failingServices';
import { usePendingClosureIds } from './usePendingClosureIds';
import { useEnquiryCounts } from '../../../hooks/queries/useEnquiryCounts';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useIsManager } from '../../../hooks/session/useSession';

interface AttentionListProps {
  summary: TodaySummary;
  onOpenQueue: (filter: BookingFilter) => void;
  onOpenUnreadyTrips: (need: TripNeed) => void;
  onOpenRefunds: () => void;
  onOpenAlerts: () => void;
  onOpenInbox: () => void;
  onOpenEnquiries: () => void;
  onOpenClosures: (advisoryIds: string[]) => void;
}

export function AttentionList({
  summary,
  onOpenQueue,
  onOpenUnreadyTrips,
  onOpenRefunds,
  onOpenAlerts,
  onOpenInbox,
  onOpenEnquiries,
  onOpenClosures,
}: AttentionListProps): ReactNode {
  const chats = usePagedQuery(api.endpoints.listStaffChats, {}).data;
  const enquiries = useEnquiryCounts();
  const isManager = useIsManager();
  const closureIds = usePendingClosureIds();
  const refundReturnCount =
    summary.refundActionCount - summary.refundApprovalCount;
  return (
    <Section title="Needs you">
      <RowGroup>
        {summary.failingServices.map(({ service }) => (
          <ListRow
            key={service}
            icon="warning-outline"
            title={FAILING_SERVICE_TEXTS[service].title}
            titleColor="error"
            onPress={onOpenAlerts}
          />
        ))}
        {summary.noDriverCount > 0 && (
          <CountRow
            icon="car-outline"
            title={TRIP_NEED_TEXTS.driver.title}
            tone="error"
            count={summary.noDriverCount}
            onPress={() => onOpenUnreadyTrips('driver')}
          />
        )}
        {summary.outdatedTripCount > 0 && (
          <CountRow
            icon="sync-outline"
            title={TRIP_NEED_TEXTS.review.title}
            tone="error"
            count={summary.outdatedTripCount}
            onPress={() => onOpenUnreadyTrips('review')}
          />
        )}
        {summary.unconfirmedStayCount > 0 && (
          <CountRow
            icon="bed-outline"
            title={TRIP_NEED_TEXTS.stay.title}
            tone="warning"
            count={summary.unconfirmedStayCount}
            onPress={() => onOpenUnreadyTrips('stay')}
          />
        )}
        {isManager && summary.unmatchedCaptures.length > 0 && (
          <CountRow
            icon="help-circle-outline"
            title="Payments without a booking"
            tone="error"
            count={summary.unmatchedCaptures.length}
            onPress={onOpenAlerts}
          />
        )}
        {summary.unansweredClosureCount > 0 && (
          <CountRow
            icon="ban-outline"
            title="Closure not answered"
            tone="error"
            count={summary.unansweredClosureCount}
            onPress={() => onOpenClosures(closureIds)}
          />
        )}
        <CountRow
          icon="alert-circle-outline"
          title="Overdue balances"
          tone="error"
          count={summary.overdueCount}
          onPress={() => onOpenQueue('overdue')}
        />
        {isManager && (
          <CountRow
            icon="return-down-back-outline"
            title="Refunds to approve"
            tone="warning"
            count={summary.refundApprovalCount}
            onPress={onOpenRefunds}
          />
        )}
        {isManager && refundReturnCount > 0 && (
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
        {summary.toStartCount > 0 && (
          <CountRow
            icon="play-circle-outline"
            title="Trips to start"
            tone="warning"
            count={summary.toStartCount}
            onPress={() => onOpenQueue('to_start')}
          />
        )}
        {summary.toCompleteCount > 0 && (
          <CountRow
            icon="flag-outline"
            title="Trips to complete"
            tone="warning"
            count={summary.toCompleteCount}
            onPress={() => onOpenQueue('to_complete')}
          />
        )}
        {enquiries && enquiries.newCount > 0 && (
          <CountRow
            icon="mail-unread-outline"
            title="New enquiries"
            tone="error"
            count={enquiries.newCount}
            onPress={onOpenEnquiries}
          />
        )}
        {enquiries && enquiries.dueCount > 0 && (
          <CountRow
            icon="call-outline"
            title="Enquiries to follow up"
            tone="warning"
            count={enquiries.dueCount}
            onPress={onOpenEnquiries}
          />
        )}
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
