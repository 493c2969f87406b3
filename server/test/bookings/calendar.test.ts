import { expect, test } from 'vitest';
import {
  buildAvailability,
  createAnyDateBooking,
  setUpFullDay,
  setUpAnyDate,
} from '../support/anyDate.ts';
import { setUpPackage } from '../support/catalogueBuilders.ts';
import { setUpRateCard, createTestSeason } from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';
import { createTestAdvisory } from '../support/trips.ts';

function getCalendarPath(travelPackage) {
  return `/packages/${travelPackage.id}/calendar?travellers=2`;
}

function fetchCalendar(client, travelPackage, query = {}) {
  return readBody(client.get(getCalendarPath(travelPackage)).query(query));
}

/** The standard rate card on any date of the winter, with the New Year season. */
async function setUpWinter() {
  const fixture = await setUpRateCard({
    availability: buildAvailability({
      startDate: '2027-11-01',
      endDate: '2028-02-29',
    }),
  });
  await createTestSeason(fixture.staff, fixture.travelPackage);
  return fixture;
}

test("each day has the party's total, with its share of a season", async () => {
  const { traveller, travelPackage } = await setUpWinter();

  const { days, seasonNames } = await fetchCalendar(traveller, travelPackage, {
    month: '2027-12',
  });

  expect(seasonNames).toEqual(['New Year']);
  expect(days.slice(18, 21)).toEqual([
    {
      date: '2027-12-19',
      status: 'open',
      totalPaise: 27_000_00,
      hasSurcharge: false,
    },
    {
      date: '2027-12-20',
      status: 'open',
      totalPaise: 28_350_00,
      hasSurcharge: true,
    },
    {
      date: '2027-12-21',
      status: 'open',
      totalPaise: 29_700_00,
      hasSurcharge: true,
    },
  ]);
});

test("a booking from 21 December costs its day's total", async () => {
  const { traveller, travelPackage } = await setUpWinter();

  const booking = await createAnyDateBooking(traveller, travelPackage, {
    startDate: '2027-12-21',
  });

  expect(booking).toMatchObject({
    totalPaise: 29_700_00,
    advancePaise: 5_940_00,
  });
});

test('the totals follow the tier and the add-ons', async () => {
  const { traveller, travelPackage, luxury, gondola } = await setUpWinter();

  const { days } = await fetchCalendar(traveller, travelPackage, {
    tierId: luxury.id,
    addOns: JSON.stringify([{ addOnId: gondola.id, quantity: 2 }]),
  });

  expect(days[0]).toMatchObject({ date: '2027-11-01', totalPaise: 46_000_00 });
});

test('a party with too many rooms gets a field error', async () => {
  const { traveller, travelPackage } = await setUpWinter();

  const response = await traveller
    .get(getCalendarPath(travelPackage))
    .query({ roomCount: 3 });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['roomCount']);
});

test('a month is under 3 kB', async () => {
  const { traveller, travelPackage } = await setUpWinter();

  const { text } = await traveller
    .get(getCalendarPath(travelPackage))
    .query({ month: '2027-12' })
    .expect(200);

  expect(text.length).toBeLessThan(3_000);
});

test('a day is open, full or closed', async () => {
  const { server, staff, travelPackage } = await setUpFullDay();
  await createTestAdvisory(staff, { startDate: '2027-07-24' });

  const { days } = await fetchCalendar(server.guest, travelPackage, {
    month: '2027-07',
  });

  expect(days.slice(18, 21)).toMatchObject([
    { date: '2027-07-19', status: 'open' },
    { date: '2027-07-20', status: 'full' },
    { date: '2027-07-21', status: 'closed' },
  ]);
});

test.each([
  ['2027-01', '2027-06'],
  ['2028-01', '2027-08'],
])(
  'the month %s gives the nearest one on sale, %s',
  async (month, expectedMonth) => {
    const { server, travelPackage } = await setUpAnyDate();

    expect(
      await fetchCalendar(server.guest, travelPackage, { month }),
    ).toMatchObject({
      month: expectedMonth,
      firstMonth: '2027-06',
      lastMonth: '2027-08',
    });
  },
);

test("a traveller's days run from the end of the notice to the last start date", async () => {
  const { server, travelPackage } = await setUpAnyDate({
    startDate: '2027-01-01',
    endDate: '2027-03-05',
  });

  const { days } = await fetchCalendar(server.guest, travelPackage);

  expect(days).toMatchObject([{ date: '2027-03-04' }, { date: '2027-03-05' }]);
});

test('a package with only departures has no calendar for travellers', async () => {
  const { server, travelPackage } = await setUpPackage();

  await server.guest.get(getCalendarPath(travelPackage)).expect(409);
});

test('staff get the calendar of that package from today', async () => {
  const { staff, travelPackage } = await setUpPackage();

  const { days } = await readBody(
    staff.get(`/staff${getCalendarPath(travelPackage)}`),
  );

  expect(days[0]).toMatchObject({
    date: '2027-03-01',
    status: 'open',
    totalPaise: 25_998_00,
  });
});

test('an inactive package has no calendar', async () => {
  const { server, staff, travelPackage } = await setUpAnyDate();
  await staff.patch(`/staff/packages/${travelPackage.id}`, { active: false });

  await server.guest.get(getCalendarPath(travelPackage)).expect(404);
});
