import { useState, type ReactNode } from 'react';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { TextField } from '../../components/forms/TextField';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import { useSignInMutation } from '../../services/api/generatedApi';
import { useServices, type Credential } from '../../services/services';
import { useAppSelector } from '../../store/store';

const REFERRAL_KEYS = {
  applied: 'signIn.referralApplied',
  existing_user: 'signIn.referralNotApplied',
} as const;

function SessionEndNotice({ isErased }: { isErased: boolean }): ReactNode {
  return isErased ? (
    <Notice
      title={t('signIn.erasedTitle')}
      message={t('signIn.erasedMessage')}
    />
  ) : (
    <Notice tone="warning" message={t('signIn.sessionExpired')} />
  );
}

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
        showSuccess(t(REFERRAL_KEYS[referralOutcome]));
      onSignedIn?.();
    },
  );

  const referralError = failure?.fieldErrors?.referralCode;
  const canRetry = lastCredential && failure?.code !== 'unauthorized';
  return (
    <>
      {hasExpired && !failure && <SessionEndNotice isErased={isErased} />}
      {!referralError && (
        <FailureNotice
          failure={failure}
          onRetry={canRetry ? () => submit(lastCredential) : undefined}
        />
      )}
      {isSubmitting && <Spinner label={t('signIn.signingIn')} />}
      <SignInButtons
        disabled={isSubmitting}
        onCredential={submit}
        onError={() => showFailure({ message: t('signIn.failed') })}
      />
      <TextField
        label={t('signIn.referralCode')}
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
