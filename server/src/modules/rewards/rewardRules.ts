import { floorPercentToPaisa } from '../../utils/money.ts';

export const REFERRAL_REWARD_PAISE = 500_00;
export const STREAK_REWARD_PAISE = 50_00;
export const STREAK_REWARD_DAY = 7;
export const WALLET_LIMIT_PERCENT = 10;

const CASHBACK_PERCENT = 2;
const MAX_CASHBACK_PAISE = 500_00;

function calculateCappedCashback(upiAmountPaise: number): number {
  return Math.min(
    floorPercentToPaisa(upiAmountPaise, CASHBACK_PERCENT),
    MAX_CASHBACK_PAISE,
  );
}

/** The parts of one advance or balance share a cap, and `earlierPartsPaise` has used it first. */
export function calculateCashbackPaise(
  upiAmountPaise: number,
  earlierPartsPaise = 0,
): number {
  return (
    calculateCappedCashback(earlierPartsPaise + upiAmountPaise) -
    calculateCappedCashback(earlierPartsPaise)
  );
}
