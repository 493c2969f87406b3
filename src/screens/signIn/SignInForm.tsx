import { useState, type ReactNode } from 'react';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { useSignInMutation } from '../../services/api/generatedApi';
import { useServices, type Credential } from '../../services/services';
import { useAppSelector } from '../../store/store';

const REFERRAL_MESSAGES = {
  applied:
    'Referral code applied. Your reward arrives when you pay your first advance.',
  existing_user:
    "Welcome back. Referral codes are for first-time users, so this one wasn't applied.",
};

const EXPIRED_NOTICE = {
  tone: 'warning',
  message: 'Your session has ended. Please sign in again.',
} as const;

const ERASED_NOTICE = {
  title: 'Your account has been deleted',
  message: 'If you sign in again, you start with a new, empty account.',
};

export function SignInForm({
  onSignedIn,
}: {
  onSignedIn?: () => void;
}): ReactNode {
  const { SignInButtons } = useServices();
  const { showSuccess, showFailure } = useToast();
  const { hasExpired, isErased } = useAppSelector((state) => state.session);
  const [signIn] = useSignInMutation();
  const [referralCode, setReferralCode] = useState('');
  const [lastCredential, setLastCredential] = useState<Credential>();

  const { submit, isSubmitting, failure } = useSubmit(
    async (credential: Credential) => {
      setLastCredential(credential);
      const { referralOutcome } = await signIn({
        signInRequest: { ...credential, referralCode },
      }).unwrap();
      if (referralOutcome !== 'none')
        showSuccess(REFERRAL_MESSAGES[referralOutcome]);
      onSignedIn?.();
    },
  );

  const referralError = failure?.fieldErrors?.referralCode;
  const canRetry = lastCredential && failure?.code !== 'unauthorized';
  return (
    <>
      {hasExpired && !failure && (
        <Notice {...(isErased ? ERASED_NOTICE : EXPIRED_NOTICE)} />
      )}
      {!referralError && (
        <FailureNotice
          failure={failure}
          onRetry={canRetry ? () => submit(lastCredential) : undefined}
        />
      )}
      {isSubmitting && <Spinner label="Signing in" />}
      <SignInButtons
        disabled={isSubmitting}
        onCredential={submit}
        onError={() =>
          showFailure({ message: "Sign-in didn't finish. Please try again." })
        }
      />
      <TextField
        label="Referral code (optional)"
        hideLabel
        icon="gift-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={40}
        value={referralCode}
        onChangeText={setReferralCode}
        error={referralError}
      />
    </>
  );
}
