import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/device/useServerTime';
import type { ScheduledDeparture } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { MediaCard } from '../content/MediaCard';
import { ProgressBar } from '../content/ProgressBar';
import { describeStartDate } from './bookingLabels';
import { Badge } from '../content/Badge';
import { Row } from '../layout/Flex';

interface ScheduledDepartureCardProps {
  departure: ScheduledDeparture;
  onPress?: () => void;
}

export function ScheduledDepartureCard({
  departure,
  onPress,
}: ScheduledDepartureCardProps): ReactNode {
  const today = useToday();
  const { startDate, endDate, seatsBooked, seatsTotal, isUnlisted } = departure;
  const dateLabel =
    startDate < today
      ? `Away until ${formatDate(endDate, 'd MMM')}`
      : describeStartDate(startDate, today);
  return (
    <MediaCard
      picture={departure.cover}
      title={departure.packageTitle}
      subtitle={joinDetails(
        dateLabel,
        isUnlisted
          ? formatCount(seatsBooked, 'traveller')
          : `${seatsBooked} of ${formatCount(seatsTotal, 'seat')}`,
      )}
      onPress={onPress}
    >
      <View style={styles.seats}>
        {isUnlisted ? (
          <Row>
            <Badge
              tone="neutral"
              label={joinDetails('Private trip', departure.leadName)}
            />
          </Row>
        ) : (
          <ProgressBar
            label="Seats booked"
            value={seatsBooked}
            max={seatsTotal}
          />
        )}
      </View>
    </MediaCard>
  );
}

const styles = StyleSheet.create({ seats: { marginTop: 4 } });
