import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { modules } from '../../src/modules/index.ts';
import { startTestServer } from '../support/testServer.ts';

const staffRoutes = modules
  .flatMap((module) => module.routes ?? [])
  .filter(({ path }) => path.startsWith('/staff'));

function listOperationIds(routes) {
  return routes.map(({ operationId }) => operationId);
}

const managerOperationIds = listOperationIds(
  staffRoutes.filter(({ access }) => access === 'manager'),
);

/** Calls every staff route, and returns the operations that answer with `status`. */
async function listOperationsAnswering(client, status: number) {
  const responses = await Promise.all(
    staffRoutes.map(({ method, path }) =>
      client[method](path.replaceAll(/:\w+/g, randomUUID())),
    ),
  );
  return listOperationIds(
    staffRoutes.filter((_route, index) => responses[index].status === status),
  );
}

test('every staff route rejects a guest', async () => {
  const server = await startTestServer();

  expect(await listOperationsAnswering(server.guest, 401)).toEqual(
    listOperationIds(staffRoutes),
  );
});

test('every staff route rejects a traveller', async () => {
  const server = await startTestServer();
  const traveller = await server.signIn();

  expect(await listOperationsAnswering(traveller, 403)).toEqual(
    listOperationIds(staffRoutes),
  );
});

test('a member is rejected by exactly the routes that name a manager', async () => {
  const server = await startTestServer();
  const member = await server.signInMember();

  expect(await listOperationsAnswering(member, 403)).toEqual(
    managerOperationIds,
  );
});

test('no staff route rejects a manager', async () => {
  const server = await startTestServer();
  const manager = await server.signInStaff();

  expect(await listOperationsAnswering(manager, 403)).toEqual([]);
});

test('refunds, corrections, the audit log, exports, settings, staff and deletions need a manager', () => {
  expect(managerOperationIds).toEqual(
    expect.arrayContaining([
      'approveRefund',
      'createGoodwillRefund',
      'retryRefund',
      'recordManualReturn',
      'voidPayment',
      'correctPayment',
      'editReservationCost',
      'resolveUnmatchedCapture',
      'listAuditEvents',
      'exportBookings',
      'exportPayments',
      'updateOperator',
      'grantStaff',
      'updateStaffMember',
      'revokeStaff',
      'listWebDeletionRequests',
      'confirmWebDeletionRequest',
      'dismissWebDeletionRequest',
    ]),
  );
});
