import type { ReactNode } from 'react';
import { TRIP_NEED_DAY_COUNTS } from '../../../../server/src/shared/tripNeeds';
import { Badge } from '../../../components/content/Badge';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import {
  describeParty,
  describeStartDate,
} from '../../../components/operations/bookingLabels';
import { useToday } from '../../../hooks/device/useServerTime';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type TripNeed,
  type UnreadyTrip,
} from '../../../services/api/generatedApi';
import { addCalendarDays, formatDateRange } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';

export const TRIP_NEED_TEXTS: Record<
  TripNeed,
  { title: string; emptyTitle: string }
> = {
  driver: {
    title: 'Trips without a driver',
    emptyTitle: 'Every trip has a driver',
  },
  stay: { title: 'Stays to confirm', emptyTitle: 'Every stay is confirmed' },
};

export function UnreadyTripsScreen({
  navigation,
  route,
}: ScreenProps<'UnreadyTrips'>): ReactNode {
  const { need } = route.params;
  const query = usePagedQuery(api.endpoints.listUnreadyTrips, { need });
  const { title, emptyTitle } = TRIP_NEED_TEXTS[need];
  const dayCount = TRIP_NEED_DAY_COUNTS[need];
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={`The next ${dayCount} days`}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        itemHeight={72}
        renderItem={(trip) => (
          <UnreadyTripCard
            trip={trip}
            onOpen={() =>
              navigation.navigate(
                'Reservations',
                trip.bookingId
                  ? { bookingId: trip.bookingId }
                  : { departureId: trip.departureId },
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="checkmark"
            tone="success"
            title={emptyTitle}
            message={`Nothing is missing for the next ${dayCount} days.`}
          />
        }
      />
    </Screen>
  );
}

function UnreadyTripCard({
  trip,
  onOpen,
}: {
  trip: UnreadyTrip;
  onOpen: () => void;
}): ReactNode {
  const today = useToday();
  const { startDate, packageTitle, travellerCount } = trip;
  const isGroup = trip.bookingId === null;
  return (
    <RowGroup>
      <ListRow
        title={
          isGroup
            ? packageTitle
            : describeParty({
                travellerNames: [trip.leadName],
                travellers: travellerCount,
              })
        }
        subtitle={joinDetails(
          isGroup
            ? `Group of ${formatCount(travellerCount, 'traveller')}`
            : packageTitle,
          formatDateRange(startDate, trip.endDate),
        )}
        canStack
        trailing={
          <Badge
            tone={startDate <= addCalendarDays(today, 1) ? 'error' : 'neutral'}
            label={
              startDate < today
                ? 'On trip'
                : describeStartDate(startDate, today, 'EEE d')
            }
          />
        }
        onPress={onOpen}
      />
    </RowGroup>
  );
}
