import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenAccess } from '../../routes/screenProps';
import { useAppSelector } from '../../store/store';

/** Covers a screen that a link opened without a session, or whose session has ended. */
export function AccessGate({
  access,
  children,
}: {
  access: ScreenAccess;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const role = useAppSelector((state) => state.session.user?.role);
  if (access === 'public' || role === 'staff' || (role && access === 'user'))
    return children;

  return (
    <Screen header={<Header title="Pamposh" onBack={navigation.goBack} />}>
      {role ? (
        <EmptyState
          icon="lock-closed"
          title="For staff only"
          message="This account doesn't have staff access."
        />
      ) : (
        <SignInPrompt
          icon="lock-closed"
          title="Sign in to continue"
          message="This page belongs to your account."
        />
      )}
    </Screen>
  );
}
