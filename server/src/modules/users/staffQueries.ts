import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  empty,
  hasRows,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { type CreationKey } from '../../http/pagination.ts';
import {
  buildNameCondition,
  buildSubstringPattern,
  parsePhoneDigits,
} from './nameSearch.ts';
import { userColumns } from './queries.ts';
import type { Contact, StaffMember, User } from './schemas.ts';

export const contactColumns = sql`users.id, users.name, users.email, users.phone`;

export function findContact(
  database: Database,
  userId: string,
): Promise<Contact | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${contactColumns} FROM users WHERE id = ${userId} AND erased_at IS NULL`,
  );
}

function buildSearchCondition(search: string): Sql {
  const phoneDigits = parsePhoneDigits(search);
  if (phoneDigits) return sql`phone LIKE ${`%${phoneDigits}%`}`;
  const namePatterns = search.split(' ').map(buildSubstringPattern);
  return sql`(
    ${buildNameCondition(sql`search_name`, namePatterns)}
    OR email ILIKE ${buildSubstringPattern(search)}
  )`;
}

/** Reads one page of accounts, newest first. */
export function searchContacts(
  database: Database,
  { search, cursor }: { search?: string; cursor?: CreationKey },
): Promise<(Contact & CreationKey)[]> {
  const matchesSearch = search
    ? sql`AND ${buildSearchCondition(search)}`
    : empty;
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`created_at`, id: sql`id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${contactColumns}, created_at FROM users
      WHERE erased_at IS NULL ${matchesSearch} AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

export function listStaffMembers(database: Database): Promise<StaffMember[]> {
  return queryRows(
    database,
    sql`SELECT ${contactColumns}, is_manager FROM users WHERE role = 'staff' ORDER BY name, id`,
  );
}

/** A manager whose deletion is pending does not count, so erasure never removes the last. */
export function hasOtherManager(
  database: Database,
  userId: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`
      SELECT FROM users
      WHERE role = 'staff' AND is_manager AND deleted_requested_at IS NULL AND id <> ${userId}`,
  );
}

/** Locks all staff too, which serialises the changes that `hasOtherManager` guards. */
export async function listUsersAndLockStaff(
  transaction: Transaction,
  userIds: string[],
): Promise<User[]> {
  const lockedUsers = await queryRows<User>(
    transaction,
    sql`
      SELECT ${userColumns} FROM users
      WHERE (role = 'staff' OR id = ANY (${userIds})) AND erased_at IS NULL
      ORDER BY id FOR NO KEY UPDATE`,
  );
  return lockedUsers.filter(({ id }) => userIds.includes(id));
}

/** `email` can match two accounts, because identities are joined only at their first sign-in. */
export async function listUserIdsByVerifiedEmail(
  database: Database,
  email: string,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    database,
    sql`SELECT user_id FROM identities WHERE email = ${email} AND email_verified`,
  );
  return rows.map(({ userId }) => userId);
}
