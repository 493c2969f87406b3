import { createHmac, randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import express from 'express';
import supertest from 'supertest';
import { createRazorpayGateway } from '../../src/integrations/payments/razorpay/razorpayGateway.ts';
import {
  createTestBooking,
  createTestDeparture,
  startTestPayment,
} from './builders.ts';
import { startLocalServer } from './localServer.ts';
import {
  createEntity,
  createRazorpayError,
  createRazorpayRouter,
  getEntity,
} from './razorpayRouter.ts';
import { startTestServer } from './testServer.ts';

const KEY_ID = 'rzp_test_key';
const KEY_SECRET = 'test-key-secret';
const WEBHOOK_SECRET = 'test-webhook-secret';

/**
 * A number answers with that status and `timeout` never answers; neither has any
 * effect. `lost_response` performs the request, and then never answers.
 */
type Fault = number | 'timeout' | 'lost_response';

function signMessage(message: string, secret: string) {
  return createHmac('sha256', secret).update(message).digest('hex');
}

/** `entities` holds the event's `payment`, `refund` or `order`. */
export function buildWebhook(
  event: string,
  entities: object,
  secret = WEBHOOK_SECRET,
) {
  const body = JSON.stringify({
    entity: 'event',
    event,
    contains: Object.keys(entities),
    payload: mapValues(entities, (entity) => ({ entity })),
  });
  const headers = {
    'content-type': 'application/json',
    'x-razorpay-event-id': randomUUID(),
    'x-razorpay-signature': signMessage(body, secret),
  };
  return { body, headers };
}

export function deliverWebhook(server: { url: string }, { body, headers }) {
  return supertest(server.url)
    .post('/webhooks/payments')
    .set(headers)
    .send(body);
}

/** The form that Checkout posts to the callback URL after a success. */
export function buildCallbackForm({ id, order_id }) {
  return {
    razorpay_order_id: order_id,
    razorpay_payment_id: id,
    razorpay_signature: signMessage(`${order_id}|${id}`, KEY_SECRET),
  };
}

function authenticateRequest(request, _response, next) {
  const expectedHeader = `Basic ${btoa(`${KEY_ID}:${KEY_SECRET}`)}`;
  if (request.get('Authorization') === expectedHeader) return next();
  // Razorpay documents both 400 and 401; 400 is the easier one to misread.
  throw createRazorpayError(400, 'Authentication failed');
}

function sendError(error, _request, response, next) {
  if (!error.status) return next(error);
  const code = error.status >= 500 ? 'SERVER_ERROR' : 'BAD_REQUEST_ERROR';
  response
    .status(error.status)
    .json({ error: { code, description: error.message } });
}

/**
 * Starts a local Razorpay API for the current test, and returns the real adapter
 * that calls it. Assign to a payment or refund to change it at the gateway.
 */
export async function startRazorpayServer(settingsOverrides = {}) {
  const state = { orders: [], payments: [], refunds: [] };
  const requestedRoutes: string[] = [];
  const faultsByRoute = new Map<string, { fault: Fault; count: number }>();

  function applyFault(request, response, next) {
    const route = `${request.method} ${request.path.replace(/[a-z]+_\w+/, ':id')}`;
    requestedRoutes.push(route);
    const injection = faultsByRoute.get(route) ?? faultsByRoute.get('*');
    if (!injection?.count) return next();

    injection.count -= 1;
    if (injection.fault === 'timeout') return;
    if (injection.fault !== 'lost_response') {
      throw createRazorpayError(injection.fault, 'Injected fault');
    }
    response.json = () => response;
    next();
  }

  const url = await startLocalServer(
    express().use(
      '/v1',
      express.json(),
      applyFault,
      authenticateRequest,
      createRazorpayRouter(state),
      sendError,
    ),
  );
  const settings = {
    apiUrl: `${url}/v1`,
    keyId: KEY_ID,
    keySecret: KEY_SECRET,
    webhookSecrets: [WEBHOOK_SECRET],
    requestTimeoutMs: 2_000,
    retryBaseDelayMs: 1,
    ...settingsOverrides,
  };

  return {
    ...state,
    requestedRoutes,
    settings,
    gateway: createRazorpayGateway(settings),

    /** Fails the next `count` requests to `route`: `GET /orders/:id/payments`, or `*`. */
    injectFault(route: string, fault: Fault, count = 1) {
      faultsByRoute.set(route, { fault, count });
    },

    clearFaults: () => faultsByRoute.clear(),

    /** Records a payer's attempt, by default a captured UPI one, and tells nobody. */
    addPayment(orderId: string, { status = 'captured', ...overrides } = {}) {
      const payment = createEntity('payment', 'pay', {
        order_id: orderId,
        amount: getEntity(state.orders, orderId).amount,
        amount_refunded: 0,
        method: 'upi',
        status,
        captured: status === 'captured',
        ...overrides,
      });
      state.payments.push(payment);
      return payment;
    },
  };
}

/** Starts a server that uses the Razorpay adapter, with one unpaid booking. */
export async function setUpRazorpayHold() {
  const razorpay = await startRazorpayServer();
  const server = await startTestServer({ paymentGateway: razorpay.gateway });
  const departure = await createTestDeparture(server);
  const traveller = await server.signIn();
  const booking = await createTestBooking(traveller, departure);
  return { razorpay, server, departure, traveller, booking };
}

/** Adds an open payment of the advance to `setUpRazorpayHold`. */
export async function setUpRazorpayCheckout(paymentOverrides = {}) {
  const fixture = await setUpRazorpayHold();
  const payment = await startTestPayment(
    fixture.traveller,
    fixture.booking,
    paymentOverrides,
  );
  return {
    ...fixture,
    payment,
    checkoutPath: new URL(payment.checkoutUrl).pathname,
  };
}
