import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { fetchLedger } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';

/** Checks in on `dayCount` days from 1 March, and leaves the clock on the next day. */
async function setUpStreak(dayCount: number) {
  const server = await startTestServer();
  const traveller = await server.signIn();
  for (let index = 0; index < dayCount; index++) {
    await readBody(traveller.post('/me/check-ins'));
    server.context.clock.advance(secondsInDay);
  }
  return { server, traveller };
}

test.each([
  [1, 0],
  [2, 0],
  [6, 0],
  [7, 50_00],
  [8, 50_00],
  [14, 50_00],
])(
  'day %i of a streak leaves %i paise in the wallet',
  async (streakCount, walletPaise) => {
    const { traveller } = await setUpStreak(streakCount - 1);

    const response = await traveller.post('/me/check-ins');

    expect(response.body).toMatchObject({ streakCount, walletPaise });
  },
);

test.each([
  ['2027-03-01T18:29:59Z', 409],
  ['2027-03-01T18:30:00Z', 201],
])(
  'a second check-in at %s answers %i, by the date in India',
  async (instant, status) => {
    const { server, traveller } = await setUpStreak(0);
    await traveller.post('/me/check-ins');
    await server.advanceClockTo(instant);

    const response = await traveller.post('/me/check-ins');

    expect(response.status).toBe(status);
  },
);

test('a check-in after a missed day resets the count to 1', async () => {
  const { server, traveller } = await setUpStreak(3);
  await server.advanceClock(secondsInDay);

  const response = await traveller.post('/me/check-ins');

  expect(response.body.streakCount).toBe(1);
});

test('the rewards summary shows no streak after a missed day', async () => {
  const { server, traveller } = await setUpStreak(3);
  await server.advanceClock(secondsInDay);

  const response = await traveller.get('/me/rewards');

  expect(response.body).toMatchObject({
    streakCount: 0,
    lastCheckinDate: '2027-03-03',
  });
});

test('two simultaneous check-ins on day 7 count once', async () => {
  const { server, traveller } = await setUpStreak(6);
  const checkIn = () => traveller.post('/me/check-ins');

  const responses = await raceOnRow(
    server,
    { table: 'users', id: traveller.user.id },
    [checkIn, checkIn],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await fetchLedger(traveller)).toEqual([['streak', 50_00]]);
});

test('the calendar lists the check-ins of one month', async () => {
  const { traveller } = await setUpStreak(33);

  const response = await traveller.get('/me/check-ins?dateInMonth=2027-04-15');

  expect(response.body.items).toEqual([
    { date: '2027-04-01' },
    { date: '2027-04-02' },
  ]);
});
