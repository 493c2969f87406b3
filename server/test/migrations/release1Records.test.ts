import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mapValues, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fetchBooking } from '../support/builders.ts';
import { extractPdfPages } from '../support/pdfPages.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  RELEASED_MEDIA_DIRECTORY,
  releasedBookings,
  releasedResponses,
  setUpUpgradedServer,
} from './release1.ts';

const CHANGED_FIELDS = [
  // A package without an image now has its destination's artwork.
  'cover',
  // A deal's price now rounds down to the rupee.
  'deal',
  'dealPricePerPersonPaise',
  // Null now means that the hold does not expire.
  'holdExpiresAt',
  'isHoldIndefinite',
];

function omitChangedFields(response: object) {
  return JSON.parse(JSON.stringify(response), (name, value) =>
    CHANGED_FIELDS.includes(name) ? undefined : value,
  );
}

/** Has the keys of `requestsByName`, so that a failure names the record. */
async function fetchAll<Request>(
  requestsByName: Record<string, Request>,
  fetchOne: (request: Request, name: string) => Promise<object>,
) {
  const entries = Object.entries(requestsByName).map(
    async ([name, request]) => [name, await fetchOne(request, name)],
  );
  return Object.fromEntries(await Promise.all(entries));
}

async function fetchUpgradedBookings() {
  const { staff } = await setUpUpgradedServer();
  return fetchAll(releasedBookings, (booking) => fetchBooking(staff, booking));
}

test('every booking keeps its status, amounts, history, payments and refunds', async () => {
  const expectedBookings = omitChangedFields(releasedBookings);
  // It was 3 × ₹13,333.34 less ₹0.02.
  expectedBookings.agreedAbove.pricePerPersonPaise = 13_333_33;
  expectedBookings.agreedAbove.discountPaise = 0;

  expect(await fetchUpgradedBookings()).toMatchObject(expectedBookings);
});

test.for(['traveller', 'staff'])(
  'the stored session of the %s gets the same answers',
  async (role) => {
    const client = (await setUpUpgradedServer())[role];

    const responses = await fetchAll(releasedResponses[role], (_, path) =>
      readBody(client.get(path)),
    );

    expect(responses).toMatchObject(omitChangedFields(releasedResponses[role]));
  },
);

test("every booking's lines sum to its total", async () => {
  const bookings = await fetchUpgradedBookings();

  expect(
    mapValues(bookings, ({ lines }) =>
      sumBy(lines, (line) => line.amountPaise),
    ),
  ).toEqual(mapValues(releasedBookings, ({ totalPaise }) => totalPaise));
});

test('a deal and an agreed total get their own lines', async () => {
  const bookings = await fetchUpgradedBookings();

  expect(
    mapValues(bookings, ({ lines }) =>
      lines.map((line) => [line.kind, line.quantity, line.unitPricePaise]),
    ),
  ).toMatchObject({
    deal: [
      ['adult', 3, 6_999_00],
      ['deal', 1, -3_149_55],
    ],
    staffDeal: [
      ['adult', 2, 6_999_00],
      ['deal', 1, -2_099_70],
    ],
    agreedBelow: [
      ['adult', 2, 12_999_00],
      ['discount', 1, -1_998_00],
    ],
    agreedAbove: [['agreed_price', 1, 40_000_00]],
  });
});

test('only a hold that expires keeps its end', async () => {
  expect(await fetchUpgradedBookings()).toMatchObject({
    advanceInFlight: { holdExpiresAt: '2027-03-01T04:38:00.000Z' },
    staffHold: { holdExpiresAt: releasedBookings.staffHold.holdExpiresAt },
    partPaidStaffHold: { holdExpiresAt: null },
    voidedAdvance: { holdExpiresAt: null },
    confirmed: { holdExpiresAt: null },
  });
});

test('the statement explains each kind of refund', async () => {
  const bookings = await fetchUpgradedBookings();

  expect(mapValues(bookings, ({ statement }) => statement)).toMatchObject({
    feeAbovePaid: { feePaise: 5_200_00, refundedPaise: 0 },
    goodwill: { feePaise: 1_998_00, refundedPaise: 24_000_00 },
    rewardDeduction: { spentRewardsPaise: 104_00, refundedPaise: 5_096_00 },
    surplus: { receivedPaise: 10_400_00, refundedPaise: 5_200_00 },
    latePayment: { chargedPaise: 0, refundedPaise: 5_200_00 },
    incompleteSplit: { chargedPaise: 0, refundedPaise: 1_733_00 },
    refundRequested: { chargedPaise: 0, refundOwedPaise: 5_200_00 },
    refundFailed: { chargedPaise: 0, refundOwedPaise: 5_200_00 },
    erasedRefundOwed: { chargedPaise: 0, refundOwedPaise: 25_998_00 },
  });
});

test('the ledger has each channel on the day that its money moved', async () => {
  const bookings = await fetchUpgradedBookings();

  expect(
    mapValues(bookings, ({ statement }) =>
      statement.entries.map((entry) => [
        entry.movedOn,
        entry.channel,
        entry.amountPaise,
      ]),
    ),
  ).toMatchObject({
    twoChannelRefund: [
      ['2027-02-11', 'card', 5_200_00],
      ['2027-02-11', 'cash', 4_800_00],
      ['2027-02-11', 'card', 15_998_00],
      ['2027-02-23', 'card', -15_998_00],
      ['2027-02-24', 'cash', -4_800_00],
    ],
    onTrip: [
      ['2027-01-10', 'card', 5_200_00],
      ['2027-01-10', 'card', 20_498_00],
      ['2027-01-10', 'pamposh_wallet', 300_00],
    ],
    voidedAdvance: [],
  });
});

test.for([
  [
    'agreedBelow',
    { description: '₹4,800 voided · Cash', note: 'Wrong method' },
  ],
  [
    'agreedAbove',
    { description: '₹8,000 received · Cash', note: 'Receipt 41' },
  ],
  ['confirmed', { description: 'Undone: On trip', note: 'Wrong booking' }],
  ['moved', { description: 'Moved from 15 Mar 2027 to 20 Aug 2027' }],
])('the activity of %s keeps what staff did', async ([name, expectedEntry]) => {
  const { staff } = await setUpUpgradedServer();

  const entries = await fetchItems(
    staff,
    `/staff/bookings/${releasedBookings[name].id}/activity`,
  );

  expect(entries).toContainEqual(
    expect.objectContaining({ ...expectedEntry, actorName: 'Staff' }),
  );
});

test.for([
  ['agreedAbove', 'Agreed price ₹40,000'],
  ['twoChannelRefund', 'Cancellation fee ₹5,200'],
  ['erasedCompleted', 'Deleted user'],
])('the receipt of %s reads "%s"', async ([name, expectedText]) => {
  const { staff } = await setUpUpgradedServer();

  const pdf = await readBody(
    staff.get(`/bookings/${releasedBookings[name].id}/receipt`),
  );

  expect(await extractPdfPages(pdf)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test.for(['images', 'videos'])('the stored %s are served', async (kind) => {
  const { server } = await setUpUpgradedServer();
  const directory = join(RELEASED_MEDIA_DIRECTORY, kind);

  for (const fileName of await readdir(directory)) {
    const { body } = await server.guest
      .get(`/media/${kind}/${fileName}`)
      .responseType('blob');

    expect(body).toEqual(await readFile(join(directory, fileName)));
  }
});

test("a booking's ticked item is ticked for each of its travellers", async () => {
  const { staff } = await setUpUpgradedServer();

  const { travellers, items } = await readBody(
    staff.get('/bookings/d185fb61-503b-47a2-9d0d-2a0349d9b583/checklist'),
  );

  expect(
    items.filter(
      ({ completedTravellerIds }) => completedTravellerIds.length > 0,
    ),
  ).toEqual([
    {
      text: 'Postpaid SIM',
      isCompleted: true,
      completedTravellerIds: [travellers[0].id, travellers[1].id],
    },
  ]);
});
