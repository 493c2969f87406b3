import { useEffect } from 'react';
import {
  api,
  type ActiveDeal,
  type PackageSummary,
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
