import type {
  AddOnInput,
  AddOnUnit,
  EditablePackage,
  EditableTier,
  StoredImage,
} from '../../../services/api/generatedApi';
import { formatAmount, parseRupees } from '../../../utils/money';

export interface AddOnValues {
  /** Null for a new add-on. `useFieldArray` reserves `id`. */
  storedId: string | null;
  name: string;
  unit: AddOnUnit;
  price: string;
  hasTierPrices: boolean;
  /** By tier id, because a colleague can reorder the tiers while the form is open. */
  tierPrices: Record<string, string>;
  image: StoredImage | null;
}

export interface AddOnListValues {
  addOns: AddOnValues[];
}

export function buildEmptyAddOn(tiers: EditableTier[]): AddOnValues {
  return {
    storedId: null,
    name: '',
    unit: 'person',
    price: '',
    hasTierPrices: false,
    tierPrices: Object.fromEntries(tiers.map(({ id }) => [id, ''])),
    image: null,
  };
}

export function buildAddOnValues({
  addOns,
  tiers,
}: EditablePackage): AddOnListValues {
  return {
    addOns: addOns.map(
      ({ id, name, unit, pricePaise, tierPricesPaise, image }) => ({
        storedId: id,
        name,
        unit,
        price: formatAmount(tierPricesPaise?.[0] ?? pricePaise),
        hasTierPrices: tierPricesPaise !== null && tiers.length > 1,
        tierPrices: Object.fromEntries(
          tiers.map((tier, index) => [
            tier.id,
            formatAmount(tierPricesPaise?.[index] ?? pricePaise),
          ]),
        ),
        image,
      }),
    ),
  };
}

/** Expects values that have passed their fields' rules. */
export function toAddOnInput(
  { addOns }: AddOnListValues,
  tiers: EditableTier[],
): { addOns: AddOnInput[] } {
  return {
    addOns: addOns.map(
      ({ storedId, name, unit, price, hasTierPrices, tierPrices, image }) => {
        const tierPricesPaise = hasTierPrices
          ? tiers.map(({ id }) => parseRupees(tierPrices[id] ?? '') ?? 0)
          : null;
        return {
          id: storedId ?? undefined,
          name,
          unit,
          pricePaise: tierPricesPaise?.[0] ?? parseRupees(price) ?? 0,
          tierPricesPaise,
          imageId: image?.id ?? null,
        };
      },
    ),
  };
}
