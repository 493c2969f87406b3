import type { ReactNode } from 'react';
import { listUpcomingBookings } from '../../components/booking/bookingStatus';
import { TripCard } from '../../components/booking/TripCard';
import { Section } from '../../components/layout/Section';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { skipToken } from '../../hooks/queries/useQuery';
import { useIsSignedIn } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import { api, type Booking } from '../../services/api/generatedApi';

function getSectionTitle({ status }: Booking): string {
  if (status === 'pending_payment') return t('home.finishBooking');
  return status === 'on_trip' ? t('home.currentTrip') : t('home.nextTrip');
}

export function NextTrip({
  onOpenBooking,
}: {
  onOpenBooking: (bookingId: string) => void;
}): ReactNode {
  const { data } = usePagedQuery(
    api.endpoints.listBookings,
    useIsSignedIn() ? {} : skipToken,
  );
  const [booking] = listUpcomingBookings(data?.items ?? []);
  if (!booking) return null;
  return (
    <Section title={getSectionTitle(booking)}>
      <TripCard booking={booking} onPress={() => onOpenBooking(booking.id)} />
    </Section>
  );
}
