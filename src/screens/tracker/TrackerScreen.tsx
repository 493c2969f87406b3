import { useState, type ReactNode } from 'react';
import { AdvisoryNotice } from '../../components/advisories/AdvisoryNotice';
import { AmountsCard } from '../../components/booking/AmountsCard';
import {
  canTravellerCancel,
  isClosed,
} from '../../components/booking/bookingStatus';
import { CancelBookingSheet } from '../../components/booking/CancelBookingSheet';
import { RescheduleSheet } from '../../components/booking/RescheduleSheet';
import { TextButton } from '../../components/controls/TextButton';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { BookingReviewPrompt } from '../../components/reviews/BookingReviewPrompt';
import { useBookingQuery } from '../../hooks/queries/useBookingQuery';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import type { ScreenProps } from '../../routes/screenProps';
import type { Booking } from '../../services/api/generatedApi';
import { ClosureChoiceCard } from './ClosureChoiceCard';
import { RefundCard } from './RefundCard';
import { StatusTimeline } from './StatusTimeline';
import { StatusNotice } from './StatusNotice';
import { TrackerFooter } from './TrackerFooter';
import { TrackerHeader } from './TrackerHeader';
import { TrackerTiles } from './TrackerTiles';
import { useBookingAdvisories } from './useBookingAdvisories';
import { StatementSection } from '../../components/booking/StatementSection';
import { useToday } from '../../hooks/device/useServerTime';
import { useTaxQuery } from '../../components/tax/TaxSection';
import { TrackerTaxSection } from './TrackerTaxSection';
import { t } from '../../i18n/i18n';
import { TripDetailsSection } from './TripDetailsSection';

export function TrackerScreen({
  navigation,
  route,
}: ScreenProps<'Tracker'>): ReactNode {
  const query = useBookingQuery(route.params.bookingId);
  return (
    <QueryScreen
      query={query}
      title={t('tracker.title')}
      onBack={navigation.goBack}
      skeletonHeights={[96, 240, 88]}
    >
      {(booking) => (
        <Tracker
          key={booking.id}
          booking={booking}
          navigation={navigation}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface TrackerProps extends Pick<ScreenProps<'Tracker'>, 'navigation'> {
  booking: Booking;
  onRefresh: () => Promise<unknown>;
}

function Tracker({ booking, navigation, onRefresh }: TrackerProps): ReactNode {
  const bookingId = booking.id;
  const today = useToday();
  const isOnline = useIsOnline();
  const { advisories, needsClosureChoice, refetch } =
    useBookingAdvisories(booking);
  const taxQuery = useTaxQuery(bookingId);
  const [activeSheet, setActiveSheet] = useState<'cancel' | 'reschedule'>();
  const closeSheet = (): void => setActiveSheet(undefined);

  return (
    <Screen
      hasTrips
      header={<TrackerHeader booking={booking} onBack={navigation.goBack} />}
      footer={
        <TrackerFooter
          booking={booking}
          needsClosureChoice={needsClosureChoice}
          navigation={navigation}
        />
      }
    >
      <ScrollBody
        // Cancelling is at the bottom of the page, and its refund appears at the top.
        key={String(isClosed(booking))}
        onRefresh={() =>
          Promise.all([onRefresh(), refetch(), taxQuery.refetch()])
        }
      >
        {advisories.map((advisory) => (
          <AdvisoryNotice key={advisory.id} advisory={advisory} />
        ))}
        {needsClosureChoice ? (
          <ClosureChoiceCard
            onReschedule={() => setActiveSheet('reschedule')}
            onCancel={() => setActiveSheet('cancel')}
          />
        ) : (
          <StatusNotice booking={booking} />
        )}
        <BookingReviewPrompt
          booking={booking}
          onWrite={() => navigation.navigate('ReviewEditor', { bookingId })}
        />
        {!isClosed(booking) && <AmountsCard booking={booking} />}
        {booking.refunds.map((refund) => (
          <RefundCard key={refund.id} refund={refund} />
        ))}
        <StatusTimeline booking={booking} />
        <TrackerTiles
          booking={booking}
          onOpenVoucher={() => navigation.navigate('Voucher', { bookingId })}
          onOpenChecklist={() =>
            navigation.navigate('Checklist', { bookingId })
          }
        />
        <TripDetailsSection booking={booking} />
        <StatementSection booking={booking} />
        <TrackerTaxSection booking={booking} query={taxQuery} />
        {canTravellerCancel(booking, today) && !needsClosureChoice && (
          <TextButton
            label={t('tracker.cancelBooking')}
            color="error"
            disabled={!isOnline}
            onPress={() => setActiveSheet('cancel')}
          />
        )}
      </ScrollBody>
      {activeSheet === 'cancel' && (
        <CancelBookingSheet bookingId={bookingId} onClose={closeSheet} />
      )}
      {activeSheet === 'reschedule' && (
        <RescheduleSheet bookingId={bookingId} onClose={closeSheet} />
      )}
    </Screen>
  );
}
