import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import type { Credential } from '../../services';

/** Apple gives the name only once, so it is kept in case the server rejects the sign-in. */
async function resolveName({
  user,
  fullName,
}: AppleAuthenticationCredential): Promise<string | undefined> {
  const storageKey = `pamposh.appleName.${user}`;
  const name = [fullName?.givenName, fullName?.familyName]
    .filter(Boolean)
    .join(' ');
  if (name) await AsyncStorage.setItem(storageKey, name);
  return (await AsyncStorage.getItem(storageKey)) ?? undefined;
}

/** Undefined when the user cancels. */
export async function requestAppleCredential(): Promise<
  Credential | undefined
> {
  const nonce = randomUUID();
  try {
    const credential = await signInAsync({
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!credential.identityToken)
      throw new Error("Apple's credential has no identityToken");
    return {
      idToken: credential.identityToken,
      nonce,
      name: await resolveName(credential),
      authorizationCode: credential.authorizationCode ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED')
      return undefined;
    throw error;
  }
}
