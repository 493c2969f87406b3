import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CancelBookingSheet } from '../../components/booking/CancelBookingSheet';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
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
          ? `${formatRupees(duePaise)} due`
          : `${formatRupees(paidPaise)} paid`,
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
        title="You have an open balance"
        message={
          isRequested
            ? 'This booking keeps its names and phone number until you pay it or cancel it.'
            : 'Pay it or cancel the booking, and then you can delete your account.'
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
        title="We still owe you a refund"
        message="You get it even if your account is gone. We keep that booking's names, phone number and bank reference until the money is back with you."
      />
      <RowGroup>
        {refunds.map(({ bookingId, packageTitle, amountPaise }) => (
          <SettingsRow
            key={bookingId}
            icon="briefcase-outline"
            tone="success"
            title={packageTitle}
            subtitle={`${formatRupees(amountPaise)} to come back to you`}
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
        title="Keep or cancel your paid trips"
        message="A trip that you keep stays booked with us, without an account. We erase its names and phone number when it ends."
      />
      {bookings.map((booking) => (
        <RowGroup key={booking.id}>
          <OpenBookingRow booking={booking} onOpen={onOpen} />
          {canTravellerCancel(booking, today) && (
            <View style={styles.action}>
              <Button
                compact
                needsNetwork
                label="Cancel this trip"
                accessibilityLabel={`Cancel this trip: ${booking.packageTitle}`}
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
