import { UnauthorizedError, UnavailableError } from '../../http/errors.ts';

/** Maps the result of an `IdentityVerifier` call: undefined to 401, a rejection to 503. */
export async function requireProviderResult<Result>(
  providerCall: Promise<Result | undefined>,
): Promise<Result> {
  const result = await providerCall.catch((error: unknown) => {
    throw new UnavailableError((t) => t('accounts.providerUnavailable'), error);
  });
  if (result) return result;
  throw new UnauthorizedError((t) => t('accounts.identityRejected'));
}
