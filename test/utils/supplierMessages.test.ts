import { buildSupplierText } from '../../src/screens/staff/reservations/reservationText';
import {
  buildParty,
  buildStay,
  buildTransport,
  buildTripReservations,
} from '../support/reservationBuilders';

const cost = { costPaise: 10_700_00, paidPaise: 2_000_00 };
const trip = buildTripReservations({
  meals: 'breakfast',
  itinerary: [
    { day: 1, title: 'Airport to Srinagar' },
    { day: 2, title: 'Day trip to Gulmarg' },
  ],
  parties: [
    buildParty({
      travellers: 4,
      children: [
        { age: 9, hasBed: true },
        { age: 4, hasBed: false },
      ],
      arrival: { flight: '6E 2134', time: '11:05' },
      pickup: { time: '11:30', location: 'Srinagar airport' },
    }),
  ],
  reservations: [buildStay({ cost })],
});

test('a room request has the dates, rooms, beds and meals, and no phone or amount', () => {
  expect(buildSupplierText(trip, buildStay({ cost })).split('\n')).toEqual([
    'Room request for Chinar Court',
    '',
    'Guest: Aarav Sharma',
    'Check-in: Sat 10 Apr 2027',
    'Check-out: Tue 13 Apr 2027',
    '1 room for 3 nights',
    '2 adults',
    'Child of 9, with a bed',
    'Child of 4, no bed',
    '1 extra bed',
    'Meals: Breakfast',
    '',
    'Please confirm.',
    'Pamposh',
  ]);
});

test('a duty has the party, arrival, pickup, hotels and plan, and no amount', () => {
  expect(buildSupplierText(trip, buildTransport({ cost })).split('\n')).toEqual(
    [
      'Duty: 10–13 Apr 2027',
      'Vehicle: White Ertiga',
      '',
      'Aarav Sharma · 4 travellers',
      '+91 98765 43210',
      'Arrives: 11:05 am · 6E 2134',
      'Pickup: 11:30 am · Srinagar airport',
      '',
      'Hotels',
      '10–13 Apr: Chinar Court, Srinagar',
      '',
      'Plan',
      'Sat 10 Apr: Airport to Srinagar',
      'Sun 11 Apr: Day trip to Gulmarg',
      '',
      'Pamposh',
    ],
  );
});

test('a duty from the second day leaves out the first', () => {
  const transport = buildTransport({ startDate: '2027-04-11' });

  expect(buildSupplierText(trip, transport)).not.toMatch(/6E 2134|irport/);
});

test("a group's duty leaves out a party that has its own driver", () => {
  const group = buildTripReservations({
    bookingId: null,
    parties: [buildParty({ leadName: 'Zoya Bhat', hasOwnDriver: true })],
  });
  const transport = buildTransport({
    bookingId: null,
    departureId: 'departure-1',
  });

  expect(buildSupplierText(group, transport)).not.toContain('Zoya');
});

test("a cancelled stay's message asks the hotel to cancel", () => {
  expect(buildSupplierText(trip, buildStay({ status: 'cancelled' }))).toBe(
    'Please cancel our rooms at Chinar Court: Aarav Sharma, 10–13 Apr 2027.\n\nPamposh',
  );
});
