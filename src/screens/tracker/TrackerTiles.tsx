import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUpcomingOrRunning } from '../../components/booking/bookingStatus';
import { isReceived } from '../../components/booking/paymentLabels';
import { Icon, type IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { useShareReceipt } from '../../hooks/useShareFile';
import { useChecklistQuery } from '../../hooks/useTripQueries';
import type { Booking } from '../../services/api/generatedApi';

interface TrackerTilesProps {
  booking: Booking;
  onOpenVoucher: () => void;
  onOpenChecklist: () => void;
}

export function TrackerTiles({
  booking,
  onOpenVoucher,
  onOpenChecklist,
}: TrackerTilesProps): ReactNode {
  const receipt = useShareReceipt(booking);
  const checklist = useChecklistQuery(booking.id).data;
  const hasVoucher = isUpcomingOrRunning(booking);
  const hasChecklist = checklist && checklist.items.length > 0;
  const hasReceipt = booking.payments.some(isReceived);
  if (!hasVoucher && !hasChecklist && !hasReceipt) return null;
  return (
    <Row wrap align="stretch">
      {hasVoucher && (
        <Tile
          icon="ticket-outline"
          title="Trip pass"
          subtitle="Works offline"
          onPress={onOpenVoucher}
        />
      )}
      {hasChecklist && (
        <Tile
          icon="checkbox-outline"
          title="Get ready"
          subtitle={`${checklist.completedCount} of ${checklist.items.length} done`}
          onPress={onOpenChecklist}
        />
      )}
      {hasReceipt && (
        <Tile
          icon="receipt-outline"
          title="Receipt"
          subtitle={receipt.isSubmitting ? 'Preparing…' : 'PDF'}
          onPress={receipt.submit}
        />
      )}
    </Row>
  );
}

interface TileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Tile({ icon, title, subtitle, onPress }: TileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color="primary" />
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', gap: 2, padding: 12 },
});
