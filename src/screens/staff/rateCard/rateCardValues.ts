import {
  parseInteger,
  parseOptionalInteger,
} from '../../../components/editor/integerField';
import { formatOptionalPrice } from '../../../components/editor/priceField';
import type {
  EditablePackage,
  EditableTier,
} from '../../../services/api/generatedApi';
import { formatAmount, parseRupees } from '../../../utils/money';
import { isBlank, trimText } from '../../../utils/text';

export interface PartyPriceValues {
  minGuestCount: string;
  pricePerPersonPaise: string;
}

/** Rupees as typed, keyed by the API's field names, so that `fieldErrors` map to the fields. */
export interface TierValues {
  /** Null for a new tier. `useFieldArray` reserves `id`. */
  storedId: string | null;
  name: string;
  pricePerPersonPaise: string;
  partyPrices: PartyPriceValues[];
  extraBedPaise: string;
  childWithoutBedPaise: string;
  singleSupplementPaise: string;
  stays: EditableTier['stays'];
}

export interface RateCardValues {
  tiers: TierValues[];
  freeUnderAge: string;
}

export type DraftTier = Omit<EditableTier, 'id'> & { id?: string };

export const EMPTY_TIER: TierValues = {
  storedId: null,
  name: '',
  pricePerPersonPaise: '',
  partyPrices: [],
  extraBedPaise: '',
  childWithoutBedPaise: '',
  singleSupplementPaise: '',
  stays: [],
};

export function buildRateCardValues({
  tiers,
  freeUnderAge,
}: EditablePackage): RateCardValues {
  return {
    tiers: tiers.map((tier) => ({
      storedId: tier.id,
      name: tier.name,
      pricePerPersonPaise: formatAmount(tier.pricePerPersonPaise),
      partyPrices: tier.partyPrices.map((price) => ({
        minGuestCount: String(price.minGuestCount),
        pricePerPersonPaise: formatAmount(price.pricePerPersonPaise),
      })),
      extraBedPaise: formatOptionalPrice(tier.extraBedPaise),
      childWithoutBedPaise: formatOptionalPrice(tier.childWithoutBedPaise),
      singleSupplementPaise: formatOptionalPrice(tier.singleSupplementPaise),
      stays: tier.stays,
    })),
    freeUnderAge: String(freeUnderAge ?? ''),
  };
}

export function isBlankPartyPrice(price: PartyPriceValues): boolean {
  return isBlank(price.minGuestCount) && isBlank(price.pricePerPersonPaise);
}

/** A required number that cannot be read is NaN, and an optional one null. */
export function toDraftTier(values: TierValues): DraftTier {
  return {
    id: values.storedId ?? undefined,
    name: trimText(values.name),
    pricePerPersonPaise: parseRupees(values.pricePerPersonPaise) ?? NaN,
    partyPrices: values.partyPrices.map((price) => ({
      minGuestCount: parseInteger(price.minGuestCount),
      pricePerPersonPaise: parseRupees(price.pricePerPersonPaise) ?? NaN,
    })),
    extraBedPaise: parseRupees(values.extraBedPaise) ?? null,
    childWithoutBedPaise: parseRupees(values.childWithoutBedPaise) ?? null,
    singleSupplementPaise: parseRupees(values.singleSupplementPaise) ?? null,
    stays: values.stays,
  };
}

export function toRateCardInput(values: RateCardValues): {
  tiers: DraftTier[];
  freeUnderAge: number | null;
} {
  return {
    tiers: values.tiers.map(toDraftTier),
    freeUnderAge: parseOptionalInteger(values.freeUnderAge),
  };
}

export function getTierLabel({ name }: TierValues, index: number): string {
  return trimText(name) || `Tier ${index + 1}`;
}
