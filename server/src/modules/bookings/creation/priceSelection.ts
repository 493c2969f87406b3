import { ConflictError, InvalidInputError } from '../../../http/errors.ts';
import { calculateBookingLines } from '../../../shared/calculateBookingLines.ts';
import type { BookingLine } from '../../../shared/bookingLines.ts';
import type {
  PriceRequest,
  RateCard,
  Selection,
} from '../../../shared/rateCard.ts';
import { getTier, resolveSelection } from '../../../shared/selection.ts';
import { formatRupees } from '../../../utils/money.ts';
import { findSelectionErrors } from './findSelectionErrors.ts';

export interface PricedSelection extends Selection {
  tierName: string | null;
  hasWithdrawnChoice: boolean;
  lines: BookingLine[];
}

interface PriceSource {
  rateCard: RateCard;
  withdrawnIds?: string[];
}

/**
 * Validates and prices `request` on a package's rate card or on a booking's. A withdrawn
 * tier falls back to the first, and a withdrawn add-on is left out.
 */
export function priceSelection(
  { rateCard, withdrawnIds = [] }: PriceSource,
  request: PriceRequest,
): PricedSelection {
  const { tierId, addOns = [] } = request;
  const isTierWithdrawn = withdrawnIds.some((id) => id === tierId);
  const offeredRequest = {
    ...request,
    tierId: isTierWithdrawn ? undefined : tierId,
    addOns: addOns.filter(({ addOnId }) => !withdrawnIds.includes(addOnId)),
  };
  const errors = findSelectionErrors(rateCard, offeredRequest);
  if (Object.keys(errors).length > 0) throw new InvalidInputError(errors);

  const selection = resolveSelection(rateCard, offeredRequest);
  return {
    ...selection,
    tierName:
      rateCard.tiers.length > 1
        ? getTier(rateCard, selection.tierId).name
        : null,
    hasWithdrawnChoice:
      isTierWithdrawn || selection.addOns.length < addOns.length,
    lines: calculateBookingLines(rateCard, offeredRequest),
  };
}

/**
 * `hasWithdrawnChoice` rejects the request even when the total matches, because the tier
 * or add-ons differ.
 */
export function assertExpectedPrice(
  expectedTotalPaise: number | undefined,
  {
    totalPaise,
    hasWithdrawnChoice,
  }: { totalPaise: number; hasWithdrawnChoice: boolean },
): void {
  const total = formatRupees(totalPaise);
  if (hasWithdrawnChoice) {
    throw new ConflictError('price_changed', (t) =>
      t('bookings.choiceWithdrawn', { total }),
    );
  }
  if (expectedTotalPaise === undefined || expectedTotalPaise === totalPaise)
    return;
  throw new ConflictError('price_changed', (t) =>
    t('bookings.priceChanged', { total }),
  );
}
