import { screen } from '@testing-library/react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { buildRefundQueueItem } from '../support/operationsBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const APPROVAL_ROUTE = 'POST /staff/refunds/refund-1/approve';
const RETRY_ROUTE = 'POST /staff/refunds/refund-1/retry';
const MANUAL_RETURN_ROUTE = 'POST /staff/refunds/refund-1/manual-return';
const PREVIEW_ROUTE = 'GET /staff/refunds/refund-1/manual-return';

function renderRefund(refundOverrides = {}) {
  return renderApp({
    user: buildStaffUser(),
    route: { name: 'Refunds' },
    routes: {
      'GET /staff/refunds': buildPage([buildRefundQueueItem(refundOverrides)]),
      [APPROVAL_ROUTE]: null,
      [RETRY_ROUTE]: null,
      [MANUAL_RETURN_ROUTE]: null,
      [PREVIEW_ROUTE]: { amountPaise: 5_200_00, gatewayRefundedPaise: 0 },
    },
  });
}

function renderApprovedRefund(destination: string, status: string) {
  return renderRefund({
    status,
    allocations: [{ destination, status, amountPaise: 5_200_00 }],
  });
}

test("approves the policy's amount after a confirmation", async () => {
  const { api } = await renderRefund();
  await pressControl('Approve');

  await pressControl('Approve ₹5,200');

  expect(api.listRequests(APPROVAL_ROUTE)[0].body).toEqual({
    expectedAmountPaise: 5_200_00,
  });
});

test('labels the reason of a goodwill refund', async () => {
  await renderRefund({
    status: 'processing',
    policyAmountPaise: 0,
    note: 'Illness',
  });

  expect(screen.getByText('Goodwill: Illness')).toBeOnTheScreen();
});

test("does not attribute a change's refund to the policy", async () => {
  await renderRefund({ reason: 'booking_change' });

  expect(screen.getByText('The change returns')).toBeOnTheScreen();
});

test('requires a reason for a changed amount', async () => {
  await renderRefund();
  await pressControl('Change amount');
  await enterText('Amount to refund', '4,000');

  await pressControl('Approve ₹4,000');

  expect(
    screen.getByText('Say why the amount differs from the policy.'),
  ).toBeOnTheScreen();
});

test('retries a failed refund', async () => {
  const { api } = await renderApprovedRefund('gateway', 'failed');

  await pressControl('Retry');

  expect(api.listRequests(RETRY_ROUTE)).toHaveLength(1);
});

test.each([
  ['manual', 'processing'],
  ['gateway', 'failed'],
])(
  'records the return by hand of a %s allocation that is %s',
  async (destination, status) => {
    const { api } = await renderApprovedRefund(destination, status);
    await pressControl('Returned by hand');
    await pressControl('Cash', 'radio');

    await pressControl('Yes, it is returned');

    expect(api.listRequests(MANUAL_RETURN_ROUTE)).toHaveLength(1);
  },
);

test('offers no return by hand while the gateway is processing', async () => {
  await renderApprovedRefund('gateway', 'processing');

  expect(
    screen.getByLabelText('To the account that paid: ₹5,200'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Returned by hand')).not.toBeOnTheScreen();
});

test("separates spent rewards from the policy's amount", async () => {
  await renderRefund({
    policyAmountPaise: 5_200_00,
    rewardDeductionPaise: 104_00,
    amountPaise: 5_096_00,
  });

  await pressControl('Change amount');

  expect(
    screen.getByText(
      'The policy returns ₹5,200 of the ₹5,200 paid, less ₹104 of rewards already spent.',
    ),
  ).toBeOnTheScreen();
});

test.each([
  [5_200_00, '₹5,200 is already refunded'],
  [null, "The payment service isn't answering"],
])(
  'blocks a return by hand when gatewayRefundedPaise is %s',
  async (gatewayRefundedPaise, expectedWarning) => {
    const { api } = await renderApprovedRefund('gateway', 'failed');
    api.setRoutes({
      [PREVIEW_ROUTE]: { amountPaise: 5_200_00, gatewayRefundedPaise },
    });

    await pressControl('Returned by hand');

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Yes, it is returned' }),
    ).toBeDisabled();
  },
);
