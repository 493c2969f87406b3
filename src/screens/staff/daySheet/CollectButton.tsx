import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { getLeadName } from '../../../components/operations/bookingLabels';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  api,
  type Booking,
  type DaySheetParty,
} from '../../../services/api/generatedApi';

interface CollectButtonProps {
  party: DaySheetParty;
  isShort: boolean;
  onLoad: (booking: Booking) => void;
}

/** Loads the whole booking, which `RecordPaymentSheet` needs. */
export function CollectButton({
  party,
  isShort,
  onLoad,
}: CollectButtonProps): ReactNode {
  const [fetchBooking] = api.endpoints.getBooking.useLazyQuery();
  const { showFailure } = useToast();
  const { submit, isSubmitting } = useSubmit(
    async () => onLoad(await fetchBooking({ id: party.id }).unwrap()),
    showFailure,
  );
  return (
    <Button
      label={isShort ? 'Record' : 'Record payment'}
      accessibilityLabel={`Record a payment from ${getLeadName(party)}`}
      variant="tonal"
      compact
      grow
      needsNetwork
      loading={isSubmitting}
      onPress={submit}
    />
  );
}
