import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import {
  buildQuotableEnquiry,
  buildQuotation,
  buildQuotationSummary,
} from '../support/quotationBuilders';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({})),
}));

const ACCEPT_ROUTE = 'POST /staff/quotations/quotation-1/accept';
const WITHDRAW_ROUTE = 'POST /staff/quotations/quotation-1/withdraw';

function renderEnquiry(quotation) {
  const { id, status, validUntil, lowestTotalPaise, optionCount } = quotation;
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'StaffEnquiry', params: { enquiryId: 'enquiry-1' } },
    routes: {
      'GET /staff/enquiries/enquiry-1': buildQuotableEnquiry({
        status: 'quoted',
        latestQuotation: {
          id,
          status,
          validUntil,
          lowestTotalPaise,
          optionCount,
        },
      }),
      'GET /staff/quotations': buildPage([quotation]),
      [ACCEPT_ROUTE]: buildQuotation({
        status: 'held',
        bookingId: 'booking-1',
        bookedOptionIndex: 1,
      }),
      'GET /bookings/booking-1': buildBooking({ status: 'pending_payment' }),
      [WITHDRAW_ROUTE]: buildQuotation({ status: 'withdrawn' }),
    },
  });
}

test("a quotation under Trips opens the customer's page", async () => {
  await renderApp({
    tab: { name: 'Trips' },
    routes: { 'GET /me/quotations': buildPage([buildQuotationSummary()]) },
  });

  await pressControl(/3 options from ₹27,000/);

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://pamposh.test/quote/token',
  );
});

test('a push for a quotation that has closed leads to the trips', async () => {
  await renderApp({ route: { name: 'Quotations' } });

  await pressControl('See my trips');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('staff hold an option, and continue to its payment', async () => {
  const { api } = await renderEnquiry(buildQuotation());
  await pressControl('Book it for them');
  await pressControl(/^Premium/, 'radio');

  await pressControl('Hold the seats');

  expect(api.listRequests(ACCEPT_ROUTE)[0].body).toEqual({
    optionIndex: 1,
    expectedRevision: 1,
  });
  expect(
    await screen.findByRole('button', { name: 'Record payment' }),
  ).toBeOnTheScreen();
});

test('withdrawing asks first', async () => {
  const { api } = await renderEnquiry(buildQuotation());
  await pressControl('Withdraw');
  expect(api.listRequests(WITHDRAW_ROUTE)).toHaveLength(0);

  await pressControl('Yes, withdraw');

  expect(api.listRequests(WITHDRAW_ROUTE)).toHaveLength(1);
});

test('an expired quotation is revised before it is sent again', async () => {
  await renderEnquiry(buildQuotation({ status: 'expired' }));

  await screen.findByRole('button', { name: 'Revise and reopen' });

  expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
});

test('a booked quotation offers its booking in place of a revision', async () => {
  await renderEnquiry(
    buildQuotation({
      status: 'booked',
      bookingId: 'booking-1',
      bookedOptionIndex: 1,
    }),
  );

  await screen.findByRole('button', { name: 'Open the booking' });

  expect(screen.queryByRole('button', { name: /Revise/ })).toBeNull();
});
