import { sumBy } from 'es-toolkit';
import type { PaymentPurpose } from '../../bookings/money/paymentSchemas.ts';
import { calculateCashbackPaise } from '../../rewards/rewardRules.ts';
import type { RefundablePayment } from './allocationQueries.ts';

/** What is left of those `payments` that share the cashback cap of `purpose`. */
export function sumCashbackParts(
  payments: RefundablePayment[],
  purpose: PaymentPurpose,
): number {
  const parts = payments.filter(
    (payment) => payment.earnsCashback && payment.purpose === purpose,
  );
  return sumBy(parts, ({ chargePaise }) => chargePaise);
}

/** The cashback that `paymentId` earns among `payments`, which are newest first. */
export function calculateEarnedCashback(
  payments: RefundablePayment[],
  paymentId: string,
): number {
  const index = payments.findIndex(({ id }) => id === paymentId);
  const payment = payments[index];
  if (!payment) return 0;
  return calculateCashbackPaise(
    payment.chargePaise,
    sumCashbackParts(payments.slice(index + 1), payment.purpose),
  );
}
