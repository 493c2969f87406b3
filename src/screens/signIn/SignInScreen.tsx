import { use, type ReactNode } from 'react';
import { PendingActionContext } from '../../hooks/session/useSignInGate';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { SignInView } from './SignInView';

/** Opened by an action that needs an account, which continues afterwards. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const pendingActionRef = use(PendingActionContext);

  function continuePendingAction(): void {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    pendingActionRef.current?.();
  }

  return (
    <SignInView
      skipLabel={t('common.notNow')}
      onSkip={navigation.goBack}
      onSignedIn={continuePendingAction}
    />
  );
}
