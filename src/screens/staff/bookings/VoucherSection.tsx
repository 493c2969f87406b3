import type { ReactNode } from 'react';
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
import { api, type Booking } from '../../../services/api/generatedApi';
import { formatVoucherText } from '../../voucher/voucherText';

interface VoucherSectionProps {
  booking: Booking;
  onEdit: () => void;
}

export function VoucherSection({
  booking,
  onEdit,
}: VoucherSectionProps): ReactNode {
  if (isPast(booking)) return null;

  return (
    <Section title="Trip pass">
      <RowGroup>
        {isUpcomingOrRunning(booking) && (
          <ShareVoucherRow bookingId={booking.id} />
        )}
        <ListRow
          icon="ticket-outline"
          title="Edit for this booking"
          subtitle="Their own pickup, driver or stay"
          onPress={onEdit}
        />
      </RowGroup>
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
