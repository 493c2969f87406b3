import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureNotice } from '../../components/feedback/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import { useWithdrawDeletionMutation } from '../../services/api/generatedApi';

/**
 * Replaces the form, because the server rejects a booking from an account that is pending
 * deletion.
 */
export function PendingDeletionView({
  onBack,
}: {
  onBack: () => void;
}): ReactNode {
  const [withdrawDeletion] = useWithdrawDeletionMutation();
  const { showSuccess } = useToast();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    await withdrawDeletion().unwrap();
    showSuccess(t('bookingForm.accountKept'));
  });

  return (
    <Screen header={<Header title={t('bookingForm.book')} onBack={onBack} />}>
      <EmptyState
        icon="time-outline"
        tone="warning"
        title={t('bookingForm.deletionTitle')}
        message={t('bookingForm.deletionMessage')}
        action={{
          label: t('bookingForm.keepAccount'),
          needsNetwork: true,
          loading: isSubmitting,
          onPress: submit,
        }}
      >
        <FailureNotice failure={failure} />
      </EmptyState>
    </Screen>
  );
}
