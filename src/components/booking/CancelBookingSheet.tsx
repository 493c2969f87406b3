import type { ReactNode } from 'react';
import { useQuery } from '../../hooks/queries/useQuery';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import {
  api,
  useCancelBookingMutation,
  type CancellationQuote,
  type CancellationRequest,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { AmountRow } from '../content/AmountRow';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { Column } from '../layout/Flex';
import { Sheet } from '../layout/Sheet';

interface CancelBookingSheetProps extends Pick<
  CancellationRequest,
  'cancelledBy' | 'reason'
> {
  bookingId: string;
  onClose: () => void;
  /** Staff's controls for `cancelledBy` and `reason`. */
  children?: ReactNode;
}

/** Shows the exact refund, and cancels only at that amount. */
export function CancelBookingSheet({
  bookingId,
  cancelledBy,
  reason,
  onClose,
  children,
}: CancelBookingSheetProps): ReactNode {
  const quote = useQuery(api.endpoints.getCancellationQuote, {
    id: bookingId,
    cancelledBy,
  });
  const [cancelBooking] = useCancelBookingMutation();
  const { showSuccess } = useToast();

  const { submit, isSubmitting, failure } = useSubmit(async () => {
    const cancellationRequest = {
      cancelledBy,
      reason,
      expectedRefundPaise: quote.data?.refundPaise,
    };
    await cancelBooking({ id: bookingId, cancellationRequest }).unwrap();
    showSuccess('Booking cancelled');
    onClose();
  });

  return (
    <Sheet title="Cancel this booking?" onClose={onClose}>
      {children}
      <QueryView inline query={quote} skeletonHeights={[110]}>
        {(data) => <RefundBreakdown quote={data} />}
      </QueryView>
      <FailureNotice failure={failure} />
      <Column gap={8}>
        <Button
          label="Yes, cancel booking"
          variant="danger"
          needsNetwork
          disabled={!quote.data}
          loading={isSubmitting}
          onPress={submit}
        />
        <Button label="Keep booking" variant="tonal" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

function RefundBreakdown({ quote }: { quote: CancellationQuote }): ReactNode {
  if (quote.paidPaise === 0) {
    return (
      <Text variant="bodyLarge" color="textSecondary">
        Nothing has been paid, and the seats are released at once.
      </Text>
    );
  }
  return (
    <Column gap={12}>
      <AmountRow label="Paid so far" amountPaise={quote.paidPaise} />
      <AmountRow
        label={
          quote.keptFeePaise < quote.feePaise
            ? `Cancellation fee (${quote.feePct}%, up to what is paid)`
            : `Cancellation fee (${quote.feePct}%)`
        }
        amountPaise={-quote.keptFeePaise}
      />
      {quote.rewardDeductionPaise > 0 && (
        <AmountRow
          label="Rewards from this booking, already spent"
          amountPaise={-quote.rewardDeductionPaise}
        />
      )}
      <AmountRow highlighted label="Refund" amountPaise={quote.refundPaise} />
      <Text variant="caption" color="textSecondary">
        {quote.rewardReversalPaise > 0 &&
          `${formatRupees(quote.rewardReversalPaise)} of rewards from this booking will leave the wallet. `}
        Nothing more is owed, and the seats are released at once.
      </Text>
    </Column>
  );
}
