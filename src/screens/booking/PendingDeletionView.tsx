import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureNotice } from '../../components/feedback/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { useWithdrawDeletionMutation } from '../../services/api/generatedApi';

/** Precedes the form, because the server rejects a booking from such an account. */
export function PendingDeletionView({
  onBack,
}: {
  onBack: () => void;
}): ReactNode {
  const [withdrawDeletion] = useWithdrawDeletionMutation();
  const { showSuccess } = useToast();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    await withdrawDeletion().unwrap();
    showSuccess('Your account stays');
  });

  return (
    <Screen header={<Header title="Book" onBack={onBack} />}>
      <EmptyState
        icon="time-outline"
        tone="warning"
        title="Your account is due to be deleted"
        message="A booking needs an account. Keep yours, and you can book straight away."
        action={{
          label: 'Keep my account',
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
