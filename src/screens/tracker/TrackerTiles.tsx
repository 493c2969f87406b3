import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUpcomingOrRunning } from '../../components/booking/bookingStatus';
import { isReceived } from '../../components/booking/paymentLabels';
import { Icon, type IconName } from '../../components/content/Icon';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { Card, RowGroup } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { useFontScale } from '../../hooks/device/useFontScale';
import { useShareReceipt } from '../../hooks/device/useShareFile';
import { useChecklistQuery } from '../../hooks/queries/useTripQueries';
import type { Booking } from '../../services/api/generatedApi';
import { t } from '../../i18n/i18n';

const MIN_TILE_WIDTH = 84;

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

  const tiles: TileProps[] = [];
  if (isUpcomingOrRunning(booking)) {
    tiles.push({
      icon: 'ticket-outline',
      title: t('tracker.voucher'),
      subtitle: t('tracker.worksOffline'),
      onPress: onOpenVoucher,
    });
  }
  if (checklist && checklist.items.length > 0) {
    tiles.push({
      icon: 'checkbox-outline',
      title: t('tracker.getReady'),
      subtitle: t('tracker.checklistProgress', {
        completedCount: checklist.completedCount,
        itemCount: checklist.items.length,
      }),
      onPress: onOpenChecklist,
    });
  }
  if (booking.payments.some(isReceived)) {
    tiles.push({
      icon: 'receipt-outline',
      title: t('tracker.receipt'),
      subtitle: receipt.isSubmitting ? t('tracker.preparing') : 'PDF',
      onPress: receipt.submit,
    });
  }

  const [firstTile] = tiles;
  if (!firstTile) return null;
  // One tile at the full width would be mostly empty.
  if (tiles.length === 1) {
    const { icon, ...rowProps } = firstTile;
    return (
      <RowGroup>
        <ListRow {...rowProps} leading={<IconCircle icon={icon} />} />
      </RowGroup>
    );
  }
  return (
    <Row wrap align="stretch">
      {tiles.map((tile) => (
        <Tile key={tile.title} {...tile} />
      ))}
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
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <Icon name={icon} size={24} color="primary" />
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: 12, paddingRight: 2 },
});
