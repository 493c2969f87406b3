import type { ReactNode } from 'react';
import { AmountsCard } from '../../../components/booking/AmountsCard';
import {
  describeDueDate,
  isClosed,
} from '../../../components/booking/bookingStatus';
import {
  getRefundTitle,
  isReceived,
  getRefundReasonLabel,
} from '../../../components/booking/paymentLabels';
import { Badge } from '../../../components/content/Badge';
import { ListRow } from '../../../components/controls/ListRow';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import {
  getStaffRefundBadge,
  needsStaffAction,
} from '../../../components/operations/refundState';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToday } from '../../../hooks/device/useServerTime';
import { useShareReceipt } from '../../../hooks/device/useShareFile';
import type { Booking } from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { PaymentLinkRow } from './PaymentLinkRow';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';
import { useIsManager } from '../../../hooks/session/useSession';
import { PaymentTermsRow } from './PaymentTermsRow';

interface MoneySectionProps {
  booking: Booking;
  onOpenRefunds: () => void;
  onGoodwillRefund: () => void;
}

/** False while a refund is `requested`, because staff can then change its amount. */
function canRefundAsGoodwill({ status, paidPaise, refunds }: Booking): boolean {
  return (
    status === 'cancelled' &&
    paidPaise > 0 &&
    refunds.every((refund) => refund.status !== 'requested')
  );
}

export function MoneySection({
  booking,
  onOpenRefunds,
  onGoodwillRefund,
}: MoneySectionProps): ReactNode {
  const today = useToday();
  const isOnline = useIsOnline();
  const isManager = useIsManager();
  const hasReceipt = booking.payments.some(isReceived);
  return (
    <>
      {booking.overdueDays !== null && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={describeDueDate(booking.balanceDueDate, today)}
          message={`${formatRupees(booking.duePaise)} is unpaid. Call, or send a payment link.`}
        />
      )}
      {!isClosed(booking) && <AmountsCard booking={booking} />}
      {(hasReceipt || booking.duePaise > 0) && (
        <RowGroup>
          {booking.refunds.map((refund) => (
            <ListRow
              key={refund.id}
              title={getRefundTitle(refund)}
              subtitle={getRefundReasonLabel(refund.reason)}
              trailing={<Badge {...getStaffRefundBadge(refund)} />}
              onPress={needsStaffAction(refund) ? onOpenRefunds : undefined}
            />
          ))}
          {isManager && canRefundAsGoodwill(booking) && (
            <ListRow
              icon="return-down-back-outline"
              title="Give a goodwill refund"
              subtitle={`${formatRupees(booking.paidPaise)} was kept`}
              disabled={!isOnline}
              onPress={onGoodwillRefund}
            />
          )}
          {booking.duePaise > 0 && <PaymentTermsRow booking={booking} />}
          {booking.duePaise > 0 && <PaymentLinkRow booking={booking} />}
          {hasReceipt && <ReceiptRow booking={booking} />}
        </RowGroup>
      )}
      {!isManager && canRefundAsGoodwill(booking) && (
        <ManagerNotice task="give a goodwill refund" />
      )}
    </>
  );
}

function ReceiptRow({ booking }: { booking: Booking }): ReactNode {
  const isOnline = useIsOnline();
  const { submit, isSubmitting } = useShareReceipt(booking);
  return (
    <ListRow
      icon="receipt-outline"
      title="Send the receipt"
      subtitle={isSubmitting ? 'Preparing…' : 'A PDF of every payment so far'}
      disabled={!isOnline}
      onPress={submit}
    />
  );
}
