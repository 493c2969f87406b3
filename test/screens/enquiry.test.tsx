import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage } from '../support/builders';
import { dropRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

function renderEnquiry({ params, routes, ...options } = {}) {
  return renderApp({
    route: { name: 'Enquiry', params },
    routes: {
      'POST /enquiries': () =>
        Response.json({ id: 'enquiry-1' }, { status: 201 }),
      ...routes,
    },
    ...options,
  });
}

async function sendEnquiry(phone = '98111 22334') {
  await enterText('Your name', 'Neha Sethi');
  await enterText('Mobile number', phone);
  await pressControl('Send enquiry');
}

test("sends a guest's enquiry with the date and party that opened the screen", async () => {
  const { api } = await renderEnquiry({
    user: null,
    params: { startDate: '2027-04-10', travellers: 16 },
  });

  await sendEnquiry();

  expect(api.listRequests('POST /enquiries')).toMatchObject([
    { body: { name: 'Neha Sethi', startDate: '2027-04-10', travellers: 16 } },
  ]);
});

test('fills in the phone number of the latest booking', async () => {
  await renderEnquiry({
    routes: { 'GET /bookings': buildPage([buildBooking()]) },
  });

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '+91 98765 43210',
  );
});

test('confirms the number that gets the reply', async () => {
  await renderEnquiry();

  await sendEnquiry();

  expect(screen.getByText(/WhatsApp you on .*98111\s22334/)).toBeOnTheScreen();
});

test('rejects an invalid phone number at its field', async () => {
  await renderEnquiry();

  await sendEnquiry('123');

  expect(
    screen.getByText('Enter a mobile number, such as 98765 43210.'),
  ).toBeOnTheScreen();
});

test('keeps the message after a dropped request', async () => {
  await renderEnquiry({ routes: { 'POST /enquiries': dropRequest } });
  await enterText('What would you like?', 'Two nights in Gulmarg');

  await sendEnquiry();

  expect(screen.getByLabelText('What would you like?')).toHaveDisplayValue(
    'Two nights in Gulmarg',
  );
});

test('opens from a search without results, with its phrase', async () => {
  await renderApp({ tab: { name: 'Explore', params: { search: 'ladakh' } } });

  await pressControl('Ask us to plan a trip');

  expect(screen.getByLabelText('What would you like?')).toHaveDisplayValue(
    "I'm looking for: ladakh",
  );
});
