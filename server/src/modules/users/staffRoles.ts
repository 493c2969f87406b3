import { pick } from 'es-toolkit';
import type { Pool } from 'pg';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import {
  disconnectUserSockets,
  publishInvalidation,
} from '../../realtime/topics.ts';
import { updateUserRole } from './queries.ts';
import type { StaffGrant, User, RoleAssignment } from './schemas.ts';
import {
  hasOtherManager,
  listUserIdsByVerifiedEmail,
  listUsersAndLockStaff,
} from './staffQueries.ts';
import {
  recordAuditEvent,
  type AuditEvent,
  type AuditActor,
  toActor,
} from '../audit/recordAuditEvent.ts';

async function getUserAndLockStaff(
  transaction: Transaction,
  userId: string,
): Promise<User> {
  const [user] = await listUsersAndLockStaff(transaction, [userId]);
  if (!user) throw new NotFoundError('notFound.account');
  return user;
}

async function assertNotLastManager(
  transaction: Transaction,
  user: User,
): Promise<void> {
  if (!user.isManager || (await hasOtherManager(transaction, user.id))) return;
  throw new ConflictError(
    'last_staff',
    'The business needs at least one manager. Make someone else a manager first.',
  );
}

/** Locks the user together with all staff, and rejects the last manager. */
export async function getRemovableUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<User> {
  const user = await getUserAndLockStaff(transaction, userId);
  await assertNotLastManager(transaction, user);
  return user;
}

function describeRoleChange(
  before: RoleAssignment,
  after: RoleAssignment,
): Pick<AuditEvent, 'action' | 'description'> {
  if (before.role !== 'staff')
    return { action: 'grantStaff', description: 'Added to the staff' };
  if (after.role !== 'staff')
    return { action: 'revokeStaff', description: 'Removed from the staff' };
  return {
    action: 'updateStaffMember',
    description: after.isManager ? 'Made a manager' : 'No longer a manager',
  };
}

/** The caller has locked `user` and all staff. A repeated change does nothing. */
async function changeRole(
  transaction: Transaction,
  actor: AuditActor,
  user: User,
  newRole: RoleAssignment,
): Promise<void> {
  if (user.role === newRole.role && user.isManager === newRole.isManager)
    return;
  await assertNotLastManager(transaction, user);
  await updateUserRole(transaction, user.id, newRole);
  await recordAuditEvent(transaction, actor, {
    ...describeRoleChange(user, newRole),
    recordType: 'staffMember',
    recordId: user.id,
    userId: user.id,
    before: pick(user, ['role', 'isManager']),
    after: newRole,
  });
  await disconnectUserSockets(transaction, user.id);
  await publishInvalidation(transaction, { staff: true }, ['Staff']);
}

export function grantStaff(
  pool: Pool,
  actor: AuditActor,
  { email, isManager }: StaffGrant,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const userIds = await listUserIdsByVerifiedEmail(transaction, email);
    const users = await listUsersAndLockStaff(transaction, userIds);
    const activeUsers = users.filter((user) => !user.deletedRequestedAt);
    if (activeUsers.length === 0) {
      throw new InvalidInputError({
        email:
          'No active account has this verified email. Ask them to sign in to the app with Gmail, Google Workspace or Apple first.',
      });
    }
    for (const user of activeUsers) {
      await changeRole(transaction, actor, user, {
        role: 'staff',
        isManager: isManager ?? user.isManager,
      });
    }
  });
}

export function updateStaffMember(
  { pool, clock }: Context,
  session: Session,
  userId: string,
  isManager: boolean,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const user = await getUserAndLockStaff(transaction, userId);
    if (user.role !== 'staff') throw new NotFoundError('notFound.staffMember');
    await changeRole(transaction, toActor(session, clock.now()), user, {
      role: 'staff',
      isManager,
    });
  });
}

export function revokeStaff(
  { pool, clock }: Context,
  session: Session,
  userId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const user = await getUserAndLockStaff(transaction, userId);
    await changeRole(transaction, toActor(session, clock.now()), user, {
      role: 'traveller',
      isManager: false,
    });
  });
}
