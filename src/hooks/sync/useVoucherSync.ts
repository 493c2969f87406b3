import { useEffect, useEffectEvent } from 'react';
import { api, type Voucher } from '../../services/api/generatedApi';
import { selectCachedResponse } from '../../store/offline/cachedSelectors';
import { writeEntry } from '../../store/persistence';
import { useAppSelector, useAppStore } from '../../store/store';
import { useIsSignedIn } from '../session/useSession';

/** The vouchers in the offline set, which a cold start without a network restores. */
export function useCachedVouchers(): Voucher[] {
  const response = useAppSelector((state) =>
    selectCachedResponse(state, api.endpoints.listVouchers, undefined),
  );
  return response?.data.items ?? [];
}

/** Downloads vouchers and checklists unopened, and reports each saved voucher version. */
export function useVoucherSync(): void {
  const store = useAppStore();
  const skip = !useIsSignedIn();
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  api.endpoints.listVouchers.useQuerySubscription(undefined, { skip });
  api.endpoints.listChecklists.useQuerySubscription(undefined, { skip });

  const pendingVouchers = useCachedVouchers().filter(
    (voucher) => !voucher.isAcknowledged,
  );
  const acknowledgeVouchers = useEffectEvent(async () => {
    try {
      await writeEntry('savedAccount', store.getState().savedAccount);
    } catch {
      // An acknowledgement means that the voucher is persisted, so none is sent after a
      // failed write.
      return;
    }
    for (const { bookingId, version } of pendingVouchers) {
      void store.dispatch(
        api.endpoints.acknowledgeVoucher.initiate(
          { id: bookingId, voucherAcknowledgement: { version } },
          { track: false },
        ),
      );
    }
  });

  // A failed acknowledgement also refetches the list, so depending on the list would
  // loop. Depending on the versions retries once per connection.
  const pendingVersions = pendingVouchers.map(({ version }) => version).join();
  useEffect(() => {
    if (isSocketOpen && pendingVersions !== '') void acknowledgeVouchers();
  }, [isSocketOpen, pendingVersions]);
}
