import { parseInteger } from '../../../server/src/shared/amounts';
import type { TravelPackage } from '../../services/api/generatedApi';

export type AgeLimits = Pick<TravelPackage, 'minAge' | 'maxAge'>;

/** Undefined for a package without age limits. */
export function describeAgeLimits({
  minAge,
  maxAge,
}: AgeLimits): string | undefined {
  if (minAge === null) return maxAge === null ? undefined : `up to ${maxAge}`;
  return maxAge === null ? `${minAge} and over` : `${minAge} to ${maxAge}`;
}

export function validateAge(text: string, limits: AgeLimits): true | string {
  const age = parseInteger(text);
  if (Number.isNaN(age)) return 'Enter an age.';
  const isAllowed =
    age >= (limits.minAge ?? 0) && age <= (limits.maxAge ?? Infinity);
  return isAllowed || `Only ages ${describeAgeLimits(limits)}.`;
}
