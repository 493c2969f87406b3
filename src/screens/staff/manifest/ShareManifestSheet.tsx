import type { ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import type { TripKey } from '../../../routes/trip';
import type { Manifest } from '../../../services/api/generatedApi';
import { useTripReservations } from '../reservations/useTripReservations';
import { buildManifestDutyText, buildTravellerListText } from './manifestText';

/** A single booking's reservations include its departure's. */
function getTripKey({ departure, bookings }: Manifest): TripKey {
  const [booking, ...otherBookings] = bookings;
  return booking && otherBookings.length === 0
    ? { bookingId: booking.id }
    : { departureId: departure.id };
}

interface ShareManifestSheetProps {
  manifest: Manifest;
  onClose: () => void;
}

export function ShareManifestSheet({
  manifest,
  onClose,
}: ShareManifestSheetProps): ReactNode {
  const query = useTripReservations(getTripKey(manifest));
  const { shareMessage } = useExternalLinks();
  return (
    <Sheet worksOffline title="Share the manifest" onClose={onClose}>
      <QueryView inline query={query} skeletonHeights={[60]}>
        {(trip) => (
          <RowGroup>
            <ListRow
              icon="car-outline"
              title="Duty for the driver"
              subtitle="Pickup, phones and hotels"
              onPress={() => shareMessage(buildManifestDutyText(trip))}
            />
          </RowGroup>
        )}
      </QueryView>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="Traveller list"
          subtitle="Names and ages, for a hotel or a permit"
          onPress={() => shareMessage(buildTravellerListText(manifest))}
        />
      </RowGroup>
    </Sheet>
  );
}
