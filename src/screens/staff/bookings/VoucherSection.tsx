import { useState, type ReactNode } from 'react';
import {
  isPast,
  isUpcomingOrRunning,
} from '../../../components/booking/bookingStatus';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  api,
  type Arrival,
  type Booking,
} from '../../../services/api/generatedApi';
import { formatVoucherText } from '../../voucher/voucherText';
import { ArrivalSheet } from '../../voucher/ArrivalSheet';
import { describeArrival } from '../reservations/supplierMessages';

interface VoucherSectionProps {
  booking: Booking;
  /** Undefined while it loads. */
  arrival: Arrival | null | undefined;
  onEdit: () => void;
}

export function VoucherSection({
  booking,
  arrival,
  onEdit,
}: VoucherSectionProps): ReactNode {
  const [isEditingArrival, setIsEditingArrival] = useState(false);
  if (isPast(booking)) return null;

  return (
    <Section title="Trip pass">
      <RowGroup>
        {isUpcomingOrRunning(booking) && (
          <ShareVoucherRow bookingId={booking.id} />
        )}
        {arrival !== undefined && (
          <ListRow
            icon="airplane-outline"
            title="Arrival"
            subtitle={
              arrival ? describeArrival(arrival) : 'Add their flight and time'
            }
            onPress={() => setIsEditingArrival(true)}
          />
        )}
        <ListRow
          icon="ticket-outline"
          title="Edit for this booking"
          subtitle="Their own pickup, or a message"
          onPress={onEdit}
        />
      </RowGroup>
      {isEditingArrival && (
        <ArrivalSheet
          bookingId={booking.id}
          startDate={booking.startDate}
          arrival={arrival}
          onClose={() => setIsEditingArrival(false)}
        />
      )}
    </Section>
  );
}

function ShareVoucherRow({ bookingId }: { bookingId: string }): ReactNode {
  const isOnline = useIsOnline();
  const { showFailure } = useToast();
  const { shareMessage } = useExternalLinks();
  const [fetchVoucher] = api.endpoints.getVoucher.useLazyQuery();
  const { submit, isSubmitting } = useSubmit(async () => {
    const voucher = await fetchVoucher({ id: bookingId }).unwrap();
    shareMessage(formatVoucherText(voucher));
  }, showFailure);

  return (
    <ListRow
      icon="share-outline"
      title="Send the trip pass"
      subtitle={isSubmitting ? 'Preparing…' : 'As text, by WhatsApp or SMS'}
      disabled={!isOnline}
      onPress={submit}
    />
  );
}
