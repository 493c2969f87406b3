import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import type { ScreenProps } from '../../../routes/screenProps';
import type { TripReservations } from '../../../services/api/generatedApi';
import { formatDateRange } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { ReservationList } from './ReservationList';
import { useTripReservations } from './useTripReservations';

function describeTrip(trip: TripReservations): string {
  return joinDetails(
    formatDateRange(trip.startDate, trip.endDate),
    formatCount(
      sumBy(trip.parties, ({ travellers }) => travellers),
      'traveller',
    ),
    formatCount(trip.roomCount, 'room'),
  );
}

export function ReservationsScreen({
  navigation,
  route,
}: ScreenProps<'Reservations'>): ReactNode {
  const query = useTripReservations(route.params);

  function openTrip({ bookingId, departureId }: TripReservations): void {
    if (bookingId)
      navigation.navigate('StaffBooking', { bookingId }, { pop: true });
    else navigation.navigate('Manifest', { departureId }, { pop: true });
  }

  return (
    <Screen
      header={
        <Header
          title="Hotels and driver"
          subtitle={query.data?.title}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[60, 260]}>
        {(trip) => (
          <ScrollBody onRefresh={query.refetch}>
            <RowGroup>
              <ListRow
                icon="people-outline"
                title={
                  (trip.bookingId && trip.parties[0]?.leadName) ||
                  'The whole departure'
                }
                subtitle={describeTrip(trip)}
                onPress={() => openTrip(trip)}
              />
            </RowGroup>
            <ReservationList
              trip={trip}
              onOpenDeparture={(departureId) =>
                navigation.push('Reservations', { departureId })
              }
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
