import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { SearchField } from '../../../components/forms/SearchField';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { combineQueries, useQuery } from '../../../hooks/queries/useQuery';
import { useSearchText } from '../../../hooks/queries/useSearchText';
import type { TabScreenProps } from '../../../routes/screenProps';
import { api, type Booking } from '../../../services/api/generatedApi';
import { EmptyQueue } from './EmptyQueue';
import { ExportSheet } from './ExportSheet';
import { QueueCard } from './QueueCard';
import { QueueFilters } from './QueueFilters';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { useIsManager } from '../../../hooks/session/useSession';

export function BookingQueueScreen({
  navigation,
  route: { params },
}: TabScreenProps<'Bookings'>): ReactNode {
  const { text, setText, search } = useSearchText();
  const [filter, setFilter] = useState(params?.filter ?? 'all');
  const [bookingToPay, setBookingToPay] = useState<Booking>();
  const isManager = useIsManager();
  const [isExporting, setIsExporting] = useState(false);

  // New params clear the search, so that the list matches the count that opened it.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setFilter(params?.filter ?? 'all');
    setText('');
  }

  const bookings = usePagedQuery(api.endpoints.listStaffBookings, {
    search,
    filter,
  });
  const counts = useQuery(api.endpoints.countStaffBookings, { search });
  const { refetch } = combineQueries(bookings, counts);

  const openNewStaffBooking = (): void =>
    navigation.navigate('NewStaffBooking');

  function showAllBookings(): void {
    setFilter('all');
    setText('');
  }

  const header = (
    <Header
      title="Bookings"
      actions={
        <>
          {isManager && (
            <IconButton
              icon="download-outline"
              label="Export"
              variant="header"
              onPress={() => setIsExporting(true)}
            />
          )}
          <IconButton
            icon="add"
            label="New booking"
            variant="header"
            onPress={openNewStaffBooking}
          />
        </>
      }
    >
      <SearchField
        placeholder="Name, phone or code"
        value={text}
        onChangeText={setText}
      />
    </Header>
  );

  return (
    <Screen isTab header={header}>
      <PagedList
        query={{ ...bookings, refetch }}
        itemHeight={156}
        header={
          <QueueFilters
            counts={counts.data}
            selectedFilter={filter}
            onChange={setFilter}
          />
        }
        renderItem={(booking) => (
          <QueueCard
            booking={booking}
            filter={filter}
            onOpen={() =>
              navigation.navigate('StaffBooking', { bookingId: booking.id })
            }
            onChat={(userId) =>
              navigation.navigate('StaffChat', {
                userId,
                bookingId: booking.id,
              })
            }
            onRecordPayment={() => setBookingToPay(booking)}
          />
        )}
        empty={
          <EmptyQueue
            filter={filter}
            search={search}
            onShowAll={showAllBookings}
            onAddBooking={openNewStaffBooking}
          />
        }
      />
      {bookingToPay && (
        <RecordPaymentSheet
          booking={bookingToPay}
          onClose={() => setBookingToPay(undefined)}
        />
      )}
      {isManager && isExporting && (
        <ExportSheet onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}
