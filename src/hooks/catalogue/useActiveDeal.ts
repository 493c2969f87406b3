import { useEffect } from 'react';
import { calculateDealPrice } from '../../../server/src/shared/calculateBookingLines';
import { getTier } from '../../../server/src/shared/selection';
import {
  api,
  type ActiveDeal,
  type PackageSummary,
  type TravelPackage,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/store';
import { useHasPassed } from '../device/useServerTime';

// The measured clock offset can be a second ahead of the server.
const REFETCH_DELAY_MS = 2_000;

/** Returns `deal` until its `endsAt` in server time, and null from then on. */
export function useActiveDeal(deal: ActiveDeal | null): ActiveDeal | null {
  const dispatch = useAppDispatch();
  const hasEnded = useHasPassed(deal?.endsAt);

  // The server's invalidation follows up to 5 seconds later, and needs an open socket.
  useEffect(() => {
    if (!hasEnded) return;
    const timeout = setTimeout(
      () => dispatch(api.util.invalidateTags(['Packages'])),
      REFETCH_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, hasEnded]);

  return hasEnded ? null : deal;
}

/** The price per person, after a deal that has not ended. */
export function useCurrentPricePaise(travelPackage: PackageSummary): number {
  return (useActiveDeal(travelPackage.deal) ?? travelPackage)
    .pricePerPersonPaise;
}

/** The price per person in a tier, by default the first, after a deal that has not ended. */
export function useTierPricePaise(
  travelPackage: TravelPackage,
  tierId: string | undefined,
): number {
  const deal = useActiveDeal(travelPackage.deal);
  const tier = getTier(travelPackage, tierId);
  if (tier === travelPackage.tiers[0])
    return (deal ?? travelPackage).pricePerPersonPaise;
  return calculateDealPrice(
    tier.pricePerPersonPaise,
    deal?.discountPct ?? null,
  );
}
