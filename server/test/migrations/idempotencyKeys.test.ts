import { expect, test } from 'vitest';
import { buildBookingRequest } from '../support/builders.ts';
import { startMigratedServer } from './databaseAt0018.ts';
import { buildStaffBookingRequest } from '../support/staffBuilders.ts';

const DEPARTURE = { id: 'efbb6bd8-ddec-4390-b382-faa6a43d9bc1' };
const CANCELLED_BOOKING_ID = 'd2411ee2-7445-4118-823d-cdfed0c8b87c';
const STAFF_BOOKING_ID = '9f8061b3-8fdf-41da-9fcf-45a5db4d56bc';
const HOLD_ID = 'a2dffe48-18eb-4c28-93a2-5b4740f38148';
const STORED_KEYS_SQL = `
  UPDATE public.bookings SET idempotency_key = code;
  UPDATE public.payments SET idempotency_key = method`;

test.for([
  {
    key: 'PM-KJ3CDN',
    email: 'friend@example.com',
    path: '/bookings',
    body: buildBookingRequest(DEPARTURE),
    expected: { id: HOLD_ID },
  },
  {
    key: 'PM-9BHUS5',
    email: 'staff@example.com',
    path: '/staff/bookings',
    body: buildStaffBookingRequest(DEPARTURE),
    expected: { id: STAFF_BOOKING_ID },
  },
  {
    key: 'upi',
    email: 'friend@example.com',
    path: '/payments',
    body: { bookingId: CANCELLED_BOOKING_ID, method: 'upi' },
    expected: { id: 'a1e9a99e-baf9-4bf3-9d02-68bf63aef954' },
  },
  {
    key: 'cash',
    email: 'staff@example.com',
    path: `/staff/bookings/${STAFF_BOOKING_ID}/payments`,
    body: { method: 'cash', amountPaise: 5_200_00 },
    expected: { paidPaise: 5_200_00 },
  },
])(
  'a key stored before the migration still answers $path',
  async ({ key, email, path, body, expected }) => {
    const server = await startMigratedServer(STORED_KEYS_SQL);
    const client = await server.signIn(email);

    const response = await client.post(path, body).set('Idempotency-Key', key);

    expect(response).toMatchObject({ status: 201, body: expected });
  },
);
