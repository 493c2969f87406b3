import { expect, test } from 'vitest';
import {
  fetchBooking,
  fetchWalletPaise,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  startTestPayment,
} from '../support/builders.ts';
import {
  adjustWallet,
  fetchLedger,
  requestCancellation,
  setUpBalance,
} from '../support/money.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';

const WALLET_TERMS = { method: 'card', walletDebitPaise: 2_000_00 };

/** ₹2,000 of a ₹3,000 wallet is debited for an open attempt that charges ₹18,798. */
async function setUpWalletAttempt() {
  const fixture = await setUpBalance();
  return {
    ...fixture,
    payment: await startTestPayment(
      fixture.traveller,
      fixture.booking,
      WALLET_TERMS,
    ),
  };
}

test.each([
  [3_000_00, 2_079_80],
  [104_00, 104_00],
])(
  'a wallet of %i paise offers %i towards the balance',
  async (walletPaise, maxWalletDebitPaise) => {
    const { traveller, booking } = await setUpBalance(walletPaise);

    const response = await traveller.get(
      `/bookings/${booking.id}/payment-options`,
    );

    expect(response.body).toMatchObject({ walletPaise, maxWalletDebitPaise });
  },
);

test('the options count the debit of an open attempt as spendable', async () => {
  const { traveller, booking } = await setUpWalletAttempt();

  const response = await traveller.get(
    `/bookings/${booking.id}/payment-options`,
  );

  expect(response.body.walletPaise).toBe(3_000_00);
});

test('the wallet pays 10% of the balance and the gateway charges the rest', async () => {
  const { traveller, booking } = await setUpBalance();

  await payTestBooking(traveller, booking, {
    method: 'card',
    walletDebitPaise: 2_079_80,
  });

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 25_998_00,
    payments: [{}, { amountPaise: 18_718_20, walletDebitPaise: 2_079_80 }],
  });
  expect(await fetchWalletPaise(traveller)).toBe(920_20);
});

test('one paisa over the wallet limit is rejected', async () => {
  const { traveller, booking } = await setUpBalance();

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'card',
    walletDebitPaise: 2_079_81,
  });

  expect(response.body.message).toBe(
    'Your wallet can pay up to ₹2,079.80 of this balance.',
  );
});

test('a debit over the wallet balance is rejected and debits nothing', async () => {
  const { traveller, booking } = await setUpBalance(100_00);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    ...WALLET_TERMS,
  });

  expect(response.body.message).toBe('Your wallet holds only ₹100.');
  expect(await fetchWalletPaise(traveller)).toBe(100_00);
});

test('the wallet cannot pay an advance', async () => {
  const { server, traveller, booking } = await setUpHold();
  await adjustWallet(server, traveller, 500_00);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
    walletDebitPaise: 100_00,
  });

  expect(response.body.code).toBe('wallet_not_allowed');
});

test('a balance that fell below the wallet debit is reported at its new amount', async () => {
  const { server, traveller, booking } = await setUpBalance();
  await recordCashPayment(await server.signInStaff(), booking, 20_000_00);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    ...WALLET_TERMS,
    expectedAmountPaise: 18_798_00,
  });

  expect(response.body.message).toBe(
    'A payment or a change has just reached this booking. The balance to pay is now ₹798.',
  );
});

test('a failure that is reported twice restores the debit once', async () => {
  const { traveller, payment } = await setUpWalletAttempt();
  await settleTestPayment(traveller, payment, 'failed');

  await settleTestPayment(traveller, payment, 'failed');

  expect(await fetchLedger(traveller)).toEqual([
    ['streak', 3_000_00],
    ['redeem', -2_000_00],
    ['redeem_reversal', 2_000_00],
  ]);
});

test('a new attempt can spend the debit of the attempt that it supersedes', async () => {
  const { traveller, booking } = await setUpWalletAttempt();

  await startTestPayment(traveller, booking, { walletDebitPaise: 1_500_00 });

  expect(await fetchWalletPaise(traveller)).toBe(1_500_00);
});

test.each([
  [1799, 1_000_00],
  [1800, 3_000_00],
])(
  '%i seconds into an unfinished attempt, the wallet holds %i paise',
  async (durationSeconds, walletPaise) => {
    const { server, traveller } = await setUpWalletAttempt();

    await server.advanceClock(durationSeconds);

    expect(await fetchWalletPaise(traveller)).toBe(walletPaise);
  },
);

test('a cancellation restores the debit of an open attempt', async () => {
  const { traveller, booking } = await setUpWalletAttempt();

  await requestCancellation(traveller, booking);

  expect(await fetchWalletPaise(traveller)).toBe(3_000_00);
});

test('a success after the restore debits the wallet again', async () => {
  const { traveller, booking, payment } = await setUpWalletAttempt();
  await settleTestPayment(traveller, payment, 'failed');

  await settleTestPayment(traveller, payment);

  expect((await fetchLedger(traveller)).at(-1)).toEqual([
    'late_redeem',
    -2_000_00,
  ]);
  expect((await fetchBooking(traveller, booking)).status).toBe('fully_paid');
});

test.each([
  { spentPaise: 2_500_00, status: 'advance_paid', duePaise: 1_500_00 },
  { spentPaise: 1_001_00, status: 'advance_paid', duePaise: 1_00 },
  { spentPaise: 1_000_99, status: 'fully_paid', duePaise: 0 },
])(
  'a late success leaves $duePaise paise due when $spentPaise were spent meanwhile',
  async ({ spentPaise, status, duePaise }) => {
    const { server, traveller, booking, payment } = await setUpWalletAttempt();
    await settleTestPayment(traveller, payment, 'failed');
    await adjustWallet(server, traveller, -spentPaise);

    await settleTestPayment(traveller, payment);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status,
      duePaise,
    });
    expect(await fetchWalletPaise(traveller)).toBe(0);
  },
);

test('a late success for a covered balance refunds the charge and debits nothing', async () => {
  const { traveller, booking, payment } = await setUpWalletAttempt();
  await payTestBooking(traveller, booking, { method: 'card' });

  await settleTestPayment(traveller, payment);

  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { reason: 'surplus', amountPaise: 18_798_00 },
  ]);
  expect(await fetchWalletPaise(traveller)).toBe(3_000_00);
});
