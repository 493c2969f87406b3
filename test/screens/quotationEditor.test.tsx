import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import {
  buildQuotableEnquiry,
  buildQuotation,
  buildQuotationOptions,
  buildQuotationPreview,
  buildTieredPackage,
} from '../support/quotationBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const CREATE_ROUTE = 'POST /staff/enquiries/enquiry-1/quotations';
const REVISE_ROUTE = 'PUT /staff/quotations/quotation-1';

function renderEditor(routes = {}, params = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: {
      name: 'QuotationEditor',
      params: { enquiryId: 'enquiry-1', ...params },
    },
    routes: {
      'GET /staff/enquiries/enquiry-1': buildQuotableEnquiry(),
      'GET /staff/packages': buildPage([]),
      'GET /staff/packages/package-1/preview': buildTieredPackage(),
      'GET /staff/quotation-preview': buildQuotationPreview(),
      'GET /staff/quotations/quotation-1': buildQuotation(),
      [CREATE_ROUTE]: buildQuotation(),
      [REVISE_ROUTE]: buildQuotation({ revision: 2 }),
      ...routes,
    },
  });
}

function renderRevision(routes = {}) {
  return renderEditor(routes, { quotationId: 'quotation-1' });
}

async function sendQuotation(api, route = CREATE_ROUTE) {
  await screen.findByText('₹30,500');
  await pressControl('Send on WhatsApp');
  return api.listRequests(route).at(-1).body;
}

test("one tap quotes three tiers on the enquiry's departure", async () => {
  const { api } = await renderEditor();

  expect(await sendQuotation(api)).toMatchObject({
    departureId: 'departure-1',
    travellers: 2,
    options: [{ tierId: 'tier-1' }, { tierId: 'tier-2' }, { tierId: 'tier-3' }],
  });
});

test('a date without a departure is quoted as a private trip', async () => {
  const { api } = await renderEditor({
    'GET /staff/enquiries/enquiry-1': buildQuotableEnquiry({
      startDate: '2027-05-02',
    }),
  });

  expect(await sendQuotation(api)).toMatchObject({
    packageId: 'package-1',
    startDate: '2027-05-02',
  });
});

test("sending opens the customer's WhatsApp chat", async () => {
  const { api } = await renderEditor();

  await sendQuotation(api);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('https://wa.me/919811122334?text=Hello%20Neha'),
  );
});

test('the share sheet gets the prices and the link', async () => {
  const { services } = await renderEditor();
  await screen.findByText('₹30,500');

  await pressControl('Send another way');

  expect(services.shareText).toHaveBeenCalledWith(
    [
      'Hello Neha, here is your quotation for Winter in Kashmir, 10–13 Apr, for 2 travellers.',
      '• Deluxe: ₹27,000',
      '• Premium: ₹30,500',
      '• Luxury: ₹41,000',
      'See the full plan, and reserve by 8 Mar: https://pamposh.test/quote/token',
    ].join('\n'),
  );
});

test('a discount belongs to one option', async () => {
  const { api } = await renderEditor();
  await pressControl(/Luxury/);
  await pressControl('Add a discount or a charge');
  await enterText('Amount', '1000');
  await enterText('What it is for', 'Honeymoon offer');
  await pressControl('Add');
  await pressControl('Done');

  const { options } = await sendQuotation(api);

  expect(options.map(({ adjustments }) => adjustments)).toEqual([
    undefined,
    undefined,
    [{ description: 'Honeymoon offer', amountPaise: -1_000_00 }],
  ]);
});

test('only an edited day is sent', async () => {
  const { api } = await renderEditor();
  await pressControl(/Day by day/);
  await enterText('Day 3 description', 'A second day in Gulmarg.');
  await pressControl('Done');

  expect((await sendQuotation(api)).days).toEqual([
    { day: 3, title: '', text: 'A second day in Gulmarg.', imageId: null },
  ]);
});

test('"On arrival" makes the balance due on the start date', async () => {
  const { api } = await renderEditor();
  await pressControl('20% now, the rest 7 days before');
  await enterText('Advance', '3500');
  await pressControl('On arrival', 'radio');
  await pressControl('Use these terms');

  expect(await sendQuotation(api)).toMatchObject({
    advancePaise: 3_500_00,
    balanceDueDate: '2027-04-10',
  });
});

test("a copy takes the earlier quotation's days and not its note", async () => {
  const day = { day: 2, title: 'Gulmarg', text: 'Snow.', picture: null };
  const { api } = await renderEditor({
    'GET /staff/quotations': buildPage([
      buildQuotation({
        customerName: 'Sanjay Iyer',
        itinerary: [day],
        editedDays: [2],
        note: 'Dear Sanjay',
      }),
    ]),
  });
  await pressControl(/Copy an earlier quote/);
  await pressControl(/Sanjay Iyer/);

  expect(await sendQuotation(api)).toMatchObject({
    days: [{ day: 2, text: 'Snow.' }],
    note: '',
  });
});

test('an enquiry without a package asks for one', async () => {
  await renderEditor({
    'GET /staff/enquiries/enquiry-1': buildQuotableEnquiry({ packageId: null }),
  });

  expect(await screen.findByText('Start from')).toBeOnTheScreen();
});

test('a full date cannot be sent', async () => {
  await renderEditor({
    'GET /staff/quotation-preview': rejectRequest(409, {
      code: 'not_enough_seats',
      message: 'Only 1 seats left',
    }),
  });

  expect(await screen.findByText('Only 1 seats left')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Send on WhatsApp' }),
  ).toBeDisabled();
});

test('a retry after a lost response repeats its key', async () => {
  const { api } = await renderEditor({ [CREATE_ROUTE]: dropRequest });
  await sendQuotation(api);
  api.setRoutes({ [CREATE_ROUTE]: buildQuotation() });

  await sendQuotation(api);

  const keys = api
    .listRequests(CREATE_ROUTE)
    .map(({ headers }) => headers['idempotency-key']);
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('going back asks before it discards an edit', async () => {
  await renderEditor();
  await enterText('A note for Neha (optional)', 'Congratulations!');

  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});

test("a second send replaces a colleague's revision", async () => {
  const { api } = await renderRevision({
    [REVISE_ROUTE]: rejectRequest(409, {
      code: 'edit_conflict',
      message: 'Another change was saved.',
      currentValues: { revision: 2 },
    }),
  });
  expect((await sendQuotation(api, REVISE_ROUTE)).expectedRevision).toBe(1);

  expect((await sendQuotation(api, REVISE_ROUTE)).expectedRevision).toBe(2);
});

test('a revision warns that the rates have changed', async () => {
  const [deluxe, ...otherOptions] = buildQuotationOptions();

  await renderRevision({
    'GET /staff/quotation-preview': buildQuotationPreview({
      options: [{ ...deluxe, totalPaise: 29_000_00 }, ...otherOptions],
    }),
  });

  expect(await screen.findByText('The rates have changed')).toBeOnTheScreen();
});

test('an edited inclusion is sent, and a blank one is not', async () => {
  const { api } = await renderEditor({
    'GET /staff/packages/package-1/preview': {
      ...buildTieredPackage(),
      inclusions: ['Breakfast'],
    },
  });
  await pressControl(/What's included/);
  await enterText('Inclusion 1', 'All meals');
  await pressControl('Add inclusion');
  await pressControl('Done');

  expect((await sendQuotation(api)).inclusions).toEqual(['All meals']);
});

test("a revision keeps the quotation's own inclusions", async () => {
  const { api } = await renderRevision({
    'GET /staff/quotations/quotation-1': buildQuotation({
      inclusions: ['All meals'],
      hasOwnInclusions: true,
    }),
  });

  expect((await sendQuotation(api, REVISE_ROUTE)).inclusions).toEqual([
    'All meals',
  ]);
});
