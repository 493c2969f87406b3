import type { ReactNode } from 'react';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { useCurrentUser } from '../../hooks/useSession';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';
import { ThemePicker } from './ThemePicker';

export function AccountScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen
      isTab
      header={<Header title={user?.name ?? 'Profile'} subtitle={user?.email} />}
    >
      {user ? (
        <ScrollBody>
          <SettingsGroup title="Settings">
            <ThemePicker />
            <SignOutRow />
          </SettingsGroup>
        </ScrollBody>
      ) : (
        <SignInPrompt
          icon="person"
          title="Your account"
          message="Sign in to book trips and earn rewards."
        />
      )}
    </Screen>
  );
}
