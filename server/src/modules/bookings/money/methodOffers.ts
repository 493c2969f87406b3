import { formatRupees } from '../../../shared/rupees.ts';
import { calculateCashbackPaise } from '../../rewards/rewardRules.ts';
import { type MethodOffers, EMI_MONTH_OPTIONS } from './paymentSchemas.ts';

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
