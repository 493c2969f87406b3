import { expect, test } from 'vitest';
import { closeSonmarg, SONMARG_TRIP } from '../support/closures.ts';
import { openQuotationPage, setUpQuoting } from '../support/quotations.ts';
import { readBody } from '../support/serverClient.ts';

const FREE_DAY_2 = { day: 2, text: 'At leisure.', destinationIds: [] };

/** Books a quotation from 20 July, on a package that visits Sonmarg on day 2. */
async function bookQuotedDays(days: object[]) {
  const { server, staff, postQuotation } = await setUpQuoting(SONMARG_TRIP);
  const page = await openQuotationPage(
    server,
    await readBody(postQuotation({ days })),
  );
  await page.pay();
  return staff;
}

test('a closure follows a visit that the quotation moved to another day', async () => {
  const staff = await bookQuotedDays([
    FREE_DAY_2,
    { day: 3, text: 'The glacier.', destinationIds: ['sonmarg'] },
  ]);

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
