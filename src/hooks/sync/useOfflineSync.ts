import { useEffect } from 'react';
import { api } from '../../services/api/generatedApi';
import { downloadOfflineSet } from '../../store/offline/downloadOfflineSet';
import { useAppSelector, useAppStore } from '../../store/store';
import { useIsOnline } from '../device/useIsOnline';
import { usePagedQuery } from '../queries/usePagedQuery';
import { skipToken } from '../queries/useQuery';
import { useIsSignedIn } from '../session/useSession';
import { useVoucherSync } from './useVoucherSync';

// Leaves the network to the first screen's requests and images.
const DOWNLOAD_DELAY_MS = 3_000;
const DOWNLOAD_INTERVAL_MS = 5 * 60_000;

function useOfflineDownload(): void {
  const store = useAppStore();
  const isOnline = useIsOnline();
  const token = useAppSelector((state) => state.session.token);
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);

  // Starts again for a new session, and when a reopened socket shows that the server is back.
  useEffect(() => {
    if (!isOnline) return;
    let controller: AbortController | undefined;
    function restartDownload(): void {
      controller?.abort();
      controller = new AbortController();
      downloadOfflineSet({ store, controller }).catch((error: unknown) =>
        console.warn('downloadOfflineSet failed', error),
      );
    }

    const timeout = setTimeout(restartDownload, DOWNLOAD_DELAY_MS);
    const interval = setInterval(restartDownload, DOWNLOAD_INTERVAL_MS);
    return () => {
      controller?.abort();
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [store, isOnline, token, isSocketOpen]);
}

/**
 * Keeps the offline set current, also for screens that are never opened. The short
 * lists below follow every live event; the rest is downloaded in the background.
 */
export function useOfflineSync(): void {
  const skip = !useIsSignedIn();
  api.endpoints.getOperator.useQuerySubscription();
  api.endpoints.listWeather.useQuerySubscription();
  api.endpoints.listAdvisories.useQuerySubscription();
  api.endpoints.getMe.useQuerySubscription(undefined, { skip });
  usePagedQuery(api.endpoints.listBookings, skip ? skipToken : {});
  api.endpoints.listWishlist.useQuerySubscription(undefined, { skip });
  api.endpoints.listWaitlistEntries.useQuerySubscription(undefined, { skip });
  useVoucherSync();
  useOfflineDownload();
}
