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
import { t } from '../../i18n/i18n';

interface CancelBookingSheetProps extends Pick<
  CancellationRequest,
  'cancelledBy' | 'reason'
> {
  bookingId: string;
  onClose: () => void;
  /** Staff's controls for `cancelledBy` and `reason`. */
  children?: ReactNode;
}

/** Sends the quoted refund as `expectedRefundPaise`, so the server rejects a changed amount. */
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
    showSuccess(t('cancellation.done'));
    onClose();
  });

  return (
    <Sheet title={t('cancellation.question')} onClose={onClose}>
      {children}
      <QueryView inline query={quote} skeletonHeights={[110]}>
        {(data) => <RefundBreakdown quote={data} />}
      </QueryView>
      <FailureNotice failure={failure} />
      <Column gap={8}>
        <Button
          label={t('cancellation.confirm')}
          variant="danger"
          needsNetwork
          disabled={!quote.data}
          loading={isSubmitting}
          onPress={submit}
        />
        <Button
          label={t('cancellation.keep')}
          variant="tonal"
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}

function RefundBreakdown({ quote }: { quote: CancellationQuote }): ReactNode {
  if (quote.paidPaise === 0) {
    return (
      <Text variant="bodyLarge" color="textSecondary">
        {t('cancellation.nothingPaid')}
      </Text>
    );
  }
  return (
    <Column gap={12}>
      <AmountRow
        label={t('cancellation.paidSoFar')}
        amountPaise={quote.paidPaise}
      />
      <AmountRow
        label={
          quote.keptFeePaise < quote.feePaise
            ? t('cancellation.cappedFee', { percent: quote.feePct })
            : t('cancellation.fee', { percent: quote.feePct })
        }
        amountPaise={-quote.keptFeePaise}
      />
      {quote.rewardDeductionPaise > 0 && (
        <AmountRow
          label={t('cancellation.spentRewards')}
          amountPaise={-quote.rewardDeductionPaise}
        />
      )}
      <AmountRow
        highlighted
        label={t('bookingMoney.refund')}
        amountPaise={quote.refundPaise}
      />
      <Text variant="caption" color="textSecondary">
        {quote.rewardReversalPaise > 0 &&
          `${t('cancellation.rewardReversal', { amount: formatRupees(quote.rewardReversalPaise) })} `}
        {t('cancellation.nothingMoreOwed')}
      </Text>
    </Column>
  );
}
