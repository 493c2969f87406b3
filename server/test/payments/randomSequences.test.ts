import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { startTestServer } from '../support/testServer.ts';
import { CHANGE_OPERATIONS } from './randomChanges.ts';
import { createScenario, PAYMENT_OPERATIONS } from './randomOperations.ts';
import { registerOperator } from '../support/tax.ts';

const OPERATIONS = { ...PAYMENT_OPERATIONS, ...CHANGE_OPERATIONS };

const SEED = Number(process.env.PROPERTY_SEED ?? 20270720);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);
const TEST_TIMEOUT_MS = 600_000;

const WEIGHT_BY_OPERATION: Record<keyof typeof OPERATIONS, number> = {
  createBooking: 3,
  startPayment: 3,
  payBooking: 4,
  succeedAttempt: 5,
  failAttempt: 3,
  splitAdvance: 2,
  startSharePayment: 1,
  recordCash: 3,
  voidCash: 3,
  correctPayment: 4,
  issueInvoice: 1,
  changeBuyer: 1,
  refundRetainedMoney: 2,
  advanceClock: 1,
  cancelBooking: 2,
  processRefund: 4,
  changeParty: 3,
  adjustTotal: 4,
  addAddOn: 1,
  editTerms: 2,
  payPart: 3,
  startPartLinkPayment: 2,
};

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(WEIGHT_BY_OPERATION).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  target: fc.nat(59),
  variant: fc.nat(59),
});

/** The steps of one batch run concurrently. */
const batchArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 3 });
const sequenceArbitrary = fc.array(batchArbitrary, {
  maxLength: 50,
  size: 'max',
});

/** The gateway rejects every fourth refund request, so that staff have some to retry. */
function injectRefundRejections({ paymentGateway }) {
  const { createRefund } = paymentGateway;
  const keys: string[] = [];
  vi.spyOn(paymentGateway, 'createRefund').mockImplementation(
    async (request) => {
      if (!keys.includes(request.idempotencyKey))
        keys.push(request.idempotencyKey);
      return keys.indexOf(request.idempotencyKey) % 4 === 3
        ? { status: 'rejected', reason: 'injected' }
        : createRefund(request);
    },
  );
}

test(
  'seats, wallets and money reconcile after every step of a random sequence',
  async () => {
    const server = await startTestServer({
      environment: {
        RATE_LIMIT_PER_USER: '1000000',
        RATE_LIMIT_PER_ADDRESS: '1000000',
      },
    });
    await registerOperator(await server.signInStaff());
    injectRefundRejections(server.context);
    // Scheduled tasks log their failures in place of answering 5xx.
    const logError = vi.spyOn(server.context.logger, 'error');
    let runIndex = 0;

    const property = fc.asyncProperty(sequenceArbitrary, async (batches) => {
      const scenario = await createScenario(server, runIndex++);
      await OPERATIONS.createBooking(scenario, { target: 1, variant: 0 });

      for (const batch of batches) {
        const responses = await Promise.all(
          batch.map((step) => OPERATIONS[step.operation](scenario, step)),
        );

        expect(
          responses
            .filter((response) => response?.serverError)
            .map(({ request }) => request.url),
        ).toEqual([]);
        expect(logError.mock.calls).toEqual([]);
        expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
      }
    });

    // The runs share a database, in which a violation persists, so shrinking is off.
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  TEST_TIMEOUT_MS,
);
