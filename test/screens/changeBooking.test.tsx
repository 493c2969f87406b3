import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBooking, buildStaffUser } from '../support/builders';
import {
  buildChangeOptions,
  buildChangePreview,
} from '../support/changeBuilders';
import { dropRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const OPTIONS_ROUTE = 'GET /bookings/booking-1/change-options';
const PREVIEW_ROUTE = 'GET /staff/bookings/booking-1/change-preview';
const CHANGE_ROUTE = 'POST /staff/bookings/booking-1/changes';

function renderChange(routes = {}, user = buildStaffUser()) {
  return renderApp({
    user,
    route: { name: 'ChangeBooking', params: { bookingId: 'booking-1' } },
    routes: {
      [BOOKING_ROUTE]: buildBooking(),
      [PREVIEW_ROUTE]: buildChangePreview(),
      [CHANGE_ROUTE]: buildBooking(),
      ...routes,
    },
  });
}

async function addCharge() {
  await pressControl('Charge');
  await enterText('What it is for', 'Extra night');
  await enterText('Amount, with GST', '4500');
  await pressControl('Add the charge');
}

async function removeMeera() {
  await pressControl(/^Travellers/);
  await pressControl(/^Meera Sharma/);
  await pressControl('Remove from the trip');
  await pressControl('Done');
}

async function saveChange() {
  await enterText('Reason, which Aarav will see', 'By phone');
  await pressControl('Save and tell Aarav');
}

async function invalidateBookings(socket) {
  await socket.openConnection();
  await socket.emitEvent({ type: 'cache:invalidate', tags: ['Bookings'] });
  await advanceTime(2_000);
}

test('sends a charge with the amounts of its preview, and no party', async () => {
  const { api } = await renderChange({
    [PREVIEW_ROUTE]: buildChangePreview({ totalPaise: 30_498_00 }),
  });
  await addCharge();

  await saveChange();

  expect(api.listRequests(CHANGE_ROUTE)[0].body).toEqual({
    reason: 'By phone',
    adjustments: [{ description: 'Extra night', amountPaise: 4_500_00 }],
    expectedTotalPaise: 30_498_00,
    expectedPaidPaise: 5_200_00,
  });
});

test('sends the travellers who stay, and the waiver of the fee', async () => {
  const { api } = await renderChange({
    [PREVIEW_ROUTE]: buildChangePreview({ feePercent: 20, feePaise: 2_600_00 }),
  });
  await removeMeera();
  const waiver = await screen.findByRole('switch', {
    name: 'Waive the cancellation fee',
  });
  await act(async () => fireEvent(waiver, 'valueChange', true));

  await saveChange();

  expect(api.listRequests(CHANGE_ROUTE)[0].body).toMatchObject({
    travellerIds: ['traveller-1'],
    waiveFee: true,
    expectedVersion: 'version-1',
  });
});

test('ends a running trip today', async () => {
  const { api } = await renderChange({
    [OPTIONS_ROUTE]: buildChangeOptions({
      startDate: '2027-02-28',
      endDate: '2027-03-03',
    }),
  });
  await pressControl(/^Days/);
  await pressControl('End today', 'radio');
  await pressControl('Done');

  await saveChange();

  expect(api.listRequests(CHANGE_ROUTE)[0].body.endDate).toBe('2027-03-01');
});

test('sends only the day that was rewritten', async () => {
  const { api } = await renderChange();
  await pressControl(/^Days/);
  await pressControl(/^Day 2/);
  await enterText('Plan', 'Doodhpathri by car.');
  await pressControl('Update');
  await pressControl('Done');

  await saveChange();

  expect(api.listRequests(CHANGE_ROUTE)[0].body.days).toMatchObject([
    { day: 2, text: 'Doodhpathri by car.' },
  ]);
});

test('offers a member no credit', async () => {
  await renderChange(
    { 'GET /staff/members': { items: [], nextCursor: null } },
    buildStaffUser({ isManager: false }),
  );

  expect(
    await screen.findByText(/Only a manager can give a credit/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Credit' })).toBeNull();
});

test('blocks an edit of a party that a colleague has changed', async () => {
  const { api, socket } = await renderChange();
  await removeMeera();
  api.setRoutes({
    [OPTIONS_ROUTE]: buildChangeOptions({ version: 'version-2' }),
  });

  await invalidateBookings(socket);

  expect(
    screen.getByText('Someone else has changed this booking'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Save and tell Aarav' }),
  ).toBeDisabled();
});

test('repeats an unanswered request unchanged, although the preview has moved', async () => {
  const { api, socket } = await renderChange({ [CHANGE_ROUTE]: dropRequest });
  await addCharge();
  await saveChange();
  api.setRoutes({
    [PREVIEW_ROUTE]: buildChangePreview({ totalPaise: 34_998_00 }),
  });
  await invalidateBookings(socket);

  await pressControl('Try again');

  const [first, second] = api.listRequests(CHANGE_ROUTE);
  expect([second.body, second.headers['idempotency-key']]).toEqual([
    first.body,
    first.headers['idempotency-key'],
  ]);
});

test('gives staff a message for a customer without an account', async () => {
  const { services } = await renderChange({
    [BOOKING_ROUTE]: buildBooking({ userId: null }),
    [PREVIEW_ROUTE]: buildChangePreview({
      totalPaise: 30_498_00,
      duePaise: 25_298_00,
    }),
  });
  await addCharge();
  await saveChange();

  await pressControl('Share another way');

  expect(services.shareText).toHaveBeenCalledWith(
    'Hello Aarav Sharma, your booking for Dal Lake Romance (PM-7K4Q2X) has changed.\nBy phone\nThe total is now ₹30,498, with ₹25,298 left to pay.',
  );
});
