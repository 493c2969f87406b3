import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

async function setUpTraveller() {
  return (await startTestServer()).signIn();
}

test('the details and settings are saved in their clean form', async () => {
  const traveller = await setUpTraveller();

  await traveller.patch('/me', {
    name: ' आरव शर्मा ',
    phone: '098765 43210',
    theme: 'dark',
    notificationsEnabled: false,
  });

  expect(await readBody(traveller.get('/me'))).toMatchObject({
    name: 'आरव शर्मा',
    phone: '+919876543210',
    theme: 'dark',
    notificationsEnabled: false,
  });
});

test('an omitted field keeps its value', async () => {
  const traveller = await setUpTraveller();
  await traveller.patch('/me', { phone: '98765 43210' });

  const user = await readBody(traveller.patch('/me', { theme: 'dark' }));

  expect(user).toMatchObject({ name: 'Aarav Sharma', phone: '+919876543210' });
});

test.each([null, '', ' '])('the phone %j clears the number', async (phone) => {
  const traveller = await setUpTraveller();
  await traveller.patch('/me', { phone: '98765 43210' });

  const user = await readBody(traveller.patch('/me', { phone }));

  expect(user.phone).toBeNull();
});

test('each invalid field has its own message', async () => {
  const traveller = await setUpTraveller();

  const response = await traveller.patch('/me', { name: ' ', phone: '12345' });

  expect(response.body.fieldErrors).toEqual({
    name: 'Enter a name.',
    phone: 'Enter a mobile number, such as 98765 43210.',
  });
});

test('the role, email and wallet cannot be changed', async () => {
  const traveller = await setUpTraveller();

  await traveller.patch('/me', {
    role: 'staff',
    email: 'a@example.com',
    walletPaise: 100,
  });

  expect(await readBody(traveller.get('/me'))).toEqual(traveller.user);
});
