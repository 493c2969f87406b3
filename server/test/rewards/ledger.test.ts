import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { setUpPaidBooking } from '../support/builders.ts';
import { adjustWallet, fetchLedger } from '../support/money.ts';
import { startTestServer } from '../support/testServer.ts';

/** The entries are of 1, 2, … `entryCount` paise, and share one timestamp. */
async function setUpLedger(entryCount: number) {
  const server = await startTestServer();
  const traveller = await server.signIn();
  for (const amountPaise of range(1, entryCount + 1)) {
    await adjustWallet(server, traveller, amountPaise);
  }
  return { server, traveller };
}

test('20 entries are one page, newest first', async () => {
  const { traveller } = await setUpLedger(20);

  const { items, nextCursor } = await readBody(
    traveller.get('/me/wallet-entries'),
  );

  expect(items.map((entry) => entry.amountPaise)).toEqual(range(20, 0, -1));
  expect(nextCursor).toBeNull();
});

test('a new entry does not shift the second page', async () => {
  const { server, traveller } = await setUpLedger(22);
  const { nextCursor } = await readBody(traveller.get('/me/wallet-entries'));
  await adjustWallet(server, traveller, 50_00);

  const response = await traveller.get(
    `/me/wallet-entries?cursor=${nextCursor}`,
  );

  expect(response.body).toMatchObject({
    items: [{ amountPaise: 2 }, { amountPaise: 1 }],
    nextCursor: null,
  });
});

test('a malformed cursor is rejected', async () => {
  const { traveller } = await setUpLedger(0);

  const response = await traveller.get('/me/wallet-entries?cursor=malformed');

  expect(response.body.fieldErrors).toEqual({ cursor: 'Reload the list.' });
});

test("a ledger holds no other user's entries", async () => {
  const { server } = await setUpLedger(1);

  expect(await fetchLedger(await server.signIn('other@example.com'))).toEqual(
    [],
  );
});

test('an entry names the trip that it came from', async () => {
  const { traveller } = await setUpPaidBooking();

  const response = await traveller.get('/me/wallet-entries');

  expect(response.body.items).toMatchObject([
    { packageTitle: 'Dal Lake Romance' },
  ]);
});
