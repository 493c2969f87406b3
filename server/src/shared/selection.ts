import type {
  AddOnChoice,
  Child,
  RateCard,
  Selection,
  SelectionRequest,
  StayTerms,
  TierPrices,
} from './rateCard.ts';

export const MIN_ADULT_AGE = 12;
export const BEDS_PER_ROOM = 2;
const MAX_GUESTS_PER_ROOM = 3;

type ChildTerms = Pick<RateCard, 'freeUnderAge'>;

export function isFreeChild(
  { freeUnderAge }: ChildTerms,
  { age }: Pick<Child, 'age'>,
): boolean {
  return age < (freeUnderAge ?? 0);
}

/** Whether a child can pay less than an adult in the same bed. */
export function hasChildPrices({ freeUnderAge, tiers }: StayTerms): boolean {
  return (
    Boolean(freeUnderAge) ||
    tiers.some(
      ({ childWithoutBedPaise = null }) => childWithoutBedPaise !== null,
    )
  );
}

/** The adults, and the children with a bed. */
export function countGuests(
  terms: ChildTerms,
  { travellers, children = [] }: SelectionRequest,
): number {
  const withoutBed = children.filter(
    (child) => !child.hasBed || isFreeChild(terms, child),
  );
  return travellers - withoutBed.length;
}

export function getRoomLimits(guestCount: number): {
  minRoomCount: number;
  maxRoomCount: number;
  defaultRoomCount: number;
} {
  return {
    minRoomCount: Math.ceil(guestCount / MAX_GUESTS_PER_ROOM),
    maxRoomCount: guestCount,
    defaultRoomCount: Math.max(1, Math.floor(guestCount / BEDS_PER_ROOM)),
  };
}

/** Without `tierId`, the first tier. */
function findTier<CardTier extends TierPrices>(
  { tiers }: { tiers: CardTier[] },
  tierId: string | undefined,
): CardTier | undefined {
  return tiers.find(({ id }) => tierId === undefined || id === tierId);
}

export function getTier<CardTier extends TierPrices>(
  rateCard: { tiers: CardTier[] },
  tierId: string | undefined,
): CardTier {
  const tier = findTier(rateCard, tierId);
  if (!tier) throw new Error(`getTier: unknown tierId ${tierId}`);
  return tier;
}

/** Applies the defaults to a `request` for which findSelectionErrors finds none. */
export function resolveSelection(
  rateCard: StayTerms,
  request: SelectionRequest,
): Selection {
  const { defaultRoomCount } = getRoomLimits(countGuests(rateCard, request));
  return {
    tierId: getTier(rateCard, request.tierId).id,
    roomCount: request.roomCount ?? defaultRoomCount,
    children: (request.children ?? []).map((child) => ({
      age: child.age,
      hasBed: child.hasBed && !isFreeChild(rateCard, child),
    })),
    addOns: request.addOns ?? [],
  };
}

function findPartyErrors(
  rateCard: RateCard,
  request: SelectionRequest,
): Record<string, string> {
  const { travellers, children = [], roomCount } = request;
  if (children.length >= travellers)
    return { children: 'At least one traveller must be an adult.' };
  if (roomCount === undefined) return {};

  const { minRoomCount, maxRoomCount } = getRoomLimits(
    countGuests(rateCard, request),
  );
  if (roomCount < minRoomCount) {
    return {
      roomCount: `A room sleeps ${MAX_GUESTS_PER_ROOM} at most, so this party needs ${minRoomCount} rooms or more.`,
    };
  }
  if (roomCount > maxRoomCount)
    return { roomCount: 'There are more rooms than travellers with a bed.' };
  return {};
}

function findAddOnError(
  rateCard: RateCard,
  { travellers, addOns = [] }: SelectionRequest,
  choice: AddOnChoice,
): [field: keyof AddOnChoice, message: string] | undefined {
  const addOn = rateCard.addOns.find(({ id }) => id === choice.addOnId);
  if (!addOn) return ['addOnId', "This trip doesn't have that extra."];
  if (addOns.find(({ addOnId }) => addOnId === addOn.id) !== choice)
    return ['addOnId', `${addOn.name} is already chosen.`];
  if (addOn.unit === 'party' && choice.quantity > 1)
    return ['quantity', `${addOn.name} is booked once for the whole party.`];
  if (choice.quantity > travellers)
    return [
      'quantity',
      `${addOn.name} is chosen for more people than are travelling.`,
    ];
  return undefined;
}

/** Returns messages by field path. With none, calculateBookingLines can price `request`. */
export function findSelectionErrors(
  rateCard: RateCard,
  request: SelectionRequest,
): Record<string, string> {
  const errors = findPartyErrors(rateCard, request);
  if (!findTier(rateCard, request.tierId))
    errors.tierId =
      "This trip doesn't have those hotels. Choose from its list.";
  for (const [index, choice] of (request.addOns ?? []).entries()) {
    const error = findAddOnError(rateCard, request, choice);
    if (error) errors[`addOns.${index}.${error[0]}`] = error[1];
  }
  return errors;
}
