import { api, type Booking } from '../../services/api/generatedApi';
import type { AppState } from '../store';
import { getSavedLocation } from './offlineSet';
import type { SavedResponse } from './savedResponses';

export interface Endpoint<Args, Data> {
  name: string;
  Types: { QueryArg: Args; ResultType: Data };
}

export function selectSavedResponse<Args, Data>(
  state: AppState,
  endpoint: Endpoint<Args, Data>,
  args: NoInfer<Args>,
): SavedResponse<Data> | undefined {
  const location = getSavedLocation(endpoint.name, args);
  return (location && state[location.scope][location.key]) as
    SavedResponse<Data> | undefined;
}

function selectListedBooking(
  state: AppState,
  bookingId: string,
): SavedResponse<Booking> | undefined {
  let cursor: string | undefined;
  do {
    const page = selectSavedResponse(state, api.endpoints.listBookings, {
      cursor,
    });
    const booking = page?.data.items.find(({ id }) => id === bookingId);
    if (page && booking) return { ...page, data: booking };
    cursor = page?.data.nextCursor ?? undefined;
  } while (cursor);
  return undefined;
}

/** The newer of the booking's own saved response and its copy in the saved list. */
export function selectSavedBooking(
  state: AppState,
  bookingId: string,
): Booking | undefined {
  const opened = selectSavedResponse(state, api.endpoints.getBooking, {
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

/** `instant` is by the server's clock. */
export function selectReviewKeysSavedBefore(
  { savedReviews, serverClock }: AppState,
  instant: string,
): string[] {
  const cutoffMs = Date.parse(instant) - serverClock.offsetMs;
  return Object.entries(savedReviews)
    .filter(([, { savedAt }]) => savedAt < cutoffMs)
    .map(([key]) => key);
}
