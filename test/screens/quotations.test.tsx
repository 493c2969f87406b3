import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { buildPage, buildStaffUser } from '../support/builders';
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
