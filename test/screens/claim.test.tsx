import { screen } from '@testing-library/react-native';
import { buildBooking, buildStaffUser, buildUser } from '../support/builders';
import { dropRequest, rejectRequest } from '../support/fakeApi';
import { pressControl, renderApp } from '../support/renderApp';

const CLAIM_ROUTE = { name: 'Claim', params: { token: 'page-token' } };

describe('the claim screen', () => {
  function renderClaim(handler: unknown) {
    return renderApp({
      route: CLAIM_ROUTE,
      routes: {
        'POST /me/booking-claims': handler,
        'GET /bookings/{id}': buildBooking(),
      },
    });
  }

  test('claims nothing before the press', async () => {
    const { api } = await renderClaim(buildBooking());

    expect(api.listRequests('POST /me/booking-claims')).toEqual([]);
  });

  test("opens the claimed booking's tracker", async () => {
    await renderClaim(buildBooking());

    await pressControl('Add to my trips');

    expect(screen.getByText(new RegExp(buildBooking().code))).toBeOnTheScreen();
  });

  test('says that another account has the trip', async () => {
    await renderClaim(
      rejectRequest(409, {
        code: 'already_claimed',
        message: 'This trip is already in another account.',
      }),
    );

    await pressControl('Add to my trips');

    expect(
      screen.getByRole('heading', { name: "We couldn't add this trip" }),
    ).toBeOnTheScreen();
  });

  test('can be retried after a dropped request', async () => {
    await renderClaim(dropRequest);

    await pressControl('Add to my trips');

    expect(
      screen.getByRole('button', { name: 'Add to my trips' }),
    ).toBeEnabled();
  });

  test('claims once a guest has signed in', async () => {
    const { api } = await renderApp({
      route: CLAIM_ROUTE,
      user: null,
      routes: {
        'POST /auth/google': {
          token: 'session-token',
          user: buildUser(),
          referralOutcome: 'none',
        },
        'GET /me': buildUser(),
        'POST /me/booking-claims': buildBooking(),
        'GET /bookings/{id}': buildBooking(),
      },
    });
    await pressControl('Sign in to add it');

    await pressControl('Demo traveller');

    expect(api.listRequests('POST /me/booking-claims')).toMatchObject([
      { body: { token: 'page-token' } },
    ]);
  });
});

describe("a staff booking's trip page", () => {
  async function openLinkSheet() {
    const view = await renderApp({
      user: buildStaffUser(),
      route: { name: 'StaffBooking', params: { bookingId: 'booking-1' } },
      routes: {
        'GET /bookings/{id}': buildBooking(),
        'POST /staff/bookings/{id}/page-link': ({ body }) => ({
          url: `https://pamposh.test/booking/${body.replace ? 'second' : 'first'}`,
          isClaimed: !body.replace,
        }),
      },
    });
    await pressControl(/Send their trip page/);
    return view;
  }

  test('warns that a replacement undoes the claim', async () => {
    await openLinkSheet();

    await pressControl('Sent to the wrong person?');

    expect(screen.getByText(/the trip leaves the account/)).toBeOnTheScreen();
  });

  test('sends a replacement with an idempotency key', async () => {
    const { api } = await openLinkSheet();
    await pressControl('Sent to the wrong person?');

    await pressControl('Replace the link');

    const requests = api.listRequests(
      'POST /staff/bookings/booking-1/page-link',
    );
    expect(requests[1].headers['idempotency-key']).toEqual(expect.any(String));
  });

  test('shows the new link after a replacement', async () => {
    await openLinkSheet();
    await pressControl('Sent to the wrong person?');

    await pressControl('Replace the link');

    expect(screen.getByText(/booking\/second$/)).toBeOnTheScreen();
  });
});
