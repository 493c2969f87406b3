import { expect, test } from 'vitest';
import {
  createTestDeal,
  uploadTestVideo,
} from '../support/catalogueBuilders.ts';
import { addReview } from '../support/reviews.ts';
import { readBody } from '../support/serverClient.ts';
import { createTestAdvisory, setUpTrip } from '../support/trips.ts';

const DRIVER = { name: 'Bilal', phone: '+919876543220' };

async function createReelPath({ staff }) {
  const { id: videoId } = await uploadTestVideo(staff);
  const reel = await readBody(
    staff.post('/staff/reels', { videoId, caption: 'Dawn' }),
  );
  return `/staff/reels/${reel.id}`;
}

/**
 * `firstEdit` is a colleague's. `staleEdit` changes the same field from its earlier
 * value, and `otherEdit` changes another field.
 */
const EDITORS = [
  {
    name: 'a package',
    createPath: ({ departure }) => `/staff/packages/${departure.packageId}`,
    firstEdit: { pricePerPersonPaise: 15_000_00 },
    staleEdit: {
      pricePerPersonPaise: 19_000_00,
      expected: { pricePerPersonPaise: 12_999_00 },
    },
    otherEdit: { featured: true, expected: { featured: false } },
    expectedLine: '• Price per person: ₹15,000',
  },
  {
    name: 'a departure',
    createPath: ({ departure }) => `/staff/departures/${departure.id}`,
    firstEdit: { active: false, seatsTotal: 14 },
    staleEdit: { seatsTotal: 12, expected: { seatsTotal: 10 } },
    otherEdit: { fixedGroup: true, expected: { fixedGroup: false } },
    expectedLine: '• Seats: 14',
  },
  {
    name: 'a deal',
    createPath: async ({ staff, departure }) =>
      `/staff/deals/${(await createTestDeal(staff, { id: departure.packageId })).id}`,
    firstEdit: { discountPct: 20 },
    staleEdit: { discountPct: 25, expected: { discountPct: 15 } },
    otherEdit: {
      endsAt: '2027-03-02T05:30:00Z',
      expected: { endsAt: '2027-03-01T05:30:00.000Z' },
    },
    expectedLine: '• Discount: 20%',
  },
  {
    name: 'a reel',
    createPath: createReelPath,
    firstEdit: { title: 'Night camp' },
    staleEdit: { title: 'Base camp', expected: { title: '' } },
    otherEdit: { caption: 'Dusk', expected: { caption: 'Dawn' } },
    expectedLine: '• Title: Night camp',
  },
  {
    name: 'a destination',
    createPath: () => '/staff/destinations/gulmarg',
    firstEdit: { highlights: ['Gondola', 'Golf'] },
    staleEdit: { highlights: ['Skiing'], expected: { highlights: ['Golf'] } },
    otherEdit: { imageId: null, expected: { imageId: null } },
    expectedLine: '• Highlights: Gondola, Golf',
  },
  {
    name: 'an advisory',
    createPath: async ({ staff }) =>
      `/staff/advisories/${(await createTestAdvisory(staff)).id}`,
    firstEdit: { endDate: '2027-07-30' },
    staleEdit: { endDate: '2027-07-27', expected: { endDate: '2027-07-25' } },
    otherEdit: {
      text: 'Still in flood.',
      expected: { text: 'The lake is in flood.' },
    },
    expectedLine: '• Last day: 30 Jul 2027',
  },
  {
    name: "the operator's details",
    createPath: () => '/staff/operator',
    firstEdit: { helplinePhone: '+919876543210' },
    staleEdit: {
      helplinePhone: '98765 43211',
      expected: { helplinePhone: null },
    },
    otherEdit: { address: 'Boulevard Road', expected: { address: null } },
    expectedLine: '• Helpline: +91 98765 43210',
  },
  {
    name: "a departure's voucher",
    createPath: ({ departure }) => `/staff/departures/${departure.id}/voucher`,
    firstEdit: { driver: DRIVER },
    staleEdit: {
      driver: { ...DRIVER, name: 'Imran' },
      expected: { driver: null },
    },
    otherEdit: { note: 'Bring boots.', expected: { note: null } },
    expectedLine: '• Driver: Bilal, +91 98765 43220',
  },
  {
    name: "a booking's voucher",
    createPath: ({ booking }) =>
      `/staff/bookings/${booking.id}/voucher-override`,
    firstEdit: { pickup: { time: '14:30', location: 'Ghat 9' } },
    staleEdit: {
      pickup: { time: '09:00', location: 'Ghat 9' },
      expected: { pickup: null },
    },
    otherEdit: { vehicle: 'Red Thar', expected: { vehicle: null } },
    expectedLine: '• Pickup: 2:30 pm, Ghat 9',
    selectRecord: ({ overrideDetails }) => overrideDetails,
  },
  {
    name: "a booking's contact",
    createPath: ({ booking }) => `/staff/bookings/${booking.id}`,
    firstEdit: { leadPhone: '+919876543211' },
    staleEdit: {
      leadPhone: '98765 43212',
      expected: { leadPhone: '+919876543210' },
    },
    otherEdit: {
      travellerNames: ['Aarav Sharma', 'Meera Bhat'],
      expected: { travellerNames: ['Aarav Sharma', 'Meera Sharma'] },
    },
    expectedLine: '• Mobile number: +91 98765 43211',
  },
  {
    name: 'personal details',
    createPath: () => '/me',
    firstEdit: { name: 'Sana Mir' },
    staleEdit: { name: 'Sana Dar', expected: { name: 'Staff' } },
    otherEdit: { phone: '98765 43210', expected: { phone: null } },
    expectedLine: '• Full name: Sana Mir',
  },
];

async function setUpFirstEdit({ createPath, firstEdit }) {
  const fixture = await setUpTrip();
  const path = await createPath(fixture);
  await readBody(fixture.staff.patch(path, firstEdit));
  return { staff: fixture.staff, path };
}

test.for(EDITORS)(
  "an edit of $name keeps a colleague's change to another field",
  async (editor) => {
    const { staff, path } = await setUpFirstEdit(editor);
    const { selectRecord = (body) => body } = editor;

    const body = await readBody(staff.patch(path, editor.otherEdit));

    expect(selectRecord(body)).toMatchObject(editor.firstEdit);
  },
);

test.for(EDITORS)(
  "a stale edit of $name is rejected with the colleague's value",
  async (editor) => {
    const { staff, path } = await setUpFirstEdit(editor);

    const response = await staff.patch(path, editor.staleEdit);

    expect(response.body).toMatchObject({
      code: 'edit_conflict',
      message: `Another change was saved while you were editing:\n${editor.expectedLine}\nSave again to replace it with yours.`,
    });
  },
);

test("a stale reply is rejected with the colleague's", async () => {
  const fixture = await setUpTrip();
  const { id } = await addReview(fixture, 'kabir@example.com');
  const path = `/staff/reviews/${id}/reply`;
  await readBody(fixture.staff.put(path, { text: 'Thank you.' }));

  const response = await fixture.staff.patch(path, {
    replyText: 'Come again.',
    expected: { replyText: null },
  });

  expect(response.body.message).toContain('• Public reply: Thank you.');
});

test('a conflict names a long value without showing it', async () => {
  const { staff, path } = await setUpFirstEdit({
    createPath: () => '/staff/operator',
    firstEdit: { aboutText: 'a'.repeat(121) },
  });

  const response = await staff.patch(path, {
    aboutText: 'Since 1998.',
    expected: { aboutText: null },
  });

  expect(response.body.message).toContain('• About your business\n');
});

test("an edit that expects a conflict's current values replaces them", async () => {
  const { staff, path } = await setUpFirstEdit({
    createPath: () => '/me',
    firstEdit: { name: 'Sana Mir' },
  });
  const { body: conflict } = await staff.patch(path, {
    name: 'Sana Dar',
    expected: { name: 'Staff' },
  });

  const response = await staff.patch(path, {
    name: 'Sana Dar',
    expected: conflict.currentValues,
  });

  expect(conflict.currentValues).toEqual({ name: 'Sana Mir' });
  expect(response.body.name).toBe('Sana Dar');
});
