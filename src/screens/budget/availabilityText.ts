import { t } from '../../i18n/i18n';
import type { Availability } from '../../services/api/generatedApi';

/** Undefined when the party can book. */
export function describeUnavailability(
  availability: Availability | undefined,
  travellerCount: number,
): string | undefined {
  if (availability === 'no_dates') return t('budget.noDates');
  if (availability === 'closed') return t('budget.closed');
  if (availability !== 'too_full') return undefined;
  return travellerCount === 1
    ? t('catalogue.soldOut')
    : t('budget.tooFewSeats', { travellerCount });
}

export function describeBookableCount(
  bookableCount: number,
  travellerCount: number,
): string {
  if (bookableCount === 0)
    return t('budget.noneBookable', { count: travellerCount });
  return t('budget.bookableCount', {
    count: bookableCount,
    party: t('common.travellerCount', { count: travellerCount }),
  });
}
