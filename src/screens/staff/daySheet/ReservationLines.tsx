import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '../../../components/content/Badge';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { TextButton } from '../../../components/controls/TextButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsExtraNarrow } from '../../../hooks/device/useIsNarrow';
import type {
  DaySheetDriver,
  DaySheetParty,
  DaySheetStay,
} from '../../../services/api/generatedApi';
import type { ColorName } from '../../../theme/colors';
import { sizes } from '../../../theme/metrics';
import { getLeadName } from '../../../components/operations/bookingLabels';
import { preventBreaksAfterNumbers } from '../../../utils/text';
import { STATUS_BADGES } from '../reservations/reservationText';
import { describeDriver, describeStay } from './daySheetText';

export type DaySheetReservation = DaySheetStay | DaySheetDriver;

export function getReservationBadge({
  status,
  isOutdated,
}: DaySheetReservation): BadgeProps {
  return isOutdated
    ? { label: 'Check this', tone: 'error' }
    : STATUS_BADGES[status];
}

function getDriverWarning(driver: DaySheetDriver): string | undefined {
  if (driver.hasOverlap) return 'Also on another trip';
  if (driver.isOutdated) return 'Booked before the trip changed';
  if (driver.status !== 'confirmed') return 'Not confirmed yet';
  return undefined;
}

interface ReservationLineProps {
  icon: IconName;
  label: string;
  labelColor?: ColorName;
  warning?: string;
  trailing: ReactNode;
  onPress: () => void;
}

function ReservationLine({
  icon,
  label,
  labelColor,
  warning,
  trailing,
  onPress,
}: ReservationLineProps): ReactNode {
  const isStacked = useIsExtraNarrow();
  return (
    <Row wrap={isStacked} style={isStacked && styles.stackedLine}>
      <Touchable
        onPress={onPress}
        style={[styles.label, isStacked && styles.stackedLabel]}
      >
        <Icon name={icon} size={20} color={labelColor ?? 'primary'} />
        <Column grow>
          <Text variant={labelColor ? 'bodyStrong' : 'body'} color={labelColor}>
            {preventBreaksAfterNumbers(label)}
          </Text>
          {warning && (
            <Text variant="captionStrong" color="error">
              {warning}
            </Text>
          )}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

interface ReservationLinesProps {
  party: DaySheetParty;
  onSelect: (reservation: DaySheetReservation) => void;
  onOpenReservations: () => void;
  onSendDuty: (driver: DaySheetDriver) => void;
}

/** Renders nothing for an operator without suppliers. */
export function ReservationLines({
  party,
  onSelect,
  onOpenReservations,
  onSendDuty,
}: ReservationLinesProps): ReactNode {
  const { stays, drivers, flags } = party;
  const leadName = getLeadName(party);
  const needsStay = flags.includes('no_stay');
  const needsDriver = flags.includes('no_driver');
  if (stays.length + drivers.length === 0 && !needsStay && !needsDriver)
    return null;

  return (
    <Column style={styles.lines}>
      {stays.map((stay) => (
        <ReservationLine
          key={stay.id}
          icon="bed-outline"
          label={
            party.phase === 'leaving'
              ? `Checks out of ${stay.name}`
              : describeStay(stay)
          }
          trailing={
            party.phase !== 'leaving' && (
              <Badge {...getReservationBadge(stay)} />
            )
          }
          onPress={() => onSelect(stay)}
        />
      ))}
      {needsStay && (
        <ReservationLine
          icon="bed-outline"
          label="No stay"
          labelColor="error"
          trailing={
            <TextButton
              label="Reserve"
              accessibilityLabel={`Reserve a stay for ${leadName}`}
              onPress={onOpenReservations}
            />
          }
          onPress={onOpenReservations}
        />
      )}
      {drivers.map((driver) => (
        <ReservationLine
          key={driver.id}
          icon="car-outline"
          label={describeDriver(driver)}
          warning={getDriverWarning(driver)}
          trailing={
            <TextButton
              label="Send duty"
              accessibilityLabel={`Send duty to ${driver.name}`}
              onPress={() => onSendDuty(driver)}
            />
          }
          onPress={() => onSelect(driver)}
        />
      ))}
      {needsDriver && (
        <ReservationLine
          icon="car-outline"
          label="No driver"
          labelColor="error"
          trailing={
            <TextButton
              label="Assign"
              accessibilityLabel={`Assign a driver to ${leadName}`}
              onPress={onOpenReservations}
            />
          }
          onPress={onOpenReservations}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A line's touch target is taller than its text.
  lines: { marginVertical: -6 },
  label: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 4,
  },
  stackedLine: { paddingBottom: 12 },
  stackedLabel: { flexBasis: '100%' },
});
