import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { t } from '../../i18n/i18n';

export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <EmptyState
        icon="refresh"
        tone="warning"
        title={t('failures.recoveryTitle')}
        message={t('failures.recoveryMessage')}
        action={{
          label: t('failures.startAgain'),
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}
