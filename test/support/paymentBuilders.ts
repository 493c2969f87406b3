import { buildMethodOffers, buildPayment } from './builders';

/** What `POST /payments` answers. */
export function buildPaymentAttempt(overrides = {}) {
  return buildPayment({
    status: 'created',
    settledMethod: null,
    checkoutUrl: 'https://pamposh.test/checkout/token-1',
    ...overrides,
  });
}

/** What `GET /payments/{id}` answers. */
export function buildPaymentOutcome(overrides = {}) {
  return buildPayment({
    checkoutUrl: 'https://pamposh.test/checkout/token-1',
    cashbackPaise: 0,
    refundedPaise: 0,
    ...overrides,
  });
}

export function buildPaymentOptions(overrides = {}) {
  return {
    purpose: 'advance',
    duePaise: 5_200_00,
    walletPaise: 0,
    maxWalletDebitPaise: 0,
    offers: buildMethodOffers(),
    offersWithWallet: buildMethodOffers(),
    equalSplits: [],
    ...overrides,
  };
}

export function buildCancellationQuote(overrides = {}) {
  return {
    paidPaise: 5_200_00,
    feePct: 0,
    feePaise: 0,
    keptFeePaise: 0,
    rewardReversalPaise: 0,
    rewardDeductionPaise: 0,
    refundPaise: 5_200_00,
    ...overrides,
  };
}

export function buildRewards(overrides = {}) {
  return {
    walletPaise: 654_00,
    lockedRewards: [],
    walletLimitPct: 10,
    referralCode: 'K7M4QX2R',
    referralRewardPaise: 500_00,
    streakCount: 4,
    lastCheckinDate: '2027-02-28',
    streakRewardDay: 7,
    streakRewardPaise: 50_00,
    ...overrides,
  };
}

export function buildRefund(overrides = {}) {
  return {
    id: 'refund-1',
    bookingId: 'booking-1',
    amountPaise: 5_200_00,
    policyAmountPaise: 5_200_00,
    rewardDeductionPaise: 0,
    reason: 'cancellation',
    status: 'requested',
    note: null,
    allocations: [],
    approvedAt: null,
    completedAt: null,
    createdAt: '2027-03-01T04:29:00Z',
    ...overrides,
  };
}
