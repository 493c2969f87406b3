import { expect, test } from 'vitest';
import { setUpQuotation } from '../support/quotations.ts';
import { readBody } from '../support/serverClient.ts';

const OWN_LISTS = {
  inclusions: ['Candlelight dinner'],
  exclusions: ['Pony rides'],
};

test("a quotation without edited lists has the package's", async () => {
  const { quotation, travelPackage } = await setUpQuotation();

  expect(quotation).toMatchObject({
    inclusions: travelPackage.inclusions,
    hasOwnInclusions: false,
  });
});

test("the customer's page shows the edited lists", async () => {
  const { page } = await setUpQuotation(OWN_LISTS);

  expect(page.html).toMatch(/Candlelight dinner[^]*Pony rides/);
});

test('the booking is sold with the edited lists', async () => {
  const { server, page } = await setUpQuotation(OWN_LISTS);

  await page.pay();

  const { rows } = await server.context.pool.query(
    'SELECT inclusions, exclusions FROM booking_terms',
  );
  expect(rows).toEqual([OWN_LISTS]);
});

test('a repeated edit of the lists makes one revision', async () => {
  const { revise } = await setUpQuotation();
  await readBody(revise({ ...OWN_LISTS, expectedRevision: 1 }));

  const { body } = await revise({ ...OWN_LISTS, expectedRevision: 1 });

  expect(body).toMatchObject({ revision: 2, hasOwnInclusions: true });
});
