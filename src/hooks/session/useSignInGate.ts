import { useNavigation } from '@react-navigation/native';
import { createContext, use, type RefObject } from 'react';
import { useIsSignedIn } from './useSession';

/** The action that the sign-in screen continues with. */
export const PendingActionContext = createContext<
  RefObject<(() => void) | undefined>
>({ current: undefined });

/** Runs an action now, or for a guest once they have signed in. */
export function useSignInGate(): (action?: () => void) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const pendingActionRef = use(PendingActionContext);

  return (action) => {
    if (isSignedIn) return action?.();
    pendingActionRef.current = action;
    navigation.navigate('SignIn');
  };
}
