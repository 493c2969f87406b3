import type { ReactNode } from 'react';
import { STATUS_LABELS } from '../../../components/booking/bookingStatus';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { describeParty } from '../../../components/operations/bookingLabels';
import { CardSummary } from '../../../components/operations/CardSummary';
import { ContactButtons } from '../../../components/operations/ContactButtons';
import type {
  BookingReadiness,
  ManifestBooking,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails } from '../../../utils/text';
import { describeAmountDue, listTravellerLabels } from './manifestText';
import { ReadinessLines } from './ReadinessLines';

interface ManifestCardProps {
  booking: ManifestBooking;
  readiness: BookingReadiness | undefined;
  onOpen: () => void;
  onChat: (userId: string) => void;
}

export function ManifestCard({
  booking,
  readiness,
  onOpen,
  onChat,
}: ManifestCardProps): ReactNode {
  const { status, duePaise } = booking;
  return (
    <Card>
      <CardSummary
        title={describeParty(booking)}
        badge={
          <Badge
            label={STATUS_LABELS[status]}
            tone={status === 'pending_payment' ? 'warning' : 'success'}
          />
        }
        details={joinDetails(formatPhone(booking.leadPhone), booking.code)}
        onPress={onOpen}
      >
        {(booking.travellers > 1 || booking.travellerAges) && (
          // On a shared line, bidirectional reordering splits a right-to-left name.
          <Text>{listTravellerLabels(booking).join('\n')}</Text>
        )}
      </CardSummary>
      {readiness && (
        <ReadinessLines
          readiness={readiness}
          hasAccount={booking.userId !== null}
        />
      )}
      <Row>
        <Text
          grow
          variant="bodyStrong"
          color={duePaise > 0 ? 'textPrimary' : 'textSecondary'}
        >
          {describeAmountDue(duePaise)}
        </Text>
        <ContactButtons booking={booking} onChat={onChat} />
      </Row>
    </Card>
  );
}
