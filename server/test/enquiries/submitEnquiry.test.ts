import { expect, test } from 'vitest';
import { UNKNOWN_ID } from '../support/builders.ts';
import { setUpPackage, setUpStaff } from '../support/catalogueBuilders.ts';
import { postEnquiry, fetchEnquiry } from '../support/enquiries.ts';
import { recordPushes } from '../support/push.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

test("a guest's enquiry reaches staff with its package, date and party", async () => {
  const { server, staff, travelPackage } = await setUpPackage();

  await postEnquiry(server.guest, {
    packageId: travelPackage.id,
    startDate: '2027-07-20',
    travellers: 3,
    children: [{ age: 9, hasBed: false }],
    message: 'Two nights in Gulmarg?',
  }).expect(201);

  expect(await fetchItems(staff, '/staff/enquiries')).toMatchObject([
    {
      status: 'new',
      source: 'app',
      userId: null,
      name: 'Neha Sethi',
      phone: '+919811122334',
      packageTitle: 'Dal Lake Romance',
      startDate: '2027-07-20',
      travellers: 3,
      children: [{ age: 9, hasBed: false }],
      message: 'Two nights in Gulmarg?',
    },
  ]);
});

test("a signed-in user's enquiry belongs to their account", async () => {
  const { server, staff } = await setUpStaff();
  const traveller = await server.signIn();

  const enquiry = await readBody(postEnquiry(traveller));

  expect((await fetchEnquiry(staff, enquiry)).userId).toBe(traveller.user.id);
});

test('staff get a push for a new enquiry', async () => {
  const { server, staff } = await setUpStaff();
  const listPushes = await recordPushes(server, staff);

  await postEnquiry(server.guest).expect(201);

  expect(await listPushes()).toMatchObject([{ title: 'New enquiry' }]);
});

test('a request that a guest sends twice at once is stored once', async () => {
  const { server, staff } = await setUpStaff();

  await Promise.all([
    postEnquiry(server.guest).expect(201),
    postEnquiry(server.guest).expect(201),
  ]);

  expect(await fetchItems(staff, '/staff/enquiries')).toHaveLength(1);
});

test('a customer cannot write the private notes', async () => {
  const { server, staff } = await setUpStaff();

  const enquiry = await readBody(
    postEnquiry(server.guest, { notes: 'Give 50% off' }),
  );

  expect((await fetchEnquiry(staff, enquiry)).notes).toBe('');
});

test.each([
  [
    { phone: '12345' },
    { phone: 'Enter a mobile number, such as 98765 43210.' },
  ],
  [
    { startDate: '2027-02-28' },
    { startDate: 'Choose a date that is still to come.' },
  ],
  [{ packageId: UNKNOWN_ID }, { packageId: 'This package no longer exists.' }],
  [
    { travellers: 1, children: [{ age: 9, hasBed: true }] },
    { children: 'At least one traveller must be an adult.' },
  ],
])('rejects %j', async (overrides, expectedErrors) => {
  const server = await startTestServer();

  const { body } = await postEnquiry(server.guest, overrides).expect(400);

  expect(body.fieldErrors).toEqual(expectedErrors);
});

function postEnquiries(client, overridesList: object[]) {
  return Promise.all(
    overridesList.map((overrides) =>
      postEnquiry(client, overrides).expect(201),
    ),
  );
}

test('an address can send five enquiries a minute', async () => {
  const server = await startTestServer();
  await postEnquiries(
    server.guest,
    ['0', '1', '2', '3', '4'].map((digit) => ({ phone: `987654321${digit}` })),
  );

  const { status } = await postEnquiry(server.guest);

  expect(status).toBe(429);
});

test('a phone can send five enquiries a day, from any address', async () => {
  const server = await startTestServer();
  await postEnquiries(
    server.guest,
    ['a', 'b', 'c', 'd', 'e'].map((message) => ({ message })),
  );

  const { body } = await postEnquiry(await server.signIn()).expect(429);

  expect(body.message).toBe(
    'We already have several requests from this number today, and will reply to them soon.',
  );
});

test('a refusal follows Accept-Language', async () => {
  const server = await startTestServer();

  const { body } = await postEnquiry(server.guest, { travellers: 61 }).set(
    'Accept-Language',
    'hi',
  );

  expect(body.message).toBe('1 से 60 यात्री लिखें।');
});
