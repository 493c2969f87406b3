import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CancelBookingSheet } from '../../components/booking/CancelBookingSheet';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { t } from '../../i18n/i18n';
import type {
  OpenBooking,
  PendingRefund,
} from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { SettingsRow } from './SettingsGroup';
import { canTravellerCancel } from '../../components/booking/bookingStatus';
import { useToday } from '../../hooks/device/useServerTime';

interface BookingsProps {
  bookings: OpenBooking[];
  onOpen: (bookingId: string) => void;
}

function OpenBookingRow({
  booking,
  onOpen,
}: Pick<BookingsProps, 'onOpen'> & { booking: OpenBooking }): ReactNode {
  const { duePaise, paidPaise } = booking;
  return (
    <SettingsRow
      icon="briefcase-outline"
      tone={duePaise > 0 ? 'warning' : 'success'}
      title={booking.packageTitle}
      subtitle={joinDetails(
        formatDateRange(booking.startDate, booking.endDate),
        duePaise > 0
          ? t('deletion.amountDue', { amount: formatRupees(duePaise) })
          : t('deletion.amountPaid', { amount: formatRupees(paidPaise) }),
      )}
      onPress={() => onOpen(booking.id)}
    />
  );
}

export function BlockingBookings({
  bookings,
  isRequested,
  onOpen,
}: BookingsProps & { isRequested: boolean }): ReactNode {
  if (bookings.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title={t('deletion.openBalanceTitle')}
        message={
          isRequested
            ? t('deletion.openBalanceRequested')
            : t('deletion.openBalanceMessage')
        }
      />
      <RowGroup>
        {bookings.map((booking) => (
          <OpenBookingRow key={booking.id} booking={booking} onOpen={onOpen} />
        ))}
      </RowGroup>
    </>
  );
}

export function PendingRefunds({
  refunds,
  onOpen,
}: Pick<BookingsProps, 'onOpen'> & { refunds: PendingRefund[] }): ReactNode {
  if (refunds.length === 0) return null;
  return (
    <>
      <Notice
        icon="return-down-back-outline"
        title={t('deletion.refundOwedTitle')}
        message={t('deletion.refundOwedMessage')}
      />
      <RowGroup>
        {refunds.map(({ bookingId, packageTitle, amountPaise }) => (
          <SettingsRow
            key={bookingId}
            icon="briefcase-outline"
            tone="success"
            title={packageTitle}
            subtitle={t('deletion.refundAmount', {
              amount: formatRupees(amountPaise),
            })}
            onPress={() => onOpen(bookingId)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PaidTrips({ bookings, onOpen }: BookingsProps): ReactNode {
  const today = useToday();
  const [cancellingId, setCancellingId] = useState<string>();
  if (bookings.length === 0) return null;
  return (
    <>
      <Notice
        title={t('deletion.paidTripsTitle')}
        message={t('deletion.paidTripsMessage')}
      />
      {bookings.map((booking) => (
        <RowGroup key={booking.id}>
          <OpenBookingRow booking={booking} onOpen={onOpen} />
          {canTravellerCancel(booking, today) && (
            <View style={styles.action}>
              <Button
                compact
                needsNetwork
                label={t('deletion.cancelTrip')}
                accessibilityLabel={t('deletion.cancelTripLabel', {
                  title: booking.packageTitle,
                })}
                variant="danger"
                onPress={() => setCancellingId(booking.id)}
              />
            </View>
          )}
        </RowGroup>
      ))}
      {cancellingId !== undefined && (
        <CancelBookingSheet
          bookingId={cancellingId}
          onClose={() => setCancellingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { padding: 12 } });
