import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  fetchBooking,
  settleTestPayment,
  setUpHold,
  setUpPaidBooking,
} from '../support/builders.ts';
import {
  buildShares,
  payTestLink,
  setUpSplit,
  splitTestAdvance,
  startLinkPayment,
} from '../support/money.ts';

test('an equal split gives the lead the remainder', async () => {
  const { traveller, booking } = await setUpHold();

  const response = await traveller.get(
    `/bookings/${booking.id}/payment-options`,
  );

  expect(response.body.equalSplits).toEqual([
    { shareCount: 2, leadSharePaise: 2_600_00, otherSharePaise: 2_600_00 },
    { shareCount: 3, leadSharePaise: 1_734_00, otherSharePaise: 1_733_00 },
    { shareCount: 4, leadSharePaise: 1_300_00, otherSharePaise: 1_300_00 },
    { shareCount: 5, leadSharePaise: 1_040_00, otherSharePaise: 1_040_00 },
  ]);
});

test('no equal split is offered once a share is paid', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[0]);

  const response = await traveller.get(
    `/bookings/${booking.id}/payment-options`,
  );

  expect(response.body.equalSplits).toEqual([]);
});

test.each([
  [[5_200_00], { shares: 'Split the advance between 2 and 5 people.' }],
  [
    [200_00, 1_000_00, 1_000_00, 1_000_00, 1_000_00, 1_000_00],
    { shares: 'Split the advance between 2 and 5 people.' },
  ],
  [
    [2_600_00, 2_599_99],
    { shares: 'The shares add up to ₹5,199.99, but the advance is ₹5,200.' },
  ],
  [[5_199_01, 99], { 'shares.1.amountPaise': 'A share is at least ₹1.' }],
])('shares of %j paise are rejected', async (amountsPaise, fieldErrors) => {
  const { traveller, booking } = await setUpHold();

  const response = await traveller.post(
    `/bookings/${booking.id}/split-shares`,
    { shares: buildShares(amountsPaise) },
  );

  expect(response.body.fieldErrors).toEqual(fieldErrors);
});

test('one phone number in two formats cannot have two shares', async () => {
  const { traveller, booking } = await setUpHold();

  const response = await traveller.post(
    `/bookings/${booking.id}/split-shares`,
    {
      shares: [
        { payerPhone: '98765 43210', amountPaise: 2_600_00 },
        { payerPhone: '+91-98765-43210', amountPaise: 2_600_00 },
      ],
    },
  );

  expect(response.body.fieldErrors).toEqual({
    'shares.1.payerPhone': 'This number already has a share.',
  });
});

test('the balance cannot be split', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const response = await traveller.post(
    `/bookings/${booking.id}/split-shares`,
    { shares: buildShares() },
  );

  expect(response.body.code).toBe('advance_paid');
});

test('repeating the same shares keeps their links', async () => {
  const { traveller, booking, shares } = await setUpSplit();

  expect(await splitTestAdvance(traveller, booking)).toEqual(shares);
});

test('shares are fixed once one is paid', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[0]);

  const response = await traveller.post(
    `/bookings/${booking.id}/split-shares`,
    { shares: buildShares([2_600_00, 2_600_00]) },
  );

  expect(response.body.code).toBe('shares_fixed');
});

describe("correcting one friend's number", () => {
  async function correctLastPhone(traveller, booking) {
    const [leadShare, friendShare] = buildShares();
    const correctedShare = { payerPhone: '98765 43299', amountPaise: 1_733_00 };
    const { items } = await readBody(
      traveller.post(`/bookings/${booking.id}/split-shares`, {
        shares: [leadShare, friendShare, correctedShare],
      }),
    );
    return items;
  }

  test('replaces only that link', async () => {
    const { traveller, booking, shares } = await setUpSplit();

    const newShares = await correctLastPhone(traveller, booking);

    expect(newShares.slice(0, 2)).toEqual(shares.slice(0, 2));
    expect(newShares[2].url).not.toBe(shares[2].url);
  });

  test('keeps the attempt of a friend who is paying', async () => {
    const { server, traveller, booking, shares } = await setUpSplit();
    await startLinkPayment(server, shares[1]);

    await correctLastPhone(traveller, booking);

    expect((await fetchBooking(traveller, booking)).payments).toMatchObject([
      { status: 'created' },
    ]);
  });

  test('counts the payment of a friend who was paying', async () => {
    const { server, traveller, booking, shares } = await setUpSplit();
    const payment = await startLinkPayment(server, shares[1]);
    await correctLastPhone(traveller, booking);

    await settleTestPayment(traveller, payment);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      paidPaise: 1_733_00,
      refunds: [],
    });
  });
});

test('a kept share follows the new order', async () => {
  const { traveller, booking, shares } = await setUpSplit();
  const [leadShare, , lastShare] = buildShares();

  const { items } = await readBody(
    traveller.post(`/bookings/${booking.id}/split-shares`, {
      shares: [{ ...leadShare, amountPaise: 3_467_00 }, lastShare],
    }),
  );

  expect(items).toMatchObject([{ amountPaise: 3_467_00 }, shares[2]]);
});
