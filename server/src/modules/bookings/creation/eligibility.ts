import { range } from 'es-toolkit';
import { InvalidInputError } from '../../../http/errors.ts';
import type { DepartureTerms } from '../../catalogue/departures/departureQueries.ts';
import type { BookingRequest } from '../schemas.ts';
import type { StayTerms, Child } from '../../../shared/rateCard.ts';
import { MIN_ADULT_AGE, hasChildPrices } from '../../../shared/selection.ts';
import type { LocalizedText } from '../../../i18n/i18n.ts';

type AgeLimits = Pick<DepartureTerms, 'minAge' | 'maxAge'>;
export type AgeTerms = AgeLimits & { rateCard: StayTerms };

function describeAgeLimits({ minAge, maxAge }: AgeLimits): LocalizedText {
  return (t) => {
    if (maxAge === null) return t('bookings.minAge', { minAge: minAge ?? 0 });
    if (minAge === null) return t('bookings.maxAge', { maxAge });
    return t('bookings.ageRange', { minAge, maxAge });
  };
}

export function findAgeError(
  limits: AgeLimits,
  age: number | undefined,
): LocalizedText | undefined {
  if (age === undefined) return (t) => t('bookings.ageRequired');
  if (age >= (limits.minAge ?? 0) && age <= (limits.maxAge ?? Infinity))
    return undefined;
  return describeAgeLimits(limits);
}

export function assertNoFieldErrors(
  messages: [path: string, message?: LocalizedText][],
): void {
  const errors = messages.filter((entry): entry is [string, LocalizedText] =>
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
): LocalizedText | undefined {
  const isOvercharged =
    age !== undefined && age < MIN_ADULT_AGE && hasChildPrices(terms.rateCard);
  return (
    findAgeError(terms, age) ??
    (isOvercharged ? (t) => t('bookings.countAsChild') : undefined)
  );
}

function findChildAgeError(
  child: Child,
  age: number = child.age,
): LocalizedText | undefined {
  return age === child.age
    ? undefined
    : (t) => t('bookings.childAgeDiffers', { age: child.age });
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
      travellerAges: (t) => t('bookings.ageCount'),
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
