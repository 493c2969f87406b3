import { secondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { recordAuditEvent } from '../../src/modules/audit/recordAuditEvent.ts';
import { createTestPackage, setUpPaidBooking } from '../support/builders.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const LOG_PATH = '/staff/audit-events';

async function setUpPackage() {
  const server = await startTestServer();
  const { id } = await createTestPackage(server);
  return {
    server,
    packageId: id,
    packagePath: `/staff/packages/${id}`,
    manager: await server.signInStaff(),
    member: await server.signInMember(),
  };
}

async function fetchDescriptions(manager, query = {}) {
  const { items } = await readBody(manager.get(LOG_PATH).query(query));
  return items.map(({ description }) => description);
}

test('an edit shows who changed which field, and when', async () => {
  const { manager, member, packageId, packagePath } = await setUpPackage();

  await member.patch(packagePath, { pricePerPersonPaise: 13_500_00 });

  expect((await fetchItems(manager, LOG_PATH))[0]).toMatchObject({
    actorName: 'Bilal Dar',
    createdAt: '2027-03-01T04:30:00.000Z',
    description: 'Package edited: Dal Lake Romance',
    recordType: 'package',
    recordId: packageId,
    isRecordDeleted: false,
    changes: [
      {
        label: 'Prices · Standard · Price per person',
        before: '₹12,999',
        after: '₹13,500',
      },
    ],
  });
});

test('a repeated edit is recorded once', async () => {
  const { manager, packagePath } = await setUpPackage();
  await manager.patch(packagePath, { featured: true });

  await manager.patch(packagePath, { featured: true });

  expect(await fetchDescriptions(manager)).toEqual([
    'Package edited: Dal Lake Romance',
    'Package added: Dal Lake Romance',
  ]);
});

test('a rejected write records nothing', async () => {
  const { server, booking } = await setUpPaidBooking();
  const manager = await server.signInStaff();
  const earlierDescriptions = await fetchDescriptions(manager);

  await manager.delete(`/staff/packages/${booking.packageId}`).expect(409);

  expect(await fetchDescriptions(manager)).toEqual(earlierDescriptions);
});

test('a write whose event cannot be stored is rolled back', async () => {
  const { server, manager, packagePath } = await setUpPackage();
  await server.context.pool.query(
    'ALTER TABLE audit_events ADD CHECK (false) NOT VALID',
  );

  await manager.patch(packagePath, { featured: true });

  expect((await readBody(manager.get(packagePath))).featured).toBe(false);
});

test('the events of a deleted record say that it is gone', async () => {
  const { manager, packagePath } = await setUpPackage();

  await manager.delete(packagePath);

  expect(await fetchItems(manager, LOG_PATH)).toMatchObject([
    { isRecordDeleted: true },
    { isRecordDeleted: true },
  ]);
});

test('a change of the refund policy reads as its table does', async () => {
  const { manager } = await setUpPackage();

  await manager.patch('/staff/operator', {
    refundPolicy: [{ minDaysBefore: 0, feePct: 10 }],
  });

  expect((await fetchItems(manager, LOG_PATH))[0].changes).toEqual([
    {
      label: 'Cancellation fees',
      before:
        '30 days or more: No fee, 15 to 29 days: 20%, 7 to 14 days: 50%, Under 7 days: 100%',
      after: 'Any time: 10%',
    },
  ]);
});

test('the log can be filtered by person', async () => {
  const { manager, member, packagePath } = await setUpPackage();
  await member.patch(packagePath, { featured: true });

  expect(await fetchDescriptions(manager, { actorId: member.user.id })).toEqual(
    ['Package edited: Dal Lake Romance'],
  );
});

test('the log can be filtered by kind', async () => {
  const { manager } = await setUpPackage();
  await manager.patch('/staff/operator', { name: 'Lotus Tours' });

  expect(await fetchDescriptions(manager, { kind: 'settings' })).toEqual([
    'Business settings edited',
  ]);
});

test('the second page continues among events of one instant', async () => {
  const { manager } = await setUpPackage();
  for (const index of range(20))
    await manager.patch('/staff/operator', { name: `Name ${index}` });
  const { nextCursor } = await readBody(manager.get(LOG_PATH));

  expect(await fetchDescriptions(manager, { cursor: nextCursor })).toEqual([
    'Package added: Dal Lake Romance',
  ]);
});

test("a payment and a status change appear once in the booking's activity", async () => {
  const { server, booking } = await setUpPaidBooking();
  const staff = await server.signInStaff();
  const path = `/staff/bookings/${booking.id}`;
  await recordCashPayment(staff, booking, 1_000_00);
  await staff.post(`${path}/stage`, { status: 'confirmed' });

  const activity = await fetchItems(staff, `${path}/activity`);

  expect(activity.filter(({ kind }) => kind === 'change')).toEqual([]);
});

test('tokens and URLs are not stored, at any depth', async () => {
  const { server, manager } = await setUpPackage();
  const { pool, clock } = server.context;

  await runInTransaction(pool, (transaction) =>
    recordAuditEvent(
      transaction,
      { userId: manager.user.id, now: clock.now() },
      {
        action: 'createLink',
        description: 'Link made',
        recordType: 'payment',
        recordId: 'link',
        after: {
          checkoutToken: 'secret',
          link: { url: 'secret', name: 'Advance' },
        },
      },
    ),
  );

  const { rows } = await pool.query(
    "SELECT values_after FROM audit_events WHERE record_id = 'link'",
  );
  expect(rows).toEqual([{ values_after: { link: { name: 'Advance' } } }]);
});

test('an erased member is named in none of their events', async () => {
  const { server, manager, member, packagePath } = await setUpPackage();
  await member.patch(packagePath, { featured: true });
  await manager.delete(`/staff/members/${member.user.id}`);
  await member.delete('/me');

  await server.advanceClock(14 * secondsInDay);

  expect(await fetchItems(manager, LOG_PATH)).toMatchObject([
    {
      description: 'Removed from the staff',
      subject: 'Deleted user',
      changes: [],
    },
    { actorName: 'Deleted user' },
    { actorName: 'Staff' },
  ]);
});
