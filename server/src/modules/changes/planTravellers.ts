import { partition, uniq } from 'es-toolkit';
import { InvalidInputError } from '../../http/errors.ts';
import type { Child } from '../../shared/rateCard.ts';
import { isNewlyNamed } from '../../shared/travellerNames.ts';
import {
  type AgeTerms,
  assertNoFieldErrors,
  findAgeError,
  findAdultAgeError,
} from '../bookings/creation/eligibility.ts';
import type {
  Traveller,
  StoredTraveller,
  PlannedTraveller,
} from '../bookings/travellers.ts';
import type { BookingChange } from './schemas.ts';

type PartyChange = Pick<
  BookingChange,
  'travellerNames' | 'travellerIds' | 'travellerAges' | 'children'
>;

/** A child whose age was erased is priced as an adult. */
export function listChildren(travellers: Traveller[]): Child[] {
  return travellers.flatMap(({ isChild, age, hasBed }) =>
    isChild && age !== null ? { age, hasBed } : [],
  );
}

function matchByIds(
  stored: StoredTraveller[],
  names: string[],
  ids: (string | null)[],
): (StoredTraveller | undefined)[] {
  const matches = ids.map((id) =>
    stored.find((traveller) => traveller.id === id),
  );
  const givenCount = ids.filter((id) => id !== null).length;
  if (
    ids.length === names.length &&
    uniq(matches.filter(Boolean)).length === givenCount
  )
    return matches;
  throw new InvalidInputError({
    travellerIds:
      'These are not the travellers of this booking. Open it again.',
  });
}

/** Matches equal names first, then pairs each other name with the next unmatched traveller. */
function matchByNames(
  stored: StoredTraveller[],
  names: string[],
): (StoredTraveller | undefined)[] {
  const unmatched = [...stored];
  const matches = names.map((name) => {
    const index = unmatched.findIndex((traveller) => traveller.name === name);
    return index === -1 ? undefined : unmatched.splice(index, 1)[0];
  });
  return matches.map((match) => match ?? unmatched.shift());
}

/** The party after `change`, with the adults first. A person who stays keeps their `id`. */
export function planTravellers(
  stored: StoredTraveller[],
  change: PartyChange,
): PlannedTraveller[] {
  const {
    travellerNames: names = stored.map(({ name }) => name),
    travellerIds,
    travellerAges,
    children,
  } = change;
  if (children && children.length >= names.length)
    throw new InvalidInputError({
      children: 'At least one traveller must be an adult.',
    });

  const matches = travellerIds
    ? matchByIds(stored, names, travellerIds)
    : matchByNames(stored, names);
  const travellers = names.map((name, index): PlannedTraveller => {
    const match = matches[index];
    const child = children?.[index - (names.length - children.length)];
    if (child) return { id: match?.id, name, ...child, isChild: true };
    if (match?.isChild && !children) return { ...match, name };
    const storedAge = match && !match.isChild ? match.age : null;
    return {
      id: match?.id,
      name,
      age: travellerAges?.[index] ?? storedAge,
      hasBed: true,
      isChild: false,
    };
  });
  return partition(travellers, ({ isChild }) => !isChild).flat();
}

/**
 * Checks only those who are new, newly named without an age or of a new age, because the
 * package's limits can have changed since the sale. Without limits, an adult's age
 * is not stored.
 */
export function parseEligibleTravellers(
  terms: AgeTerms,
  stored: StoredTraveller[],
  travellers: PlannedTraveller[],
): PlannedTraveller[] {
  const findStoredAge = ({ id }: PlannedTraveller): number | null | undefined =>
    stored.find((traveller) => traveller.id === id && !traveller.isChild)?.age;
  if (terms.minAge === null && terms.maxAge === null) {
    return travellers.map((traveller) =>
      traveller.isChild
        ? traveller
        : { ...traveller, age: findStoredAge(traveller) ?? null },
    );
  }
  assertNoFieldErrors(
    travellers.map(({ id, name, age, isChild }, index) => {
      const path = `travellerAges.${index}`;
      const isUnchanged = stored.some(
        (other) =>
          other.id === id &&
          other.age === age &&
          other.isChild === isChild &&
          (age !== null || !isNewlyNamed(other.name, name)),
      );
      if (isUnchanged) return [path];
      return [
        path,
        (isChild ? findAgeError : findAdultAgeError)(terms, age ?? undefined),
      ];
    }),
  );
  return travellers;
}
