import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CancelBookingSheet } from '../../components/booking/CancelBookingSheet';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import type { OpenBooking } from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { SettingsRow } from './SettingsGroup';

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
  onOpen,
}: BookingsProps): ReactNode {
  if (bookings.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="alert-circle-outline"
        title="You have an open balance"
        message="Pay it or cancel the booking, and then you can delete your account."
      />
      <RowGroup>
        {bookings.map((booking) => (
          <OpenBookingRow key={booking.id} booking={booking} onOpen={onOpen} />
        ))}
      </RowGroup>
    </>
  );
}

export function PaidTrips({ bookings, onOpen }: BookingsProps): ReactNode {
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
          {booking.status !== 'on_trip' && (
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
