import { api, type Booking } from '../../services/api/generatedApi';
import type { Page } from '../../services/api/pagedApi';
import type { AppState } from '../store';
import { getCachedLocation } from './offlineSet';
import type { CachedResponse } from './cachedResponses';

export interface Endpoint<Args, Data> {
  name: string;
  Types: { QueryArg: Args; ResultType: Data };
}

export function selectCachedResponse<Args, Data>(
  state: AppState,
  endpoint: Endpoint<Args, Data>,
  args: NoInfer<Args>,
): CachedResponse<Data> | undefined {
  const location = getCachedLocation(endpoint.name, args);
  return (location && state[location.scope][location.key]) as
    CachedResponse<Data> | undefined;
}

/** The consecutive cached pages of a list, from `args.cursor` on. */
export function selectCachedPages<
  Args extends { cursor?: string },
  Data extends Page,
>(
  state: AppState,
  endpoint: Endpoint<Args, Data>,
  args: NoInfer<Args>,
): CachedResponse<Data>[] {
  const page = selectCachedResponse(state, endpoint, args);
  if (!page) return [];
  const cursor = page.data.nextCursor;
  return cursor
    ? [page, ...selectCachedPages(state, endpoint, { ...args, cursor })]
    : [page];
}

function selectListedBooking(
  state: AppState,
  bookingId: string,
): CachedResponse<Booking> | undefined {
  for (const page of selectCachedPages(state, api.endpoints.listBookings, {})) {
    const booking = page.data.items.find(({ id }) => id === bookingId);
    if (booking) return { ...page, data: booking };
  }
  return undefined;
}

/**
 * The newer of the cached `getBooking` response and the booking in the cached
 * `listBookings` pages.
 */
export function selectCachedBooking(
  state: AppState,
  bookingId: string,
): Booking | undefined {
  const opened = selectCachedResponse(state, api.endpoints.getBooking, {
    id: bookingId,
  });
  const listed = selectListedBooking(state, bookingId);
  if (!opened || !listed) return (opened ?? listed)?.data;
  return listed.savedAt > opened.savedAt ? listed.data : opened.data;
}

/** The keys of the bookings that staff have opened and that are not their own. */
export function selectOthersBookingKeys({
  savedAccount,
  session,
}: AppState): string[] {
  const keyPrefix = `${api.endpoints.getBooking.name}[`;
  return Object.entries(savedAccount)
    .filter(
      ([key, { data }]) =>
        key.startsWith(keyPrefix) &&
        (data as Booking).userId !== session.user?.id,
    )
    .map(([key]) => key);
}

/** The reviews and day sheets saved before `instant`, which is by the server's clock. */
export function selectErasableKeysCachedBefore(
  { savedReviews, savedDaySheets, serverClock }: AppState,
  instant: string,
): string[] {
  const cutoffMs = Date.parse(instant) - serverClock.offsetMs;
  return Object.entries({ ...savedReviews, ...savedDaySheets })
    .filter(([, { savedAt }]) => savedAt < cutoffMs)
    .map(([key]) => key);
}
