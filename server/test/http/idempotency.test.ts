import { expect, test } from 'vitest';
import { buildPackageInput } from '../support/builders.ts';
import {
  createTestImage,
  fetchTitles,
  postImage,
  setUpStaff,
} from '../support/catalogueBuilders.ts';
import { readBody } from '../support/serverClient.ts';
import { buildAdvisoryInput } from '../support/trips.ts';

const SECONDS_PER_DAY = 86_400;

function postPackage(staff, overrides = {}) {
  return staff
    .post('/staff/packages', buildPackageInput(overrides))
    .set('Idempotency-Key', 'key-1');
}

test('concurrent requests with one key create one record', async () => {
  const { staff } = await setUpStaff();

  const responses = await Promise.all([postPackage(staff), postPackage(staff)]);

  expect(responses).toMatchObject([{ status: 201 }, { status: 201 }]);
  expect(await fetchTitles(staff, '/staff/packages')).toHaveLength(1);
});

test('a key with another body is rejected', async () => {
  const { staff } = await setUpStaff();
  await readBody(postPackage(staff));

  const response = await postPackage(staff, { title: 'Gulmarg in Snow' });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'idempotency_key_reused' },
  });
});

test('a key with another file is rejected', async () => {
  const { staff } = await setUpStaff();
  const uploadImage = async (widthPx: number) =>
    postImage(staff, await createTestImage(widthPx).jpeg().toBuffer()).set(
      'Idempotency-Key',
      'key-1',
    );
  await uploadImage(60);

  const response = await uploadImage(600);

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('a rejected request leaves its key unused', async () => {
  const { staff } = await setUpStaff();
  const postAdvisory = (overrides) =>
    staff
      .post('/staff/advisories', buildAdvisoryInput(overrides))
      .set('Idempotency-Key', 'key-1');
  await postAdvisory({ destinationId: 'goa' }).expect(400);

  const response = await postAdvisory({ destinationId: 'gulmarg' });

  expect(response.status).toBe(201);
});

test("one user's key does not apply to another", async () => {
  const { server, staff } = await setUpStaff();
  await readBody(postPackage(staff));

  await readBody(postPackage(await server.signInStaff('sana@example.com')));

  expect(await fetchTitles(staff, '/staff/packages')).toHaveLength(2);
});

test.for([
  { ageDays: 29, expectedCount: 1 },
  { ageDays: 31, expectedCount: 2 },
])(
  'a key repeated after $ageDays days leaves $expectedCount packages',
  async ({ ageDays, expectedCount }) => {
    const { server, staff } = await setUpStaff();
    await readBody(postPackage(staff));
    await server.advanceClock(ageDays * SECONDS_PER_DAY);

    await readBody(postPackage(staff));

    expect(await fetchTitles(staff, '/staff/packages')).toHaveLength(
      expectedCount,
    );
  },
);
