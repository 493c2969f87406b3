import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../../context.ts';
import {
  ATTEMPT_LIFETIME_MINUTES,
  getLastCheckTime,
  isSettled,
} from '../paymentRules.ts';
import {
  claimPaymentsToReconcile,
  getPayment,
  listOpenAttemptsCreatedBefore,
  updateNextCheckTime,
  type PaymentRow,
} from '../queries.ts';
import { failPayment, settlePayment } from './settlePayment.ts';

const CONCURRENT_CHECK_COUNT = 5;
const MIN_CHECK_INTERVAL_MS = 30_000;
const RETRY_DELAY_SECONDS = 30;

/** The interval is a quarter of the payment's age. Null after `getLastCheckTime`. */
function calculateNextCheckTime(payment: PaymentRow, now: Date): Date | null {
  const lastCheckTime = getLastCheckTime(payment);
  if (now >= lastCheckTime) return null;
  if (isSettled(payment)) return lastCheckTime;
  const ageMs = differenceInMilliseconds(now, payment.createdAt);
  return addMilliseconds(now, Math.max(ageMs / 4, MIN_CHECK_INTERVAL_MS));
}

/** A check that throws leaves `next_check_at` at the retry time that the claim set. */
async function checkPayment(
  context: Context,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  const { pool, logger } = context;
  try {
    await settlePayment(context, payment);
    const nextCheckAt = calculateNextCheckTime(
      await getPayment(pool, payment.id),
      now,
    );
    await updateNextCheckTime(pool, payment.id, nextCheckAt);
  } catch (error) {
    logger.error({ err: error, paymentId: payment.id }, 'Settlement failed');
  }
}

/** Settles the captures whose callback and webhook never arrived. */
export async function reconcilePayments(context: Context): Promise<void> {
  const now = context.clock.now();
  for (;;) {
    const payments = await claimPaymentsToReconcile(context.pool, {
      now,
      retryAt: addSeconds(now, RETRY_DELAY_SECONDS),
      limit: CONCURRENT_CHECK_COUNT,
    });
    if (payments.length === 0) return;
    await Promise.all(
      payments.map((payment) => checkPayment(context, payment, now)),
    );
  }
}

export async function abandonStalePayments(context: Context): Promise<void> {
  const cutoff = subMinutes(context.clock.now(), ATTEMPT_LIFETIME_MINUTES);
  const payments = await listOpenAttemptsCreatedBefore(context.pool, cutoff);
  for (const payment of payments) await failPayment(context, payment);
}
