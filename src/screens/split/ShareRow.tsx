import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { IconCircle } from '../../components/content/IconCircle';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { Booking, SplitShare } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatPhone } from '../../utils/phoneNumbers';

const REFUND_BADGES = {
  processing: { labelKey: 'split.refundProcessing', tone: 'warning' },
  succeeded: { labelKey: 'split.refunded', tone: 'neutral' },
  failed: { labelKey: 'split.refundDelayed', tone: 'error' },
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
    const details = { title: booking.packageTitle, amount, url: share.url };
    shareMessage(
      booking.holdExpiresAt
        ? t('split.linkMessageWithDeadline', {
            ...details,
            time: formatInstant(booking.holdExpiresAt, 'h:mm aaa'),
          })
        : t('split.linkMessage', details),
    );
  }

  function renderAction(): ReactNode {
    if (refund) {
      const { labelKey, tone } = REFUND_BADGES[refund.status];
      return <Badge label={t(labelKey)} tone={tone} />;
    }
    if (share.status === 'paid') return <Badge label={t('split.paid')} />;
    if (share.status === 'expired')
      return <Badge label={t('split.closed')} tone="neutral" />;
    if (isOwnShare)
      return (
        <Button
          label={t('split.payOwnShare')}
          compact
          needsNetwork
          onPress={() => openPaymentPage(share.url)}
        />
      );
    return (
      <Button
        label={t('split.sendLink')}
        accessibilityLabel={t('split.sendLinkLabel', { phone })}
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
      title={isOwnShare ? t('common.you') : phone}
      subtitle={
        refund && refund.amountPaise < share.amountPaise
          ? t('split.partialRefund', {
              refundedAmount: formatRupees(refund.amountPaise),
              amount,
            })
          : amount
      }
      trailing={renderAction()}
    />
  );
}
