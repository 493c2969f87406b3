import { expect, test } from 'vitest';
import { fetchSeatsBooked, settleTestPayment } from '../support/builders.ts';
import { closeSonmarg, SONMARG_TRIP } from '../support/closures.ts';
import { openQuotationPage, setUpQuoting } from '../support/quotations.ts';
import { readBody } from '../support/serverClient.ts';

const FREE_DAY_2 = { day: 2, text: 'At leisure.', destinationIds: [] };
const SONMARG_ON_DAY_3 = [
  FREE_DAY_2,
  { day: 3, text: 'The glacier.', destinationIds: ['sonmarg'] },
];

/** Quotes a trip from 20 July, on a package that visits Sonmarg on day 2. */
async function setUpQuotedDays(days: object[]) {
  const fixture = await setUpQuoting(SONMARG_TRIP);
  const quotation = await readBody(fixture.postQuotation({ days }));
  return {
    ...fixture,
    page: await openQuotationPage(fixture.server, quotation),
  };
}

async function bookQuotedDays(days: object[]) {
  const { staff, page } = await setUpQuotedDays(days);
  await page.pay();
  return staff;
}

test('a closure follows a visit that the quotation moved to another day', async () => {
  const staff = await bookQuotedDays(SONMARG_ON_DAY_3);

  expect(await closeSonmarg(staff, '2027-07-22')).toMatchObject({
    pendingCount: 1,
  });
});

test('a closure does not affect a quotation that dropped the visit', async () => {
  const staff = await bookQuotedDays([FREE_DAY_2]);

  expect(await closeSonmarg(staff, '2027-07-15', '2027-07-30')).toMatchObject({
    pendingCount: 0,
  });
});

test('a quotation cannot move a visit to a closed day', async () => {
  const { staff, postQuotation } = await setUpQuoting(SONMARG_TRIP);
  await closeSonmarg(staff, '2027-07-22');

  const { body } = await postQuotation({ days: SONMARG_ON_DAY_3 }).expect(409);

  expect(body.code).toBe('sales_closed');
});

test('a quotation whose own day has since closed holds no seat', async () => {
  const { server, staff, departure, page } =
    await setUpQuotedDays(SONMARG_ON_DAY_3);
  await closeSonmarg(staff, '2027-07-22');

  await page.accept().expect(303).expect('Location', page.path);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test("a quotation that avoids its package's closed day can be booked", async () => {
  const { server, staff, departure, postQuotation } =
    await setUpQuoting(SONMARG_TRIP);
  await closeSonmarg(staff, '2027-07-21');
  const quotation = await readBody(postQuotation({ days: SONMARG_ON_DAY_3 }));

  await (await openQuotationPage(server, quotation)).pay();

  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('a late payment does not reinstate a hold whose own day has closed', async () => {
  const { server, staff, departure, page } =
    await setUpQuotedDays(SONMARG_ON_DAY_3);
  const latePayment = await page.startPayment();
  await closeSonmarg(staff, '2027-07-22');
  await server.runBackgroundWork();

  await settleTestPayment(server.guest, latePayment);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});
