import type {
  Booking,
  PaymentSummary,
  RefundAllocation,
  StatementEntry,
} from '../../services/api/generatedApi';
import { toIndiaDate } from '../../utils/dates';

const WALLET_CHANNEL = 'pamposh_wallet';

type UnnumberedEntry = Omit<StatementEntry, 'id'>;

function getChannel({ settledMethod, method }: PaymentSummary): string {
  return settledMethod ?? method;
}

function listPaymentEntries(payment: PaymentSummary): UnnumberedEntry[] {
  if (!payment.succeededAt) return [];
  const entry = {
    kind: 'payment',
    paymentId: payment.id,
    movedOn: toIndiaDate(payment.succeededAt),
  } as const;
  return [
    {
      ...entry,
      channel: getChannel(payment),
      amountPaise: payment.amountPaise,
    },
    {
      ...entry,
      channel: WALLET_CHANNEL,
      amountPaise: payment.walletDebitPaise,
    },
  ];
}

/** An allocation names no payment, and the server refunds the newest one first. */
function getRefundChannel(
  payments: PaymentSummary[],
  { destination }: RefundAllocation,
): string {
  if (destination === 'wallet') return WALLET_CHANNEL;
  const payment = payments.findLast(
    ({ succeededAt, providerRef }) =>
      succeededAt &&
      providerRef.startsWith('recorded_') === (destination === 'manual'),
  );
  return payment ? getChannel(payment) : 'bank_transfer';
}

/** The statement entries of a booking that was cached before the ledger existed. */
export function listVersion2Entries({
  payments,
  refunds,
}: Pick<Booking, 'payments' | 'refunds'>): StatementEntry[] {
  const refundEntries = refunds.flatMap((refund) =>
    refund.allocations
      .filter(({ status }) => status === 'succeeded')
      .map((allocation): UnnumberedEntry => ({
        kind: 'refund',
        paymentId: '',
        movedOn: toIndiaDate(
          refund.completedAt ?? refund.approvedAt ?? refund.createdAt,
        ),
        channel: getRefundChannel(payments, allocation),
        amountPaise: -allocation.amountPaise,
      })),
  );
  return [...payments.flatMap(listPaymentEntries), ...refundEntries]
    .filter(({ amountPaise }) => amountPaise !== 0)
    .map((entry, index) => ({ ...entry, id: index }));
}
