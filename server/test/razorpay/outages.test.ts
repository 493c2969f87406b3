import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { fetchBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { setUpRazorpayCheckout } from '../support/razorpayServer.ts';
import { readBody } from '../support/serverClient.ts';

const ALERT_DELAY_SECONDS = 5 * 60;

/** The advance is captured, and Razorpay has answered 401 for five minutes. */
async function setUpOutage() {
  const fixture = await setUpRazorpayCheckout();
  const { razorpay, server, payment } = fixture;
  const staff = await server.signInStaff();
  const listStaffPushes = await recordPushes(server, staff);
  razorpay.addPayment(payment.providerRef);
  razorpay.injectFault('*', 401, Infinity);
  await server.advanceClock(60);
  await server.advanceClock(ALERT_DELAY_SECONDS);
  return { ...fixture, staff, listStaffPushes };
}

async function fetchFailingServices(staff) {
  return (await readBody(staff.get('/staff/today'))).failingServices;
}

test('a capture is found after the gateway has answered 401 for 4 days', async () => {
  const { razorpay, server, traveller, booking } = await setUpOutage();
  await server.advanceClock(4 * secondsInDay);
  razorpay.clearFaults();

  await server.advanceClock(60);

  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { reason: 'late_payment', amountPaise: 5_200_00 },
  ]);
});

test('Today shows payments that keep failing', async () => {
  const { staff } = await setUpOutage();

  expect(await fetchFailingServices(staff)).toEqual([
    {
      service: 'payments',
      since: '2027-03-01T04:31:00.000Z',
      reason: expect.stringContaining('status 401'),
    },
  ]);
});

test('staff get one push while payments keep failing', async () => {
  const { server, listStaffPushes } = await setUpOutage();

  await server.advanceClock(ALERT_DELAY_SECONDS);

  expect(await listStaffPushes()).toMatchObject([
    { title: 'Payments are failing' },
  ]);
});

test('the alert ends when the gateway answers again', async () => {
  const { razorpay, server, staff } = await setUpOutage();
  razorpay.clearFaults();

  await server.advanceClock(60);

  expect(await fetchFailingServices(staff)).toEqual([]);
});

test('one failed check raises no alert', async () => {
  const { razorpay, server } = await setUpRazorpayCheckout();
  razorpay.injectFault('*', 500);

  await server.advanceClock(ALERT_DELAY_SECONDS);

  expect(await fetchFailingServices(await server.signInStaff())).toEqual([]);
});
