import type { ReactNode } from 'react';
import { useSignInGate } from '../../hooks/session/useSignInGate';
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
      action={{ label: 'Sign in', onPress: runSignedIn }}
    />
  );
}
