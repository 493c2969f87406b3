import { addCalendarDays, toIndiaDate } from '../../src/utils/calendarDates.ts';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createTestDeparture,
  createTestPackage,
} from '../support/builders.ts';
import {
  buildShares,
  sendWebhook,
  setGatewayResult,
  submitLinkForm,
} from '../support/money.ts';
import { requestVoid } from '../support/staffBuilders.ts';
import type { TestServer } from '../support/testServer.ts';
import { requestBilling } from '../support/tax.ts';

/** One departure in each tier of the default refund policy. */
const DAYS_TO_START = [60, 20, 10, 3];

/** Creates a chain of three referred users, and departures with few seats. */
export async function createScenario(server: TestServer, runIndex: number) {
  const travelPackage = await createTestPackage(server, {
    pricePerPersonPaise: 12_999_50,
    addOns: [{ name: 'Shikara', unit: 'person', pricePaise: 750_50 }],
  });
  const today = toIndiaDate(server.context.clock.now());
  const departures = [];
  for (const dayCount of DAYS_TO_START) {
    departures.push(
      await createTestDeparture(server, {
        packageId: travelPackage.id,
        startDate: addCalendarDays(today, dayCount),
        seatsTotal: 4,
      }),
    );
  }
  const travellers = [];
  for (const name of ['first', 'second', 'third']) {
    travellers.push(
      await server.signIn(`${name}${runIndex}@example.com`, {
        referralCode: travellers.at(-1)?.user.referralCode,
      }),
    );
  }
  return {
    server,
    travelPackage,
    departures,
    travellers,
    staff: await server.signInStaff(),
    bookings: [],
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Two random integers: `target` selects a record, and `variant` what is done to it. */
export interface Choice {
  target: number;
  variant: number;
}

export function selectItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

/** Selects among the newest bookings, so that operations accumulate on each. */
function selectBooking({ bookings }: Scenario, { target }: Choice) {
  return selectItem(bookings.slice(-2), target);
}

export async function fetchSelectedBooking(scenario: Scenario, choice: Choice) {
  const { id, owner } = selectBooking(scenario, choice);
  return { ...(await readBody(owner.get(`/bookings/${id}`))), owner };
}

async function createBooking(scenario: Scenario, { target, variant }: Choice) {
  const owner = selectItem(scenario.travellers, target);
  const departure = selectItem(scenario.departures, variant);
  const response = await owner.post(
    '/bookings',
    buildBookingRequest(departure, {
      travellers: selectItem([1, 2, 3], variant),
    }),
  );
  if (response.ok) scenario.bookings.push({ id: response.body.id, owner });
  return response;
}

async function startPayment(scenario: Scenario, choice: Choice) {
  const { id, owner } = selectBooking(scenario, choice);
  const options = await owner.get(`/bookings/${id}/payment-options`);
  if (!options.ok) return options;
  return owner.post('/payments', {
    bookingId: id,
    walletDebitPaise: options.body.maxWalletDebitPaise,
    ...selectItem(
      [
        { method: 'upi' },
        { method: 'upi', walletDebitPaise: 0 },
        { method: 'card' },
        { method: 'emi', emiMonths: 3 },
      ],
      choice.variant,
    ),
  });
}

export async function reportResult(
  { server }: Scenario,
  payment,
  status: string,
) {
  if (!payment) return undefined;
  await setGatewayResult(server, payment, { status });
  return sendWebhook(server, payment);
}

async function payBooking(scenario: Scenario, choice: Choice) {
  const response = await startPayment(scenario, choice);
  return response.ok
    ? reportResult(scenario, response.body, 'succeeded')
    : response;
}

/** The attempt can be open, failed or superseded, so this includes late successes. */
async function succeedAttempt(scenario: Scenario, choice: Choice) {
  const { payments } = await fetchSelectedBooking(scenario, choice);
  const attempts = payments.filter((payment) => !payment.settledMethod);
  return reportResult(
    scenario,
    selectItem(attempts, choice.variant),
    'succeeded',
  );
}

async function failAttempt(scenario: Scenario, choice: Choice) {
  const response = await startPayment(scenario, choice);
  return response.ok
    ? reportResult(scenario, response.body, 'failed')
    : response;
}

async function splitAdvance(scenario: Scenario, choice: Choice) {
  const { id, owner, advancePaise } = await fetchSelectedBooking(
    scenario,
    choice,
  );
  const sharePaise = selectItem([1_00, 1_000_50], choice.variant);
  const response = await owner.post(`/bookings/${id}/split-shares`, {
    shares: buildShares([sharePaise, advancePaise - sharePaise]),
  });
  return response.ok ? startSharePayment(scenario, choice) : response;
}

async function startSharePayment(scenario: Scenario, choice: Choice) {
  const { id, owner } = selectBooking(scenario, choice);
  const { items } = await readBody(owner.get(`/bookings/${id}/split-shares`));
  const share = selectItem(items, choice.variant);
  return share && submitLinkForm(scenario.server, share);
}

async function recordCash(scenario: Scenario, choice: Choice) {
  const { id, advancePaise, duePaise } = await fetchSelectedBooking(
    scenario,
    choice,
  );
  return scenario.staff.post(`/staff/bookings/${id}/payments`, {
    method: 'cash',
    amountPaise: selectItem(
      [500_00, advancePaise - 40, advancePaise, duePaise - 40],
      choice.variant,
    ),
  });
}

async function voidCash(scenario: Scenario, choice: Choice) {
  const { payments } = await fetchSelectedBooking(scenario, choice);
  const payment = selectItem(
    payments.filter(({ method }) => method === 'cash'),
    choice.variant,
  );
  return payment && requestVoid(scenario.staff, payment);
}

const PAYMENT_CORRECTIONS = [
  { amountPaise: 500_00 },
  { amountPaise: 3_000_00 },
  { amountPaise: 9_000_00 },
  { method: 'direct_upi', reference: 'UTR 4471' },
  { method: 'cash', amountPaise: 2_000_00 },
];

/** Changes the amount, the method or the date of the latest payment that staff recorded. */
async function correctPayment(scenario: Scenario, choice: Choice) {
  const { payments, createdAt } = await fetchSelectedBooking(scenario, choice);
  const payment = payments.findLast(({ method }) =>
    ['cash', 'direct_upi'].includes(method),
  );
  const corrections = [
    ...PAYMENT_CORRECTIONS,
    { receivedOn: toIndiaDate(new Date(createdAt)) },
  ];
  return (
    payment &&
    scenario.staff.patch(`/staff/payments/${payment.id}`, {
      ...selectItem(corrections, choice.variant),
      reason: 'Entered wrongly',
    })
  );
}

function issueInvoice(scenario: Scenario, choice: Choice) {
  const { id } = selectBooking(scenario, choice);
  return scenario.staff.post(`/staff/bookings/${id}/invoice`);
}

function changeBuyer(scenario: Scenario, choice: Choice) {
  return requestBilling(scenario.staff, selectBooking(scenario, choice), {
    name: 'Aarav Sharma',
    stateCode: selectItem(['01', '07'], choice.variant),
  });
}

async function refundRetainedMoney(scenario: Scenario, choice: Choice) {
  const { id, paidPaise } = await fetchSelectedBooking(scenario, choice);
  return scenario.staff.post(`/staff/bookings/${id}/refunds`, {
    amountPaise: selectItem([50, 1_000_00, paidPaise], choice.variant),
    reason: 'Goodwill',
  });
}

function advanceClock({ server }: Scenario, { variant }: Choice) {
  return server.guest.post('/dev/clock', {
    durationSeconds: selectItem([60, 900, 1800], variant),
  });
}

function cancelBooking(scenario: Scenario, choice: Choice) {
  const { id, owner } = selectBooking(scenario, choice);
  return selectItem([owner, owner, scenario.staff], choice.variant).post(
    `/bookings/${id}/cancel`,
  );
}

async function processRefund({ staff }: Scenario, { target, variant }: Choice) {
  const { items } = await readBody(staff.get('/staff/refunds'));
  if (items.length === 0) return undefined;
  const { id, refund, paidPaise } = selectItem(items, target);
  if (refund.status !== 'requested') {
    return staff.post(
      `/staff/refunds/${id}/${selectItem(['retry', 'manual-return'], variant)}`,
    );
  }
  return staff.post(`/staff/refunds/${id}/approve`, {
    amountPaise: selectItem(
      [
        undefined,
        undefined,
        50,
        refund.amountPaise - 50,
        paidPaise - 50,
        paidPaise,
      ],
      variant,
    ),
    reason: 'Agreed by phone',
  });
}

/** Each resolves to its last response, or to undefined when it has no record to act on. */
export const PAYMENT_OPERATIONS = {
  createBooking,
  startPayment,
  payBooking,
  succeedAttempt,
  failAttempt,
  splitAdvance,
  startSharePayment,
  recordCash,
  voidCash,
  correctPayment,
  issueInvoice,
  changeBuyer,
  refundRetainedMoney,
  advanceClock,
  cancelBooking,
  processRefund,
};
