import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenAccess } from '../../routes/screenProps';
import { useManagerAdvice } from '../../components/operations/ManagerNotice';
import { useCurrentUser } from '../../hooks/session/useSession';
import { User } from '../../services/api/generatedApi';

function ManagersOnly(): ReactNode {
  const advice = useManagerAdvice();
  return (
    <EmptyState
      icon="lock-closed"
      title="For managers only"
      message={`Your account can't open this page. ${advice}`}
    />
  );
}

function hasAccess(user: User | null, access: ScreenAccess): boolean {
  switch (access) {
    case 'public':
      return true;
    case 'user':
      return user !== null;
    case 'staff':
      return user?.role === 'staff';
    case 'manager':
      return Boolean(user?.isManager);
  }
}

/** Covers a screen that a link opened without its permission, or whose user has lost it. */
export function AccessGate({
  access,
  children,
}: {
  access: ScreenAccess;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (hasAccess(user, access)) return children;

  return (
    <Screen header={<Header title="Pamposh" onBack={navigation.goBack} />}>
      {user?.role === 'staff' && <ManagersOnly />}
      {user?.role === 'traveller' && (
        <EmptyState
          icon="lock-closed"
          title="For staff only"
          message="This account doesn't have staff access."
        />
      )}
      {!user && (
        <SignInPrompt
          icon="lock-closed"
          title="Sign in to continue"
          message="This page belongs to your account."
        />
      )}
    </Screen>
  );
}
