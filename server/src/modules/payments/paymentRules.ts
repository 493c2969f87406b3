import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import { floorPercentToPaisa, PAISE_PER_RUPEE } from '../../utils/money.ts';
import { WALLET_LIMIT_PERCENT } from '../rewards/rewardRules.ts';
import { MAX_SHARE_COUNT, MIN_SHARE_COUNT } from './links/schemas.ts';
import { type EqualSplit, type RecordedPayment } from './schemas.ts';
import {
  recordedMethodSchema,
  type PaymentSummary,
} from '../bookings/money/paymentSchemas.ts';

export const MIN_CHARGE_PAISE = 100;
export const ATTEMPT_LIFETIME_MINUTES = 30;

const LATE_AUTHORIZATION_HOURS = 72;

/** Each share is rounded down to the rupee, and the lead's share adds the remainder. */
export function buildEqualSplits(advancePaise: number): EqualSplit[] {
  return range(MIN_SHARE_COUNT, MAX_SHARE_COUNT + 1)
    .map((shareCount): EqualSplit => {
      const otherSharePaise =
        Math.floor(advancePaise / (shareCount * PAISE_PER_RUPEE)) *
        PAISE_PER_RUPEE;
      const leadSharePaise = advancePaise - otherSharePaise * (shareCount - 1);
      return { shareCount, leadSharePaise, otherSharePaise };
    })
    .filter((split) => split.otherSharePaise >= MIN_CHARGE_PAISE);
}

/** The wallet debit is capped so that the remaining charge is at least the gateway's minimum. */
export function calculateWalletLimitPaise(balancePaise: number): number {
  return Math.min(
    floorPercentToPaisa(balancePaise, WALLET_LIMIT_PERCENT),
    balancePaise - MIN_CHARGE_PAISE,
  );
}

export function isRecordedMethod(
  method: PaymentSummary['method'],
): method is RecordedPayment['method'] {
  return recordedMethodSchema.safeParse(method).success;
}

export function isLinkMethod(method: PaymentSummary['method']): boolean {
  return method === 'split_share' || method === 'link';
}

/** The last instant at which a bank can authorize a payment that started at `createdAt`. */
export function getLastCheckTime({ createdAt }: { createdAt: Date }): Date {
  return addHours(createdAt, LATE_AUTHORIZATION_HOURS);
}

export function isSettled({ status }: Pick<PaymentSummary, 'status'>): boolean {
  return status !== 'created' && status !== 'failed';
}

export interface PaymentTarget {
  splitShareId: string | null;
  partLinkId: string | null;
}

/**
 * Compares the share or the link that two attempts pay. A new attempt replaces only one
 * with the same target.
 */
export function hasSameTarget(
  first: PaymentTarget,
  second: PaymentTarget,
): boolean {
  return (
    first.splitShareId === second.splitShareId &&
    first.partLinkId === second.partLinkId
  );
}
