import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isClosed } from '../../../components/booking/bookingStatus';
import { BookingStatusBadge } from '../../../components/booking/BookingStatusBadge';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import {
  describeParty,
  describeStartDate,
} from '../../../components/operations/bookingLabels';
import { CardSummary } from '../../../components/operations/CardSummary';
import { ContactButtons } from '../../../components/operations/ContactButtons';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import { useToday } from '../../../hooks/device/useServerTime';
import type {
  Booking,
  BookingFilter,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { NextStatusButton } from './NextStatusButton';
import { useFontScale } from '../../../hooks/device/useFontScale';

// Above this, the main action needs a line of its own.
const MAX_INLINE_FONT_SCALE = 1.3;

/** A card has one main action: the payment or the next status. */
function isPaymentMainAction(booking: Booking, filter: BookingFilter): boolean {
  if (booking.duePaise === 0 || filter === 'to_confirm') return false;
  return (
    filter === 'balance_due' ||
    booking.overdueDays !== null ||
    booking.nextStage === null
  );
}

interface QueueCardProps {
  booking: Booking;
  filter: BookingFilter;
  onOpen: () => void;
  onChat: (userId: string) => void;
  onRecordPayment: () => void;
}

export function QueueCard({
  booking,
  filter,
  onOpen,
  onChat,
  onRecordPayment,
}: QueueCardProps): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const fontScale = useFontScale();
  const { paidPaise, totalPaise } = booking;
  return (
    <Card>
      <CardSummary
        title={describeParty(booking)}
        badge={<BookingStatusBadge booking={booking} />}
        details={joinDetails(
          booking.code,
          booking.packageTitle,
          describeStartDate(booking.startDate, today, 'd MMM'),
        )}
        onPress={onOpen}
      >
        {!isClosed(booking) && (
          <Row wrap style={styles.amounts}>
            <View style={styles.progress}>
              <ProgressBar
                label="Share of the total paid"
                value={paidPaise}
                max={totalPaise}
              />
            </View>
            <Text variant="captionStrong">
              {paidPaise > totalPaise
                ? `${formatRupees(paidPaise - totalPaise)} to refund`
                : `${formatRupees(paidPaise)} of ${formatRupees(totalPaise)}`}
            </Text>
          </Row>
        )}
      </CardSummary>
      <Row wrap={fontScale > MAX_INLINE_FONT_SCALE}>
        <ContactButtons booking={booking} onChat={onChat} />
        {isPaymentMainAction(booking, filter) ? (
          <Button
            label={isNarrow ? 'Record' : 'Record payment'}
            accessibilityLabel="Record payment"
            variant="tonal"
            compact
            grow
            needsNetwork
            onPress={onRecordPayment}
          />
        ) : (
          <NextStatusButton booking={booking} />
        )}
        {booking.duePaise === 0 && !booking.nextStage && (
          <Button
            label="View booking"
            variant="tonal"
            compact
            grow
            onPress={onOpen}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  amounts: { marginTop: 6 },
  progress: { flexGrow: 1, minWidth: 60 },
});
