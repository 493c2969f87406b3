import { screen } from '@testing-library/react-native';
import { buildHold, buildPage } from '../support/builders';
import { rejectRequest } from '../support/fakeApi';
import { buildPaymentOptions } from '../support/paymentBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const SHARES_PATH = '/bookings/booking-1/split-shares';

const friendShare = {
  id: 'share-2',
  bookingId: 'booking-1',
  paymentId: null,
  refund: null,
  payerPhone: '+919876543211',
  amountPaise: 2_600_00,
  status: 'open',
  url: 'https://pamposh.test/pay/2',
};

const partPaidRoutes = {
  'GET /bookings/booking-1': buildHold({ paidPaise: 2_600_00, hasSplit: true }),
  [`GET ${SHARES_PATH}`]: buildPage([
    {
      ...friendShare,
      id: 'share-1',
      paymentId: 'payment-1',
      payerPhone: '+919876543210',
      amountPaise: 2_600_00,
      status: 'paid',
      url: 'https://pamposh.test/pay/1',
    },
    friendShare,
  ]),
};

function renderSplit(routes = {}) {
  return renderApp({
    route: { name: 'Split', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1': buildHold(),
      'GET /bookings/booking-1/payment-options': buildPaymentOptions({
        equalSplits: [
          {
            shareCount: 2,
            leadSharePaise: 2_600_00,
            otherSharePaise: 2_600_00,
          },
          {
            shareCount: 3,
            leadSharePaise: 1_734_00,
            otherSharePaise: 1_733_00,
          },
        ],
      }),
      [`GET ${SHARES_PATH}`]: buildPage([]),
      ...routes,
    },
  });
}

test('splits equally, with the remainder for the lead', async () => {
  await renderSplit();

  await pressControl('More people paying');

  expect(screen.getByLabelText('Your share')).toHaveDisplayValue('1,734');
  expect(screen.getAllByDisplayValue('1,733')).toHaveLength(2);
});

test('says by how much the shares miss the advance', async () => {
  await renderSplit();

  await enterText('Your share', '₹ 2000');

  expect(
    screen.getByText('The shares are ₹600 short of the advance.'),
  ).toBeOnTheScreen();
});

test("shows the server's message at a repeated phone number", async () => {
  const message = 'This number already has a share.';
  await renderSplit({
    [`POST ${SHARES_PATH}`]: rejectRequest(400, {
      code: 'invalid_input',
      message: 'Check the shares.',
      fieldErrors: { 'shares.1.payerPhone': message },
    }),
  });
  await enterText("Friend 1's mobile", '98765 43210');

  await pressControl('Create payment links');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test("sends a friend's link through the share sheet", async () => {
  const { services } = await renderSplit(partPaidRoutes);

  await pressControl('Send link to +91 98765 43211');

  expect(services.shareText).toHaveBeenCalledWith(
    'Your share of Dal Lake Romance is ₹2,600. Please pay by 10:10 am IST so we keep the seats: https://pamposh.test/pay/2',
  );
});

test('lets the lead pay what is left', async () => {
  await renderSplit(partPaidRoutes);

  expect(
    screen.getByRole('button', { name: 'Pay the remaining ₹2,600' }),
  ).toBeEnabled();
});

test.each([
  ['processing', 'Being refunded'],
  ['succeeded', 'Refunded'],
  ['failed', 'Refund delayed'],
])(
  'shows a paid share with a %s refund as "%s"',
  async (status, expectedLabel) => {
    await renderSplit({
      'GET /bookings/booking-1': buildHold({ status: 'expired' }),
      [`GET ${SHARES_PATH}`]: buildPage([
        {
          ...friendShare,
          status: 'paid',
          refund: { amountPaise: 2_600_00, status },
        },
      ]),
    });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText('Paid')).toBeNull();
  },
);

describe('before any share is paid', () => {
  const unpaidRoutes = {
    [`GET ${SHARES_PATH}`]: buildPage([
      {
        ...friendShare,
        id: 'share-1',
        paymentId: 'payment-1',
        payerPhone: '+919123456789',
        amountPaise: 2_600_00,
        status: 'open',
        url: 'https://pamposh.test/pay/1',
      },
      friendShare,
    ]),
  };

  test("lets the lead pay their share under another number than the booking's", async () => {
    const { services } = await renderSplit(unpaidRoutes);

    await pressControl('Pay my share');

    expect(services.openCheckout).toHaveBeenCalledWith(
      'https://pamposh.test/pay/1',
    );
  });

  test('returns to the links when a change is abandoned', async () => {
    await renderSplit(unpaidRoutes);
    await pressControl(/^Change/);

    await pressControl('Back');

    expect(screen.getByText('Collected')).toBeOnTheScreen();
  });
});

describe('a hold that does not expire', () => {
  const hold = buildHold({ holdExpiresAt: null });

  test('has no countdown in the form', async () => {
    await renderSplit({ 'GET /bookings/booking-1': hold });

    expect(screen.getByText('People paying')).toBeOnTheScreen();
    expect(screen.queryByText(/^Seats held for/)).toBeNull();
  });

  test('has no countdown beside the collected amount', async () => {
    await renderSplit({ ...partPaidRoutes, 'GET /bookings/booking-1': hold });

    expect(screen.getByText('Collected')).toBeOnTheScreen();
    expect(screen.queryByText(/ left$/)).toBeNull();
  });

  test("has no deadline in a friend's message", async () => {
    const { services } = await renderSplit({
      ...partPaidRoutes,
      'GET /bookings/booking-1': hold,
    });

    await pressControl(/^Send link/);

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Please pay so we keep the seats'),
    );
  });
});
