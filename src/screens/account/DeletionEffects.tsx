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
    <SettingsGroup title={t('deletion.effectsTitle')}>
      {preview.forfeitPaise > 0 && (
        <SettingsRow
          icon="wallet-outline"
          tone="error"
          title={t('deletion.walletTitle', {
            amount: formatRupees(preview.forfeitPaise),
          })}
          subtitle={t('deletion.walletDetail')}
        />
      )}
      <SettingsRow
        icon="trash-outline"
        tone="error"
        title={t('deletion.personalDataTitle')}
        subtitle={t('deletion.personalDataDetail')}
      />
      <SettingsRow
        icon="receipt-outline"
        tone="neutral"
        title={t('deletion.paymentRecordsTitle')}
        subtitle={t('deletion.paymentRecordsDetail')}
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
        title={t('deletion.undoTitle', { date: formatErasureDate(preview) })}
        subtitle={t('deletion.undoDetail')}
      />
      {preview.needsManualAppleRevocation && (
        <SettingsRow
          icon="logo-apple"
          tone="neutral"
          title={t('deletion.appleTitle')}
          subtitle={t('deletion.appleDetail')}
        />
      )}
    </SettingsGroup>
  );
}
