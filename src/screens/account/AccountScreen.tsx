import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useCurrentUser } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSignOutMutation } from '../../services/api/generatedApi';
import { signedOut } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/store';

export function AccountScreen(): ReactNode {
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const [revokeSession] = useSignOutMutation();
  const signOut = useSubmit(async () => {
    await revokeSession();
    dispatch(signedOut());
  });

  return (
    <Screen
      isTab
      header={<Header title={user?.name ?? 'Profile'} subtitle={user?.email} />}
    >
      {user ? (
        <ScrollBody>
          <Button
            label="Sign out"
            variant="danger"
            loading={signOut.isSubmitting}
            onPress={signOut.submit}
          />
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
