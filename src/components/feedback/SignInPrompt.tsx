import type { ReactNode } from 'react';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { t } from '../../i18n/i18n';
import type { IconName } from '../content/Icon';
import { EmptyState } from './EmptyState';

export function SignInPrompt(props: {
  icon: IconName;
  title: string;
  message: string;
}): ReactNode {
  const runSignedIn = useSignInGate();
  return (
    <EmptyState
      {...props}
      action={{ label: t('common.signIn'), onPress: runSignedIn }}
    />
  );
}
