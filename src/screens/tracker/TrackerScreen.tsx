import { useState, type ReactNode } from 'react';
import { AmountsCard } from '../../components/booking/AmountsCard';
import { isBeforeTrip, isClosed } from '../../components/booking/bookingStatus';
import { CancelBookingSheet } from '../../components/booking/CancelBookingSheet';
import { PaymentList } from '../../components/booking/PaymentList';
import { TextButton } from '../../components/controls/TextButton';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useBookingQuery } from '../../hooks/useBookingQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { RefundCard } from './RefundCard';
import { StageTimeline } from './StageTimeline';
import { StatusNotice } from './StatusNotice';
import { TrackerFooter } from './TrackerFooter';
import { TrackerHeader } from './TrackerHeader';
import { TrackerTiles } from './TrackerTiles';

export function TrackerScreen({
  navigation,
  route,
}: ScreenProps<'Tracker'>): ReactNode {
  const query = useBookingQuery(route.params.bookingId);
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);

  return (
    <QueryScreen
      query={query}
      title="Your booking"
      onBack={navigation.goBack}
      skeletonHeights={[96, 240, 88]}
    >
      {(booking) => (
        <Screen
          header={
            <TrackerHeader booking={booking} onBack={navigation.goBack} />
          }
          footer={<TrackerFooter booking={booking} navigation={navigation} />}
        >
          <ScrollBody onRefresh={query.refetch}>
            <StatusNotice booking={booking} />
            {!isClosed(booking) && <AmountsCard booking={booking} />}
            {booking.refunds.map((refund) => (
              <RefundCard key={refund.id} refund={refund} />
            ))}
            <StageTimeline booking={booking} />
            <TrackerTiles booking={booking} />
            <PaymentList payments={booking.payments} />
            {isBeforeTrip(booking) && (
              <TextButton
                label="Cancel booking"
                color="error"
                disabled={!isOnline}
                onPress={() => setIsCancelling(true)}
              />
            )}
          </ScrollBody>
          {isCancelling && (
            <CancelBookingSheet
              bookingId={booking.id}
              onClose={() => setIsCancelling(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
