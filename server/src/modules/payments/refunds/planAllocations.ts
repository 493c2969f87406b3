import { isRecordedMethod, MIN_CHARGE_PAISE } from '../paymentRules.ts';
import type {
  PlannedAllocation,
  RefundablePayment,
} from './allocationQueries.ts';

function getChargeDestination(
  payment: RefundablePayment,
  amountPaise: number,
  hasWallet: boolean,
): PlannedAllocation['destination'] {
  if (isRecordedMethod(payment.method)) return 'manual';
  if (amountPaise >= MIN_CHARGE_PAISE) return 'gateway';
  return hasWallet ? 'wallet' : 'manual';
}

/**
 * Returns money to where it came from, in the order of `payments`, and from each
 * payment the charge before the wallet debit.
 */
export function planAllocations(
  payments: RefundablePayment[],
  amountPaise: number,
  hasWallet: boolean,
): PlannedAllocation[] {
  const allocations: PlannedAllocation[] = [];
  let remainingPaise = amountPaise;

  for (const payment of payments) {
    const chargePaise = Math.min(remainingPaise, payment.chargePaise);
    const walletPaise = Math.min(
      remainingPaise - chargePaise,
      payment.walletDebitPaise,
    );
    remainingPaise -= chargePaise + walletPaise;
    allocations.push(
      {
        paymentId: payment.id,
        source: 'charge',
        destination: getChargeDestination(payment, chargePaise, hasWallet),
        amountPaise: chargePaise,
      },
      {
        paymentId: payment.id,
        source: 'wallet_debit',
        destination: hasWallet ? 'wallet' : 'manual',
        amountPaise: walletPaise,
      },
    );
  }

  if (remainingPaise > 0) {
    throw new Error(
      `planAllocations: amountPaise ${amountPaise} exceeds the payments by ${remainingPaise}`,
    );
  }
  return allocations.filter((allocation) => allocation.amountPaise > 0);
}
