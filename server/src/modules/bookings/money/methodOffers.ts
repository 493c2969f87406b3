import { MAX_UPI_PAISE, MIN_EMI_PAISE } from '../../../shared/paymentTerms.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import { calculateCashbackPaise } from '../../rewards/rewardRules.ts';
import { type MethodOffers, EMI_MONTH_OPTIONS } from './paymentSchemas.ts';
import { renderText, type LocalizedText } from '../../../i18n/i18n.ts';

export function findMethodError(
  method: string,
  amountPaise: number,
): LocalizedText | undefined {
  if (method === 'upi' && amountPaise > MAX_UPI_PAISE)
    return (t) =>
      t('payments.upiLimit', { amount: formatRupees(MAX_UPI_PAISE) });
  if (method === 'emi' && amountPaise < MIN_EMI_PAISE)
    return (t) =>
      t('payments.emiMinimum', { amount: formatRupees(MIN_EMI_PAISE) });
  return undefined;
}

function findUnavailableReason(
  method: string,
  amountPaise: number,
): string | null {
  const error = findMethodError(method, amountPaise);
  return error ? renderText(error, 'en') : null;
}

/** `earlierUpiPaise` sums the parts of the same advance or balance that have earned cashback. */
export function buildMethodOffers(
  amountPaise: number,
  earlierUpiPaise = 0,
): MethodOffers {
  return {
    amountPaise,
    upiCashbackPaise: calculateCashbackPaise(amountPaise, earlierUpiPaise),
    upiUnavailableReason: findUnavailableReason('upi', amountPaise),
    emiPlans: EMI_MONTH_OPTIONS.map((months) => ({
      months,
      monthlyPaise: Math.ceil(amountPaise / months),
    })),
    emiUnavailableReason: findUnavailableReason('emi', amountPaise),
  };
}
