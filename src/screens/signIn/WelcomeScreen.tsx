import type { ReactNode } from 'react';
import { browsingStarted } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/store';
import { SignInView } from './SignInView';

export function WelcomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <SignInView
      skipLabel="Browse first"
      onSkip={() => dispatch(browsingStarted())}
    />
  );
}
