import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../../../../server/src/shared/bookingStatuses';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import {
  describeParty,
  getLeadName,
} from '../../../components/operations/bookingLabels';
import { isStatusEarly } from '../../../components/operations/EarlyStatusSheet';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import {
  useIsExtraNarrow,
  useIsNarrow,
} from '../../../hooks/device/useIsNarrow';
import { useToday } from '../../../hooks/device/useServerTime';
import type {
  Booking,
  DaySheetDriver,
  DaySheetParty,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails } from '../../../utils/text';
import { NextStatusButton } from '../bookings/NextStatusButton';
import { CollectButton } from './CollectButton';
import { describePartyDay } from './daySheetText';
import { ReservationLines, type DaySheetReservation } from './ReservationLines';
import { SupplierSheet } from './SupplierSheet';

interface DaySheetCardProps {
  party: DaySheetParty;
  onOpen: () => void;
  onOpenReservations: () => void;
  onSendDuty: (driver: DaySheetDriver) => void;
  onRecordPayment: (booking: Booking) => void;
}

export function DaySheetCard({
  party,
  onOpen,
  onOpenReservations,
  onSendDuty,
  onRecordPayment,
}: DaySheetCardProps): ReactNode {
  const { callPhone } = useExternalLinks();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const isExtraNarrow = useIsExtraNarrow();
  const [reservation, setReservation] = useState<DaySheetReservation>();
  const { leadPhone, nextStage, duePaise } = party;
  const isStatusDue =
    nextStage !== null && !isStatusEarly(nextStage, party, today);
  const isPaymentDue = duePaise > 0 && party.startDate <= today;

  return (
    <Card>
      <Row align="flex-start">
        <Touchable onPress={onOpen} style={styles.summary}>
          <Row wrap gap={6}>
            <Text variant="subheading">{describeParty(party)}</Text>
            <PartyBadges party={party} />
          </Row>
          <Text color="textSecondary">{describePartyDay(party)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(leadPhone && formatPhone(leadPhone), party.code)}
          </Text>
        </Touchable>
        {leadPhone !== '' && (
          <IconButton
            icon="call-outline"
            label={`Call ${getLeadName(party)}`}
            onPress={() => callPhone(leadPhone)}
          />
        )}
      </Row>
      <ReservationLines
        party={party}
        onSelect={setReservation}
        onSendDuty={onSendDuty}
        onOpenReservations={onOpenReservations}
      />
      {(isPaymentDue || isStatusDue) && (
        <Row wrap={isExtraNarrow} align="stretch">
          {isPaymentDue && (
            <CollectButton
              party={party}
              isShort={isNarrow && isStatusDue}
              onLoad={onRecordPayment}
            />
          )}
          {isStatusDue && <NextStatusButton booking={party} />}
        </Row>
      )}
      {reservation && (
        <SupplierSheet
          party={party}
          reservation={reservation}
          onOpenReservations={onOpenReservations}
          onClose={() => setReservation(undefined)}
        />
      )}
    </Card>
  );
}

function PartyBadges({ party }: { party: DaySheetParty }): ReactNode {
  const { status, phase, duePaise, dayNumber, dayCount } = party;
  return (
    <>
      {party.flags.includes('closure') && (
        <Badge tone="error" icon="ban-outline" label="Closure" />
      )}
      {party.flags.includes('outdated_reservation') && (
        <Badge tone="error" label="Check reservations" />
      )}
      {duePaise > 0 && (
        <Badge tone="warning" label={`Collect ${formatRupees(duePaise)}`} />
      )}
      {(status === 'pending_payment' || status === 'completed') && (
        <Badge tone="neutral" label={STATUS_LABELS[status]} />
      )}
      {status === 'on_trip' && phase === 'arriving' && (
        <Badge icon="checkmark" label="Started" />
      )}
      {phase === 'on_trip' && (
        <Badge tone="neutral" label={`Day ${dayNumber} of ${dayCount}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: 4 } });
