import { expect, test } from 'vitest';
import {
  fetchCancellationQuote,
  requestCancellation,
} from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import {
  createTestAdvisory,
  liftTestAdvisory,
  setUpTrip,
} from '../support/trips.ts';

/** The trip starts in 9 days, when the policy's fee is 50%. */
async function setUpAdvisory({ isClosure }) {
  const fixture = await setUpTrip({ startDate: '2027-03-10' });
  const advisory = await createTestAdvisory(fixture.staff, {
    startDate: '2027-03-01',
    isClosure,
  });
  return { ...fixture, advisory };
}

test.for([
  [true, 0],
  [false, 50],
])(
  'with isClosure %s the quoted feePct is %i',
  async ([isClosure, expectedFeePercent]) => {
    const { traveller, booking } = await setUpAdvisory({ isClosure });

    const { feePct } = await fetchCancellationQuote(traveller, booking);

    expect(feePct).toBe(expectedFeePercent);
  },
);

test('a traveller cancels under a closure with a full refund', async () => {
  const { traveller, booking } = await setUpAdvisory({ isClosure: true });

  const refund = await requestCancellation(traveller, booking);

  expect(refund.amountPaise).toBe(5_200_00);
});

test('a refund quoted before the closure was lifted is rejected', async () => {
  const { staff, traveller, booking, advisory } = await setUpAdvisory({
    isClosure: true,
  });
  await liftTestAdvisory(staff, advisory);

  const { body } = await traveller.post(`/bookings/${booking.id}/cancel`, {
    expectedRefundPaise: 5_200_00,
  });

  expect(body.code).toBe('refund_changed');
});

test('concurrent cancellations by the traveller and staff refund once', async () => {
  const { server, staff, traveller, booking } = await setUpAdvisory({
    isClosure: true,
  });

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => traveller.post(`/bookings/${booking.id}/cancel`),
    () => staff.post(`/bookings/${booking.id}/cancel`),
  ]);

  const { body } = await traveller.get(`/bookings/${booking.id}`);
  expect(body.refunds).toMatchObject([{ amountPaise: 5_200_00 }]);
});
