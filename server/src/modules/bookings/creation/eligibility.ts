import { range } from 'es-toolkit';
import { InvalidInputError, type FieldErrors } from '../../../http/errors.ts';
import type { DepartureTerms } from '../../catalogue/departures/departureQueries.ts';
import type { BookingRequest } from '../schemas.ts';

type AgeLimits = Pick<DepartureTerms, 'minAge' | 'maxAge'>;

function describeAgeLimits({ minAge, maxAge }: AgeLimits): string {
  if (maxAge === null) return `${minAge} and over`;
  if (minAge === null) return `${maxAge} and under`;
  return `${minAge} to ${maxAge}`;
}

function findAgeError(
  limits: AgeLimits,
  age: number | undefined,
): string | undefined {
  if (age === undefined) return "Enter this traveller's age.";
  if (age >= (limits.minAge ?? 0) && age <= (limits.maxAge ?? Infinity))
    return undefined;
  return `This trip is for ages ${describeAgeLimits(limits)}.`;
}

/** Returns the ages to store, which is null for a package without age limits. */
export function parseEligibleAges(
  limits: AgeLimits,
  { travellers, travellerAges = [] }: BookingRequest,
): number[] | null {
  if (limits.minAge === null && limits.maxAge === null) return null;
  if (travellerAges.length > travellers) {
    throw new InvalidInputError({
      travellerAges: 'Enter one age for each traveller.',
    });
  }

  const fieldErrors: FieldErrors = {};
  for (const index of range(travellers)) {
    const message = findAgeError(limits, travellerAges[index]);
    if (message) fieldErrors[`travellerAges.${index}`] = message;
  }
  if (Object.keys(fieldErrors).length > 0)
    throw new InvalidInputError(fieldErrors);
  return travellerAges;
}
