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
import { QuotationCard } from '../../components/quotations/QuotationCard';
import {
  usePagedQuery,
  type PagedQuery,
} from '../../hooks/queries/usePagedQuery';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useIsSignedIn } from '../../hooks/session/useSession';
import { useCachedVouchers } from '../../hooks/sync/useVoucherSync';
import { t } from '../../i18n/i18n';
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
      label={t('trips.nextPass')}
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
      header={<Header title={t('trips.title')} actions={voucherButton} />}
    >
      {isSignedIn ? (
        <TripList {...props} query={bookings} />
      ) : (
        <SignInPrompt
          icon="briefcase"
          title={t('trips.signInTitle')}
          message={t('trips.signInMessage')}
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
  const quotationQuery = useQuery(api.endpoints.listMyQuotations, {});
  const quotations = quotationQuery.data?.items ?? [];
  const bookings = query.data?.items ?? [];
  const upcoming = listUpcomingBookings(bookings);
  const past = bookings.filter(isPast);
  const sectionTitles = new Map([
    [upcoming[0], t('trips.upcoming')],
    [past[0], t('trips.past')],
  ]);

  return (
    <PagedList
      query={{
        ...query,
        data: query.data && { ...query.data, items: [...upcoming, ...past] },
        refetch: () =>
          Promise.all([
            query.refetch(),
            waitlist.refetch(),
            quotationQuery.refetch(),
          ]),
      }}
      itemHeight={106}
      header={
        quotations.length + waitlistEntries.length > 0 && (
          <>
            {quotations.length > 0 && (
              <Section title={t('quotations.title')}>
                {quotations.map((quotation) => (
                  <QuotationCard key={quotation.id} quotation={quotation} />
                ))}
              </Section>
            )}
            {waitlistEntries.length > 0 && (
              <Section title={t('trips.waitlist')}>
                {waitlistEntries.map((entry) => (
                  <WaitlistCard
                    key={
                      entry.departureId ??
                      `${entry.packageId}/${entry.startDate}`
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
                ))}{' '}
              </Section>
            )}{' '}
          </>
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
          title={t('trips.emptyTitle')}
          message={t('trips.emptyMessage', { percent: ADVANCE_PERCENT })}
          action={{
            label: t('trips.browse'),
            onPress: () => navigation.navigate('Explore'),
          }}
        />
      }
    />
  );
}
