import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { correctPayment } from './recorded/correctPayment.ts';
import { createPayment } from './attempts/createPayment.ts';
import { getPaymentOptions } from './attempts/getPaymentOptions.ts';
import { pollPayment } from './settlement/pollPayment.ts';
import { recordPayment } from './recorded/recordPayment.ts';
import {
  paymentCorrectionSchema,
  paymentOptionsRequestSchema,
  paymentOptionsSchema,
  paymentOutcomeSchema,
  paymentRequestSchema,
  paymentSchema,
  paymentVoidSchema,
  recordedPaymentSchema,
} from './schemas.ts';
import { resolveUnmatchedCapture } from './settlement/unmatchedCaptures.ts';

export const paymentRoutes: Route[] = [
  defineRoute({
    operationId: 'getPaymentOptions',
    summary: 'Get the amount due now and the ways to pay it',
    method: 'get',
    path: '/bookings/:id/payment-options',
    access: 'user',
    tags: ['Bookings', 'Rewards'],
    params: idParamsSchema,
    query: paymentOptionsRequestSchema,
    response: paymentOptionsSchema,
    handle: (context, { session, params, query }) =>
      getPaymentOptions(context, session, params.id, query.amountPaise),
  }),
  defineRoute({
    operationId: 'createPayment',
    summary:
      'Start a payment of the unpaid advance, or else of the balance or a part of it',
    method: 'post',
    path: '/payments',
    access: 'user',
    tags: ['Bookings', 'Rewards'],
    body: paymentRequestSchema,
    status: 201,
    response: paymentSchema,
    handle: (context, { session, body }) =>
      createPayment(context, session, body),
  }),
  defineRoute({
    operationId: 'getPayment',
    summary: 'Get a payment, after asking the gateway about an unsettled one',
    method: 'get',
    path: '/payments/:id',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: paymentOutcomeSchema,
    handle: (context, { session, params }) =>
      pollPayment(context, session, params.id),
  }),
  defineRoute({
    operationId: 'recordPayment',
    summary: 'Record cash, a bank transfer or a direct UPI payment',
    method: 'post',
    path: '/staff/bookings/:id/payments',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: recordedPaymentSchema,
    status: 201,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      recordPayment(context, session, {
        ...body,
        bookingId: params.id,
      }),
  }),
  defineRoute({
    operationId: 'voidPayment',
    summary: 'Void a payment that staff recorded by mistake',
    method: 'post',
    path: '/staff/payments/:id/void',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: paymentVoidSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      correctPayment(context, session, params.id, { ...body, amountPaise: 0 }),
  }),
  defineRoute({
    operationId: 'correctPayment',
    summary:
      'Correct the method, amount, date or reference of a recorded payment',
    method: 'patch',
    path: '/staff/payments/:id',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: paymentCorrectionSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      correctPayment(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'resolveUnmatchedCapture',
    summary: 'Record that a capture without a booking has been dealt with',
    method: 'post',
    path: '/staff/unmatched-captures/:id/resolve',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      resolveUnmatchedCapture(context, session, params.id),
  }),
];
