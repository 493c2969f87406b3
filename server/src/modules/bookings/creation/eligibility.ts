import { range } from 'es-toolkit';
import { InvalidInputError } from '../../../http/errors.ts';
import type { DepartureTerms } from '../../catalogue/departures/departureQueries.ts';
import type { BookingRequest } from '../schemas.ts';
import type { StayTerms, Child } from '../../../shared/rateCard.ts';
import { MIN_ADULT_AGE, hasChildPrices } from '../../../shared/selection.ts';

type AgeLimits = Pick<DepartureTerms, 'minAge' | 'maxAge'>;
export type AgeTerms = AgeLimits & { rateCard: StayTerms };

function describeAgeLimits({ minAge, maxAge }: AgeLimits): string {
  if (maxAge === null) return `${minAge} and over`;
  if (minAge === null) return `${maxAge} and under`;
  return `${minAge} to ${maxAge}`;
}

export function findAgeError(
  limits: AgeLimits,
  age: number | undefined,
): string | undefined {
  if (age === undefined) return "Enter this traveller's age.";
  if (age >= (limits.minAge ?? 0) && age <= (limits.maxAge ?? Infinity))
    return undefined;
  return `This trip is for ages ${describeAgeLimits(limits)}.`;
}

export function assertNoFieldErrors(
  messages: [path: string, message?: string][],
): void {
  const errors = messages.filter((entry): entry is [string, string] =>
    Boolean(entry[1]),
  );
  if (errors.length > 0)
    throw new InvalidInputError(Object.fromEntries(errors));
}

export function assertEligibleChildren(
  limits: AgeLimits,
  children: Child[],
): void {
  assertNoFieldErrors(
    children.map(({ age }, index) => [
      `children.${index}.age`,
      findAgeError(limits, age),
    ]),
  );
}

export function findAdultAgeError(
  terms: AgeTerms,
  age: number | undefined,
): string | undefined {
  const isOvercharged =
    age !== undefined && age < MIN_ADULT_AGE && hasChildPrices(terms.rateCard);
  return (
    findAgeError(terms, age) ??
    (isOvercharged ? 'Count this traveller as a child.' : undefined)
  );
}

function findChildAgeError(
  child: Child,
  age: number = child.age,
): string | undefined {
  return age === child.age
    ? undefined
    : `The price is for a child of ${child.age}.`;
}

interface AgeRequest extends Pick<BookingRequest, 'travellers' | 'children'> {
  travellerAges?: (number | null)[];
}

/** Returns the adults' ages to store, which is null for a package without age limits. */
export function parseEligibleAges(
  terms: AgeTerms,
  { travellers, travellerAges = [], children = [] }: AgeRequest,
  isAgeRequired: (index: number) => boolean = () => true,
): (number | null)[] | null {
  if (terms.minAge === null && terms.maxAge === null) return null;
  if (travellerAges.length > travellers) {
    throw new InvalidInputError({
      travellerAges: 'Enter one age for each traveller.',
    });
  }

  const adultCount = travellers - children.length;
  assertNoFieldErrors(
    range(travellers).map((index) => {
      const child = children[index - adultCount];
      const age = travellerAges[index] ?? undefined;
      const path = `travellerAges.${index}`;
      if (age === undefined && !isAgeRequired(index)) return [path];
      return [
        path,
        child ? findChildAgeError(child, age) : findAdultAgeError(terms, age),
      ];
    }),
  );
  return travellerAges.slice(0, adultCount);
}
