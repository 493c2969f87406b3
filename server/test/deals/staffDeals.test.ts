import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { UNKNOWN_ID } from '../support/builders.ts';
import {
  buildDealInput,
  createTestDeal,
  fetchFieldValues,
  fetchPackage,
  setUpPackage,
} from '../support/catalogueBuilders.ts';

const NEXT_HOUR = {
  startsAt: '2027-03-01T11:00:00+05:30',
  endsAt: '2027-03-01T12:00:00+05:30',
};

async function setUpDeal(overrides = {}) {
  const fixture = await setUpPackage({ pricePerPersonPaise: 20_000_00 });
  const deal = await createTestDeal(
    fixture.staff,
    fixture.travelPackage,
    overrides,
  );
  return { ...fixture, dealPath: `/staff/deals/${deal.id}` };
}

test('an active deal lowers the price of its package', async () => {
  const { server, travelPackage } = await setUpDeal();

  const { deal } = await fetchPackage(server, travelPackage);

  expect(deal).toEqual({
    discountPct: 15,
    endsAt: '2027-03-01T05:30:00.000Z',
    pricePerPersonPaise: 17_000_00,
  });
});

test('the price reverts exactly at endsAt', async () => {
  const { server, travelPackage } = await setUpDeal();

  await server.advanceClockTo('2027-03-01T11:00:00+05:30');

  expect((await fetchPackage(server, travelPackage)).deal).toBeNull();
});

test.each([
  [{ discountPct: 0 }, { discountPct: 'Enter a discount from 1% to 90%.' }],
  [{ discountPct: 91 }, { discountPct: 'Enter a discount from 1% to 90%.' }],
  [
    { endsAt: '2027-03-01T10:00:00+05:30' },
    { endsAt: 'The deal must end after it starts.' },
  ],
  [
    { startsAt: '2027-02-01T00:00:00Z', endsAt: '2027-02-02T00:00:00Z' },
    { endsAt: 'That time has passed.' },
  ],
])('%j is rejected at its field', async (overrides, expectedErrors) => {
  const { staff, travelPackage } = await setUpPackage();

  const response = await staff.post(
    '/staff/deals',
    buildDealInput(travelPackage, overrides),
  );

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toEqual(expectedErrors);
});

describe('overlap', () => {
  test("a rejection states the other deal's dates", async () => {
    const { staff, travelPackage } = await setUpDeal(NEXT_HOUR);

    const response = await staff.post(
      '/staff/deals',
      buildDealInput(travelPackage, { endsAt: '2027-03-01T11:01:00+05:30' }),
    );

    expect(response.status).toBe(409);
    expect(response.body.fieldErrors).toEqual({
      endsAt:
        'Dal Lake Romance is already 15% off from 1 Mar, 11:00 am to 1 Mar, 12:00 pm. Choose other times, or end that deal first.',
    });
  });

  test('a deal can start when another ends', async () => {
    const { staff, travelPackage } = await setUpDeal();

    const deal = await createTestDeal(staff, travelPackage, NEXT_HOUR);

    expect(deal.status).toBe('scheduled');
  });

  test('one of four simultaneous deals is created', async () => {
    const { staff, travelPackage } = await setUpPackage();

    const responses = await Promise.all(
      Array.from({ length: 4 }, () =>
        staff.post('/staff/deals', buildDealInput(travelPackage)),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      201, 409, 409, 409,
    ]);
  });

  test('an edit cannot extend a deal into the next one', async () => {
    const { staff, travelPackage, dealPath } = await setUpDeal();
    await createTestDeal(staff, travelPackage, NEXT_HOUR);

    const response = await staff.put(
      dealPath,
      buildDealInput(travelPackage, { endsAt: NEXT_HOUR.endsAt }),
    );

    expect(response.body.code).toBe('deal_overlap');
  });
});

describe('edit and end', () => {
  test('the discount of an active deal can change', async () => {
    const { staff, travelPackage, dealPath } = await setUpDeal();

    const deal = await readBody(
      staff.put(dealPath, buildDealInput(travelPackage, { discountPct: 20 })),
    );

    expect(deal).toMatchObject({
      status: 'active',
      dealPricePerPersonPaise: 16_000_00,
    });
  });

  test('an ended deal cannot be edited', async () => {
    const { server, staff, travelPackage, dealPath } = await setUpDeal();
    await server.advanceClock(3600);

    const response = await staff.put(
      dealPath,
      buildDealInput(travelPackage, NEXT_HOUR),
    );

    expect(response.body.code).toBe('deal_ended');
  });

  test('ending an active deal moves its end to now', async () => {
    const { server, staff, dealPath } = await setUpDeal();
    await server.advanceClock(60);

    await readBody(staff.post(`${dealPath}/end`));

    expect(await readBody(staff.get(dealPath))).toMatchObject({
      status: 'ended',
      endsAt: '2027-03-01T04:31:00.000Z',
    });
  });

  test('ending an ended deal changes nothing', async () => {
    const { server, staff, dealPath } = await setUpDeal();
    await server.advanceClock(7200);

    await readBody(staff.post(`${dealPath}/end`));

    expect((await readBody(staff.get(dealPath))).endsAt).toBe(
      '2027-03-01T05:30:00.000Z',
    );
  });

  test('ending a scheduled deal deletes it', async () => {
    const { staff, dealPath } = await setUpDeal(NEXT_HOUR);

    await readBody(staff.post(`${dealPath}/end`));

    expect((await staff.get(dealPath)).status).toBe(404);
  });
});

test.each([
  ['', ['active', 'scheduled']],
  ['period=past', ['ended']],
  [`packageId=${UNKNOWN_ID}`, []],
])(
  'the list with the query "%s" has the statuses %j',
  async (query, expectedStatuses) => {
    const { server, staff, travelPackage } = await setUpDeal();
    await createTestDeal(staff, travelPackage, {
      startsAt: '2027-03-05T00:00:00Z',
      endsAt: '2027-03-06T00:00:00Z',
    });
    await createTestDeal(staff, travelPackage, NEXT_HOUR);
    await server.advanceClock(3600);

    expect(
      await fetchFieldValues(staff, `/staff/deals?${query}`, 'status'),
    ).toEqual(expectedStatuses);
  },
);
