import { expect, test } from 'vitest';
import { setUpPackage } from '../support/catalogueBuilders.ts';
import {
  setUpEnquiry,
  createTestEnquiry,
  markEnquiryLost,
  editTestEnquiry,
  fetchEnquiry,
} from '../support/enquiries.ts';
import { recordPushes } from '../support/push.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';

async function fetchNames(staff, query: string) {
  return (await fetchItems(staff, `/staff/enquiries?${query}`)).map(
    ({ name }) => name,
  );
}

test('a name and a phone make an enquiry', async () => {
  const { enquiry } = await setUpEnquiry();

  expect(enquiry).toMatchObject({
    status: 'new',
    source: 'staff',
    packageId: null,
    earlierCount: 0,
  });
});

test('a traveller cannot list enquiries', async () => {
  const { server } = await setUpEnquiry();

  await (await server.signIn()).get('/staff/enquiries').expect(403);
});

test('a repeat from the same phone shows the earlier enquiry', async () => {
  const { server, staff } = await setUpEnquiry({ notes: 'Asked about April' });
  await server.advanceClock(60);
  await createTestEnquiry(staff, { phone: '98765 00000' });

  const repeat = await createTestEnquiry(staff, { phone: '+91 98111-22334' });

  expect(repeat).toMatchObject({
    earlierCount: 1,
    earlierEnquiries: [{ notes: 'Asked about April' }],
  });
});

test.each(['sethi', 'NEHA s', '098111 223'])(
  'the search "%s" finds the enquiry',
  async (search) => {
    const { staff } = await setUpEnquiry();
    await createTestEnquiry(staff, {
      name: 'Farah Khan',
      phone: '98765 00000',
    });

    expect(await fetchNames(staff, `filter=all&search=${search}`)).toEqual([
      'Neha Sethi',
    ]);
  },
);

test('the counts have new enquiries and due follow-ups, but no later one', async () => {
  const { staff } = await setUpEnquiry();
  await createTestEnquiry(staff, { followUpDate: '2027-03-01' });
  await createTestEnquiry(staff, { followUpDate: '2027-03-02' });

  expect(await readBody(staff.get('/staff/enquiry-counts'))).toEqual({
    newCount: 1,
    dueCount: 1,
  });
});

test('a lost enquiry moves from the follow-ups to its own list', async () => {
  const { staff, enquiry } = await setUpEnquiry();

  await markEnquiryLost(staff, enquiry);

  expect(await fetchNames(staff, 'filter=to_follow_up')).toEqual([]);
  expect(await fetchNames(staff, 'filter=lost')).toEqual(['Neha Sethi']);
});

test('an enquiry is not lost without a reason', async () => {
  const { staff, enquiry } = await setUpEnquiry();

  const { body } = await editTestEnquiry(staff, enquiry, {
    status: 'lost',
  }).expect(400);

  expect(body.fieldErrors).toEqual({
    lostReason: 'Say why this enquiry was lost.',
  });
});

test('reopening a lost enquiry clears its reason', async () => {
  const { staff, enquiry } = await setUpEnquiry();
  await markEnquiryLost(staff, enquiry);

  const { body } = await editTestEnquiry(staff, enquiry, { status: 'new' });

  expect(body).toMatchObject({ status: 'new', lostReason: null });
});

test('a colleague gets a push for an enquiry that is assigned to them', async () => {
  const { server, staff, enquiry } = await setUpEnquiry();
  const member = await server.signInMember();
  const listPushes = await recordPushes(server, member);

  await editTestEnquiry(staff, enquiry, { assigneeId: member.user.id }).expect(
    200,
  );

  expect(await listPushes()).toMatchObject([
    { title: 'An enquiry is now yours' },
  ]);
});

test('a traveller cannot be the assignee', async () => {
  const { server, staff, enquiry } = await setUpEnquiry();
  const { user } = await server.signIn();

  const { body } = await editTestEnquiry(staff, enquiry, {
    assigneeId: user.id,
  }).expect(400);

  expect(body.fieldErrors).toEqual({
    assigneeId: 'Choose someone from the list.',
  });
});

test("an edit does not overwrite a colleague's notes", async () => {
  const { staff, enquiry } = await setUpEnquiry();
  await editTestEnquiry(staff, enquiry, { notes: 'Call after 6' }).expect(200);

  const { body } = await editTestEnquiry(staff, enquiry, {
    notes: 'Vegetarian',
    expected: { notes: '' },
  }).expect(409);

  expect(body.currentValues).toEqual({ notes: 'Call after 6' });
});

test('an enquiry outlives its deleted package', async () => {
  const { staff, travelPackage } = await setUpPackage();
  const enquiry = await createTestEnquiry(staff, {
    packageId: travelPackage.id,
  });

  await readBody(staff.delete(`/staff/packages/${travelPackage.id}`));

  expect((await fetchEnquiry(staff, enquiry)).packageId).toBeNull();
});
