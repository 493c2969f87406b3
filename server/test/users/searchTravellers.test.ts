import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

test.each([
  ['aarav SH', ['Aarav Sharma']],
  ['sharma@example', ['Aarav Sharma']],
  ['098765 43210', ['Aarav Sharma']],
  ['+91-98765', ['Aarav Sharma']],
  ['\u202A९८७६५ ४३२१०\u202C', ['Aarav Sharma']],
  ['%', []],
])('a search for %s finds %j', async (search, expectedNames) => {
  const server = await startTestServer();
  const staff = await server.signInStaff();
  await (await server.signIn()).patch('/me', { phone: '98765 43210' });

  const { items } = await readBody(
    staff.get('/staff/travellers').query({ search }),
  );

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});
