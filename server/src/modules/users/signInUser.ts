import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { InvalidInputError } from '../../http/errors.ts';
import type { VerifiedIdentity } from '../../integrations/identity/identityVerifier.ts';
import { normalizePersonName } from '../../shared/personNames.ts';
import { generateReadableCode } from '../../utils/randomCodes.ts';
import {
  findUserByIdentityForUpdate,
  findUserByVerifiedEmailForUpdate,
  updateIdentityRefreshToken,
  upsertIdentity,
  wasIdentityErased,
} from './identityQueries.ts';
import { findUserByReferralCode, insertUser } from './queries.ts';
import { requireProviderResult } from './requireProviderResult.ts';
import type { SignInRequest, SignInResult, User } from './schemas.ts';
import { createSession } from './sessions.ts';

const REFERRAL_CODE_LENGTH = 8;
const DEFAULT_NAME = 'Traveller';

export async function signInUser(
  context: Context,
  request: SignInRequest,
): Promise<SignInResult> {
  const identity = await requireProviderResult(
    context.identityVerifier.verifyIdToken(request.idToken, request.nonce),
  );
  const now = context.clock.now();

  const result = await runInTransaction(context.pool, async (transaction) => {
    const existingUser =
      (await findUserByIdentityForUpdate(transaction, identity)) ??
      (await findUserByVerifiedEmailForUpdate(transaction, identity));
    const user =
      existingUser ?? (await createUser(transaction, identity, request, now));
    await upsertIdentity(transaction, identity, user.id);
    return {
      token: await createSession(transaction, user.id, now),
      user,
      referralOutcome: getReferralOutcome(request, user, existingUser),
    };
  });

  if (identity.provider === 'apple' && request.authorizationCode) {
    await storeAppleRefreshToken(context, identity, request.authorizationCode);
  }
  return result;
}

async function createUser(
  transaction: Transaction,
  identity: VerifiedIdentity,
  request: SignInRequest,
  now: Date,
): Promise<User> {
  const profile = {
    name:
      normalizePersonName(identity.name ?? '') ||
      normalizePersonName(request.name ?? '') ||
      DEFAULT_NAME,
    email: identity.email ?? '',
    referredBy: await resolveReferrerId(
      transaction,
      identity,
      request.referralCode,
    ),
  };
  let user: User | undefined;
  while (!user) {
    const referralCode = generateReadableCode(REFERRAL_CODE_LENGTH);
    user = await insertUser(transaction, { ...profile, referralCode }, now);
  }
  return user;
}

async function resolveReferrerId(
  transaction: Transaction,
  identity: VerifiedIdentity,
  referralCode: string | undefined,
): Promise<string | null> {
  if (!referralCode) return null;
  if (await wasIdentityErased(transaction, identity)) return null;
  const referrer = await findUserByReferralCode(transaction, referralCode);
  if (referrer) return referrer.id;
  throw new InvalidInputError({
    referralCode: (t) => t('accounts.referralCodeInvalid'),
  });
}

function getReferralOutcome(
  request: SignInRequest,
  user: User,
  existingUser: User | undefined,
): SignInResult['referralOutcome'] {
  if (!request.referralCode) return 'none';
  return !existingUser && user.referredBy ? 'applied' : 'existing_user';
}

/** A failure does not reject the sign-in: the next sign-in brings a new code. */
async function storeAppleRefreshToken(
  { identityVerifier, pool, logger }: Context,
  identity: VerifiedIdentity,
  authorizationCode: string,
): Promise<void> {
  try {
    const refreshToken =
      await identityVerifier.exchangeAppleCode(authorizationCode);
    await updateIdentityRefreshToken(pool, identity, refreshToken);
  } catch (error) {
    logger.warn({ err: error }, 'Apple authorization code exchange failed');
  }
}
