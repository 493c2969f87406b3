import { expect, test } from 'vitest';
import { createTestPackage } from '../support/builders.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

const PRICE_EDIT = {
  pricePerPersonPaise: 19_000_00,
  expected: { pricePerPersonPaise: 12_999_00 },
};

async function setUpPackage() {
  const server = await startTestServer();
  const { id } = await createTestPackage(server, { summary: 'Four days.' });
  return { staff: await server.signInStaff(), path: `/staff/packages/${id}` };
}

test('an edit keeps the fields that it does not name', async () => {
  const { staff, path } = await setUpPackage();
  await readBody(staff.patch(path, PRICE_EDIT));

  const response = await staff.patch(path, { featured: true });

  expect(response.body).toMatchObject({
    featured: true,
    pricePerPersonPaise: 19_000_00,
    summary: 'Four days.',
  });
});

test('an edit of a field that a colleague has changed is rejected', async () => {
  const { staff, path } = await setUpPackage();
  await readBody(staff.patch(path, { pricePerPersonPaise: 15_000_00 }));

  const response = await staff.patch(path, PRICE_EDIT);

  expect(response.body).toMatchObject({
    code: 'edit_conflict',
    fieldErrors: { pricePerPersonPaise: 'Someone else has changed this.' },
  });
  expect((await readBody(staff.get(path))).pricePerPersonPaise).toBe(15_000_00);
});

test('a repeated edit is not a conflict', async () => {
  const { staff, path } = await setUpPackage();
  await readBody(staff.patch(path, PRICE_EDIT));

  const response = await staff.patch(path, PRICE_EDIT);

  expect(response.status).toBe(200);
});

test('an edit is validated together with the stored fields', async () => {
  const { staff, path } = await setUpPackage();
  await readBody(staff.patch(path, { minAge: 13 }));

  const response = await staff.patch(path, { maxAge: 12 });

  expect(response.body.fieldErrors).toEqual({
    maxAge: "The oldest age can't be below the youngest.",
  });
});
