import { expect, test } from 'vitest';
import { modules } from '../../src/modules/index.ts';
import { readBody } from '../support/apiClient.ts';
import { buildPackageInput } from '../support/builders.ts';
import { setUpPackage } from '../support/catalogueBuilders.ts';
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
