import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FailureNotice } from '../../../components/feedback/Notice';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { toSinglePageQuery } from '../../../hooks/queries/toSinglePageQuery';
import { combineQueries, useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { DepartureStatusSheet } from './DepartureStatusSheet';
import { ManifestCard } from './ManifestCard';
import { ManifestOverview } from './ManifestOverview';
import { formatDepartureDates } from './manifestText';
import { ShareManifestSheet } from './ShareManifestSheet';
import { ReservationsSection } from '../reservations/ReservationsSection';
import { useTripReservations } from '../reservations/useTripReservations';

export function ManifestScreen({
  navigation,
  route,
}: ScreenProps<'Manifest'>): ReactNode {
  const { departureId } = route.params;
  const query = useQuery(api.endpoints.getManifest, { id: departureId });
  const readiness = useQuery(api.endpoints.listDepartureReadiness, {
    id: departureId,
  });
  const [isSharing, setIsSharing] = useState(false);
  const [isChangingStatus, setIsChangingStatus] = useState(false);

  const manifest = query.data;
  // A private trip's reservations are on its booking.
  const isShared = manifest?.departure.isUnlisted === false;
  const reservations = useTripReservations(
    isShared ? { departureId } : undefined,
  );
  const { refetch } = combineQueries(
    combineQueries(query, readiness),
    reservations,
  );
  const readinessByBookingId = new Map(
    readiness.data?.items.map((item) => [item.bookingId, item]),
  );

  const header = (
    <Header
      title={manifest?.departure.packageTitle ?? 'Manifest'}
      subtitle={manifest && formatDepartureDates(manifest.departure)}
      onBack={navigation.goBack}
      actions={
        manifest && (
          <IconButton
            icon="share-outline"
            label="Share manifest"
            variant="header"
            disabled={manifest.bookings.length === 0}
            onPress={() => setIsSharing(true)}
          />
        )
      }
    />
  );
  const footer = manifest?.bookings.some(({ nextStage }) => nextStage) && (
    <Button
      label="Change stage for all"
      needsNetwork
      onPress={() => setIsChangingStatus(true)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <PagedList
        query={toSinglePageQuery(
          { ...query, refetch },
          ({ bookings }) => bookings,
        )}
        itemHeight={170}
        header={
          manifest && (
            <>
              <ManifestOverview
                manifest={manifest}
                readinessByBookingId={readinessByBookingId}
                reservationsSection={
                  isShared && <ReservationsSection query={reservations} />
                }
                onEditVoucher={() =>
                  navigation.navigate('DepartureVoucherEditor', { departureId })
                }
                onAddBooking={() =>
                  navigation.navigate('NewStaffBooking', { departureId })
                }
                onEditDeparture={() =>
                  navigation.navigate('DepartureEditor', {
                    packageId: manifest.departure.packageId,
                    departureId,
                  })
                }
              />
              <FailureNotice
                failure={
                  readiness.failure && {
                    message: "We couldn't check who is ready.",
                  }
                }
                onRetry={readiness.refetch}
              />
            </>
          )
        }
        renderItem={(booking) => (
          <ManifestCard
            booking={booking}
            readiness={readinessByBookingId.get(booking.id)}
            onOpen={() =>
              navigation.navigate('StaffBooking', { bookingId: booking.id })
            }
            onChat={(userId) =>
              navigation.navigate('StaffChat', {
                userId,
                bookingId: booking.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="people"
            tone="neutral"
            title="Nobody has booked"
            message="Travellers appear here with their phones and what they owe."
          />
        }
      />
      {manifest && isSharing && (
        <ShareManifestSheet
          manifest={manifest}
          onClose={() => setIsSharing(false)}
        />
      )}
      {manifest && isChangingStatus && (
        <DepartureStatusSheet
          manifest={manifest}
          onClose={() => setIsChangingStatus(false)}
        />
      )}
    </Screen>
  );
}
