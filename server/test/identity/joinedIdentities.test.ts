import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { eraseAccounts } from '../../src/modules/accounts/eraseAccounts.ts';
import { runWithConnection } from '../../src/database/pool.ts';
import { raceOnRow, waitForBlockedQueries } from '../support/races.ts';
import { createApiClient, readBody } from '../support/serverClient.ts';
import { setUpSignIn } from './signInFixture.ts';

const GMAIL_CLAIMS = { email: 'aarav@gmail.com' };
const WORKSPACE_CLAIMS = { email: 'aarav@example.com', hd: 'example.com' };

async function setUpGoogleUser(claims = {}) {
  const fixture = await setUpSignIn();
  const { body } = await fixture.signInWithGoogle(claims);
  return { ...fixture, user: body.user, token: body.token };
}

async function setUpDueErasure() {
  const fixture = await setUpGoogleUser();
  const { server, token, signInWithGoogle } = fixture;
  const { body } = await signInWithGoogle({
    sub: 'referrer',
    email: 'referrer@gmail.com',
  });
  await readBody(createApiClient(server.url, token).delete('/me'));
  server.context.clock.advance(14 * secondsInDay);
  return { ...fixture, referral: { referralCode: body.user.referralCode } };
}

async function setUpErasedUser() {
  const fixture = await setUpDueErasure();
  await eraseAccounts(fixture.server.context);
  return fixture;
}

test('Apple signs in to the account that Google made for the same address', async () => {
  const { user, signInWithApple } = await setUpGoogleUser();

  const { body } = await signInWithApple({ email: 'AARAV@gmail.com' });

  expect(body.user.id).toBe(user.id);
});

test('Google signs in to the account that Apple made for the same address', async () => {
  const { signInWithGoogle, signInWithApple } = await setUpSignIn();
  const appleResponse = await signInWithApple(GMAIL_CLAIMS);

  const { body } = await signInWithGoogle();

  expect(body.user.id).toBe(appleResponse.body.user.id);
});

test("the second provider cannot use the account's own referral code", async () => {
  const { user, signInWithApple } = await setUpGoogleUser();

  const { body } = await signInWithApple(GMAIL_CLAIMS, {
    referralCode: user.referralCode,
  });

  expect(body).toMatchObject({
    referralOutcome: 'existing_user',
    user: { referredBy: null },
  });
});

test('a joined identity stays joined when its address changes', async () => {
  const { user, signInWithApple } = await setUpGoogleUser();
  await signInWithApple(GMAIL_CLAIMS);

  const { body } = await signInWithApple({ email: 'aarav@icloud.com' });

  expect(body.user.id).toBe(user.id);
});

test('an address that the second provider has not verified joins nothing', async () => {
  const { user, signInWithApple } = await setUpGoogleUser();

  const { body } = await signInWithApple({
    ...GMAIL_CLAIMS,
    email_verified: false,
  });

  expect(body.user.id).not.toBe(user.id);
});

test('an address that the first provider does not host joins nothing', async () => {
  const claims = { email: 'aarav@example.com' };
  const { user, signInWithApple } = await setUpGoogleUser(claims);

  const { body } = await signInWithApple(claims);

  expect(body.user.id).not.toBe(user.id);
});

test('an address that the first identity no longer has joins nothing', async () => {
  const { user, signInWithGoogle, signInWithApple } =
    await setUpGoogleUser(WORKSPACE_CLAIMS);
  await signInWithGoogle({ ...WORKSPACE_CLAIMS, email: 'new@example.com' });

  const { body } = await signInWithApple({ email: 'aarav@example.com' });

  expect(body.user.id).not.toBe(user.id);
});

test('a second Google subject does not join through the Apple identity', async () => {
  const { user, signInWithGoogle, signInWithApple } =
    await setUpGoogleUser(WORKSPACE_CLAIMS);
  await signInWithApple({ email: 'aarav@example.com' });

  const { body } = await signInWithGoogle({
    ...WORKSPACE_CLAIMS,
    sub: 'google-user-2',
  });

  expect(body.user.id).not.toBe(user.id);
});

test('simultaneous first sign-ins through both providers create one user', async () => {
  const { server, signInWithGoogle, signInWithApple } = await setUpSignIn();

  const responses = await runWithConnection(
    server.context.config.databaseUrl,
    async (client) => {
      await client.query('BEGIN; LOCK sessions');
      const requests = [signInWithGoogle(), signInWithApple(GMAIL_CLAIMS)];
      await waitForBlockedQueries(server, 2);
      await client.query('COMMIT');
      return Promise.all(requests);
    },
  );

  expect(responses[0].body.user.id).toBe(responses[1].body.user.id);
});

test.each([
  ['the same subject', 'signInWithGoogle', {}],
  ['a changed address', 'signInWithGoogle', { email: 'new@gmail.com' }],
  ['the other provider', 'signInWithApple', GMAIL_CLAIMS],
])(
  'an erased user who signs up with %s gets no referral',
  async (_description, signInFunctionName, claims) => {
    const fixture = await setUpErasedUser();

    const { body } = await fixture[signInFunctionName](
      claims,
      fixture.referral,
    );

    expect(body).toMatchObject({
      referralOutcome: 'existing_user',
      user: { referredBy: null },
    });
  },
);

test("an erasure does not affect another user's referral", async () => {
  const { signInWithApple, referral } = await setUpErasedUser();

  const { body } = await signInWithApple({}, referral);

  expect(body.referralOutcome).toBe('applied');
});

test.each([
  ['the same subject', 'signInWithGoogle'],
  ['the other provider', 'signInWithApple'],
])(
  'a sign-in with %s that waits for the erasure creates a new account',
  async (_description, signInFunctionName) => {
    const fixture = await setUpDueErasure();
    const { server, user } = fixture;

    const [, response] = await raceOnRow(
      server,
      { table: 'users', id: user.id },
      [
        () => eraseAccounts(server.context),
        () => fixture[signInFunctionName](GMAIL_CLAIMS),
      ],
    );

    expect(response.body.user.id).not.toBe(user.id);
  },
);

test('the privacy page names the digest that erasure keeps', async () => {
  const { server } = await setUpSignIn();

  const { text } = await server.guest.get('/privacy');

  expect(text).toContain('a one-way digest of your email and account ID');
});
