import type {
  AddOn,
  Child,
  RateCard,
  SelectionRequest,
  StayTerms,
} from '../../../server/src/shared/rateCard';
import {
  hasChildPrices,
  isFreeChild,
  countGuests,
  MIN_ADULT_AGE,
} from '../../../server/src/shared/selection';

/** The travellers and their selection. It is also the body of a quote or calendar request. */
export type Party = SelectionRequest;

/** A TravelPackage, or the rate card that a booking was sold on. */
export interface PartyTerms extends StayTerms, Pick<RateCard, 'addOns'> {
  minAge?: number | null;
}

export function countAdults({ travellers, children = [] }: Party): number {
  return travellers - children.length;
}

export function offersChildPrices(terms: PartyTerms): boolean {
  return hasChildPrices(terms) && (terms.minAge ?? 0) < MIN_ADULT_AGE;
}

/** Whether the number of rooms can change the price in any tier. */
export function offersRoomPrices({ tiers }: StayTerms): boolean {
  return tiers.some(
    ({ extraBedPaise = null, singleSupplementPaise }) =>
      extraBedPaise !== null || Boolean(singleSupplementPaise),
  );
}

/** For a per-person add-on, everyone but the children who travel free. */
export function getDefaultQuantity(
  terms: PartyTerms,
  { travellers, children = [] }: Party,
  { unit }: Pick<AddOn, 'unit'>,
): number {
  if (unit === 'party') return 1;
  return (
    travellers - children.filter((child) => isFreeChild(terms, child)).length
  );
}

/**
 * Replaces who travels. A new number of beds resets `roomCount` to its default, and an
 * add-on at its default quantity follows the party.
 */
export function changeTravellers(
  terms: PartyTerms,
  party: Party,
  adultCount: number,
  children: Child[],
): Party {
  const changedParty = {
    ...party,
    travellers: adultCount + children.length,
    children,
  };
  const hasSameGuestCount =
    countGuests(terms, changedParty) === countGuests(terms, party);
  const addOns = party.addOns?.map(({ addOnId, quantity }) => {
    const addOn = terms.addOns.find(({ id }) => id === addOnId);
    const followsParty =
      addOn && quantity === getDefaultQuantity(terms, party, addOn);
    return {
      addOnId,
      quantity: followsParty
        ? getDefaultQuantity(terms, changedParty, addOn)
        : Math.min(quantity, changedParty.travellers),
    };
  });
  return {
    ...changedParty,
    roomCount: hasSameGuestCount ? party.roomCount : undefined,
    addOns,
  };
}

/** A `quantity` of 0 removes the add-on. The result keeps the order of `terms.addOns`. */
export function changeAddOn(
  terms: PartyTerms,
  party: Party,
  addOnId: string,
  quantity: number,
): Party {
  const choices = [{ addOnId, quantity }, ...(party.addOns ?? [])];
  const addOns = terms.addOns
    .flatMap(({ id }) => choices.find((choice) => choice.addOnId === id) ?? [])
    .filter((choice) => choice.quantity > 0);
  return { ...party, addOns };
}

/** Drops the tier and the add-ons that `terms` no longer sells. */
export function removeWithdrawnChoices(terms: PartyTerms, party: Party): Party {
  return {
    ...party,
    tierId: terms.tiers.find(({ id }) => id === party.tierId)?.id,
    addOns: party.addOns?.filter(({ addOnId }) =>
      terms.addOns.some(({ id }) => id === addOnId),
    ),
  };
}

export function hasWithdrawnChoice(terms: PartyTerms, party: Party): boolean {
  const { tierId, addOns } = removeWithdrawnChoices(terms, party);
  return tierId !== party.tierId || addOns?.length !== party.addOns?.length;
}

/** Omits empty lists, so that equal parties share a cached quote. */
export function toPartyRequest({ children, addOns, ...party }: Party): Party {
  return {
    ...party,
    children: children?.length ? children : undefined,
    addOns: addOns?.length ? addOns : undefined,
  };
}

export interface PartyPickerProps<Terms = PartyTerms> {
  terms: Terms;
  party: Party;
  onChange: (party: Party) => void;
}
