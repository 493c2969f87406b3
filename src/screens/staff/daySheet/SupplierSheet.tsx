import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { describeParty } from '../../../components/operations/bookingLabels';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import type { DaySheetParty } from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails } from '../../../utils/text';
import {
  getReservationBadge,
  type DaySheetReservation,
} from './ReservationLines';

interface SupplierSheetProps {
  party: DaySheetParty;
  reservation: DaySheetReservation;
  onOpenReservations: () => void;
  onClose: () => void;
}

export function SupplierSheet({
  party,
  reservation,
  onOpenReservations,
  onClose,
}: SupplierSheetProps): ReactNode {
  const { callPhone, openWhatsApp } = useExternalLinks();
  const { name, phone } = reservation;
  return (
    <Sheet worksOffline title={name} onClose={onClose}>
      <Row wrap justify="space-between">
        <Text color="textSecondary">
          {joinDetails(describeParty(party), party.code)}
        </Text>
        <Badge {...getReservationBadge(reservation)} />
      </Row>
      {phone ? (
        <RowGroup>
          <ListRow
            icon="call-outline"
            title="Call"
            subtitle={formatPhone(phone)}
            onPress={() => callPhone(phone)}
          />
          <ListRow
            icon="logo-whatsapp"
            title="WhatsApp"
            onPress={() => openWhatsApp(phone)}
          />
        </RowGroup>
      ) : (
        <Text>No phone number is saved.</Text>
      )}
      <Button
        label="Open hotels and driver"
        variant="tonal"
        needsNetwork
        onPress={() => {
          onClose();
          onOpenReservations();
        }}
      />
    </Sheet>
  );
}
