import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { t } from '../../i18n/i18n';
import type { ScreenAccess } from '../../routes/screenProps';
import { useManagerAdvice } from '../../components/operations/ManagerNotice';
import { useCurrentUser } from '../../hooks/session/useSession';
import { User } from '../../services/api/generatedApi';

function ManagersOnly(): ReactNode {
  const advice = useManagerAdvice();
  return (
    <EmptyState
      icon="lock-closed"
      title={t('signIn.managersOnlyTitle')}
      message={t('signIn.managersOnlyMessage', { advice })}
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
    <Screen
      header={<Header title={t('common.appName')} onBack={navigation.goBack} />}
    >
      {user?.role === 'staff' && <ManagersOnly />}
      {user?.role === 'traveller' && (
        <EmptyState
          icon="lock-closed"
          title={t('signIn.staffOnlyTitle')}
          message={t('signIn.staffOnlyMessage')}
        />
      )}
      {!user && (
        <SignInPrompt
          icon="lock-closed"
          title={t('signIn.requiredTitle')}
          message={t('signIn.requiredMessage')}
        />
      )}
    </Screen>
  );
}
