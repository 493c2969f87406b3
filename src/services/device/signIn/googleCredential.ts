import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';
import type { Credential } from '../../services';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Runs the authorization code flow with PKCE. Undefined when the user cancels. */
export async function requestGoogleCredential(): Promise<
  Credential | undefined
> {
  const clientId =
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  if (!clientId)
    throw new Error(
      `The Google client id for ${Platform.OS} was not set at build time`,
    );

  // Google requires a single slash after a custom scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(
      `Google authorization failed (error=${result.error?.code})`,
    );
  }
  if (result.type !== 'success') return undefined;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return { idToken };
}
