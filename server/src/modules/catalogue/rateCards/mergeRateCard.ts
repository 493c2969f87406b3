import { randomUUID } from 'node:crypto';
import { difference, sortBy } from 'es-toolkit';
import { InvalidInputError, type FieldErrors } from '../../../http/errors.ts';
import {
  DEFAULT_TIER_NAME,
  findNightCountError,
  findRepeatedNameErrors,
  findTierErrors,
  findTierOrderError,
  isSameName,
} from '../../../shared/rateCardRules.ts';
import type {
  AddOnInput,
  RateCardFields,
  StoredAddOn,
  StoredTier,
  TierInput,
} from './rateCardSchemas.ts';

export interface StoredRateCard {
  tiers: StoredTier[];
  addOns: StoredAddOn[];
  freeUnderAge: number | null;
  withdrawnIds: string[];
}

const EMPTY_RATE_CARD: StoredRateCard = {
  tiers: [],
  addOns: [],
  freeUnderAge: null,
  withdrawnIds: [],
};

const DEFAULT_TIER: Omit<TierInput, 'pricePerPersonPaise'> = {
  name: DEFAULT_TIER_NAME,
  partyPrices: [],
  extraBedPaise: null,
  childWithoutBedPaise: null,
  singleSupplementPaise: null,
  stays: [],
};

/** An item keeps the stored id that it names, or else that of the stored item with its name. */
function assignIds<Item extends { id?: string; name: string }>(
  items: Item[],
  storedItems: { id: string; name: string }[],
): (Item & { id: string })[] {
  const unnamedItems = storedItems.filter(({ id }) =>
    items.every((item) => item.id !== id),
  );
  return items.map((item, index) => {
    const isFirstUse = items.findIndex(({ id }) => id === item.id) === index;
    const storedItem =
      storedItems.find(({ id }) => isFirstUse && id === item.id) ??
      unnamedItems.find(({ name }) => isSameName(name, item.name));
    return { ...item, id: storedItem?.id ?? randomUUID() };
  });
}

/** A client that returns an EditablePackage sends both fields, and has changed one. */
function applyFirstPrice(
  { tiers, pricePerPersonPaise }: RateCardFields,
  storedTiers: StoredTier[],
): TierInput[] {
  const hasNewFirstPrice =
    tiers &&
    tiers[0]?.pricePerPersonPaise !== storedTiers[0]?.pricePerPersonPaise;
  if (hasNewFirstPrice || pricePerPersonPaise === undefined)
    return tiers ?? storedTiers;
  const [firstTier = DEFAULT_TIER, ...otherTiers] = tiers ?? storedTiers;
  return [{ ...firstTier, pricePerPersonPaise }, ...otherTiers];
}

/** Moves each tier price with its tier. A new tier gets `pricePaise`. */
function realignAddOns(
  stored: StoredRateCard,
  tiers: StoredTier[],
): StoredAddOn[] {
  const storedIndexes = tiers.map((tier) =>
    stored.tiers.findIndex(({ id }) => id === tier.id),
  );
  return stored.addOns.map(({ tierPricesPaise, ...addOn }) => ({
    ...addOn,
    tierPricesPaise:
      tierPricesPaise &&
      storedIndexes.map((index) => tierPricesPaise[index] ?? addOn.pricePaise),
  }));
}

/** For a request without `tiers`, whose errors belong to the fields that it has. */
function findStoredTierErrors(tiers: TierInput[], days: number): FieldErrors {
  if (tiers.length === 0) return { pricePerPersonPaise: 'Enter the price.' };
  const orderError = findTierOrderError(tiers);
  if (orderError) return { pricePerPersonPaise: orderError };
  const nightCountError = tiers
    .map((tier) => findNightCountError(tier, days))
    .find(Boolean);
  return nightCountError ? { days: nightCountError } : {};
}

function findAddOnErrors(addOns: AddOnInput[], tierCount: number): FieldErrors {
  const errors = findRepeatedNameErrors('addOns', addOns);
  for (const [index, { tierPricesPaise }] of addOns.entries()) {
    if (tierPricesPaise && tierPricesPaise.length !== tierCount)
      errors[`addOns.${index}.tierPricesPaise`] =
        'Enter one price for each tier.';
  }
  return errors;
}

function listItemIds({
  tiers,
  addOns,
}: Pick<StoredRateCard, 'tiers' | 'addOns'>): string[] {
  return [...tiers, ...addOns].map(({ id }) => id);
}

/** Returns the rate card to store for a trip of `days`, or throws its field errors. */
export function mergeRateCard(
  fields: RateCardFields,
  days: number,
  stored: StoredRateCard = EMPTY_RATE_CARD,
): StoredRateCard {
  const tierInputs = applyFirstPrice(fields, stored.tiers);
  const errors = {
    ...(fields.tiers
      ? findTierErrors(tierInputs, days)
      : findStoredTierErrors(tierInputs, days)),
    ...findAddOnErrors(fields.addOns ?? [], tierInputs.length),
  };
  if (Object.keys(errors).length > 0) throw new InvalidInputError(errors);

  const tiers = assignIds(tierInputs, stored.tiers).map((tier) => ({
    ...tier,
    partyPrices: sortBy(tier.partyPrices, ['minGuestCount']),
  }));
  const addOns = fields.addOns
    ? assignIds(fields.addOns, stored.addOns)
    : realignAddOns(stored, tiers);
  const removedIds = difference(
    listItemIds(stored),
    listItemIds({ tiers, addOns }),
  );
  const { freeUnderAge = stored.freeUnderAge } = fields;
  return {
    tiers,
    addOns,
    freeUnderAge,
    withdrawnIds: [...stored.withdrawnIds, ...removedIds],
  };
}
