import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createTestBooking,
  fetchBooking,
  fetchSeatsBooked,
  setUpDeparture,
} from '../support/builders.ts';
import { createTestDeal } from '../support/catalogueBuilders.ts';
import { setUpStaffDeparture } from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const DEAL_END = '2027-03-01T04:35:00Z';

function requestQuote(server, departure, travellers: number | string = 2) {
  return server.guest
    .get('/quotes')
    .query({ departureId: departure.id, travellers });
}

async function setUpDeal() {
  const fixture = await setUpStaffDeparture();
  await createTestDeal(
    fixture.staff,
    { id: fixture.departure.packageId },
    { discountPct: 15, endsAt: DEAL_END },
  );
  return fixture;
}

test('quotes a guest the total, the advance and the balance', async () => {
  const { server, departure } = await setUpDeparture();

  const response = await requestQuote(server, departure);

  expect(response.body).toMatchObject({
    totalPaise: 25_998_00,
    advancePaise: 5_200_00,
    balancePaise: 20_798_00,
    balanceDueDate: '2027-07-13',
  });
});

test('quotes the UPI cashback of the advance', async () => {
  const { server, departure } = await setUpDeparture();

  const response = await requestQuote(server, departure);

  expect(response.body.offers.upiCashbackPaise).toBe(104_00);
});

test('a quote holds no seats', async () => {
  const { server, departure } = await setUpDeparture();

  await readBody(requestQuote(server, departure));

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test.each([0, 11, 1.5, 'two'])(
  'rejects a quote for %j travellers',
  async (travellers) => {
    const { server, departure } = await setUpDeparture();

    const response = await requestQuote(server, departure, travellers);

    expect(response.body.fieldErrors).toEqual({
      travellers: 'Choose 1 to 10 travellers.',
    });
  },
);

test('rejects a quote once the start date has begun', async () => {
  const { server, departure } = await setUpDeparture({
    startDate: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-01T18:30:00Z');

  const response = await requestQuote(server, departure);

  expect(response.body.code).toBe('sales_closed');
});

test('a quote for an unknown departure is not found', async () => {
  const server = await startTestServer();

  const response = await requestQuote(server, { id: randomUUID() });

  expect(response.status).toBe(404);
});

test('a deal lowers the quoted total and advance from its first instant', async () => {
  const { server, departure } = await setUpDeal();

  const response = await requestQuote(server, departure);

  expect(response.body).toMatchObject({
    discountPaise: 3_900_00,
    totalPaise: 22_098_00,
    advancePaise: 4_420_00,
  });
});

test('the price reverts at the instant that the deal ends', async () => {
  const { server, departure } = await setUpDeal();
  await server.advanceClockTo(DEAL_END);

  const response = await requestQuote(server, departure);

  expect(response.body.totalPaise).toBe(25_998_00);
});

test('a booking keeps its deal price after the deal ends', async () => {
  const { server, traveller, departure } = await setUpDeal();
  const booking = await createTestBooking(traveller, departure);

  await server.advanceClockTo(DEAL_END);

  expect((await fetchBooking(traveller, booking)).totalPaise).toBe(22_098_00);
});

test('rejects a booking at the price of a deal that has ended', async () => {
  const { server, traveller, departure } = await setUpDeal();
  await server.advanceClockTo(DEAL_END);

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure, { expectedTotalPaise: 22_098_00 }),
  );

  expect(response.body.code).toBe('price_changed');
});
