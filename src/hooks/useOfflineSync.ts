import { api } from '../services/api/generatedApi';
import { useIsSignedIn } from './useSession';
import { useVoucherSync } from './useVoucherSync';

/** Keeps the offline set current, also for screens that are never opened. */
export function useOfflineSync(): void {
  const skip = !useIsSignedIn();
  api.endpoints.getOperator.useQuerySubscription();
  api.endpoints.getMe.useQuerySubscription(undefined, { skip });
  api.endpoints.listBookings.useQuerySubscription({}, { skip });
  useVoucherSync();
}
