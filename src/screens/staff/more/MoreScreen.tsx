import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  useCurrentUser,
  useIsManager,
} from '../../../hooks/session/useSession';
import type { TabScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { viewChanged } from '../../../store/settingsSlice';
import { useAppDispatch } from '../../../store/store';
import { joinDetails } from '../../../utils/text';
import { SettingsGroup, SettingsRow } from '../../account/SettingsGroup';
import { SignOutRow } from '../../account/SignOutRow';
import { ThemePicker } from '../../account/ThemePicker';
import { useTodaySummary } from '../today/useTodaySummary';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';

type MoreScreenProps = Pick<TabScreenProps<'More'>, 'navigation'>;

export function MoreScreen({ navigation }: MoreScreenProps): ReactNode {
  const user = useCurrentUser();
  const isManager = useIsManager();
  const dispatch = useAppDispatch();
  return (
    <Screen
      isTab
      header={
        <Header title="More" subtitle={joinDetails(user?.name, user?.email)} />
      }
    >
      <ScrollBody>
        <QueueGroup navigation={navigation} />
        <BusinessGroup navigation={navigation} />
        {!isManager && (
          <ManagerNotice task="change settings, export records or handle deletion requests" />
        )}
        <SettingsGroup title="Preferences">
          <ThemePicker />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <SettingsRow
            icon="swap-horizontal"
            title="Switch to traveller view"
            subtitle="Come back from the Profile tab"
            onPress={() => dispatch(viewChanged('traveller'))}
          />
          <SignOutRow />
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}

function PendingBadge({
  count = 0,
  hasMore,
}: {
  count?: number;
  hasMore?: boolean;
}): ReactNode {
  const isNarrow = useIsNarrow();
  if (count === 0) return null;
  const countLabel = hasMore ? `${count}+` : String(count);
  return (
    <Badge
      tone="warning"
      label={isNarrow ? countLabel : `${countLabel} waiting`}
    />
  );
}

function QueueGroup({ navigation }: MoreScreenProps): ReactNode {
  const summary = useQuery(api.endpoints.getTodaySummary, undefined).data;
  const reviews = useQuery(api.endpoints.listStaffReviews, {}).data;
  const isManager = useIsManager();
  const requests = useQuery(
    api.endpoints.listWebDeletionRequests,
    isManager ? {} : skipToken,
  ).data;
  const pendingClosureCount =
    useTodaySummary().data?.unansweredClosureCount ?? 0;
  return (
    <SettingsGroup title="Daily work">
      <SettingsRow
        icon="clipboard-outline"
        title="Day sheet"
        subtitle="Who arrives, stays and leaves"
        onPress={() => navigation.navigate('DaySheet')}
      />
      <SettingsRow
        icon="arrow-undo-outline"
        title="Refunds"
        subtitle={
          isManager ? 'Approve and follow up' : 'See where each one stands'
        }
        trailing={
          isManager && <PendingBadge count={summary?.refundActionCount} />
        }
        onPress={() => navigation.navigate('Refunds')}
      />
      <SettingsRow
        icon="star-outline"
        title="Moderation"
        subtitle="Reviews and reports"
        trailing={<PendingBadge count={reviews?.reportedCount} />}
        onPress={() => navigation.navigate('Moderation')}
      />
      <SettingsRow
        icon="warning-outline"
        title="Advisories"
        subtitle="Notices and closures"
        trailing={<PendingBadge count={pendingClosureCount} />}
        onPress={() => navigation.navigate('Advisories')}
      />
      {isManager && (
        <SettingsRow
          icon="person-remove-outline"
          title="Deletion requests"
          subtitle="From the web page"
          trailing={
            <PendingBadge
              count={requests?.items.length}
              hasMore={Boolean(requests?.nextCursor)}
            />
          }
          onPress={() => navigation.navigate('DeletionRequests')}
        />
      )}
    </SettingsGroup>
  );
}

function BusinessGroup({ navigation }: MoreScreenProps): ReactNode {
  const operator = useQuery(api.endpoints.getOperator, undefined).data;
  const { openServerPage } = useExternalLinks();
  const isManager = useIsManager();
  const needsHelpline = operator?.helplinePhone === null;
  return (
    <SettingsGroup title="Your business">
      {isManager && (
        <SettingsRow
          icon="trending-up-outline"
          title="Margins"
          subtitle="What trips earn, and what you owe"
          onPress={() => navigation.navigate('Margins')}
        />
      )}
      {isManager && (
        <SettingsRow
          icon="business-outline"
          title="Operator details"
          subtitle={
            needsHelpline
              ? 'Add a helpline for travellers'
              : 'Contacts, address, registration'
          }
          subtitleColor={needsHelpline ? 'warning' : undefined}
          onPress={() => navigation.navigate('OperatorDetails')}
        />
      )}
      {isManager && (
        <SettingsRow
          icon="receipt-outline"
          title="Refund policy"
          subtitle="Cancellation fees"
          onPress={() => navigation.navigate('RefundPolicy')}
        />
      )}
      <SettingsRow
        icon="car-outline"
        title="Suppliers"
        subtitle="Drivers and hotels"
        onPress={() => navigation.navigate('Suppliers')}
      />
      <SettingsRow
        icon="globe-outline"
        title="Your website"
        subtitle="Your details and packages, online"
        onPress={() => openServerPage('/')}
      />
      <SettingsRow
        icon="people-outline"
        title="Staff members"
        subtitle="Managers and members"
        onPress={() => navigation.navigate('StaffMembers')}
      />
      {isManager && (
        <SettingsRow
          icon="time-outline"
          title="Audit log"
          subtitle="Who changed what, and when"
          onPress={() => navigation.navigate('AuditLog')}
        />
      )}
    </SettingsGroup>
  );
}
