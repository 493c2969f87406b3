import { useState, type ReactNode } from 'react';
import { AdvisoryNotice } from '../../../components/advisories/AdvisoryNotice';
import { RescheduleSheet } from '../../../components/booking/RescheduleSheet';
import { MediaCard } from '../../../components/content/MediaCard';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { describeParty } from '../../../components/operations/bookingLabels';
import { useBookingQuery } from '../../../hooks/queries/useBookingQuery';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api, type Booking } from '../../../services/api/generatedApi';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { ChecklistSection } from '../checklist/ChecklistSection';
import { MarginSection } from '../margins/MarginSection';
import { ActivitySection } from './ActivitySection';
import { ContactBar } from './ContactBar';
import { CorrectionSheet } from './CorrectionSheet';
import { GoodwillRefundSheet } from './GoodwillRefundSheet';
import { MoneySection } from './MoneySection';
import { NextStatusButton } from './NextStatusButton';
import { PartySection } from './PartySection';
import { RecordedPaymentsSection } from './RecordedPaymentsSection';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { StaffCancellationSheet } from './StaffCancellationSheet';
import { StatusCard } from './StatusCard';
import { TripPageRow } from './TripPageRow';
import { TripChanges } from './TripChanges';
import { VoucherSection } from './VoucherSection';
import { StatementSection } from '../../../components/booking/StatementSection';
import { useTaxQuery } from '../../../components/tax/TaxSection';
import { StaffTaxSection } from './StaffTaxSection';
import { ReservationsSection } from '../reservations/ReservationsSection';
import { useTripReservations } from '../reservations/useTripReservations';

const SOURCE_LABELS: Record<Booking['source'], string> = {
  app: 'In the app',
  staff: 'Phone or walk-in',
  quotation: 'From a quotation',
};

type SheetName =
  'payment' | 'correction' | 'reschedule' | 'cancellation' | 'goodwillRefund';

export function StaffBookingScreen({
  navigation,
  route,
}: ScreenProps<'StaffBooking'>): ReactNode {
  const { bookingId } = route.params;
  const query = useBookingQuery(bookingId);
  const activity = useQuery(api.endpoints.getBookingActivity, {
    id: bookingId,
  });
  const advisories = useQuery(api.endpoints.getBookingAdvisories, {
    id: bookingId,
  }).data?.advisories;
  const reservations = useTripReservations({ bookingId });
  const hasReservations = Boolean(reservations.data?.reservations.length);
  const taxQuery = useTaxQuery(bookingId);
  const isNarrow = useIsNarrow();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <QueryScreen
      query={query}
      title="Booking"
      onBack={navigation.goBack}
      skeletonHeights={[106, 44, 96, 160]}
    >
      {(booking) => (
        <Screen
          header={
            <Header
              title={describeParty(booking)}
              subtitle={joinDetails(
                booking.code,
                SOURCE_LABELS[booking.source],
              )}
              onBack={navigation.goBack}
            />
          }
          footer={
            (booking.duePaise > 0 || booking.nextStage) && (
              <Row align="stretch">
                {booking.duePaise > 0 && (
                  <Button
                    label={
                      isNarrow && booking.nextStage
                        ? 'Record'
                        : 'Record payment'
                    }
                    accessibilityLabel="Record payment"
                    variant={
                      booking.nextStage && booking.overdueDays === null
                        ? 'tonal'
                        : 'primary'
                    }
                    compact
                    grow
                    needsNetwork
                    onPress={() => setOpenSheet('payment')}
                  />
                )}
                <NextStatusButton booking={booking} />
              </Row>
            )
          }
        >
          <ScrollBody
            onRefresh={() =>
              Promise.all([
                query.refetch(),
                activity.refetch(),
                reservations.refetch(),
                taxQuery.refetch(),
              ])
            }
          >
            <ContactBar
              booking={booking}
              onChat={(userId) =>
                navigation.navigate('StaffChat', { userId, bookingId })
              }
            />
            <MediaCard
              picture={booking.cover}
              title={booking.packageTitle}
              subtitle={formatDateRange(booking.startDate, booking.endDate, {
                withYear: true,
              })}
              onPress={() =>
                navigation.navigate(
                  'Manifest',
                  { departureId: booking.departureId },
                  { pop: true },
                )
              }
            >
              <Text variant="captionStrong" color="primary">
                Open the manifest
              </Text>
            </MediaCard>
            {advisories?.map((advisory) => (
              <AdvisoryNotice key={advisory.id} advisory={advisory} />
            ))}
            <StatusCard booking={booking} undo={activity.data?.undo} />
            <MoneySection
              booking={booking}
              onOpenRefunds={() =>
                navigation.navigate('Refunds', undefined, { pop: true })
              }
              onGoodwillRefund={() => setOpenSheet('goodwillRefund')}
            />
            <RecordedPaymentsSection
              booking={booking}
              payments={activity.data?.voidablePayments ?? []}
            />
            <PartySection
              booking={booking}
              onCorrect={() => setOpenSheet('correction')}
            />
            <ChecklistSection
              booking={booking}
              onOpen={() =>
                navigation.navigate('StaffChecklist', { bookingId })
              }
            />
            <ReservationsSection
              query={reservations}
              onOpenDeparture={(departureId) =>
                navigation.navigate('Reservations', { departureId })
              }
            />
            <VoucherSection
              arrival={reservations.data?.parties[0]?.arrival}
              booking={booking}
              onEdit={() =>
                navigation.navigate('BookingVoucherEditor', { bookingId })
              }
            />
            <TripPageRow booking={booking} />
            <TripChanges
              booking={booking}
              onChange={() =>
                navigation.navigate('ChangeBooking', { bookingId })
              }
              onEndEarly={() =>
                navigation.navigate('ChangeBooking', {
                  bookingId,
                  sheet: 'days',
                })
              }
              onReschedule={() => setOpenSheet('reschedule')}
              onCancel={() => setOpenSheet('cancellation')}
            />
            <StatementSection booking={booking} />
            {hasReservations && <MarginSection bookingId={bookingId} />}
            <StaffTaxSection booking={booking} query={taxQuery} />
            <ActivitySection query={activity} />
          </ScrollBody>
          {openSheet === 'payment' && (
            <RecordPaymentSheet booking={booking} onClose={closeSheet} />
          )}
          {openSheet === 'goodwillRefund' && (
            <GoodwillRefundSheet booking={booking} onClose={closeSheet} />
          )}
          {openSheet === 'correction' && (
            <CorrectionSheet booking={booking} onClose={closeSheet} />
          )}
          {openSheet === 'reschedule' && (
            <RescheduleSheet bookingId={bookingId} onClose={closeSheet} />
          )}
          {openSheet === 'cancellation' && (
            <StaffCancellationSheet
              bookingId={bookingId}
              onClose={closeSheet}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
