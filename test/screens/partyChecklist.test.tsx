import { screen } from '@testing-library/react-native';
import { buildBooking, buildPage, buildStaffUser } from '../support/builders';
import { stallRequest } from '../support/fakeApi';
import { pressControl, renderApp, setOnline } from '../support/renderApp';
import { buildChecklist } from '../support/tripBuilders';

const UPDATE_ROUTE = 'PATCH /bookings/booking-1/checklist';
const params = { bookingId: 'booking-1' };
const NAMES = ['Aarav Sharma', 'Meera Sharma', 'Kabir Bhat'];

/** Only the first traveller has the permit. */
function buildPartyChecklist(names = NAMES) {
  return buildChecklist({
    travellers: names.map((name, index) => ({
      id: `traveller-${index + 1}`,
      name,
    })),
    items: [
      {
        text: 'Permit',
        isCompleted: false,
        completedTravellerIds: ['traveller-1'],
      },
    ],
    completedCount: 0,
  });
}

function renderChecklist(names = NAMES) {
  return renderApp({
    route: { name: 'Checklist', params },
    routes: {
      'GET /checklists': buildPage([buildPartyChecklist(names)]),
      [UPDATE_ROUTE]: stallRequest,
    },
  });
}

function listUpdates(api) {
  return api.listRequests(UPDATE_ROUTE).map(({ body }) => body);
}

test('an item that some travellers have is partly checked', async () => {
  await renderChecklist();

  expect(
    screen.getByRole('checkbox', { name: /1 of 3 travellers/ }),
  ).toBePartiallyChecked();
});

test('a name ticks the item for that traveller', async () => {
  const { api } = await renderChecklist();

  await pressControl('Permit, for Meera Sharma', 'checkbox');

  expect(listUpdates(api)).toEqual([
    { text: 'Permit', isCompleted: true, travellerId: 'traveller-2' },
  ]);
});

test('the box ticks the item for everyone', async () => {
  const { api } = await renderChecklist();

  await pressControl(/1 of 3 travellers/, 'checkbox');

  expect(listUpdates(api)).toEqual([{ text: 'Permit', isCompleted: true }]);
});

test('a second name can be ticked before the server responds', async () => {
  await renderChecklist();

  await pressControl('Permit, for Meera Sharma', 'checkbox');
  await pressControl('Permit, for Kabir Bhat', 'checkbox');

  expect(screen.getByText('Everyone has it')).toBeOnTheScreen();
});

test('a second tap on a name sends nothing while the first is in flight', async () => {
  const { api } = await renderChecklist();

  await pressControl('Permit, for Meera Sharma', 'checkbox');
  await pressControl('Permit, for Meera Sharma', 'checkbox');

  expect(listUpdates(api)).toHaveLength(1);
});

test("a traveller's tick stays visible offline", async () => {
  await renderChecklist();

  await setOnline(false);

  expect(
    screen.getByRole('checkbox', {
      name: 'Permit, for Aarav Sharma',
      disabled: true,
    }),
  ).toBeChecked();
});

test('two travellers with one first name show their full names', async () => {
  await renderChecklist(['Aarav Sharma', 'Aarav Bhat']);

  expect(screen.getByText('Aarav Bhat')).toBeOnTheScreen();
});

test("a group's names are collapsed", async () => {
  await renderChecklist(
    Array.from({ length: 9 }, (_name, index) => `Traveller ${index + 1}`),
  );

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('staff tick an item from the booking', async () => {
  const { api } = await renderApp({
    route: { name: 'StaffBooking', params },
    user: buildStaffUser(),
    routes: {
      'GET /bookings/booking-1': buildBooking(),
      'GET /bookings/booking-1/checklist': buildPartyChecklist(),
      [UPDATE_ROUTE]: stallRequest,
    },
  });
  await pressControl(/^0 of 1 done/);

  await pressControl('Permit, for Kabir Bhat', 'checkbox');

  expect(listUpdates(api)).toEqual([
    { text: 'Permit', isCompleted: true, travellerId: 'traveller-3' },
  ]);
});
