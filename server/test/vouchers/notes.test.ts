import { expect, test } from 'vitest';
import { recordPushes } from '../support/push.ts';
import {
  fetchVoucher,
  saveTestOverride,
  saveTestVoucher,
  setUpTrip,
} from '../support/trips.ts';

const OWN_NOTE = 'Your room faces the lake.';
const ROAD_NOTE = 'Road blocked: be at the gate by 5 am';

async function setUpOwnNote() {
  const fixture = await setUpTrip();
  await saveTestOverride(fixture.staff, fixture.booking, { note: OWN_NOTE });
  await fixture.server.advanceClock(60);
  return fixture;
}

test("a voucher has the booking's and the departure's notes, the newer first", async () => {
  const { staff, traveller, departure, booking } = await setUpOwnNote();

  await saveTestVoucher(staff, departure, { note: ROAD_NOTE });

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    note: { text: ROAD_NOTE },
    earlierNote: { text: OWN_NOTE },
  });
});

test("a departure's note is pushed to a booking that has its own", async () => {
  const { server, staff, traveller, departure } = await setUpOwnNote();
  const listPushes = await recordPushes(server, traveller);

  await saveTestVoucher(staff, departure, { note: ROAD_NOTE });

  expect(await listPushes()).toMatchObject([{ body: ROAD_NOTE }]);
});

test('removing the newer note does not push the earlier one as news', async () => {
  const { server, staff, traveller, departure } = await setUpOwnNote();
  await saveTestVoucher(staff, departure, { note: ROAD_NOTE });
  const listPushes = await recordPushes(server, traveller);

  await saveTestVoucher(staff, departure, { note: '' });

  expect(await listPushes()).toMatchObject([
    { body: 'Open it to save the latest details for Dal Lake Romance.' },
  ]);
});

test('one text in both notes is shown once', async () => {
  const { staff, traveller, departure, booking } = await setUpOwnNote();

  await saveTestVoucher(staff, departure, { note: OWN_NOTE });

  expect(await fetchVoucher(traveller, booking)).not.toHaveProperty(
    'earlierNote',
  );
});
