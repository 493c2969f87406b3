import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <Screen header={<Header title="Pamposh" />}>
      <EmptyState
        icon="refresh"
        tone="warning"
        title="Something went wrong"
        message="Your bookings and payments are safe. Start again to carry on."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
