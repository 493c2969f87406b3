import type { ReactNode } from 'react';
import type { IconName } from '../../components/content/Icon';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { Column, Row } from '../../components/layout/Flex';
import type {
  WalletEntry,
  WalletReason,
} from '../../services/api/generatedApi';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';

const REASONS: Record<WalletReason, { label: string; icon: IconName }> = {
  upi_cashback: { label: 'UPI cashback', icon: 'flash-outline' },
  referral: { label: 'Referral reward', icon: 'gift-outline' },
  streak: { label: 'Streak reward', icon: 'flame-outline' },
  redeem: { label: 'Used for a balance', icon: 'briefcase-outline' },
  late_redeem: {
    label: 'Used for a delayed payment',
    icon: 'briefcase-outline',
  },
  redeem_reversal: {
    label: 'Back from an unfinished payment',
    icon: 'arrow-undo-outline',
  },
  refund: { label: 'Refund', icon: 'arrow-undo-outline' },
  cashback_reversal: { label: 'Cashback reversed', icon: 'flash-off-outline' },
  referral_reversal: {
    label: 'Referral reward reversed',
    icon: 'gift-outline',
  },
  forfeit: { label: 'Given up with the account', icon: 'trash-outline' },
};

export function WalletEntryRow({ entry }: { entry: WalletEntry }): ReactNode {
  const { label, icon } = REASONS[entry.reason];
  const isCredit = entry.amountPaise > 0;
  const amount = `${isCredit ? '+' : ''}${formatRupees(entry.amountPaise)}`;
  const details = joinDetails(
    formatInstant(entry.createdAt, 'd MMM yyyy'),
    entry.packageTitle,
  );
  return (
    <Row accessible aria-label={`${label}: ${amount}. ${details}`} gap={12}>
      <IconCircle icon={icon} tone={isCredit ? 'success' : 'neutral'} />
      <Column grow gap={2}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </Column>
      <Text
        variant="subheading"
        color={isCredit ? 'primary' : 'textPrimary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {amount}
      </Text>
    </Row>
  );
}
