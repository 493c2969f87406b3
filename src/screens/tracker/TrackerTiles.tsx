import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isReceived } from '../../components/booking/paymentLabels';
import { Icon, type IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { useShareReceipt } from '../../hooks/useShareFile';
import type { Booking } from '../../services/api/generatedApi';

export function TrackerTiles({ booking }: { booking: Booking }): ReactNode {
  const receipt = useShareReceipt(booking);
  if (!booking.payments.some(isReceived)) return null;
  return (
    <Row wrap align="stretch">
      <Tile
        icon="receipt-outline"
        title="Receipt"
        subtitle={receipt.isSubmitting ? 'Preparing…' : 'PDF'}
        onPress={receipt.submit}
      />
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
