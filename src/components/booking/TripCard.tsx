import type { ReactNode } from 'react';
import type { Booking } from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { ClosureBadge } from '../advisories/ClosureBadge';
import { MediaCard } from '../content/MediaCard';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { BookingStatusBadge } from './BookingStatusBadge';
import { HoldCountdown } from './HoldCountdown';
import { t } from '../../i18n/i18n';

export function TripCard({
  booking,
  onPress,
}: {
  booking: Booking;
  onPress?: () => void;
}): ReactNode {
  const dates = formatDateRange(booking.startDate, booking.endDate, {
    withYear: true,
  });
  return (
    <MediaCard
      picture={booking.cover}
      title={booking.packageTitle}
      subtitle={joinDetails(
        dates,
        t('common.travellerCount', { count: booking.travellers }),
      )}
      onPress={onPress}
    >
      <Row wrap gap={6} justify="space-between">
        {booking.status === 'pending_payment' ? (
          <HoldCountdown booking={booking} />
        ) : (
          <BookingStatusBadge booking={booking} />
        )}
        {booking.hasOpenBalance && (
          <Text variant="captionStrong">
            {t('bookingMoney.amountDue', {
              amount: formatRupees(booking.duePaise),
            })}
          </Text>
        )}
      </Row>
      <ClosureBadge bookingId={booking.id} />
    </MediaCard>
  );
}
