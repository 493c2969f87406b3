import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { IconCircle } from '../../components/content/IconCircle';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import type { Booking, SplitShare } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatPhone } from '../../utils/phoneNumbers';

const REFUND_BADGES = {
  processing: { label: 'Being refunded', tone: 'warning' },
  succeeded: { label: 'Refunded', tone: 'neutral' },
  failed: { label: 'Refund delayed', tone: 'error' },
} as const;

function ShareIcon({ share }: { share: SplitShare }): ReactNode {
  if (share.refund)
    return <IconCircle icon="return-down-back" tone="neutral" />;
  if (share.status === 'paid') return <IconCircle icon="checkmark" />;
  return <IconCircle icon="person-outline" tone="neutral" />;
}

export function ShareRow({
  booking,
  share,
  isOwnShare,
}: {
  booking: Booking;
  share: SplitShare;
  isOwnShare: boolean;
}): ReactNode {
  const { shareMessage, openPaymentPage } = useExternalLinks();
  const isNarrow = useIsNarrow();
  const { refund } = share;
  const phone = formatPhone(share.payerPhone);
  const amount = formatRupees(share.amountPaise);

  function sendLink(): void {
    const deadline = booking.holdExpiresAt
      ? ` by ${formatInstant(booking.holdExpiresAt, 'h:mm aaa')} IST`
      : '';
    shareMessage(
      `Your share of ${booking.packageTitle} is ${amount}. Please pay${deadline} so we keep the seats: ${share.url}`,
    );
  }

  function renderAction(): ReactNode {
    if (refund) return <Badge {...REFUND_BADGES[refund.status]} />;
    if (share.status === 'paid') return <Badge label="Paid" />;
    if (share.status === 'expired')
      return <Badge label="Closed" tone="neutral" />;
    if (isOwnShare)
      return (
        <Button
          label="Pay my share"
          compact
          needsNetwork
          onPress={() => openPaymentPage(share.url)}
        />
      );
    return (
      <Button
        label="Send link"
        accessibilityLabel={`Send link to ${phone}`}
        icon="share-outline"
        variant="tonal"
        compact
        onPress={sendLink}
      />
    );
  }

  return (
    <ListRow
      canStack
      leading={!isNarrow && <ShareIcon share={share} />}
      title={isOwnShare ? 'You' : phone}
      subtitle={
        refund && refund.amountPaise < share.amountPaise
          ? `${formatRupees(refund.amountPaise)} of ${amount}`
          : amount
      }
      trailing={renderAction()}
    />
  );
}
