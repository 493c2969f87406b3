import { expect, test } from 'vitest';
import { fetchPageLink, requestClaim } from '../support/bookingPages.ts';
import { fetchEnquiry } from '../support/enquiries.ts';
import { fetchQuotedBooking, setUpQuotation } from '../support/quotations.ts';
import { readBody } from '../support/serverClient.ts';

test('staff hold an option at its quoted price', async () => {
  const fixture = await setUpQuotation();

  await fixture.acceptAsStaff({ optionIndex: 2 }).expect(200);

  expect(await fetchQuotedBooking(fixture)).toMatchObject({
    status: 'pending_payment',
    source: 'quotation',
    totalPaise: 40_000_00,
  });
});

test('a recorded advance wins the enquiry', async () => {
  const { staff, enquiry, acceptAsStaff } = await setUpQuotation();
  const { bookingId } = await readBody(acceptAsStaff());

  await staff
    .post(`/staff/bookings/${bookingId}/payments`, {
      method: 'cash',
      amountPaise: 6_100_00,
    })
    .expect(201);

  expect(await fetchEnquiry(staff, enquiry)).toMatchObject({ status: 'won' });
});

test('the customer can add the booking to the app', async () => {
  const { server, staff, acceptAsStaff } = await setUpQuotation();
  const { bookingId } = await readBody(acceptAsStaff());
  const link = await fetchPageLink(staff, { id: bookingId });

  const booking = await readBody(requestClaim(await server.signIn(), link));

  expect(booking.id).toBe(bookingId);
});

test('a repeated acceptance returns the same booking', async () => {
  const { acceptAsStaff } = await setUpQuotation();
  const first = await readBody(acceptAsStaff());

  const second = await readBody(acceptAsStaff());

  expect(second.bookingId).toBe(first.bookingId);
});

test('another option is rejected while the customer holds one', async () => {
  const { page, acceptAsStaff } = await setUpQuotation();
  await page.accept({ optionIndex: 0 });

  const { body } = await acceptAsStaff({ optionIndex: 1 }).expect(409);

  expect(body.code).toBe('quotation_changed');
});

test('an earlier revision is rejected', async () => {
  const { revise, acceptAsStaff } = await setUpQuotation();
  await revise({ travellers: 4 });

  const { body } = await acceptAsStaff({ expectedRevision: 1 }).expect(409);

  expect(body.code).toBe('quotation_changed');
});

test('a withdrawn quotation is rejected', async () => {
  const { withdraw, acceptAsStaff } = await setUpQuotation();
  await withdraw();

  const { body } = await acceptAsStaff().expect(409);

  expect(body.code).toBe('quotation_changed');
});
