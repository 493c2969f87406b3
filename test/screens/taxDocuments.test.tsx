import { screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildOperator,
  buildStaffUser,
  buildUser,
} from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const LIST_ROUTE = 'GET /bookings/booking-1/tax-documents';
const BILLING_ROUTE = 'PUT /bookings/booking-1/billing';
const INVOICE_ROUTE = 'POST /staff/bookings/booking-1/invoice';
const REGISTERED_OPERATOR = buildOperator({
  gstin: '01ABCDE1234F1ZE',
  address: 'Boulevard Road',
});
const COMPANY = {
  name: 'Deodar Labs',
  stateCode: '27',
  address: 'Baner Road, Pune',
  gstin: '27AAPFU0939F1ZV',
};

function buildDocument(overrides = {}) {
  return {
    id: 'document-1',
    kind: 'receipt_voucher',
    number: 'RV/26-27/0001',
    issuedOn: '2027-03-01',
    cancelledOn: null,
    isReplaced: false,
    taxablePaise: 4_952_38,
    cgstPaise: 123_81,
    sgstPaise: 123_81,
    igstPaise: 0,
    totalPaise: 5_200_00,
    ...overrides,
  };
}

function buildOverview(overrides = {}) {
  return {
    items: [buildDocument()],
    billing: null,
    invoiceId: null,
    ...overrides,
  };
}

const INVOICED_OVERVIEW = buildOverview({
  items: [buildDocument({ kind: 'invoice', number: 'INV/26-27/0001' })],
  invoiceId: 'document-1',
});

function renderBooking(name: string, user, routes = {}) {
  return renderApp({
    user,
    route: { name, params: { bookingId: 'booking-1' } },
    routes: {
      'GET /operator': REGISTERED_OPERATOR,
      'GET /bookings/booking-1': buildBooking(),
      [LIST_ROUTE]: buildOverview(),
      [BILLING_ROUTE]: buildOverview(),
      [INVOICE_ROUTE]: INVOICED_OVERVIEW,
      ...routes,
    },
  });
}

const renderTracker = (routes = {}) =>
  renderBooking('Tracker', buildUser(), routes);
const renderStaffBooking = (routes = {}) =>
  renderBooking('StaffBooking', buildStaffUser(), routes);

async function enterCompany(gstin = '27aapfu0939f1zv') {
  await pressControl(/Add GST details/);
  await pressControl('For a company', 'radio');
  await enterText('Company name', 'Deodar Labs');
  await enterText('GSTIN', gstin);
  await enterText('Address', 'Baner Road, Pune');
}

describe('the tracker', () => {
  test('shows and requests nothing for an operator without a GSTIN', async () => {
    const { api } = await renderTracker({ 'GET /operator': buildOperator() });

    expect(screen.queryByText('GST documents')).toBeNull();
    expect(api.listRequests(LIST_ROUTE)).toEqual([]);
  });

  test("shares a document's PDF", async () => {
    const { services } = await renderTracker();

    await pressControl(/Receipt voucher/);

    expect(services.shareFile.mock.lastCall[0]).toMatchObject({
      url: 'https://pamposh.test/tax-documents/document-1',
      fileName: 'RV-26-27-0001.pdf',
    });
  });

  test("saves a company, with its GSTIN's state", async () => {
    const { api } = await renderTracker();
    await enterCompany();

    await pressControl('Save details');

    expect(api.listRequests(BILLING_ROUTE)[0].body).toEqual({
      ...COMPANY,
      expected: { billing: null },
      expectedInvoiceId: null,
    });
  });

  test('rejects a mistyped GSTIN at its field', async () => {
    await renderTracker();
    await enterCompany('27AAPFU0939F1ZW');

    await pressControl('Save details');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "That GSTIN isn't valid. Check its 15 characters.",
    );
  });

  test('saves only a state, under the name of the lead traveller', async () => {
    const { api } = await renderTracker();
    await pressControl(/Add GST details/);
    await pressControl('State: Choose a state');
    await enterText('Search states', 'del');
    await pressControl(/Delhi/, 'radio');

    await pressControl('Save details');

    expect(api.listRequests(BILLING_ROUTE)[0].body).toMatchObject({
      name: 'Aarav Sharma',
      stateCode: '07',
      address: null,
      gstin: null,
    });
  });

  test('keeps the typed details when the request is lost', async () => {
    await renderTracker({ [BILLING_ROUTE]: dropRequest });
    await enterCompany();

    await pressControl('Save details');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
      'Deodar Labs',
    );
  });

  test('asks for the address from ₹50,000', async () => {
    await renderTracker({
      'GET /bookings/booking-1': buildBooking({ totalPaise: 50_000_00 }),
    });

    expect(
      await screen.findByText('Add the address for the invoice'),
    ).toBeOnTheScreen();
  });

  test('offers no edit after the invoice', async () => {
    await renderTracker({ [LIST_ROUTE]: INVOICED_OVERVIEW });

    expect(
      await screen.findByText(/Chat with us to correct it/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Add GST details')).toBeNull();
  });
});

describe('the staff booking', () => {
  test('issues the invoice for the total on the screen', async () => {
    const { api } = await renderStaffBooking();
    await pressControl(/Issue the invoice now/);

    await pressControl('Issue the invoice');

    expect(api.listRequests(INVOICE_ROUTE)[0].body).toEqual({
      expectedTotalPaise: 25_998_00,
    });
  });

  test('shows why an invoice was rejected', async () => {
    await renderStaffBooking({
      [INVOICE_ROUTE]: rejectRequest(409, {
        code: 'price_changed',
        message: 'The total is now ₹30,000.',
      }),
    });
    await pressControl(/Issue the invoice now/);

    await pressControl('Issue the invoice');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The total is now ₹30,000.',
    );
  });

  test('replaces the invoice that it names', async () => {
    const { api } = await renderStaffBooking({
      [LIST_ROUTE]: INVOICED_OVERVIEW,
    });
    await enterCompany();

    await pressControl('Replace the invoice');

    expect(api.listRequests(BILLING_ROUTE)[0].body.expectedInvoiceId).toBe(
      'document-1',
    );
  });
});

test('a manager changes the GST rate', async () => {
  const { api } = await renderApp({
    user: buildStaffUser(),
    route: { name: 'OperatorDetails' },
    routes: {
      'GET /operator': REGISTERED_OPERATOR,
      'PATCH /staff/operator': REGISTERED_OPERATOR,
    },
  });
  await pressControl('18%', 'radio');

  await pressControl('Save');

  expect(api.listRequests('PATCH /staff/operator')[0].body).toEqual({
    gstRatePercent: 18,
    expected: { gstRatePercent: 5 },
  });
});
