import { parseInteger } from '../../../server/src/shared/amounts';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';

export type AgeLimits = Pick<TravelPackage, 'minAge' | 'maxAge'>;

/** Undefined for a package without age limits. */
export function describeAgeLimits({
  minAge,
  maxAge,
}: AgeLimits): string | undefined {
  if (minAge === null)
    return maxAge === null ? undefined : t('party.agesUpTo', { maxAge });
  return maxAge === null
    ? t('party.agesFrom', { minAge })
    : t('party.agesBetween', { minAge, maxAge });
}

export function validateAge(text: string, limits: AgeLimits): true | string {
  const age = parseInteger(text);
  if (Number.isNaN(age)) return t('party.ageRequired');
  const isAllowed =
    age >= (limits.minAge ?? 0) && age <= (limits.maxAge ?? Infinity);
  return (
    isAllowed ||
    t('party.ageNotAllowed', { ages: describeAgeLimits(limits) ?? '' })
  );
}
