import type { Tier } from './rateCard.ts';
import { formatRupees } from './rupees.ts';

export const MIN_ADULT_PRICE_PAISE = 100_00;
export const MAX_PRICE_PAISE = 10_00_000_00;
export const MAX_TIER_COUNT = 6;
export const MAX_ADD_ON_COUNT = 12;
export const MAX_PARTY_PRICE_COUNT = 6;
/** The adult price is for two, so a party price starts above that. */
export const MIN_PARTY_GUEST_COUNT = 3;
export const MAX_PARTY_GUEST_COUNT = 60;
export const MAX_TIER_NAME_LENGTH = 30;
export const MAX_ADD_ON_NAME_LENGTH = 60;
export const DEFAULT_TIER_NAME = 'Standard';

type Errors = Record<string, string>;

type TierFields = Pick<Tier, 'name' | 'pricePerPersonPaise' | 'partyPrices'> & {
  stays: { nightCount: number }[];
};

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** `path` is the field that holds `items`. */
export function findRepeatedNameErrors(
  path: string,
  items: { name: string }[],
): Errors {
  const errors: Errors = {};
  for (const [index, { name }] of items.entries()) {
    if (items.slice(0, index).some((item) => isSameName(item.name, name)))
      errors[`${path}.${index}.name`] = `There is already one named ${name}.`;
  }
  return errors;
}

export function findTierOrderError(tiers: TierFields[]): string | undefined {
  const [firstTier] = tiers;
  const cheaperTier = tiers.find(
    (tier) => tier.pricePerPersonPaise < (firstTier?.pricePerPersonPaise ?? 0),
  );
  return (
    cheaperTier &&
    `The first tier must be the cheapest, but ${cheaperTier.name} costs ${formatRupees(cheaperTier.pricePerPersonPaise)}.`
  );
}

export function findNightCountError(
  { name, stays }: Pick<TierFields, 'name' | 'stays'>,
  days: number,
): string | undefined {
  const nightCount = stays.reduce((sum, stay) => sum + stay.nightCount, 0);
  if (nightCount < days) return undefined;
  return `The hotels of ${name} cover more nights (${nightCount}) than the trip has (${days - 1}).`;
}

/** `path` is the field that holds `tier`. */
function findPartyPriceErrors(path: string, tier: TierFields): Errors {
  const { partyPrices = [] } = tier;
  const errors: Errors = {};
  for (const [index, price] of partyPrices.entries()) {
    const pricePath = `${path}.partyPrices.${index}`;
    const isRepeated = partyPrices
      .slice(0, index)
      .some(({ minGuestCount }) => minGuestCount === price.minGuestCount);
    if (isRepeated)
      errors[`${pricePath}.minGuestCount`] =
        'This party size already has a price.';

    const maxPricePaise = Math.min(
      tier.pricePerPersonPaise,
      ...partyPrices
        .filter(({ minGuestCount }) => minGuestCount < price.minGuestCount)
        .map(({ pricePerPersonPaise }) => pricePerPersonPaise),
    );
    if (price.pricePerPersonPaise > maxPricePaise)
      errors[`${pricePath}.pricePerPersonPaise`] =
        `A larger party can't pay more than a smaller one, which pays ${formatRupees(maxPricePaise)}.`;
  }
  return errors;
}

/** The rules across the fields of `tiers`, as messages by field path. */
export function findTierErrors(tiers: TierFields[], days: number): Errors {
  const errors = findRepeatedNameErrors('tiers', tiers);
  const orderError = findTierOrderError(tiers);
  if (orderError) errors['tiers.0.pricePerPersonPaise'] = orderError;
  for (const [index, tier] of tiers.entries()) {
    Object.assign(errors, findPartyPriceErrors(`tiers.${index}`, tier));
    const nightCountError = findNightCountError(tier, days);
    if (nightCountError) errors[`tiers.${index}.stays`] = nightCountError;
  }
  return errors;
}
