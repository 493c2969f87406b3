import type { ReactNode } from 'react';
import { QueryView } from '../../../components/feedback/QueryView';
import { Section } from '../../../components/layout/Section';
import type { Query } from '../../../hooks/queries/useQuery';
import type { TripReservations } from '../../../services/api/generatedApi';
import { ReservationList } from './ReservationList';

interface ReservationsSectionProps {
  query: Query<TripReservations>;
  /** For a booking, whose list includes its departure's reservations. */
  onOpenDeparture?: (departureId: string) => void;
}

export function ReservationsSection({
  query,
  onOpenDeparture,
}: ReservationsSectionProps): ReactNode {
  const { data } = query;
  if (
    data?.isCancelled &&
    !data.reservations.some(({ bookingId }) => bookingId)
  )
    return null;
  return (
    <Section title="Hotels and driver">
      <QueryView inline query={query} skeletonHeights={[160]}>
        {(trip) => (
          <ReservationList trip={trip} onOpenDeparture={onOpenDeparture} />
        )}
      </QueryView>
    </Section>
  );
}
