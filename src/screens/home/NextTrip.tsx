import type { ReactNode } from 'react';
import { isUpcomingOrRunning } from '../../components/booking/bookingStatus';
import { TripCard } from '../../components/booking/TripCard';
import { Section } from '../../components/layout/Section';
import { skipToken, useQuery } from '../../hooks/useQuery';
import { useIsSignedIn } from '../../hooks/useSession';
import { api, type Booking } from '../../services/api/generatedApi';

/** The hold that expires first, or else the trip that starts first. */
function findNextBooking(bookings: Booking[]): Booking | undefined {
  const holds = bookings
    .filter(({ status }) => status === 'pending_payment')
    .sort((first, second) =>
      first.holdExpiresAt.localeCompare(second.holdExpiresAt),
    );
  const trips = bookings
    .filter(isUpcomingOrRunning)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  return holds[0] ?? trips[0];
}

function getSectionTitle({ status }: Booking): string {
  if (status === 'pending_payment') return 'Finish your booking';
  return status === 'on_trip' ? 'Enjoy your trip' : 'Your next trip';
}

export function NextTrip({
  onOpenBooking,
}: {
  onOpenBooking: (bookingId: string) => void;
}): ReactNode {
  const { data } = useQuery(
    api.endpoints.listBookings,
    useIsSignedIn() ? {} : skipToken,
  );
  const booking = findNextBooking(data?.items ?? []);
  if (!booking) return null;
  return (
    <Section title={getSectionTitle(booking)}>
      <TripCard booking={booking} onPress={() => onOpenBooking(booking.id)} />
    </Section>
  );
}
