import { expect, test } from 'vitest';
import { setUpSignIn } from './signInFixture.ts';

async function setUpReferrer() {
  const { signInWithGoogle } = await setUpSignIn();
  const { body } = await signInWithGoogle({ sub: 'referrer' });
  return {
    referrer: body.user,
    signInWithCode: (referralCode?: string) =>
      signInWithGoogle({}, { referralCode }),
  };
}

test('a first sign-in creates a traveller', async () => {
  const { signInWithGoogle } = await setUpSignIn();

  const { body } = await signInWithGoogle();

  expect(body.user).toMatchObject({
    name: 'Aarav Sharma',
    email: 'aarav@gmail.com',
    role: 'traveller',
    isManager: false,
    walletPaise: 0,
  });
});

test('a subject whose email has changed is the same user', async () => {
  const { signInWithGoogle } = await setUpSignIn();
  const firstResponse = await signInWithGoogle();

  const { body } = await signInWithGoogle({ email: 'renamed@gmail.com' });

  expect(body.user.id).toBe(firstResponse.body.user.id);
});

test('another subject with the same email is another user', async () => {
  const { signInWithGoogle } = await setUpSignIn();
  const firstResponse = await signInWithGoogle();

  const { body } = await signInWithGoogle({ sub: 'google-user-2' });

  expect(body.user.id).not.toBe(firstResponse.body.user.id);
});

test('simultaneous first sign-ins create one user', async () => {
  const { signInWithGoogle } = await setUpSignIn();

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => signInWithGoogle()),
  );

  expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
});

test('an expired token is rejected with status 401', async () => {
  const { signInWithGoogle } = await setUpSignIn();

  expect((await signInWithGoogle({ exp: 1 })).status).toBe(401);
});

test('an outage of the key server gives status 503', async () => {
  const { signInWithGoogle, provider } = await setUpSignIn();
  provider.isAvailable = false;

  expect((await signInWithGoogle()).status).toBe(503);
});

test('an Apple user takes the name that the app sends', async () => {
  const { signInWithApple } = await setUpSignIn();

  const { body } = await signInWithApple({}, { name: 'मीरा कौल' });

  expect(body.user.name).toBe('मीरा कौल');
});

test("a provider's name of only invisible characters is replaced", async () => {
  const { signInWithGoogle } = await setUpSignIn();

  const { body } = await signInWithGoogle({ name: '\u3164' });

  expect(body.user.name).toBe('Traveller');
});

test('an Apple account without a name or email can sign in', async () => {
  const { signInWithApple } = await setUpSignIn();

  const { body } = await signInWithApple({ email: undefined });

  expect(body.user).toMatchObject({ name: 'Traveller', email: '' });
});

test.each([
  ['code-1', 'refresh-1'],
  ['expired-code', null],
])(
  'an Apple sign-in with %s succeeds and stores the refresh token %s',
  async (authorizationCode, expectedToken) => {
    const { signInWithApple, pool } = await setUpSignIn();

    const response = await signInWithApple({}, { authorizationCode });

    const { rows } = await pool.query('SELECT refresh_token FROM identities');
    expect(response.status).toBe(200);
    expect(rows).toEqual([{ refresh_token: expectedToken }]);
  },
);

test('a referral code ignores case and surrounding spaces', async () => {
  const { referrer, signInWithCode } = await setUpReferrer();

  const { body } = await signInWithCode(
    ` ${referrer.referralCode.toLowerCase()} `,
  );

  expect(body).toMatchObject({
    referralOutcome: 'applied',
    user: { referredBy: referrer.id },
  });
});

test('a blank referral code counts as none', async () => {
  const { signInWithCode } = await setUpReferrer();

  expect((await signInWithCode('  ')).body.referralOutcome).toBe('none');
});

test('an unknown referral code is rejected at its field', async () => {
  const { signInWithCode } = await setUpReferrer();

  const { body } = await signInWithCode('UNKNOWN');

  expect(body.fieldErrors).toEqual({
    referralCode:
      "That referral code isn't valid. Check it, or leave it empty.",
  });
});

test('a retry after an unknown referral code is still the first sign-in', async () => {
  const { referrer, signInWithCode } = await setUpReferrer();
  await signInWithCode('UNKNOWN');

  const { body } = await signInWithCode(referrer.referralCode);

  expect(body.referralOutcome).toBe('applied');
});

test('an existing user is signed in without the referral', async () => {
  const { referrer, signInWithCode } = await setUpReferrer();
  await signInWithCode();

  const { body } = await signInWithCode(referrer.referralCode);

  expect(body).toMatchObject({
    referralOutcome: 'existing_user',
    user: { referredBy: null },
  });
});
