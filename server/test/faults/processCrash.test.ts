import { expect, test } from 'vitest';
import { createApiClient } from '../support/serverClient.ts';
import { fetchBooking } from '../support/builders.ts';
import { fetchLedger } from '../support/money.ts';
import { runWithRowLock, waitForBlockedQueries } from '../support/races.ts';
import { deliverWebhook } from '../support/razorpayServer.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import {
  setUpApprovedRefund,
  setUpCapturedPayment,
  setUpRequestedRefund,
} from './gatewayFixtures.ts';
import { spawnServerProcess } from './serverProcess.ts';

/** Users are last in the lock order, so the transaction has written other rows by then. */
async function killProcessAtWalletUpdate(
  { server, razorpay, traveller },
  sendRequest,
) {
  const serverProcess = await spawnServerProcess(server, {
    razorpay,
    hasBackgroundWork: false,
  });
  await runWithRowLock(server, { table: 'users', id: traveller.user.id }, () =>
    Promise.all([
      expect(sendRequest(serverProcess)).rejects.toMatchObject({
        code: 'ECONNRESET',
      }),
      waitForBlockedQueries(server, 1).then(serverProcess.kill),
    ]),
  );
}

test('a restart completes a settlement that SIGKILL interrupted', async () => {
  const fixture = await setUpCapturedPayment();
  const { server, razorpay, traveller, booking, webhook } = fixture;
  await killProcessAtWalletUpdate(fixture, (serverProcess) =>
    deliverWebhook(serverProcess, webhook),
  );
  server.context.clock.advance(120);

  await spawnServerProcess(server, { razorpay });

  await expect
    .poll(() => fetchBooking(traveller, booking))
    .toMatchObject({
      paidPaise: 5_200_00,
      stageHistory: [{ status: 'pending_payment' }, { status: 'advance_paid' }],
      refunds: [],
    });
  expect(await fetchLedger(traveller)).toEqual([['upi_cashback', 104_00]]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('SIGKILL during a refund approval leaves the refund awaiting approval', async () => {
  const fixture = await setUpRequestedRefund();
  const { server, traveller, staff, booking, approvalPath } = fixture;

  await killProcessAtWalletUpdate(fixture, ({ url }) =>
    createApiClient(url, staff.token).post(approvalPath),
  );

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ status: 'requested' }],
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a restart completes a refund that the gateway accepted before SIGKILL, without repeating it', async () => {
  const { server, razorpay, traveller, booking } = await setUpApprovedRefund();
  razorpay.injectFault('POST /payments/:id/refund', 'lost_response', Infinity);
  const serverProcess = await spawnServerProcess(server, { razorpay });
  await expect.poll(() => razorpay.refunds).toHaveLength(1);
  await serverProcess.kill();
  razorpay.clearFaults();
  razorpay.refunds[0].status = 'processed';
  // A retry can adopt the pending refund before SIGKILL, and its next check is in 30 minutes.
  server.context.clock.advance(31 * 60);

  await spawnServerProcess(server, { razorpay });

  await expect
    .poll(() => fetchBooking(traveller, booking))
    .toMatchObject({ paidPaise: 0, refunds: [{ status: 'succeeded' }] });
  expect(razorpay.refunds).toMatchObject([{ amount: 5_200_00 }]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
