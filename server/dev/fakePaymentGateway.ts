import { join } from 'node:path';
import type { Pool } from 'pg';
import { z } from 'zod';
import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
} from '../src/database/query.ts';
import { renderPage } from '../src/http/htmlPages.ts';
import type {
  PaymentGateway,
  Verification,
} from '../src/integrations/payments/paymentGateway.ts';
import {
  isLinkMethod,
  MIN_CHARGE_PAISE,
} from '../src/modules/payments/paymentRules.ts';
import { formatRupees } from '../src/utils/money.ts';

const TEMPLATE_DIRECTORY = join(import.meta.dirname, 'templates');

export const orderResultSchema = z.object({
  status: z.enum(['succeeded', 'failed']),
  /** Set when the payer changed the method at checkout. */
  method: z.string().optional(),
});

export interface FakePaymentGateway extends PaymentGateway {
  /** Records the result at the gateway without telling the server. */
  setOrderResult(
    providerRef: string,
    result: z.output<typeof orderResultSchema>,
  ): Promise<void>;
}

/** Excludes the refund `refundRef` itself, so that a repeated request passes again. */
async function getRefundablePaise(
  pool: Pool,
  providerRef: string,
  refundRef: string,
): Promise<number> {
  const { refundablePaise } = await queryOneRow<{ refundablePaise: number }>(
    pool,
    sql`
      SELECT amount_paise - (
        SELECT coalesce(sum(amount_paise), 0)::bigint FROM dev.gateway_refunds
        WHERE provider_ref = ${providerRef} AND refund_ref <> ${refundRef}
      ) AS refundable_paise
      FROM dev.gateway_orders WHERE provider_ref = ${providerRef}`,
  );
  return refundablePaise;
}

/** Orders end as `setOrderResult` says; refunds within the real limits succeed at once. */
export function createFakePaymentGateway(pool: Pool): FakePaymentGateway {
  return {
    async setOrderResult(providerRef, { status, method }) {
      await writeRows(
        pool,
        sql`
          UPDATE dev.gateway_orders
          SET status = ${status}, method = coalesce(${method}, method)
          WHERE provider_ref = ${providerRef} AND status <> 'succeeded'`,
      );
    },

    async createOrder({ paymentId, amountPaise, method, emiMonths }) {
      const providerRef = `order_${paymentId.replaceAll('-', '')}`;
      const usedMethod = isLinkMethod(method) ? 'upi' : method;
      await writeOneRow(
        pool,
        sql`
          INSERT INTO dev.gateway_orders (provider_ref, amount_paise, method, emi_months)
          VALUES (${providerRef}, ${amountPaise}, ${usedMethod}, ${emiMonths})`,
      );
      return { providerRef };
    },

    async verify(providerRef) {
      const order = await queryOptionalRow<Verification>(
        pool,
        sql`
          SELECT status, 'capture_' || provider_ref AS capture_ref, amount_paise, method,
            emi_months
          FROM dev.gateway_orders WHERE provider_ref = ${providerRef}`,
      );
      return order ?? { status: 'pending' };
    },

    listRefunds: ({ providerRef }) =>
      queryRows(
        pool,
        sql`
          SELECT refund_ref, 'succeeded' AS status, amount_paise,
            replace(refund_ref, 'refund_', '') AS idempotency_key
          FROM dev.gateway_refunds WHERE provider_ref = ${providerRef}`,
      ),

    async createRefund({ idempotencyKey, providerRef, amountPaise }) {
      const refundRef = `refund_${idempotencyKey}`;
      const refundablePaise = await getRefundablePaise(
        pool,
        providerRef,
        refundRef,
      );
      if (amountPaise < MIN_CHARGE_PAISE || amountPaise > refundablePaise) {
        return {
          status: 'rejected',
          reason: `amountPaise ${amountPaise} is outside ${MIN_CHARGE_PAISE}..${refundablePaise}`,
        };
      }
      await writeRows(
        pool,
        sql`
          INSERT INTO dev.gateway_refunds (refund_ref, provider_ref, amount_paise)
          VALUES (${refundRef}, ${providerRef}, ${amountPaise})
          ON CONFLICT DO NOTHING`,
      );
      return { refundRef, status: 'succeeded' };
    },

    getRefundStatus: () => Promise.resolve('succeeded'),

    renderCheckoutPage: (request) =>
      renderPage(
        'fake-checkout',
        {
          ...request,
          title: 'Test payment',
          amount: formatRupees(request.amountPaise),
        },
        { locale: request.locale, directory: TEMPLATE_DIRECTORY },
      ),

    isCallbackValid: () => true,

    // The fake's webhook body is the order's reference.
    parseWebhook: (rawBody) => ({
      kind: 'payment',
      providerRef: encodeURIComponent(rawBody.toString()),
    }),
  };
}
