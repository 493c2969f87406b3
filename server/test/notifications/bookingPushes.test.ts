import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  moveTestBooking,
  payTestBooking,
  setUpPaidBooking,
} from '../support/builders.ts';
import { registerPushToken } from '../support/push.ts';

/** Registers both devices after the earlier notifications have been dropped. */
async function recordPushMessages({ server, traveller }) {
  await server.runBackgroundWork();
  await registerPushToken(traveller, 'traveller-device');
  await registerPushToken(await server.signInStaff(), 'staff-device');
  return server.context.pushSender.sentMessages;
}

test('a status change notifies the traveller with a link to the booking', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const messages = await recordPushMessages({ server, traveller });

  await moveTestBooking(server, booking, ['confirmed']);
  await server.runBackgroundWork();

  expect(messages).toEqual([
    {
      token: 'traveller-device',
      title: 'Your trip is confirmed',
      body: `Dal Lake Romance · ${booking.code}`,
      url: `pamposh://bookings/${booking.id}`,
    },
  ]);
});

test('a completed refund notifies the traveller of its amount', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const { refunds } = await readBody(
    traveller.post(`/bookings/${booking.id}/cancel`),
  );
  const messages = await recordPushMessages({ server, traveller });
  const staff = await server.signInStaff();

  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await server.runBackgroundWork();

  expect(messages).toContainEqual({
    token: 'traveller-device',
    title: 'Refund sent',
    body: 'We have returned ₹5,200 for Dal Lake Romance.',
    url: `pamposh://bookings/${booking.id}`,
  });
});

describe('a balance that is due on 13 July', () => {
  test.each([
    ['2027-07-10T09:00:00+05:30', 'Balance due in 3 days'],
    ['2027-07-12T09:00:00+05:30', 'Balance due tomorrow'],
  ])('at %s sends the traveller "%s"', async (instant, expectedTitle) => {
    const { server, traveller, booking } = await setUpPaidBooking();
    const messages = await recordPushMessages({ server, traveller });

    await server.advanceClockTo(instant);

    expect(messages).toEqual([
      {
        token: 'traveller-device',
        title: expectedTitle,
        body: '₹20,798 is left to pay for Dal Lake Romance.',
        url: `pamposh://bookings/${booking.id}`,
      },
    ]);
  });

  test.each([
    '2027-07-09T09:00:00+05:30',
    '2027-07-10T08:59:59+05:30',
    '2027-07-11T09:00:00+05:30',
  ])('at %s sends nothing', async (instant) => {
    const { server, traveller } = await setUpPaidBooking();
    const messages = await recordPushMessages({ server, traveller });

    await server.advanceClockTo(instant);

    expect(messages).toEqual([]);
  });

  test('sends one reminder when two sweeps run at once', async () => {
    const { server, traveller } = await setUpPaidBooking();
    const messages = await recordPushMessages({ server, traveller });
    await server.advanceClockTo('2027-07-10T08:59:59+05:30');

    await Promise.all([server.advanceClock(1), server.advanceClock(1)]);

    expect(messages).toMatchObject([{ title: 'Balance due in 3 days' }]);
  });

  test('notifies staff on the due date', async () => {
    const { server, traveller, booking } = await setUpPaidBooking();
    const messages = await recordPushMessages({ server, traveller });

    await server.advanceClockTo('2027-07-13T09:00:00+05:30');

    expect(messages).toMatchObject([
      {
        token: 'staff-device',
        title: 'Balance due today',
        url: `pamposh://staff/bookings/${booking.id}`,
      },
    ]);
  });

  test('sends no reminder once it is paid', async () => {
    const { server, traveller, booking } = await setUpPaidBooking();
    await payTestBooking(traveller, booking);
    const messages = await recordPushMessages({ server, traveller });

    await server.advanceClockTo('2027-07-10T09:00:00+05:30');

    expect(messages).toEqual([]);
  });

  test('sends no reminder once the booking is cancelled', async () => {
    const { server, traveller, booking } = await setUpPaidBooking();
    await readBody(traveller.post(`/bookings/${booking.id}/cancel`));
    const messages = await recordPushMessages({ server, traveller });

    await server.advanceClockTo('2027-07-10T09:00:00+05:30');

    expect(messages).toEqual([]);
  });
});
