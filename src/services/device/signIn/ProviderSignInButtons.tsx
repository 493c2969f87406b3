import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Platform,
  Pressable,
  Text,
  View,
} from 'react-native';
import googleLogo from '../../../../assets/images/google.png';
import { t } from '../../../i18n/i18n';
import { radii, sizes } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { useTypography } from '../../../theme/typography';
import type { Credential, SignInButtonsProps } from '../../services';
import { requestAppleCredential } from './appleCredential';
import { useGoogleCredentialRequest } from './googleCredential';

export function ProviderSignInButtons({
  disabled,
  onCredential,
  onError,
}: SignInButtonsProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const typography = useTypography();
  const requestGoogleCredential = useGoogleCredentialRequest();
  const [isGooglePending, setIsGooglePending] = useState(false);
  const isBusy = disabled || isGooglePending;

  async function startSignIn(
    requestCredential: () => Promise<Credential | undefined>,
  ): Promise<void> {
    if (isBusy) return;
    try {
      const credential = await requestCredential();
      if (credential) onCredential(credential);
    } catch {
      onError();
    }
  }

  async function startGoogleSignIn(): Promise<void> {
    setIsGooglePending(true);
    await startSignIn(requestGoogleCredential);
    setIsGooglePending(false);
  }

  return (
    <View style={[styles.buttons, isBusy && styles.dimmed]}>
      <Pressable
        role="button"
        aria-label={t('signIn.continueWithGoogle')}
        aria-busy={isGooglePending}
        disabled={isBusy}
        onPress={() => void startGoogleSignIn()}
        style={({ pressed }) => [styles.googleButton, pressed && styles.dimmed]}
      >
        {isGooglePending ? (
          <ActivityIndicator color={colors.primary} style={styles.googleLogo} />
        ) : (
          <Image source={googleLogo} style={styles.googleLogo} />
        )}
        <Text style={[typography.subheading, styles.googleLabel]}>
          {t('signIn.continueWithGoogle')}
        </Text>
      </Pressable>
      {Platform.OS === 'ios' && (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={
            scheme === 'dark'
              ? AppleAuthenticationButtonStyle.WHITE
              : AppleAuthenticationButtonStyle.BLACK
          }
          cornerRadius={radii.button}
          onPress={() => void startSignIn(requestAppleCredential)}
          style={styles.appleButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { gap: 12 },
  dimmed: { opacity: 0.6 },
  googleButton: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  googleLogo: { width: 20, height: 20 },
  googleLabel: {
    flexShrink: 1,
    color: colors.textPrimary,
  },
  appleButton: { height: sizes.button },
}));
