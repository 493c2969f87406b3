import { expect, test } from 'vitest';
import { applyCurrentAdvisories } from '../../src/modules/advisories/applyAdvisories.ts';
import { createPaidBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import { openTestSocket } from '../support/testSocket.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  editTestAdvisory,
  liftTestAdvisory,
  setUpTrip,
} from '../support/trips.ts';

async function setUpPushes() {
  const fixture = await setUpTrip();
  return {
    ...fixture,
    listPushes: await recordPushes(fixture.server, fixture.traveller),
  };
}

test('a closure asks the affected traveller to choose', async () => {
  const { staff, booking, listPushes } = await setUpPushes();

  await createTestAdvisory(staff);

  expect(await listPushes()).toMatchObject([
    {
      title: 'Dal Lake is closed',
      body: 'Choose another date for Dal Lake Romance, or cancel with no fee. The lake is in flood.',
      url: `pamposh://bookings/${booking.id}`,
    },
  ]);
});

test('an unaffected traveller is not notified', async () => {
  const { staff, listPushes } = await setUpPushes();

  await createTestAdvisory(staff, { destinationId: 'gulmarg' });

  expect(await listPushes()).toEqual([]);
});

test('an edit of the text is pushed to the affected traveller', async () => {
  const { staff, listPushes } = await setUpPushes();
  const advisory = await createTestAdvisory(staff);

  await editTestAdvisory(staff, advisory, { text: 'Still in flood.' });

  expect(await listPushes()).toMatchObject([
    { title: 'Dal Lake is closed' },
    { title: 'Update on the closure of Dal Lake', body: 'Still in flood.' },
  ]);
});

test('a repeated edit of the text is pushed once', async () => {
  const { staff, listPushes } = await setUpPushes();
  const advisory = await createTestAdvisory(staff, { isClosure: false });
  const edit = { isClosure: false, text: 'The water is falling.' };
  await editTestAdvisory(staff, advisory, edit);

  await editTestAdvisory(staff, advisory, edit).expect(200);

  expect(await listPushes()).toMatchObject([
    { title: 'Travel update for Dal Lake' },
    { title: 'New travel update for Dal Lake' },
  ]);
});

test('an edit that first reaches a traveller is pushed once', async () => {
  const { staff, listPushes } = await setUpPushes();
  const advisory = await createTestAdvisory(staff, { endDate: '2027-07-16' });

  await editTestAdvisory(staff, advisory, { text: 'Still in flood.' });

  expect(await listPushes()).toMatchObject([{ title: 'Dal Lake is closed' }]);
});

test('an edit is not pushed to a traveller whom it no longer affects', async () => {
  const { staff, listPushes } = await setUpPushes();
  const advisory = await createTestAdvisory(staff, { isClosure: false });

  await editTestAdvisory(staff, advisory, {
    isClosure: false,
    endDate: '2027-07-16',
    text: 'The water is falling.',
  }).expect(200);

  expect(await listPushes()).toHaveLength(1);
});

test('an advisory that becomes a closure notifies again', async () => {
  const { staff, listPushes } = await setUpPushes();
  const advisory = await createTestAdvisory(staff, { isClosure: false });

  await editTestAdvisory(staff, advisory, { isClosure: true });

  expect(await listPushes()).toMatchObject([
    { title: 'Travel update for Dal Lake' },
    { title: 'Dal Lake is closed' },
  ]);
});

test('lifting a closure twice notifies an undecided traveller once', async () => {
  const { staff, listPushes } = await setUpPushes();
  const advisory = await createTestAdvisory(staff);

  await liftTestAdvisory(staff, advisory);
  await liftTestAdvisory(staff, advisory);

  expect(await listPushes()).toMatchObject([
    { title: 'Dal Lake is closed' },
    { title: 'The closure no longer affects your trip' },
  ]);
});

test('lifting one of two closures announces no reopening', async () => {
  const { server, staff, traveller } = await setUpTrip();
  const advisory = await createTestAdvisory(staff);
  await createTestAdvisory(staff, { destinationId: 'srinagar' });
  const listPushes = await recordPushes(server, traveller);

  await liftTestAdvisory(staff, advisory);

  expect(await listPushes()).toEqual([]);
});

test('two processes notify a booking made after the advisory once', async () => {
  const { server, staff, traveller, departure, listPushes } =
    await setUpPushes();
  await createTestAdvisory(staff, {
    startDate: '2027-08-20',
    endDate: '2027-08-20',
    isClosure: false,
  });
  const { id } = await createPaidBooking(
    traveller,
    await createAlternativeDeparture(server, departure),
  );
  const runTask = () => applyCurrentAdvisories(server.context);

  await raceOnRow(server, { table: 'bookings', id }, [runTask, runTask]);

  expect(await listPushes()).toMatchObject([
    { title: 'Advance received' },
    { title: 'Travel update for Dal Lake' },
  ]);
});

test("an advisory invalidates an unaffected user's catalogue", async () => {
  const { server, staff } = await setUpTrip();
  const { listEvents } = await openTestSocket(
    server,
    await server.signIn('sana@example.com'),
  );

  await createTestAdvisory(staff);

  await expect
    .poll(() => listEvents('cache:invalidate'))
    .toContainEqual({
      type: 'cache:invalidate',
      tags: ['Advisories', 'Packages'],
    });
});
