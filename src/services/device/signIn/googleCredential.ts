import { withTimeout } from 'es-toolkit';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';
import {
  useExchangeGoogleCodeMutation,
  type GoogleCodeRequest,
} from '../../api/generatedApi';
import { useServices, type Credential } from '../../services';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const EXCHANGE_TIMEOUT_MS = 20_000;

interface OAuthClient {
  clientId: string;
  redirectUri: string;
}

/** Runs Google's prompt with PKCE and a state check. Undefined when the user cancels. */
async function requestAuthorizationCode(
  client: OAuthClient,
): Promise<GoogleCodeRequest | undefined> {
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    // Chrome opens an App Link only after a tap, and a user can have several accounts.
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(
      `Google authorization failed (error=${result.error?.code})`,
    );
  }
  if (result.type !== 'success') return undefined;
  return {
    authorizationCode: result.params.code ?? '',
    codeVerifier: request.codeVerifier ?? '',
  };
}

/** An iOS client has no secret, so the app exchanges the code itself. */
async function requestIosCredential(): Promise<Credential | undefined> {
  const client = {
    clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
    // Google requires a single slash after a custom scheme.
    redirectUri: `${applicationId}:/oauthredirect`,
  };
  const grant = await requestAuthorizationCode(client);
  if (!grant) return undefined;

  const tokenRequest = {
    ...client,
    code: grant.authorizationCode,
    extraParams: { code_verifier: grant.codeVerifier },
  };
  const { idToken } = await withTimeout(
    () => exchangeCodeAsync(tokenRequest, GOOGLE_ENDPOINTS),
    EXCHANGE_TIMEOUT_MS,
  );
  if (!idToken) throw new Error("Google's token response has no id_token");
  return { idToken };
}

/** The returned function resolves to undefined when the user cancels. */
export function useGoogleCredentialRequest(): () => Promise<
  Credential | undefined
> {
  const { apiBaseUrl } = useServices();
  const [exchangeGoogleCode] = useExchangeGoogleCodeMutation();

  // Google allows Android no custom scheme, so it uses a Web client. The redirect is
  // an App Link on the server, which also holds the client's secret.
  async function requestAndroidCredential(): Promise<Credential | undefined> {
    const grant = await requestAuthorizationCode({
      clientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
      redirectUri: `${apiBaseUrl}/auth/google/callback`,
    });
    return grant && exchangeGoogleCode({ googleCodeRequest: grant }).unwrap();
  }

  return Platform.OS === 'ios'
    ? requestIosCredential
    : requestAndroidCredential;
}
