import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildEnquiryInput } from '../support/enquiries.ts';
import { fetchItems } from '../support/serverClient.ts';
import { setUpStaffDeparture } from '../support/staffBuilders.ts';

function submitForm({ server, departure }, overrides = {}) {
  return server.guest
    .post(`/trips/${departure.packageId}`)
    .type('form')
    .send(
      buildEnquiryInput({
        startDate: '',
        travellers: '2',
        message: '',
        ...overrides,
      }),
    );
}

test('the form reaches the Inbox with its package, date and party', async () => {
  const fixture = await setUpStaffDeparture();

  await submitForm(fixture, {
    startDate: '2027-07-20',
    travellers: '4',
  }).expect(303);

  expect(await fetchItems(fixture.staff, '/staff/enquiries')).toMatchObject([
    {
      source: 'site',
      packageTitle: 'Dal Lake Romance',
      startDate: '2027-07-20',
      travellers: 4,
    },
  ]);
});

test('a second submission adds no enquiry', async () => {
  const fixture = await setUpStaffDeparture();
  await submitForm(fixture);

  await submitForm(fixture).expect(303);

  expect(await fetchItems(fixture.staff, '/staff/enquiries')).toHaveLength(1);
});

test.each([
  ['phone', '123'],
  ['startDate', '2027-02-01'],
  ['travellers', 'many'],
])('an invalid %s has its error beside the field', async (name, value) => {
  const { text } = await submitForm(await setUpStaffDeparture(), {
    [name]: value,
  }).expect(400);

  expect(text).toContain(`id="${name}-error"`);
});

test('a rejected form keeps its message, escaped', async () => {
  const { text } = await submitForm(await setUpStaffDeparture(), {
    phone: '123',
    message: '<b>Snow</b>',
  });

  expect(text).toContain('>&lt;b&gt;Snow&lt;/b&gt;</textarea>');
});

test('the sixth submission in a minute is refused on the form', async () => {
  const fixture = await setUpStaffDeparture();
  await Promise.all(range(5).map(() => submitForm(fixture)));

  const { text } = await submitForm(fixture).expect(429);

  expect(text).toContain('Too many attempts');
});
