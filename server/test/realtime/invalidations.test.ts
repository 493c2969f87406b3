import { expect, test } from 'vitest';
import { modules } from '../../src/modules/index.ts';
import { readBody } from '../support/serverClient.ts';
import {
  buildPackageInput,
  createTestBooking,
  setUpDeparture,
} from '../support/builders.ts';
import { setUpPackage, setUpStaff } from '../support/catalogueBuilders.ts';
import type { TestServer, TestUser } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';
import { createTestAdvisory } from '../support/trips.ts';

const routes = modules.flatMap((module) => module.routes ?? []);

/** Returns a function that lists the operations that `client` was told to refetch. */
async function recordInvalidations(server: TestServer, client: TestUser) {
  const { listEvents } = await openTestSocket(server, client);
  return () => {
    const tags = listEvents('cache:invalidate').flatMap((event) => event.tags);
    return routes
      .filter((route) => route.tags.some((tag) => tags.includes(tag)))
      .map((route) => route.operationId);
  };
}

test.each(['listChecklists', 'getChecklist', 'listVouchers', 'getVoucher'])(
  "a package edit invalidates a traveller's %s",
  async (operationId) => {
    const { server, staff, travelPackage } = await setUpPackage();
    const listOperationIds = await recordInvalidations(
      server,
      await server.signIn(),
    );

    await readBody(
      staff.put(`/staff/packages/${travelPackage.id}`, buildPackageInput()),
    );

    await expect.poll(listOperationIds).toContain(operationId);
  },
);

test("a closure invalidates a traveller's cancellation quote", async () => {
  const { server, staff } = await setUpPackage();
  const listOperationIds = await recordInvalidations(
    server,
    await server.signIn(),
  );

  await createTestAdvisory(staff);

  await expect.poll(listOperationIds).toContain('getCancellationQuote');
});

test("a deletion request in the app invalidates staff's list of web requests", async () => {
  const { server, staff } = await setUpStaff();
  const traveller = await server.signIn();
  // The public form would publish an invalidation of its own.
  await server.context.pool.query(
    'INSERT INTO web_deletion_requests (user_id, created_at) VALUES ($1, now())',
    [traveller.user.id],
  );
  const listOperationIds = await recordInvalidations(server, staff);

  await readBody(traveller.delete('/me'));

  await expect.poll(listOperationIds).toContain('listWebDeletionRequests');
});

test("a new hold invalidates the seat counts in staff's departure list", async () => {
  const { server, traveller, departure } = await setUpDeparture();
  const listOperationIds = await recordInvalidations(
    server,
    await server.signInStaff(),
  );

  await createTestBooking(traveller, departure);

  await expect.poll(listOperationIds).toContain('listPackageDepartures');
});
