import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { editBookingDays } from '../../src/modules/bookings/itinerary/editBookingDays.ts';
import {
  createTestPackage,
  createTestDeparture,
  createPaidBooking,
} from '../support/builders.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { fetchVoucher } from '../support/trips.ts';

const DAYS = [1, 2, 3, 4].map((day) => ({
  day,
  title: '',
  text: `Plan ${day}`,
}));
const SUBSTITUTE = {
  day: 2,
  title: 'Doodhpathri',
  text: 'Meadows, in place of Sonmarg.',
};

/** A paid booking of a 4-day package with a plan for each day. */
async function setUpDays() {
  const server = await startTestServer();
  const travelPackage = await createTestPackage(server, { itinerary: DAYS });
  const departure = await createTestDeparture(server, {
    packageId: travelPackage.id,
  });
  const traveller = await server.signIn();
  const staff = await server.signInStaff();
  const booking = await createPaidBooking(traveller, departure);
  const packagePath = `/staff/packages/${travelPackage.id}`;
  return {
    ...{ server, staff, traveller, departure, booking, packagePath },
    editDays: (edits) =>
      runInTransaction(server.context.pool, (transaction) =>
        editBookingDays(transaction, booking, edits),
      ),
    fetchTexts: async () =>
      (await fetchVoucher(traveller, booking)).itinerary.map(
        ({ text }) => text,
      ),
  };
}

test('an edited day replaces that day on the voucher', async () => {
  const { editDays, fetchTexts } = await setUpDays();

  await editDays({ days: [SUBSTITUTE] });

  expect(await fetchTexts()).toEqual([
    'Plan 1',
    SUBSTITUTE.text,
    'Plan 3',
    'Plan 4',
  ]);
});

test("applying a package's edit keeps the edited day, and updates the others", async () => {
  const { staff, packagePath, editDays, fetchTexts } = await setUpDays();
  await editDays({ days: [SUBSTITUTE] });
  await readBody(
    staff.patch(packagePath, {
      itinerary: DAYS.map(({ day }) => ({ day, text: `New ${day}` })),
    }),
  );

  await readBody(staff.post(`${packagePath}/apply-to-bookings`));

  expect(await fetchTexts()).toEqual([
    'New 1',
    SUBSTITUTE.text,
    'New 3',
    'New 4',
  ]);
});

test('edited days and an early end do not make a booking outdated', async () => {
  const { staff, packagePath, editDays } = await setUpDays();

  await editDays({ days: [SUBSTITUTE], dayCount: 3 });

  expect(await readBody(staff.get(`${packagePath}/outdated-bookings`))).toEqual(
    { bookingCount: 0 },
  );
});

test('an early end drops the later days', async () => {
  const { traveller, booking, editDays } = await setUpDays();

  await editDays({ dayCount: 2 });

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    endDate: '2027-07-21',
    itinerary: [{ day: 1 }, { day: 2 }],
  });
});

test("a day that returns has the package's plan", async () => {
  const { editDays, fetchTexts } = await setUpDays();
  await editDays({ dayCount: 2 });

  await editDays({ dayCount: 3 });

  expect(await fetchTexts()).toEqual(['Plan 1', 'Plan 2', 'Plan 3']);
});

test('a day after the last is rejected', async () => {
  const { editDays } = await setUpDays();

  await expect(editDays({ days: [SUBSTITUTE], dayCount: 1 })).rejects.toThrow(
    'The itinerary has more days than the trip.',
  );
});
