import { MAX_UPI_PAISE } from '../../../shared/paymentTerms.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import { calculateCashbackPaise } from '../../rewards/rewardRules.ts';
import { type MethodOffers, EMI_MONTH_OPTIONS } from './paymentSchemas.ts';

const MIN_EMI_PAISE = 3_000_00;

/** `earlierUpiPaise` is the parts of the same advance or balance that have earned cashback. */
export function buildMethodOffers(
  amountPaise: number,
  earlierUpiPaise = 0,
): MethodOffers {
  return {
    amountPaise,
    upiCashbackPaise: calculateCashbackPaise(amountPaise, earlierUpiPaise),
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
