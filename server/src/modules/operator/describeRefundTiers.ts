import type { TFunction } from 'i18next';
import { getTranslator } from '../../i18n/i18n.ts';
import type { Locale } from '../../shared/locales.ts';
import type { RefundPolicy } from './schemas.ts';

/** `endDays` is exclusive, and undefined for the earliest tier. */
function describePeriod(
  t: TFunction,
  minDays: number,
  endDays: number | undefined,
): string {
  if (endDays === undefined) {
    return minDays === 0
      ? t('pages.anyTime')
      : t('pages.daysOrMore', { count: minDays });
  }
  if (minDays === 0) return t('pages.underDays', { count: endDays });
  if (minDays === endDays - 1) return t('pages.days', { count: minDays });
  return t('pages.dayRange', { minDays, maxDays: endDays - 1 });
}

export function describeRefundTiers(
  refundPolicy: RefundPolicy,
  locale: Locale = 'en',
): { period: string; fee: string }[] {
  const t = getTranslator(locale);
  return refundPolicy.map(({ minDaysBefore, feePct }, index) => ({
    period: describePeriod(
      t,
      minDaysBefore,
      refundPolicy[index - 1]?.minDaysBefore,
    ),
    fee: feePct === 0 ? t('pages.noFee') : `${feePct}%`,
  }));
}
