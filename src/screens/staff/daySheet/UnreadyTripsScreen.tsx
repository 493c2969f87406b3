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

function describeDays(dayCount: number): {
  subtitle: string;
  emptyMessage: string;
} {
  return {
    subtitle: `The next ${dayCount} days`,
    emptyMessage: `Nothing is missing for the next ${dayCount} days.`,
  };
}

export const TRIP_NEED_TEXTS: Record<
  TripNeed,
  Record<'title' | 'subtitle' | 'emptyTitle' | 'emptyMessage', string>
> = {
  driver: {
    title: 'Trips without a driver',
    emptyTitle: 'Every trip has a driver',
    ...describeDays(TRIP_NEED_DAY_COUNTS.driver),
  },
  stay: {
    title: 'Stays to confirm',
    emptyTitle: 'Every stay is confirmed',
    ...describeDays(TRIP_NEED_DAY_COUNTS.stay),
  },
  review: {
    title: 'Reservations to check',
    subtitle: 'These trips have changed',
    emptyTitle: 'Nothing to check',
    emptyMessage: 'Every reservation matches its trip.',
  },
};

export function UnreadyTripsScreen({
  navigation,
  route,
}: ScreenProps<'UnreadyTrips'>): ReactNode {
  const { need } = route.params;
  const query = usePagedQuery(api.endpoints.listUnreadyTrips, { need });
  const { title, subtitle, emptyTitle, emptyMessage } = TRIP_NEED_TEXTS[need];
  return (
    <Screen
      header={
        <Header title={title} subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={query}
        itemHeight={72}
        renderItem={(trip) => (
          <UnreadyTripCard
            trip={trip}
            need={need}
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
            message={emptyMessage}
          />
        }
      />
    </Screen>
  );
}

function UnreadyTripCard({
  trip,
  need,
  onOpen,
}: {
  trip: UnreadyTrip;
  need: TripNeed;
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
          // A trip to review can be cancelled, so its start date is no deadline.
          need !== 'review' && (
            <Badge
              tone={
                startDate <= addCalendarDays(today, 1) ? 'error' : 'neutral'
              }
              label={
                startDate < today
                  ? 'On trip'
                  : describeStartDate(startDate, today, 'EEE d')
              }
            />
          )
        }
        onPress={onOpen}
      />
    </RowGroup>
  );
}
