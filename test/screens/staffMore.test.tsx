import { screen } from '@testing-library/react-native';
import { pickSchemaProperties } from '../support/apiContract';
import {
  buildOperator,
  buildPage,
  buildStaffUser,
  buildUser,
} from '../support/builders';
import { rejectRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const OPERATOR_ROUTE = 'PATCH /staff/operator';

function renderMore(screenName?: string, routes = {}) {
  return renderApp({
    user: buildStaffUser(),
    tab: { name: 'More' },
    route: screenName && { name: screenName },
    routes: { [OPERATOR_ROUTE]: buildOperator(), ...routes },
  });
}

function rejectField(path: string, message: string) {
  return rejectRequest(400, {
    code: 'invalid_input',
    message: 'Check the form.',
    fieldErrors: { [path]: message },
  });
}

test("switches to the traveller's view and back", async () => {
  await renderMore();
  await pressControl(/Switch to traveller view/);
  await pressControl('Profile', 'tab');

  await pressControl(/Switch to staff view/);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('counts the reported reviews', async () => {
  await renderMore(undefined, {
    'GET /staff/reviews': buildPage([], { reportedCount: 3 }),
  });

  expect(screen.getByText('3 waiting')).toBeOnTheScreen();
});

describe('operator details', () => {
  test('saves only the changed fields', async () => {
    const { api } = await renderMore('OperatorDetails');
    await enterText('Helpline', '0194 2501234');
    await enterText('Office address', 'Boulevard Road');
    await enterText('Tourism registration number', 'JKEA00001234');

    await pressControl('Save');

    expect(api.listRequests(OPERATOR_ROUTE)[0].body).toEqual({
      helplinePhone: '0194 2501234',
      address: 'Boulevard Road',
      tourismRegistrationNumber: 'JKEA00001234',
      expected: {
        helplinePhone: '+919876543200',
        address: null,
        tourismRegistrationNumber: null,
      },
    });
  });

  test('shows a rejected GSTIN at its field', async () => {
    await renderMore('OperatorDetails', {
      [OPERATOR_ROUTE]: rejectField('gstin', "That GSTIN isn't valid."),
    });
    await enterText('GSTIN', '01ABC');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "That GSTIN isn't valid.",
    );
  });
});

describe('refund policy', () => {
  test('saves an added period as numbers', async () => {
    const { api } = await renderMore('RefundPolicy');
    await pressControl('Add a period');
    await enterText('At least (days), period 2', '7');
    await enterText('Fee (%), period 2', '50%');

    await pressControl('Save');

    expect(api.listRequests(OPERATOR_ROUTE)[0].body.refundPolicy).toEqual([
      { minDaysBefore: 30, feePct: 0 },
      { minDaysBefore: 7, feePct: 50 },
      { minDaysBefore: 0, feePct: 100 },
    ]);
  });

  test('keeps the final period when the others are removed', async () => {
    const { api } = await renderMore('RefundPolicy');
    await pressControl('Remove period 1');

    await pressControl('Save');

    expect(api.listRequests(OPERATOR_ROUTE)[0].body.refundPolicy).toEqual([
      { minDaysBefore: 0, feePct: 100 },
    ]);
  });

  test('describes the days of a period while it is typed', async () => {
    await renderMore('RefundPolicy');
    await pressControl('Add a period');

    await enterText('At least (days), period 2', '7');

    expect(screen.getByText('7–29 days before')).toBeOnTheScreen();
  });

  test.each(['', '101', '12.5'])('rejects a fee of "%s"', async (fee) => {
    await renderMore('RefundPolicy');
    await enterText('Fee (%), period 1', fee);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number, 0 to 100.',
    );
  });
});

describe('staff members', () => {
  function buildMemberPage(users) {
    return buildPage(
      users.map((user) => pickSchemaProperties('StaffMember', user)),
    );
  }

  const oneMember = {
    'GET /staff/members': buildMemberPage([buildStaffUser()]),
  };

  test('does not offer to remove or demote the last manager', async () => {
    await renderMore('StaffMembers', oneMember);

    await pressControl(/Bilal Dar \(you\)/);

    expect(screen.getByText("You're the only manager")).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Remove from staff' }),
    ).toBeNull();
  });

  test('promotes a member', async () => {
    const { api } = await renderMore('StaffMembers', {
      'GET /staff/members': buildMemberPage([buildUser(), buildStaffUser()]),
      'PATCH /staff/members/user-1': null,
    });
    await pressControl(/Aarav Sharma/);
    await pressControl(/^Manager/, 'radio');

    await pressControl('Save');

    expect(api.listRequests('PATCH /staff/members/user-1')[0].body).toEqual({
      isManager: true,
    });
  });

  test.each([
    [/^Member/, { email: 'sana@example.com' }],
    [/^Manager/, { email: 'sana@example.com', isManager: true }],
  ])('adds one as %s', async (permission, expectedBody) => {
    const { api } = await renderMore('StaffMembers', {
      ...oneMember,
      'POST /staff/members': null,
    });
    await pressControl('Add a staff member');
    await enterText('Their email', 'sana@example.com');
    await pressControl(permission, 'radio');

    await pressControl('Give staff access');

    expect(api.listRequests('POST /staff/members')[0].body).toEqual(
      expectedBody,
    );
  });

  test('revokes one after a confirmation', async () => {
    await renderMore('StaffMembers', {
      'GET /staff/members': buildMemberPage([buildUser(), buildStaffUser()]),
      'DELETE /staff/members/user-1': null,
    });
    await pressControl(/Aarav Sharma/);
    await pressControl('Remove from staff');

    await pressControl('Yes, remove');

    expect(
      screen.getByText('Aarav Sharma is no longer staff'),
    ).toBeOnTheScreen();
  });

  test('shows an unknown email at its field', async () => {
    await renderMore('StaffMembers', {
      ...oneMember,
      'POST /staff/members': rejectField('email', 'No account has this email.'),
    });
    await pressControl('Add a staff member');
    await enterText('Their email', 'nobody@example.com');

    await pressControl('Give staff access');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No account has this email.',
    );
  });
});

describe('deletion requests', () => {
  const oneRequest = {
    'GET /staff/deletion-requests': buildPage([
      pickSchemaProperties(
        'WebDeletionRequest',
        buildUser({ createdAt: '2027-03-01T04:00:00Z' }),
      ),
    ]),
  };

  test('shows why a confirmation is rejected', async () => {
    const message = 'Booking PM-7K4Q2X has an open balance of ₹20,798.';
    await renderMore('DeletionRequests', {
      ...oneRequest,
      'POST /staff/deletion-requests/user-1/confirm': rejectRequest(409, {
        code: 'open_balance',
        message,
      }),
    });
    await pressControl('Confirm deletion');

    await pressControl('Yes, delete the account');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('dismisses a request', async () => {
    await renderMore('DeletionRequests', {
      ...oneRequest,
      'DELETE /staff/deletion-requests/user-1': null,
    });
    await pressControl('Dismiss');

    await pressControl('Yes, dismiss it');

    expect(screen.getByText('Request dismissed')).toBeOnTheScreen();
  });
});
