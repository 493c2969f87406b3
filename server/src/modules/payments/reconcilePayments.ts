import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../context.ts';
import { ATTEMPT_LIFETIME_MINUTES } from './paymentRules.ts';
import {
  claimPaymentsToReconcile,
  listOpenAttemptsCreatedBefore,
} from './queries.ts';
import { failPayment, trySettlePayment } from './settlePayment.ts';

const CONCURRENT_CHECK_COUNT = 5;

/** Settles the payments whose callback and webhook never arrived. */
export async function reconcilePayments(context: Context): Promise<void> {
  const now = context.clock.now();
  for (;;) {
    const payments = await claimPaymentsToReconcile(
      context.pool,
      now,
      CONCURRENT_CHECK_COUNT,
    );
    if (payments.length === 0) return;
    await Promise.all(
      payments.map((payment) => trySettlePayment(context, payment)),
    );
  }
}

export async function abandonStalePayments(context: Context): Promise<void> {
  const cutoff = subMinutes(context.clock.now(), ATTEMPT_LIFETIME_MINUTES);
  const payments = await listOpenAttemptsCreatedBefore(context.pool, cutoff);
  for (const payment of payments) await failPayment(context, payment);
}
