import type { Context, Session } from '../../src/context.ts';
import { updateUserRole } from '../../src/modules/users/queries.ts';
import { findSession } from '../../src/modules/users/sessions.ts';
import { signInUser } from '../../src/modules/users/signInUser.ts';

export const DEMO_TRAVELLER_NAME = 'Aarav Sharma';

/** Signs in `Aarav Sharma` as aarav.sharma@example.com, creating the user once. */
export async function signInDemoUser(
  context: Context,
  name: string,
  referralCode?: string,
): Promise<Session> {
  const idToken = `fake:${name.replaceAll(' ', '.')}@example.com`;
  const { token } = await signInUser(context, { idToken, referralCode });
  const session = await findSession(context, token);
  if (!session) throw new Error(`signInDemoUser: no session (name=${name})`);
  return session;
}

export async function signInDemoStaff(context: Context): Promise<Session> {
  const session = await signInDemoUser(context, 'Staff');
  const managerRole = { role: 'staff', isManager: true } as const;
  await updateUserRole(context.pool, session.userId, managerRole);
  return { ...session, ...managerRole };
}
