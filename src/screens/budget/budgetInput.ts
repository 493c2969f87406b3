import {
  MAX_BUDGET_PAISE,
  MIN_BUDGET_PAISE,
} from '../../../server/src/shared/inputLimits';
import { t } from '../../i18n/i18n';
import type { ListPackagesApiArg } from '../../services/api/generatedApi';
import { formatRupees, parseRupees } from '../../utils/money';

export function describeBudgetRange(): string {
  return t('budget.outOfRange', {
    minAmount: formatRupees(MIN_BUDGET_PAISE),
    maxAmount: formatRupees(MAX_BUDGET_PAISE),
  });
}

export interface BudgetInput extends Pick<ListPackagesApiArg, 'maxDays'> {
  amountText: string;
  travellers: number;
}

/** Returns paise, or undefined unless `amountText` is an amount within the limits. */
export function parseBudget(amountText: string): number | undefined {
  const amountPaise = parseRupees(amountText) ?? 0;
  return amountPaise >= MIN_BUDGET_PAISE && amountPaise <= MAX_BUDGET_PAISE
    ? amountPaise
    : undefined;
}
