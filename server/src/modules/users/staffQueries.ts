import {
  empty,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { PAGE_QUERY_LIMIT, type CreationKey } from '../../http/pagination.ts';
import { buildNameCondition } from './nameSearch.ts';
import { userColumns } from './queries.ts';
import type { Contact, User } from './schemas.ts';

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

function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function buildSearchCondition(search: string): Sql {
  const phoneDigits = /^0*(\d+)$/.exec(search.replace(/[\s().+-]/g, ''))?.[1];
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
  const isAfterCursor = cursor
    ? sql`AND (created_at, id) < (${cursor.createdAt}, ${cursor.id})`
    : empty;
  return queryRows(
    database,
    sql`
      SELECT ${contactColumns}, created_at FROM users
      WHERE erased_at IS NULL ${matchesSearch} ${isAfterCursor}
      ORDER BY created_at DESC, id DESC
      LIMIT ${PAGE_QUERY_LIMIT}`,
  );
}

export function listStaffContacts(database: Database): Promise<Contact[]> {
  return queryRows(
    database,
    sql`SELECT ${contactColumns} FROM users WHERE role = 'staff' ORDER BY name, id`,
  );
}

export function listStaffAndUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<User[]> {
  return queryRows(
    transaction,
    sql`
      SELECT ${userColumns} FROM users
      WHERE (role = 'staff' OR id = ${userId}) AND erased_at IS NULL
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** `email` can match two accounts, because identities are joined only at their first sign-in. */
export function grantStaffRoleByVerifiedEmail(
  database: Database,
  email: string,
): Promise<Contact[]> {
  return queryRows(
    database,
    sql`
      UPDATE users SET role = 'staff'
      WHERE deleted_requested_at IS NULL
        AND id IN (SELECT user_id FROM identities WHERE email = ${email} AND email_verified)
      RETURNING ${contactColumns}`,
  );
}
