import type { ReactNode } from 'react';
import type { DeletionPreview } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { useIsTaxRegistered } from '../../hooks/queries/useIsTaxRegistered';
import { t } from '../../i18n/i18n';

export function formatErasureDate({ erasesAt }: DeletionPreview): string {
  return formatInstant(erasesAt, 'd MMM yyyy');
}

export function DeletionEffects({
  preview,
}: {
  preview: DeletionPreview;
}): ReactNode {
  const isTaxRegistered = useIsTaxRegistered();
  return (
    <SettingsGroup title="What happens">
      {preview.forfeitPaise > 0 && (
        <SettingsRow
          icon="wallet-outline"
          tone="error"
          title={`You lose the ${formatRupees(preview.forfeitPaise)} in your wallet`}
          subtitle="It can't be paid out or moved to another account."
        />
      )}
      <SettingsRow
        icon="trash-outline"
        tone="error"
        title="Your personal data is erased"
        subtitle="Your name, email, phone, chat, reviews and wishlist."
      />
      <SettingsRow
        icon="receipt-outline"
        tone="neutral"
        title="Payment records stay"
        subtitle="We keep the amounts for our accounts, without your name."
      />
      {isTaxRegistered && (
        <SettingsRow
          icon="document-text-outline"
          tone="neutral"
          title={t('tax.deletionTitle')}
          subtitle={t('tax.deletionDetail')}
        />
      )}
      <SettingsRow
        icon="arrow-undo-outline"
        title={`You can undo this before ${formatErasureDate(preview)}`}
        subtitle="Until then you can sign in, but not book a new trip."
      />
      {preview.needsManualAppleRevocation && (
        <SettingsRow
          icon="logo-apple"
          tone="neutral"
          title="Remove Pamposh from your Apple Account"
          subtitle="In Settings, tap your name, then Sign in with Apple."
        />
      )}
    </SettingsGroup>
  );
}
