import express, { Router } from 'express';
import type { Context } from '../../../context.ts';
import { RequestError } from '../../../http/errors.ts';
import { findPaymentByProviderRef } from '../queries.ts';
import { syncAllocation } from '../refunds/sendRefund.ts';
import { settlePayment } from './settlePayment.ts';
import { reportUnmatchedCaptures } from './unmatchedCaptures.ts';
import { findAllocationByRefundRef } from '../refunds/gatewayAllocationQueries.ts';

/** A failure answers 5xx, which makes the gateway deliver the webhook again. */
export function createWebhookRouter(context: Context): Router {
  const { pool, paymentGateway } = context;
  const rawBodyParser = express.raw({ type: () => true });

  return Router().post(
    '/webhooks/payments',
    rawBodyParser,
    async (request, response) => {
      const rawBody = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      const event = paymentGateway.parseWebhook(rawBody, request.headers);
      if (event.kind === 'invalid_signature') {
        throw new RequestError(
          400,
          'invalid_signature',
          'The webhook signature is invalid.',
        );
      }
      if (event.kind === 'payment') {
        const payment = await findPaymentByProviderRef(pool, event.providerRef);
        if (payment) await settlePayment(context, payment);
        else await reportUnmatchedCaptures(context, event.providerRef);
      }
      if (event.kind === 'refund') {
        const allocation = await findAllocationByRefundRef(
          pool,
          event.refundRef,
        );
        if (allocation) await syncAllocation(context, allocation);
      }
      response.status(204).end();
    },
  );
}
