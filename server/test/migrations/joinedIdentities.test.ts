import { expect, test } from 'vitest';
import { startMigratedServer } from './databaseAt0018.ts';

const FIRST_USER_ID = '3e3310aa-3a35-41cf-a641-50fe1483a792';
const SECOND_USER_ID = '00000000-0000-4000-8000-000000000002';
const APPLE_SIGN_IN = { idToken: 'fake-apple:friend@example.com' };
const SECOND_ACCOUNT_SQL = `
  INSERT INTO public.users (id, name, email, referral_code, created_at)
  VALUES ('${SECOND_USER_ID}', 'Friend', 'friend@example.com', 'SECOND22', '2027-03-01');
  INSERT INTO public.identities (provider, subject, user_id, email_verified)
  VALUES ('apple', 'friend@example.com', '${SECOND_USER_ID}', true)`;

test('a first Apple sign-in joins a stored account', async () => {
  const server = await startMigratedServer();

  const { user } = await server.signIn(undefined, APPLE_SIGN_IN);

  expect(user.id).toBe(FIRST_USER_ID);
});

test('two stored accounts with one address each keep their sign-in', async () => {
  const server = await startMigratedServer(SECOND_ACCOUNT_SQL);

  const firstAccount = await server.signIn('friend@example.com');
  const secondAccount = await server.signIn(undefined, APPLE_SIGN_IN);

  expect(firstAccount.user.id).toBe(FIRST_USER_ID);
  expect(secondAccount.user.id).toBe(SECOND_USER_ID);
});
