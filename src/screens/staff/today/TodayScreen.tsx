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
import { useIsManager } from '../../../hooks/session/useSession';
import { useToday } from '../../../hooks/device/useServerTime';
import type { TabScreenProps } from '../../../routes/screenProps';
import { api, type BookingFilter } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { AttentionList } from './AttentionList';
import { CollectionsCard } from './CollectionsCard';
import { DayCard } from './DayCard';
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
  const daySheetQuery = useQuery(api.endpoints.getDaySheet, { date: today });
  const isManager = useIsManager();
  const isNewOperator = query.data?.[1].items.every(({ count }) => count === 0);
  const hasData = Boolean(query.data ?? daySheetQuery.data);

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
      overlap={hasData ? CARD_OVERLAP : 0}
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

  if (!hasData) {
    return (
      <Screen isTab header={<StatusBarBackground />}>
        {header}
        <QueryView query={query} skeletonHeights={[150, 210, 180]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen isTab header={<StatusBarBackground />}>
      <ScrollBody
        top={header}
        onRefresh={combineQueries(query, daySheetQuery).refetch}
      >
        <View style={styles.overlappingCard}>
          {isNewOperator ? (
            <SetupCard
              onAddPackage={() => navigation.navigate('PackageEditor', {})}
              onAddDeparture={(packageId) =>
                navigation.navigate('DepartureEditor', { packageId })
              }
              onEditOperator={() => navigation.navigate('OperatorDetails')}
              onAddBooking={openNewStaffBooking}
            />
          ) : (
            <QueryView inline query={daySheetQuery} skeletonHeights={[150]}>
              {(daySheet) => (
                <DayCard
                  daySheet={daySheet}
                  onOpen={() => navigation.navigate('DaySheet')}
                />
              )}
            </QueryView>
          )}
        </View>
        <QueryView inline query={query} skeletonHeights={[210, 180]}>
          {([summary]) => (
            <>
              <AttentionList
                summary={summary}
                onOpenQueue={openQueue}
                onOpenUnreadyTrips={(need) =>
                  navigation.navigate('UnreadyTrips', { need })
                }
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
              {!isNewOperator && (
                <Section
                  title="Money"
                  action={
                    isManager
                      ? {
                          label: 'Margins',
                          onPress: () => navigation.navigate('Margins'),
                        }
                      : undefined
                  }
                >
                  <CollectionsCard
                    summary={summary}
                    onOpenBalances={() => openQueue('balance_due')}
                    onOpenSupplierBalances={() =>
                      navigation.navigate('SupplierBalances')
                    }
                  />
                </Section>
              )}
              <Section
                title="Starting soon"
                action={{
                  label: 'See all',
                  onPress: () => navigation.navigate('Schedule'),
                }}
              >
                {summary.leavingSoon.length === 0 && (
                  <Notice
                    icon="calendar-outline"
                    message="No trip starts in the next two weeks."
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
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Also cancels ScrollBody's top padding.
  overlappingCard: { marginTop: -CARD_OVERLAP - 16 },
});
