import type { ReactNode } from 'react';
import { SeatsBadge } from '../../../components/catalogue/SeatsBadge';
import { AmountRow } from '../../../components/content/AmountRow';
import { Badge } from '../../../components/content/Badge';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Text } from '../../../components/content/Text';
import { ListRow } from '../../../components/controls/ListRow';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { Section } from '../../../components/layout/Section';
import { findClosedSaleReason } from '../../../components/operations/departureSales';
import { useToday } from '../../../hooks/device/useServerTime';
import type {
  BookingReadiness,
  Manifest,
  ManifestBooking,
} from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';

interface ManifestOverviewProps {
  manifest: Manifest;
  readinessByBookingId: Map<string, BookingReadiness>;
  reservationsSection: ReactNode;
  onEditVoucher: () => void;
  onAddBooking: () => void;
  onEditDeparture: () => void;
}

/** Counts only the bookings with an account and a filled-in pass: no other phone has one to store. */
function describePassDelivery(
  bookings: ManifestBooking[],
  readinessByBookingId: Map<string, BookingReadiness>,
): string {
  const states = bookings
    .filter(({ userId }) => userId)
    .flatMap(({ id }) => readinessByBookingId.get(id) ?? [])
    .filter(({ isVoucherEmpty }) => !isVoucherEmpty)
    .map(({ voucherState }) => voucherState);
  if (states.length === 0) return 'Pickup and a message';
  const latestCount = states.filter((state) => state === 'latest').length;
  return `Latest pass saved on ${latestCount} of ${formatCount(states.length, 'phone')}`;
}

export function ManifestOverview({
  manifest,
  readinessByBookingId,
  reservationsSection,
  onEditVoucher,
  onAddBooking,
  onEditDeparture,
}: ManifestOverviewProps): ReactNode {
  const { departure, bookings, travellerCount } = manifest;
  const today = useToday();
  const closedReason = departure.isUnlisted
    ? 'Private trip'
    : findClosedSaleReason(departure, today);
  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <Text variant="heading">
            {formatCount(travellerCount, 'traveller')}
          </Text>
          {closedReason ? (
            <Badge tone="neutral" label={closedReason} />
          ) : (
            <SeatsBadge seatsLeft={departure.seatsLeft} />
          )}
        </Row>
        {!departure.isUnlisted && (
          <ProgressBar
            label="Seats booked"
            value={departure.seatsBooked}
            max={departure.seatsTotal}
          />
        )}
        <AmountRow label="Paid" amountPaise={manifest.paidPaise} />
        <AmountRow label="Still due" amountPaise={manifest.duePaise} />
      </Card>
      <RowGroup>
        <ListRow
          icon="ticket-outline"
          title="Edit the trip pass"
          subtitle={describePassDelivery(bookings, readinessByBookingId)}
          onPress={onEditVoucher}
        />
        {!closedReason && (
          <ListRow
            icon="person-add-outline"
            title="Add a booking"
            subtitle="By phone or walk-in"
            onPress={onAddBooking}
          />
        )}
        {!departure.isUnlisted && departure.startDate >= today && (
          <ListRow
            icon="create-outline"
            title="Edit the departure"
            subtitle="Seats, and whether it is on sale"
            onPress={onEditDeparture}
          />
        )}
      </RowGroup>
      {reservationsSection}
      {bookings.length > 0 && (
        <Section title={formatCount(bookings.length, 'booking')} />
      )}
    </>
  );
}
