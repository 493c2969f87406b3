import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import {
  floorPercentToPaisa,
  formatRupees,
  PAISE_PER_RUPEE,
} from '../../utils/money.ts';
import {
  calculateCashbackPaise,
  WALLET_LIMIT_PCT,
} from '../rewards/rewardRules.ts';
import { MAX_SHARE_COUNT, MIN_SHARE_COUNT } from './links/schemas.ts';
import {
  EMI_MONTH_OPTIONS,
  recordedMethodSchema,
  type EqualSplit,
  type MethodOffers,
  type PaymentSummary,
  type RecordedPayment,
} from './schemas.ts';

export const MIN_CHARGE_PAISE = 100;
export const ATTEMPT_LIFETIME_MINUTES = 30;

const LATE_AUTHORIZATION_HOURS = 72;
const MAX_UPI_PAISE = 1_00_000_00;
const MIN_EMI_PAISE = 3_000_00;

export function buildMethodOffers(amountPaise: number): MethodOffers {
  return {
    amountPaise,
    upiCashbackPaise: calculateCashbackPaise(amountPaise),
    upiUnavailableReason:
      amountPaise > MAX_UPI_PAISE
        ? `UPI is for payments up to ${formatRupees(MAX_UPI_PAISE)}`
        : null,
    emiPlans: EMI_MONTH_OPTIONS.map((months) => ({
      months,
      monthlyPaise: Math.ceil(amountPaise / months),
    })),
    emiUnavailableReason:
      amountPaise < MIN_EMI_PAISE
        ? `EMI is for payments of ${formatRupees(MIN_EMI_PAISE)} or more`
        : null,
  };
}

/** The other shares are whole rupees, and the lead's takes the remainder. */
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

/** Leaves at least the gateway's minimum to charge. */
export function calculateWalletLimitPaise(balancePaise: number): number {
  return Math.min(
    floorPercentToPaisa(balancePaise, WALLET_LIMIT_PCT),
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

/** A bank can authorize a payment this long after it was started. */
export function getLastCheckTime({ createdAt }: { createdAt: Date }): Date {
  return addHours(createdAt, LATE_AUTHORIZATION_HOURS);
}

export function isSettled({ status }: Pick<PaymentSummary, 'status'>): boolean {
  return status !== 'created' && status !== 'failed';
}
