import type { ReactNode } from 'react';
import { BookingStatusBadge } from '../../components/booking/BookingStatusBadge';
import { MediaCard } from '../../components/content/MediaCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api/generatedApi';
import { joinDetails } from '../../utils/text';
import { NextStageButton } from './NextStageButton';

export function BookingQueueScreen(): ReactNode {
  const bookings = usePagedQuery(api.endpoints.listStaffBookings, {});
  return (
    <Screen isTab header={<Header title="Bookings" />}>
      <PagedList
        query={bookings}
        itemHeight={150}
        renderItem={(booking) => (
          <MediaCard
            picture={booking.cover}
            title={booking.travellerNames.join(', ')}
            subtitle={joinDetails(booking.packageTitle, booking.code)}
          >
            <Row>
              <BookingStatusBadge booking={booking} />
            </Row>
            <NextStageButton booking={booking} />
          </MediaCard>
        )}
        empty={
          <EmptyState
            icon="briefcase"
            title="No bookings yet"
            message="They appear here as soon as travellers book."
          />
        }
      />
    </Screen>
  );
}
