import { secondsInYear } from 'date-fns/constants';
import express, { Router, type Request } from 'express';
import { z } from 'zod';
import { NotFoundError } from '../src/http/errors.ts';
import { parseInput } from '../src/http/parseInput.ts';
import { buildCheckoutUrl } from '../src/modules/payments/paymentUrls.ts';
import {
  findPaymentByProviderRef,
  type PaymentRow,
} from '../src/modules/payments/queries.ts';
import { settlePayment } from '../src/modules/payments/settlement/settlePayment.ts';
import type { DevContext } from './devContext.ts';
import { orderResultSchema } from './fakePaymentGateway.ts';

const clockRequestSchema = z.object({
  durationSeconds: z
    .number()
    .min(0)
    .max(10 * secondsInYear),
});

export function createDevRouter(
  context: DevContext,
  runBackgroundWork: () => Promise<void>,
): Router {
  const router = Router();

  async function setPaymentResult(
    request: Request<{ providerRef: string }>,
  ): Promise<PaymentRow> {
    const payment = await findPaymentByProviderRef(
      context.pool,
      request.params.providerRef,
    );
    if (!payment) throw new NotFoundError('notFound.payment');
    const result = parseInput(orderResultSchema, request.body);
    await context.paymentGateway.setOrderResult(payment.providerRef, result);
    return payment;
  }

  // The target of the fake checkout page's buttons. 307 keeps the request a POST.
  router.post('/checkout/:providerRef', async (request, response) => {
    const { checkoutToken } = await setPaymentResult(request);
    response.redirect(
      307,
      `${buildCheckoutUrl(context.config, checkoutToken)}/callback`,
    );
  });

  router.post('/payments/:providerRef', async (request, response) => {
    const payment = await setPaymentResult(request);
    await settlePayment(context, payment);
    response.json({ paymentId: payment.id });
  });

  router.post('/clock', async (request, response) => {
    const { durationSeconds } = parseInput(clockRequestSchema, request.body);
    context.clock.advance(durationSeconds);
    await runBackgroundWork();
    response.json({ now: context.clock.now() });
  });

  router.get('/push-messages', (_request, response) => {
    response.json({ items: context.pushSender.sentMessages });
  });

  return Router().use('/dev', express.json(), express.urlencoded(), router);
}
