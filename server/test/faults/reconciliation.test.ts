import { expect, test } from 'vitest';
import { setUpHold } from '../support/builders.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';

test('reconciliation reports a seat count that disagrees with the bookings', async () => {
  const { server } = await setUpHold();
  await server.context.pool.query('UPDATE departures SET seats_booked = 3');

  const errors = await findReconciliationErrors(server.context.pool);

  expect(errors).toEqual([
    expect.stringContaining('"seats_booked":3,"travellers":2'),
  ]);
});
