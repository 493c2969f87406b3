import { expect, test } from 'vitest';
import {
  fetchPageLink,
  requestClaim,
  setUpClaimedBooking,
} from '../support/bookingPages.ts';
import {
  fetchWalletPaise,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import {
  adjustWallet,
  cancelAndRefund,
  fetchCancellationQuote,
  requestCancellation,
} from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { fetchReservations, saveTestArrival } from '../support/reservations.ts';
import { readBody } from '../support/serverClient.ts';

async function payPartByUpi(client, booking, amountPaise: number) {
  await settleTestPayment(
    client,
    await startTestPayment(client, booking, { method: 'upi', amountPaise }),
  );
}

/** The former claimant earned ₹200 on ₹10,000, so ₹15,200 is paid in all. */
async function setUpFormerClaimant({ spentPaise }) {
  const fixture = await setUpClaimedBooking();
  const { server, staff, traveller, booking } = fixture;
  await payPartByUpi(traveller, booking, 10_000_00);
  await adjustWallet(server, traveller, -spentPaise);
  const page = await fetchPageLink(staff, booking, { replace: true });
  return { ...fixture, page };
}

/** The next claimant earned and spent ₹100 on ₹5,000. The former one still has ₹200. */
async function setUpTwoClaimants() {
  const fixture = await setUpFormerClaimant({ spentPaise: 0 });
  const { server, booking, page } = fixture;
  const nextClaimant = await server.signIn('kabir@example.com');
  await readBody(requestClaim(nextClaimant, page));
  await payPartByUpi(nextClaimant, booking, 5_000_00);
  await adjustWallet(server, nextClaimant, -100_00);
  return { ...fixture, nextClaimant };
}

test('cashback that a former claimant spent is deducted from the refund', async () => {
  const { staff, booking } = await setUpFormerClaimant({ spentPaise: 150_00 });

  expect(await fetchCancellationQuote(staff, booking)).toMatchObject({
    rewardDeductionPaise: 150_00,
    refundPaise: 15_050_00,
  });
});

test("the refund debits the unspent cashback from a former claimant's wallet", async () => {
  const { server, staff, traveller, booking } = await setUpFormerClaimant({
    spentPaise: 150_00,
  });

  await cancelAndRefund(server, staff, booking);

  expect(await fetchWalletPaise(traveller)).toBe(0);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test("the deduction for one claimant's spending leaves the other's wallet to be debited", async () => {
  const { server, staff, traveller, booking } = await setUpTwoClaimants();

  const { refunds } = await cancelAndRefund(server, staff, booking);

  expect(refunds).toMatchObject([{ rewardDeductionPaise: 100_00 }]);
  expect(await fetchWalletPaise(traveller)).toBe(0);
});

test('approval does not debit a deducted reward from a wallet that was refilled', async () => {
  const { server, staff, nextClaimant, booking } = await setUpTwoClaimants();
  const refund = await requestCancellation(staff, booking);
  await adjustWallet(server, nextClaimant, 100_00);

  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));

  expect(await fetchWalletPaise(nextClaimant)).toBe(100_00);
});

test.for([
  ['traveller', null],
  ['staff', { flight: '6E 2134', time: '11:05' }],
])(
  'after an arrival from the %s, undoing the claim leaves %j',
  async ([author, expectedArrival]) => {
    const fixture = await setUpClaimedBooking();
    const { staff, booking } = fixture;
    await readBody(saveTestArrival(fixture[author as string], booking));

    await fetchPageLink(staff, booking, { replace: true });

    const { parties } = await fetchReservations(staff, booking);
    expect(parties[0].arrival).toEqual(expectedArrival);
  },
);

test.for([
  [['traveller'], false],
  [['staff'], true],
  [['traveller', 'staff'], true],
  [['staff', 'traveller'], true],
] as const)(
  'after ticks by %j, undoing the claim leaves isCompleted %s',
  async ([authors, isCompleted]) => {
    const fixture = await setUpClaimedBooking();
    const { staff, departure, booking } = fixture;
    const path = `/bookings/${booking.id}/checklist`;
    await readBody(
      staff.patch(`/staff/packages/${departure.packageId}`, {
        checklist: ['Permit'],
      }),
    );
    for (const author of authors)
      await readBody(
        fixture[author].patch(path, { text: 'Permit', isCompleted: true }),
      );

    await fetchPageLink(staff, booking, { replace: true });

    expect(await readBody(staff.get(path))).toMatchObject({
      items: [{ isCompleted }],
    });
  },
);

function requestReplacement(staff, booking) {
  return staff
    .post(`/staff/bookings/${booking.id}/page-link`, { replace: true })
    .set('Idempotency-Key', 'key');
}

test('a replacement with a repeated key returns the same link', async () => {
  const { staff, booking } = await setUpClaimedBooking();
  const { url } = await readBody(requestReplacement(staff, booking));

  await requestReplacement(staff, booking).expect(200, {
    url,
    isClaimed: false,
  });
});

test('a replacement with a repeated key keeps a claim of the new link', async () => {
  const { server, staff, booking } = await setUpClaimedBooking();
  await readBody(requestReplacement(staff, booking));
  const nextClaimant = await server.signIn('kabir@example.com');
  await readBody(
    requestClaim(nextClaimant, await fetchPageLink(staff, booking)),
  );

  await readBody(requestReplacement(staff, booking));

  await nextClaimant.get(`/bookings/${booking.id}`).expect(200);
});
