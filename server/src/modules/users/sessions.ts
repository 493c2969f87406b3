import { hash } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { disconnectUserSockets } from '../../realtime/topics.ts';
import { generateSecretToken } from '../../utils/randomCodes.ts';
import {
  deleteExpiredErasedSessions,
  hasErasedSession,
} from './erasedSessionQueries.ts';
import {
  deleteExpiredSessions,
  deleteSession,
  findSessionByTokenHash,
  insertSession,
} from './queries.ts';

// Covers the longest time between a booking and its trip.
const SESSION_LIFETIME_DAYS = 365;

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the session's token, which is stored only as a hash. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateSecretToken();
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
  });
  return token;
}

export function findSession(
  { pool, clock }: Context,
  token: string,
): Promise<Session | undefined> {
  return findSessionByTokenHash(pool, hashToken(token), clock.now());
}

export function isErasedSession(
  { pool }: Context,
  token: string,
): Promise<boolean> {
  return hasErasedSession(pool, hashToken(token));
}

export function revokeSession(
  { pool }: Context,
  session: Session,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await deleteSession(transaction, session.id);
    await disconnectUserSockets(transaction, session.userId);
  });
}

export async function removeExpiredSessions({
  pool,
  clock,
}: Context): Promise<void> {
  await deleteExpiredErasedSessions(pool, clock.now());
  for (const { userId } of await deleteExpiredSessions(pool, clock.now())) {
    await disconnectUserSockets(pool, userId);
  }
}
