import { Router } from 'express';
import type { ServerModule } from '../../serverModule.ts';
import { createCheckoutRouter } from './checkout/checkoutRouter.ts';
import { createPaymentLinkRouter } from './links/paymentLinkRouter.ts';
import { linkRoutes } from './links/routes.ts';
import {
  abandonStalePayments,
  reconcilePayments,
} from './settlement/reconcilePayments.ts';
import { reconcileRefunds, sendRefundJob } from './refunds/sendRefund.ts';
import { paymentRoutes } from './routes.ts';
import { createWebhookRouter } from './settlement/webhookRouter.ts';

export const paymentsModule: ServerModule = {
  routes: [...paymentRoutes, ...linkRoutes],
  createRouter: (context) =>
    Router().use(
      createCheckoutRouter(context),
      createPaymentLinkRouter(context),
      createWebhookRouter(context),
    ),
  jobs: [sendRefundJob],
  scheduledTasks: [
    { run: reconcilePayments, intervalSeconds: 15 },
    { run: abandonStalePayments, intervalSeconds: 60 },
    { run: reconcileRefunds, intervalSeconds: 60 },
  ],
};
