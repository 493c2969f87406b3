import {
  hasRows,
  queryOneRow,
  queryOptionalRow,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { VerifiedIdentity } from '../../integrations/identity/identityVerifier.ts';
import { userColumns } from './queries.ts';
import type { User } from './schemas.ts';

/** An advisory lock, because a first sign-in has no row to lock. */
async function acquireSignInLock(
  transaction: Transaction,
  namespace: string,
  key: string,
): Promise<void> {
  await queryOneRow(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtext(${namespace}), hashtext(${key}))`,
  );
}

export async function findUserByIdentityForUpdate(
  transaction: Transaction,
  { provider, subject }: VerifiedIdentity,
): Promise<User | undefined> {
  await acquireSignInLock(transaction, provider, subject);
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${userColumns}
      FROM identities JOIN users ON users.id = identities.user_id
      WHERE provider = ${provider} AND subject = ${subject} AND erased_at IS NULL
      FOR NO KEY UPDATE OF users`,
  );
}

/**
 * Finds the user whose `email` another provider has verified too. A user who has a
 * different subject at `provider` is excluded: the address has a new owner. Of several
 * matches, the newest belongs to the latest owner.
 */
export async function findUserByVerifiedEmailForUpdate(
  transaction: Transaction,
  { provider, email, emailVerified }: VerifiedIdentity,
): Promise<User | undefined> {
  if (!email || !emailVerified) return undefined;
  await acquireSignInLock(transaction, 'email', email);
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${userColumns}
      FROM identities JOIN users ON users.id = identities.user_id
      WHERE identities.email = ${email} AND email_verified AND erased_at IS NULL
        AND NOT EXISTS (
          SELECT FROM identities WHERE user_id = users.id AND provider = ${provider}
        )
      ORDER BY users.created_at DESC, users.id LIMIT 1
      FOR NO KEY UPDATE OF users`,
  );
}

/** A token without `email` leaves the stored address unchanged. */
export async function upsertIdentity(
  transaction: Transaction,
  { provider, subject, email, emailVerified }: VerifiedIdentity,
  userId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO identities (provider, subject, user_id, email, email_verified)
      VALUES (${provider}, ${subject}, ${userId}, ${email ?? null}, ${emailVerified})
      ON CONFLICT (provider, subject) DO UPDATE
      SET email = excluded.email, email_verified = excluded.email_verified
      WHERE excluded.email IS NOT NULL`,
  );
}

export function updateIdentityRefreshToken(
  database: Database,
  { provider, subject }: VerifiedIdentity,
  refreshToken: string,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE identities SET refresh_token = ${refreshToken}
      WHERE provider = ${provider} AND subject = ${subject}`,
  );
}

/** `identityRows` has the columns provider, subject and email. */
function buildDigestQuery(identityRows: Sql): Sql {
  return sql`
    SELECT sha256(convert_to(identifier, 'UTF8'))
    FROM (${identityRows}) AS identity_rows (provider, subject, email),
      unnest(ARRAY[provider || ':' || subject, email]) AS identifier
    WHERE identifier IS NOT NULL`;
}

/** Must run before the identities of `userId` are deleted. */
export async function insertErasedIdentityDigests(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const digests = buildDigestQuery(
    sql`SELECT provider, subject, email FROM identities WHERE user_id = ${userId}`,
  );
  await writeRows(
    transaction,
    sql`INSERT INTO erased_identity_digests ${digests} ORDER BY 1 ON CONFLICT DO NOTHING`,
  );
}

/** True when an erased account had the same subject or the same address. */
export function wasIdentityErased(
  database: Database,
  { provider, subject, email }: VerifiedIdentity,
): Promise<boolean> {
  const digests = buildDigestQuery(
    sql`VALUES (${provider}, ${subject}, ${email ?? null})`,
  );
  return hasRows(
    database,
    sql`
      SELECT FROM erased_identity_digests WHERE digest IN (${digests})`,
  );
}
