import type { FieldErrors } from '../../../http/errors.ts';
import type { LocalizedText } from '../../../i18n/i18n.ts';
import type {
  AddOnChoice,
  RateCard,
  SelectionRequest,
} from '../../../shared/rateCard.ts';
import {
  countGuests,
  findTier,
  getRoomLimits,
  MAX_GUESTS_PER_ROOM,
} from '../../../shared/selection.ts';

function findPartyErrors(
  rateCard: RateCard,
  request: SelectionRequest,
): FieldErrors {
  const { travellers, children = [], roomCount } = request;
  if (children.length >= travellers)
    return { children: (t) => t('bookings.adultRequired') };
  if (roomCount === undefined) return {};

  const { minRoomCount, maxRoomCount } = getRoomLimits(
    countGuests(rateCard, request),
  );
  if (roomCount < minRoomCount) {
    return {
      roomCount: (t) =>
        t('bookings.tooFewRooms', {
          guestLimit: MAX_GUESTS_PER_ROOM,
          minRoomCount,
        }),
    };
  }
  if (roomCount > maxRoomCount)
    return { roomCount: (t) => t('bookings.tooManyRooms') };
  return {};
}

function findAddOnError(
  rateCard: RateCard,
  { travellers, addOns = [] }: SelectionRequest,
  choice: AddOnChoice,
): [field: keyof AddOnChoice, message: LocalizedText] | undefined {
  const addOn = rateCard.addOns.find(({ id }) => id === choice.addOnId);
  if (!addOn) return ['addOnId', (t) => t('bookings.unknownAddOn')];
  if (addOns.find(({ addOnId }) => addOnId === addOn.id) !== choice)
    return [
      'addOnId',
      (t) => t('bookings.duplicateAddOn', { name: addOn.name }),
    ];
  if (addOn.unit === 'party' && choice.quantity > 1)
    return [
      'quantity',
      (t) => t('bookings.partyAddOnQuantity', { name: addOn.name }),
    ];
  if (choice.quantity > travellers)
    return [
      'quantity',
      (t) => t('bookings.personAddOnQuantity', { name: addOn.name }),
    ];
  return undefined;
}

/** Returns messages by field path. With none, calculateBookingLines can price `request`. */
export function findSelectionErrors(
  rateCard: RateCard,
  request: SelectionRequest,
): FieldErrors {
  const errors = findPartyErrors(rateCard, request);
  if (!findTier(rateCard, request.tierId))
    errors.tierId = (t) => t('bookings.unknownTier');
  for (const [index, choice] of (request.addOns ?? []).entries()) {
    const error = findAddOnError(rateCard, request, choice);
    if (error) errors[`addOns.${index}.${error[0]}`] = error[1];
  }
  return errors;
}
