import { expect, test, vi } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { fetchBooking, setUpPaidBooking } from '../support/builders.ts';
import { cancelAndRefund, requestCancellation } from '../support/money.ts';
import { listPushTitles, registerPushToken } from '../support/push.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';

const REJECTION = { status: 'rejected', reason: 'payment is too old' } as const;

async function setUpRequestedRefund() {
  const fixture = await setUpPaidBooking();
  return {
    ...fixture,
    staff: await fixture.server.signInStaff(),
    refund: await requestCancellation(fixture.traveller, fixture.booking),
  };
}

/** The gateway answers the first request for the refund with `result`, and later ones with success. */
async function setUpSentRefund(result) {
  const fixture = await setUpRequestedRefund();
  const { server, staff, refund } = fixture;
  const createRefund = vi
    .spyOn(server.context.paymentGateway, 'createRefund')
    .mockResolvedValueOnce(result);
  const getRefundStatus = vi
    .spyOn(server.context.paymentGateway, 'getRefundStatus')
    .mockResolvedValue('processing');
  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));
  await server.runBackgroundWork();
  getRefundStatus.mockRestore();
  return { ...fixture, createRefund };
}

async function fetchRefund(traveller, booking) {
  return (await fetchBooking(traveller, booking)).refunds[0];
}

test('a requested refund moves no money', async () => {
  const { server, traveller, booking } = await setUpRequestedRefund();

  await server.runBackgroundWork();

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ status: 'requested', allocations: [] }],
  });
});

test('a requested refund is in the staff queue', async () => {
  const { staff } = await setUpRequestedRefund();

  const response = await staff.get('/staff/refunds');

  expect(response.body.items).toMatchObject([
    {
      leadName: 'Aarav Sharma',
      packageTitle: 'Dal Lake Romance',
      refund: { amountPaise: 5_200_00 },
    },
  ]);
});

test('paidPaise is net of a refund from its approval', async () => {
  const { staff, traveller, booking, refund } = await setUpRequestedRefund();

  await staff.post(`/staff/refunds/${refund.id}/approve`);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 0,
    refunds: [{ status: 'processing' }],
  });
});

test('the traveller is notified when the refund has been sent', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await registerPushToken(traveller);

  await cancelAndRefund(server, traveller, booking);

  expect(listPushTitles(server)).toContain('Refund sent');
});

test.each([
  [4_000_00, 1_200_00],
  [0, 5_200_00],
])(
  'staff can change the refund to %i paise with a reason',
  async (amountPaise, paidPaise) => {
    const { server, traveller, booking } = await setUpPaidBooking();

    const refundedBooking = await cancelAndRefund(server, traveller, booking, {
      amountPaise,
      reason: 'Permit issued',
    });

    expect(refundedBooking).toMatchObject({
      paidPaise,
      refunds: [
        {
          amountPaise,
          policyAmountPaise: 5_200_00,
          note: 'Permit issued',
          status: 'succeeded',
        },
      ],
    });
  },
);

test.each([
  [
    { amountPaise: 4_000_00, reason: ' ' },
    { reason: 'Say why the amount differs from the policy.' },
  ],
  [
    { amountPaise: 5_200_01, reason: 'Goodwill' },
    { amountPaise: 'Only ₹5,200 was paid.' },
  ],
])(
  'the approval %j is rejected at its field',
  async (approval, fieldErrors) => {
    const { staff, refund } = await setUpRequestedRefund();

    const response = await staff.post(
      `/staff/refunds/${refund.id}/approve`,
      approval,
    );

    expect(response.body.fieldErrors).toEqual(fieldErrors);
  },
);

test('a refund that the gateway rejects returns to the staff queue', async () => {
  const { staff } = await setUpSentRefund(REJECTION);

  const response = await staff.get('/staff/refunds');

  expect(response.body.items).toMatchObject([{ refund: { status: 'failed' } }]);
});

test('a retry sends a failed refund under a new idempotency key', async () => {
  const { server, staff, traveller, booking, refund, createRefund } =
    await setUpSentRefund(REJECTION);

  await staff.post(`/staff/refunds/${refund.id}/retry`);
  await server.runBackgroundWork();

  const [[firstRequest], [secondRequest]] = createRefund.mock.calls;
  expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
  expect((await fetchRefund(traveller, booking)).status).toBe('succeeded');
});

test('staff can return a failed refund by hand', async () => {
  const { staff, traveller, booking, refund } =
    await setUpSentRefund(REJECTION);

  await staff.post(`/staff/refunds/${refund.id}/manual-return`);

  expect(await fetchRefund(traveller, booking)).toMatchObject({
    status: 'succeeded',
    allocations: [{ destination: 'manual', amountPaise: 5_200_00 }],
  });
});

test.each([
  ['retry', 'refund_not_failed'],
  ['manual-return', 'nothing_to_return'],
  ['approve', 'already_approved'],
])(
  '%s is rejected while the gateway processes the refund',
  async (action, code) => {
    const { staff, refund } = await setUpSentRefund({
      status: 'processing',
      refundRef: 'refund_1',
    });

    const response = await staff.post(`/staff/refunds/${refund.id}/${action}`);

    expect(response.body.code).toBe(code);
  },
);

test('a webhook completes a processing refund', async () => {
  const { server, traveller, booking } = await setUpSentRefund({
    status: 'processing',
    refundRef: 'refund_1',
  });
  vi.spyOn(server.context.paymentGateway, 'parseWebhook').mockReturnValue({
    kind: 'refund',
    refundRef: 'refund_1',
  });

  await server.guest.post('/webhooks/payments').expect(204);

  expect((await fetchRefund(traveller, booking)).status).toBe('succeeded');
});

test.each([
  [1799, 'processing'],
  [1800, 'succeeded'],
])(
  '%i seconds after it was sent, a refund without a webhook is %s',
  async (durationSeconds, status) => {
    const { server, traveller, booking } = await setUpSentRefund({
      status: 'processing',
      refundRef: 'refund_1',
    });

    await server.advanceClock(durationSeconds);

    expect((await fetchRefund(traveller, booking)).status).toBe(status);
  },
);

test('a refund whose response was lost is paid out once', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const { paymentGateway, pool } = server.context;
  const { createRefund } = paymentGateway;
  vi.spyOn(paymentGateway, 'createRefund').mockImplementationOnce(
    async (request) => {
      await createRefund(request);
      throw new Error('timeout');
    },
  );

  const { refunds } = await cancelAndRefund(server, traveller, booking);

  expect(refunds).toMatchObject([{ status: 'succeeded' }]);
  expect(await findReconciliationErrors(pool)).toEqual([]);
});
