import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BookingStatusBadge } from '../../../components/booking/BookingStatusBadge';
import { Icon } from '../../../components/content/Icon';
import { CoverImage } from '../../../components/content/CoverImage';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import type { Booking } from '../../../services/api/generatedApi';
import { radii, spacing } from '../../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

interface TravellerBookingsProps {
  bookings: Booking[];
  onOpenBooking: (bookingId: string) => void;
}

/** Hidden while the keyboard is open, which would leave no height for the messages. */
export function TravellerBookings({
  bookings,
  onOpenBooking,
}: TravellerBookingsProps): ReactNode {
  const isNarrow = useIsNarrow();
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardOpen || bookings.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {bookings.map((booking) => (
        <Card
          key={booking.id}
          onPress={() => onOpenBooking(booking.id)}
          style={styles.card}
        >
          {!isNarrow && (
            <CoverImage
              source={booking.cover?.thumbUrl}
              style={styles.thumbnail}
            />
          )}
          <Column gap={2} style={styles.details}>
            <Text
              variant="bodyStrong"
              numberOfLines={1}
              style={styles.title}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {booking.packageTitle}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {joinDetails(
                formatDateRange(booking.startDate, booking.endDate),
                booking.code,
              )}
            </Text>
            <Row>
              <BookingStatusBadge booking={booking} />
              {booking.hasOpenBalance && (
                <Text
                  variant="captionStrong"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >{`${formatRupees(booking.duePaise)} due`}</Text>
              )}
            </Row>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: spacing.screen },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
  },
  thumbnail: { width: 60, height: 60, borderRadius: radii.field },
  details: { flexGrow: 1 },
  title: { maxWidth: 230 },
});
