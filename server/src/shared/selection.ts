import type {
  Child,
  RateCard,
  Selection,
  SelectionRequest,
  StayTerms,
  TierPrices,
} from './rateCard.ts';

export const MIN_ADULT_AGE = 12;
export const BEDS_PER_ROOM = 2;
export const MAX_GUESTS_PER_ROOM = 3;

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
export function findTier<CardTier extends TierPrices>(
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
