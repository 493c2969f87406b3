import type { Session } from '../../context.ts';
import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { User, RoleAssignment } from './schemas.ts';

export const userColumns = sql`
  users.id, users.name, users.phone, users.email, users.role, users.is_manager,
  users.referral_code, users.referred_by, users.theme, users.locale, users.notifications_enabled,
  users.wallet_paise, users.streak_count, users.last_checkin_date, users.deleted_requested_at`;

export function getUser(database: Database, userId: string): Promise<User> {
  return queryOneRow(
    database,
    sql`SELECT ${userColumns} FROM users WHERE id = ${userId}`,
  );
}

export function getUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<User> {
  return queryOneRow(
    transaction,
    sql`SELECT ${userColumns} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

/** Resolves to undefined for an unknown or erased user. */
export function findActiveUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<User | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${userColumns} FROM users
      WHERE id = ${userId} AND erased_at IS NULL FOR NO KEY UPDATE`,
  );
}

export function findUserByReferralCode(
  database: Database,
  referralCode: string,
): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${userColumns} FROM users
      WHERE referral_code = ${referralCode} AND erased_at IS NULL`,
  );
}

/** Resolves to undefined when `referralCode` is taken. */
export function insertUser(
  transaction: Transaction,
  user: Pick<User, 'name' | 'email' | 'referralCode' | 'referredBy'>,
  now: Date,
): Promise<User | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      INSERT INTO users (name, email, referral_code, referred_by, created_at)
      VALUES (${user.name}, ${user.email}, ${user.referralCode}, ${user.referredBy}, ${now})
      ON CONFLICT (referral_code) DO NOTHING
      RETURNING ${userColumns}`,
  );
}

export function updateUserSettings(
  transaction: Transaction,
  user: User,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE users
      SET name = ${user.name}, phone = ${user.phone}, theme = ${user.theme},
        locale = ${user.locale},
        notifications_enabled = ${user.notificationsEnabled}
      WHERE id = ${user.id}`,
  );
}

export function updateUserRole(
  database: Database,
  userId: string,
  { role, isManager }: RoleAssignment,
): Promise<void> {
  return writeOneRow(
    database,
    sql`UPDATE users SET role = ${role}, is_manager = ${isManager} WHERE id = ${userId}`,
  );
}

export function insertSession(
  database: Database,
  session: { tokenHash: string; userId: string; expiresAt: Date },
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      INSERT INTO sessions (token_hash, user_id, expires_at)
      VALUES (${session.tokenHash}, ${session.userId}, ${session.expiresAt})`,
  );
}

export function findSessionByTokenHash(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Session | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT sessions.id, sessions.user_id, users.role, users.is_manager, users.locale
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = ${tokenHash} AND expires_at > ${now}`,
  );
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await writeRows(database, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export function deleteExpiredSessions(
  database: Database,
  now: Date,
): Promise<{ userId: string }[]> {
  return queryRows(
    database,
    sql`DELETE FROM sessions WHERE expires_at <= ${now} RETURNING user_id`,
  );
}
