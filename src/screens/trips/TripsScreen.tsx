import type { ReactNode } from 'react';
import { isClosed } from '../../components/booking/bookingStatus';
import { TripCard } from '../../components/booking/TripCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useIsSignedIn } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routes';
import { api, type Booking } from '../../services/api/generatedApi';

export function TripsScreen(props: TabScreenProps<'Trips'>): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen isTab header={<Header title="My bookings" />}>
      {isSignedIn ? (
        <TripList {...props} />
      ) : (
        <SignInPrompt
          icon="briefcase"
          title="Your trips live here"
          message="Sign in to follow your bookings and payments."
        />
      )}
    </Screen>
  );
}

function isPast(booking: Booking): boolean {
  return isClosed(booking) || booking.status === 'completed';
}

function TripList({ navigation }: TabScreenProps<'Trips'>): ReactNode {
  const query = usePagedQuery(api.endpoints.listBookings, {});
  const bookings = query.data?.items ?? [];
  const upcoming = bookings.filter((booking) => !isPast(booking));
  const past = bookings.filter(isPast);
  const sectionTitles = new Map([
    [upcoming[0], 'Upcoming'],
    [past[0], 'Past'],
  ]);

  return (
    <PagedList
      query={{
        ...query,
        data: query.data && { ...query.data, items: [...upcoming, ...past] },
      }}
      itemHeight={106}
      renderItem={(booking) => {
        const card = (
          <TripCard
            booking={booking}
            onPress={() =>
              navigation.navigate('Tracker', { bookingId: booking.id })
            }
          />
        );
        const title = sectionTitles.get(booking);
        return title ? <Section title={title}>{card}</Section> : card;
      }}
      empty={
        <EmptyState
          icon="briefcase"
          title="No trips yet"
          message="Reserve one with 20% down and follow it here."
          action={{
            label: 'Browse packages',
            onPress: () => navigation.navigate('Explore'),
          }}
        />
      }
    />
  );
}
