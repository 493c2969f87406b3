import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import {
  ScrollingHeader,
  StatusBarBackground,
} from '../../../components/layout/ScrollingHeader';
import { Section } from '../../../components/layout/Section';
import { ScheduledDepartureCard } from '../../../components/operations/ScheduledDepartureCard';
import { combineQueries, useQuery } from '../../../hooks/queries/useQuery';
import { useToday } from '../../../hooks/device/useServerTime';
import type { TabScreenProps } from '../../../routes/screenProps';
import { api, type BookingFilter } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { AttentionList } from './AttentionList';
import { CollectionsCard } from './CollectionsCard';
import { SetupCard } from './SetupCard';
import { useTodaySummary } from './useTodaySummary';

const CARD_OVERLAP = 36;

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactNode {
  const today = useToday();
  const query = combineQueries(
    useTodaySummary(),
    useQuery(api.endpoints.countStaffBookings, {}),
  );

  const openQueue = (filter: BookingFilter): void =>
    navigation.navigate('Bookings', { filter });
  const openNewStaffBooking = (): void =>
    navigation.navigate('NewStaffBooking');

  function openClosures([advisoryId, ...otherIds]: string[]): void {
    if (advisoryId && otherIds.length === 0)
      navigation.navigate('Advisory', { advisoryId });
    else navigation.navigate('Advisories');
  }

  const header = (
    <ScrollingHeader
      title="Today"
      overline={formatDate(today, 'EEEE d MMMM')}
      overlap={query.data ? CARD_OVERLAP : 0}
      actions={
        <IconButton
          icon="add"
          label="New booking"
          variant="header"
          onPress={openNewStaffBooking}
        />
      }
    />
  );

  return (
    <Screen isTab header={<StatusBarBackground />}>
      {!query.data && header}
      <QueryView query={query} skeletonHeights={[180, 210, 106]}>
        {([summary, counts]) => (
          <ScrollBody top={header} onRefresh={query.refetch}>
            <View style={styles.overlappingCard}>
              {counts.items.some(({ count }) => count > 0) ? (
                <CollectionsCard
                  summary={summary}
                  onOpenBalances={() => openQueue('balance_due')}
                />
              ) : (
                <SetupCard
                  onAddPackage={() => navigation.navigate('PackageEditor', {})}
                  onAddDeparture={(packageId) =>
                    navigation.navigate('DepartureEditor', { packageId })
                  }
                  onEditOperator={() => navigation.navigate('OperatorDetails')}
                  onAddBooking={openNewStaffBooking}
                />
              )}
            </View>
            <AttentionList
              summary={summary}
              onOpenQueue={openQueue}
              onOpenRefunds={() => navigation.navigate('Refunds')}
              onOpenAlerts={() => navigation.navigate('Alerts')}
              onOpenInbox={() =>
                navigation.navigate('Inbox', { section: 'chats' })
              }
              onOpenEnquiries={() =>
                navigation.navigate('Inbox', { section: 'enquiries' })
              }
              onOpenClosures={openClosures}
            />
            <Section
              title="Leaving soon"
              action={{
                label: 'See all',
                onPress: () => navigation.navigate('Schedule'),
              }}
            >
              {summary.leavingSoon.length === 0 && (
                <Notice
                  icon="calendar-outline"
                  message="Nobody leaves in the next two weeks."
                />
              )}
              {summary.leavingSoon.map((departure) => (
                <ScheduledDepartureCard
                  key={departure.id}
                  departure={departure}
                  onPress={() =>
                    navigation.navigate('Manifest', {
                      departureId: departure.id,
                    })
                  }
                />
              ))}
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Also cancels ScrollBody's top padding.
  overlappingCard: { marginTop: -CARD_OVERLAP - 16 },
});
