import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import type { IconName } from '../../components/content/Icon';
import { IconCircle } from '../../components/content/IconCircle';
import { Text } from '../../components/content/Text';
import { Column, Row } from '../../components/layout/Flex';
import { t } from '../../i18n/i18n';
import type {
  WalletEntry,
  WalletReason,
} from '../../services/api/generatedApi';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';

const REASONS: Record<WalletReason, { labelKey: ParseKeys; icon: IconName }> = {
  upi_cashback: {
    labelKey: 'rewards.reasonUpiCashback',
    icon: 'flash-outline',
  },
  referral: { labelKey: 'rewards.reasonReferral', icon: 'gift-outline' },
  streak: { labelKey: 'rewards.reasonStreak', icon: 'flame-outline' },
  redeem: { labelKey: 'rewards.reasonRedeem', icon: 'briefcase-outline' },
  late_redeem: {
    labelKey: 'rewards.reasonLateRedeem',
    icon: 'briefcase-outline',
  },
  redeem_reversal: {
    labelKey: 'rewards.reasonRedeemReversal',
    icon: 'arrow-undo-outline',
  },
  refund: { labelKey: 'rewards.reasonRefund', icon: 'arrow-undo-outline' },
  cashback_reversal: {
    labelKey: 'rewards.reasonCashbackReversal',
    icon: 'flash-off-outline',
  },
  referral_reversal: {
    labelKey: 'rewards.reasonReferralReversal',
    icon: 'gift-outline',
  },
  forfeit: { labelKey: 'rewards.reasonForfeit', icon: 'trash-outline' },
};

export function WalletEntryRow({ entry }: { entry: WalletEntry }): ReactNode {
  const { labelKey, icon } = REASONS[entry.reason];
  const label = t(labelKey);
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
