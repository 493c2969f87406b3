import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import {
  fetchBooking,
  fetchSeatsBooked,
  HOLD_SECONDS,
  settleTestPayment,
} from '../support/builders.ts';
import { fetchPageLink } from '../support/bookingPages.ts';
import { markEnquiryLost } from '../support/enquiries.ts';
import {
  fetchQuotedBooking,
  fetchStaffBookings,
  setUpQuotation,
} from '../support/quotations.ts';
import { raceOnRow } from '../support/races.ts';
import { cancelAsOperator } from '../support/staffBuilders.ts';
import { fetchPageHtml } from '../support/sitePages.ts';

test('a quotation can be accepted again after its hold expires', async () => {
  const fixture = await setUpQuotation({}, { seatsTotal: 2 });
  await fixture.page.accept().expect(303);
  await fixture.server.advanceClock(HOLD_SECONDS);

  await fixture.page.pay({ optionIndex: 0 });

  expect((await fetchQuotedBooking(fixture)).totalPaise).toBe(27_000_00);
});

test('releasing the hold lets the customer choose another option', async () => {
  const fixture = await setUpQuotation({}, { seatsTotal: 2 });
  const { server, page } = fixture;
  await page.accept().expect(303);

  await server.guest.post(`${page.path}/release`).expect(303);
  await page.pay({ optionIndex: 2 });

  expect((await fetchQuotedBooking(fixture)).totalPaise).toBe(40_000_00);
});

test("a released hold's page says that the hold has ended", async () => {
  const fixture = await setUpQuotation();
  const { server, staff, page } = fixture;
  await page.accept().expect(303);
  const { path } = await fetchPageLink(
    staff,
    await fetchQuotedBooking(fixture),
  );

  await server.guest.post(`${page.path}/release`).expect(303);

  expect(await fetchPageHtml(server, path)).toContain(
    'Your seats are no longer held',
  );
});

test('a departure that moves during an acceptance is not held', async () => {
  const { server, staff, departure, page } = await setUpQuotation();

  await raceOnRow(server, { table: 'departures', id: departure.id }, [
    () =>
      staff
        .patch(`/staff/departures/${departure.id}`, { startDate: '2027-08-20' })
        .expect(200),
    () => page.accept(),
  ]);

  expect(await fetchStaffBookings(staff)).toEqual([]);
});

test("erasing a lost enquiry erases its cancelled hold's phone", async () => {
  const fixture = await setUpQuotation();
  const { server, staff, enquiry, page } = fixture;
  await page.accept().expect(303);
  const hold = await fetchQuotedBooking(fixture);
  await cancelAsOperator(staff, hold);
  await markEnquiryLost(staff, enquiry);

  await server.advanceClock(366 * secondsInDay);
  await server.advanceClock(secondsInDay);

  expect(await fetchBooking(await server.signInStaff(), hold)).toMatchObject({
    leadPhone: '',
  });
});

test('a paid booking is not released', async () => {
  const { server, page, fetchQuotation } = await setUpQuotation();
  await page.pay();

  await server.guest.post(`${page.path}/release`).expect(303);

  expect((await fetchQuotation()).status).toBe('booked');
});

test('a late payment for a superseded hold makes no second booking', async () => {
  const { server, departure, page } = await setUpQuotation();
  const latePayment = await page.startPayment();
  await server.advanceClock(HOLD_SECONDS);
  await page.pay({ optionIndex: 0 });

  await settleTestPayment(server.guest, latePayment);

  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test.each(['revise', 'withdraw'])(
  'staff cannot %s an accepted quotation',
  async (action) => {
    const fixture = await setUpQuotation();
    await fixture.page.accept().expect(303);

    const { body } = await fixture[action]().expect(409);

    expect(body.code).toBe('quotation_accepted');
  },
);
