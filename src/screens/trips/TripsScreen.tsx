import type { ReactNode } from 'react';
import {
  isPast,
  listUpcomingBookings,
} from '../../components/booking/bookingStatus';
import { TripCard } from '../../components/booking/TripCard';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import {
  usePagedQuery,
  type PagedQuery,
} from '../../hooks/queries/usePagedQuery';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useIsSignedIn } from '../../hooks/session/useSession';
import { useCachedVouchers } from '../../hooks/sync/useVoucherSync';
import type { TabScreenProps } from '../../routes/screenProps';
import {
  api,
  type ListBookingsApiResponse,
} from '../../services/api/generatedApi';
import { WaitlistCard } from './WaitlistCard';
import { ADVANCE_PERCENT } from '../../../server/src/shared/bookingRules';
import { toDateRequest } from '../../components/booking/tripDate';

export function TripsScreen(props: TabScreenProps<'Trips'>): ReactNode {
  const isSignedIn = useIsSignedIn();
  const bookings = usePagedQuery(
    api.endpoints.listBookings,
    isSignedIn ? {} : skipToken,
  );
  const [nextVoucher] = useCachedVouchers();
  const voucherButton = nextVoucher && (
    <IconButton
      icon="ticket-outline"
      label="Pass for your next trip"
      variant="header"
      onPress={() =>
        props.navigation.navigate('Voucher', {
          bookingId: nextVoucher.bookingId,
        })
      }
    />
  );
  return (
    <Screen
      isTab
      hasTrips={Boolean(bookings.data?.items.length)}
      header={<Header title="My bookings" actions={voucherButton} />}
    >
      {isSignedIn ? (
        <TripList {...props} query={bookings} />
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

interface TripListProps extends TabScreenProps<'Trips'> {
  query: PagedQuery<ListBookingsApiResponse>;
}

function TripList({ navigation, query }: TripListProps): ReactNode {
  const waitlist = useQuery(api.endpoints.listWaitlistEntries, undefined);
  const waitlistEntries = waitlist.data?.items ?? [];
  const bookings = query.data?.items ?? [];
  const upcoming = listUpcomingBookings(bookings);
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
        refetch: () => Promise.all([query.refetch(), waitlist.refetch()]),
      }}
      itemHeight={106}
      header={
        waitlistEntries.length > 0 && (
          <Section title="Waitlist">
            {waitlistEntries.map((entry) => (
              <WaitlistCard
                key={
                  entry.departureId ?? `${entry.packageId}/${entry.startDate}`
                }
                entry={entry}
                onBook={() =>
                  navigation.navigate('BookingForm', {
                    packageId: entry.packageId,
                    ...toDateRequest(entry),
                    travellers: entry.travellers,
                  })
                }
              />
            ))}
          </Section>
        )
      }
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
          message={`Reserve one with ${ADVANCE_PERCENT}% down and follow it here.`}
          action={{
            label: 'Browse packages',
            onPress: () => navigation.navigate('Explore'),
          }}
        />
      }
    />
  );
}
