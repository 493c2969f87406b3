import { expect, test } from 'vitest';
import { listFieldChanges } from '../../src/modules/audit/listFieldChanges.ts';

const RECORD_NAMES = new Map([['dal-lake', 'Dal Lake']]);

test.each([
  [{ pricePerPersonPaise: 12_999_00 }, 'Price per person', '₹12,999'],
  [{ discountPct: 15 }, 'Discount', '15%'],
  [{ active: false }, 'On sale', 'No'],
  [{ startDate: '2027-07-20' }, 'Start date', '20 Jul 2027'],
  [{ endsAt: '2027-03-01T18:45:00Z' }, 'Ends', '2 Mar 2027, 12:15 am'],
  [{ status: 'pending_payment' }, 'Status', 'Seats held'],
  [{ method: 'direct_upi' }, 'Method', 'Direct UPI'],
  [{ leadPhone: '+919876543210' }, 'Mobile number', '+91 98765 43210'],
  [{ destinationIds: ['dal-lake'] }, 'Destinations', 'Dal Lake'],
  [{ packageId: 'unknown' }, 'Package', 'A deleted record'],
  [{ pickup: { time: '14:30' } }, 'Pickup · Time', '2:30 pm'],
  [{ reason: 'on_trip 2027-07-20' }, 'Reason', 'on_trip 2027-07-20'],
])('%j reads as %s: %s', (values, label, after) => {
  expect(listFieldChanges(null, values, RECORD_NAMES)).toEqual([
    { label, before: null, after },
  ]);
});

test('an edit of one day lists only that day', () => {
  const firstDay = { day: 1, text: 'Arrive' };

  const changes = listFieldChanges(
    { itinerary: [firstDay, { day: 2, text: 'Gulmarg' }] },
    { itinerary: [firstDay, { day: 2, text: 'Sonmarg' }] },
    RECORD_NAMES,
  );

  expect(changes).toEqual([
    { label: 'Itinerary · Day 2 · Text', before: 'Gulmarg', after: 'Sonmarg' },
  ]);
});

test('rows with an id are compared by it, not by their position', () => {
  const deluxe = { id: 'a', name: 'Deluxe' };
  const luxury = { id: 'b', name: 'Luxury' };

  const changes = listFieldChanges(
    { tiers: [deluxe, luxury] },
    { tiers: [luxury] },
    RECORD_NAMES,
  );

  expect(changes).toEqual([
    { label: 'Prices · Deluxe · Name', before: 'Deluxe', after: null },
  ]);
});

test('a replaced image is shown without its id', () => {
  const changes = listFieldChanges(
    { imageId: 'a' },
    { imageId: 'b' },
    RECORD_NAMES,
  );

  expect(changes).toEqual([
    { label: 'Photo', before: '1 photo', after: '1 photo, changed' },
  ]);
});
