import { expect, test } from 'vitest';
import { encodeRequest } from '../faults/encodeRequest.ts';
import { setUpInputRecords } from '../faults/inputRecords.ts';
import { startRollbackServer } from '../faults/rollbackServer.ts';
import { listValidRequests } from '../faults/validRequests.ts';
import { setUpCostedBooking } from '../support/daySheet.ts';
import { extractPdfPages } from '../support/pdfPages.ts';
import { patchCost, patchReservation } from '../support/reservations.ts';
import { readBody } from '../support/serverClient.ts';
import { openTestSocket } from '../support/testSocket.ts';

const WALK_TIMEOUT_MS = 180_000;

const COST = { costPaise: 87_654_00, paidPaise: 43_219_00 };
/** The cost, what was paid and what is owed, in paise or rupees, or a property that holds one. */
const COST_PATTERN =
  /\b(8765400|4321900|4443500|87,654|43,219|44,435)\b|(cost|margin|supplierOwed)Paise/;

/** Sends every valid request and page as `clientName`, and returns those whose answer has a cost. */
async function listRequestsWithCost(clientName: string) {
  const records = await setUpInputRecords();
  await readBody(patchCost(records.staff, records.reservation, COST));
  await records.server.context.pool.query(
    'UPDATE reservations SET cost_paise = $1, paid_paise = $2',
    [COST.costPaise, COST.paidPaise],
  );
  const sendRequest = await startRollbackServer(records.server);
  const { token } = records[clientName];

  const names = [];
  for (const request of listValidRequests(records)) {
    const { text } = await sendRequest(encodeRequest({ ...request, token }));
    if (COST_PATTERN.test(text)) names.push(request.name);
  }
  return names;
}

test.each(['traveller', 'member'])(
  'no response or page gives a %s a cost',
  { timeout: WALK_TIMEOUT_MS },
  async (clientName) => {
    expect(await listRequestsWithCost(clientName)).toEqual([]);
  },
);

test(
  'the same walk finds the costs that a manager gets',
  { timeout: WALK_TIMEOUT_MS },
  async () => {
    expect(await listRequestsWithCost('staff')).toEqual(
      expect.arrayContaining([
        'getBookingMargin',
        'getBookingReservations',
        'getMonthMargin',
        'getTodaySummary',
        'listSupplierBalances',
      ]),
    );
  },
);

test("a manager's day sheet, which the phone stores, has no cost", async () => {
  const { staff, stay } = await setUpCostedBooking();
  await readBody(patchCost(staff, stay, COST));

  const { text } = await staff.get('/staff/day-sheet?date=2027-07-20');

  expect(text).toContain('Chinar Court');
  expect(text).not.toMatch(COST_PATTERN);
});

test('the receipt has no cost', async () => {
  const { staff, traveller, booking, stay } = await setUpCostedBooking();
  await readBody(patchCost(staff, stay, COST));

  const pdf = await readBody(traveller.get(`/bookings/${booking.id}/receipt`));

  expect((await extractPdfPages(pdf)).join()).not.toMatch(COST_PATTERN);
});

test('no socket event has a cost', async () => {
  const { server, staff, traveller, stay } = await setUpCostedBooking();
  const messagesByClient = [[], []];
  const clients = [traveller, await server.signInMember()];
  for (const [index, client] of clients.entries()) {
    const { socket } = await openTestSocket(server, client);
    socket.on('message', (message) =>
      messagesByClient[index].push(String(message)),
    );
  }

  await readBody(patchCost(staff, stay, COST));
  await readBody(patchReservation(staff, stay, { status: 'cancelled' }));

  // Events arrive in order, so the cost's edit precedes the voucher's change.
  await expect
    .poll(() => messagesByClient.map((messages) => messages.join()))
    .toEqual([
      expect.stringContaining('Vouchers'),
      expect.stringContaining('Vouchers'),
    ]);
  expect(messagesByClient.join()).not.toMatch(COST_PATTERN);
});
