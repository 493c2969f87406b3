import { expect, test } from 'vitest';
import { createTestDeparture } from '../support/builders.ts';
import { setUpStaff } from '../support/catalogueBuilders.ts';
import { raceOnRow } from '../support/races.ts';
import { createAlternativeDeparture } from '../support/trips.ts';

const EXPECTED_REJECTION = {
  status: 409,
  body: {
    code: 'duplicate_departure',
    fieldErrors: {
      startDate:
        'This package already has a departure on 20 Jul 2027. Edit that one, or choose another date.',
    },
  },
};

async function setUpDeparture() {
  const { server, staff } = await setUpStaff();
  return { server, staff, departure: await createTestDeparture(server) };
}

function postDeparture(staff, { packageId }, startDate: string) {
  return staff.post('/staff/departures', {
    packageId,
    startDate,
    seatsTotal: 12,
  });
}

test('a second departure on one date is rejected', async () => {
  const { staff, departure } = await setUpDeparture();

  const response = await postDeparture(staff, departure, '2027-07-20');

  expect(response).toMatchObject(EXPECTED_REJECTION);
});

test("a departure cannot move to another one's date", async () => {
  const { server, staff, departure } = await setUpDeparture();
  const { id } = await createAlternativeDeparture(server, departure);

  const response = await staff.patch(`/staff/departures/${id}`, {
    startDate: '2027-07-20',
  });

  expect(response).toMatchObject(EXPECTED_REJECTION);
});

test('two staff who add one date at once create one departure', async () => {
  const { server, staff, departure } = await setUpDeparture();
  const addDate = () => postDeparture(staff, departure, '2027-09-01');

  const responses = await raceOnRow(
    server,
    { table: 'packages', id: departure.packageId },
    [addDate, addDate],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a stored duplicate can still be edited', async () => {
  const { server, staff, departure } = await setUpDeparture();
  const { id } = await createAlternativeDeparture(server, departure);
  await server.context.pool.query(
    "UPDATE departures SET start_date = '2027-07-20'",
  );

  const response = await staff.patch(`/staff/departures/${id}`, {
    startDate: '2027-07-20',
    seatsTotal: 16,
  });

  expect(response.body).toMatchObject({ seatsTotal: 16 });
});
