import { randomBytes } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';

const orderRequestSchema = z.strictObject({
  amount: z.int().min(100),
  currency: z.literal('INR'),
  receipt: z.string().max(40).optional(),
  notes: z.record(z.string(), z.string().max(256)).optional(),
});
const refundRequestSchema = z.strictObject({
  amount: z.int().min(100).optional(),
  receipt: z.string().optional(),
});
const idempotencyKeySchema = z
  .string()
  .regex(/^[\w-]{10,}$/)
  .optional();

export function createRazorpayError(status: number, description: string) {
  return Object.assign(new Error(description), { status });
}

export function createEntity(entity: string, idPrefix: string, fields: object) {
  return {
    id: `${idPrefix}_${randomBytes(7).toString('hex')}`,
    entity,
    currency: 'INR',
    created_at: Math.floor(Date.now() / 1000),
    ...fields,
  };
}

export function getEntity(entities, id: string) {
  const entity = entities.find((candidate) => candidate.id === id);
  if (entity) return entity;
  throw createRazorpayError(400, 'The id provided does not exist');
}

function parseRequest(schema: z.ZodType, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createRazorpayError(400, z.prettifyError(result.error));
}

function toCollection(items: object[]) {
  return { entity: 'collection', count: items.length, items };
}

/** The part of Razorpay's documented API that the adapter calls. */
export function createRazorpayRouter({ orders, payments, refunds }) {
  const router = Router();
  const refundsByIdempotencyKey = new Map();

  router.post('/orders', (request, response) => {
    const fields = parseRequest(orderRequestSchema, request.body);
    if (orders.some((order) => order.receipt === fields.receipt)) {
      throw createRazorpayError(400, 'Order receipt should be unique.');
    }
    const order = createEntity('order', 'order', {
      status: 'created',
      receipt: null,
      notes: [],
      ...fields,
    });
    orders.push(order);
    response.json(order);
  });

  router.get('/orders', ({ query }, response) => {
    response.json(
      toCollection(orders.filter((order) => order.receipt === query.receipt)),
    );
  });

  router.get('/orders/:id/payments', ({ params }, response) => {
    const { id } = getEntity(orders, params.id);
    const items = payments
      .filter((payment) => payment.order_id === id)
      .map((payment) => ({ ...payment, emi: undefined }));
    response.json(toCollection(items));
  });

  router.get('/payments/:id', ({ params, query }, response) => {
    const { emi, ...payment } = getEntity(payments, params.id);
    response.json(query['expand[]'] === 'emi' ? { ...payment, emi } : payment);
  });

  router.post('/payments/:id/refund', (request, response) => {
    const payment = getEntity(payments, request.params.id);
    const key = parseRequest(
      idempotencyKeySchema,
      request.get('X-Refund-Idempotency'),
    );
    const { amount = payment.amount, receipt = null } = parseRequest(
      refundRequestSchema,
      request.body,
    );

    const earlierRefund = key && refundsByIdempotencyKey.get(key);
    if (earlierRefund) {
      if (earlierRefund.amount === amount) return response.json(earlierRefund);
      throw createRazorpayError(
        409,
        'The idempotency key has another request.',
      );
    }
    if (
      payment.status !== 'captured' ||
      payment.amount_refunded + amount > payment.amount
    ) {
      throw createRazorpayError(
        400,
        'The refund is greater than the amount captured.',
      );
    }

    payment.amount_refunded += amount;
    if (payment.amount_refunded === payment.amount) payment.status = 'refunded';
    const refund = createEntity('refund', 'rfnd', {
      payment_id: payment.id,
      amount,
      receipt,
      status: 'pending',
    });
    refunds.push(refund);
    refundsByIdempotencyKey.set(key, refund);
    response.json(refund);
  });

  router.get('/payments/:id/refunds', ({ params }, response) => {
    const { id } = getEntity(payments, params.id);
    response.json(
      toCollection(refunds.filter((refund) => refund.payment_id === id)),
    );
  });

  router.get('/refunds/:id', ({ params }, response) => {
    response.json(getEntity(refunds, params.id));
  });

  return router;
}
