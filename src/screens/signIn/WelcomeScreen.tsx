import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { browsingStarted } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/store';
import { SignInView } from './SignInView';

export function WelcomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <SignInView
      skipLabel={t('signIn.browseFirst')}
      onSkip={() => dispatch(browsingStarted())}
    />
  );
}
